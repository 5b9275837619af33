import { ACCOUNT_ROUTES } from '@lucerna/contract';
import { beforeEach, expect, test } from 'vitest';

import { logInUser, sendLogin, submitPasswordLink } from './support/auth-requests';
import { listAllRows } from './support/database-inspection';
import { createSettings, readPasswordLink, runEntryPoint } from './support/production-process';
import { createTestParish, createTestUser, setUpTestServer } from './support/test-server';

const CREATE_PARISH = [
  'create-parish',
  '--name',
  'São José',
  '--city',
  'Boston',
  '--time-zone',
  'america/new_york',
];

const server = await setUpTestServer();
// The CLI sets a link's expiry by the system clock.
beforeEach(() => server.clock.setCurrentTime(Date.now()));

function runCli(...commandArguments: string[]) {
  return runEntryPoint('cli.js', commandArguments, createSettings(server.config.databaseUrl));
}

test('create-parish prints the parish id and a link with which the new admin sets a password', async () => {
  const { stdout } = await runCli(
    ...CREATE_PARISH,
    '--admin-email',
    'Office@Example.org',
    '--lat',
    '42.36',
    '--lng',
    '-71.06',
  );

  expect((await sendLogin(server, 'office@example.org', 'a new password')).status).toBe(401);
  await submitPasswordLink(server, readPasswordLink(stdout), 'a new password');
  const admin = await logInUser(server, 'office@example.org', 'a new password');
  const id = /^Parish id: (.+)$/m.exec(stdout)?.[1];
  expect((await admin.callRoute(ACCOUNT_ROUTES.getAccount)).memberships).toMatchObject([
    { role: 'admin', parish: { id, name: 'São José', timeZone: 'America/New_York', lng: -71.06 } },
  ]);
  expect((await runCli('list-parishes')).stdout).toContain(`${id}\tSão José\tBoston\n`);
});

test('create-parish uses an existing account only with --existing-account', async () => {
  const user = await createTestUser(server);

  expect(await runCli(...CREATE_PARISH, '--admin-email', user.email)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('--existing-account'),
  });
  expect((await runCli(...CREATE_PARISH, '--admin-email', user.email, '--existing-account')).exitCode).toBe(
    0,
  );
  expect((await user.callRoute(ACCOUNT_ROUTES.getAccount)).memberships).toMatchObject([{ role: 'admin' }]);
});

test('grant-admin appoints an admin in a parish that has lost its last one', async () => {
  const { id, admin } = await createTestParish(server);
  await admin.callRoute(ACCOUNT_ROUTES.deleteAccount);
  const user = await createTestUser(server);

  expect((await runCli('grant-admin', '--parish-id', id, '--email', user.email.toUpperCase())).exitCode).toBe(
    0,
  );
  expect((await user.callRoute(ACCOUNT_ROUTES.getAccount)).memberships).toMatchObject([
    { parishId: id, role: 'admin' },
  ]);
});

test('reset-password prints a link that works for an admin', async () => {
  const { admin } = await createTestParish(server);
  const { stdout } = await runCli('reset-password', '--email', admin.email);

  await submitPasswordLink(server, readPasswordLink(stdout), 'a new password');
  expect((await sendLogin(server, admin.email, 'a new password')).status).toBe(200);
});

test.each([
  ['--time-zone', [...CREATE_PARISH, '--admin-email', 'new@example.org', '--time-zone', 'Eastern']],
  ['--lat', [...CREATE_PARISH, '--admin-email', 'new@example.org', '--lat', '', '--lng', '']],
  ['--email', ['reset-password', '--email', 'unknown@example.org']],
])('an invalid %s gives one line that names it, and changes nothing', async (flag, commandArguments) => {
  const initialRows = await listAllRows(server.database);

  expect(await runCli(...commandArguments)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(new RegExp(`^${flag}: .+\n$`)),
  });
  expect(await listAllRows(server.database)).toEqual(initialRows);
});
