import type {
  ASSIGNMENT_ROUTES,
  AssignmentView,
  OwnAssignment,
  Page,
  ParsedRequest,
  Slot,
} from '@lucerna/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { UserContext } from '../../context';
import { displayNameSql, isModuleOnSql } from '../../database/sql-fragments';
import { defineStatement, type Placeholders, requireRow, type Statement } from '../../database/statement';
import { fetchPage, type PageBounds } from '../../http/pagination';
import { slotColumns, slotJoins } from '../slots/slot-sql';
import { assignmentStateColumns, listConflictsSql, rosteredStatusesSql } from './assignment-sql';

type AssignmentRow = Slot &
  Omit<OwnAssignment, 'id' | 'slotId' | 'slot'> & { assignmentId: string; isRequest: boolean };
type ViewParameters = { userId: string; parishId?: string } & PageBounds<
  'isRequest' | 'startsAt' | 'assignmentId'
>;

const isRequestSql = sql`(a.status = 'open-taken-pending')`;

function selectAssignmentsSql(includesConflicts: boolean): SQL {
  const conflicts = includesConflicts
    ? sql`case when a.status = 'invited' then ${listConflictsSql(sql`a.user_id`)} else '[]' end`
    : sql`'[]'::json`;
  return sql`
    select ${slotColumns}, a.id as "assignmentId", ${assignmentStateColumns},
      ${isRequestSql} as "isRequest", ${conflicts} as conflicts,
      (
        select coalesce(json_agg(${displayNameSql} order by u.search_name), '[]')
        from assignments teammate left join users u on u.id = teammate.user_id
        where teammate.slot_id = s.id and teammate.id <> a.id and teammate.status in ${rosteredStatusesSql}
          and a.status <> 'declined'
      ) as "teammateNames"
    from assignments a join slots s on s.id = a.slot_id ${slotJoins}`;
}

function defineView(
  includesConflicts: boolean,
  buildClauses: (placeholders: Placeholders<ViewParameters>) => SQL,
): Statement<ViewParameters, AssignmentRow> {
  return defineStatement(
    (placeholders) => sql`
      ${selectAssignmentsSql(includesConflicts)}
      where a.user_id = ${placeholders.userId} and (p.id = ${placeholders.parishId}) is not false
        and ${isModuleOnSql('serve')} and ${buildClauses(placeholders)}
      limit ${placeholders.rowLimit}`,
  );
}

const VIEW_STATEMENTS: Record<AssignmentView, Statement<ViewParameters, AssignmentRow>> = {
  roster: defineView(
    false,
    ({ now, afterStartsAt, afterAssignmentId }) => sql`
      a.slot_ends_at >= ${now} and a.status in ('confirmed', 'checked_in') and s.cancelled_at is null
        and ((s.starts_at, a.id) > (${afterStartsAt}, ${afterAssignmentId})) is not false
      order by s.starts_at, a.id`,
  ),
  pending: defineView(
    true,
    ({ now, afterIsRequest, afterStartsAt, afterAssignmentId }) => sql`
      a.slot_ends_at >= ${now} and a.status in ('invited', 'open-taken-pending')
        and ((${isRequestSql}, s.starts_at, a.id) > (${afterIsRequest}, ${afterStartsAt}, ${afterAssignmentId}))
          is not false
      order by ${isRequestSql}, s.starts_at, a.id`,
  ),
  history: defineView(
    false,
    ({ now, afterStartsAt, afterAssignmentId }) => sql`
      a.slot_ends_at < ${now} and ((s.starts_at, a.id) < (${afterStartsAt}, ${afterAssignmentId})) is not false
      order by s.starts_at desc, a.id desc`,
  ),
};

const selectAssignment = defineStatement<{ assignmentId: string }, AssignmentRow>(
  ({ assignmentId }) => sql`${selectAssignmentsSql(true)} where a.id = ${assignmentId}`,
);

const selectInvitationCount = defineStatement<{ userId: string }, { count: number }>(
  ({ userId, now }) => sql`
    select count(*)::int from assignments a join slots s on s.id = a.slot_id ${slotJoins}
    where a.user_id = ${userId} and a.slot_ends_at >= ${now} and a.status = 'invited' and ${isModuleOnSql('serve')}`,
);

function convertRow(row: AssignmentRow): OwnAssignment {
  return {
    id: row.assignmentId,
    slotId: row.id,
    userId: row.userId,
    status: row.status,
    updatedAt: row.updatedAt,
    checkedInAt: row.checkedInAt,
    declineReasonCode: row.declineReasonCode,
    declineComment: row.declineComment,
    wasCheckinAvailable: row.wasCheckinAvailable,
    teammateNames: row.teammateNames,
    conflicts: row.conflicts,
    slot: row,
  };
}

export async function listAssignments(
  context: UserContext,
  query: ParsedRequest<typeof ASSIGNMENT_ROUTES.listAssignments>['query'],
): Promise<Page<OwnAssignment>> {
  const { items, nextCursor } = await fetchPage(
    query,
    { isRequest: 'boolean', startsAt: 'instant', assignmentId: 'id' },
    (bounds) =>
      VIEW_STATEMENTS[query.view](context, { userId: context.userId, parishId: query.parishId, ...bounds }),
  );
  return { items: items.map(convertRow), nextCursor };
}

export async function getAssignment(context: UserContext, assignmentId: string): Promise<OwnAssignment> {
  return convertRow(requireRow(await selectAssignment(context, { assignmentId })));
}

export async function countInvitations(context: UserContext): Promise<number> {
  return requireRow(await selectInvitationCount(context, context)).count;
}
