import { getDatePart, type Home } from '@lucerna/contract';
import { sql } from 'drizzle-orm';

import { formatLocalSql } from '../../database/sql-fragments';
import { defineStatement, requireRow } from '../../database/statement';
import type { ResourceContext } from '../../http/endpoint';
import { getLiturgyDay, isLiturgyAvailable } from './liturgy-days';

const MAX_SNIPPET_LENGTH = 160;

const selectLocalTime = defineStatement<{ parishId: string }, { localTime: string }>(
  ({ parishId, now }) =>
    sql`select ${formatLocalSql(now)} as "localTime" from parishes p where p.id = ${parishId}`,
);

/** The liturgy's part of Home. `requestedDate` defaults to today in the parish's zone. */
export async function getLiturgyPreview(
  context: ResourceContext,
  requestedDate?: string,
): Promise<Home['liturgy']> {
  if (!context.access.modules.liturgy) return null;
  const date =
    requestedDate ?? getDatePart(requireRow(await selectLocalTime(context, context.access)).localTime);
  if (!isLiturgyAvailable(date, context.now)) return null;

  const { title, gospelRef, gospel, saintName } = await getLiturgyDay(context, date);
  return { date, title, gospelRef, saintName, gospelSnippet: gospel && createSnippet(gospel) };
}

function createSnippet(text: string): string {
  const line = text.replaceAll(/\n+/g, ' ');
  if (line.length <= MAX_SNIPPET_LENGTH) return line;
  return line.slice(0, MAX_SNIPPET_LENGTH).replace(/[.,;:]? \S*$/, '…');
}
