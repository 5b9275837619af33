// The phone's tests rely on the in-memory server, so the same expectations run against it and the real one.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import {
  ACCOUNT_ROUTES,
  API_ERRORS,
  ASSIGNMENT_ROUTES,
  AUTH_ROUTES,
  HOME_ROUTES,
  LITURGY_ROUTES,
  NOTICE_ROUTES,
  PARISH_ROUTES,
  parseCheckinCode,
  PUSH_ROUTES,
  REMINDER_ROUTES,
  SLOT_ROUTES,
} from '@lucerna/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { sendApiRequest } from '../../server/api-client';
import { TEST_PASSWORD } from '../../server/demo/test-logins';
import {
  addMinistryMember,
  createTestMinistry,
  createTestParish,
  createTestUser,
  createVolunteer,
  inviteVolunteer,
  seedSlot,
  takeSlot,
} from '../../testing/test-data';
import { startTestServer, TEST_START_TIME } from '../../testing/test-server';
import { createInMemoryServer } from './create-in-memory-server';

async function startInMemoryServer() {
  const server = createInMemoryServer();
  const listener = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const result = server.handleRequest({ ...headers, method, url, bodyText: await text(request) });
    response.writeHead(result.status, { 'content-type': 'application/json' }).end(result.bodyText);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return { ...server, baseUrl: `http://127.0.0.1:${listener.address().port}`, stop: () => listener.close() };
}

async function createInMemoryParish(server, profile) {
  const admin = await createTestUser(server);
  return { id: server.createParish(profile, admin.id), server, admin };
}

async function expectError(response, errorCode) {
  const [status, error] = API_ERRORS[errorCode];
  expect(await response).toMatchObject({ status, body: { error } });
}

