import {
  ACCOUNT_ROUTES,
  ASSIGNMENT_ROUTES,
  AUTH_ROUTES,
  CAMPAIGN_ROUTES,
  NOTICE_ROUTES,
  PUSH_ROUTES,
  SLOT_ROUTES,
} from '@lucerna/contract';
import { expect, test } from 'vitest';

import { logInUser, sendLogin } from '../../../tests/support/auth-requests';
import { listAllRows } from '../../../tests/support/database-inspection';
import { CAMPAIGN_INPUT, seedCampaign } from '../../../tests/support/parish-content';
import {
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

test('a profile edit changes only the fields that it names', async () => {
  const user = await createTestUser(server);
  await user.callRoute(ACCOUNT_ROUTES.updateAccount, {
    body: { phone: '555-010-0123', notifyPrefs: { events: false } },
  });
  await user.callRoute(ACCOUNT_ROUTES.updateAccount, { body: { notifyPrefs: { notices: false } } });

  expect(await user.callRoute(ACCOUNT_ROUTES.updateAccount)).toMatchObject({
    displayName: 'Ana Costa',
    phone: '555-010-0123',
    notifyPrefs: { rosters: true, events: false, notices: false },
  });
});

test('a phone number is accepted as people type and paste it, and a blank one is removed', async () => {
  const user = await createTestUser(server);
  const savePhone = (phone: string) => user.callRoute(ACCOUNT_ROUTES.updateAccount, { body: { phone } });

  expect((await savePhone(' (555) 010.0123 ')).phone).toBe('(555) 010.0123');
  expect((await savePhone('\u202A+1\u00A0555\u2011010\u20110123\u202C')).phone).toBe('+1 555-010-0123');
  expect((await savePhone(' ')).phone).toBeNull();
  await expect(savePhone('call me')).rejects.toMatchObject({
    body: { fields: { phone: 'Enter a phone number like 555-010-0123' } },
  });
});

test('acceptance check 12: a deleted account cannot sign in, and past rosters show "Former volunteer"', async () => {
  const ministry = await createTestMinistry(await createTestParish(server));
  const volunteer = await createVolunteer(ministry);
  const pastSlot = await seedSlot(ministry);
  const futureSlot = await seedSlot(ministry, {
    localStartsAt: '2027-10-17T09:00',
    localEndsAt: '2027-10-17T10:00',
  });
  for (const slot of [pastSlot, futureSlot]) await takeSlot(volunteer, slot);
  server.clock.setCurrentTime('2027-10-11T14:00:00Z');
  await server.runJobs();

  await volunteer.callRoute(ACCOUNT_ROUTES.deleteAccount);

  await expectErrorResponse(sendLogin(server, volunteer.email), 401, 'Wrong email or password');
  await expectErrorResponse(volunteer.sendRequest(ACCOUNT_ROUTES.getAccount), 401, 'Please sign in again');
  const getSlot = (id: string) => ministry.coordinator.callRoute(SLOT_ROUTES.getSlot, { params: { id } });
  expect((await getSlot(pastSlot.id)).assignments).toMatchObject([
    { displayName: 'Former volunteer', userId: null, status: 'missed' },
  ]);
  expect(await getSlot(futureSlot.id)).toMatchObject({
    remainingCapacity: 2,
    assignments: [{ status: 'declined', declineReasonCode: 'membership_ended' }],
  });
});

test('after deletion, no table holds the id, name, email, phone, push token or decline comment', async () => {
  const parish = await createTestParish(server);
  const ministry = await createTestMinistry(parish);
  for (const recipient of [parish.admin, ministry.coordinator])
    await recipient.callRoute(PUSH_ROUTES.registerPushToken);
  const [phone, comment] = ['555-010-0199', 'In hospital that week'];
  const user = await createVolunteer(ministry, 'Perpetua Okonkwo');
  const { token } = await user.callRoute(PUSH_ROUTES.registerPushToken);
  await user.callRoute(ACCOUNT_ROUTES.updateAccount, { body: { phone } });
  const { id } = await takeSlot(user, await seedSlot(ministry));
  await user.callRoute(ASSIGNMENT_ROUTES.declineAssignment, { params: { id }, body: { comment } });
  await parish.admin.sendRequest(CAMPAIGN_ROUTES.createCampaign, {
    params: { id: parish.id },
    headers: { 'idempotency-key': 'stores-the-response' },
    body: { ...CAMPAIGN_INPUT, coordinatorId: user.id },
  });
  await server.runJobs();
  await user.callRoute(CAMPAIGN_ROUTES.recordCampaignInterest, {
    params: { id: (await seedCampaign(parish)).id },
  });

  const personalValues = [user.id, user.displayName, user.email, phone, comment, token];
  const findRows = async (value: string) =>
    (await listAllRows(server.database)).filter((row) => row.toLowerCase().includes(value.toLowerCase()));
  for (const value of personalValues) expect(await findRows(value)).not.toEqual([]);
  expect(await findRows(user.displayName)).toContainEqual(expect.stringContaining('public.push_messages'));

  await user.callRoute(ACCOUNT_ROUTES.deleteAccount);

  for (const value of personalValues) expect(await findRows(value)).toEqual([]);
  await server.runJobs();
  expect((await parish.admin.callRoute(PUSH_ROUTES.listPushMessages)).items).toMatchObject([
    { body: 'Former volunteer wants to help.' },
  ]);
});

test('the last admin and a coordinator can delete their accounts; slots and announcements remain', async () => {
  const parish = await createTestParish(server);
  const ministry = await createTestMinistry(parish);
  const volunteer = await createVolunteer(ministry);
  const slot = await seedSlot(ministry);
  const body = { parishId: parish.id, title: 'Feast day', body: 'Procession at noon', sendPush: false };
  const { id } = await parish.admin.callRoute(NOTICE_ROUTES.postNotice, { body });

  for (const user of [parish.admin, ministry.coordinator]) await user.callRoute(ACCOUNT_ROUTES.deleteAccount);

  expect((await takeSlot(volunteer, slot)).status).toBe('confirmed');
  expect(await volunteer.callRoute(NOTICE_ROUTES.getNotice, { params: { id } })).toMatchObject(body);
});

test('the email of a deleted account can sign up again, and inherits nothing', async () => {
  const { admin } = await createTestParish(server);
  await admin.callRoute(ACCOUNT_ROUTES.deleteAccount);

  const body = { email: admin.email, password: 'a new password', displayName: 'Teresa' };
  await admin.callRoute(AUTH_ROUTES.signUp, { body });

  const newUser = await logInUser(server, body.email, body.password);
  expect((await newUser.callRoute(ACCOUNT_ROUTES.getAccount)).memberships).toEqual([]);
});
