import { ACCOUNT_ROUTES, addLocalDays, ASSIGNMENT_ROUTES, MINUTE_MS, SLOT_ROUTES } from '@lucerna/contract';
import { expect, test } from 'vitest';

import {
  addMinistryMember,
  type ApiUser,
  callResource,
  countNotices,
  createInterval,
  createTestMinistry,
  getCheckinCode,
  getIds,
  getOutcome,
  insertVolunteer,
  inviteVolunteer,
  listAllPages,
  listReminderTimes,
  listStatuses,
  removeMember,
  scanCode,
  seedSlot,
  setUpRosterServer,
  takeSlot,
} from '../../../tests/support/roster-fixtures';

const { createRoster, setTime } = await setUpRosterServer();
const FULL = '409 No places left';
const RACE_COUNT = 10;

test('acceptance check 3: a third take of two confirmed places creates no assignment', async () => {
  const { ministry, volunteer, slot } = await createRoster();
  await takeSlot(await insertVolunteer(ministry), slot);
  await takeSlot(await insertVolunteer(ministry), slot);

  expect(await volunteer.sendRequest(ASSIGNMENT_ROUTES.takeSlot, { params: { id: slot.id } })).toEqual({
    status: 409,
    body: { error: 'No places left' },
  });
  expect(await listStatuses(ministry, slot)).toEqual(['confirmed', 'confirmed']);
});

test('invitations, requests and check-ins hold a place, and only a decline frees one', async () => {
  const { ministry, coordinator, volunteer, slot } = await createRoster({ autoApprove: false });
  const [requester, thirdMember] = [await insertVolunteer(ministry), await insertVolunteer(ministry)];
  const invitation = await inviteVolunteer(ministry, slot, volunteer);
  const request = await takeSlot(requester, slot);
  expect(request.status).toBe('open-taken-pending');
  expect(await getOutcome(thirdMember, 'takeSlot', slot)).toBe(FULL);

  await callResource(volunteer, 'confirmAssignment', invitation);
  await callResource(coordinator, 'approveAssignment', request);
  setTime(slot.startsAt, -MINUTE_MS);
  expect(await scanCode(volunteer, await getCheckinCode(ministry, slot))).toBe('200');
  expect(await getOutcome(thirdMember, 'takeSlot', slot)).toBe(FULL);

  await callResource(requester, 'declineAssignment', request);
  expect(await getOutcome(thirdMember, 'takeSlot', slot)).toBe('200');
  expect(await getOutcome(requester, 'takeSlot', slot)).toBe(FULL);
});

test('concurrent takes and an invitation of one volunteer give one assignment', async () => {
  const { ministry, volunteer, slot } = await createRoster();
  const assignments = await Promise.all([
    takeSlot(volunteer, slot),
    inviteVolunteer(ministry, slot, volunteer),
    takeSlot(volunteer, slot),
  ]);

  expect(new Set(getIds(assignments)).size).toBe(1);
  expect(await listStatuses(ministry, slot)).toEqual(['confirmed']);
  expect(await listReminderTimes(volunteer)).toHaveLength(2);
});

test('places cannot go below the occupied count, and nobody is removed', async () => {
  const { ministry, coordinator, volunteer, slot } = await createRoster({ places: 4 });
  await inviteVolunteer(ministry, slot, volunteer);
  await takeSlot(await insertVolunteer(ministry), slot);
  await takeSlot(coordinator, slot);

  expect(await getOutcome(coordinator, 'updateSlot', slot, { body: { places: 2 } })).toBe(
    '409 More people are assigned than that. Remove someone first',
  );
  expect(await listStatuses(ministry, slot)).toEqual(['invited', 'confirmed', 'confirmed']);
  expect(await callResource(coordinator, 'updateSlot', slot, { body: { places: 3 } })).toMatchObject({
    remainingCapacity: 0,
  });
});

