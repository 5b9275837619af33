// The assignment state machine: transitions, capacity and the check-in window.
import type { ApiErrorCode } from './errors';
import { DAY_MS, HOUR_MS } from './local-time';

export const ASSIGNMENT_STATUSES = [
  'open-taken-pending',
  'invited',
  'confirmed',
  'declined',
  'checked_in',
  'missed',
] as const;
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];

export const DECLINE_REASON_CODES = [
  'user',
  'coordinator',
  'slot_cancelled',
  'membership_ended',
  'expired',
] as const;
export type DeclineReasonCode = (typeof DECLINE_REASON_CODES)[number];

export const ASSIGNMENT_ACTIONS = [
  'take',
  'invite',
  'confirm',
  'approve',
  'decline',
  'revoke',
  'cancelSlot',
  'endMembership',
  'checkIn',
  'expire',
  'markMissed',
  'recordAttendance',
] as const;
export type AssignmentAction = (typeof ASSIGNMENT_ACTIONS)[number];

export const LIVE_STATUSES: readonly AssignmentStatus[] = ['invited', 'open-taken-pending', 'confirmed'];
/** Statuses of a volunteer who committed to the slot, whatever the attendance. */
export const ROSTERED_STATUSES: readonly AssignmentStatus[] = ['confirmed', 'checked_in', 'missed'];

export const CHECKIN_LEAD_MS = HOUR_MS;
export const MISSED_DELAY_MS = 2 * HOUR_MS;
const ATTENDANCE_CORRECTION_MS = 30 * DAY_MS;

/** Epoch milliseconds. */
export interface SlotTiming {
  now: number;
  startsAt: number;
  endsAt: number;
}

type TimeCheck = (timing: SlotTiming) => ApiErrorCode | null;

const checkNotEnded: TimeCheck = ({ now, endsAt }) => (now > endsAt ? 'slotEnded' : null);
const checkNotStarted: TimeCheck = (timing) =>
  checkNotEnded(timing) ?? (timing.now >= timing.startsAt ? 'slotStarted' : null);
const checkCheckinWindow: TimeCheck = ({ now, startsAt, endsAt }) => {
  if (now < startsAt - CHECKIN_LEAD_MS) return 'checkinTooEarly';
  return now > endsAt ? 'checkinTooLate' : null;
};

interface TransitionRule {
  /** `null` stands for a user with no assignment on the slot. */
  from: readonly (AssignmentStatus | null)[];
  to: AssignmentStatus;
  declineReasonCode?: DeclineReasonCode;
  /** Statuses besides `to` in which the action has already taken effect. */
  repeatedIn?: readonly AssignmentStatus[];
  checkTime: TimeCheck;
}

function createDeclineRule(declineReasonCode: DeclineReasonCode, checkTime: TimeCheck): TransitionRule {
  return { from: LIVE_STATUSES, to: 'declined', declineReasonCode, checkTime };
}

export const TRANSITION_RULES: Record<AssignmentAction, TransitionRule> = {
  take: {
    from: [null, 'declined'],
    to: 'confirmed',
    repeatedIn: ['open-taken-pending', 'checked_in'],
    checkTime: checkNotStarted,
  },
  invite: {
    from: [null, 'declined'],
    to: 'invited',
    repeatedIn: ['open-taken-pending', 'confirmed', 'checked_in'],
    checkTime: checkNotEnded,
  },
  confirm: { from: ['invited'], to: 'confirmed', repeatedIn: ['checked_in'], checkTime: checkNotEnded },
  approve: {
    from: ['open-taken-pending'],
    to: 'confirmed',
    repeatedIn: ['checked_in'],
    checkTime: checkNotEnded,
  },
  decline: createDeclineRule('user', checkNotStarted),
  revoke: createDeclineRule('coordinator', checkNotEnded),
  cancelSlot: createDeclineRule('slot_cancelled', checkNotEnded),
  endMembership: createDeclineRule('membership_ended', checkNotStarted),
  checkIn: { from: ['confirmed'], to: 'checked_in', checkTime: checkCheckinWindow },
  expire: {
    from: ['invited', 'open-taken-pending'],
    to: 'declined',
    declineReasonCode: 'expired',
    checkTime: ({ now, endsAt }) => (now > endsAt ? null : 'slotNotEnded'),
  },
  markMissed: {
    from: ['confirmed'],
    to: 'missed',
    checkTime: ({ now, endsAt }) => (now >= endsAt + MISSED_DELAY_MS ? null : 'slotNotEnded'),
  },
  recordAttendance: {
    from: ['missed'],
    to: 'checked_in',
    checkTime: ({ now, endsAt }) => (now > endsAt + ATTENDANCE_CORRECTION_MS ? 'attendanceTooLate' : null),
  },
};

