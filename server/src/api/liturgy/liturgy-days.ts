import { ApiError, getDatePart, type LiturgyDay } from '@lucerna/contract';
import { sql } from 'drizzle-orm';

import type { ServerConfig } from '../../config';
import type { OperationContext } from '../../context';
import { liturgyDays } from '../../database/schema/liturgy';
import { defineStatement } from '../../database/statement';
import { DEFAULT_TRANSLATION } from './bible/default-translation';
import { findImportedTranslation } from './bible/imported-translation';
import { buildLiturgyDay } from './build-liturgy-day';
import { getSourceVersion } from './source-version';

const MAX_YEAR_DISTANCE = 5;

interface LiturgyContext extends OperationContext {
  config: Pick<ServerConfig, 'liturgicalCalendar'>;
}

const selectCurrentDay = defineStatement<{ date: string; sourceVersion: string }, { content: LiturgyDay }>(
  ({ date, sourceVersion }) => sql`
    select content from liturgy_days
    where date = ${date} and source_version = ${sourceVersion}
      and bible_import_id is not distinct from (select id from bible_imports)`,
);

// A process generates one day at a time, so concurrent requests never parse several books at once.
let lastGeneration: Promise<unknown> = Promise.resolve();

export function isLiturgyAvailable(date: string, now: Date): boolean {
  const addYears = (yearCount: number): string =>
    `${now.getUTCFullYear() + yearCount}${getDatePart(now.toISOString()).slice(4)}`;
  return addYears(-MAX_YEAR_DISTANCE) <= date && date <= addYears(MAX_YEAR_DISTANCE);
}

export async function getLiturgyDay(context: LiturgyContext, date: string): Promise<LiturgyDay> {
  if (!isLiturgyAvailable(date, context.now)) throw new ApiError('liturgyUnavailable');
  const storedDay = await findStoredDay(context, date);
  if (storedDay) return storedDay;

  // An earlier request in the queue can have stored the same date.
  const generation = lastGeneration.then(
    async () => (await findStoredDay(context, date)) ?? generateDay(context, date),
  );
  lastGeneration = Promise.allSettled([generation]);
  return generation;
}

async function findStoredDay(context: LiturgyContext, date: string): Promise<LiturgyDay | undefined> {
  const sourceVersion = getSourceVersion(context.config.liturgicalCalendar);
  const [row] = await selectCurrentDay(context, { date, sourceVersion });
  return row?.content;
}

async function generateDay(context: LiturgyContext, date: string): Promise<LiturgyDay> {
  const { liturgicalCalendar } = context.config;
  const importedTranslation = await findImportedTranslation(context);
  const translations = importedTranslation
    ? [importedTranslation, DEFAULT_TRANSLATION]
    : [DEFAULT_TRANSLATION];
  const row = {
    date,
    sourceVersion: getSourceVersion(liturgicalCalendar),
    bibleImportId: importedTranslation?.id ?? null,
    content: await buildLiturgyDay(liturgicalCalendar, date, translations),
  };
  await context.database
    .insert(liturgyDays)
    .values(row)
    .onConflictDoUpdate({ target: liturgyDays.date, set: row });
  return row.content;
}
