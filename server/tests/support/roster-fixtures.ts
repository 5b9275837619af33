import { randomUUID } from 'node:crypto';

import {
  ASSIGNMENT_ROUTES,
  type AssignmentView,
  MINISTRY_ROUTES,
  type Modules,
  NOTICE_ROUTES,
  type NoticeKind,
  type Page,
  PARISH_ROUTES,
  parseCheckinCode,
  PUSH_ROUTES,
  REMINDER_ROUTES,
  type RouteDefinition,
  type RouteRequest,
  SLOT_ROUTES,
} from '@lucerna/contract';
import { beforeEach, expect } from 'vitest';

import { type ApiRequest, type ApiUser, createApiUser, readResponse } from '../../../dev/server/api-client';
import { TEST_START_TIME, type TestServer } from '../../../dev/testing/test-server';
import { createUser } from '../../src/api/accounts/accounts';
import { sessions } from '../../src/database/schema/auth';
import { ministryMembers } from '../../src/database/schema/ministries';
import { memberships } from '../../src/database/schema/parishes';
import { createAccessTokenCodec } from '../../src/http/access-tokens';
import { createJobRunner, JOB_NAMES } from '../../src/jobs/job-runner';
import {
  createTestMinistry,
  createTestParish,
  createVolunteer,
  seedSlot,
  setUpTestServer,
  type TestMinistry,
  type TestParish,
} from './test-server';

export * from './test-server';
export { type ApiUser, TEST_START_TIME };

const RESOURCE_ROUTES = {
  ...ASSIGNMENT_ROUTES,
  ...SLOT_ROUTES,
  ...MINISTRY_ROUTES,
  ...NOTICE_ROUTES,
  ...PARISH_ROUTES,
};
type RouteName = keyof typeof RESOURCE_ROUTES;
type Resource = { id: string };
type SlotOverrides = Parameters<typeof seedSlot>[1];

/** A test server whose clock is frozen, so that a boundary can be tested to the millisecond. */
export async function setUpRosterServer() {
  const server = await setUpTestServer();
  const setTime = (instant: string | number, offsetMs = 0) => {
    server.clock.getCurrentTime = () => new Date(new Date(instant).getTime() + offsetMs);
  };
  beforeEach(() => setTime(TEST_START_TIME));

  return {
    server,
    setTime,
    async runJobsAt(instant: string, offsetMs = 0) {
      setTime(instant, offsetMs);
      await server.runJobs();
    },
    /** Creates a parish with one ministry, one volunteer and one slot. */
    async createRoster({
      autoApprove = true,
      ...slotOverrides
    }: SlotOverrides & { autoApprove?: boolean } = {}) {
      const parish = await createTestParish(server);
      const ministry = await createTestMinistry(parish, { autoApprove });
      const volunteer = await createVolunteer(ministry);
      return {
        parish,
        ministry,
        coordinator: ministry.coordinator,
        volunteer,
        slot: await seedSlot(ministry, slotOverrides),
      };
    },
  };
}

/** Inserts an active member directly, with no password hash and an access token that outlasts any test. */
export async function insertVolunteer({ id: ministryId, parish }: TestMinistry, displayName = 'Ben Okafor') {
  const { database, clock, config, baseUrl } = parish.server;
  const now = clock.getCurrentTime();
  const expiresAt = new Date('2199-01-01');
  const sessionId = randomUUID();
  const userId = await createUser(
    { database, now },
    { email: `${sessionId}@example.org`, displayName, passwordHash: null },
  );
  await database.insert(sessions).values({ id: sessionId, userId, generation: 0, expiresAt });
  await database.insert(memberships).values({ userId, parishId: parish.id, status: 'active', joinedAt: now });
  await database
    .insert(ministryMembers)
    .values({ userId, ministryId, status: 'active', wasActive: true, requestedAt: now });
  const accessToken = createAccessTokenCodec(config.jwtSecret).signToken({ userId, sessionId }, expiresAt);
  return createApiUser(baseUrl, { accessToken, refreshToken: 'unused' });
}

/** Runs every job on two independent runners at once, as two server processes would. */
export async function runJobsConcurrently(server: TestServer) {
  const runners = [server.jobRunner, createJobRunner(server, server.app.log)];
  for (const jobName of JOB_NAMES) await Promise.all(runners.map((runner) => runner.runJob(jobName)));
}

