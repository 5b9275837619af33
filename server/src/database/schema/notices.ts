import { NOTICE_KINDS } from '@lucerna/contract';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import {
  createIdColumn,
  createInstantColumn,
  createOwnerColumn,
  createSparseIndex,
  createWeakReferenceColumn,
} from './columns';
import { ministries } from './ministries';
import { parishes } from './parishes';

export const notices = pgTable(
  'notices',
  {
    id: createIdColumn(),
    /** Orders notices that have the same `sentAt`. */
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    parishId: createOwnerColumn(() => parishes.id).notNull(),
    ministryId: createOwnerColumn(() => ministries.id),
    recipientId: createOwnerColumn(() => users.id),
    audienceId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(recipient_id, ministry_id, parish_id)`),
    /** The author, or the user whose action caused the notice. Their name is filled in on read. */
    actorId: createWeakReferenceColumn(() => users.id),
    title: text().notNull(),
    body: text().notNull(),
    link: text(),
    sendPush: boolean().notNull(),
    sentAt: createInstantColumn().notNull(),
  },
  (table) => [
    index('notices_audience_index').on(table.audienceId, table.sentAt, table.sequenceNumber),
    createSparseIndex('notices_ministry_index', table.ministryId),
    createSparseIndex('notices_recipient_index', table.recipientId),
    createSparseIndex('notices_actor_index', table.actorId),
  ],
);

export const noticeReads = pgTable(
  'notice_reads',
  {
    noticeId: createOwnerColumn(() => notices.id).notNull(),
    userId: createOwnerColumn(() => users.id).notNull(),
    readAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.noticeId] }),
    index('notice_reads_notice_index').on(table.noticeId),
  ],
);
