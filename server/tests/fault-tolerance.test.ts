import {
  addLocalDays,
  ASSIGNMENT_ROUTES,
  getDatePart,
  HOUR_MS,
  NOTICE_ROUTES,
  PUSH_ROUTES,
  type RouteDefinition,
  SLOT_ROUTES,
} from '@lucerna/contract';
import { expect, test, vi } from 'vitest';

import { type ApiRequest, type ApiUser, sendApiRequest } from '../../dev/server/api-client';
import { createAuthHeaders } from './support/auth-requests';
import { createUpcomingInterval } from './support/parish-content';
import {
  POLL_OPTIONS,
  startFixtureServer,
  startServerProcess,
  terminateProcessConnections,
} from './support/production-process';
import {
  createTestMinistry,
  createTestParish,
  createVolunteer,
  seedSlot,
  type TestMinistry,
} from './support/test-server';

const KILL_COUNT = 20;
const VOLUNTEER_COUNT = 8;
const SLOT_CAPACITY = 3;

/** Clients that repeat a request until a process answers it, and record each acknowledged write. */
function createLoadGenerator(ministry: TestMinistry, volunteers: ApiUser[], slotIds: string[]) {
  const counts = { sent: 0, answered: 0, interrupted: 0, unavailable: 0, slotFull: 0 };
  /** The acknowledged actions in order, keyed by `userId slotId`. */
  const actionsByAssignment: Record<string, string[]> = {};
  const noticeTitles: string[] = [];
  let baseUrls: string[] = [];

  async function sendUntilAnswered(user: ApiUser, route: RouteDefinition, request: ApiRequest = {}) {
    const headers = { ...createAuthHeaders(user.tokens), ...request.headers };
    return vi.waitUntil(async () => {
      const baseUrl = String(baseUrls[counts.sent++ % baseUrls.length]);
      const response = await sendApiRequest(baseUrl, route, { ...request, headers }).catch(() => null);
      const outcome = !response ? 'interrupted' : response.status === 503 ? 'unavailable' : 'answered';
      counts[outcome] += 1;
      return outcome === 'answered' && response;
    }, POLL_OPTIONS);
  }

  async function takeAndDecline(volunteer: ApiUser, slotId: string, isRunning: () => boolean) {
    const recordAction = (action: string) =>
      (actionsByAssignment[`${volunteer.id} ${slotId}`] ??= []).push(action);
    const taken = await sendUntilAnswered(volunteer, ASSIGNMENT_ROUTES.takeSlot, { params: { id: slotId } });
    if (taken.status !== 200) {
      expect(taken).toEqual({ status: 409, body: { error: 'No places left' } });
      counts.slotFull += 1;
      return;
    }
    if (actionsByAssignment[`${volunteer.id} ${slotId}`]?.at(-1) !== 'take') recordAction('take');
    const { id } = taken.body as { id: string };
    expect((await sendUntilAnswered(volunteer, ASSIGNMENT_ROUTES.listAssignments)).body).toMatchObject({
      items: expect.arrayContaining([expect.objectContaining({ id })]),
    });
    if (!isRunning()) return;

    const declined = await sendUntilAnswered(volunteer, ASSIGNMENT_ROUTES.declineAssignment, {
      params: { id },
    });
    expect(declined.status).toBe(200);
    recordAction('decline');
  }

  async function postNotice() {
    const title = `Notice ${noticeTitles.length}`;
    const response = await sendUntilAnswered(ministry.coordinator, NOTICE_ROUTES.postNotice, {
      headers: { 'idempotency-key': title },
      body: {
        parishId: ministry.parish.id,
        ministryId: ministry.id,
        title,
        body: 'Rehearsal',
        sendPush: true,
      },
    });
    expect(response.status).toBe(200);
    noticeTitles.push(title);
    return title;
  }

  /** Generates load until `operation` resolves. */
  async function runUnderLoad(operation: () => Promise<void>) {
    let isRunning = true;
    const repeatAction = async (action: (iteration: number) => Promise<unknown>) => {
      for (let iteration = 0; isRunning; iteration += 1) await action(iteration);
    };
    await Promise.all([
      operation().finally(() => (isRunning = false)),
      repeatAction(postNotice),
      ...volunteers.map((volunteer) =>
        repeatAction((iteration) =>
          takeAndDecline(volunteer, String(slotIds[iteration % slotIds.length]), () => isRunning),
        ),
      ),
    ]);
  }

  async function waitForAnswers(answerCount: number) {
    const targetCount = counts.answered + answerCount;
    await vi.waitUntil(() => counts.answered >= targetCount, POLL_OPTIONS);
  }

  const setBaseUrls = (...urls: string[]) => (baseUrls = urls);
  return { counts, actionsByAssignment, noticeTitles, setBaseUrls, postNotice, runUnderLoad, waitForAnswers };
}

