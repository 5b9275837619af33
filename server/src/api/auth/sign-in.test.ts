import { AUTH_ROUTES, MINUTE_MS } from '@lucerna/contract';
import { expect, test } from 'vitest';

import { sendApiRequest } from '../../../../dev/server/api-client';
import { TEST_PASSWORD } from '../../../../dev/server/demo/test-logins';
import { logInUser, sendLogin } from '../../../tests/support/auth-requests';
import { advanceClock } from '../../../tests/support/clock';
import { listAllRows } from '../../../tests/support/database-inspection';
import { createTestUser, expectErrorResponse, setUpTestServer } from '../../../tests/support/test-server';

const server = await setUpTestServer({ trustProxy: ['loopback'] });

function sendSignUp(overrides: object) {
  const body = { email: 'new@example.org', password: TEST_PASSWORD, displayName: 'Ana Costa', ...overrides };
  return sendApiRequest(server.baseUrl, AUTH_ROUTES.signUp, { body });
}

async function getLoginStatus(email: string, password: string, addressIndex: number) {
  return (await sendLogin(server, email, password, { 'x-forwarded-for': `192.0.2.${addressIndex}` })).status;
}

async function failLogins(email: string, attemptCount: number, addressIndex = 0) {
  const statuses = Array.from({ length: attemptCount }, () => getLoginStatus(email, 'wrong', addressIndex));
  expect(new Set(await Promise.all(statuses))).toEqual(new Set([401]));
}

test('an email is the same account in any letter case, with spaces or with pasted invisible marks', async () => {
  await sendSignUp({ email: " Mary.O'Neill+Lector@Example.ORG " });

  for (const email of [
    "MARY.O'NEILL+LECTOR@EXAMPLE.ORG",
    "mary.o'neill+lector@example.org\u00A0\r\n",
    "\u202Amary.o'neill+lector@example.org\u202C",
    'mary.o’neill+lector@example.org',
  ]) {
    expect((await logInUser(server, email)).email).toBe("mary.o'neill+lector@example.org");
    await expectErrorResponse(sendSignUp({ email }), 409, 'An account with this email already exists');
  }
});

test.each([
  ['  Jose\u0301   D’Ávila\n', 'José D’Ávila'],
  ['김대건', '김대건'],
  ['مريم حداد', 'مريم حداد'],
])('the name %j is stored as %j', async (typedName, expectedName) => {
  expect((await createTestUser(server, typedName)).displayName).toBe(expectedName);
});

test('a password matches in either Unicode form, and its case and spaces are significant', async () => {
  const email = 'accents@example.org';
  await sendSignUp({ email, password: 'São João 1'.normalize('NFD') });

  expect((await sendLogin(server, email, 'São João 1')).status).toBe(200);
  expect((await sendLogin(server, email, 'são joão 1')).status).toBe(401);
  expect((await sendLogin(server, email, 'SãoJoão 1')).status).toBe(401);
});

test.each([
  ['email', 'ana@example', 'Enter an email like name@example.org'],
  ['email', 'ana@example,org', 'Enter an email like name@example.org'],
  ['email', ' ', 'Enter your email'],
  ['password', '1234567', 'Use at least 8 characters'],
  ['password', 'x'.repeat(129), 'Use at most 128 characters'],
  ['displayName', ' \t', 'Enter your name'],
])('sign-up names an invalid %s and stores nothing', async (fieldName, value, message) => {
  const initialRows = await listAllRows(server.database);

  expect(await sendSignUp({ [fieldName]: value })).toMatchObject({
    status: 400,
    body: { fields: { [fieldName]: message } },
  });
  expect(await listAllRows(server.database)).toEqual(initialRows);
});

test('concurrent sign-ups with one email create one account', async () => {
  const responses = await Promise.all([1, 2, 3].map(() => sendSignUp({ email: 'concurrent@example.org' })));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('an unknown email and a wrong password get the same answer', async () => {
  const { email } = await createTestUser(server);
  const expectedResponse = { status: 401, body: { error: 'Wrong email or password' } };

  expect(await sendLogin(server, email, 'wrong password')).toEqual(expectedResponse);
  expect(await sendLogin(server, 'unknown@example.org')).toEqual(expectedResponse);
});

test('passwords and refresh tokens are stored only as hashes', async () => {
  const { email, tokens } = await createTestUser(server);
  const rows = await listAllRows(server.database);

  expect(rows.filter((row) => row.includes(email))).toEqual([expect.stringContaining('$argon2id$')]);
  expect(rows.filter((row) => row.includes(TEST_PASSWORD) || row.includes(tokens.refreshToken))).toEqual([]);
});

test('10 failures lock one account at one address for 15 minutes', async () => {
  const [{ email }, otherUser] = await Promise.all([createTestUser(server), createTestUser(server)]);
  await failLogins(email, 10);

  expect(await getLoginStatus(email, TEST_PASSWORD, 0)).toBe(429);
  expect(await getLoginStatus(otherUser.email, TEST_PASSWORD, 0)).toBe(200);
  expect(await getLoginStatus(email, TEST_PASSWORD, 1)).toBe(200);
  advanceClock(server, 15 * MINUTE_MS);
  expect(await getLoginStatus(email, TEST_PASSWORD, 0)).toBe(200);
});

test('a successful sign-in resets the failure count', async () => {
  const { email } = await createTestUser(server);
  for (const failureCount of [9, 2]) {
    await failLogins(email, failureCount);
    expect(await getLoginStatus(email, TEST_PASSWORD, 0)).toBe(200);
  }
});

test('100 failures lock an email at every address', async () => {
  for (let addressIndex = 0; addressIndex < 10; addressIndex += 1)
    await failLogins('distributed@example.org', 10, addressIndex);
  expect(await getLoginStatus('distributed@example.org', 'wrong', 10)).toBe(429);
});

test('300 parishioners sign up and sign in from one address', { timeout: 300_000 }, async () => {
  const statuses: number[] = [];
  await Promise.all(
    Array.from({ length: 30 }, async () => {
      for (let userIndex = 0; userIndex < 10; userIndex += 1)
        statuses.push((await sendLogin(server, (await createTestUser(server)).email)).status);
    }),
  );
  expect(statuses).toEqual(Array(300).fill(200));
});
