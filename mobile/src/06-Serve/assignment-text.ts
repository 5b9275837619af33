import {
  type Assignment,
  type AssignmentStatus,
  CHECKIN_LEAD_MS,
  type Conflict,
  type DeclineReasonCode,
  formatLocalDateTime,
  formatLocalTime,
  formatTimeRange,
  MINUTE_MS,
  type OwnAssignment,
  type Slot,
} from '@lucerna/contract';

import { convertToSlotTime } from '../utilities/dates';
import type { StatusLabel } from '../widgets/badges';

const STATUS_LABELS: Record<AssignmentStatus, StatusLabel> = {
  invited: { label: 'Invited', color: 'warning', icon: 'mail-outline' },
  'open-taken-pending': { label: 'Asked to serve', color: 'warning', icon: 'hourglass-outline' },
  confirmed: { label: 'Confirmed', color: 'success', icon: 'checkmark' },
  checked_in: { label: 'Checked in', color: 'success', icon: 'checkmark-done' },
  missed: { label: 'Missed', color: 'detail' },
  declined: { label: 'Declined', color: 'detail' },
};

const DECLINE_LABELS: Record<DeclineReasonCode, string> = {
  user: 'Declined',
  coordinator: 'Removed by the coordinator',
  slot_cancelled: 'Cancelled',
  membership_ended: 'Left the ministry',
  expired: 'Not answered in time',
};

export function getStatusLabel({
  status,
  declineReasonCode,
  wasCheckinAvailable,
}: Pick<Assignment, 'status' | 'declineReasonCode' | 'wasCheckinAvailable'>): StatusLabel {
  if (declineReasonCode) return { ...STATUS_LABELS.declined, label: DECLINE_LABELS[declineReasonCode] };
  if (status === 'missed' && !wasCheckinAvailable)
    return { ...STATUS_LABELS.missed, label: 'Attendance not recorded' };
  return STATUS_LABELS[status];
}

export function formatSlotName({ title, localStartsAt }: Slot): string {
  return `${title}, ${formatLocalDateTime(localStartsAt)}`;
}

export function formatConflicts(conflicts: Conflict[]): string {
  return conflicts.map((conflict) => `${conflict.title}, ${formatTimeRange(conflict)}`).join(' and ');
}

export function formatTeammates(teammateNames: string[]): string | undefined {
  return teammateNames.length > 1
    ? `with ${teammateNames.length} others`
    : teammateNames[0] && `with ${teammateNames[0]}`;
}

export function formatCheckinTime({
  checkedInAt,
  slot,
}: Pick<OwnAssignment, 'checkedInAt' | 'slot'>): string | null {
  return checkedInAt && formatLocalTime(convertToSlotTime(checkedInAt, slot));
}

/** The line beside the status of an assignment on the roster. */
export function formatTimingHint(assignment: OwnAssignment, now: number): string | null {
  const { status, slot } = assignment;
  if (status !== 'confirmed' || now > Date.parse(slot.endsAt)) return formatCheckinTime(assignment);

  const startsAt = Date.parse(slot.startsAt);
  if (now >= startsAt) return 'In progress';
  if (now >= startsAt - CHECKIN_LEAD_MS) return `Starts in ${Math.ceil((startsAt - now) / MINUTE_MS)} min`;
  return slot.isCheckinAvailable
    ? `Check-in opens at ${formatLocalTime(convertToSlotTime(startsAt - CHECKIN_LEAD_MS, slot))}`
    : null;
}
