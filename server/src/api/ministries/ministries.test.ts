import { ACCOUNT_ROUTES, MINISTRY_ROUTES, SLOT_ROUTES } from '@lucerna/contract';
import { expect, test } from 'vitest';

import {
  addMinistryMember,
  type ApiUser,
  callResource,
  createInterval,
  createParishioner,
  createTestMinistry,
  createTestParish,
  createTestUser,
  getOutcome,
  insertVolunteer,
  listAllPages,
  listAssignmentIds,
  listNotices,
  listStatuses,
  removeMember,
  seedSlot,
  setUpRosterServer,
  takeSlot,
} from '../../../tests/support/roster-fixtures';

const { server, createRoster, setTime } = await setUpRosterServer();
const NOT_ALLOWED = '403 Not allowed';

async function getRole(user: ApiUser) {
  return (await user.callRoute(ACCOUNT_ROUTES.getAccount)).memberships[0]?.role;
}

test('a join request needs approval even with autoApprove, and repeats notify nobody again', async () => {
  const parish = await createTestParish(server);
  const ministry = await createTestMinistry(parish);
  const [requester, slot] = [await createParishioner(parish), await seedSlot(ministry)];
  const requestMembership = () => callResource(requester, 'joinMinistry', ministry);
  const approveRequest = () =>
    callResource(ministry.coordinator, 'approveMinistryMember', ministry, {
      params: { userId: requester.id },
    });

  expect(await Promise.all([requestMembership(), requestMembership()])).toMatchObject(
    Array(2).fill({ status: 'requested', decidedAt: null }),
  );
  expect(await getOutcome(requester, 'takeSlot', slot)).toBe(NOT_ALLOWED);
  expect(
    (await ministry.coordinator.callRoute(SLOT_ROUTES.listSlots, { query: { open: '1' } })).ministries,
  ).toMatchObject([{ joinRequestCount: 1 }]);

  await Promise.all([approveRequest(), approveRequest()]);
  expect((await requestMembership()).status).toBe('active');
  expect(await getOutcome(requester, 'takeSlot', slot)).toBe('200');
  expect(await listNotices(ministry.coordinator)).toMatchObject([{ kind: 'join_requested' }]);
  expect(await listNotices(requester)).toMatchObject([{ title: 'Welcome to Lectors' }]);
});

test.each([
  ['rejected', 1],
  ['withdrawn', 0],
])('a %s request cannot be approved, and can be made again', async (outcome, expectedNoticeCount) => {
  const { parish, ministry, coordinator } = await createRoster();
  const requester = await createParishioner(parish);
  await callResource(requester, 'joinMinistry', ministry);
  await removeMember(ministry, requester, outcome === 'rejected' ? coordinator : requester);

  expect(await listNotices(requester)).toMatchObject(
    Array(expectedNoticeCount).fill({ body: expect.stringContaining('not approved') }),
  );
  expect(
    await getOutcome(coordinator, 'approveMinistryMember', ministry, { params: { userId: requester.id } }),
  ).toBe('409 This request is no longer open');
  expect((await callResource(requester, 'joinMinistry', ministry)).status).toBe('requested');
});

test('removal releases future assignments in that ministry alone, and refuses later takes and invitations', async () => {
  const { parish, ministry, coordinator, volunteer, slot: pastSlot } = await createRoster();
  const ushers = await createTestMinistry(parish, { name: 'Ushers' });
  const futureSlot = await seedSlot(ministry, createInterval('2027-10-17'));
  const usherAssignment = await takeSlot(
    await addMinistryMember(ushers, volunteer),
    await seedSlot(ushers, createInterval('2027-10-24')),
  );
  const pastAssignment = await takeSlot(volunteer, pastSlot);
  const assignment = await takeSlot(volunteer, futureSlot);

  setTime(pastSlot.endsAt, 1);
  await removeMember(ministry, volunteer);
  expect(await listStatuses(ministry, futureSlot)).toEqual(['declined:membership_ended']);
  expect(await listAssignmentIds(volunteer, 'roster')).toEqual([usherAssignment.id]);
  expect(await listAssignmentIds(volunteer, 'history')).toEqual([pastAssignment.id]);
  expect(await listNotices(volunteer, 'revoked')).toHaveLength(1);
  expect(await getOutcome(volunteer, 'takeSlot', futureSlot)).toBe(NOT_ALLOWED);
  expect(await getOutcome(volunteer, 'confirmAssignment', assignment)).toBe(
    '409 This assignment ended with the ministry membership',
  );
  expect(
    await getOutcome(coordinator, 'inviteVolunteers', futureSlot, { body: { userIds: [volunteer.id] } }),
  ).toBe('409 Only members of the ministry can be invited');
});

