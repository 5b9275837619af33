import { randomUUID } from 'node:crypto';

import {
  ApiError,
  type Assignment,
  type AssignmentAction,
  type AssignmentStatus,
  decideTransition,
  type EarnedMilestone,
  LIVE_STATUSES,
  TRANSITION_RULES,
} from '@lucerna/contract';
import { sql } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { defineStatement } from '../../database/statement';
import { runTransaction } from '../../database/transaction';
import { grantMilestones } from '../milestones/milestones';
import {
  createAssignmentReminders,
  deleteAssignmentReminders,
  getInvitationReminderSql,
} from '../reminders/assignment-reminders';
import { notifyTransition } from './assignment-notices';
import { type LockedState, lockTransitionState, type TransitionTarget } from './transition-state';

interface TransitionOptions {
  allowOverlap?: boolean;
  expectedStartsAt?: string;
  comment?: string | null;
}

type TransitionResult = Assignment & { earnedMilestones: EarnedMilestone[] };

const saveAssignment = defineStatement<
  Assignment & { action: AssignmentAction; actorId?: string; oldStatus: AssignmentStatus | null }
>(
  (row) => sql`
    with saved as (
      insert into assignments (id, slot_id, slot_ends_at, user_id, status, decline_reason_code, decline_comment,
        was_checkin_available, checked_in_at, updated_at, invitation_reminder_at)
      select ${row.id}, s.id, s.ends_at, ${row.userId}, ${row.status}::assignment_status, ${row.declineReasonCode},
        ${row.declineComment}, ${row.wasCheckinAvailable}, ${row.checkedInAt}, ${row.now},
        case when ${row.status}::assignment_status = 'invited'
          then ${getInvitationReminderSql(sql`s.starts_at`, row.now)}
        end
      from slots s where s.id = ${row.slotId}
      on conflict (id) do update set status = excluded.status, decline_reason_code = excluded.decline_reason_code,
        decline_comment = excluded.decline_comment, was_checkin_available = excluded.was_checkin_available,
        checked_in_at = excluded.checked_in_at, updated_at = excluded.updated_at,
        invitation_reminder_at = excluded.invitation_reminder_at
      returning id, status
    )
    insert into assignment_history (assignment_id, actor_id, action, old_status, new_status, created_at)
    select id, ${row.actorId}, ${row.action}, ${row.oldStatus}, status, ${row.now} from saved`,
);

/** A volunteer commits only to the time that they saw, and knowingly to an overlap. */
function assertInformedCommitment(
  { startsAt, conflicts }: LockedState,
  { expectedStartsAt, allowOverlap }: TransitionOptions,
): void {
  if (expectedStartsAt && Date.parse(expectedStartsAt) !== Date.parse(startsAt))
    throw new ApiError('slotTimeChanged');
  if (conflicts.length > 0 && !allowOverlap) throw new ApiError('overlap', { conflicts });
}

/**
 * The only writer of assignment status. In one transaction it applies the contract's transition
 * table, and writes history, reminders, milestones, notices and push jobs. `context.userId` is the
 * actor, and is absent for a scheduled job.
 */
export function transitionAssignment(
  context: OperationContext & { userId?: string },
  action: AssignmentAction,
  target: TransitionTarget,
  options: TransitionOptions = {},
): Promise<TransitionResult> {
  const { now, userId: actorId } = context;
  const nominalStatus = TRANSITION_RULES[action].to;
  const requiresMembership = LIVE_STATUSES.includes(nominalStatus);
  // Releasing a place reads nothing about the user. Callers that already hold slot locks only release.
  const locksUser = requiresMembership || nominalStatus === 'checked_in';

  return runTransaction(context, async (transaction) => {
    const state = await lockTransitionState(transaction, target, locksUser);
    const decision = decideTransition(action, {
      status: state.status,
      declineReasonCode: state.declineReasonCode,
      remainingCapacity: state.remainingCapacity,
      requiresApproval: state.requiresApproval,
      isSlotCancelled: state.cancelledAt !== null,
      now: now.getTime(),
      startsAt: Date.parse(state.startsAt),
      endsAt: Date.parse(state.endsAt),
    });
    if (decision.outcome === 'rejected') throw new ApiError(decision.errorCode);

    const identity = {
      id: state.assignmentId ?? randomUUID(),
      slotId: state.id,
      userId: 'assigneeId' in target ? target.assigneeId : state.userId,
    };
    const { status } = decision;
    if (decision.outcome === 'unchanged') return { ...state, ...identity, status, earnedMilestones: [] };

    if (requiresMembership && !state.isMinistryMember)
      throw new ApiError(identity.userId === actorId ? 'notAllowed' : 'notMinistryMember');
    if (action === 'take' || action === 'confirm') assertInformedCommitment(state, options);

    const assignment: Assignment = {
      status,
      ...identity,
      declineReasonCode: decision.declineReasonCode,
      declineComment: options.comment || null,
      wasCheckinAvailable: state.isCheckinAvailable,
      checkedInAt: action === 'checkIn' ? now.toISOString() : null,
      updatedAt: now.toISOString(),
    };
    const assignmentIds = [assignment.id];

    await Promise.all(
      [
        saveAssignment(transaction, { action, actorId, oldStatus: state.status, ...assignment }),
        status === 'confirmed' && createAssignmentReminders(transaction, { assignmentIds }),
        state.status === 'confirmed' && deleteAssignmentReminders(transaction, { assignmentIds }),
      ].filter((write) => write !== false),
    );
    await notifyTransition(transaction, {
      action,
      actorId,
      assignment,
      slot: state,
      oldStatus: state.status,
    });

    const earnedMilestones =
      status === 'checked_in' && assignment.userId
        ? await grantMilestones(transaction, [assignment.userId])
        : [];
    return { ...assignment, earnedMilestones };
  });
}
