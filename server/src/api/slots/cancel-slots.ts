import type { RosteredSlot, SeriesScope } from '@lucerna/contract';
import { inArray } from 'drizzle-orm';

import type { UserContext } from '../../context';
import { slots } from '../../database/schema/slots';
import { runTransaction } from '../../database/transaction';
import { notifyAssignee } from '../assignments/assignment-notices';
import { transitionAssignment } from '../assignments/transition-assignment';
import { getRosteredSlot } from './slot-queries';
import { lockSlotScope } from './slot-scope';

/** Skips the slots in `scope` that are already cancelled, so a repeat succeeds and changes nothing. */
export async function cancelSlots(
  context: UserContext,
  slotId: string,
  scope: SeriesScope,
): Promise<RosteredSlot> {
  await runTransaction(context, async (transaction) => {
    const { occurrences } = await lockSlotScope(transaction, slotId, scope);
    for (const slot of occurrences) {
      for (const { assignmentId, userId, isLive } of slot.occupants) {
        if (isLive) await transitionAssignment(transaction, 'cancelSlot', { assignmentId });
        // A volunteer who has checked in keeps the attendance record, and is told as well.
        else
          await notifyAssignee(transaction, {
            action: 'cancelSlot',
            actorId: context.userId,
            assignment: { id: assignmentId, userId },
            slot,
          });
      }
    }
    await transaction.database
      .update(slots)
      .set({ cancelledAt: context.now })
      .where(
        inArray(
          slots.id,
          occurrences.map(({ id }) => id),
        ),
      );
  });
  return getRosteredSlot(context, slotId);
}
