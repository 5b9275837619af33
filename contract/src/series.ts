// Scheduling fields and weekly repetition, shared by slots and events.
import * as z from 'zod';

import { instantSchema, localDateSchema, localDateTimeSchema } from './fields';
import { addLocalDays, countLocalDays, getDatePart } from './local-time';

const MAX_SERIES_LENGTH = 53;
const MAX_DATE_RANGE_DAYS = 732;

export const localIntervalShape = { localStartsAt: localDateTimeSchema, localEndsAt: localDateTimeSchema };

const seriesInputSchema = z.object({
  ...localIntervalShape,
  repeatWeeklyUntil: localDateSchema.nullish(),
  excludedDates: z.array(localDateSchema).max(MAX_SERIES_LENGTH).optional(),
});
export type SeriesInput = z.output<typeof seriesInputSchema>;
export const seriesInputShape = seriesInputSchema.shape;

export const occurrenceShape = {
  seriesId: z.string().nullable(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  localStartsAt: z.string(),
  localEndsAt: z.string(),
};

export const seriesScopeQuerySchema = z.object({ scope: z.enum(['one', 'following']).default('one') });
export type SeriesScope = z.output<typeof seriesScopeQuerySchema>['scope'];

/** Every seventh date from `firstDate` to `lastDate` inclusive, limited to the maximum series length. */
export function listWeeklyDates(firstDate: string, lastDate: string): string[] {
  const length = Math.min(Math.floor(countLocalDays(firstDate, lastDate) / 7) + 1, MAX_SERIES_LENGTH);
  return Array.from({ length }, (_value, weekIndex) => addLocalDays(firstDate, weekIndex * 7));
}

export function listSeriesDates({ localStartsAt, repeatWeeklyUntil, excludedDates }: SeriesInput): string[] {
  const firstDate = getDatePart(localStartsAt);
  return listWeeklyDates(firstDate, repeatWeeklyUntil ?? firstDate).filter(
    (date) => !excludedDates?.includes(date),
  );
}

export function validateSeries(input: SeriesInput, context: z.RefinementCtx): void {
  const dayCount = countLocalDays(input.localStartsAt, input.repeatWeeklyUntil ?? input.localStartsAt);
  const addIssue = (fieldName: string, message: string): void =>
    context.addIssue({ code: 'custom', path: [fieldName], message });

  if (dayCount < 0) addIssue('repeatWeeklyUntil', 'Choose a date on or after the first one');
  else if (dayCount >= MAX_SERIES_LENGTH * 7)
    addIssue('repeatWeeklyUntil', `Repeat for at most ${MAX_SERIES_LENGTH} weeks`);
  else if (input.excludedDates && listSeriesDates(input).length === 0)
    addIssue('excludedDates', 'Keep at least one date');
}

export const dateRangeShape = { from: localDateSchema.optional(), to: localDateSchema.optional() };

export function validateDateRange(
  { from, to }: { from?: string; to?: string },
  context: z.RefinementCtx,
): void {
  const dayCount = from && to ? countLocalDays(from, to) : 0;
  if (dayCount < 0 || dayCount > MAX_DATE_RANGE_DAYS) {
    context.addIssue({
      code: 'custom',
      path: ['to'],
      message: `Must be 0 to ${MAX_DATE_RANGE_DAYS} days after "from"`,
    });
  }
}
