import type { Modules } from '@lucerna/contract';
import { sql } from 'drizzle-orm';
import { boolean, date, doublePrecision, index, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import {
  createIdColumn,
  createInstantColumn,
  createOwnerColumn,
  createSparseIndex,
  createWeakReferenceColumn,
} from './columns';

export const parishes = pgTable('parishes', {
  id: createIdColumn(),
  name: text().notNull(),
  city: text().notNull(),
  /** Holds both "st" and "saint" where the name has either. */
  searchText: text()
    .notNull()
    .generatedAlwaysAs(
      sql`regexp_replace(normalize_search_text(name || ' ' || city), '\\m(st|saint)\\M', 'saint st', 'g')`,
    ),
  lat: doublePrecision(),
  lng: doublePrecision(),
  timeZone: text().notNull(),
  modules: jsonb().$type<Modules>().notNull(),
  lastDigestOn: date(),
  createdAt: createInstantColumn().notNull(),
});

export const communities = pgTable(
  'communities',
  {
    id: createIdColumn(),
    parishId: createOwnerColumn(() => parishes.id).notNull(),
    name: text().notNull(),
    address: text(),
  },
  (table) => [index('communities_parish_index').on(table.parishId)],
);

export const memberships = pgTable(
  'memberships',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(() => users.id).notNull(),
    parishId: createOwnerColumn(() => parishes.id).notNull(),
    communityId: createWeakReferenceColumn(() => communities.id),
    isAdmin: boolean().notNull().default(false),
    status: text({ enum: ['active', 'left'] }).notNull(),
    joinedAt: createInstantColumn().notNull(),
  },
  (table) => [
    unique('memberships_user_parish_unique').on(table.userId, table.parishId),
    index('memberships_parish_index').on(table.parishId, table.isAdmin),
    createSparseIndex('memberships_community_index', table.communityId),
  ],
);
