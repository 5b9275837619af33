import { createLink, MISSED_DELAY_MS } from '@lucerna/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { JobContext } from '../../context';
import { isModuleOnSql } from '../../database/sql-fragments';
import { defineStatement } from '../../database/statement';
import { processItems } from '../../jobs/process-items';
import { createPersonalNotices } from '../notices/create-notices';
import { getSlot, slotJoins } from '../slots/slot-sql';
import { createSlotNotice } from './assignment-notices';
import { lockRosterRows } from './roster-locks';
import { transitionAssignment } from './transition-assignment';

function isOverdueSql(now: SQL): SQL {
  return sql`(
    (status in ('invited', 'open-taken-pending') and slot_ends_at < ${now})
    or (status = 'confirmed' and slot_ends_at <= ${now} - ${sql.raw(`interval '${MISSED_DELAY_MS} ms'`)})
  )`;
}

const selectOverdueSlots = defineStatement<object, { slotId: string }>(
  ({ now }) => sql`select distinct slot_id as "slotId" from assignments where ${isOverdueSql(now)}`,
);

const selectOverdueAssignments = defineStatement<
  { slotId: string },
  { assignmentId: string; isConfirmed: boolean }
>(
  ({ slotId, now }) => sql`
    select id as "assignmentId", status = 'confirmed' as "isConfirmed"
    from assignments where slot_id = ${slotId} and ${isOverdueSql(now)}`,
);

const selectSlotsWithDueInvitations = defineStatement<object, { slotId: string }>(
  ({ now }) =>
    sql`select distinct slot_id as "slotId" from assignments where invitation_reminder_at <= ${now}`,
);

const claimDueInvitations = defineStatement<
  { slotId: string },
  { id: string; userId: string | null; isDeliverable: boolean }
>(
  ({ slotId, now }) => sql`
    update assignments a set invitation_reminder_at = null
    from slots s ${slotJoins}
    where s.id = ${slotId} and a.slot_id = s.id and a.invitation_reminder_at <= ${now}
    returning a.id, a.user_id as "userId", s.starts_at > ${now} and ${isModuleOnSql('serve')} as "isDeliverable"`,
);

/** Expires unanswered invitations and requests, and marks confirmed assignments as missed. */
export async function closeEndedAssignments(context: JobContext): Promise<void> {
  await processItems(context, await selectOverdueSlots(context, {}), async (transaction, { slotId }) => {
    await lockRosterRows(transaction, { slotIds: [slotId] });
    for (const { assignmentId, isConfirmed } of await selectOverdueAssignments(transaction, { slotId })) {
      await transitionAssignment(transaction, isConfirmed ? 'markMissed' : 'expire', { assignmentId });
    }
  });
}

export async function sendInvitationReminders(context: JobContext): Promise<void> {
  await processItems(
    context,
    await selectSlotsWithDueInvitations(context, {}),
    async (transaction, { slotId }) => {
      await lockRosterRows(transaction, { slotIds: [slotId] });
      const slot = await getSlot(transaction, slotId);
      const template = {
        kind: 'invitation_reminder',
        heading: 'Please answer',
        message: 'Your coordinator is waiting to hear whether you can serve.',
      } as const;

      for (const { id, userId, isDeliverable } of await claimDueInvitations(transaction, { slotId })) {
        if (isDeliverable)
          await createPersonalNotices(
            transaction,
            [userId],
            createSlotNotice(slot, template, createLink('assignment', id)),
          );
      }
    },
  );
}
