import type { NotifyPrefs } from '@lucerna/contract';
import { sql } from 'drizzle-orm';
import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { createIdColumn, createInstantColumn } from './columns';

export const users = pgTable('users', {
  id: createIdColumn(),
  email: text().notNull().unique(),
  /** Null until an administrator created by the CLI opens their password link. */
  passwordHash: text(),
  displayName: text().notNull(),
  searchName: text()
    .notNull()
    .generatedAlwaysAs(sql`normalize_search_text(display_name)`),
  phone: text(),
  notifyPrefs: jsonb().$type<NotifyPrefs>().notNull().default({ rosters: true, events: true, notices: true }),
  createdAt: createInstantColumn().notNull(),
});
