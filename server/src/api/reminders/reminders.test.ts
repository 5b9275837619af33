import {
  ACCOUNT_ROUTES,
  DAY_MS,
  EVENT_ROUTES,
  HOUR_MS,
  MINUTE_MS,
  PUSH_ROUTES,
  REMINDER_ROUTES,
  SLOT_ROUTES,
} from '@lucerna/contract';
import { expect, test } from 'vitest';

import {
  callResource,
  createInterval,
  formatOutcome,
  getIds,
  listAllPages,
  listNotices,
  listReminderTimes,
  registerDevice,
  removeMember,
  setModules,
  setUpRosterServer,
  takeSlot,
} from '../../../tests/support/roster-fixtures';

const { server, createRoster, setTime, runJobsAt } = await setUpRosterServer();
const REMINDER_TITLE = 'Reminder: Sunday Mass';

async function createConfirmedRoster(slotOverrides?: Parameters<typeof createRoster>[0]) {
  const roster = await createRoster(slotOverrides);
  const { ministry, coordinator, volunteer, slot } = roster;
  const assignment = await takeSlot(volunteer, slot);
  await server.runJobs();
  return {
    ...roster,
    assignment,
    device: await registerDevice(server, volunteer),
    listReminderNotices: () => listNotices(volunteer, 'assignment_reminder'),
    changes: {
      cancellation: () => callResource(coordinator, 'cancelSlot', slot),
      decline: () => callResource(volunteer, 'declineAssignment', assignment),
      revoke: () => callResource(coordinator, 'revokeAssignment', assignment),
      removal: () => removeMember(ministry, volunteer),
      move: () => callResource(coordinator, 'updateSlot', slot, { body: createInterval('2027-10-17') }),
    },
  };
}

test('reminders reach the inbox and the device 24 h and 2 h before the start, once each', async () => {
  const { volunteer, slot, assignment, device, listReminderNotices } = await createConfirmedRoster();
  const { items: reminders } = await volunteer.callRoute(REMINDER_ROUTES.listReminders);

  for (const [offsetMs, expectedCount] of [
    [-DAY_MS - 1, 0],
    [-DAY_MS, 1],
    [-2 * HOUR_MS - 1, 1],
    [-2 * HOUR_MS, 2],
    [-1, 2],
  ] as const) {
    await runJobsAt(slot.startsAt, offsetMs);
    expect(await listReminderNotices()).toHaveLength(expectedCount);
    expect(await listReminderTimes(volunteer)).toHaveLength(2 - expectedCount);
    expect(device.listSentTitles()).toEqual(Array(expectedCount).fill(REMINDER_TITLE));
  }
  expect((await volunteer.callRoute(PUSH_ROUTES.listPushMessages)).items).toMatchObject(
    reminders.map(({ id }) => ({
      reminderId: id,
      body: 'Sunday, October 10 at 9:00 AM · Lectors',
      link: `lucerna://assignments/${assignment.id}`,
    })),
  );
});

test.each([
  ['2027-10-09T17:00', ['2027-10-10T11:00:00.000Z']],
  ['2027-10-10T08:00', []],
])(
  'at %s, the Sunday 09:00 slot is listed and can be taken, with only the reminders still ahead',
  async (localTime, expectedTimes) => {
    const { volunteer, slot } = await createRoster();
    setTime(`${localTime}:00-04:00`);

    expect(getIds(await listAllPages(volunteer, SLOT_ROUTES.listSlots, { query: { open: 1 } }))).toEqual([
      slot.id,
    ]);
    await takeSlot(volunteer, slot);
    await server.runJobs();
    expect(await listReminderTimes(volunteer)).toEqual(expectedTimes);
    expect(await listNotices(volunteer, 'assignment_reminder')).toEqual([]);
  },
);

test('lead times are elapsed hours across a clock change', async () => {
  const { volunteer } = await createConfirmedRoster(createInterval('2027-11-07'));
  expect(await listReminderTimes(volunteer)).toEqual([
    '2027-11-06T14:00:00.000Z',
    '2027-11-07T12:00:00.000Z',
  ]);
});

test.each(['cancellation', 'decline', 'revoke', 'removal'] as const)(
  'no reminder is sent after a %s',
  async (changeName) => {
    const { volunteer, slot, changes, listReminderNotices } = await createConfirmedRoster();
    await changes[changeName]();

    expect(await listReminderTimes(volunteer)).toEqual([]);
    await runJobsAt(slot.startsAt, -HOUR_MS);
    expect(await listReminderNotices()).toEqual([]);
  },
);

