import { boolean, customType, date, index, pgTable, text, unique } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import {
  createIdColumn,
  createInstantColumn,
  createOwnerColumn,
  createSparseIndex,
  createWeakReferenceColumn,
} from './columns';
import { parishes } from './parishes';

const createByteaColumn = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const media = pgTable(
  'media',
  {
    key: createIdColumn(),
    content: createByteaColumn().notNull(),
    /** Null while a campaign uses the image. */
    expiresAt: createInstantColumn(),
  },
  (table) => [createSparseIndex('media_expiry_index', table.expiresAt)],
);

export const campaigns = pgTable(
  'campaigns',
  {
    id: createIdColumn(),
    parishId: createOwnerColumn(() => parishes.id).notNull(),
    title: text().notNull(),
    description: text().notNull().default(''),
    goalText: text().notNull().default(''),
    imageKey: createWeakReferenceColumn(() => media.key),
    startsOn: date().notNull(),
    endsOn: date(),
    active: boolean().notNull().default(true),
    coordinatorId: createWeakReferenceColumn(() => users.id),
  },
  (table) => [
    index('campaigns_parish_start_index').on(table.parishId, table.startsOn, table.id),
    createSparseIndex('campaigns_coordinator_index', table.coordinatorId),
  ],
);

export const campaignInterests = pgTable(
  'campaign_interests',
  {
    id: createIdColumn(),
    campaignId: createOwnerColumn(() => campaigns.id).notNull(),
    userId: createOwnerColumn(() => users.id).notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    unique('campaign_interests_user_campaign_unique').on(table.userId, table.campaignId),
    index('campaign_interests_campaign_index').on(table.campaignId, table.createdAt),
  ],
);
