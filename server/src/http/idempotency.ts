import { ApiError, DAY_MS } from '@lucerna/contract';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { UserContext } from '../context';
import { idempotencyKeys } from '../database/schema/infrastructure';
import { requireRow } from '../database/statement';
import { runTransaction } from '../database/transaction';
import { hashText } from '../secrets';

/** Runs `operation` at most once per `Idempotency-Key` header in 24 h. A repeat returns the stored result. */
export function runIdempotently<Context extends UserContext, Result>(
  context: Context,
  { headers, url, body }: Pick<FastifyRequest, 'headers' | 'url' | 'body'>,
  operation: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  const idempotencyKey = headers['idempotency-key'];
  if (!idempotencyKey) return operation(context);

  const { userId, now } = context;
  const keyHash = hashText(String(idempotencyKey));
  const requestHash = hashText(JSON.stringify([url, body]));
  const keyCondition = and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.keyHash, keyHash));

  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    // A concurrent request with the same key blocks here until the first one commits or rolls back.
    const { rowCount } = await database
      .insert(idempotencyKeys)
      .values({ userId, keyHash, requestHash, expiresAt: new Date(now.getTime() + DAY_MS) })
      .onConflictDoNothing();

    if (rowCount === 0) {
      const storedRequest = requireRow(await database.select().from(idempotencyKeys).where(keyCondition));
      if (storedRequest.requestHash !== requestHash) throw new ApiError('idempotencyKeyReused');
      return storedRequest.response as Result;
    }
    const response = await operation(transaction);
    await database.update(idempotencyKeys).set({ response }).where(keyCondition);
    return response;
  });
}
