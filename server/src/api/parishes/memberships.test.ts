import {
  ACCOUNT_ROUTES,
  CAMPAIGN_ROUTES,
  MINISTRY_ROUTES,
  PARISH_ROUTES,
  REMINDER_ROUTES,
  SLOT_ROUTES,
} from '@lucerna/contract';
import { expect, test } from 'vitest';

import {
  grantAdminRole,
  seedCampaign,
  seedCommunity,
  seedEvent,
} from '../../../tests/support/parish-content';
import {
  addMinistryMember,
  createParishioner,
  createTestMinistry,
  createTestParish,
  createTestUser,
  createVolunteer,
  expectErrorResponse,
  seedSlot,
  setUpTestServer,
  takeSlot,
} from '../../../tests/support/test-server';

const server = await setUpTestServer();

test('joining again keeps the membership, and changes the community only if one is named', async () => {
  const parish = await createTestParish(server);
  const { id: communityId } = await seedCommunity(parish);
  const user = await createTestUser(server);
  const joinParish = (body?: { communityId: string | null }) =>
    user.callRoute(PARISH_ROUTES.joinParish, { params: { id: parish.id }, body });

  const membership = await joinParish({ communityId });

  expect(membership).toMatchObject({ role: 'parishioner', status: 'active', communityId });
  expect(await joinParish()).toEqual(membership);
  expect(await joinParish({ communityId: null })).toEqual({ ...membership, communityId: null });
});

test('leaving releases future commitments in that parish only, and keeps the history', async () => {
  const parish = await createTestParish(server);
  const ministry = await createTestMinistry(parish);
  const otherMinistry = await createTestMinistry(await createTestParish(server));
  const volunteer = await createVolunteer(ministry);
  await volunteer.callRoute(PARISH_ROUTES.joinParish, { params: { id: otherMinistry.parish.id } });
  await addMinistryMember(otherMinistry, volunteer);
  const pastSlot = await seedSlot(ministry, {
    localStartsAt: '2027-10-05T09:00',
    localEndsAt: '2027-10-05T10:00',
  });
  const futureSlot = await seedSlot(ministry, {
    localStartsAt: '2027-10-09T09:00',
    localEndsAt: '2027-10-09T10:00',
  });
  for (const slot of [pastSlot, futureSlot]) await takeSlot(volunteer, slot);
  const otherAssignment = await takeSlot(volunteer, await seedSlot(otherMinistry));
  await volunteer.callRoute(REMINDER_ROUTES.setEventReminder, {
    params: { id: (await seedEvent(parish)).id },
  });
  server.clock.setCurrentTime('2027-10-06T14:00:00Z');
  await server.runJobs();

  const membership = await volunteer.callRoute(PARISH_ROUTES.leaveParish, { params: { id: parish.id } });

  expect(membership.status).toBe('left');
  const listAssignees = async (id: string) =>
    (await ministry.coordinator.callRoute(SLOT_ROUTES.getSlot, { params: { id } })).assignments;
  expect(await listAssignees(pastSlot.id)).toMatchObject([{ displayName: 'Ana Costa', status: 'missed' }]);
  expect(await listAssignees(futureSlot.id)).toMatchObject([{ declineReasonCode: 'membership_ended' }]);
  expect((await volunteer.callRoute(REMINDER_ROUTES.listReminders)).items).toMatchObject(
    Array(2).fill({ targetId: otherAssignment.id }),
  );
  expect((await volunteer.callRoute(ACCOUNT_ROUTES.getAccount)).memberships).toMatchObject([
    { parishId: otherMinistry.parish.id },
  ]);
});

test('rejoining restores no role', async () => {
  const parish = await createTestParish(server);
  const { id: ministryId, coordinator: user } = await createTestMinistry(parish);
  await grantAdminRole(parish, user);
  const campaign = await seedCampaign(parish, { coordinatorId: user.id });

  await user.callRoute(PARISH_ROUTES.leaveParish, { params: { id: parish.id } });

  expect((await user.callRoute(PARISH_ROUTES.joinParish, { params: { id: parish.id } })).role).toBe(
    'parishioner',
  );
  expect(await user.callRoute(MINISTRY_ROUTES.getMinistry, { params: { id: ministryId } })).toMatchObject({
    memberStatus: 'removed',
    coordinatorIds: [],
  });
  expect(
    (await user.callRoute(CAMPAIGN_ROUTES.getCampaign, { params: { id: campaign.id } })).coordinatorId,
  ).toBeNull();
});

test('the last admin can neither leave nor be demoted', async () => {
  const { id, admin } = await createTestParish(server);

  for (const route of [PARISH_ROUTES.leaveParish, PARISH_ROUTES.demoteAdmin]) {
    const response = admin.sendRequest(route, { params: { id, userId: admin.id } });
    await expectErrorResponse(response, 409, 'Appoint another administrator first');
  }
  expect((await admin.callRoute(ACCOUNT_ROUTES.getAccount)).memberships).toMatchObject([{ role: 'admin' }]);
});

test('when all admins leave at once, one remains', async () => {
  const parish = await createTestParish(server);
  const admins = [parish.admin];
  while (admins.length < 4) admins.push(await grantAdminRole(parish, await createParishioner(parish)));

  const responses = await Promise.all(
    admins.map((admin) => admin.sendRequest(PARISH_ROUTES.leaveParish, { params: { id: parish.id } })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409]);
});

test('only a member can be appointed, and a demotion takes effect on the next request', async () => {
  const parish = await createTestParish(server);
  await expect(grantAdminRole(parish, await createTestUser(server))).rejects.toMatchObject({ status: 409 });
  const secondAdmin = await grantAdminRole(parish, await createParishioner(parish));
  const params = { id: parish.id, userId: parish.admin.id };

  await secondAdmin.callRoute(PARISH_ROUTES.demoteAdmin, { params });

  await expectErrorResponse(
    parish.admin.sendRequest(PARISH_ROUTES.appointAdmin, { params }),
    403,
    'Not allowed',
  );
});

test('an admin finds active members by name or email', async () => {
  const parish = await createTestParish(server);
  const params = { id: parish.id };
  const { email } = await createParishioner(parish, 'Seán O’Brien');
  await (await createParishioner(parish, 'Sean O’Brien')).callRoute(PARISH_ROUTES.leaveParish, { params });

  for (const q of ['sean', "O'BRIEN, Seán", 'obrien', email.toUpperCase()]) {
    const { items } = await parish.admin.callRoute(PARISH_ROUTES.listParishMembers, { params, query: { q } });
    expect(items, q).toMatchObject([{ email, role: 'parishioner' }]);
  }
});
