import { lte } from 'drizzle-orm';

import type { OperationContext } from '../context';
import { passwordAttempts, refreshTokens, sessions, singleUseTokens } from '../database/schema/auth';
import { media } from '../database/schema/campaigns';
import { idempotencyKeys } from '../database/schema/infrastructure';
import { pushMessages, pushThrottles } from '../database/schema/push';

const EXPIRING_TABLES = [
  pushMessages,
  pushThrottles,
  refreshTokens,
  sessions,
  singleUseTokens,
  passwordAttempts,
  idempotencyKeys,
  media,
];

export async function deleteExpiredRecords({ database, now }: OperationContext): Promise<void> {
  for (const table of EXPIRING_TABLES) await database.delete(table).where(lte(table.expiresAt, now));
}
