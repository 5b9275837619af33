import { ASSIGNMENT_ROUTES } from '@lucerna/contract';
import { expect, test } from 'vitest';

import {
  addMinistryMember,
  callResource,
  createInterval,
  createTestMinistry,
  createTestParish,
  getOutcome,
  insertVolunteer,
  inviteVolunteer,
  listAllPages,
  listAssignmentIds,
  listReminderTimes,
  listStatuses,
  seedSlot,
  setUpRosterServer,
  takeSlot,
} from '../../../tests/support/roster-fixtures';

const { server, createRoster } = await setUpRosterServer();
const OVERLAP = '409 You already serve at that time';

test('acceptance check 4: a confirmed invitation moves to My roster, with reminders at 24 h and 2 h', async () => {
  const { ministry, volunteer, slot } = await createRoster({ autoApprove: false });
  const invitation = await inviteVolunteer(ministry, slot, volunteer);
  expect(await listAssignmentIds(volunteer, 'pending')).toEqual([invitation.id]);
  expect(await listReminderTimes(volunteer)).toEqual([]);

  expect(await callResource(volunteer, 'confirmAssignment', invitation)).toMatchObject({
    id: invitation.id,
    status: 'confirmed',
  });
  expect(await listAssignmentIds(volunteer, 'pending')).toEqual([]);
  expect(await listAssignmentIds(volunteer, 'roster')).toEqual([invitation.id]);
  expect(await listReminderTimes(volunteer)).toEqual([
    '2027-10-09T13:00:00.000Z',
    '2027-10-10T11:00:00.000Z',
  ]);
});

test('a repeated action returns the stored assignment', async () => {
  const { volunteer, slot } = await createRoster({ autoApprove: false });
  const request = await takeSlot(volunteer, slot);
  expect(await takeSlot(volunteer, slot)).toEqual(request);

  const declined = await callResource(volunteer, 'declineAssignment', request, {
    body: { comment: ' Away\r\nall week ' },
  });
  expect(declined).toMatchObject({ declineReasonCode: 'user', declineComment: 'Away\nall week' });
  expect(await callResource(volunteer, 'declineAssignment', request)).toEqual(declined);
  expect(await takeSlot(volunteer, slot)).toMatchObject({
    id: request.id,
    declineReasonCode: null,
    declineComment: null,
  });
});

test('take and confirm refuse a start time that the volunteer did not see', async () => {
  const { ministry, coordinator, volunteer, slot } = await createRoster();
  const invitee = await insertVolunteer(ministry);
  const invitation = await inviteVolunteer(ministry, slot, invitee);
  await callResource(coordinator, 'updateSlot', slot, {
    body: createInterval('2027-10-10', '09:30', '10:30'),
  });
  const commitBoth = async (expectedStartsAt: string) => [
    await getOutcome(volunteer, 'takeSlot', slot, { body: { expectedStartsAt } }),
    await getOutcome(invitee, 'confirmAssignment', invitation, { body: { expectedStartsAt } }),
  ];

  expect(await commitBoth(slot.startsAt)).toEqual(
    Array(2).fill('409 The time has changed. Please check the new time'),
  );
  expect(await listStatuses(ministry, slot)).toEqual(['invited']);
  expect(await commitBoth('2027-10-10T09:30:00-04:00')).toEqual(['200', '200']);
});

test('after a revoke, that volunteer’s take of the slot always needs approval', async () => {
  const { ministry, coordinator, volunteer, slot } = await createRoster();
  const assignment = await takeSlot(volunteer, slot);
  await callResource(coordinator, 'revokeAssignment', assignment);
  expect(await callResource(volunteer, 'getSlot', slot)).toMatchObject({ requiresApproval: true });
  expect((await takeSlot(volunteer, slot)).status).toBe('open-taken-pending');

  await callResource(coordinator, 'approveAssignment', assignment);
  await callResource(volunteer, 'declineAssignment', assignment);
  expect((await takeSlot(volunteer, slot)).status).toBe('open-taken-pending');
  expect((await takeSlot(await insertVolunteer(ministry), slot)).status).toBe('confirmed');
  expect((await takeSlot(volunteer, await seedSlot(ministry, createInterval('2027-10-17')))).status).toBe(
    'confirmed',
  );
});

test.each([
  ['08:00', '09:00', '200'],
  ['10:00', '11:00', '200'],
  ['09:00', '10:00', OVERLAP],
  ['08:00', '09:01', OVERLAP],
  ['09:59', '11:00', OVERLAP],
  ['09:15', '09:30', OVERLAP],
  ['00:00', '23:59', OVERLAP],
])('with 09:00–10:00 confirmed, a take of %s–%s answers %s', async (startTime, endTime, expectedOutcome) => {
  const { ministry, volunteer, slot } = await createRoster();
  await takeSlot(volunteer, slot);
  const otherSlot = await seedSlot(ministry, createInterval('2027-10-10', startTime, endTime));

  expect(await getOutcome(volunteer, 'takeSlot', otherSlot)).toBe(expectedOutcome);
  expect(await getOutcome(volunteer, 'takeSlot', otherSlot, { body: { allowOverlap: true } })).toBe('200');
  expect(await listAssignmentIds(volunteer, 'roster')).toHaveLength(2);
});

test('confirming warns of a request in a parish of another zone, in that parish’s local time', async () => {
  const { ministry, volunteer, slot } = await createRoster();
  const lisbonParish = await createTestParish(server, { timeZone: 'Europe/Lisbon' });
  const choir = await createTestMinistry(lisbonParish, { autoApprove: false });
  await callResource(volunteer, 'joinParish', lisbonParish);
  await addMinistryMember(choir, volunteer);
  const interval = { localStartsAt: '2027-10-10T14:59', localEndsAt: '2027-10-11T14:59' };
  const request = await takeSlot(volunteer, await seedSlot(choir, { title: 'Vigil', ...interval }));
  const { id } = await inviteVolunteer(ministry, slot, volunteer);
  const conflicts = [{ assignmentId: request.id, title: 'Vigil', ...interval }];

  expect(await volunteer.sendRequest(ASSIGNMENT_ROUTES.confirmAssignment, { params: { id } })).toMatchObject({
    status: 409,
    body: { conflicts },
  });
  expect(
    await listAllPages(volunteer, ASSIGNMENT_ROUTES.listAssignments, { query: { view: 'pending' } }),
  ).toMatchObject([
    { id, conflicts },
    { id: request.id, conflicts: [] },
  ]);
  expect(await getOutcome(volunteer, 'confirmAssignment', { id }, { body: { allowOverlap: true } })).toBe(
    '200',
  );
});

test('an invitation, a declined assignment and a cancelled slot cause no overlap warning', async () => {
  const { ministry, coordinator, volunteer, slot } = await createRoster();
  await takeSlot(volunteer, slot);
  await callResource(coordinator, 'cancelSlot', slot);
  await callResource(volunteer, 'declineAssignment', await takeSlot(volunteer, await seedSlot(ministry)));
  await inviteVolunteer(ministry, await seedSlot(ministry), volunteer);

  expect(await getOutcome(volunteer, 'takeSlot', await seedSlot(ministry))).toBe('200');
});
