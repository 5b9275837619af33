import {
  addLocalDays,
  convertToLocalDateTime,
  countLocalDays,
  DAY_MS,
  EVENT_ROUTES,
  getDatePart,
  MINISTRY_ROUTES,
  NOTICE_ROUTES,
  type ParishDetail,
} from '@lucerna/contract';
import { getParish } from '@lucerna/server/api/parishes/parish-queries';
import type { ServerConfig } from '@lucerna/server/config';
import type { Database } from '@lucerna/server/database/connection';
import { runTransaction } from '@lucerna/server/database/transaction';

import { createDevServer } from '../create-dev-server';
import {
  ADMIN_NAME,
  DEMO_EVENTS,
  DEMO_MINISTRIES,
  LECTORS,
  PARISH_NOTICE,
  VOLUNTEER_NAME,
} from './demo-content';
import {
  createDemoSession,
  createWeeklyInput,
  type DateRange,
  type DemoSession,
  runOptionalStep,
} from './demo-session';
import { seedParishes } from './seed-parishes';
import { getCheckinSlotInterval, seedCheckinSlot, seedRosters } from './seed-rosters';

const PAST_DAY_COUNT = 21;
const FUTURE_DAY_COUNT = 35;

/** What earlier starts have created. It is stored in a table that only the dev database has. */
interface SeedState {
  parishId: string;
  lastSeededDate?: string;
  checkinSlotEndsAt?: number;
}

async function seedWeeks(session: DemoSession, parish: ParishDetail, range: DateRange): Promise<void> {
  for (const demoMinistry of DEMO_MINISTRIES)
    await runOptionalStep(() => seedRosters(session, parish, demoMinistry, range));
  await runOptionalStep(async () => {
    const admin = await session.getUser(ADMIN_NAME);
    for (const event of DEMO_EVENTS) {
      await admin.callRoute(EVENT_ROUTES.createEvent, {
        params: { id: parish.id },
        body: { ...event, ...createWeeklyInput(event, range, parish) },
      });
    }
  });
}

async function seedAnnouncements(session: DemoSession, parishId: string): Promise<void> {
  for (const displayName of [VOLUNTEER_NAME, LECTORS.coordinatorName]) {
    await (await session.getUser(displayName)).callRoute(NOTICE_ROUTES.markAllNoticesRead);
  }
  const admin = await session.getUser(ADMIN_NAME);
  await admin.callRoute(NOTICE_ROUTES.postNotice, { body: { ...PARISH_NOTICE, parishId, sendPush: false } });

  const { items } = await admin.callRoute(MINISTRY_ROUTES.listMinistries, { params: { id: parishId } });
  for (const { name, coordinatorName, notice } of DEMO_MINISTRIES) {
    const ministryId = items.find((ministry) => ministry.name === name)?.id;
    await (
      await session.getUser(coordinatorName)
    ).callRoute(NOTICE_ROUTES.postNotice, { body: { ...notice, parishId, ministryId, sendPush: false } });
  }
}

async function extendDemoData(session: DemoSession, storedState: SeedState | undefined): Promise<SeedState> {
  const { clock, database, jobRunner } = session.server;
  clock.setCurrentTime(Date.now() - (PAST_DAY_COUNT + 14) * DAY_MS);
  const state = storedState ?? { parishId: await seedParishes(session) };

  const parish = await getParish({ database, now: new Date() }, state.parishId);
  const today = getDatePart(convertToLocalDateTime(Date.now(), parish.utcOffsetMinutes));
  const firstOffset = Math.max(
    -PAST_DAY_COUNT,
    state.lastSeededDate ? countLocalDays(today, state.lastSeededDate) + 1 : -Infinity,
  );
  const range = {
    firstDate: addLocalDays(today, firstOffset),
    lastDate: addLocalDays(today, FUTURE_DAY_COUNT),
  };
  if (countLocalDays(range.firstDate, range.lastDate) >= 6) {
    await seedWeeks(session, parish, range);
    state.lastSeededDate = range.lastDate;
  }

  clock.setCurrentTime(Date.now());
  await jobRunner.runJob('close_ended_assignments');
  if (!storedState) await seedAnnouncements(session, parish.id);
  if ((state.checkinSlotEndsAt ?? 0) < Date.now()) {
    await runOptionalStep(() => seedCheckinSlot(session, parish));
    state.checkinSlotEndsAt = getCheckinSlotInterval().endsAt;
  }
  return state;
}

/**
 * Creates the demo through the real API, or adds the weeks that are missing since the last start.
 * Every request runs in one transaction, so an interrupted start leaves nothing behind.
 */
export function seedDemoData(pooledDatabase: Database, config: ServerConfig): Promise<void> {
  return runTransaction({ database: pooledDatabase }, async ({ database }) => {
    const client = database.$client;
    await client.query(
      'create table if not exists demo_seed (id int primary key, state json); lock table demo_seed',
    );
    const { rows } = await client.query<{ state: SeedState }>('select state from demo_seed');

    const server = await createDevServer(database, { ...config, logLevel: 'error' });
    await server.app.listen({ host: '127.0.0.1', port: 0 });
    try {
      const state = await extendDemoData(createDemoSession(server), rows[0]?.state);
      await client.query('insert into demo_seed values (1, $1) on conflict (id) do update set state = $1', [
        state,
      ]);
    } finally {
      await server.app.close();
    }
  });
}