test('an admin appoints and demotes coordinators, and rejoining restores no role', async () => {
  const { parish, ministry, coordinator, slot } = await createRoster();
  const appointee = await createParishioner(parish, 'Ben');
  const request = { params: { userId: appointee.id } };
  const getAccess = async () => [
    await getRole(appointee),
    (await callResource(appointee, 'getMinistry', ministry)).memberStatus,
    await getOutcome(appointee, 'getSlotQrCode', slot),
  ];
  expect(await getOutcome(coordinator, 'appointCoordinator', ministry, request)).toBe(NOT_ALLOWED);
  expect(
    await getOutcome(parish.admin, 'appointCoordinator', ministry, {
      params: { userId: (await createTestUser(server)).id },
    }),
  ).toBe('409 This person is not a member of the parish');

  await callResource(parish.admin, 'appointCoordinator', ministry, request);
  expect(await getAccess()).toEqual(['coordinator', 'active', '200']);
  expect((await callResource(appointee, 'getMinistry', ministry)).coordinatorIds).toEqual([
    appointee.id,
    coordinator.id,
  ]);
  expect(await getOutcome(coordinator, 'removeMinistryMember', ministry, request)).toBe(NOT_ALLOWED);
  await callResource(parish.admin, 'demoteCoordinator', ministry, request);
  expect(await getAccess()).toEqual(['parishioner', 'active', NOT_ALLOWED]);

  await callResource(parish.admin, 'appointCoordinator', ministry, request);
  await removeMember(ministry, appointee, appointee);
  await addMinistryMember(ministry, appointee);
  expect(await getAccess()).toEqual(['parishioner', 'active', NOT_ALLOWED]);
});

test('the member list has requests first, emails for approvers, and phone numbers for coordinators alone', async () => {
  const { parish, ministry, coordinator, volunteer } = await createRoster();
  const requester = await createParishioner(parish, 'Zoë');
  await callResource(requester, 'joinMinistry', ministry);
  await volunteer.callRoute(ACCOUNT_ROUTES.updateAccount, { body: { phone: '555-010-0123' } });
  await removeMember(ministry, await insertVolunteer(ministry));

  for (const [viewer, phone] of [
    [coordinator, '555-010-0123'],
    [parish.admin, null],
  ] as const) {
    expect(
      await listAllPages(viewer, MINISTRY_ROUTES.listMinistryMembers, { params: { id: ministry.id } }),
    ).toMatchObject([
      { email: requester.email, status: 'requested' },
      { userId: volunteer.id, phone },
      { userId: coordinator.id, isCoordinator: true },
    ]);
  }
  expect(await getOutcome(volunteer, 'listMinistryMembers', ministry)).toBe(NOT_ALLOWED);
});

test('ministries are listed by name, whatever the letter case and accents', async () => {
  const { parish, volunteer } = await createRoster();
  for (const name of ['ushers', 'Écoute', 'altar servers'])
    await callResource(parish.admin, 'createMinistry', parish, { body: { name } });

  expect(
    await listAllPages(volunteer, MINISTRY_ROUTES.listMinistries, { params: { id: parish.id } }),
  ).toMatchObject([
    { name: 'altar servers', memberStatus: null },
    { name: 'Écoute' },
    { name: 'Lectors', memberStatus: 'active' },
    { name: 'ushers' },
  ]);
});

test('a coordinator changes only autoApprove, which applies to later takes', async () => {
  const { ministry, coordinator, volunteer, slot } = await createRoster({ autoApprove: false });
  await takeSlot(volunteer, slot);

  expect(await getOutcome(coordinator, 'updateMinistry', ministry, { body: { name: 'Readers' } })).toBe(
    NOT_ALLOWED,
  );
  await callResource(coordinator, 'updateMinistry', ministry, { body: { autoApprove: true } });
  await takeSlot(await insertVolunteer(ministry), slot);
  expect(await listStatuses(ministry, slot)).toEqual(['open-taken-pending', 'confirmed']);
});

test('a ministry can be deleted once its slots are cancelled, if nobody was ever assigned', async () => {
  const { parish, ministry, coordinator, volunteer, slot } = await createRoster();
  expect(await getOutcome(parish.admin, 'deleteMinistry', ministry)).toMatch(/^409/);

  await callResource(coordinator, 'cancelSlot', slot);
  expect(await getOutcome(parish.admin, 'deleteMinistry', ministry)).toBe('204');
  expect(await getOutcome(volunteer, 'getMinistry', ministry)).toBe('404 This is no longer available');
  expect(await getRole(coordinator)).toBe('parishioner');
});

test('deleting a ministry cannot erase the history and notices of a cancelled slot', async () => {
  const { parish, ministry, coordinator, volunteer, slot } = await createRoster();
  await takeSlot(volunteer, slot);
  await callResource(coordinator, 'cancelSlot', slot);

  expect(await getOutcome(parish.admin, 'deleteMinistry', ministry)).toBe(
    '409 A ministry that has rosters can’t be deleted',
  );
  expect(await listNotices(volunteer, 'slot_cancelled')).toHaveLength(1);
});
