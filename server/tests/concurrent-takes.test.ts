import { addLocalDays, ASSIGNMENT_ROUTES } from '@lucerna/contract';
import { expect, test } from 'vitest';

import { sendApiRequest } from '../../dev/server/api-client';
import { createAuthHeaders } from './support/auth-requests';
import { startFixtureServer, startServerProcess } from './support/production-process';
import {
  type ApiUser,
  createInterval,
  createTestMinistry,
  createTestParish,
  formatOutcome,
  insertVolunteer,
  listStatuses,
  seedSlot,
} from './support/roster-fixtures';

test('200 concurrent takes of 5 places through two server processes give 5 assignments', async () => {
  const { server, settings } = await startFixtureServer();
  const ministry = await createTestMinistry(await createTestParish(server));
  const slot = await seedSlot(ministry, {
    ...createInterval(addLocalDays(new Date().toISOString().slice(0, 10), 7)),
    places: 5,
  });
  const volunteers: ApiUser[] = [];
  while (volunteers.length < 200) volunteers.push(await insertVolunteer(ministry));
  const [firstProcess, secondProcess] = await Promise.all([
    startServerProcess(settings),
    startServerProcess(settings),
  ]);

  const responses = await Promise.all(
    volunteers.map(({ tokens }, index) =>
      sendApiRequest((index % 2 ? firstProcess : secondProcess).baseUrl, ASSIGNMENT_ROUTES.takeSlot, {
        params: { id: slot.id },
        headers: createAuthHeaders(tokens),
      }),
    ),
  );
  expect(responses.map(formatOutcome).sort()).toEqual([
    ...Array(5).fill('200'),
    ...Array(195).fill('409 No places left'),
  ]);
  expect(await listStatuses(ministry, slot)).toEqual(Array(5).fill('confirmed'));
});
