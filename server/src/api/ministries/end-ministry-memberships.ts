import { LIVE_STATUSES } from '@lucerna/contract';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';

import type { UserContext } from '../../context';
import { ministries, ministryMembers } from '../../database/schema/ministries';
import { formatListSql } from '../../database/sql-fragments';
import { defineStatement } from '../../database/statement';
import { lockRosterRows } from '../assignments/roster-locks';
import { transitionAssignment } from '../assignments/transition-assignment';

const selectLiveAssignments = defineStatement<
  { memberId: string; ministryIds: string[] },
  { assignmentId: string; slotId: string; isFuture: boolean }
>(
  ({ memberId, ministryIds, now }) => sql`
    select a.id as "assignmentId", s.id as "slotId", s.starts_at > ${now} as "isFuture"
    from assignments a join slots s on s.id = a.slot_id
    where a.user_id = ${memberId} and a.slot_ends_at >= ${now} and a.status in ${formatListSql(LIVE_STATUSES)}
      and s.ministry_id = any(${ministryIds})`,
);

/**
 * Ends the requests, memberships and coordinator roles of `memberId` in the ministries that match
 * `ministryCondition` (all by default), and releases their future assignments there.
 */
export async function endMinistryMemberships(
  transaction: UserContext,
  memberId: string,
  ministryCondition?: SQL,
): Promise<void> {
  await lockRosterRows(transaction, { userIds: [memberId] });
  const endedRows = await transaction.database
    .update(ministryMembers)
    .set({ status: 'removed', isCoordinator: false, decidedAt: transaction.now })
    .from(ministries)
    .where(
      and(
        eq(ministries.id, ministryMembers.ministryId),
        eq(ministryMembers.userId, memberId),
        ne(ministryMembers.status, 'removed'),
        ministryCondition,
      ),
    )
    .returning({ ministryId: ministryMembers.ministryId });
  const filter = { memberId, ministryIds: endedRows.map(({ ministryId }) => ministryId) };

  const unlockedRows = await selectLiveAssignments(transaction, filter);
  await lockRosterRows(transaction, { slotIds: unlockedRows.map(({ slotId }) => slotId) });
  // Read again under the locks: a slot may have been moved or cancelled in between.
  for (const { assignmentId, isFuture } of await selectLiveAssignments(transaction, filter)) {
    if (isFuture) await transitionAssignment(transaction, 'endMembership', { assignmentId });
  }
}
