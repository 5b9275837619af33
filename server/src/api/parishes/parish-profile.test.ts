import {
  ACCOUNT_ROUTES,
  ASSIGNMENT_ROUTES,
  DEFAULT_MODULES,
  EVENT_ROUTES,
  HOME_ROUTES,
  MINISTRY_ROUTES,
  PARISH_ROUTES,
  REMINDER_ROUTES,
  type RouteRequest,
  SLOT_ROUTES,
} from '@lucerna/contract';
import { expect, test } from 'vitest';

import { seedCommunity, seedEvent } from '../../../tests/support/parish-content';
import {
  createTestMinistry,
  createTestParish,
  seedSlot,
  setUpTestServer,
  takeSlot,
  type TestParish,
} from '../../../tests/support/test-server';

const server = await setUpTestServer();

function updateParish(
  { id, admin }: TestParish,
  body: RouteRequest<typeof PARISH_ROUTES.updateParish>['body'],
) {
  return admin.callRoute(PARISH_ROUTES.updateParish, { params: { id }, body });
}

async function createScheduledParish() {
  const parish = await createTestParish(server);
  const ministry = await createTestMinistry(parish);
  const { id: communityId } = await seedCommunity(parish);
  const slot = await seedSlot(ministry, { communityId });
  const event = await seedEvent(parish, { communityId });
  const user = ministry.coordinator;
  await takeSlot(user, slot);
  await user.callRoute(REMINDER_ROUTES.setEventReminder, { params: { id: event.id } });
  return { parish, ministry, communityId, slot, event, user };
}

test('a profile edit keeps the other fields and modules, and accepts a zone as typed', async () => {
  const parish = await createTestParish(server, { lat: 42.36, lng: -71.06 });
  await updateParish(parish, { modules: { points: false } });

  expect(
    await updateParish(parish, { timeZone: ' america/sao paulo', modules: { liturgy: false } }),
  ).toMatchObject({
    name: 'St. Brigid Parish',
    lat: 42.36,
    timeZone: 'America/Sao_Paulo',
    utcOffsetMinutes: -180,
    modules: { ...DEFAULT_MODULES, points: false, liturgy: false },
  });
});

test.each([
  [{ timeZone: 'EST' }, 'timeZone'],
  [{ timeZone: 'UTC+3' }, 'timeZone'],
  [{ lat: 42 }, 'lng'],
])('the profile edit %j is refused and changes nothing', async (changes, fieldName) => {
  const parish = await createTestParish(server);

  await expect(updateParish(parish, { name: 'Renamed', ...changes })).rejects.toMatchObject({
    body: { fields: { [fieldName]: expect.any(String) } },
  });
  expect((await updateParish(parish, {})).name).toBe('St. Brigid Parish');
});

test('correcting the zone keeps future wall-clock times and past instants, and moves reminders', async () => {
  const { parish, ministry, slot, event, user } = await createScheduledParish();
  const cancelledSlotRequest = { params: { id: (await seedSlot(ministry)).id } };
  await user.callRoute(SLOT_ROUTES.cancelSlot, cancelledSlotRequest);
  const pastEvent = await seedEvent(parish, {
    localStartsAt: '2027-09-01T19:00',
    localEndsAt: '2027-09-01T20:00',
  });

  await updateParish(parish, { timeZone: 'America/Chicago' });

  const getEvent = (id: string) => user.callRoute(EVENT_ROUTES.getEvent, { params: { id } });
  expect(await user.callRoute(SLOT_ROUTES.getSlot, { params: { id: slot.id } })).toMatchObject({
    localStartsAt: '2027-10-10T09:00',
    startsAt: '2027-10-10T14:00:00.000Z',
    assignments: [{ status: 'confirmed' }],
  });
  expect((await user.callRoute(SLOT_ROUTES.getSlot, cancelledSlotRequest)).localEndsAt).toBe(
    '2027-10-10T10:00',
  );
  expect((await getEvent(event.id)).localStartsAt).toBe('2027-10-12T19:00');
  expect((await getEvent(pastEvent.id)).startsAt).toBe(pastEvent.startsAt);
  expect((await user.callRoute(REMINDER_ROUTES.listReminders)).items.map(({ remindAt }) => remindAt)).toEqual(
    ['2027-10-09T14:00:00.000Z', '2027-10-10T12:00:00.000Z', '2027-10-12T23:00:00.000Z'],
  );
});

test('a zone in which a slot’s time does not exist is refused until that slot is cancelled', async () => {
  const parish = await createTestParish(server, { timeZone: 'America/Phoenix' });
  const ministry = await createTestMinistry(parish);
  const { id } = await seedSlot(ministry, {
    localStartsAt: '2028-03-12T02:00',
    localEndsAt: '2028-03-12T03:00',
  });

  await expect(updateParish(parish, { timeZone: 'America/Denver' })).rejects.toMatchObject({
    body: { fields: { timeZone: expect.stringContaining('no 2:00 AM on March 12, 2028') } },
  });
  await ministry.coordinator.callRoute(SLOT_ROUTES.cancelSlot, { params: { id } });
  expect((await updateParish(parish, { timeZone: 'America/Denver' })).timeZone).toBe('America/Denver');
});

test('a module that is off contributes nothing to Home, and its data returns with it', async () => {
  const { parish, slot, event, user } = await createScheduledParish();
  const getHome = () => user.callRoute(HOME_ROUTES.getHome, { params: { id: parish.id } });

  await updateParish(parish, { modules: { serve: false, calendar: false, liturgy: false } });
  expect(await getHome()).toMatchObject({ nextAssignment: null, events: [], liturgy: null });

  await updateParish(parish, { modules: { serve: true, calendar: true } });
  expect(await getHome()).toMatchObject({ nextAssignment: { slotId: slot.id }, events: [{ id: event.id }] });
});

test('a list without parishId needs the module in any of the user’s parishes, and omits the others', async () => {
  const { parish, user } = await createScheduledParish();
  await updateParish(parish, { modules: { serve: false } });
  expect((await user.sendRequest(ASSIGNMENT_ROUTES.listAssignments)).status).toBe(403);

  await user.callRoute(PARISH_ROUTES.joinParish, { params: { id: (await createTestParish(server)).id } });
  expect((await user.callRoute(ASSIGNMENT_ROUTES.listAssignments)).items).toEqual([]);
});

test('deleting a community in use keeps its slots, events, ministries and members', async () => {
  const { parish, ministry, communityId, slot, event, user } = await createScheduledParish();
  await parish.admin.callRoute(MINISTRY_ROUTES.updateMinistry, {
    params: { id: ministry.id },
    body: { communityId },
  });
  await user.callRoute(PARISH_ROUTES.joinParish, { params: { id: parish.id }, body: { communityId } });

  await parish.admin.callRoute(PARISH_ROUTES.deleteCommunity, { params: { id: communityId } });

  expect([
    await user.callRoute(SLOT_ROUTES.getSlot, { params: { id: slot.id } }),
    await user.callRoute(EVENT_ROUTES.getEvent, { params: { id: event.id } }),
    await user.callRoute(MINISTRY_ROUTES.getMinistry, { params: { id: ministry.id } }),
    ...(await user.callRoute(ACCOUNT_ROUTES.getAccount)).memberships,
  ]).toMatchObject([
    { communityId: null, assignments: [{ status: 'confirmed' }] },
    { communityId: null, reminderLeadMinutes: 60 },
    { communityId: null, memberStatus: 'active' },
    { communityId: null, parish: { communities: [] } },
  ]);
});
