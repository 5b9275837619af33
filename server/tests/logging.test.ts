import {
  ACCOUNT_ROUTES,
  ASSIGNMENT_ROUTES,
  AUTH_ROUTES,
  PARISH_ROUTES,
  PUSH_ROUTES,
  SLOT_ROUTES,
} from '@lucerna/contract';
import { expect, test } from 'vitest';

import { TEST_PASSWORD } from '../../dev/server/demo/test-logins';
import { requestPage, requestSignInCode, submitPasswordLink } from './support/auth-requests';
import { createUpcomingInterval, uploadImage } from './support/parish-content';
import { POLL_OPTIONS, startFixtureServer, startServerProcess } from './support/production-process';
import {
  createTestMinistry,
  createTestParish,
  createVolunteer,
  seedSlot,
  takeSlot,
} from './support/test-server';

test('trace-level logs hold no password, token, QR secret or personal data', async () => {
  const { server, settings } = await startFixtureServer();
  const serverProcess = await startServerProcess({ ...settings, LOG_LEVEL: 'trace' });
  const parish = await createTestParish({ ...server, baseUrl: serverProcess.baseUrl });
  const ministry = await createTestMinistry(parish);
  const { admin } = parish;
  const { coordinator } = ministry;
  const [phone, comment, lat] = ['555-010-0199', 'In hospital that week', 42.360082];

  const { token: pushToken } = await coordinator.callRoute(PUSH_ROUTES.registerPushToken);
  const user = await createVolunteer(ministry, 'Okonkwo');
  await user.callRoute(PARISH_ROUTES.searchParishes, { query: { q: user.displayName, lat, lng: -71 } });
  await uploadImage(admin);

  const slot = await seedSlot(ministry, createUpcomingInterval());
  const { payload } = await coordinator.callRoute(SLOT_ROUTES.getSlotQrCode, { params: { id: slot.id } });
  const [slotId, secret] = payload.split(':');
  const { id } = await takeSlot(user, slot);
  await user.sendRequest(ASSIGNMENT_ROUTES.checkIn, { body: { slotId, secret } });
  await user.callRoute(ASSIGNMENT_ROUTES.declineAssignment, { params: { id }, body: { comment } });
  await expect
    .poll(async () => (await coordinator.callRoute(PUSH_ROUTES.listPushMessages)).items, POLL_OPTIONS)
    .toHaveLength(2);

  // PostgreSQL's error quotes the failing row, and Drizzle's lists the query's parameters.
  await server.database.$client.query('alter table users add constraint no_phone check (phone is null)');
  expect(await user.sendRequest(ACCOUNT_ROUTES.updateAccount, { body: { phone } })).toEqual({
    status: 500,
    body: { error: 'Something went wrong. Please try again' },
  });

  const code = await requestSignInCode(serverProcess, user.email);
  for (const path of ['/sign-in-complete', '/unknown', '/%E0%A4%A'])
    await requestPage(serverProcess, `${path}?code=${code}`);
  await fetch(`${serverProcess.baseUrl}/me?code=${code}`, { headers: { padding: 'x'.repeat(20_000) } });
  const tokens = await user.callRoute(AUTH_ROUTES.exchangeSignInCode, { body: { code } });
  await user.callRoute(AUTH_ROUTES.refreshTokens, { body: tokens });
  const { url } = await admin.callRoute(PARISH_ROUTES.issuePasswordLink, {
    params: { id: parish.id, userId: user.id },
  });
  const linkToken = new URL(url).searchParams.get('token');
  await requestPage(serverProcess, `/set-password?token=${linkToken}`);
  await submitPasswordLink(serverProcess, url, TEST_PASSWORD);
  await serverProcess.stopProcess('SIGTERM');

  const logText = serverProcess.output.stdout + serverProcess.output.stderr;
  expect(logText).toContain('"route":"/assignments/:id/decline"');
  expect(logText).toMatch(/SQLSTATE 23514 .*no_phone/);
  const sensitiveValues = [
    ...[settings.JWT_SECRET, settings.DATABASE_URL, TEST_PASSWORD, pushToken, secret, code, linkToken],
    ...[phone, comment, lat, tokens.accessToken, tokens.refreshToken],
    ...[user, coordinator, admin].flatMap((account) => [
      account.email,
      account.displayName,
      ...Object.values(account.tokens),
    ]),
  ];
  const lines = logText.split('\n');
  expect(lines.filter((line) => sensitiveValues.some((value) => line.includes(String(value))))).toEqual([]);
});
