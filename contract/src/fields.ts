import * as z from 'zod';

export const MAX_PAGE_SIZE = 200;
const DEFAULT_PAGE_SIZE = 50;

// PostgreSQL cannot store NUL or an unpaired surrogate, and no control character but tab and LF is text.
const UNSUPPORTED_CHARACTER = /[^\P{Cc}\t\n]|\p{Cs}/u;

function limitText(schema: z.ZodString, maxLength: number): z.ZodString {
  return schema
    .trim()
    .normalize('NFC')
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSUPPORTED_CHARACTER.test(text), 'Remove the hidden control characters');
}

/** Single-line text. Each run of white space becomes one space. Required if `requiredMessage` is set. */
export function createLineSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  const schema = z.string(requiredMessage).overwrite((text) => text.replace(/[\s\u200B]+/g, ' '));
  return limitText(schema, maxLength).min(requiredMessage ? 1 : 0, requiredMessage);
}

/** Multi-line text with LF line ends. Required if `requiredMessage` is set. */
export function createTextSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  const schema = z
    .string(requiredMessage)
    .overwrite((text) => text.replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n'));
  return limitText(schema, maxLength).min(requiredMessage ? 1 : 0, requiredMessage);
}

function isSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

const YEAR_MESSAGE = 'Choose a year from 1900 to 2199';

export const idSchema = z.guid('Must be a UUID').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const userParamsSchema = z.object({ id: idSchema, userId: idSchema });
export const localDateSchema = z.iso.date('Choose a date').refine(isSupportedYear, YEAR_MESSAGE);
export const localDateTimeSchema = z
  .string('Choose a date and a time')
  .regex(/^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d$/, { error: 'Choose a date and a time', abort: true })
  .refine((text) => z.regexes.date.test(text.slice(0, 10)), {
    error: 'This date does not exist',
    abort: true,
  })
  .refine(isSupportedYear, { error: YEAR_MESSAGE, abort: true })
  .describe('Wall-clock time in the parish’s zone, such as 2027-11-07T09:00');

/** A query string flag: `1`, `0`, `true` or `false`. */
export const flagSchema = z.stringbool({ truthy: ['1', 'true'], falsy: ['0', 'false'] });

/** A response field. The server may supply a `Date`; clients receive ISO 8601 in UTC. */
export const instantSchema = z
  .union([z.string(), z.date().transform((date) => date.toISOString())])
  .pipe(z.string().meta({ format: 'date-time' }));

export const pageQuerySchema = z.object({
  cursor: z.string().max(4000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const searchQuerySchema = pageQuerySchema.extend({ q: createLineSchema(100).default('') });
export type SearchQuery = z.output<typeof searchQuerySchema>;

export const parishFilterSchema = z.object({ parishId: idSchema.optional() });
export const parishPageQuerySchema = pageQuerySchema.extend(parishFilterSchema.shape);
export type ParishPageQuery = z.output<typeof parishPageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
