import { ApiError } from '@lucerna/contract';
import { and, eq } from 'drizzle-orm';

import type { OperationContext, UserContext } from '../../context';
import { memberships } from '../../database/schema/parishes';
import { runTransaction } from '../../database/transaction';
import { ACTOR_NAME, createPersonalNotices } from '../notices/create-notices';
import { setPassword } from './passwords';
import {
  consumeSingleUseToken,
  findSingleUseToken,
  issueSingleUseToken,
  type TokenRecord,
} from './single-use-tokens';

export const SET_PASSWORD_PATH = '/set-password';

interface PasswordLink {
  url: string;
  expiresAt: Date;
}

interface LinkConfig {
  config: { publicUrl: string };
}

/** An admin must not gain access to another admin's account, or to a membership in another parish. */
async function isResettableByParish(
  { database }: OperationContext,
  parishId: string,
  userId: string,
): Promise<boolean> {
  const rows = await database
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')));
  return (
    rows.length === 1 && rows.every((membership) => membership.parishId === parishId && !membership.isAdmin)
  );
}

export async function createPasswordLink(
  context: OperationContext & LinkConfig,
  userId: string,
  issuerParishId?: string,
): Promise<PasswordLink> {
  const { token, expiresAt } = await issueSingleUseToken(context, {
    purpose: 'set_password',
    userId,
    issuerParishId,
  });
  return { url: `${context.config.publicUrl}${SET_PASSWORD_PATH}?token=${token}`, expiresAt };
}

export function issueMemberPasswordLink(
  context: UserContext & LinkConfig,
  parishId: string,
  memberId: string,
): Promise<PasswordLink> {
  return runTransaction(context, async (transaction) => {
    if (!(await isResettableByParish(transaction, parishId, memberId))) throw new ApiError('notAllowed');
    await createPersonalNotices(transaction, [memberId], {
      kind: 'password_link',
      parishId,
      actorId: context.userId,
      title: 'A password link was created for your account',
      body: `${ACTOR_NAME} created a link to set a new password. If you did not ask for it, change your password now and tell the parish office.`,
    });
    return createPasswordLink(transaction, memberId, parishId);
  });
}

async function isIssuerAuthorized(
  context: OperationContext,
  { issuerParishId, userId }: TokenRecord,
): Promise<boolean> {
  return !issuerParishId || isResettableByParish(context, issuerParishId, userId);
}

export async function isPasswordLinkValid(context: OperationContext, token: string): Promise<boolean> {
  const record = await findSingleUseToken(context, 'set_password', token);
  return record !== undefined && isIssuerAuthorized(context, record);
}

/** Returns false if `token` is unknown, used or expired, or its account has gained roles since it was issued. */
export function redeemPasswordLink(
  context: OperationContext,
  token: string,
  password: string,
): Promise<boolean> {
  return runTransaction(context, async (transaction) => {
    const record = await consumeSingleUseToken(transaction, 'set_password', token);
    if (!record || !(await isIssuerAuthorized(transaction, record))) return false;
    await setPassword(transaction, record.userId, password);
    return true;
  });
}
