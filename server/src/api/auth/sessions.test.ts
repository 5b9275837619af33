import { ACCOUNT_ROUTES, AUTH_ROUTES, DAY_MS, MINUTE_MS, type TokenPair } from '@lucerna/contract';
import { createDecoder, createSigner } from 'fast-jwt';
import { expect, test } from 'vitest';

import { readResponse, sendApiRequest } from '../../../../dev/server/api-client';
import { TEST_PASSWORD } from '../../../../dev/server/demo/test-logins';
import { createAuthHeaders, logInUser, sendLogin } from '../../../tests/support/auth-requests';
import { advanceClock } from '../../../tests/support/clock';
import { holdLocks, waitForBlockedQuery } from '../../../tests/support/database-inspection';
import { createTestUser, expectErrorResponse, setUpTestServer } from '../../../tests/support/test-server';
import { hashPassword } from './passwords';

const server = await setUpTestServer();

async function refreshTokens({ refreshToken }: TokenPair) {
  const route = AUTH_ROUTES.refreshTokens;
  return readResponse(route, await sendApiRequest(server.baseUrl, route, { body: { refreshToken } }));
}

async function getAccountStatus(tokens: Pick<TokenPair, 'accessToken'>) {
  const headers = createAuthHeaders(tokens);
  return (await sendApiRequest(server.baseUrl, ACCOUNT_ROUTES.getAccount, { headers })).status;
}

async function expectRevoked(tokens: TokenPair) {
  expect(await getAccountStatus(tokens)).toBe(401);
  await expect(refreshTokens(tokens)).rejects.toMatchObject({ status: 401 });
}

test('an access token expires after 15 minutes, and a refresh replaces it', async () => {
  const { tokens } = await createTestUser(server);

  advanceClock(server, 14 * MINUTE_MS);
  expect(await getAccountStatus(tokens)).toBe(200);
  advanceClock(server, MINUTE_MS);
  expect(await getAccountStatus(tokens)).toBe(401);
  expect(await getAccountStatus(await refreshTokens(tokens))).toBe(200);
});

test('only an access token with this server’s signature is accepted', async () => {
  const { tokens } = await createTestUser(server);
  const claims = createDecoder()(tokens.accessToken);

  for (const accessToken of [
    createSigner({ key: 'another secret' })(claims),
    createSigner({ algorithm: 'none' })(claims),
    tokens.refreshToken,
  ]) {
    expect(await getAccountStatus({ accessToken })).toBe(401);
  }
});

test('a refresh token lasts 60 days from its own issue', async () => {
  let { tokens } = await createTestUser(server);
  for (let rotationIndex = 0; rotationIndex < 2; rotationIndex += 1) {
    advanceClock(server, 59 * DAY_MS);
    await server.runJobs();
    tokens = await refreshTokens(tokens);
  }

  advanceClock(server, 60 * DAY_MS);
  await expectRevoked(tokens);
});

test('replaying a refresh token whose response was lost replaces the unused successor', async () => {
  const { tokens } = await createTestUser(server);
  const lostTokens = await refreshTokens(tokens);
  const replacementTokens = await refreshTokens(tokens);

  await expect(refreshTokens(lostTokens)).rejects.toMatchObject({ status: 401 });
  expect(await getAccountStatus(await refreshTokens(replacementTokens))).toBe(200);
});

test('reusing a refresh token after its successor revokes that device only', async () => {
  const { email, tokens } = await createTestUser(server);
  const otherDevice = await logInUser(server, email);
  const newestTokens = await refreshTokens(await refreshTokens(tokens));

  await expect(refreshTokens(tokens)).rejects.toMatchObject({ status: 401 });
  await expectRevoked(newestTokens);
  expect(await getAccountStatus(otherDevice.tokens)).toBe(200);
});

test('signing out revokes that device at once, and can be repeated', async () => {
  const user = await createTestUser(server);
  const otherDevice = await logInUser(server, user.email);

  await user.callRoute(AUTH_ROUTES.logOut, { body: user.tokens });

  await expectRevoked(user.tokens);
  expect((await user.sendRequest(AUTH_ROUTES.logOut, { body: user.tokens })).status).toBe(204);
  expect(await getAccountStatus(otherDevice.tokens)).toBe(200);
});

test('changing the password needs the current one and signs out the other devices', async () => {
  const user = await createTestUser(server);
  const otherDevice = await logInUser(server, user.email);
  const changePassword = (currentPassword: string) =>
    user.sendRequest(AUTH_ROUTES.changePassword, {
      body: { currentPassword, newPassword: 'a new password' },
    });

  expect(await changePassword('wrong password')).toMatchObject({
    status: 400,
    body: { fields: { currentPassword: 'This is not your current password' } },
  });
  expect(await getAccountStatus(otherDevice.tokens)).toBe(200);

  expect((await changePassword(TEST_PASSWORD)).status).toBe(204);
  await expectRevoked(otherDevice.tokens);
  expect(await getAccountStatus(await refreshTokens(user.tokens))).toBe(200);
  expect((await sendLogin(server, user.email)).status).toBe(401);
  expect((await sendLogin(server, user.email, 'a new password')).status).toBe(200);
});

test('a sign-in with the old password that races a password change gets no session', async () => {
  const { id, email } = await createTestUser(server);
  const passwordUpdate = {
    text: 'update users set password_hash = $1 where id = $2',
    values: [await hashPassword('a new password'), id],
  };

  const pending = await holdLocks(server.database, passwordUpdate, async () => {
    const response = sendLogin(server, email);
    await waitForBlockedQuery(server.database);
    return { response };
  });

  await expectErrorResponse(pending.response, 401, 'Wrong email or password');
});
