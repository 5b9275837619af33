import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { createInstantColumn, createOwnerColumn } from './columns';

export const userMilestones = pgTable(
  'user_milestones',
  {
    userId: createOwnerColumn(() => users.id).notNull(),
    /** The id of an entry in the contract's `MILESTONES`. */
    milestoneId: text().notNull(),
    earnedAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.milestoneId] })],
);
