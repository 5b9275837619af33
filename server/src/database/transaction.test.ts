import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/testing/test-server';
import type { OperationContext } from '../context';
import { isConnectionError } from './errors';
import { defineStatement } from './statement';
import { runTransaction } from './transaction';

const { database, dropDatabase } = await createTemporaryDatabase();
const context: OperationContext = { database, now: new Date() };
await database.$client.query('create table entries (id int primary key)');
beforeEach(async () => void (await database.$client.query('delete from entries')));
afterAll(dropDatabase);

const insertEntry = defineStatement<{ id: number }>(({ id }) => sql`insert into entries values (${id})`);
const selectEntries = defineStatement<object, { id: number }>(() => sql`select id from entries order by id`);
const terminateConnection = defineStatement(() => sql`select pg_terminate_backend(pg_backend_pid())`);

test('a lost connection rejects every pipelined statement, and the pool replaces it', async () => {
  let results: PromiseSettledResult<unknown>[] = [];
  const commit = runTransaction(context, async (transaction) => {
    results = await Promise.allSettled([
      insertEntry(transaction, { id: 1 }),
      terminateConnection(transaction, {}),
      insertEntry(transaction, { id: 2 }),
      selectEntries(transaction, {}),
    ]);
  });

  await expect(commit).rejects.toSatisfy(isConnectionError);
  expect(results.map((result) => result.status === 'rejected' && isConnectionError(result.reason))).toEqual([
    false,
    true,
    true,
    true,
  ]);
  await runTransaction(context, (transaction) => insertEntry(transaction, { id: 3 }));
  expect(await selectEntries(context, {})).toEqual([{ id: 3 }]);
});

test('a statement that was first pipelined behind a failure still runs on that connection', async () => {
  const countEntries = defineStatement<object, { count: number }>(
    () => sql`select count(*)::int from entries`,
  );
  const commit = runTransaction(context, (transaction) =>
    Promise.all([
      insertEntry(transaction, { id: 1 }),
      insertEntry(transaction, { id: 1 }),
      countEntries(transaction, {}),
    ]),
  );

  await expect(commit).rejects.toMatchObject({ code: '23505' });
  expect(database.$client.totalCount).toBe(1);
  expect(await countEntries(context, {})).toEqual([{ count: 0 }]);
});

test('a transaction that PostgreSQL aborted is not reported as committed', async () => {
  const commit = runTransaction(context, async (transaction) => {
    await insertEntry(transaction, { id: 1 });
    await insertEntry(transaction, { id: 1 }).catch(() => null);
  });

  await expect(commit).rejects.toThrow('COMMIT returned ROLLBACK');
  expect(await selectEntries(context, {})).toEqual([]);
});
