import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';

import { resolveServerPath } from '../server-path';
import { type PooledDatabase, wrapClient } from './connection';

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase({ $client: pool }: PooledDatabase): Promise<void> {
  const client = await pool.connect();
  try {
    // A migration can read whole tables, which the pool's planner settings do not suit.
    await client.query('reset all');
    await client.query(`select pg_advisory_lock(hashtext('lucerna_migrations'))`);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    await migrate(wrapClient(client), { migrationsFolder: resolveServerPath('migrations') });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
