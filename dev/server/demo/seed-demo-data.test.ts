import {
  ACCOUNT_ROUTES,
  ASSIGNMENT_ROUTES,
  ASSIGNMENT_STATUSES,
  AUTH_ROUTES,
  DAY_MS,
  HOME_ROUTES,
  parseCheckinCode,
  SLOT_ROUTES,
} from '@lucerna/contract';
import { afterAll, expect, test, vi } from 'vitest';

import { startTestServer, TEST_START_TIME } from '../../testing/test-server';
import { createApiUser, sendApiRequest } from '../api-client';
import { seedDemoData } from './seed-demo-data';
import { TEST_LOGINS, TEST_PASSWORD } from './test-logins';

const server = await startTestServer();
afterAll(() => server.stop());

async function seedAt(time: number) {
  vi.useFakeTimers({ toFake: ['Date'], now: time });
  server.clock.setCurrentTime(time);
  await seedDemoData(server.database, server.config);
}

async function logIn(email: string) {
  const response = await sendApiRequest(server.baseUrl, AUTH_ROUTES.logIn, {
    body: { email, password: TEST_PASSWORD },
  });
  return createApiUser(server.baseUrl, response.body);
}

async function countRows() {
  const tableNames = [
    'users',
    'parishes',
    'ministries',
    'slots',
    'assignments',
    'events',
    'campaigns',
    'notices',
  ];
  const { rows } = await server.database.$client.query(
    `select ${tableNames.map((name) => `(select count(*) from ${name}) as ${name}`)}`,
  );
  return rows[0];
}

async function expectVolunteerCanTryEverything() {
  const volunteer = await logIn(TEST_LOGINS.volunteer.email);
  const { memberships } = await volunteer.callRoute(ACCOUNT_ROUTES.getAccount);
  const home = await volunteer.callRoute(HOME_ROUTES.getHome, { params: { id: memberships[0].parishId } });
  expect(home.invitationCount).toBeGreaterThan(0);
  expect(home.events).toHaveLength(3);
  expect(home.notices).toHaveLength(3);
  expect((await volunteer.callRoute(SLOT_ROUTES.listSlots, { query: { open: '1' } })).items).not.toHaveLength(
    0,
  );

  const { items: codes } = await (await fetch(`${server.baseUrl}/dev/checkin-codes`)).json();
  const assignment = await volunteer.callRoute(ASSIGNMENT_ROUTES.checkIn, {
    body: parseCheckinCode(codes[0].payload),
  });
  expect(assignment.status).toBe('checked_in');
}

test('the demo has every status, is not duplicated by a second start, and is extended weeks later', async () => {
  const firstStart = Date.parse(TEST_START_TIME);
  await seedAt(firstStart);
  const { rows } = await server.database.$client.query(
    'select distinct status from assignments order by status',
  );
  expect(rows.map(({ status }) => status)).toEqual(ASSIGNMENT_STATUSES);
  await expectVolunteerCanTryEverything();

  await (
    await logIn(TEST_LOGINS.volunteer.email)
  ).callRoute(ACCOUNT_ROUTES.updateAccount, { body: { displayName: 'Ana Maria' } });
  await (await logIn('rosa@example.org')).callRoute(ACCOUNT_ROUTES.deleteAccount);
  const expectedCounts = await countRows();
  await seedAt(firstStart + 60_000);
  expect(await countRows()).toEqual(expectedCounts);

  await seedAt(firstStart + 70 * DAY_MS);
  await expectVolunteerCanTryEverything();
  expect((await logIn(TEST_LOGINS.volunteer.email)).displayName).toBe('Ana Maria');
}, 180_000);
