import { ACCOUNT_ROUTES, ASSIGNMENT_ROUTES, HOUR_MS, SLOT_ROUTES } from '@lucerna/contract';
import { expect, test } from 'vitest';

import {
  addMinistryMember,
  type ApiUser,
  callResource,
  createInterval,
  createParishioner,
  createTestMinistry,
  getCheckinCode,
  getOutcome,
  insertVolunteer,
  inviteVolunteer,
  listAllPages,
  removeMember,
  seedSlot,
  setUpRosterServer,
  takeSlot,
} from '../../../tests/support/roster-fixtures';

const { createRoster, setTime, runJobsAt } = await setUpRosterServer();
const PHONE = '555-010-0123';

test('a coordinator sees every assignment, a volunteer only confirmed names, and a parishioner nobody', async () => {
  const { parish, ministry, coordinator, volunteer, slot } = await createRoster({ places: 4 });
  const [attendee, decliner] = [
    await insertVolunteer(ministry, 'Ben'),
    await insertVolunteer(ministry, 'Dora'),
  ];
  const assignment = await takeSlot(volunteer, slot);
  await takeSlot(attendee, slot);
  await attendee.callRoute(ACCOUNT_ROUTES.updateAccount, { body: { phone: PHONE } });
  await inviteVolunteer(ministry, slot, await insertVolunteer(ministry, 'Clara'));
  await callResource(decliner, 'declineAssignment', await takeSlot(decliner, slot), {
    body: { comment: 'Surgery' },
  });
  setTime(slot.startsAt);
  const code = await getCheckinCode(ministry, slot);
  const checkinResponse = await attendee.callRoute(ASSIGNMENT_ROUTES.checkIn, { body: code });
  const listAssignees = async (viewer: ApiUser) => {
    const detail = await callResource(viewer, 'getSlot', slot);
    expect(await listAllPages(viewer, SLOT_ROUTES.listSlots, { query: { ministryId: ministry.id } })).toEqual(
      [detail],
    );
    expect(JSON.stringify([detail, checkinResponse])).not.toContain(code.secret);
    return detail.assignments;
  };

  expect(await listAssignees(coordinator)).toMatchObject([
    { displayName: 'Ana Costa', status: 'confirmed' },
    { displayName: 'Ben', status: 'checked_in', phone: PHONE, checkedInAt: slot.startsAt },
    { displayName: 'Clara', status: 'invited' },
    { displayName: 'Dora', status: 'declined', declineComment: 'Surgery' },
  ]);
  expect(await listAssignees(volunteer)).toMatchObject([
    { id: assignment.id },
    { displayName: 'Ben', status: 'confirmed', phone: null, checkedInAt: null, updatedAt: null },
  ]);
  expect(await listAssignees(await createParishioner(parish))).toEqual([]);
  expect(await listAssignees(parish.admin)).toEqual([]);
  expect(await callResource(volunteer, 'getAssignment', assignment)).toMatchObject({
    teammateNames: ['Ben'],
    coordinatorNames: ['Marta Silva'],
  });
  expect(await getOutcome(attendee, 'getAssignment', assignment)).toBe('403 Not allowed');
  for (const routeName of ['getSlotQrCode', 'listSlotHistory', 'listCandidates', 'getSlotImpact'] as const) {
    for (const user of [volunteer, parish.admin])
      expect(await getOutcome(user, routeName, slot)).toBe('403 Not allowed');
  }

  await runJobsAt(slot.endsAt, 2 * HOUR_MS);
  expect(await listAssignees(attendee)).toMatchObject([
    { id: assignment.id, status: 'confirmed' },
    { status: 'checked_in' },
  ]);
  await attendee.callRoute(ACCOUNT_ROUTES.deleteAccount);
  expect(await listAssignees(coordinator)).toMatchObject([
    { status: 'missed' },
    { displayName: 'Former volunteer', userId: null, phone: null },
    { displayName: 'Clara', declineReasonCode: 'expired' },
    { displayName: 'Dora' },
  ]);
});

test('the history shows who declined and who took the place, newest first', async () => {
  const { ministry, coordinator, volunteer, slot } = await createRoster({ places: 1 });
  await callResource(volunteer, 'declineAssignment', await inviteVolunteer(ministry, slot, volunteer));
  await takeSlot(await insertVolunteer(ministry, 'Ben'), slot);
  await runJobsAt(slot.endsAt, 2 * HOUR_MS);

  expect(
    await listAllPages(coordinator, SLOT_ROUTES.listSlotHistory, { params: { id: slot.id } }),
  ).toMatchObject([
    {
      displayName: 'Ben',
      actorName: null,
      oldStatus: 'confirmed',
      newStatus: 'missed',
      localCreatedAt: '2027-10-10T12:00',
    },
    { displayName: 'Ben', actorName: 'Ben', oldStatus: null, newStatus: 'confirmed' },
    { displayName: 'Ana Costa', actorName: 'Ana Costa', oldStatus: 'invited', newStatus: 'declined' },
    { displayName: 'Ana Costa', actorName: 'Marta Silva', oldStatus: null, newStatus: 'invited' },
  ]);
});

test('candidates show service in this ministry, and only a busy flag for other ministries', async () => {
  const { parish, ministry, coordinator, volunteer, slot } = await createRoster();
  const absentee = await insertVolunteer(ministry, 'José O’Neill');
  await takeSlot(
    volunteer,
    await seedSlot(ministry, { ...createInterval('2027-10-05', '22:00', '23:00'), checkinEnabled: false }),
  );
  await takeSlot(absentee, await seedSlot(ministry, createInterval('2027-10-06')));
  await takeSlot(volunteer, await seedSlot(ministry, { ...createInterval('2027-10-17'), places: 1 }));
  await callResource(coordinator, 'cancelSlot', await seedSlot(ministry, createInterval('2027-10-18')));
  const unfilledSlot = await seedSlot(ministry, createInterval('2027-10-24'));
  await inviteVolunteer(ministry, slot, absentee);
  const ushers = await createTestMinistry(parish, { name: 'Ushers' });
  await takeSlot(await addMinistryMember(ushers, volunteer), await seedSlot(ushers, { title: 'Door duty' }));
  await removeMember(ministry, await insertVolunteer(ministry));
  await runJobsAt('2027-10-07T12:00:00Z');

  const page = await callResource(coordinator, 'listCandidates', slot);
  expect(page.items).toMatchObject([
    {
      userId: volunteer.id,
      assignmentStatus: null,
      lastServedOn: '2027-10-05',
      nextServesOn: '2027-10-17',
      upcomingCount: 1,
      isBusy: true,
    },
    {
      userId: absentee.id,
      assignmentStatus: 'invited',
      lastServedOn: null,
      nextServesOn: '2027-10-10',
      isBusy: false,
    },
    { userId: coordinator.id, nextServesOn: null, upcomingCount: 0 },
  ]);
  expect(page.nextUnfilledSlotId).toBe(unfilledSlot.id);
  expect(JSON.stringify(page)).not.toMatch(/Ushers|Door duty/);
  expect(await listAllPages(coordinator, SLOT_ROUTES.listCandidates, { params: { id: slot.id } })).toEqual(
    page.items,
  );
  expect(
    (await callResource(coordinator, 'listCandidates', slot, { query: { q: " o'neill  JOSE" } })).items,
  ).toMatchObject([{ userId: absentee.id }]);
});
