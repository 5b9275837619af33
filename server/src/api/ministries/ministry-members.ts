import {
  ApiError,
  createLink,
  type MinistryMemberDetail,
  type Page,
  type SearchQuery,
} from '@lucerna/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { OperationContext, UserContext } from '../../context';
import { ministries, ministryMembers } from '../../database/schema/ministries';
import { formatInstantSql, matchUserSearchSql } from '../../database/sql-fragments';
import { defineStatement, requireRow } from '../../database/statement';
import { runTransaction } from '../../database/transaction';
import type { ResourceContext } from '../../http/endpoint';
import { fetchPage, type PageBounds } from '../../http/pagination';
import { grantMilestones } from '../milestones/milestones';
import { ACTOR_NAME, createPersonalNotices } from '../notices/create-notices';
import { listManagerIds } from '../notices/recipients';
import { lockActiveMembership } from '../parishes/memberships';
import { endMinistryMemberships } from './end-ministry-memberships';

type MemberRecord = typeof ministryMembers.$inferSelect;
type MinistryRecord = typeof ministries.$inferSelect;

interface MemberState {
  ministry: MinistryRecord;
  member: MemberRecord | undefined;
  isParishMember: boolean;
}

const selectMembers = defineStatement<
  { ministryId: string; q: string; includesPhone: boolean } & PageBounds<'isActive' | 'sortName' | 'id'>,
  MinistryMemberDetail & { isActive: boolean; sortName: string }
>(
  ({ ministryId, q, includesPhone, afterIsActive, afterSortName, afterId, rowLimit }) => sql`
    select mm.id, mm.ministry_id as "ministryId", mm.user_id as "userId", mm.status,
      mm.is_coordinator as "isCoordinator", ${formatInstantSql(sql`mm.requested_at`)} as "requestedAt",
      ${formatInstantSql(sql`mm.decided_at`)} as "decidedAt", u.display_name as "displayName", u.email,
      case when ${includesPhone} then u.phone end as phone,
      mm.status = 'active' as "isActive", u.search_name as "sortName"
    from ministry_members mm join users u on u.id = mm.user_id
    where mm.ministry_id = ${ministryId} and mm.status <> 'removed' and ${matchUserSearchSql(q)}
      and ((mm.status = 'active', u.search_name, mm.id) > (${afterIsActive}, ${afterSortName}, ${afterId}))
        is not false
    order by "isActive", u.search_name, mm.id limit ${rowLimit}`,
);

function matchMember(ministryId: string, userId: string): SQL | undefined {
  return and(eq(ministryMembers.ministryId, ministryId), eq(ministryMembers.userId, userId));
}

/** Runs `operation` in a transaction that holds the row lock of user `memberId`. */
function changeMember<Result>(
  context: UserContext,
  ministryId: string,
  memberId: string,
  operation: (transaction: UserContext, state: MemberState) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const ministry = requireRow(
      await database.select().from(ministries).where(eq(ministries.id, ministryId)),
    );
    const isParishMember = await lockActiveMembership(transaction, ministry.parishId, memberId);
    const [member] = await database.select().from(ministryMembers).where(matchMember(ministryId, memberId));
    return operation(transaction, { ministry, member, isParishMember });
  });
}

async function saveMember(
  { database }: OperationContext,
  values: typeof ministryMembers.$inferInsert,
): Promise<MemberRecord> {
  const target = [ministryMembers.userId, ministryMembers.ministryId];
  return requireRow(
    await database
      .insert(ministryMembers)
      .values(values)
      .onConflictDoUpdate({ target, set: values })
      .returning(),
  );
}

function notifyRequester(
  transaction: UserContext,
  { id, parishId, name }: MinistryRecord,
  requesterId: string,
  isApproved: boolean,
): Promise<void> {
  return createPersonalNotices(transaction, [requesterId], {
    kind: 'join_decided',
    parishId,
    ministryId: id,
    actorId: transaction.userId,
    title: isApproved ? `Welcome to ${name}` : `Your request to join ${name}`,
    body: isApproved
      ? `Your request to join ${name} was approved.`
      : 'Your request was not approved this time. The coordinator can tell you more.',
    link: createLink('ministry', id),
  });
}