/** The error for an action that does not start from the assignment's status or decline reason. */
const STATE_ERRORS: Record<AssignmentStatus | DeclineReasonCode, ApiErrorCode> = {
  'open-taken-pending': 'awaitingApproval',
  invited: 'awaitingConfirmation',
  confirmed: 'attendanceTooEarly',
  checked_in: 'alreadyCheckedIn',
  missed: 'slotEnded',
  declined: 'assignmentDeclined',
  user: 'assignmentDeclined',
  coordinator: 'assignmentRevoked',
  slot_cancelled: 'slotCancelled',
  membership_ended: 'assignmentReleased',
  expired: 'assignmentExpired',
};

export interface TransitionState extends SlotTiming {
  status: AssignmentStatus | null;
  declineReasonCode: DeclineReasonCode | null;
  isSlotCancelled: boolean;
  remainingCapacity: number;
  /** True if the ministry does not auto-approve, or a coordinator has revoked this assignment before. */
  requiresApproval: boolean;
}

export type TransitionDecision =
  | { outcome: 'changed'; status: AssignmentStatus; declineReasonCode: DeclineReasonCode | null }
  | { outcome: 'unchanged'; status: AssignmentStatus }
  | { outcome: 'rejected'; errorCode: ApiErrorCode };

function rejectTransition(errorCode: ApiErrorCode): TransitionDecision {
  return { outcome: 'rejected', errorCode };
}

export function isOccupyingStatus(status: AssignmentStatus | null): boolean {
  return status !== null && status !== 'declined';
}

export function decideTransition(
  requestedAction: AssignmentAction,
  state: TransitionState,
): TransitionDecision {
  const { status } = state;
  const action = requestedAction === 'take' && status === 'invited' ? 'confirm' : requestedAction;
  const rule = TRANSITION_RULES[action];

  if (action === 'checkIn' && !isOccupyingStatus(status)) return rejectTransition('invalidCode');
  if (action === 'checkIn' && status === 'checked_in') return rejectTransition('alreadyCheckedIn');
  if (state.isSlotCancelled) return rejectTransition('slotCancelled');
  if (status !== null && (status === rule.to || rule.repeatedIn?.includes(status)))
    return { outcome: 'unchanged', status };

  const timeErrorCode = rule.checkTime(state);
  if (timeErrorCode) return rejectTransition(timeErrorCode);
  if (!rule.from.includes(status)) {
    return rejectTransition(status === null ? 'notFound' : STATE_ERRORS[state.declineReasonCode ?? status]);
  }
  if (!isOccupyingStatus(status) && state.remainingCapacity <= 0) return rejectTransition('slotFull');

  return {
    outcome: 'changed',
    status: action === 'take' && state.requiresApproval ? 'open-taken-pending' : rule.to,
    declineReasonCode: rule.declineReasonCode ?? null,
  };
}

/** Whether `action` starts from `status` at this time. Screens use it to choose which buttons to offer. */
export function isActionAvailable(
  action: AssignmentAction,
  status: AssignmentStatus | null,
  slot: { startsAt: string; endsAt: string; cancelledAt: string | null },
  now: number,
): boolean {
  const { from, checkTime } = TRANSITION_RULES[action];
  const timing = { now, startsAt: Date.parse(slot.startsAt), endsAt: Date.parse(slot.endsAt) };
  return slot.cancelledAt === null && from.includes(status) && checkTime(timing) === null;
}
