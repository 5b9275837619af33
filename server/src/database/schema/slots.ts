import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import {
  createIdColumn,
  createInstantColumn,
  createOwnerColumn,
  createSparseIndex,
  createWeakReferenceColumn,
} from './columns';
import { ministries } from './ministries';
import { communities } from './parishes';

export const slots = pgTable(
  'slots',
  {
    id: createIdColumn(),
    ministryId: createOwnerColumn(() => ministries.id).notNull(),
    communityId: createWeakReferenceColumn(() => communities.id),
    seriesId: uuid(),
    title: text().notNull(),
    description: text().notNull().default(''),
    startsAt: createInstantColumn().notNull(),
    endsAt: createInstantColumn().notNull(),
    places: integer().notNull(),
    checkinEnabled: boolean().notNull(),
    qrSecret: text().notNull(),
    cancelledAt: createInstantColumn(),
    createdBy: createWeakReferenceColumn(() => users.id),
  },
  (table) => [
    unique('slots_id_end_unique').on(table.id, table.endsAt),
    index('slots_ministry_start_index').on(table.ministryId, table.startsAt, table.id),
    createSparseIndex('slots_community_index', table.communityId),
    createSparseIndex('slots_creator_index', table.createdBy),
    check('slots_interval_check', sql`${table.startsAt} < ${table.endsAt}`),
  ],
);
