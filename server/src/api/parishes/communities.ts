import { type Community, createFieldError, type PARISH_ROUTES, type ParsedRequest } from '@lucerna/contract';
import { and, eq } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { communities } from '../../database/schema/parishes';
import { requireRow } from '../../database/statement';
import { runTransaction } from '../../database/transaction';

type CommunityInput = ParsedRequest<typeof PARISH_ROUTES.createCommunity>['body'];

/** Throws a field error if `communityId` is set and is not a community of the parish. */
export async function assertCommunityInParish(
  { database }: OperationContext,
  parishId: string,
  communityId: string | null | undefined,
): Promise<void> {
  if (!communityId) return;
  const rowCount = await database.$count(
    communities,
    and(eq(communities.id, communityId), eq(communities.parishId, parishId)),
  );
  if (rowCount === 0) throw createFieldError('communityId', 'Choose a community of this parish');
}

export async function createCommunity(
  { database }: OperationContext,
  parishId: string,
  input: CommunityInput,
): Promise<Community> {
  return requireRow(
    await database
      .insert(communities)
      .values({ ...input, parishId })
      .returning(),
  );
}

export async function updateCommunity(
  { database }: OperationContext,
  id: string,
  changes: Partial<CommunityInput>,
): Promise<Community> {
  return requireRow(
    await database
      .update(communities)
      .set({ ...changes, id })
      .where(eq(communities.id, id))
      .returning(),
  );
}

/** Foreign keys detach the community's slots, events, ministries and members. */
export async function deleteCommunity(context: OperationContext, id: string): Promise<void> {
  // The cascade locks slots in no defined order; the transaction wrapper retries a deadlock.
  await runTransaction(context, ({ database }) => database.delete(communities).where(eq(communities.id, id)));
}
