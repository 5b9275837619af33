import { randomUUID } from 'node:crypto';

import { ASSIGNMENT_ROUTES, HOUR_MS, MINUTE_MS } from '@lucerna/contract';
import { expect, test } from 'vitest';

import {
  callResource,
  createTestParish,
  createTestUser,
  getCheckinCode,
  getOutcome,
  insertVolunteer,
  inviteVolunteer,
  listAssignmentIds,
  listStatuses,
  scanCode,
  seedSlot,
  setModules,
  setUpRosterServer,
  takeSlot,
} from '../../../tests/support/roster-fixtures';

const { createRoster, setTime, runJobsAt } = await setUpRosterServer();
const INVALID = '422 Invalid code';

/** The volunteer is confirmed, and the slot starts in 30 minutes. */
async function prepareCheckin(slotOverrides?: Parameters<typeof createRoster>[0]) {
  const roster = await createRoster(slotOverrides);
  const assignment = await takeSlot(roster.volunteer, roster.slot);
  setTime(roster.slot.startsAt, -30 * MINUTE_MS);
  return { ...roster, assignment, code: await getCheckinCode(roster.ministry, roster.slot) };
}

test('acceptance check 5: a scan 30 minutes before the start checks in, and a second scan is refused', async () => {
  const { ministry, volunteer, slot, code } = await prepareCheckin();

  expect(await volunteer.callRoute(ASSIGNMENT_ROUTES.checkIn, { body: code })).toMatchObject({
    status: 'checked_in',
    checkedInAt: '2027-10-10T12:30:00.000Z',
    earnedMilestones: [{ id: 'presence_1' }],
  });
  expect(await scanCode(volunteer, code)).toBe('409 Already checked in');
  expect(await listStatuses(ministry, slot)).toEqual(['checked_in']);
});

test('acceptance check 6: the right code is invalid for a user with no assignment, and changes nothing', async () => {
  const { parish, ministry, coordinator, slot, code } = await prepareCheckin();
  const decliner = await insertVolunteer(ministry);
  await callResource(decliner, 'declineAssignment', await takeSlot(decliner, slot));

  for (const user of [
    await insertVolunteer(ministry),
    decliner,
    coordinator,
    parish.admin,
    await createTestUser(parish.server),
  ])
    expect(await scanCode(user, code)).toBe(INVALID);
  expect(await listStatuses(ministry, slot)).toEqual(['confirmed', 'declined:user']);
});

test('a wrong secret, another slot’s secret and other QR content are invalid', async () => {
  const { ministry, volunteer, slot, code } = await prepareCheckin();
  const otherCode = await getCheckinCode(ministry, await seedSlot(ministry));

  for (const changes of [
    otherCode,
    { secret: otherCode.secret },
    { secret: '' },
    { secret: `${code.secret}x` },
    { secret: '\0' },
    { slotId: randomUUID() },
    { slotId: 'https', secret: '//example.org' },
  ])
    expect(await scanCode(volunteer, { ...code, ...changes })).toBe(INVALID);
  expect(await listStatuses(ministry, slot)).toEqual(['confirmed']);
});

test('check-in opens exactly 60 minutes before the start, and concurrent scans check in once', async () => {
  const { volunteer, slot, code } = await prepareCheckin();
  setTime(slot.startsAt, -HOUR_MS - 1);
  expect(await scanCode(volunteer, code)).toBe('409 Too early: check-in opens 60 minutes before the start');

  setTime(slot.startsAt, -HOUR_MS);
  const outcomes = await Promise.all([scanCode(volunteer, code), scanCode(volunteer, code)]);
  expect(outcomes.sort()).toEqual(['200', '409 Already checked in']);
});

test('an assignee who is not confirmed yet is told why the scan failed', async () => {
  const { ministry, volunteer, slot, code } = await prepareCheckin({ autoApprove: false });
  const invitee = await insertVolunteer(ministry);
  await inviteVolunteer(ministry, slot, invitee);

  expect(await scanCode(volunteer, code)).toBe('409 The coordinator has not approved this request yet');
  expect(await scanCode(invitee, code)).toBe('409 This invitation has not been confirmed yet');
});

test('a slot that started 5 minutes ago stays in My roster, allows check-in and refuses a decline', async () => {
  const { volunteer, slot, assignment, code } = await prepareCheckin();
  setTime(slot.startsAt, 5 * MINUTE_MS);

  expect(await listAssignmentIds(volunteer, 'roster')).toEqual([assignment.id]);
  expect(await getOutcome(volunteer, 'declineAssignment', assignment)).toBe(
    '409 This slot has already started',
  );
  expect(await scanCode(volunteer, code)).toBe('200');
  expect(await listAssignmentIds(volunteer, 'roster')).toEqual([assignment.id]);
});

test.each([
  ['2027-12-24', '2027-12-25'],
  ['2027-12-31', '2028-01-01'],
])('a slot from %s 23:30 to 01:00 accepts a scan at 00:30', async (startDate, endDate) => {
  setTime('2027-12-01T12:00:00Z');
  const { volunteer, code } = await prepareCheckin({
    localStartsAt: `${startDate}T23:30`,
    localEndsAt: `${endDate}T01:00`,
  });
  setTime(`${endDate}T00:30:00-05:00`);
  expect(await scanCode(volunteer, code)).toBe('200');
});

test('check-in needs the serve module, the checkin module and the slot’s setting', async () => {
  const { parish, coordinator, volunteer, slot, code } = await prepareCheckin();
  const getOutcomes = async () => [
    await scanCode(volunteer, code),
    await getOutcome(coordinator, 'getSlotQrCode', slot),
  ];
  // A second parish with every module on must not enable check-in in the first.
  await callResource(volunteer, 'joinParish', await createTestParish(parish.server));

  for (const moduleName of ['serve', 'checkin']) {
    await setModules(parish, { [moduleName]: false });
    expect(await getOutcomes()).toEqual(Array(2).fill('403 Not available in this parish'));
    await setModules(parish, { [moduleName]: true });
  }
  await callResource(coordinator, 'updateSlot', slot, { body: { checkinEnabled: false } });
  expect(await getOutcomes()).toEqual(Array(2).fill('409 Check-in is not enabled for this slot'));
  await callResource(coordinator, 'updateSlot', slot, { body: { checkinEnabled: true } });
  expect(await getOutcomes()).toEqual(['200', '200']);
});

test.each([true, false])(
  'a missed assignment keeps wasCheckinAvailable = %s after the module is toggled',
  async (isAvailable) => {
    const { parish, volunteer, slot, assignment } = await prepareCheckin();
    await setModules(parish, { checkin: isAvailable });
    await runJobsAt(slot.endsAt, 2 * HOUR_MS);
    await setModules(parish, { checkin: !isAvailable });

    expect(await callResource(volunteer, 'getAssignment', assignment)).toMatchObject({
      status: 'missed',
      wasCheckinAvailable: isAvailable,
    });
  },
);
