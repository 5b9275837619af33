import { sql } from 'drizzle-orm';

import { lockRosterRows } from '../api/assignments/roster-locks';
import { grantMilestones } from '../api/milestones/milestones';
import { createAssignmentReminders, listSlotsMissingReminders } from '../api/reminders/assignment-reminders';
import type { JobContext } from '../context';
import { defineStatement } from '../database/statement';
import { MIN_UUID } from '../http/pagination';
import { processItems } from './process-items';

const BATCH_SIZE = 200;

const advanceUserCursor = defineStatement<{ firstId: string; batchSize: number }, { id: string }>(
  ({ firstId, batchSize }) => sql`
    with batch as (
      select id from users
      where id > coalesce((select last_id from job_cursors where job_name = 'reconcile_users'), ${firstId})
      order by id limit ${batchSize}::int
    ), saved as (
      -- A short batch stores NULL, so the next run starts over.
      insert into job_cursors
      values ('reconcile_users', (select id from batch order by id offset ${batchSize}::int - 1))
      on conflict (job_name) do update set last_id = excluded.last_id
    )
    select id from batch`,
);

/**
 * Creates missing reminders and milestones for the next batch of users. Both are written with the
 * change that causes them, so this finds work only after a data repair or a new threshold.
 */
export async function reconcileUsers(context: JobContext): Promise<void> {
  const batch = await advanceUserCursor(context, { firstId: MIN_UUID, batchSize: BATCH_SIZE });
  const userIds = batch.map(({ id }) => id);

  await grantMilestones(context, userIds);
  await processItems(
    context,
    await listSlotsMissingReminders(context, { userIds }),
    async (transaction, { slotId, assignmentIds }) => {
      await lockRosterRows(transaction, { slotIds: [slotId] });
      await createAssignmentReminders(transaction, { assignmentIds });
    },
  );
}
