import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { createIdColumn, createInstantColumn, createOwnerColumn } from './columns';
import { parishes } from './parishes';

/** One token family, which is one signed-in device. Revoking it deletes the row. */
export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(() => users.id).notNull(),
    /** The generation of the newest refresh token. */
    generation: integer().notNull(),
    pushToken: text().unique('sessions_push_token_unique'),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [
    index('sessions_user_index').on(table.userId),
    index('sessions_expiry_index').on(table.expiresAt),
  ],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: createOwnerColumn(() => sessions.id).notNull(),
    generation: integer().notNull(),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [
    index('refresh_tokens_session_index').on(table.sessionId, table.generation),
    index('refresh_tokens_expiry_index').on(table.expiresAt),
  ],
);

export const singleUseTokens = pgTable('single_use_tokens', {
  tokenHash: text().primaryKey(),
  purpose: text({ enum: ['sign_in', 'set_password'] }).notNull(),
  userId: createOwnerColumn(() => users.id).notNull(),
  /** Set if an administrator of this parish issued the token. */
  issuerParishId: createOwnerColumn(() => parishes.id),
  expiresAt: createInstantColumn().notNull(),
});

export const passwordAttempts = pgTable('password_attempts', {
  keyHash: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: createInstantColumn().notNull(),
});