test.each(['cancellation', 'decline', 'move'] as const)(
  'a reminder that the device has not fetched is withdrawn by a %s',
  async (changeName) => {
    const { volunteer, slot, changes, device } = await createConfirmedRoster();
    await runJobsAt(slot.startsAt, -DAY_MS);
    expect(device.listSentTitles()).toEqual([REMINDER_TITLE]);

    await changes[changeName]();
    expect((await volunteer.callRoute(PUSH_ROUTES.listPushMessages)).items).toEqual([]);
  },
);

test('a reminder whose push is still queued is not sent after a cancellation', async () => {
  const { slot, changes, device } = await createConfirmedRoster();
  setTime(slot.startsAt, -DAY_MS);
  await server.jobRunner.runJob('send_due_reminders');

  await changes.cancellation();
  await server.runJobs();
  expect(device.listSentTitles()).toEqual(['Cancelled: Sunday Mass']);
});

test.each([
  [-1, 1],
  [0, 0],
  [DAY_MS, 0],
])('after downtime that ends %i ms from the start, %i reminder is sent', async (offsetMs, expectedCount) => {
  const { slot, device, listReminderNotices } = await createConfirmedRoster();
  await runJobsAt(slot.startsAt, offsetMs);

  expect(await listReminderNotices()).toHaveLength(expectedCount);
  expect(device.listSentTitles()).toHaveLength(expectedCount);
});

test('turning notifyPrefs.rosters off after confirming keeps the inbox entry and suppresses the push', async () => {
  const { volunteer, slot, device, listReminderNotices } = await createConfirmedRoster();
  await volunteer.callRoute(ACCOUNT_ROUTES.updateAccount, { body: { notifyPrefs: { rosters: false } } });
  await runJobsAt(slot.startsAt, -DAY_MS);

  expect(await listReminderNotices()).toMatchObject([{ readAt: null }]);
  expect(device.listSentTitles()).toEqual([]);
  expect((await volunteer.callRoute(REMINDER_ROUTES.listReminders)).items).toMatchObject([
    { isAlertEnabled: false },
  ]);
});

test('reminders are neither listed nor sent while serve is off, and later ones resume with it', async () => {
  const { parish, volunteer, slot, listReminderNotices } = await createConfirmedRoster();
  await setModules(parish, { serve: false });
  expect(await listReminderTimes(volunteer)).toEqual([]);
  await runJobsAt(slot.startsAt, -DAY_MS);
  expect(await listReminderNotices()).toEqual([]);

  await setModules(parish, { serve: true });
  expect(await listReminderTimes(volunteer)).toEqual(['2027-10-10T11:00:00.000Z']);
  await runJobsAt(slot.startsAt, -2 * HOUR_MS);
  expect(await listReminderNotices()).toHaveLength(1);
});

test('an event reminder is listed among the others, follows notifyPrefs.events, and can be replaced or removed', async () => {
  const { parish, volunteer, device } = await createConfirmedRoster();
  const event = await parish.admin.callRoute(EVENT_ROUTES.createEvent, {
    params: { id: parish.id },
    body: { type: 'meeting', title: 'Council', ...createInterval('2027-10-06') },
  });
  const params = { id: event.id };
  const setReminder = async (leadMinutes: number) =>
    formatOutcome(
      await volunteer.sendRequest(REMINDER_ROUTES.setEventReminder, { params, body: { leadMinutes } }),
    );
  await volunteer.callRoute(ACCOUNT_ROUTES.updateAccount, {
    body: { notifyPrefs: { rosters: false, notices: false } },
  });

  expect([await setReminder(60), await setReminder(30), await setReminder(3 * 24 * 60)]).toEqual([
    '204',
    '204',
    '409 It is too late for that reminder',
  ]);
  expect(await listAllPages(volunteer, REMINDER_ROUTES.listReminders)).toMatchObject([
    { targetType: 'event', targetId: event.id, remindAt: '2027-10-06T12:30:00.000Z' },
    { targetType: 'assignment' },
    { targetType: 'assignment' },
  ]);
  await runJobsAt(event.startsAt, -30 * MINUTE_MS);
  await setReminder(10);
  await volunteer.callRoute(REMINDER_ROUTES.deleteEventReminder, { params });
  await runJobsAt(event.startsAt, -MINUTE_MS);
  expect(device.listSentTitles()).toEqual(['Reminder: Council']);
});
