import { ACCOUNT_ROUTES, HOUR_MS, NOTICE_ROUTES, PARISH_ROUTES } from '@lucerna/contract';
import { expect, test } from 'vitest';

import type { ApiUser } from '../../../../dev/server/api-client';
import { sendLogin, submitPasswordLink } from '../../../tests/support/auth-requests';
import { advanceClock } from '../../../tests/support/clock';
import { grantAdminRole } from '../../../tests/support/parish-content';
import { createParishioner, createTestParish, setUpTestServer } from '../../../tests/support/test-server';

const NEW_PASSWORD = 'São João & 100%+';

const server = await setUpTestServer();
const parish = await createTestParish(server);
const otherParish = await createTestParish(server);

async function issueLink({ id: userId }: ApiUser) {
  return (
    await parish.admin.callRoute(PARISH_ROUTES.issuePasswordLink, { params: { id: parish.id, userId } })
  ).url;
}

test('a password link sets the password once, and revokes sessions and other links', async () => {
  const member = await createParishioner(parish);
  const [url, otherUrl] = [await issueLink(member), await issueLink(member)];

  expect(await (await fetch(url)).text()).toContain('Choose a password');
  expect((await submitPasswordLink(server, url, NEW_PASSWORD)).html).toContain('Your password is set');

  for (const usedUrl of [url, otherUrl])
    expect((await submitPasswordLink(server, usedUrl, 'a third password')).status).toBe(410);
  expect((await sendLogin(server, member.email, NEW_PASSWORD)).status).toBe(200);
  expect((await sendLogin(server, member.email)).status).toBe(401);
  expect((await member.sendRequest(ACCOUNT_ROUTES.getAccount)).status).toBe(401);
});

test('the account gets a notice that names the admin', async () => {
  const member = await createParishioner(parish);
  await issueLink(member);

  expect((await member.callRoute(NOTICE_ROUTES.listNotices)).items).toMatchObject([
    { kind: 'password_link', body: expect.stringContaining('Teresa Walsh created a link') },
  ]);
});

test('a password that is too short does not use up the link', async () => {
  const url = await issueLink(await createParishioner(parish));

  expect(await submitPasswordLink(server, url, 'short')).toMatchObject({
    status: 400,
    html: expect.stringContaining('Use at least 8 characters'),
  });
  expect((await submitPasswordLink(server, url, NEW_PASSWORD)).status).toBe(200);
});

test('a password link expires after 24 hours', async () => {
  const url = await issueLink(await createParishioner(parish));

  advanceClock(server, 23 * HOUR_MS);
  expect((await fetch(url)).status).toBe(200);
  advanceClock(server, HOUR_MS);
  expect(await (await fetch(url)).text()).toContain('This link no longer works');
  expect((await submitPasswordLink(server, url, NEW_PASSWORD)).status).toBe(410);
});

test.each<[string, (member: ApiUser) => Promise<unknown>]>([
  ['becomes an admin', (member) => grantAdminRole(parish, member)],
  [
    'joins another parish',
    (member) => member.callRoute(PARISH_ROUTES.joinParish, { params: { id: otherParish.id } }),
  ],
  ['leaves', (member) => member.callRoute(PARISH_ROUTES.leaveParish, { params: { id: parish.id } })],
])('once a member %s, an admin’s link is neither issued nor accepted', async (_description, changeMember) => {
  const member = await createParishioner(parish);
  const url = await issueLink(member);
  await changeMember(member);

  await expect(issueLink(member)).rejects.toMatchObject({ status: 403 });
  expect((await fetch(url)).status).toBe(410);
  expect((await submitPasswordLink(server, url, NEW_PASSWORD)).status).toBe(410);
  expect((await sendLogin(server, member.email)).status).toBe(200);
});
