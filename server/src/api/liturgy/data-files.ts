import { readdirSync, readFileSync } from 'node:fs';

import type * as z from 'zod';

import { resolveServerPath } from '../../server-path';

/** Lists the JSON files in `directory`. Both the argument and the results are relative to server/data. */
export function listDataFiles(directory: string): string[] {
  return readdirSync(resolveServerPath(`data/${directory}`))
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => `${directory}/${fileName}`);
}

export function readDataFile<Value>(relativePath: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readFileSync(resolveServerPath(`data/${relativePath}`), 'utf8')));
}
