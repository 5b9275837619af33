import { AUTH_ROUTES } from '@lucerna/contract';

import { TEST_PASSWORD } from '../dev/server/demo/test-logins';
import { getButton, tapButton } from './support/actions';
import { createTestParish, createTestUser, expect, submitSignIn, test } from './support/fixtures';
import {
  confirmSheet,
  expectHeading,
  expectTexts,
  fillFields,
  getField,
  tapButtons,
} from './support/screen-steps';

test('sign-in explains invalid fields, a refusal, and an unreachable or slow server', async ({
  server,
  openPhone,
}) => {
  const { email } = await createTestUser(server);
  const page = await openPhone();

  await tapButton(page, 'Sign in');
  await expectTexts(page, 'Enter your email', 'Enter your password');
  await submitSignIn(page, 'ana.example.org');
  await expectTexts(page, 'Enter an email like name@example.org');
  await submitSignIn(page, email, 'another password');
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password');
  await tapButton(page, 'Forgot password?');
  await expectTexts(page, 'Ask the parish office');
  await confirmSheet(page, 'Close');

  const typedEmail = email.toUpperCase();
  await page.route('**/auth/login', (route) => route.abort());
  await submitSignIn(page, typedEmail);
  await expect(page.getByRole('alert')).toHaveText("Can't connect");
  await expect(getField(page, 'Email')).toHaveValue(typedEmail);
  await expect(getField(page, 'Password')).toHaveValue(TEST_PASSWORD);

  // The request gets no response. XMLHttpRequest's timeout follows the real clock, not the page's.
  await page.route('**/auth/login', () => undefined);
  await tapButton(page, 'Try again');
  await expect(getButton(page, 'Sign in').getByRole('progressbar', { includeHidden: true })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('The server is taking too long to answer', {
    timeout: 40_000,
  });

  await page.unrouteAll();
  await tapButton(page, 'Try again');
  await expectHeading(page, 'Find your parish');
});

test('sign-up reports invalid fields and a taken email, and asks before it discards input', async ({
  server,
  openPhone,
}) => {
  const { email } = await createTestUser(server);
  const page = await openPhone();

  await tapButton(page, 'Create account');
  await expectHeading(page, 'Welcome');
  await fillFields(page, { Email: email, Password: 'short' });
  await tapButton(page, 'Create account');
  await expectTexts(page, 'Enter your name', 'Use at least 8 characters');
  await fillFields(page, { 'Your name': 'Zoë O’Neill', Password: TEST_PASSWORD });
  await getField(page, 'Password').press('Enter');
  await expectTexts(page, 'An account with this email already exists');

  await tapButton(page, 'Back');
  await expectHeading(page, 'Discard your changes?');
  await confirmSheet(page, 'Keep editing');
  await expect(getField(page, 'Your name')).toHaveValue('Zoë O’Neill');
  await tapButton(page, 'Back');
  await confirmSheet(page, 'Discard');
  await expect(getButton(page, 'Forgot password?')).toBeVisible();
});

test('the hosted page signs in with a single-use code, and no URL holds a token', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createTestParish(server);
  const page = await openPhone();
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await page.route('**/sign-in', (route) => route.abort(), { times: 1 });
  await tapButton(page, 'Use the sign-in page');
  await expectHeading(page, "Can't connect");
  await tapButton(page, 'Try again');

  const frame = page.frameLocator('iframe');
  await frame.getByLabel('Email').fill(admin.email);
  await frame.getByLabel('Password').fill('another password');
  await frame.getByRole('button').click();
  await expect(frame.getByRole('alert')).toHaveText('Wrong email or password');
  await expect(frame.getByLabel('Email')).toHaveValue(admin.email);

  await frame.getByLabel('Password').fill(TEST_PASSWORD);
  const [exchange] = await Promise.all([
    page.waitForResponse('**/auth/exchange'),
    frame.getByRole('button').click(),
  ]);
  await expectHeading(page, 'St. Brigid Parish');

  const { accessToken, refreshToken } = await exchange.json();
  for (const secret of [accessToken, refreshToken, TEST_PASSWORD]) {
    expect(secret).toEqual(expect.any(String));
    expect(requestUrls.join('\n')).not.toContain(secret);
  }
  const replay = await admin.sendRequest(AUTH_ROUTES.exchangeSignInCode, {
    body: exchange.request().postDataJSON(),
  });
  expect(replay.status).toBe(401);
});

test('a changed password replaces the old one, and sign-out or an expired session returns to Sign in', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createTestParish(server);
  const page = await openPhone({ user: admin });

  await tapButtons(page, 'Profile', 'Change password');
  await fillFields(page, { 'Current password': 'another password', 'New password': 'a new password' });
  await tapButton(page, 'Change password');
  await expectTexts(page, 'This is not your current password');
  await fillFields(page, { 'Current password': TEST_PASSWORD });
  await tapButtons(page, 'Change password', 'Sign out');
  await confirmSheet(page, 'Sign out');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toMatch(/Teresa|refreshToken/);

  await submitSignIn(page, admin.email);
  await expectTexts(page, 'Wrong email or password');
  await submitSignIn(page, admin.email, 'a new password');
  await expectHeading(page, 'St. Brigid Parish');

  server.clock.setCurrentTime('2027-12-24T12:00:00Z');
  await page.reload();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});
