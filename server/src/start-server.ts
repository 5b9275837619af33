import type { ServerConfig } from './config';
import type { Server } from './create-server';
import { isConnectionError } from './database/errors';
import { startWorker } from './jobs/worker';
import { exitWithError, OperatorError } from './operator-error';

const SHUTDOWN_TIMEOUT_MS = 30_000;

/** Starts listening and running jobs. The returned function waits for active requests and jobs to finish. */
export async function startServer(
  { app, jobRunner }: Server,
  { host, port, databaseUrl }: ServerConfig,
): Promise<() => Promise<void>> {
  // graphile-worker does not await the query that completes a job. If its connection is lost, the job
  // stays in the queue and runs again, which is harmless.
  process.on('unhandledRejection', (error) => {
    if (!isConnectionError(error)) throw error;
    app.log.error({ err: error }, 'database connection lost');
  });

  await app.ready();
  const worker = await startWorker(databaseUrl, jobRunner, app.log);
  try {
    await app.listen({ host, port });
  } catch (error) {
    await worker.stop();
    throw new OperatorError(`Cannot listen on HOST=${host} PORT=${port}: ${(error as Error).message}`);
  }

  return async () => {
    await Promise.all([app.close(), worker.stop()]);
  };
}

/** Calls `releaseResources` once on SIGINT or SIGTERM, then exits. */
export function handleShutdownSignals(releaseResources: () => Promise<void>): void {
  let shutdown: Promise<never> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // npm forwards a terminal's SIGINT, so the same signal can arrive twice.
    process.on(signal, () => {
      setTimeout(
        () => exitWithError(new OperatorError(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`)),
        SHUTDOWN_TIMEOUT_MS,
      );
      shutdown ??= releaseResources().then(() => process.exit(0), exitWithError);
    });
  }
}
