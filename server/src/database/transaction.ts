import pg from 'pg';

import { type Database, wrapClient } from './connection';
import { getSqlState, SQLSTATE } from './errors';

const MAX_ATTEMPT_COUNT = 3;
// A foreign key fails when a row that the transaction read, such as a notice's recipient, is deleted
// concurrently. The next attempt no longer reads that row.
const RETRYABLE_SQLSTATES: readonly unknown[] = [SQLSTATE.deadlockDetected, SQLSTATE.foreignKeyViolation];

const databasesByClient = new WeakMap<pg.PoolClient, Database>();

/**
 * Runs `operation` in a READ COMMITTED transaction, or in the current one if `context` has one.
 * `operation` can run more than once, so it must have no effect outside the database.
 */
export async function runTransaction<Context extends { database: Database }, Result>(
  context: Context,
  operation: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  const pool = context.database.$client;
  if (!(pool instanceof pg.Pool)) return operation(context);

  for (let attemptCount = 1; ; attemptCount += 1) {
    const client = await pool.connect();
    const database = databasesByClient.get(client) ?? wrapClient(client);
    databasesByClient.set(client, database);
    try {
      await client.query('begin');
      const result = await operation({ ...context, database });
      const { command } = await client.query('commit');
      if (command !== 'COMMIT')
        throw new Error(`COMMIT returned ${command}: operation ignored a failed statement`);
      client.release();
      return result;
    } catch (error) {
      await client.query('rollback').then(
        () => client.release(),
        () => client.release(true),
      );
      if (attemptCount === MAX_ATTEMPT_COUNT || !RETRYABLE_SQLSTATES.includes(getSqlState(error)))
        throw error;
    }
  }
}
