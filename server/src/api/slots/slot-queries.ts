import {
  type Assignee,
  type ParsedRequest,
  ROSTERED_STATUSES,
  type RosteredSlot,
  type RouteResponse,
  type SLOT_ROUTES,
} from '@lucerna/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { UserContext } from '../../context';
import { displayNameSql, getDayStartSql, getLocalDateSql } from '../../database/sql-fragments';
import { defineStatement, requireRow } from '../../database/statement';
import { fetchPage, type PageBounds } from '../../http/pagination';
import { assignmentStateColumns, requiresApprovalSql } from '../assignments/assignment-sql';
import { listOwnMinistries } from '../ministries/ministries';
import { remainingCapacitySql, slotColumns, slotJoins } from './slot-sql';

type SlotQuery = ParsedRequest<typeof SLOT_ROUTES.listSlots>['query'];
type UnredactedSlot = RosteredSlot & { isVolunteer: boolean };

function selectRosteredSlotsSql(slotSource: SQL, viewerId: SQL): SQL {
  return sql`
    select ${slotColumns}, ${requiresApprovalSql} as "requiresApproval",
      viewer.id is not null as "isVolunteer", viewer.is_coordinator is true as "isCoordinator",
      (
        select coalesce(json_agg(assignee), '[]')
        from (
          select a.id, ${assignmentStateColumns}, ${displayNameSql} as "displayName", u.phone
          from assignments a left join users u on u.id = a.user_id
          where a.slot_id = s.id order by a.status = 'declined', u.search_name, a.id
        ) assignee
      ) as assignments
    from ${slotSource} s ${slotJoins}
    left join assignments a on a.slot_id = s.id and a.user_id = ${viewerId}
    left join ministry_members viewer
      on viewer.ministry_id = m.id and viewer.user_id = ${viewerId} and viewer.status = 'active'`;
}

const selectSlot = defineStatement<{ slotId: string; userId: string }, UnredactedSlot>(
  ({ slotId, userId }) => sql`${selectRosteredSlotsSql(sql`slots`, userId)} where s.id = ${slotId}`,
);

const selectSlotPage = defineStatement<
  SlotQuery & { userId: string; ministryIds: string[] } & PageBounds<'startsAt' | 'id'>,
  UnredactedSlot
>(({ userId, ministryIds, open, includeFull, from, to, now, afterStartsAt, afterId, rowLimit }) => {
  const pageRows = sql`(
      select s.* from ministries m join parishes p on p.id = m.parish_id, lateral (
        select * from slots s
        where s.ministry_id = m.id and s.cancelled_at is null
          and s.starts_at >= greatest(
            ${getDayStartSql(sql`coalesce(${from}::date, ${getLocalDateSql(now)})`)}, ${afterStartsAt}::timestamptz
          )
          and s.starts_at < coalesce(${getDayStartSql(sql`${to}::date + 1`)}, 'infinity')
          and ((s.starts_at, s.id) > (${afterStartsAt}, ${afterId})) is not false
          and (${open}::boolean is not true or (
            s.starts_at > ${now} and (${includeFull}::boolean is true or ${remainingCapacitySql} > 0)
            and (select status = 'declined' from assignments where slot_id = s.id and user_id = ${userId})
              is not false
          ))
        order by s.starts_at, s.id limit ${rowLimit}
      ) s
      where m.id = any(${ministryIds})
      order by s.starts_at, s.id limit ${rowLimit}
    )`;
  return sql`${selectRosteredSlotsSql(pageRows, userId)} order by s.starts_at, s.id`;
});

/** A coordinator sees every assignment. A volunteer sees their own, and the names of rostered teammates. */
function redactAssignments({ isVolunteer, ...slot }: UnredactedSlot, viewerId: string): RosteredSlot {
  if (slot.isCoordinator) return slot;

  const assignments = slot.assignments.flatMap((assignee): Assignee[] => {
    const { id, userId, displayName, status } = assignee;
    if (userId === viewerId) return [assignee];
    if (!isVolunteer || !ROSTERED_STATUSES.includes(status)) return [];
    const hiddenFields = {
      phone: null,
      updatedAt: null,
      checkedInAt: null,
      declineReasonCode: null,
      declineComment: null,
    };
    return [
      {
        id,
        userId,
        displayName,
        status: 'confirmed',
        wasCheckinAvailable: slot.isCheckinAvailable,
        ...hiddenFields,
      },
    ];
  });
  return { ...slot, assignments };
}

export async function getRosteredSlot(context: UserContext, slotId: string): Promise<RosteredSlot> {
  const { userId } = context;
  return redactAssignments(requireRow(await selectSlot(context, { slotId, userId })), userId);
}

export async function listSlots(
  context: UserContext,
  query: SlotQuery,
): Promise<RouteResponse<typeof SLOT_ROUTES.listSlots>> {
  const { userId } = context;
  const ministries = (await listOwnMinistries(context, { userId, parishId: query.parishId })).filter(
    ({ isServeOn }) => isServeOn,
  );
  const ownIds = ministries.map(({ id }) => id).filter((id) => id === (query.ministryId ?? id));
  const ministryIds = query.ministryId && !query.open ? [query.ministryId] : ownIds;

  const { items, nextCursor } = await fetchPage(query, { startsAt: 'instant', id: 'id' }, (bounds) =>
    selectSlotPage(context, { ...query, ...bounds, userId, ministryIds }),
  );
  return { items: items.map((slot) => redactAssignments(slot, userId)), nextCursor, ministries };
}
