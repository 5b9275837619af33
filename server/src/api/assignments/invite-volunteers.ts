import type { Assignment } from '@lucerna/contract';

import type { UserContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { lockRosterRows } from './roster-locks';
import { transitionAssignment } from './transition-assignment';

/** Invites all of `userIds` or, if one invitation is rejected, none. */
export function inviteVolunteers(
  context: UserContext,
  slotId: string,
  userIds: string[],
): Promise<{ items: Assignment[] }> {
  return runTransaction(context, async (transaction) => {
    await lockRosterRows(transaction, { userIds, slotIds: [slotId] });
    const items: Assignment[] = [];
    for (const assigneeId of new Set(userIds))
      items.push(await transitionAssignment(transaction, 'invite', { slotId, assigneeId }));
    return { items };
  });
}
