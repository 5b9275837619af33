import { MINISTRY_MEMBER_STATUSES } from '@lucerna/contract';
import { boolean, date, index, pgTable, text, unique } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { createIdColumn, createInstantColumn, createOwnerColumn, createWeakReferenceColumn } from './columns';
import { communities, parishes } from './parishes';

export const ministries = pgTable(
  'ministries',
  {
    id: createIdColumn(),
    parishId: createOwnerColumn(() => parishes.id).notNull(),
    communityId: createWeakReferenceColumn(() => communities.id),
    name: text().notNull(),
    description: text().notNull().default(''),
    autoApprove: boolean().notNull().default(false),
    lastVacancyNoticeOn: date(),
  },
  (table) => [index('ministries_parish_index').on(table.parishId)],
);

/** An `active` row implies an active parish membership, and `isCoordinator` implies `active`. */
export const ministryMembers = pgTable(
  'ministry_members',
  {
    id: createIdColumn(),
    ministryId: createOwnerColumn(() => ministries.id).notNull(),
    userId: createOwnerColumn(() => users.id).notNull(),
    status: text({ enum: MINISTRY_MEMBER_STATUSES }).notNull(),
    isCoordinator: boolean().notNull().default(false),
    /** Stays true after leaving, for the collaboration milestones. */
    wasActive: boolean().notNull().default(false),
    requestedAt: createInstantColumn().notNull(),
    decidedAt: createInstantColumn(),
  },
  (table) => [
    unique('ministry_members_user_ministry_unique').on(table.userId, table.ministryId),
    index('ministry_members_ministry_index').on(table.ministryId, table.status, table.isCoordinator),
  ],
);
