import { ApiError, type Membership, type Page, type ParishMember, type SearchQuery } from '@lucerna/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { OperationContext, UserContext } from '../../context';
import { campaigns } from '../../database/schema/campaigns';
import { ministries } from '../../database/schema/ministries';
import { memberships } from '../../database/schema/parishes';
import { formatInstantSql, matchUserSearchSql } from '../../database/sql-fragments';
import { defineStatement, requireRow } from '../../database/statement';
import { runTransaction } from '../../database/transaction';
import { fetchPage, type PageBounds } from '../../http/pagination';
import { lockRosterRows } from '../assignments/roster-locks';
import { endMinistryMemberships } from '../ministries/end-ministry-memberships';
import { deleteParishEventReminders } from '../reminders/event-reminders';
import { assertCommunityInParish } from './communities';
import { lockParish } from './parish-queries';

const roleSql = sql`
  case when ms.is_admin then 'admin'
    when (
      select bool_or(m.parish_id = ms.parish_id)
      from ministry_members mm join ministries m on m.id = mm.ministry_id
      where mm.user_id = ms.user_id and mm.is_coordinator
    ) then 'coordinator'
    else 'parishioner'
  end`;

/** The contract's Membership, for the row with alias `ms`. */
export const membershipColumns = sql`
  ms.id, ms.user_id as "userId", ms.parish_id as "parishId", ms.community_id as "communityId", ms.status,
  ${roleSql} as role, ${formatInstantSql(sql`ms.joined_at`)} as "joinedAt"`;

const selectMembership = defineStatement<{ parishId: string; userId: string }, Membership>(
  ({ parishId, userId }) => sql`
    select ${membershipColumns} from memberships ms where ms.user_id = ${userId} and ms.parish_id = ${parishId}`,
);

const selectMembers = defineStatement<
  { parishId: string; q: string } & PageBounds<'sortName' | 'userId'>,
  ParishMember & { sortName: string }
>(
  ({ parishId, q, afterSortName, afterUserId, rowLimit }) => sql`
    select u.id as "userId", u.display_name as "displayName", u.email, ${roleSql} as role,
      u.search_name as "sortName"
    -- LIMIT keeps the planner from searching every user first.
    from memberships ms, lateral (select * from users where id = ms.user_id limit 1) u
    where ms.parish_id = ${parishId} and ms.status = 'active' and ${matchUserSearchSql(q)}
      and ((u.search_name, u.id) > (${afterSortName}, ${afterUserId})) is not false
    order by u.search_name, u.id limit ${rowLimit}`,
);

function matchMembership(parishId: string, userId: string): SQL | undefined {
  return and(eq(memberships.parishId, parishId), eq(memberships.userId, userId));
}

/** Locks the user's row, so that the result holds until the transaction ends. */
export async function lockActiveMembership(
  transaction: OperationContext,
  parishId: string,
  userId: string,
): Promise<boolean> {
  await lockRosterRows(transaction, { userIds: [userId] });
  const [membership] = await selectMembership(transaction, { parishId, userId });
  return membership?.status === 'active';
}

export function listParishMembers(
  context: OperationContext,
  parishId: string,
  query: SearchQuery,
): Promise<Page<ParishMember>> {
  return fetchPage(query, { sortName: 'text', userId: 'id' }, (bounds) =>
    selectMembers(context, { parishId, q: query.q, ...bounds }),
  );
}

/** An omitted `communityId` keeps the community of an existing membership. */
export function joinParish(
  context: UserContext,
  parishId: string,
  communityId?: string | null,
): Promise<Membership> {
  return runTransaction(context, async (transaction) => {
    const { database, userId, now } = transaction;
    await lockParish(transaction, parishId, 'share');
    await assertCommunityInParish(transaction, parishId, communityId);
    const isMember = await lockActiveMembership(transaction, parishId, userId);

    await database
      .insert(memberships)
      .values({ userId, parishId, communityId, status: 'active', joinedAt: now })
      .onConflictDoUpdate({
        target: [memberships.userId, memberships.parishId],
        set: { communityId, status: 'active', joinedAt: isMember ? undefined : now },
      });
    return requireRow(await selectMembership(transaction, { parishId, userId }));
  });
}

export function appointAdmin(context: OperationContext, parishId: string, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    if (!(await lockActiveMembership(transaction, parishId, userId))) throw new ApiError('notParishMember');
    await transaction.database
      .update(memberships)
      .set({ isAdmin: true })
      .where(matchMembership(parishId, userId));
  });
}

/** Makes any user a member and an admin. Only the operator's commands do this. */
export async function enrollAdmin(
  transaction: OperationContext,
  parishId: string,
  userId: string,
): Promise<void> {
  await joinParish({ ...transaction, userId }, parishId);
  await appointAdmin(transaction, parishId, userId);
}

export function demoteAdmin(context: OperationContext, parishId: string, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockParish(transaction, parishId, 'no key update');
    const admins = await database
      .select()
      .from(memberships)
      .where(and(eq(memberships.parishId, parishId), eq(memberships.isAdmin, true)));
    if (admins.length === 1 && admins[0]?.userId === userId) throw new ApiError('lastAdmin');

    await lockRosterRows(transaction, { userIds: [userId] });
    await database.update(memberships).set({ isAdmin: false }).where(matchMembership(parishId, userId));
  });
}

export function leaveParish(context: UserContext, parishId: string): Promise<Membership> {
  return runTransaction(context, async (transaction) => {
    const { database, userId } = transaction;
    await demoteAdmin(transaction, parishId, userId);
    const { rowCount } = await database
      .update(memberships)
      .set({ status: 'left' })
      .where(matchMembership(parishId, userId));
    if (rowCount === 0) throw new ApiError('notAllowed');

    await endMinistryMemberships(transaction, userId, eq(ministries.parishId, parishId));
    await database
      .update(campaigns)
      .set({ coordinatorId: null })
      .where(and(eq(campaigns.parishId, parishId), eq(campaigns.coordinatorId, userId)));
    await deleteParishEventReminders(transaction, { parishId, userId });
    return requireRow(await selectMembership(transaction, { parishId, userId }));
  });
}
