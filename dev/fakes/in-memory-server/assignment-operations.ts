import { randomUUID } from 'node:crypto';

import {
  ApiError,
  ASSIGNMENT_REMINDER_LEAD_MINUTES,
  type AssignmentAction,
  type AssignmentStatus,
  type AssignmentView,
  type Conflict,
  decideTransition,
  isModuleEnabled,
  isOccupyingStatus,
  MINUTE_MS,
  type OwnAssignment,
  ROSTERED_STATUSES,
  type Slot,
} from '@lucerna/contract';

import type { AssignmentRecord, Records, SlotRecord, UserRecord } from './records';
import type { RequestContext, ServerContext } from './route-handler';

const COMMITTED_STATUSES: AssignmentStatus[] = ['open-taken-pending', 'confirmed', 'checked_in'];

interface AssignmentKey {
  slot: SlotRecord;
  user: UserRecord;
}

export function findAssignment(
  records: Records,
  { slot, user }: AssignmentKey,
): AssignmentRecord | undefined {
  return records.assignments.find((assignment) => assignment.slot === slot && assignment.user === user);
}

export function formatSlot(records: Records, slot: SlotRecord): Slot {
  const occupants = records.assignments.filter(
    ({ slotId, status }) => slotId === slot.id && isOccupyingStatus(status),
  );
  return {
    ...slot,
    remainingCapacity: slot.places - occupants.length,
    isCheckinAvailable: slot.checkinEnabled && isModuleEnabled(slot.ministry.parish.modules, 'checkin'),
  };
}

function listConflicts(records: Records, { slot, user }: AssignmentKey): Conflict[] {
  return records.assignments
    .filter(
      (other) => other.user === user && other.slot !== slot && COMMITTED_STATUSES.includes(other.status),
    )
    .filter((other) => other.slot.startsAt < slot.endsAt && slot.startsAt < other.slot.endsAt)
    .map((other) => ({ ...other.slot, assignmentId: other.id, slotId: other.slotId }));
}

export function formatOwnAssignment(records: Records, assignment: AssignmentRecord): OwnAssignment {
  return {
    ...assignment,
    slot: formatSlot(records, assignment.slot),
    teammateNames: records.assignments
      .filter((other) => other.slot === assignment.slot && other !== assignment)
      .filter(({ status }) => ROSTERED_STATUSES.includes(status))
      .map(({ user }) => user.displayName),
    conflicts: assignment.status === 'invited' ? listConflicts(records, assignment) : [],
  };
}

export function listOwnAssignments(
  { records, user, now }: RequestContext,
  view: AssignmentView,
): OwnAssignment[] {
  const assignments = records.assignments
    .filter(({ userId, slot }) => userId === user.id && slot.ministry.parish.modules.serve)
    .filter(({ slot }) => new Date(slot.endsAt) < now === (view === 'history'))
    .sort((first, second) => first.slot.startsAt.localeCompare(second.slot.startsAt))
    .map((assignment) => formatOwnAssignment(records, assignment));
  const filterByStatus = (...statuses: AssignmentStatus[]): OwnAssignment[] =>
    assignments.filter(({ status }) => statuses.includes(status));

  if (view === 'pending') return [...filterByStatus('invited'), ...filterByStatus('open-taken-pending')];
  return view === 'roster'
    ? filterByStatus(...ROSTERED_STATUSES)
    : filterByStatus(...ROSTERED_STATUSES).reverse();
}

export function resetReminders(assignment: AssignmentRecord, now: Date): void {
  assignment.reminders = (assignment.status === 'confirmed' ? ASSIGNMENT_REMINDER_LEAD_MINUTES : [])
    .map((leadMinutes) => new Date(Date.parse(assignment.slot.startsAt) - leadMinutes * MINUTE_MS))
    .filter((remindAt) => remindAt > now)
    .map((remindAt) => ({ id: randomUUID(), remindAt: remindAt.toISOString(), isSent: false }));
}

export function transitionAssignment(
  { records, now }: ServerContext,
  action: AssignmentAction,
  { slot, user }: AssignmentKey,
  commitment?: { allowOverlap?: boolean; expectedStartsAt?: string },
): AssignmentRecord {
  const existing = findAssignment(records, { slot, user });
  const { remainingCapacity, isCheckinAvailable } = formatSlot(records, slot);
  const decision = decideTransition(action, {
    now: now.getTime(),
    startsAt: Date.parse(slot.startsAt),
    endsAt: Date.parse(slot.endsAt),
    status: existing?.status ?? null,
    declineReasonCode: existing?.declineReasonCode ?? null,
    isSlotCancelled: slot.cancelledAt !== null,
    remainingCapacity,
    requiresApproval: !slot.ministry.autoApprove,
  });
  if (decision.outcome === 'rejected') throw new ApiError(decision.errorCode);
  if (decision.outcome === 'unchanged') return existing as AssignmentRecord;

  if (Date.parse(commitment?.expectedStartsAt ?? slot.startsAt) !== Date.parse(slot.startsAt))
    throw new ApiError('slotTimeChanged');
  const conflicts = commitment && !commitment.allowOverlap ? listConflicts(records, { slot, user }) : [];
  if (conflicts.length > 0) throw new ApiError('overlap', { conflicts });

  const assignment = Object.assign(
    existing ?? { id: randomUUID(), slot, slotId: slot.id, user, userId: user.id, reminders: [] },
    {
      status: decision.status,
      declineReasonCode: decision.declineReasonCode,
      declineComment: null,
      updatedAt: now.toISOString(),
      checkedInAt: action === 'checkIn' ? now.toISOString() : null,
      wasCheckinAvailable: isCheckinAvailable,
    },
  );
  if (!existing) records.assignments.push(assignment);
  resetReminders(assignment, now);
  return assignment;
}
