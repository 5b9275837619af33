import { ApiError, createFieldError, MINUTE_MS } from '@lucerna/contract';
import { hash, verify } from '@node-rs/argon2';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { users } from '../../database/schema/accounts';
import { passwordAttempts, sessions, singleUseTokens } from '../../database/schema/auth';
import { defineStatement, requireRow } from '../../database/statement';
import { runTransaction } from '../../database/transaction';
import type { SessionContext } from '../../http/endpoint';
import { hashText } from '../../secrets';

const ATTEMPT_WINDOW_MS = 15 * MINUTE_MS;
const MAX_ATTEMPTS_PER_ADDRESS = 10;
const MAX_ATTEMPTS_PER_ACCOUNT = 100;

interface PasswordAttempt {
  email: string;
  password: string;
  clientAddress: string;
}

const incrementAttemptCount = defineStatement<{ keyHash: string; expiresAt: Date }, { attemptCount: number }>(
  ({ keyHash, expiresAt, now }) => sql`
    insert into password_attempts as stored (key_hash, attempt_count, expires_at)
    values (${keyHash}, 1, ${expiresAt})
    on conflict (key_hash) do update set
      attempt_count = case when stored.expires_at > ${now} then stored.attempt_count + 1 else 1 end,
      expires_at = case when stored.expires_at > ${now} then stored.expires_at else excluded.expires_at end
    returning attempt_count as "attemptCount"`,
);

/** The library's defaults are argon2id with 19 MiB of memory and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Attempts are limited per account, so a shared address does not lock out other users. */
async function verifyCredentials(
  context: OperationContext,
  { email, password, clientAddress }: PasswordAttempt,
): Promise<{ userId: string; passwordHash: string }> {
  const { database, now } = context;
  const [user] = await database
    .select({ id: users.id, passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email));

  // The key includes the hash, so setting a new password ends a lockout.
  const accountKey = `${email} ${user?.passwordHash ?? ''}`;
  const limits = [
    { keyHash: hashText(`${accountKey} ${clientAddress}`), maxCount: MAX_ATTEMPTS_PER_ADDRESS },
    { keyHash: hashText(accountKey), maxCount: MAX_ATTEMPTS_PER_ACCOUNT },
  ];
  // Count before verifying, so that concurrent attempts cannot exceed the limit.
  for (const { keyHash, maxCount } of limits) {
    const expiresAt = new Date(now.getTime() + ATTEMPT_WINDOW_MS);
    const { attemptCount } = requireRow(await incrementAttemptCount(context, { keyHash, expiresAt }));
    if (attemptCount > maxCount) throw new ApiError('tooManyRequests');
  }

  if (!user?.passwordHash || !(await verify(user.passwordHash, password)))
    throw new ApiError('wrongCredentials');
  await database.delete(passwordAttempts).where(
    inArray(
      passwordAttempts.keyHash,
      limits.map(({ keyHash }) => keyHash),
    ),
  );
  return { userId: user.id, passwordHash: user.passwordHash };
}

/** Verifies `attempt`, then runs `operation` under the user's row lock, unless the password changed in between. */
export async function runWithPassword<Context extends OperationContext, Result>(
  context: Context,
  attempt: PasswordAttempt,
  operation: (transaction: Context, userId: string) => Promise<Result>,
): Promise<Result> {
  const { userId, passwordHash } = await verifyCredentials(context, attempt);
  return runTransaction(context, async (transaction) => {
    const rows = await transaction.database
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), eq(users.passwordHash, passwordHash)))
      .for('no key update');
    if (rows.length === 0) throw new ApiError('wrongCredentials');
    return operation(transaction, userId);
  });
}

/** Stores the password, and revokes the user's single-use tokens and every session but `retainedSessionId`. */
export async function setPassword(
  context: OperationContext,
  userId: string,
  password: string,
  retainedSessionId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await runTransaction(context, async ({ database }) => {
    await database.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await database.delete(singleUseTokens).where(eq(singleUseTokens.userId, userId));
    await database
      .delete(sessions)
      .where(
        and(eq(sessions.userId, userId), retainedSessionId ? ne(sessions.id, retainedSessionId) : undefined),
      );
  });
}

export async function changePassword(
  context: SessionContext,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
  clientAddress: string,
): Promise<void> {
  const { database, userId, sessionId } = context;
  const { email } = requireRow(
    await database.select({ email: users.email }).from(users).where(eq(users.id, userId)),
  );
  try {
    await runWithPassword(context, { email, password: currentPassword, clientAddress }, (transaction) =>
      setPassword(transaction, userId, newPassword, sessionId),
    );
  } catch (error) {
    const isMismatch = error instanceof ApiError && error.code === 'wrongCredentials';
    throw isMismatch ? createFieldError('currentPassword', 'This is not your current password') : error;
  }
}
