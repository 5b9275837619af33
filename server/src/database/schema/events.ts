import { EVENT_TYPES } from '@lucerna/contract';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import {
  createIdColumn,
  createInstantColumn,
  createOwnerColumn,
  createSparseIndex,
  createWeakReferenceColumn,
} from './columns';
import { communities, parishes } from './parishes';

export const events = pgTable(
  'events',
  {
    id: createIdColumn(),
    parishId: createOwnerColumn(() => parishes.id).notNull(),
    communityId: createWeakReferenceColumn(() => communities.id),
    seriesId: uuid(),
    type: text({ enum: EVENT_TYPES }).notNull(),
    title: text().notNull(),
    description: text().notNull().default(''),
    place: text().notNull().default(''),
    startsAt: createInstantColumn().notNull(),
    endsAt: createInstantColumn().notNull(),
  },
  (table) => [
    index('events_parish_start_index').on(table.parishId, table.startsAt, table.id),
    createSparseIndex('events_community_index', table.communityId),
  ],
);
