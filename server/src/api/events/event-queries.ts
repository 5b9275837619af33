import type { EVENT_ROUTES, Page, ParishEvent, ParsedRequest } from '@lucerna/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { UserContext } from '../../context';
import { getDayStartSql, selectIntervalSql } from '../../database/sql-fragments';
import { defineStatement, requireRow } from '../../database/statement';
import { fetchPage, type PageBounds } from '../../http/pagination';

export const MAX_EVENT_DAYS = 31;

type EventQuery = ParsedRequest<typeof EVENT_ROUTES.listEvents>['query'];

function selectEventColumnsSql(userId: SQL): SQL {
  return sql`
    e.id, e.parish_id as "parishId", e.community_id as "communityId", e.series_id as "seriesId",
    (select name from communities where id = e.community_id) as "communityName",
    e.type, e.title, e.description, e.place, ${selectIntervalSql('e')},
    (select lead_minutes from reminders where event_id = e.id and user_id = ${userId}) as "reminderLeadMinutes"`;
}

const selectEvent = defineStatement<{ eventId: string; userId: string }, ParishEvent>(
  ({ eventId, userId }) => sql`
    select ${selectEventColumnsSql(userId)} from events e join parishes p on p.id = e.parish_id
    where e.id = ${eventId}`,
);

const selectEventPage = defineStatement<
  EventQuery & { parishId: string; userId: string } & PageBounds<'startsAt' | 'id'>,
  ParishEvent
>(({ parishId, userId, from, to, communityId, type, now, afterStartsAt, afterId, rowLimit }) => {
  const rangeStart = sql`coalesce(${getDayStartSql(sql`${from}::date`)}, ${now})`;
  const maxDuration = sql.raw(`interval '${MAX_EVENT_DAYS * 24} hours'`);
  return sql`
      select ${selectEventColumnsSql(userId)} from parishes p, lateral (
        select * from events e
        where e.parish_id = p.id and e.ends_at > ${rangeStart}
          and e.starts_at >= greatest(${rangeStart} - ${maxDuration}, ${afterStartsAt}::timestamptz)
          and e.starts_at < coalesce(${getDayStartSql(sql`${to}::date + 1`)}, 'infinity')
          and (e.community_id = ${communityId}) is not false and (e.type = ${type}) is not false
          and ((e.starts_at, e.id) > (${afterStartsAt}, ${afterId})) is not false
        order by e.starts_at, e.id limit ${rowLimit}
      ) e
      where p.id = ${parishId} order by e.starts_at, e.id`;
});

export async function getEvent(context: UserContext, eventId: string): Promise<ParishEvent> {
  return requireRow(await selectEvent(context, { eventId, userId: context.userId }));
}

export function listEvents(
  context: UserContext,
  parishId: string,
  query: EventQuery,
): Promise<Page<ParishEvent>> {
  return fetchPage(query, { startsAt: 'instant', id: 'id' }, (bounds) =>
    selectEventPage(context, { ...query, ...bounds, parishId, userId: context.userId }),
  );
}
