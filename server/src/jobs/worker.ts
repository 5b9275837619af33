import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';

import { JOB_NAMES, type JobRunner } from './job-runner';

const WORKER_CONCURRENCY = 3;
const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** graphile-worker enqueues each job once a minute, however many processes share the database. */
export function startWorker(
  databaseUrl: string,
  jobRunner: JobRunner,
  log: FastifyBaseLogger,
): Promise<Runner> {
  return run({
    connectionString: databaseUrl,
    maxPoolSize: WORKER_CONCURRENCY,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => log[LOG_METHODS[level]](message)),
    // The next minute's run repeats failed work. Catching also keeps query parameters out of the queue's error column.
    taskList: Object.fromEntries(
      JOB_NAMES.map((jobName) => [
        jobName,
        () =>
          jobRunner
            .runJob(jobName)
            .catch((error: unknown) => log.error({ err: error, jobName }, 'job failed')),
      ]),
    ),
    parsedCronItems: parseCronItems(
      JOB_NAMES.map((task) => ({ task, match: '* * * * *', options: { backfillPeriod: 0, jobKey: task } })),
    ),
  });
}
