import { randomUUID } from 'node:crypto';

import { ApiError, DAY_MS, type TokenPair } from '@lucerna/contract';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { refreshTokens, sessions } from '../../database/schema/auth';
import { runTransaction } from '../../database/transaction';
import type { Identity } from '../../http/access-tokens';
import type { PublicContext } from '../../http/endpoint';
import { generateSecret, hashText } from '../../secrets';
import { consumeSingleUseToken } from './single-use-tokens';

const REFRESH_TOKEN_LIFETIME_MS = 60 * DAY_MS;

async function issueTokens(
  { database, now, accessTokenCodec }: PublicContext,
  { userId, sessionId }: Identity,
  generation: number,
): Promise<TokenPair> {
  const refreshToken = generateSecret();
  const expiresAt = new Date(now.getTime() + REFRESH_TOKEN_LIFETIME_MS);

  await database
    .insert(sessions)
    .values({ id: sessionId, userId, generation, expiresAt })
    .onConflictDoUpdate({ target: sessions.id, set: { generation, expiresAt } });
  await database
    .insert(refreshTokens)
    .values({ tokenHash: hashText(refreshToken), sessionId, generation, expiresAt });
  return { accessToken: accessTokenCodec.signToken({ userId, sessionId }, now), refreshToken };
}

function matchSession({ database }: OperationContext, refreshToken: string): SQL {
  const tokenCondition = eq(refreshTokens.tokenHash, hashText(refreshToken));
  return inArray(
    sessions.id,
    database.select({ id: refreshTokens.sessionId }).from(refreshTokens).where(tokenCondition),
  );
}

export function createSession(context: PublicContext, userId: string): Promise<TokenPair> {
  return runTransaction(context, (transaction) =>
    issueTokens(transaction, { userId, sessionId: randomUUID() }, 0),
  );
}

export function exchangeSignInCode(context: PublicContext, code: string): Promise<TokenPair> {
  return runTransaction(context, async (transaction) => {
    const record = await consumeSingleUseToken(transaction, 'sign_in', code);
    if (!record) throw new ApiError('signInRequired');
    return createSession(transaction, record.userId);
  });
}

export async function rotateRefreshToken(context: PublicContext, refreshToken: string): Promise<TokenPair> {
  const tokens = await runTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const [session] = await database
      .select()
      .from(sessions)
      .where(matchSession(transaction, refreshToken))
      .for('no key update');
    // Read the token after acquiring the lock: a concurrent replay may have replaced it.
    const [storedToken] = await database
      .select()
      .from(refreshTokens)
      .where(and(eq(refreshTokens.tokenHash, hashText(refreshToken)), gt(refreshTokens.expiresAt, now)));
    if (!session || !storedToken) return null;

    const isSuccessorUsed = session.generation > storedToken.generation + 1;
    if (isSuccessorUsed) {
      await revokeSession(transaction, refreshToken);
      return null;
    }
    // An unused successor means that the previous response was lost. The new token replaces it.
    await database
      .delete(refreshTokens)
      .where(
        and(eq(refreshTokens.sessionId, session.id), gt(refreshTokens.generation, storedToken.generation)),
      );
    return issueTokens(
      transaction,
      { userId: session.userId, sessionId: session.id },
      storedToken.generation + 1,
    );
  });

  // Thrown outside the transaction, so that a revocation commits.
  if (!tokens) throw new ApiError('signInRequired');
  return tokens;
}

export async function revokeSession(context: OperationContext, refreshToken: string): Promise<void> {
  await context.database.delete(sessions).where(matchSession(context, refreshToken));
}
