import { ACCOUNT_ROUTES } from '@lucerna/contract';
import { expect, test } from 'vitest';

import { replaceDatabaseName, runMaintenanceStatement } from '../../dev/server/database-admin';
import { TEST_LOGINS } from '../../dev/server/demo/test-logins';
import { logInUser, requestPage, sendLogin } from './support/auth-requests';
import { holdLocks, waitForBlockedQuery } from './support/database-inspection';
import {
  POLL_OPTIONS,
  runEntryPoint,
  startFixtureServer,
  startServerProcess,
  terminateProcessConnections,
} from './support/production-process';
import { createTestUser, expectErrorResponse } from './support/test-server';

function getHealthStatus(origin: { baseUrl: string }) {
  return requestPage(origin, '/health').then(
    ({ status }) => status,
    () => 'unreachable',
  );
}

test('SIGTERM refuses new connections, finishes the active request and exits with 0', async () => {
  const { server, settings } = await startFixtureServer();
  const serverProcess = await startServerProcess(settings);
  const user = await createTestUser(serverProcess);

  const pending = await holdLocks(
    server.database,
    { text: 'select from users for no key update' },
    async () => {
      const response = user.sendRequest(ACCOUNT_ROUTES.updateAccount, { body: { displayName: 'Ana Lima' } });
      await waitForBlockedQuery(server.database);
      const exitCode = serverProcess.stopProcess('SIGTERM');
      await expect.poll(() => getHealthStatus(serverProcess), POLL_OPTIONS).toBe('unreachable');
      return { response, exitCode };
    },
  );

  expect(await pending.response).toMatchObject({ status: 200, body: { displayName: 'Ana Lima' } });
  expect(await pending.exitCode).toBe(0);
  expect(serverProcess.output.stderr).toBe('');
});

test('/health and the API answer 503 while the database is unavailable, and recover without a restart', async () => {
  const { server, settings } = await startFixtureServer();
  const serverProcess = await startServerProcess(settings);
  const user = await logInUser(serverProcess, (await createTestUser(server)).email);
  const allowConnections = (isAllowed: boolean) =>
    runMaintenanceStatement(
      settings.DATABASE_URL,
      (name) => `alter database ${name} allow_connections ${isAllowed}`,
    );
  expect(await getHealthStatus(serverProcess)).toBe(200);

  await allowConnections(false);
  await terminateProcessConnections(server.database);
  await expect.poll(() => getHealthStatus(serverProcess), POLL_OPTIONS).toBe(503);
  await expectErrorResponse(
    user.sendRequest(ACCOUNT_ROUTES.getAccount),
    503,
    'The server is busy. Please try again in a moment',
  );

  await allowConnections(true);
  await expect.poll(() => getHealthStatus(serverProcess), POLL_OPTIONS).toBe(200);
  expect(await user.callRoute(ACCOUNT_ROUTES.getAccount)).toMatchObject({ id: user.id });
});

test('production has no /dev route and no demo account', async () => {
  const serverProcess = await startServerProcess((await startFixtureServer()).settings);

  for (const [method, path] of [
    ['PUT', '/dev/clock'],
    ['POST', '/dev/jobs/run'],
    ['GET', '/dev/push-messages'],
    ['GET', '/dev/checkin-codes'],
  ]) {
    expect((await fetch(serverProcess.baseUrl + path, { method })).status).toBe(404);
  }
  for (const { email } of Object.values(TEST_LOGINS))
    await expectErrorResponse(sendLogin(serverProcess, email), 401, 'Wrong email or password');
});

test('a start that fails prints one line that names the setting', async () => {
  const { server, settings } = await startFixtureServer();

  for (const [overrides, expectedLine] of [
    [{ JWT_SECRET: 'lucerna-dev-secret' }, /^JWT_SECRET must be at least 32 characters, received 18\n$/],
    [{ JWT_SECRET: 'abc'.repeat(20) }, /^JWT_SECRET must have at least 8 distinct characters, received 3\n$/],
    [{ PORT: new URL(server.baseUrl).port }, /^Cannot listen on HOST=127.0.0.1 PORT=\d+: .*EADDRINUSE.*\n$/],
    [
      { DATABASE_URL: replaceDatabaseName(settings.DATABASE_URL, 'lucerna_test_missing') },
      /^Cannot connect to PostgreSQL at DATABASE_URL: .+\n$/,
    ],
  ] as const) {
    expect(await runEntryPoint('main.js', [], { ...settings, ...overrides })).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringMatching(expectedLine),
    });
  }
});

test('failed sign-ins are counted across processes', async () => {
  const { server, settings } = await startFixtureServer();
  const processes = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
  const { email } = await createTestUser(server);

  const responses = await Promise.all(
    processes.flatMap((origin) =>
      Array.from({ length: 8 }, () => sendLogin(origin, email, 'wrong password')),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(401),
    ...Array(6).fill(429),
  ]);
  for (const origin of processes) expect((await sendLogin(origin, email)).status).toBe(429);
});
