import { json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { createInstantColumn, createOwnerColumn } from './columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: createOwnerColumn(() => users.id).notNull(),
    keyHash: text().notNull(),
    requestHash: text().notNull(),
    response: json(),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.keyHash] })],
);

/** The position of a job that iterates over a table in batches. */
export const jobCursors = pgTable('job_cursors', { jobName: text().primaryKey(), lastId: uuid() });
