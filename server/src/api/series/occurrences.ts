// Conversion of wall-clock intervals to instants, for slots and events alike.
import { randomUUID } from 'node:crypto';

import {
  addLocalDays,
  countLocalDays,
  createFieldError,
  formatLocalDate,
  formatLocalTime,
  listSeriesDates,
  type LocalInterval,
  type SeriesInput,
} from '@lucerna/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { defineStatement } from '../../database/statement';

export interface Interval {
  startsAt: Date;
  endsAt: Date;
}

export interface IntervalRules {
  timeZone: string;
  maxDuration?: { milliseconds: number; message: string };
}

// PostgreSQL shifts a nonexistent local time silently, so each result is converted back and compared.
const convertLocalIntervals = defineStatement<
  { timeZone: string; starts: string[]; ends: string[] },
  Interval & LocalInterval & { nonexistentField: keyof LocalInterval | null }
>(
  ({ timeZone, starts, ends }) => sql`
    select starts_at as "startsAt", ends_at as "endsAt", local_start as "localStartsAt", local_end as "localEndsAt",
      case when starts_at at time zone ${timeZone} <> local_start::timestamp then 'localStartsAt'
        when ends_at at time zone ${timeZone} <> local_end::timestamp then 'localEndsAt'
      end as "nonexistentField"
    from unnest(${starts}::text[], ${ends}::text[]) with ordinality input (local_start, local_end, row_index),
      timezone(${timeZone}::text, local_start::timestamp) starts_at,
      timezone(${timeZone}::text, local_end::timestamp) ends_at
    order by row_index`,
);

/** Adds `startsAt` and `endsAt` to each of `items`, or throws a field error for the first invalid one. */
export async function resolveIntervals<Item extends LocalInterval>(
  context: OperationContext,
  items: Item[],
  { timeZone, maxDuration }: IntervalRules,
): Promise<(Item & Interval)[]> {
  const rows = await convertLocalIntervals(context, {
    timeZone,
    starts: items.map(({ localStartsAt }) => localStartsAt),
    ends: items.map(({ localEndsAt }) => localEndsAt),
  });

  return rows.map((row, index) => {
    const { startsAt, endsAt, nonexistentField } = row;
    if (nonexistentField) {
      const localTime = row[nonexistentField];
      const dateText = formatLocalDate(localTime, 'MMMM d, yyyy');
      throw createFieldError(
        nonexistentField,
        `There is no ${formatLocalTime(localTime)} on ${dateText}, because the clocks go forward`,
      );
    }
    const durationMs = endsAt.getTime() - startsAt.getTime();
    if (durationMs <= 0) throw createFieldError('localEndsAt', 'The end must be after the start');
    if (maxDuration && durationMs > maxDuration.milliseconds)
      throw createFieldError('localEndsAt', maxDuration.message);
    return { ...(items[index] as Item), startsAt, endsAt };
  });
}

function shiftInterval({ localStartsAt, localEndsAt }: LocalInterval, dayCount: number): LocalInterval {
  return {
    localStartsAt: addLocalDays(localStartsAt, dayCount),
    localEndsAt: addLocalDays(localEndsAt, dayCount),
  };
}

/** One occurrence per selected week, each at the same wall-clock time. */
export function expandSeries(
  context: OperationContext,
  input: SeriesInput,
  rules: IntervalRules,
): Promise<(Interval & { seriesId: string | null })[]> {
  const dates = listSeriesDates(input);
  const seriesId = dates.length > 1 ? randomUUID() : null;
  const intervals = dates.map((date) => ({
    seriesId,
    ...shiftInterval(input, countLocalDays(input.localStartsAt, date)),
  }));
  return resolveIntervals(context, intervals, rules);
}

/** Applies the times in `changes` to `anchor`, and moves each of `occurrences` the same way. */
export function rescheduleSeries<Occurrence extends LocalInterval>(
  context: OperationContext,
  { anchor, occurrences }: { anchor: LocalInterval; occurrences: Occurrence[] },
  { localStartsAt, localEndsAt }: Partial<LocalInterval>,
  rules: IntervalRules,
): Promise<(Interval & LocalInterval & { previous: Occurrence })[]> {
  const anchorInterval = {
    localStartsAt: localStartsAt ?? anchor.localStartsAt,
    localEndsAt: localEndsAt ?? anchor.localEndsAt,
  };
  // Resending the anchor's current times must not reset an occurrence that was moved alone.
  const hasTimeChange =
    anchorInterval.localStartsAt !== anchor.localStartsAt ||
    anchorInterval.localEndsAt !== anchor.localEndsAt;
  const intervals = occurrences.map((previous) => ({
    previous,
    ...(hasTimeChange
      ? shiftInterval(anchorInterval, countLocalDays(anchor.localStartsAt, previous.localStartsAt))
      : shiftInterval(previous, 0)),
  }));
  return resolveIntervals(context, intervals, rules);
}

/** True for the row with alias `anchor` and, if `scope` is "following", for the rest of its series. */
export function matchSeriesScopeSql(tableAlias: 's' | 'e', scope: SQL): SQL {
  const row = sql.raw(tableAlias);
  return sql`${row}.starts_at >= anchor.starts_at
    and (${row}.id = anchor.id or (${scope} = 'following' and ${row}.series_id = anchor.series_id))`;
}
