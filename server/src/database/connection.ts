import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { OperatorError } from '../operator-error';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

export type Database<Client = pg.Pool | pg.PoolClient> = NodePgDatabase & { $client: Client };
export type PooledDatabase = Database<pg.Pool>;

export function wrapClient<Client extends pg.Pool | pg.PoolClient>(client: Client): Database<Client> {
  return Object.assign(drizzle({ client, casing: 'snake_case' }), { $client: client });
}

// A lost connection also rejects its pending query, and the pool replaces it. An `error` event
// with no listener would terminate the process.
function ignoreConnectionError(): void {}

/** Opens a pool and verifies that the server accepts a connection. */
export async function connectDatabase(databaseUrl: string): Promise<PooledDatabase> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    pipeline: true,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || String(code)}`, {
      cause: error,
    });
  }
  return wrapClient(pool);
}
