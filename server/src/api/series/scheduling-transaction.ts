import { runTransaction } from '../../database/transaction';
import type { ResourceContext } from '../../http/endpoint';
import { assertCommunityInParish } from '../parishes/communities';
import { lockParish } from '../parishes/parish-queries';

/** Validates `communityId`, then runs `operation` while the parish's time zone cannot change. */
export function runSchedulingTransaction<Result>(
  context: ResourceContext,
  { communityId }: { communityId?: string | null },
  operation: (transaction: ResourceContext, timeZone: string) => Promise<Result>,
): Promise<Result> {
  const { parishId } = context.access;
  return runTransaction(context, async (transaction) => {
    const { timeZone } = await lockParish(transaction, parishId, 'share');
    await assertCommunityInParish(transaction, parishId, communityId);
    return operation(transaction, timeZone);
  });
}