/** Calls a route whose `:id` is the resource's id, and rejects on an error status. */
export function callResource<Name extends RouteName>(
  user: ApiUser,
  routeName: Name,
  { id }: Resource,
  request: ApiRequest = {},
) {
  const route = RESOURCE_ROUTES[routeName];
  return user.callRoute(route, { ...request, params: { id, ...request.params } } as unknown as RouteRequest<
    typeof route
  >);
}

/** As `callResource`, but resolves to "200" or "204", or to the status and message, such as "409 No places left". */
export async function getOutcome(
  user: ApiUser,
  routeName: RouteName,
  { id }: Resource,
  request: ApiRequest = {},
) {
  return formatOutcome(
    await user.sendRequest(RESOURCE_ROUTES[routeName], { ...request, params: { id, ...request.params } }),
  );
}

export function formatOutcome({ status, body }: { status: number; body: unknown }) {
  return status < 400 ? String(status) : `${status} ${(body as { error: string }).error}`;
}

export function createInterval(date: string, startTime = '09:00', endTime = '10:00') {
  return { localStartsAt: `${date}T${startTime}`, localEndsAt: `${date}T${endTime}` };
}

export async function getCheckinCode({ coordinator }: TestMinistry, slot: Resource) {
  const code = parseCheckinCode((await callResource(coordinator, 'getSlotQrCode', slot)).payload);
  expect.assert(code);
  return code;
}

export async function scanCode(user: ApiUser, body: { slotId: string; secret: string }) {
  return formatOutcome(await user.sendRequest(ASSIGNMENT_ROUTES.checkIn, { body }));
}

export async function listStatuses({ coordinator }: TestMinistry, slot: Resource) {
  const { assignments } = await callResource(coordinator, 'getSlot', slot);
  return assignments.map(({ status, declineReasonCode }) =>
    declineReasonCode ? `${status}:${declineReasonCode}` : status,
  );
}

export async function listAssignmentIds(user: ApiUser, view: AssignmentView) {
  return getIds((await user.callRoute(ASSIGNMENT_ROUTES.listAssignments, { query: { view } })).items);
}

export async function listNotices(user: ApiUser, kind?: NoticeKind) {
  const { items } = await user.callRoute(NOTICE_ROUTES.listNotices, { query: { limit: 200 } });
  return items.filter((notice) => notice.kind === (kind ?? notice.kind));
}

export function countNotices(users: ApiUser[], kind: NoticeKind) {
  return Promise.all(users.map(async (user) => (await listNotices(user, kind)).length));
}

export async function listReminderTimes(user: ApiUser) {
  return (await user.callRoute(REMINDER_ROUTES.listReminders)).items.map(({ remindAt }) => remindAt);
}

/** Follows `nextCursor` through pages of two items. */
export async function listAllPages<Item = Resource>(
  user: ApiUser,
  route: RouteDefinition,
  request: ApiRequest = {},
) {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const response = await user.sendRequest(route, {
      ...request,
      query: { ...request.query, limit: 2, cursor },
    });
    const page = readResponse(route, response) as unknown as Page<Item>;
    expect(page.items.length).toBeLessThanOrEqual(2);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export function getIds(resources: Resource[]) {
  return resources.map(({ id }) => id);
}

export function setModules(parish: TestParish, modules: Partial<Modules>) {
  return callResource(parish.admin, 'updateParish', parish, { body: { modules } });
}

export function removeMember(ministry: TestMinistry, member: ApiUser, actor = ministry.coordinator) {
  return callResource(actor, 'removeMinistryMember', ministry, { params: { userId: member.id } });
}

export function postAnnouncement(
  { id, parish, coordinator }: TestMinistry,
  title = 'Rehearsal',
  sendPush = true,
) {
  return coordinator.callRoute(NOTICE_ROUTES.postNotice, {
    body: { parishId: parish.id, ministryId: id, title, body: 'In the hall.', sendPush },
  });
}

/** Registers the user's device. `listSentTitles` returns what the push sender has sent to it. */
export async function registerDevice({ pushSender }: TestServer, user: ApiUser) {
  const { token } = await user.callRoute(PUSH_ROUTES.registerPushToken);
  return {
    token,
    listSentTitles: () =>
      pushSender.messages.filter((message) => message.token === token).map(({ title }) => title),
  };
}
