import {
  ApiError,
  createFieldError,
  createLink,
  formatLocalInterval,
  getErrorMessage,
  type ParsedRequest,
  type RosteredSlot,
  type SeriesScope,
  type Slot,
  type SLOT_ROUTES,
} from '@lucerna/contract';
import { eq } from 'drizzle-orm';

import type { UserContext } from '../../context';
import { slots } from '../../database/schema/slots';
import type { ResourceContext } from '../../http/endpoint';
import { createSlotNotice } from '../assignments/assignment-notices';
import { transitionAssignment } from '../assignments/transition-assignment';
import { createPersonalNotices } from '../notices/create-notices';
import { resetSlotReminders } from '../reminders/assignment-reminders';
import { type Interval, rescheduleSeries } from '../series/occurrences';
import { runSchedulingTransaction } from '../series/scheduling-transaction';
import { MAX_SLOT_DURATION } from './create-slots';
import { getRosteredSlot } from './slot-queries';
import { lockSlotScope, type OccupiedSlot } from './slot-scope';
import { getSlot } from './slot-sql';

type SlotChanges = ParsedRequest<typeof SLOT_ROUTES.updateSlot>['body'];

// Only a description can exceed this. The limit keeps the notice's body within 2000 characters.
const MAX_CHANGE_LENGTH = 900;

/** The label and text of each value whose change is reported to the assignees. */
const REPORTED_VALUES: Record<string, (slot: Slot) => string> = {
  Time: formatLocalInterval,
  Place: ({ communityName }) => communityName ?? 'not set',
  Title: ({ title }) => title,
  Details: ({ description }) => description || 'none',
  'Volunteers needed': ({ places }) => String(places),
  'Check-in': ({ checkinEnabled }) => (checkinEnabled ? 'on' : 'off'),
};

function describeChanges(previous: Slot, current: Slot): string {
  return Object.entries(REPORTED_VALUES)
    .filter(([, formatValue]) => formatValue(previous) !== formatValue(current))
    .map(([label, formatValue]) => {
      const text = `now ${formatValue(current)} (was ${formatValue(previous)})`;
      return `${label}: ${text.length <= MAX_CHANGE_LENGTH ? text : 'changed. Open your assignment to read them'}`;
    })
    .join('\n');
}

async function updateSlot(
  transaction: UserContext,
  previous: OccupiedSlot,
  changes: SlotChanges & Interval,
): Promise<void> {
  const { database, now, userId: actorId } = transaction;
  const { occupants } = previous;
  const isStartMoved = changes.startsAt.toISOString() !== previous.startsAt;
  const isEndMoved = changes.endsAt.toISOString() !== previous.endsAt;

  if (isStartMoved && occupants.some(({ isLive }) => !isLive)) throw new ApiError('slotHasCheckins');
  if (isStartMoved && changes.startsAt <= now)
    throw createFieldError('localStartsAt', 'This time has already passed');
  if (isEndMoved && changes.endsAt <= now)
    throw createFieldError('localEndsAt', 'This time has already passed');
  if ((changes.places ?? previous.places) < occupants.length) {
    throw new ApiError('placesBelowOccupied', { fields: { places: getErrorMessage('placesBelowOccupied') } });
  }

  await database.update(slots).set(changes).where(eq(slots.id, previous.id));
  if (isStartMoved) await resetSlotReminders(transaction, [previous.id]);

  const current = await getSlot(transaction, previous.id);
  const template = {
    kind: 'slot_changed',
    heading: 'Changed',
    message: describeChanges(previous, current),
  } as const;
  for (const { assignmentId, userId, isMinistryMember } of occupants) {
    if (isStartMoved && !isMinistryMember) {
      // The member left while the slot was in progress, and it is now in the future again.
      await transitionAssignment(transaction, 'endMembership', { assignmentId });
    } else if (template.message) {
      await createPersonalNotices(transaction, [userId], {
        ...createSlotNotice(current, template, createLink('assignment', assignmentId)),
        actorId,
      });
    }
  }
}

export function updateSlots(
  context: ResourceContext,
  slotId: string,
  scope: SeriesScope,
  changes: SlotChanges,
): Promise<RosteredSlot> {
  return runSchedulingTransaction(context, changes, async (transaction, timeZone) => {
    const series = await lockSlotScope(transaction, slotId, scope);
    if (series.anchor.cancelledAt) throw new ApiError('slotCancelled');

    for (const { previous, startsAt, endsAt } of await rescheduleSeries(transaction, series, changes, {
      timeZone,
      maxDuration: MAX_SLOT_DURATION,
    })) {
      await updateSlot(transaction, previous, { ...changes, startsAt, endsAt });
    }
    return getRosteredSlot(transaction, slotId);
  });
}
