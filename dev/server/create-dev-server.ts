import { CHECKIN_LEAD_MS, formatCheckinCode } from '@lucerna/contract';
import { createOutboxPushSender } from '@lucerna/server/api/push/outbox';
import type { ServerConfig } from '@lucerna/server/config';
import type { ServerDependencies } from '@lucerna/server/context';
import { createServer, type Server } from '@lucerna/server/create-server';
import type { Database } from '@lucerna/server/database/connection';
import { slots } from '@lucerna/server/database/schema/slots';
import { PUBLIC_ROUTE_OPTIONS } from '@lucerna/server/http/endpoint';
import { JOB_NAMES } from '@lucerna/server/jobs/job-runner';
import { and, gte, isNull, lte } from 'drizzle-orm';
import * as z from 'zod';

import { type AdjustableClock, createAdjustableClock } from './adjustable-clock';
import { createRecordingPushSender, type RecordingPushSender } from './recording-push-sender';

export interface DevServer extends Server, ServerDependencies {
  clock: AdjustableClock;
  pushSender: RecordingPushSender;
  /** Runs every scheduled job and the due push deliveries. */
  runJobs(): Promise<void>;
}

const clockBodySchema = z.object({ currentTime: z.iso.datetime({ offset: true }) });

/** The real server with an adjustable clock, a recording push sender and the /dev routes. */
export async function createDevServer(database: Database, config: ServerConfig): Promise<DevServer> {
  const clock = createAdjustableClock();
  const pushSender = createRecordingPushSender(createOutboxPushSender(database, clock));
  const dependencies = { database, clock, pushSender, config };
  const { app, jobRunner } = await createServer(dependencies);

  const runJobs = async (): Promise<void> => {
    for (const jobName of JOB_NAMES) await jobRunner.runJob(jobName);
  };

  app.put<{ Body: z.output<typeof clockBodySchema> }>(
    '/dev/clock',
    { ...PUBLIC_ROUTE_OPTIONS, schema: { hide: true, body: clockBodySchema } },
    ({ body }) => {
      clock.setCurrentTime(body.currentTime);
      return { currentTime: clock.getCurrentTime() };
    },
  );
  app.post('/dev/jobs/run', PUBLIC_ROUTE_OPTIONS, async () => {
    await runJobs();
    return { jobNames: JOB_NAMES };
  });
  app.get('/dev/push-messages', PUBLIC_ROUTE_OPTIONS, () => ({ items: pushSender.messages }));
  app.get('/dev/checkin-codes', PUBLIC_ROUTE_OPTIONS, async () => {
    const now = clock.getCurrentTime();
    const isOpen = and(
      lte(slots.startsAt, new Date(now.getTime() + CHECKIN_LEAD_MS)),
      gte(slots.endsAt, now),
    );
    const rows = await database
      .select()
      .from(slots)
      .where(and(isOpen, slots.checkinEnabled, isNull(slots.cancelledAt)));
    return {
      items: rows.map(({ id, title, qrSecret }) => ({
        title,
        payload: formatCheckinCode({ slotId: id, secret: qrSecret }),
      })),
    };
  });

  return { ...dependencies, app, jobRunner, runJobs };
}
