import { sql } from 'drizzle-orm';

import type { JobContext } from '../../context';
import { defineStatement } from '../../database/statement';
import { processItems } from '../../jobs/process-items';
import { createPersonalNotices } from '../notices/create-notices';
import { findLatestDeliverableReminder } from './reminder-queries';

const selectDueGroups = defineStatement<object, { reminderIds: string[] }>(
  ({ now }) => sql`
    select json_agg(id) as "reminderIds" from reminders
    where processed_at is null and remind_at <= ${now}
    group by coalesce(assignment_id, id) order by min(remind_at)`,
);

// Matches nothing if another process claimed the reminders, or a decline deleted them, in the meantime.
const claimReminders = defineStatement<{ reminderIds: string[] }, { id: string }>(
  ({ reminderIds, now }) => sql`
    update reminders set processed_at = ${now} where id = any(${reminderIds}) and processed_at is null returning id`,
);

/** After downtime, both reminders of an assignment can be due; only the latest is sent. */
export async function sendDueReminders(context: JobContext): Promise<void> {
  await processItems(context, await selectDueGroups(context, {}), async (transaction, group) => {
    const claimedIds = (await claimReminders(transaction, group)).map(({ id }) => id);
    const reminder = await findLatestDeliverableReminder(transaction, claimedIds);
    if (!reminder) return;

    await createPersonalNotices(transaction, [reminder.userId], {
      ...reminder,
      kind: `${reminder.targetType}_reminder`,
      reminderId: reminder.id,
      relevantUntil: reminder.startsAt,
    });
  });
}
