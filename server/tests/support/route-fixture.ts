import { randomUUID } from 'node:crypto';

import {
  ACCOUNT_ROUTES,
  MINISTRY_ROUTES,
  NOTICE_ROUTES,
  PARISH_ROUTES,
  parseCheckinCode,
  type RouteDefinition,
  SLOT_ROUTES,
} from '@lucerna/contract';

import type { ApiRequest } from '../../../dev/server/api-client';
import { TEST_PASSWORD } from '../../../dev/server/demo/test-logins';
import { TEST_START_TIME, type TestServer } from '../../../dev/testing/test-server';
import { requestSignInCode } from './auth-requests';
import {
  CAMPAIGN_INPUT,
  createImage,
  createUploadForm,
  EVENT_INPUT,
  grantAdminRole,
  seedCampaign,
  seedCommunity,
  seedEvent,
  uploadImage,
} from './parish-content';
import {
  createParishioner,
  createTestMinistry,
  createTestParish,
  createTestUser,
  createVolunteer,
  seedSlot,
  takeSlot,
  type TestMinistry,
} from './test-server';

export function formatRouteName({ method, path }: RouteDefinition) {
  return `${method} ${path}`;
}

async function createActors(ministry: TestMinistry, otherMinistry: TestMinistry) {
  const { parish, coordinator } = ministry;
  const createPrivilegedUser = async () => {
    const user = await grantAdminRole(parish, await createParishioner(parish));
    const params = { id: ministry.id, userId: user.id };
    await parish.admin.callRoute(MINISTRY_ROUTES.appointCoordinator, { params });
    return user;
  };
  const formerMember = await createPrivilegedUser();
  await formerMember.callRoute(PARISH_ROUTES.leaveParish, { params: { id: parish.id } });
  const deletedAccount = await createPrivilegedUser();
  await deletedAccount.callRoute(ACCOUNT_ROUTES.deleteAccount);

  return {
    anonymous: null,
    deletedAccount,
    nonMember: await createTestUser(parish.server),
    formerMember,
    otherParishAdmin: (await createTestParish(parish.server)).admin,
    parishioner: await createParishioner(parish),
    campaignCoordinator: await createParishioner(parish),
    otherCoordinator: otherMinistry.coordinator,
    volunteer: await createVolunteer(ministry),
    assignee: await createVolunteer(ministry),
    coordinator,
    admin: parish.admin,
  };
}

export type ActorName = keyof Awaited<ReturnType<typeof createActors>>;

/** One parish with a user in every role, and for each route a request that succeeds for a permitted caller. */
export async function createRouteFixture(server: TestServer) {
  const parish = await createTestParish(server);
  const ministry = await createTestMinistry(parish);
  const otherMinistry = await createTestMinistry(parish, { name: 'Ushers' });
  const actors = await createActors(ministry, otherMinistry);
  const { admin, assignee, coordinator } = actors;
  const targetUser = await createVolunteer(ministry);
  await grantAdminRole(parish, await createParishioner(parish));

  server.clock.setCurrentTime('2027-10-01T12:00:00Z');
  const endedSlot = await seedSlot(ministry, {
    localStartsAt: '2027-10-03T09:00',
    localEndsAt: '2027-10-03T10:00',
  });
  const missedAssignment = await takeSlot(assignee, endedSlot);
  server.clock.setCurrentTime(TEST_START_TIME);
  await server.runJobs();

  const slot = await seedSlot(ministry, {
    localStartsAt: '2027-10-04T10:45',
    localEndsAt: '2027-10-04T11:45',
  });
  const { payload } = await coordinator.callRoute(SLOT_ROUTES.getSlotQrCode, { params: { id: slot.id } });
  const noticeInput = {
    parishId: parish.id,
    ministryId: ministry.id,
    title: 'Rehearsal',
    body: 'At 6',
    sendPush: true,
  };
  const resources: Record<string, { id: string }> = {
    parishes: parish,
    communities: await seedCommunity(parish),
    ministries: ministry,
    slots: slot,
    assignments: await takeSlot(assignee, slot),
    notices: await coordinator.callRoute(NOTICE_ROUTES.postNotice, { body: noticeInput }),
    events: await seedEvent(parish),
    campaigns: await seedCampaign(parish, { coordinatorId: actors.campaignCoordinator.id }),
  };
  const sharedParams = { userId: targetUser.id, key: await uploadImage(admin), date: '2027-10-04' };
  const refreshRequest = { body: { refreshToken: targetUser.tokens.refreshToken } };

  const requests: Record<string, ApiRequest> = {
    'POST /auth/signup': { body: { email: 'new@example.org', password: TEST_PASSWORD, displayName: 'New' } },
    'POST /auth/login': { body: { email: targetUser.email, password: TEST_PASSWORD } },
    'POST /auth/exchange': { body: { code: await requestSignInCode(server, targetUser.email) } },
    'POST /auth/refresh': refreshRequest,
    'POST /auth/logout': refreshRequest,
    'PATCH /me': { body: { displayName: 'Perpetua Okonkwo', phone: '555-010-0199' } },
    'POST /me/password': { body: { currentPassword: TEST_PASSWORD, newPassword: 'another password' } },
    'POST /me/push-messages/acknowledge': { body: { ids: [randomUUID()] } },
    'GET /parishes': { query: { q: 'Brigid', lat: 42.360082, lng: -71.058881 } },
    'POST /parishes/:id/communities': { body: { name: 'Hill Chapel' } },
    'POST /parishes/:id/ministries': { body: { name: 'Choir' } },
    'POST /parishes/:id/events': { body: EVENT_INPUT },
    'POST /parishes/:id/campaigns': { body: CAMPAIGN_INPUT },
    'DELETE /ministries/:id': { params: { id: otherMinistry.id } },
    'POST /ministries/:id/slots': { body: { ...EVENT_INPUT, places: 2, checkinEnabled: true } },
    'GET /slots': { query: { ministryId: ministry.id } },
    'POST /slots/:id/invitations': { body: { userIds: [targetUser.id] } },
    'POST /assignments/:id/decline': { body: { comment: 'In hospital that week' } },
    'POST /assignments/:id/record-attendance': { params: { id: missedAssignment.id } },
    'POST /checkin': { body: parseCheckinCode(payload) },
    'POST /notices': { body: noticeInput },
    'POST /media': { body: createUploadForm(await createImage().png().toBuffer()) },
  };

  const createValidRequest = (route: RouteDefinition): ApiRequest => ({
    params: { ...sharedParams, id: resources[route.path.split('/')[1] ?? '']?.id ?? '' },
    query: { parishId: parish.id },
    ...requests[formatRouteName(route)],
  });
  return { parish, ministry, actors, createValidRequest };
}
