import { SLOT_ROUTES } from '@lucerna/contract';
import { expect, test } from 'vitest';

import {
  createParishioner,
  createTestMinistry,
  createTestParish,
  createVolunteer,
  seedSlot,
  setUpTestServer,
} from '../../../tests/support/test-server';

const server = await setUpTestServer();

test('acceptance check 11: only a coordinator of the ministry can edit its slot', async () => {
  const parish = await createTestParish(server);
  const ministry = await createTestMinistry(parish);
  const params = { id: (await seedSlot(ministry)).id };

  for (const user of [await createParishioner(parish), await createVolunteer(ministry), parish.admin]) {
    const response = await user.sendRequest(SLOT_ROUTES.updateSlot, { params, body: { title: 'Renamed' } });
    expect(response).toEqual({ status: 403, body: { error: 'Not allowed' } });
  }
  expect(await ministry.coordinator.callRoute(SLOT_ROUTES.getSlot, { params })).toMatchObject({
    title: 'Sunday Mass',
  });

  const updatedSlot = await ministry.coordinator.callRoute(SLOT_ROUTES.updateSlot, {
    params,
    body: { title: 'Renamed' },
  });
  expect(updatedSlot.title).toBe('Renamed');
});
