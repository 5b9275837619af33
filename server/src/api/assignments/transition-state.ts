import type { Assignment, AssignmentStatus, Conflict, Slot } from '@lucerna/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { defineStatement, type Placeholders, requireRow } from '../../database/statement';
import { slotColumns, slotJoins } from '../slots/slot-sql';
import { assignmentStateColumns, listConflictsSql, requiresApprovalSql } from './assignment-sql';
import { lockRowsSql } from './roster-locks';

interface AssignmentTarget {
  assignmentId: string;
}

interface SlotTarget {
  slotId: string;
  assigneeId: string;
}

export type TransitionTarget = AssignmentTarget | SlotTarget;

/** A slot and one user's assignment on it. The assignment's columns are null if there is none. */
export interface LockedState extends Slot, Omit<Assignment, 'id' | 'slotId' | 'status'> {
  assignmentId: string | null;
  status: AssignmentStatus | null;
  isMinistryMember: boolean;
  requiresApproval: boolean;
  conflicts: Conflict[];
}

type StateLoader<Target> = (
  transaction: OperationContext,
  target: Target & { locksUser: boolean },
) => Promise<LockedState>;

function defineStateLoader<Target extends object>(
  describeTarget: (placeholders: Placeholders<Target>) => {
    slotId: SQL;
    userId: SQL;
    assignmentCondition: SQL;
  },
): StateLoader<Target> {
  const lockRows = defineStatement<Target & { locksUser: boolean }>((placeholders) => {
    const { slotId, userId } = describeTarget(placeholders);
    return lockRowsSql(sql`${placeholders.locksUser} and id = ${userId}`, sql`id = ${slotId}`);
  });

  const selectState = defineStatement<Target, LockedState>((placeholders) => {
    const { slotId, userId, assignmentCondition } = describeTarget(placeholders);
    return sql`
      select ${slotColumns}, a.id as "assignmentId", ${assignmentStateColumns},
        ${requiresApprovalSql} as "requiresApproval", ${listConflictsSql(userId)} as conflicts,
        exists (
          select from ministry_members where user_id = ${userId} and ministry_id = m.id and status = 'active'
        ) as "isMinistryMember"
      from slots s ${slotJoins}
      left join assignments a on ${assignmentCondition}
      where s.id = ${slotId}`;
  });

  return async (transaction, target) => {
    // The connection runs these in order, so the second statement's snapshot is taken under the locks.
    const [, rows] = await Promise.all([lockRows(transaction, target), selectState(transaction, target)]);
    return requireRow(rows);
  };
}

const loadBySlot = defineStateLoader<SlotTarget>(({ slotId, assigneeId }) => ({
  slotId,
  userId: assigneeId,
  assignmentCondition: sql`a.slot_id = ${slotId} and a.user_id = ${assigneeId}`,
}));

const loadByAssignment = defineStateLoader<AssignmentTarget>(({ assignmentId }) => ({
  slotId: sql`(select slot_id from assignments where id = ${assignmentId})`,
  userId: sql`(select user_id from assignments where id = ${assignmentId})`,
  assignmentCondition: sql`a.id = ${assignmentId}`,
}));

/** Locks the assignee's row if `locksUser`, then the slot's row, and reads the state under those locks. */
export function lockTransitionState(
  transaction: OperationContext,
  target: TransitionTarget,
  locksUser: boolean,
): Promise<LockedState> {
  return 'assignmentId' in target
    ? loadByAssignment(transaction, { locksUser, ...target })
    : loadBySlot(transaction, { locksUser, ...target });
}
