import {
  ASSIGNMENT_ROUTES,
  DEFAULT_MODULES,
  type ErrorBody,
  type ModuleName,
  PARISH_ROUTES,
  type RouteDefinition,
} from '@lucerna/contract';
import { expect, onTestFinished, test } from 'vitest';
import * as z from 'zod';

import { ENDPOINTS } from '../src/api/endpoints';
import { listAllRows } from './support/database-inspection';
import { EXPECTED_ACCESS } from './support/expected-access';
import { seedCampaign, seedCommunity, uploadImage } from './support/parish-content';
import { setUpRollbackServer } from './support/rollback-server';
import { type ActorName, createRouteFixture, formatRouteName } from './support/route-fixture';
import { createTestMinistry, createTestParish, seedSlot, setUpTestServer } from './support/test-server';

const server = await setUpTestServer();
const { parish, actors, createValidRequest } = await createRouteFixture(server);
const sendRolledBackRequest = await setUpRollbackServer(server);

const routeCases = ENDPOINTS.map(({ route }) => {
  const routeName = formatRouteName(route);
  const expectedAccess = EXPECTED_ACCESS[routeName];
  if (!expectedAccess) throw new Error(`EXPECTED_ACCESS has no entry for ${routeName}`);
  const [permittedNames, ...requiredModules] = expectedAccess;
  return { route, routeName, permittedNames, requiredModules, memberName: permittedNames[0] as ActorName };
});

async function getOutcome(actorName: ActorName, route: RouteDefinition) {
  const { status, body } = await sendRolledBackRequest(actors[actorName], route, createValidRequest(route));
  return status < 300 ? 'success' : `${status} ${(body as ErrorBody).error}`;
}

function getExpectedRefusal(actorName: ActorName, route: RouteDefinition) {
  if (actorName === 'anonymous' || actorName === 'deletedAccount') return '401 Please sign in again';
  return route === ASSIGNMENT_ROUTES.checkIn ? '422 Invalid code' : '403 Not allowed';
}

test.each(routeCases)(
  '$routeName succeeds for its permitted roles only',
  async ({ route, permittedNames }) => {
    for (const actorName of Object.keys(actors) as ActorName[]) {
      const expectedOutcome = permittedNames.includes(actorName)
        ? 'success'
        : getExpectedRefusal(actorName, route);
      expect.soft(await getOutcome(actorName, route), actorName).toBe(expectedOutcome);
    }
  },
);

test.each(Object.keys(DEFAULT_MODULES) as ModuleName[])(
  'turning %s off blocks its routes and no others',
  async (moduleName) => {
    const setModule = async (isEnabled: boolean) => {
      const body = { modules: { [moduleName]: isEnabled } };
      await parish.admin.callRoute(PARISH_ROUTES.updateParish, { params: { id: parish.id }, body });
    };
    await setModule(false);
    onTestFinished(() => setModule(true));

    for (const { route, routeName, memberName, requiredModules } of routeCases) {
      const expectedOutcome = requiredModules.includes(moduleName)
        ? '403 Not available in this parish'
        : 'success';
      expect.soft(await getOutcome(memberName, route), routeName).toBe(expectedOutcome);
    }
  },
);

test('an id from another parish in a request body is refused and changes nothing', async () => {
  const otherParish = await createTestParish(server);
  const otherMinistry = await createTestMinistry(otherParish);
  const foreignIds: Record<string, unknown> = {
    parishId: otherParish.id,
    ministryId: otherMinistry.id,
    communityId: (await seedCommunity(otherParish)).id,
    slotId: (await seedSlot(otherMinistry)).id,
    coordinatorId: otherMinistry.coordinator.id,
    userIds: [otherMinistry.coordinator.id],
    imageKey: (await seedCampaign(otherParish, { imageKey: await uploadImage(otherParish.admin) })).imageKey,
  };
  const initialRows = await listAllRows(server.database);
  const testedFieldNames = new Set<string>();

  for (const { route, routeName, memberName } of routeCases) {
    const fieldNames = Object.keys(route.body instanceof z.ZodObject ? route.body.shape : {});
    for (const fieldName of fieldNames.filter((name) => /(Ids?|Key)$/.test(name))) {
      const request = createValidRequest(route);
      const body = { ...(request.body as object), [fieldName]: foreignIds[fieldName] };
      const response = await actors[memberName]?.sendRequest(route, { ...request, body });
      expect.soft(response?.status, `${routeName} ${fieldName}`).toBeOneOf([400, 403, 409, 422]);
      testedFieldNames.add(fieldName);
    }
  }

  expect(testedFieldNames).toEqual(new Set(Object.keys(foreignIds)));
  expect(await listAllRows(server.database)).toEqual(initialRows);
});
