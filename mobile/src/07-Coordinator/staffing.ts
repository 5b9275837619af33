import {
  type AssignmentStatus,
  formatLocalDate,
  formatLocalTime,
  isOccupyingStatus,
  ROSTERED_STATUSES,
  type RosteredSlot,
} from '@lucerna/contract';

import { formatMonth } from '../utilities/dates';
import { formatCount, joinDetails } from '../utilities/text';
import type { StatusLabel } from '../widgets/badges';

export function countAssignees({ assignments }: RosteredSlot, statuses: readonly AssignmentStatus[]): number {
  return assignments.filter(({ status }) => statuses.includes(status)).length;
}

/** What the slot needs from its coordinator, most urgent first. */
export function getStaffingLabel(slot: RosteredSlot, now: number): StatusLabel {
  const requestCount = countAssignees(slot, ['open-taken-pending']);
  const invitationCount = countAssignees(slot, ['invited']);

  if (slot.cancelledAt) return { label: 'Cancelled', color: 'error' };
  if (now > Date.parse(slot.endsAt)) return { label: 'Ended', color: 'detail' };
  if (requestCount > 0) return { label: `${requestCount} to approve`, color: 'warning' };
  if (slot.remainingCapacity > 0)
    return {
      label: `Needs ${slot.remainingCapacity}`,
      color: slot.remainingCapacity === slot.places ? 'error' : 'warning',
    };
  return invitationCount > 0
    ? { label: `${invitationCount} to answer`, color: 'warning' }
    : { label: 'Filled', color: 'success' };
}

export function formatStaffingSummary(slots: RosteredSlot[]): string {
  const sumOverSlots = (getCount: (slot: RosteredSlot) => number): number =>
    slots.reduce((total, slot) => total + getCount(slot), 0);
  const placeCount = sumOverSlots(({ places }) => places);
  const occupiedCount = placeCount - sumOverSlots(({ remainingCapacity }) => remainingCapacity);
  const unansweredCount = sumOverSlots((slot) => countAssignees(slot, ['invited', 'open-taken-pending']));
  return joinDetails(
    `${occupiedCount} of ${formatCount(placeCount, 'place')} filled`,
    unansweredCount > 0 && `${unansweredCount} awaiting an answer`,
  );
}

export function listAssigneeNames({ assignments }: RosteredSlot, { marksAbsence = false } = {}): string[] {
  return assignments
    .filter(({ status }) => isOccupyingStatus(status))
    .map(({ status, displayName, wasCheckinAvailable }) => {
      if (!ROSTERED_STATUSES.includes(status)) return `${displayName} (not confirmed)`;
      return marksAbsence && status === 'missed' && wasCheckinAvailable
        ? `${displayName} (missed)`
        : displayName;
    });
}

/** Plain text for a bulletin or a group chat. It holds no attendance, phone numbers or comments. */
export function formatMonthRoster(ministryName: string, month: string, slots: RosteredSlot[]): string {
  const lines = [`${ministryName}: ${formatMonth(month)}`];
  let previousDateText = '';
  for (const slot of slots) {
    const dateText = formatLocalDate(slot.localStartsAt);
    if (dateText !== previousDateText) lines.push('', dateText);
    previousDateText = dateText;

    const entries = [
      ...listAssigneeNames(slot),
      ...(slot.remainingCapacity > 0 ? [`${formatCount(slot.remainingCapacity, 'place')} open`] : []),
    ];
    const location = slot.communityName ? ` (${slot.communityName})` : '';
    lines.push(`${formatLocalTime(slot.localStartsAt)} ${slot.title}${location}: ${entries.join(', ')}`);
  }
  return lines.join('\n');
}