describe.each([
  ['in-memory', startInMemoryServer, createInMemoryParish],
  ['real', startTestServer, createTestParish],
])('the %s server', (_name, startServer, createParish) => {
  let server, parish, ministry, volunteer, slot, params;

  const listItems = async (route, query?) => (await volunteer.callRoute(route, { query })).items;
  const listAssignments = (view) => listItems(ASSIGNMENT_ROUTES.listAssignments, { view });
  const listReminders = () => listItems(REMINDER_ROUTES.listReminders);
  const sendAuthRequest = (name, body) => sendApiRequest(server.baseUrl, AUTH_ROUTES[name], { body });
  const sendTake = ({ id }, body?) =>
    volunteer.sendRequest(ASSIGNMENT_ROUTES.takeSlot, { params: { id }, body });

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    server.clock.setCurrentTime(TEST_START_TIME);
    parish = await createParish(server, { name: 'St. Brigid', city: 'Accra', timeZone: 'Africa/Accra' });
    ministry = await createTestMinistry(parish);
    volunteer = await createVolunteer(ministry);
    slot = await seedSlot(ministry, { places: 1 });
    params = { id: slot.id };
  });

  test('signs in with the right password, until the account is deleted', async () => {
    const credentials = { email: volunteer.email.toUpperCase(), password: TEST_PASSWORD };
    expect((await sendAuthRequest('logIn', credentials)).status).toBe(200);
    await expectError(sendAuthRequest('logIn', { ...credentials, password: 'wrong' }), 'wrongCredentials');
    await expectError(sendAuthRequest('signUp', { ...credentials, displayName: 'Ana' }), 'emailTaken');
    expect(await sendAuthRequest('logIn', { ...credentials, password: '' })).toMatchObject({
      status: 400,
      body: { fields: { password: 'Enter your password' } },
    });

    expect(await volunteer.sendRequest(ACCOUNT_ROUTES.deleteAccount)).toEqual({ status: 204, body: null });
    await expectError(volunteer.sendRequest(ACCOUNT_ROUTES.getAccount), 'signInRequired');
    await expectError(sendAuthRequest('logIn', credentials), 'wrongCredentials');
  });

  test('accepts a replayed refresh token until its successor is used, then revokes the family', async () => {
    await sendAuthRequest('refreshTokens', volunteer.tokens);
    const replay = await sendAuthRequest('refreshTokens', volunteer.tokens);
    const latest = await sendAuthRequest('refreshTokens', replay.body);
    expect(latest.status).toBe(200);
    await expectError(sendAuthRequest('refreshTokens', volunteer.tokens), 'signInRequired');
    await expectError(sendAuthRequest('refreshTokens', latest.body), 'signInRequired');
  });

  test('refuses tokens after sign-out and after their lifetimes', async () => {
    await sendAuthRequest('logOut', parish.admin.tokens);
    await expectError(sendAuthRequest('refreshTokens', parish.admin.tokens), 'signInRequired');

    const headers = { authorization: `Bearer ${volunteer.tokens.accessToken}` };
    server.clock.setCurrentTime('2027-10-04T14:17:00Z');
    await expectError(
      sendApiRequest(server.baseUrl, ACCOUNT_ROUTES.getAccount, { headers }),
      'signInRequired',
    );
    server.clock.setCurrentTime('2027-12-03T14:02:00Z');
    await expectError(sendAuthRequest('refreshTokens', volunteer.tokens), 'signInRequired');
  });

  test('finds a parish by its city', async () => {
    const { id } = await createParish(server, {
      name: 'St. Peter',
      city: 'Kumasi',
      timeZone: 'Africa/Accra',
    });
    expect(await listItems(PARISH_ROUTES.searchParishes, { q: ' KUMASI ' })).toMatchObject([{ id }]);
  });

  test('moves a taken slot to the roster once, and back to the open positions on decline', async () => {
    const { id } = await takeSlot(volunteer, slot);
    expect(await takeSlot(volunteer, slot)).toMatchObject({ id, status: 'confirmed' });
    expect(await listItems(SLOT_ROUTES.listSlots, { open: '1', includeFull: '1' })).toEqual([]);
    expect(await listAssignments('roster')).toMatchObject([{ id, slot: { remainingCapacity: 0 } }]);
    await expectError(ministry.coordinator.sendRequest(ASSIGNMENT_ROUTES.takeSlot, { params }), 'slotFull');

    const request = { params: { id }, body: { comment: 'Away' } };
    expect(await volunteer.callRoute(ASSIGNMENT_ROUTES.declineAssignment, request)).toMatchObject({
      declineReasonCode: 'user',
      declineComment: 'Away',
    });
    expect(await listItems(SLOT_ROUTES.listSlots, { open: '1' })).toMatchObject([slot]);
    expect(await listReminders()).toEqual([]);
  });

  test('refuses a take at an unexpected time, and an overlap unless it is allowed', async () => {
    await expectError(sendTake(slot, { expectedStartsAt: slot.endsAt }), 'slotTimeChanged');
    await takeSlot(volunteer, await seedSlot(ministry, { title: 'Baptism' }));
    expect((await sendTake(slot)).body.conflicts).toMatchObject([{ title: 'Baptism' }]);
    expect((await sendTake(slot, { allowOverlap: true })).body.status).toBe('confirmed');
  });

  test('lists invitations before requests, and creates two reminders on confirmation', async () => {
    const ushers = await createTestMinistry(parish, { name: 'Ushers', autoApprove: false });
    await addMinistryMember(ushers, volunteer);
    await takeSlot(
      volunteer,
      await seedSlot(ushers, { localStartsAt: '2027-10-10T07:00', localEndsAt: '2027-10-10T08:00' }),
    );
    const { id } = await inviteVolunteer(ministry, slot, volunteer);
    expect(await listAssignments('pending')).toMatchObject([{ id }, { status: 'open-taken-pending' }]);

    await volunteer.callRoute(ASSIGNMENT_ROUTES.confirmAssignment, { params: { id } });
    const content = {
      title: 'Reminder: Sunday Mass',
      body: 'Sunday, October 10 at 9:00 AM · Lectors',
      link: `lucerna://assignments/${id}`,
    };
    expect(await listReminders()).toMatchObject([
      { ...content, remindAt: '2027-10-09T09:00:00.000Z' },
      { ...content, remindAt: '2027-10-10T07:00:00.000Z' },
    ]);
    const home = await volunteer.callRoute(HOME_ROUTES.getHome, { params: { id: parish.id } });
    expect(home).toMatchObject({
      nextAssignment: { id },
      invitationCount: 0,
      liturgy: { date: '2027-10-04' },
    });
  });

  test('checks in an assignee once, within the window', async () => {
    const body = parseCheckinCode(
      (await ministry.coordinator.callRoute(SLOT_ROUTES.getSlotQrCode, { params })).payload,
    );
    const sendScan = (overrides?) =>
      volunteer.sendRequest(ASSIGNMENT_ROUTES.checkIn, { body: { ...body, ...overrides } });
    await expectError(sendScan(), 'invalidCode');
    await takeSlot(volunteer, slot);
    await expectError(sendScan(), 'checkinTooEarly');
    server.clock.setCurrentTime('2027-10-10T08:30:00Z');
    await expectError(sendScan({ secret: 'wrong' }), 'invalidCode');
    expect((await sendScan()).body).toMatchObject({
      status: 'checked_in',
      earnedMilestones: [{ id: 'presence_1' }],
    });
    await expectError(sendScan(), 'alreadyCheckedIn');
  });

  test('replaces the reminders of a slot that its coordinator moves, and removes them on cancellation', async () => {
    await takeSlot(volunteer, slot);
    const [original] = await listReminders();
    const request = { params, body: { localStartsAt: '2027-10-10T09:30' } };
    await expectError(volunteer.sendRequest(SLOT_ROUTES.updateSlot, request), 'notAllowed');
    await ministry.coordinator.callRoute(SLOT_ROUTES.updateSlot, request);
    const [moved] = await listReminders();
    expect(moved.remindAt).toBe('2027-10-09T09:30:00.000Z');
    expect(moved.id).not.toBe(original.id);

    await ministry.coordinator.callRoute(SLOT_ROUTES.cancelSlot, { params });
    expect(await listReminders()).toEqual([]);
    expect(await listItems(NOTICE_ROUTES.listNotices, { limit: 2 })).toMatchObject([
      { kind: 'slot_cancelled' },
      { kind: 'slot_changed' },
    ]);
  });

  test('applies notifyPrefs and the serve module to reminders', async () => {
    await takeSlot(volunteer, slot);
    await volunteer.callRoute(ACCOUNT_ROUTES.updateAccount, { body: { notifyPrefs: { rosters: false } } });
    expect(await listReminders()).toMatchObject([{ isAlertEnabled: false }, { isAlertEnabled: false }]);

    const body = { modules: { serve: false } };
    await parish.admin.callRoute(PARISH_ROUTES.updateParish, { params: { id: parish.id }, body });
    expect(await listReminders()).toEqual([]);
    await expectError(volunteer.sendRequest(ASSIGNMENT_ROUTES.listAssignments), 'moduleDisabled');
  });

  test('releases the assignments and reminders of a user who leaves the parish', async () => {
    await takeSlot(volunteer, slot);
    await volunteer.callRoute(PARISH_ROUTES.leaveParish, { params: { id: parish.id } });
    expect(await listReminders()).toEqual([]);
    expect((await takeSlot(ministry.coordinator, slot)).status).toBe('confirmed');
  });

  test('moves a due reminder to the outbox, where it stays until it is acknowledged', async () => {
    await takeSlot(volunteer, slot);
    await server.runJobs();
    await volunteer.callRoute(PUSH_ROUTES.registerPushToken);
    const [{ id, title, body, link }, laterReminder] = await listReminders();
    server.clock.setCurrentTime('2027-10-09T09:00:00Z');
    await server.runJobs();

    expect(await listReminders()).toEqual([laterReminder]);
    const messages = await listItems(PUSH_ROUTES.listPushMessages);
    expect(messages).toMatchObject([{ reminderId: id, title, body, link }]);
    expect(await listItems(PUSH_ROUTES.listPushMessages)).toEqual(messages);
    await volunteer.callRoute(PUSH_ROUTES.acknowledgePushMessages, { body: { ids: [messages[0].id] } });
    expect(await listItems(PUSH_ROUTES.listPushMessages)).toEqual([]);
  });

  test('pushes an announcement to a registered device, and keeps it unread until it is opened', async () => {
    await server.runJobs();
    await volunteer.callRoute(PUSH_ROUTES.registerPushToken);
    const body = {
      parishId: parish.id,
      ministryId: ministry.id,
      title: 'Rehearsal',
      body: 'At 7',
      sendPush: true,
    };
    const { id } = await ministry.coordinator.callRoute(NOTICE_ROUTES.postNotice, { body });
    await server.runJobs();
    expect(await listItems(PUSH_ROUTES.listPushMessages)).toMatchObject([
      { noticeId: id, title: 'Rehearsal', reminderId: null },
    ]);
    await volunteer.callRoute(PUSH_ROUTES.deletePushToken);
    expect(await listItems(PUSH_ROUTES.listPushMessages)).toEqual([]);

    expect((await volunteer.callRoute(NOTICE_ROUTES.getNotice, { params: { id } })).readAt).toBeNull();
    await volunteer.callRoute(NOTICE_ROUTES.markNoticeRead, { params: { id } });
    expect((await listItems(NOTICE_ROUTES.listNotices))[0]).toMatchObject({ id, readAt: expect.any(String) });
  });

  test('has readings for today and none for a distant date', async () => {
    const fetchDay = (date) => volunteer.sendRequest(LITURGY_ROUTES.getLiturgyDay, { params: { date } });
    expect((await fetchDay('2027-10-04')).body).toMatchObject({
      date: '2027-10-04',
      gospel: expect.any(String),
    });
    await expectError(fetchDay('2040-01-01'), 'liturgyUnavailable');
  });
});
