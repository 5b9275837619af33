import {
  type ACCOUNT_ROUTES,
  ApiError,
  getErrorMessage,
  type ParsedRequest,
  type User,
} from '@lucerna/contract';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { OperationContext, UserContext } from '../../context';
import { users } from '../../database/schema/accounts';
import { assignments } from '../../database/schema/assignments';
import { idempotencyKeys } from '../../database/schema/infrastructure';
import { defineStatement, requireRow } from '../../database/statement';
import { formatInstantSql } from '../../database/sql-fragments';
import { runTransaction } from '../../database/transaction';
import { endMinistryMemberships } from '../ministries/end-ministry-memberships';
import { membershipColumns } from '../parishes/memberships';
import { selectParishDetailSql } from '../parishes/parish-queries';

const selectUser = defineStatement<{ userId: string }, User>(
  ({ userId, now }) => sql`
    select u.id, u.email, u.display_name as "displayName", u.phone, u.notify_prefs as "notifyPrefs",
      ${formatInstantSql(sql`u.created_at`)} as "createdAt",
      (
        select coalesce(json_agg(membership order by "joinedAt", id), '[]')
        from (
          select ${membershipColumns}, to_json(parish) as parish
          from memberships ms, lateral (${selectParishDetailSql(sql`ms.parish_id`, now)}) parish
          where ms.user_id = u.id and ms.status = 'active'
        ) membership
      ) as memberships
    from users u where u.id = ${userId}`,
);

export async function createUser(
  { database, now }: OperationContext,
  account: { email: string; displayName: string; passwordHash: string | null },
): Promise<string> {
  const [user] = await database
    .insert(users)
    .values({ ...account, createdAt: now })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (!user) throw new ApiError('emailTaken', { fields: { email: getErrorMessage('emailTaken') } });
  return user.id;
}

export async function findUserId({ database }: OperationContext, email: string): Promise<string | undefined> {
  const [user] = await database.select({ id: users.id }).from(users).where(eq(users.email, email));
  return user?.id;
}

export async function getAccount(context: UserContext): Promise<User> {
  return requireRow(await selectUser(context, context));
}

export async function updateAccount(
  context: UserContext,
  { displayName, phone, notifyPrefs = {} }: ParsedRequest<typeof ACCOUNT_ROUTES.updateAccount>['body'],
): Promise<User> {
  await context.database
    .update(users)
    .set({
      displayName,
      phone: phone === '' ? null : phone,
      notifyPrefs: sql`${users.notifyPrefs} || ${JSON.stringify(notifyPrefs)}::jsonb`,
    })
    .where(eq(users.id, context.userId));
  return getAccount(context);
}

/** Foreign keys delete the user's personal rows, and anonymize assignments, history and notices. */
export function deleteAccount(context: UserContext): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database, userId } = transaction;
    await endMinistryMemberships(transaction, userId);
    await database
      .update(assignments)
      .set({ declineComment: null })
      .where(and(eq(assignments.userId, userId), isNotNull(assignments.declineComment)));
    await database.delete(users).where(eq(users.id, userId));
    // The stored response to a campaign's creation holds its coordinator's name.
    await database
      .delete(idempotencyKeys)
      .where(sql`${idempotencyKeys.response} ->> 'coordinatorId' = ${userId}`);
  });
}