test(
  'SIGKILL and terminated connections under load lose and duplicate nothing',
  { timeout: 600_000 },
  async () => {
    const { server, settings } = await startFixtureServer();
    const selectRows = async (text: string, ...values: unknown[]) =>
      (await server.database.$client.query({ text, values, rowMode: 'array' })).rows;

    const ministry = await createTestMinistry(await createTestParish(server));
    const volunteers = await Promise.all(
      Array.from({ length: VOLUNTEER_COUNT }, () => createVolunteer(ministry)),
    );
    for (const volunteer of volunteers) await volunteer.callRoute(PUSH_ROUTES.registerPushToken);
    const interval = createUpcomingInterval();
    const repeatWeeklyUntil = addLocalDays(getDatePart(interval.localStartsAt), 7);
    await seedSlot(ministry, { ...interval, repeatWeeklyUntil, places: SLOT_CAPACITY });
    const slots = await ministry.coordinator.callRoute(SLOT_ROUTES.listSlots, {
      query: { ministryId: ministry.id },
    });
    const load = createLoadGenerator(
      ministry,
      volunteers,
      slots.items.map(({ id }) => id),
    );

    const survivingProcess = await startServerProcess(settings);
    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
      const killedProcess = await startServerProcess(settings);
      load.setBaseUrls(survivingProcess.baseUrl, killedProcess.baseUrl);
      await load.runUnderLoad(async () => {
        await load.waitForAnswers(20 + killIndex);
        // The freed port can be assigned to another test's server.
        load.setBaseUrls(survivingProcess.baseUrl);
        expect(await killedProcess.stopProcess('SIGKILL')).toBeNull();
        if (killIndex % 2 === 1)
          expect(await terminateProcessConnections(server.database)).toBeGreaterThan(0);
        await load.waitForAnswers(20);
      });
    }
    expect(Object.entries(load.counts).filter(([, count]) => count === 0)).toEqual([]);

    const storedActions = await selectRows(`
    select a.user_id || ' ' || a.slot_id, array_agg(h.action order by h.id)
    from assignments a join assignment_history h on h.assignment_id = a.id group by a.id`);
    expect(Object.fromEntries(storedActions)).toEqual(load.actionsByAssignment);

    const peakOccupiedCounts = await selectRows(`
    select max(occupied_count)::int from (
      select sum(case h.action when 'take' then 1 else -1 end) over (partition by a.slot_id order by h.id)
      from assignments a join assignment_history h on h.assignment_id = a.id
    ) running (occupied_count)`);
    expect(peakOccupiedCounts).toEqual([[SLOT_CAPACITY]]);

    const declines = Object.values(load.actionsByAssignment)
      .flat()
      .filter((action) => action === 'decline');
    expect(await selectRows(`select from notices where kind = 'declined'`)).toHaveLength(declines.length);
    const storedTitles = await selectRows(
      `select title from notices where kind = 'announcement' order by sequence_number`,
    );
    expect(storedTitles.flat()).toEqual(load.noticeTitles);

    // Only the surviving process runs a worker, so this delivery shows that its worker has recovered.
    const lastTitle = await load.postNotice();
    await expect
      .poll(() => selectRows('select from push_messages where title = $1', lastTitle), { timeout: 120_000 })
      .toHaveLength(VOLUNTEER_COUNT);
    expect(await survivingProcess.stopProcess('SIGTERM')).toBe(0);

    // An interrupted delivery is due again after a delay.
    server.clock.setCurrentTime(Date.now() + HOUR_MS);
    await server.runJobs();
    const messageCounts = await selectRows(
      `select title, count(*)::int from push_messages where title like 'Notice %' group by title`,
    );
    expect(Object.fromEntries(messageCounts)).toEqual(
      Object.fromEntries(load.noticeTitles.map((title) => [title, VOLUNTEER_COUNT])),
    );
  },
);