async function activateMember(
  transaction: UserContext,
  { ministry, member }: MemberState,
  userId: string,
): Promise<MemberRecord> {
  if (member?.status === 'active') return member;

  const { now } = transaction;
  const isRequested = member?.status === 'requested';
  const requestedAt = isRequested ? member.requestedAt : now;
  const activeMember = await saveMember(transaction, {
    ministryId: ministry.id,
    userId,
    status: 'active',
    wasActive: true,
    requestedAt,
    decidedAt: now,
  });
  await grantMilestones(transaction, [userId]);
  if (isRequested) await notifyRequester(transaction, ministry, userId, true);
  return activeMember;
}

export function listMinistryMembers(
  context: ResourceContext,
  ministryId: string,
  query: SearchQuery,
): Promise<Page<MinistryMemberDetail>> {
  return fetchPage(query, { isActive: 'boolean', sortName: 'text', id: 'id' }, (bounds) =>
    selectMembers(context, {
      ministryId,
      q: query.q,
      includesPhone: context.access.isCoordinator,
      ...bounds,
    }),
  );
}

export function joinMinistry(context: UserContext, ministryId: string): Promise<MemberRecord> {
  const { userId, now } = context;
  return changeMember(
    context,
    ministryId,
    userId,
    async (transaction, { ministry, member, isParishMember }) => {
      if (!isParishMember) throw new ApiError('notAllowed');
      if (member && member.status !== 'removed') return member;

      const source = { parishId: ministry.parishId, ministryId };
      await createPersonalNotices(transaction, await listManagerIds(transaction, source), {
        ...source,
        kind: 'join_requested',
        actorId: userId,
        title: `Request to join ${ministry.name}`,
        body: `${ACTOR_NAME} would like to join ${ministry.name}.`,
        link: createLink('ministryMembers', ministryId),
      });
      return saveMember(transaction, {
        ministryId,
        userId,
        status: 'requested',
        requestedAt: now,
        decidedAt: null,
      });
    },
  );
}

export function approveMinistryMember(
  context: UserContext,
  ministryId: string,
  memberId: string,
): Promise<MemberRecord> {
  return changeMember(context, ministryId, memberId, (transaction, state) => {
    if (!state.member || state.member.status === 'removed') throw new ApiError('joinRequestClosed');
    return activateMember(transaction, state, memberId);
  });
}

export function removeMinistryMember(
  context: ResourceContext,
  ministryId: string,
  memberId: string,
): Promise<void> {
  return changeMember(context, ministryId, memberId, async (transaction, { ministry, member }) => {
    // Admins appoint coordinators, so one coordinator cannot remove another.
    if (member?.isCoordinator && !context.access.isAdmin && memberId !== context.userId)
      throw new ApiError('notAllowed');

    await endMinistryMemberships(transaction, memberId, eq(ministries.id, ministryId));
    if (member?.status === 'requested') await notifyRequester(transaction, ministry, memberId, false);
  });
}

export function appointCoordinator(
  context: UserContext,
  ministryId: string,
  memberId: string,
): Promise<void> {
  return changeMember(context, ministryId, memberId, async (transaction, state) => {
    if (!state.isParishMember) throw new ApiError('notParishMember');
    await saveMember(transaction, {
      ...(await activateMember(transaction, state, memberId)),
      isCoordinator: true,
    });
  });
}

export async function demoteCoordinator(
  { database }: OperationContext,
  ministryId: string,
  memberId: string,
): Promise<void> {
  await database
    .update(ministryMembers)
    .set({ isCoordinator: false })
    .where(matchMember(ministryId, memberId));
}
