import {
  ASSIGNMENT_ROUTES,
  convertToLocalDateTime,
  DAY_MS,
  HOUR_MS,
  MINISTRY_ROUTES,
  MINUTE_MS,
  type ParishDetail,
  parseCheckinCode,
  type Slot,
  SLOT_ROUTES,
} from '@lucerna/contract';

import type { ApiUser } from '../api-client';
import { type DemoMinistry, LECTORS } from './demo-content';
import {
  createWeeklyInput,
  type DateRange,
  type DemoSession,
  MissingDemoRecordError,
  runOptionalStep,
} from './demo-session';

const CHECKIN_SLOT_DURATION_MS = 2 * HOUR_MS;

interface Roster {
  demoMinistry: DemoMinistry;
  ministryId: string;
  coordinator: ApiUser;
}

async function openRoster(
  session: DemoSession,
  parish: ParishDetail,
  demoMinistry: DemoMinistry,
): Promise<Roster> {
  const coordinator = await session.getUser(demoMinistry.coordinatorName);
  const { items } = await coordinator.callRoute(MINISTRY_ROUTES.listMinistries, {
    params: { id: parish.id },
  });
  const ministry = items.find(({ name }) => name === demoMinistry.name);
  if (!ministry) throw new MissingDemoRecordError(`No ministry with name ${demoMinistry.name}`);
  return { demoMinistry, ministryId: ministry.id, coordinator };
}

/** `turnIndex` selects the member in rotation, and varies the outcome so that every status occurs. */
async function seedAssignment(
  session: DemoSession,
  { demoMinistry, coordinator }: Roster,
  slot: Slot,
  turnIndex: number,
): Promise<void> {
  const { clock } = session.server;
  const { memberNames, autoApprove } = demoMinistry;
  const volunteer = await session.getUser(String(memberNames[turnIndex % memberNames.length]));
  const startsAt = Date.parse(slot.startsAt);
  const daysAhead = (startsAt - Date.now()) / DAY_MS;
  const slotRequest = { params: { id: slot.id } };
  const body = { allowOverlap: true };

  clock.setCurrentTime(Math.min(startsAt - 10 * DAY_MS, Date.now() - 2 * DAY_MS));
  if (!autoApprove && daysAhead > 14) {
    await volunteer.callRoute(ASSIGNMENT_ROUTES.takeSlot, { ...slotRequest, body });
    return;
  }
  const { items } = await coordinator.callRoute(ASSIGNMENT_ROUTES.inviteVolunteers, {
    ...slotRequest,
    body: { userIds: [volunteer.id] },
  });
  const params = { id: String(items[0]?.id) };
  if (daysAhead > 9 && (turnIndex % memberNames.length) % 4 === 0) return;
  if (turnIndex % 13 === 4) {
    await volunteer.callRoute(ASSIGNMENT_ROUTES.declineAssignment, {
      params,
      body: { comment: 'Away that weekend' },
    });
    return;
  }
  await volunteer.callRoute(ASSIGNMENT_ROUTES.confirmAssignment, { params, body });
  if (daysAhead > 0 || !slot.isCheckinAvailable || turnIndex % 9 === 5) return;

  clock.setCurrentTime(startsAt - (10 + (turnIndex % 15)) * MINUTE_MS);
  const { payload } = await coordinator.callRoute(SLOT_ROUTES.getSlotQrCode, slotRequest);
  await volunteer.callRoute(ASSIGNMENT_ROUTES.checkIn, { body: parseCheckinCode(payload) ?? undefined });
}

/** Slots that are further ahead have more open places. */
function countPlacesToFill({ startsAt, places }: Slot, slotIndex: number): number {
  const daysAhead = (Date.parse(startsAt) - Date.now()) / DAY_MS;
  if (daysAhead < 0) return places;
  return daysAhead < 28 ? places - (slotIndex % 3 === 0 || places === 3 ? 1 : 0) : 0;
}

export async function seedRosters(
  session: DemoSession,
  parish: ParishDetail,
  demoMinistry: DemoMinistry,
  range: DateRange,
): Promise<void> {
  session.server.clock.setCurrentTime(Math.min(Date.parse(range.firstDate) - 11 * DAY_MS, Date.now()));
  const roster = await openRoster(session, parish, demoMinistry);

  const slots: Slot[] = [];
  for (const weeklySlot of demoMinistry.weeklySlots) {
    const schedule = createWeeklyInput({ communityName: 'Main Church', ...weeklySlot }, range, parish);
    const body = { ...weeklySlot, ...schedule, checkinEnabled: demoMinistry.checkinEnabled };
    slots.push(
      ...(
        await roster.coordinator.callRoute(SLOT_ROUTES.createSlots, {
          params: { id: roster.ministryId },
          body,
        })
      ).items,
    );
  }

  const turns = slots
    .sort((first, second) => first.startsAt.localeCompare(second.startsAt))
    .flatMap((slot, slotIndex) => Array.from({ length: countPlacesToFill(slot, slotIndex) }, () => slot));
  for (const [turnIndex, slot] of turns.entries())
    await runOptionalStep(() => seedAssignment(session, roster, slot, turnIndex));
}

/** The next quarter hour that is 45 to 60 minutes away: check-in is open, and the slot can still be taken. */
export function getCheckinSlotInterval(): { startsAt: number; endsAt: number } {
  const startsAt = Math.floor((Date.now() + HOUR_MS) / (15 * MINUTE_MS)) * 15 * MINUTE_MS;
  return { startsAt, endsAt: startsAt + CHECKIN_SLOT_DURATION_MS };
}

export async function seedCheckinSlot(session: DemoSession, parish: ParishDetail): Promise<void> {
  const { ministryId, coordinator } = await openRoster(session, parish, LECTORS);
  const { startsAt, endsAt } = getCheckinSlotInterval();
  const { items } = await coordinator.callRoute(SLOT_ROUTES.createSlots, {
    params: { id: ministryId },
    body: {
      title: 'Prayer vigil',
      description: 'Each lector reads one psalm.',
      localStartsAt: convertToLocalDateTime(startsAt, parish.utcOffsetMinutes),
      localEndsAt: convertToLocalDateTime(endsAt, parish.utcOffsetMinutes),
      communityId: parish.communities[0]?.id,
      places: 5,
      checkinEnabled: true,
    },
  });

  for (const displayName of LECTORS.memberNames.slice(0, 2)) {
    const volunteer = await session.getUser(displayName);
    await volunteer.callRoute(ASSIGNMENT_ROUTES.takeSlot, {
      params: { id: String(items[0]?.id) },
      body: { allowOverlap: true },
    });
  }
}
