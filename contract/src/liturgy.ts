import * as z from 'zod';

import { parishFilterSchema } from './fields';
import type { RouteTable } from './route';

const readingTextSchema = z
  .string()
  .nullable()
  .describe(
    'Null if the text is not available. A blank line separates paragraphs; a line break separates lines of poetry',
  );

export const liturgyDaySchema = z.object({
  date: z.string(),
  title: z.string(),
  color: z.enum(['green', 'purple', 'white', 'red', 'rose', 'black']),
  firstReadingRef: z.string(),
  firstReading: readingTextSchema,
  psalmRef: z.string(),
  psalm: readingTextSchema,
  secondReadingRef: z.string().nullable(),
  secondReading: readingTextSchema,
  gospelRef: z.string(),
  gospel: readingTextSchema,
  translationCredit: z.string(),
  saintName: z.string(),
  saintBio: z.string(),
  saintPrayer: z.string(),
});
export type LiturgyDay = z.output<typeof liturgyDaySchema>;

export const LITURGY_ROUTES = {
  getLiturgyDay: {
    method: 'GET',
    path: '/liturgy/:date',
    summary: 'Get the readings and the saint of a date within five years of today',
    params: z.object({ date: z.iso.date('Must be a date such as 2027-11-07') }),
    query: parishFilterSchema,
    response: liturgyDaySchema,
  },
} as const satisfies RouteTable;
