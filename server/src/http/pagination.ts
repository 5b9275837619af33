import { createFieldError, type Page, type PageQuery } from '@lucerna/contract';
import * as z from 'zod';

export const MIN_UUID = '00000000-0000-0000-0000-000000000000';

// PostgreSQL has no year 0 and cannot store NUL.
const KEY_SCHEMAS = {
  id: z.guid(),
  instant: z.iso.datetime({ precision: 3 }).regex(/^[12]/),
  date: z.iso.date().regex(/^[12]/),
  text: z.string().refine((text) => !text.includes('\0')),
  number: z.number(),
  integer: z.int(),
  boolean: z.boolean(),
};

/** The sort key of the previous page's last row (absent on the first page), and the SQL row limit. */
export type PageBounds<Key extends string> = Partial<Record<`after${Capitalize<Key>}`, unknown>> & {
  rowLimit: number;
};

/**
 * Keyset pagination. `keyTypes` names the row properties that make up the sort key, and
 * `selectRows` receives each as `after<Property>`.
 */
export async function fetchPage<Key extends string, Row extends Record<Key, unknown>>(
  { cursor, limit }: PageQuery,
  keyTypes: Record<Key, keyof typeof KEY_SCHEMAS>,
  selectRows: (bounds: PageBounds<Key>) => Promise<Row[]>,
): Promise<Page<Row>> {
  const keyNames = Object.keys(keyTypes) as Key[];
  const afterValues = cursor ? decodeCursor(cursor, keyTypes) : {};
  const rows = await selectRows({ rowLimit: limit + 1, ...afterValues } as PageBounds<Key>);
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(keyNames.map((name) => lastRow[name]))).toString('base64url')
      : null,
  };
}

function decodeCursor(
  cursor: string,
  keyTypes: Record<string, keyof typeof KEY_SCHEMAS>,
): Record<string, unknown> {
  try {
    const values = z.array(z.unknown()).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return Object.fromEntries(
      Object.entries(keyTypes).map(([name, keyType], index) => [
        `after${name.charAt(0).toUpperCase()}${name.slice(1)}`,
        KEY_SCHEMAS[keyType].parse(values[index]),
      ]),
    );
  } catch {
    throw createFieldError('cursor', 'Must be the nextCursor of the previous page');
  }
}