test('a full slot does not close another ministry’s slot at the same time', async () => {
  const { parish, volunteer, slot } = await createRoster({ places: 1 });
  const ushers = await createTestMinistry(parish, { name: 'Ushers' });
  await takeSlot(ushers.coordinator, await seedSlot(ushers, { places: 1 }));
  await addMinistryMember(ushers, volunteer);

  expect(await listAllPages(volunteer, SLOT_ROUTES.listSlots, { query: { open: 1 } })).toMatchObject([
    { id: slot.id, remainingCapacity: 1 },
  ]);
  expect(await getOutcome(volunteer, 'takeSlot', slot)).toBe('200');
});

test('several invitations are saved all or none', async () => {
  const { parish, ministry, coordinator, volunteer, slot } = await createRoster();
  const teammate = await insertVolunteer(ministry);
  const inviteUsers = (...users: ApiUser[]) =>
    getOutcome(coordinator, 'inviteVolunteers', slot, { body: { userIds: getIds(users) } });

  expect(await inviteUsers(volunteer, teammate, coordinator)).toBe(FULL);
  expect(await inviteUsers(volunteer, parish.admin)).toBe('409 Only members of the ministry can be invited');
  expect(await listStatuses(ministry, slot)).toEqual([]);
  expect(await countNotices([volunteer, teammate], 'invited')).toEqual([0, 0]);

  expect(await inviteUsers(volunteer, teammate, volunteer)).toBe('200');
  expect(await listStatuses(ministry, slot)).toEqual(['invited', 'invited']);
  expect(await countNotices([volunteer, teammate], 'invited')).toEqual([1, 1]);
});

test.each(['removal', 'leaving the parish', 'account deletion'] as const)(
  'a take or an invitation that races %s leaves no live assignment',
  async (cause) => {
    const { parish, ministry, coordinator, slot } = await createRoster({ places: 50 });
    const invitationSlot = await seedSlot(ministry, { places: 50 });

    for (let raceIndex = 0; raceIndex < RACE_COUNT; raceIndex += 1) {
      const member = await insertVolunteer(ministry);
      const endMembership = {
        removal: () => removeMember(ministry, member),
        'leaving the parish': () => callResource(member, 'leaveParish', parish),
        'account deletion': () => member.callRoute(ACCOUNT_ROUTES.deleteAccount),
      }[cause];
      const [, ...outcomes] = await Promise.all([
        endMembership(),
        getOutcome(member, 'takeSlot', slot),
        getOutcome(coordinator, 'inviteVolunteers', invitationSlot, { body: { userIds: [member.id] } }),
      ]);
      for (const outcome of outcomes) expect(outcome).toMatch(/^(200|401|403|409)/);
    }
    for (const racedSlot of [slot, invitationSlot])
      expect(await callResource(coordinator, 'getSlot', racedSlot)).toMatchObject({ remainingCapacity: 50 });
  },
);

test('a take that races a cancellation or a reduction of places never leaves an invalid roster', async () => {
  const { ministry, coordinator, volunteer } = await createRoster();
  for (let raceIndex = 0; raceIndex < RACE_COUNT; raceIndex += 1) {
    const date = addLocalDays('2027-10-11', raceIndex);
    const reducedSlot = await seedSlot(ministry, createInterval(date));
    const cancelledSlot = await seedSlot(ministry, createInterval(date, '11:00', '12:00'));
    await takeSlot(coordinator, reducedSlot);

    const [takeOutcome, updateOutcome] = await Promise.all([
      getOutcome(volunteer, 'takeSlot', reducedSlot),
      getOutcome(coordinator, 'updateSlot', reducedSlot, { body: { places: 1 } }),
      getOutcome(volunteer, 'takeSlot', cancelledSlot),
      callResource(coordinator, 'cancelSlot', cancelledSlot),
    ]);
    expect([takeOutcome.slice(0, 3), updateOutcome.slice(0, 3)].sort()).toEqual(['200', '409']);
    expect(await listStatuses(ministry, cancelledSlot)).not.toContain('confirmed');
  }
});
