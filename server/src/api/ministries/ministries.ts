import {
  ApiError,
  type Ministry,
  type MINISTRY_ROUTES,
  type MinistryDetail,
  type Page,
  type PageQuery,
  type ParsedRequest,
  type RouteResponse,
  type SLOT_ROUTES,
} from '@lucerna/contract';
import { and, eq, exists, isNull, or, type SQL, sql } from 'drizzle-orm';

import type { OperationContext, UserContext } from '../../context';
import { assignments } from '../../database/schema/assignments';
import { ministries } from '../../database/schema/ministries';
import { slots } from '../../database/schema/slots';
import { isModuleOnSql } from '../../database/sql-fragments';
import { defineStatement, requireRow } from '../../database/statement';
import { runTransaction } from '../../database/transaction';
import type { ResourceContext } from '../../http/endpoint';
import { fetchPage, type PageBounds } from '../../http/pagination';
import { listNotices } from '../notices/inbox';
import { assertCommunityInParish } from '../parishes/communities';

const DETAIL_NOTICE_COUNT = 20;

type MinistryInput = ParsedRequest<typeof MINISTRY_ROUTES.createMinistry>['body'];

function selectMinistriesSql(userId: SQL): SQL {
  return sql`
    select m.id, m.parish_id as "parishId", m.community_id as "communityId", c.name as "communityName",
      m.name, normalize_search_text(m.name) as "sortName", m.description, m.auto_approve as "autoApprove",
      own.status as "memberStatus", own.is_coordinator is true as "isCoordinator", coordinators.*
    from ministries m
    left join communities c on c.id = m.community_id
    left join ministry_members own on own.ministry_id = m.id and own.user_id = ${userId}
    cross join lateral (
      select coalesce(json_agg(u.id order by u.search_name, u.id), '[]') as "coordinatorIds",
        coalesce(json_agg(u.display_name order by u.search_name, u.id), '[]') as "coordinatorNames"
      from ministry_members mm join users u on u.id = mm.user_id
      where mm.ministry_id = m.id and mm.status = 'active' and mm.is_coordinator
    ) coordinators`;
}

const selectMinistry = defineStatement<{ userId: string; ministryId: string }, Ministry>(
  ({ userId, ministryId }) => sql`${selectMinistriesSql(userId)} where m.id = ${ministryId}`,
);

const selectParishMinistries = defineStatement<
  { userId: string; parishId: string } & PageBounds<'sortName' | 'id'>,
  Ministry & { sortName: string }
>(
  ({ userId, parishId, afterSortName, afterId, rowLimit }) => sql`
    ${selectMinistriesSql(userId)}
    where m.parish_id = ${parishId}
      and ((normalize_search_text(m.name), m.id) > (${afterSortName}, ${afterId})) is not false
    order by "sortName", m.id limit ${rowLimit}`,
);

/** The ministries in which the user is an active member. */
export const listOwnMinistries = defineStatement<
  { userId: string; parishId?: string },
  RouteResponse<typeof SLOT_ROUTES.listSlots>['ministries'][number] & { isServeOn: boolean }
>(
  ({ userId, parishId }) => sql`
    select m.id, m.parish_id as "parishId", m.name, m.auto_approve as "autoApprove",
      own.is_coordinator as "isCoordinator", ${isModuleOnSql('serve')} as "isServeOn",
      (
        select count(*)::int from ministry_members
        where own.is_coordinator and ministry_id = m.id and status = 'requested'
      ) as "joinRequestCount"
    from ministry_members own join ministries m on m.id = own.ministry_id join parishes p on p.id = m.parish_id
    where own.user_id = ${userId} and own.status = 'active' and (m.parish_id = ${parishId}) is not false
    order by normalize_search_text(m.name), m.id`,
);

export async function getMinistry(context: UserContext, ministryId: string): Promise<Ministry> {
  return requireRow(await selectMinistry(context, { userId: context.userId, ministryId }));
}

export async function getMinistryDetail(context: UserContext, ministryId: string): Promise<MinistryDetail> {
  const [ministry, notices] = await Promise.all([
    getMinistry(context, ministryId),
    listNotices(context, { ministryId, limit: DETAIL_NOTICE_COUNT }),
  ]);
  return { ...ministry, notices: notices.items };
}

export function listMinistries(
  context: UserContext,
  parishId: string,
  query: PageQuery,
): Promise<Page<Ministry>> {
  return fetchPage(query, { sortName: 'text', id: 'id' }, (bounds) =>
    selectParishMinistries(context, { userId: context.userId, parishId, ...bounds }),
  );
}

export async function createMinistry(
  context: UserContext,
  parishId: string,
  input: MinistryInput,
): Promise<Ministry> {
  await assertCommunityInParish(context, parishId, input.communityId);
  const { id } = requireRow(
    await context.database
      .insert(ministries)
      .values({ ...input, parishId })
      .returning({ id: ministries.id }),
  );
  return getMinistry(context, id);
}

export async function updateMinistry(
  context: ResourceContext,
  id: string,
  changes: Partial<MinistryInput>,
): Promise<Ministry> {
  const { access, database } = context;
  if (!access.isAdmin && Object.keys(changes).some((fieldName) => fieldName !== 'autoApprove'))
    throw new ApiError('notAllowed');

  await assertCommunityInParish(context, access.parishId, changes.communityId);
  await database
    .update(ministries)
    .set({ ...changes, id })
    .where(eq(ministries.id, id));
  return getMinistry(context, id);
}

export function deleteMinistry(context: OperationContext, ministryId: string): Promise<void> {
  return runTransaction(context, async ({ database }) => {
    // The lock waits for any transaction that is inserting a slot.
    await database.select().from(ministries).where(eq(ministries.id, ministryId)).for('update');
    // Deletion cascades, so it would erase a cancelled slot's history and its assignees' notices.
    const hasAssignments = exists(
      database.select().from(assignments).where(eq(assignments.slotId, slots.id)),
    );
    const slotCount = await database.$count(
      slots,
      and(eq(slots.ministryId, ministryId), or(isNull(slots.cancelledAt), hasAssignments)),
    );
    if (slotCount > 0) throw new ApiError('ministryInUse');
    await database.delete(ministries).where(eq(ministries.id, ministryId));
  });
}
