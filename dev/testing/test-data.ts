// Builders of test records. Each goes through the real API, apart from the operator's create-parish.
import { randomUUID } from 'node:crypto';

import {
  type Assignment,
  ASSIGNMENT_ROUTES,
  AUTH_ROUTES,
  type Ministry,
  MINISTRY_ROUTES,
  PARISH_ROUTES,
  type ParishProfile,
  type RouteRequest,
  type Slot,
  SLOT_ROUTES,
} from '@lucerna/contract';
import { createParish } from '@lucerna/server/api/parishes/parish-profile';
import { requireRow } from '@lucerna/server/database/statement';

import { type ApiUser, createApiUser, readResponse, sendApiRequest } from '../server/api-client';
import { TEST_PASSWORD } from '../server/demo/test-logins';
import type { TestServer } from './test-server';

export interface TestParish {
  id: string;
  server: TestServer;
  admin: ApiUser;
}

export interface TestMinistry {
  id: string;
  parish: TestParish;
  coordinator: ApiUser;
}

export async function createTestUser(
  { baseUrl }: Pick<TestServer, 'baseUrl'>,
  displayName = 'Ana Costa',
): Promise<ApiUser> {
  const body = {
    email: `user-${randomUUID().slice(0, 8)}@example.org`,
    password: TEST_PASSWORD,
    displayName,
  };
  return createApiUser(
    baseUrl,
    readResponse(AUTH_ROUTES.signUp, await sendApiRequest(baseUrl, AUTH_ROUTES.signUp, { body })),
  );
}

export async function createTestParish(
  server: TestServer,
  overrides: Partial<ParishProfile> = {},
): Promise<TestParish> {
  const admin = await createTestUser(server, 'Teresa Walsh');
  const profile = { name: 'St. Brigid Parish', city: 'Boston', timeZone: 'America/New_York', ...overrides };
  const id = await createParish(
    { database: server.database, now: server.clock.getCurrentTime() },
    profile,
    admin.id,
  );
  return { id, server, admin };
}

export async function createParishioner(parish: TestParish, displayName?: string): Promise<ApiUser> {
  const user = await createTestUser(parish.server, displayName);
  await user.callRoute(PARISH_ROUTES.joinParish, { params: { id: parish.id } });
  return user;
}

/** Creates "Lectors", which auto-approves, with a coordinator who is not an admin. */
export async function createTestMinistry(
  parish: TestParish,
  overrides: Partial<Pick<Ministry, 'name' | 'description' | 'autoApprove'>> = {},
): Promise<TestMinistry> {
  const body = { name: 'Lectors', description: 'We proclaim the readings.', autoApprove: true, ...overrides };
  const { id } = await parish.admin.callRoute(MINISTRY_ROUTES.createMinistry, {
    params: { id: parish.id },
    body,
  });
  const coordinator = await createParishioner(parish, 'Marta Silva');
  await parish.admin.callRoute(MINISTRY_ROUTES.appointCoordinator, {
    params: { id, userId: coordinator.id },
  });
  return { id, parish, coordinator };
}

export async function addMinistryMember({ id, coordinator }: TestMinistry, user: ApiUser): Promise<ApiUser> {
  await user.callRoute(MINISTRY_ROUTES.joinMinistry, { params: { id } });
  await coordinator.callRoute(MINISTRY_ROUTES.approveMinistryMember, { params: { id, userId: user.id } });
  return user;
}

export async function createVolunteer(ministry: TestMinistry, displayName?: string): Promise<ApiUser> {
  return addMinistryMember(ministry, await createParishioner(ministry.parish, displayName));
}

/** Creates "Sunday Mass" on 10 October 2027, 09:00 to 10:00, with 2 places. For a series, returns the first slot. */
export async function seedSlot(
  { id, coordinator }: TestMinistry,
  overrides: Partial<RouteRequest<typeof SLOT_ROUTES.createSlots>['body']> = {},
): Promise<Slot> {
  const body = {
    title: 'Sunday Mass',
    localStartsAt: '2027-10-10T09:00',
    localEndsAt: '2027-10-10T10:00',
    places: 2,
    checkinEnabled: true,
    ...overrides,
  };
  return requireRow((await coordinator.callRoute(SLOT_ROUTES.createSlots, { params: { id }, body })).items);
}

export function takeSlot(volunteer: ApiUser, { id }: Pick<Slot, 'id'>): Promise<Assignment> {
  return volunteer.callRoute(ASSIGNMENT_ROUTES.takeSlot, { params: { id } });
}

export async function inviteVolunteer(
  { coordinator }: TestMinistry,
  { id }: Pick<Slot, 'id'>,
  volunteer: ApiUser,
): Promise<Assignment> {
  const { items } = await coordinator.callRoute(ASSIGNMENT_ROUTES.inviteVolunteers, {
    params: { id },
    body: { userIds: [volunteer.id] },
  });
  return requireRow(items);
}
