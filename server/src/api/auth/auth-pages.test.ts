import { AUTH_ROUTES, MINUTE_MS } from '@lucerna/contract';
import { expect, test } from 'vitest';

import { createApiUser, readResponse, sendApiRequest } from '../../../../dev/server/api-client';
import { TEST_PASSWORD } from '../../../../dev/server/demo/test-logins';
import { requestPage, requestSignInCode, sendLogin } from '../../../tests/support/auth-requests';
import { advanceClock } from '../../../tests/support/clock';
import { createTestUser, expectErrorResponse, setUpTestServer } from '../../../tests/support/test-server';

const server = await setUpTestServer();
const user = await createTestUser(server);

function exchangeCode(code: string) {
  return sendApiRequest(server.baseUrl, AUTH_ROUTES.exchangeSignInCode, { body: { code } });
}

test('the sign-in page is not cached or framed, and its fonts are served', async () => {
  const { status, headers, html } = await requestPage(server, '/sign-in');

  expect(status).toBe(200);
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('content-security-policy')).toContain("frame-ancestors 'self'");
  const fonts = await Promise.all(
    [...html.matchAll(/url\((.+?)\)/g)].map(([, path]) => requestPage(server, `/${path}`)),
  );
  expect(fonts.map((font) => font.headers.get('content-type'))).toEqual(Array(3).fill('font/woff2'));
});

test('the sign-in page redirects with a code and no token', async () => {
  const formFields = { email: ` ${user.email.toUpperCase()} `, password: TEST_PASSWORD };
  const { status, headers } = await requestPage(server, '/sign-in', formFields);

  expect(status).toBe(303);
  expect(headers.get('location')).toMatch(/^\.\/sign-in-complete\?code=[\w-]{43}$/);
});

test('a sign-in code is exchanged once, also by concurrent requests', async () => {
  const code = await requestSignInCode(server, user.email);
  const responses = await Promise.all([exchangeCode(code), exchangeCode(code)]);
  const [accepted, refused] = responses.sort((left, right) => left.status - right.status);

  expect(refused.status).toBe(401);
  const tokens = readResponse(AUTH_ROUTES.exchangeSignInCode, accepted);
  expect((await createApiUser(server.baseUrl, tokens)).id).toBe(user.id);
});

test('a sign-in code expires after 60 seconds', async () => {
  const code = await requestSignInCode(server, user.email);
  advanceClock(server, MINUTE_MS);
  await expectErrorResponse(exchangeCode(code), 401, 'Please sign in again');
});

test('a sign-in code cannot set a password', async () => {
  const token = await requestSignInCode(server, user.email);
  expect((await requestPage(server, '/set-password', { token, password: 'a new password' })).status).toBe(
    410,
  );
});

test('a wrong password shows the error and keeps the email only', async () => {
  const { status, html } = await requestPage(server, '/sign-in', { email: user.email, password: 'mistyped' });

  expect(status).toBe(401);
  expect(html).toContain('Wrong email or password');
  expect(html).toContain(`value="${user.email}"`);
  expect(html).not.toContain('mistyped');
});

test.each(['/sign-in', '/set-password'])('%s escapes the markup that it shows again', async (path) => {
  const { status, html } = await requestPage(server, path, { email: '"><b>', token: '"><b>', password: '' });

  expect(status).toBe(400);
  expect(html).toContain('value="&quot;&gt;&lt;b&gt;"');
});

test('failures on the page count toward the same limit as the API’s', async () => {
  const email = 'unknown@example.org';
  for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1)
    await requestPage(server, '/sign-in', { email, password: 'mistyped' });

  await expectErrorResponse(sendLogin(server, email), 429, 'Too many attempts. Please wait a few minutes');
});
