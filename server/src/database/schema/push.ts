import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { sessions } from './auth';
import { createIdColumn, createInstantColumn, createOwnerColumn, createSparseIndex } from './columns';
import { notices } from './notices';

/** Work for the `deliver_pushes` job. A row is deleted only after its sends have been attempted. */
export const pushDeliveries = pgTable(
  'push_deliveries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    noticeId: createOwnerColumn(() => notices.id).notNull(),
    /** The one device to retry, or null for every device of the notice's audience. */
    pushToken: text(),
    reminderId: uuid(),
    retryCount: integer().notNull().default(0),
    dueAt: createInstantColumn().notNull(),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [
    index('push_deliveries_due_index').on(table.dueAt, table.id),
    index('push_deliveries_notice_index').on(table.noticeId),
  ],
);

/** The notice that used up a user's push allowance for one notice kind. */
export const pushThrottles = pgTable(
  'push_throttles',
  {
    userId: createOwnerColumn(() => users.id).notNull(),
    kind: text().notNull(),
    noticeId: uuid().notNull(),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind] })],
);

/** The per-device outbox. An acknowledged row stays until it expires, so that a repeated send is ignored. */
export const pushMessages = pgTable(
  'push_messages',
  {
    id: createIdColumn(),
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    sessionId: createOwnerColumn(() => sessions.id).notNull(),
    noticeId: createOwnerColumn(() => notices.id),
    /** The user whose name the text contains. Deleting that account deletes the message. */
    mentionedUserId: createOwnerColumn(() => users.id),
    reminderId: uuid(),
    title: text().notNull(),
    body: text().notNull(),
    link: text(),
    isAcknowledged: boolean().notNull().default(false),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [
    unique('push_messages_notice_session_unique').on(table.noticeId, table.sessionId),
    index('push_messages_session_index').on(table.sessionId),
    index('push_messages_expiry_index').on(table.expiresAt),
    createSparseIndex('push_messages_mentioned_user_index', table.mentionedUserId),
  ],
);
