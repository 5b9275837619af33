import { DAY_MS, MINUTE_MS } from '@lucerna/contract';
import { and, eq, gt, type SQL } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { singleUseTokens } from '../../database/schema/auth';
import { generateSecret, hashText } from '../../secrets';

export type TokenRecord = typeof singleUseTokens.$inferSelect;
type TokenPurpose = TokenRecord['purpose'];

const LIFETIMES_MS: Record<TokenPurpose, number> = { sign_in: MINUTE_MS, set_password: DAY_MS };

function matchToken(now: Date, purpose: TokenPurpose, token: string): SQL | undefined {
  return and(
    eq(singleUseTokens.tokenHash, hashText(token)),
    eq(singleUseTokens.purpose, purpose),
    gt(singleUseTokens.expiresAt, now),
  );
}

export async function issueSingleUseToken(
  { database, now }: OperationContext,
  grant: { purpose: TokenPurpose; userId: string; issuerParishId?: string },
): Promise<{ token: string; expiresAt: Date }> {
  const token = generateSecret();
  const expiresAt = new Date(now.getTime() + LIFETIMES_MS[grant.purpose]);
  await database.insert(singleUseTokens).values({ ...grant, tokenHash: hashText(token), expiresAt });
  return { token, expiresAt };
}

export async function findSingleUseToken(
  { database, now }: OperationContext,
  purpose: TokenPurpose,
  token: string,
): Promise<TokenRecord | undefined> {
  const [record] = await database
    .select()
    .from(singleUseTokens)
    .where(matchToken(now, purpose, token));
  return record;
}

export async function consumeSingleUseToken(
  { database, now }: OperationContext,
  purpose: TokenPurpose,
  token: string,
): Promise<TokenRecord | undefined> {
  const [record] = await database
    .delete(singleUseTokens)
    .where(matchToken(now, purpose, token))
    .returning();
  return record;
}
