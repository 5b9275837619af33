// Reads that only a ministry's coordinators make.
import type {
  Candidate,
  Page,
  PageQuery,
  RouteResponse,
  SearchQuery,
  SLOT_ROUTES,
  SlotHistoryEntry,
} from '@lucerna/contract';
import { sql } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import {
  displayNameSql,
  formatInstantSql,
  formatLocalSql,
  getLocalDateSql,
  matchUserSearchSql,
} from '../../database/sql-fragments';
import { defineStatement } from '../../database/statement';
import { fetchPage, type PageBounds } from '../../http/pagination';
import { selectOverlapsSql } from '../assignments/assignment-sql';
import { getSlot, remainingCapacitySql, slotJoins } from './slot-sql';

const selectCandidates = defineStatement<
  { slotId: string; q: string } & PageBounds<'sortName' | 'userId'>,
  Candidate & { sortName: string }
>(({ slotId, q, now, afterSortName, afterUserId, rowLimit }) => {
  const ministryAssignments = sql`
      assignments a join slots served on served.id = a.slot_id
      where a.user_id = u.id and served.ministry_id = m.id`;
  return sql`
      select u.id as "userId", u.display_name as "displayName", u.email, u.search_name as "sortName", upcoming.*,
        (select status from assignments where slot_id = s.id and user_id = u.id) as "assignmentStatus",
        (select count(*) > 0 from (${selectOverlapsSql(sql`u.id`)}) overlap) as "isBusy",
        (
          -- Where check-in was not available, a missed assignment counts as served.
          select ${getLocalDateSql(sql`served.starts_at`)}::text from ${ministryAssignments}
            and a.slot_ends_at < ${now}
            and (a.status in ('confirmed', 'checked_in') or (a.status = 'missed' and not a.was_checkin_available))
          order by a.slot_ends_at desc limit 1
        ) as "lastServedOn"
      from slots s ${slotJoins}
      cross join lateral (
        select u.* from ministry_members mm join users u on u.id = mm.user_id
        where mm.ministry_id = m.id and mm.status = 'active' and ${matchUserSearchSql(q)}
          and ((u.search_name, u.id) > (${afterSortName}, ${afterUserId})) is not false
        order by u.search_name, u.id limit ${rowLimit}
      ) u
      cross join lateral (
        select ${getLocalDateSql(sql`min(served.starts_at)`)}::text as "nextServesOn",
          count(*)::int as "upcomingCount"
        from ${ministryAssignments} and a.slot_ends_at >= ${now} and a.status <> 'declined'
      ) upcoming
      where s.id = ${slotId}
      order by u.search_name, u.id`;
});

const selectNextUnfilledSlot = defineStatement<{ slotId: string }, { id: string }>(
  ({ slotId, now }) => sql`
    select s.id from slots anchor, lateral (
      select id from slots s
      where s.ministry_id = anchor.ministry_id and (s.starts_at, s.id) > (anchor.starts_at, anchor.id)
        and s.cancelled_at is null and s.ends_at > ${now} and ${remainingCapacitySql} > 0
      order by s.starts_at, s.id limit 1
    ) s
    where anchor.id = ${slotId}`,
);

const selectHistory = defineStatement<{ slotId: string } & PageBounds<'id'>, SlotHistoryEntry>(
  ({ slotId, afterId, rowLimit }) => sql`
    select h.id::float8, a.id as "assignmentId", h.action, h.old_status as "oldStatus", h.new_status as "newStatus",
      ${displayNameSql} as "displayName", (select display_name from users where id = h.actor_id) as "actorName",
      ${formatInstantSql(sql`h.created_at`)} as "createdAt", ${formatLocalSql(sql`h.created_at`)} as "localCreatedAt"
    from slots s ${slotJoins}
    join assignments a on a.slot_id = s.id
    join assignment_history h on h.assignment_id = a.id
    left join users u on u.id = a.user_id
    where s.id = ${slotId} and (h.id < ${afterId}) is not false
    order by h.id desc limit ${rowLimit}`,
);

export async function listCandidates(
  context: OperationContext,
  slotId: string,
  query: SearchQuery,
): Promise<RouteResponse<typeof SLOT_ROUTES.listCandidates>> {
  const [page, slot, [nextSlot]] = await Promise.all([
    fetchPage(query, { sortName: 'text', userId: 'id' }, (bounds) =>
      selectCandidates(context, { slotId, q: query.q, ...bounds }),
    ),
    getSlot(context, slotId),
    selectNextUnfilledSlot(context, { slotId }),
  ]);
  return { ...page, slot, nextUnfilledSlotId: nextSlot?.id ?? null };
}

export function listSlotHistory(
  context: OperationContext,
  slotId: string,
  query: PageQuery,
): Promise<Page<SlotHistoryEntry>> {
  return fetchPage(query, { id: 'integer' }, (bounds) => selectHistory(context, { slotId, ...bounds }));
}
