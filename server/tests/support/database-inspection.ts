import { vi } from 'vitest';

import type { PooledDatabase } from '../../src/database/connection';
import { POLL_OPTIONS } from './production-process';

/** Every row of every table, the job queue's included, as `schema.table (values)`. */
export async function listAllRows({ $client: pool }: PooledDatabase) {
  const { rows: tables } = await pool.query<{ name: string }>(
    `select format('%I.%I', schemaname, relname) as name from pg_stat_user_tables`,
  );
  const selects = tables.map(({ name }) => `select '${name} ' || record::text as text from ${name} record`);
  const { rows } = await pool.query<{ text: string }>(`${selects.join(' union all ')} order by text`);
  return rows.map(({ text }) => text);
}

/** Runs `statement` in a transaction that stays open, and so holds its locks, until `operation` resolves. */
export async function holdLocks<Result>(
  { $client: pool }: PooledDatabase,
  statement: { text: string; values?: unknown[] },
  operation: () => Promise<Result>,
) {
  const client = await pool.connect();
  try {
    await client.query('begin');
    await client.query(statement);
    return await operation();
  } finally {
    await client.query('commit');
    client.release();
  }
}

export async function waitForBlockedQuery({ $client: pool }: PooledDatabase) {
  const query = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await pool.query(query)).rowCount, POLL_OPTIONS);
}
