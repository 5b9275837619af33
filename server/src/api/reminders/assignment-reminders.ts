// Callers hold the row lock of each slot whose reminders they change.
import { ASSIGNMENT_REMINDER_LEAD_MINUTES } from '@lucerna/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { defineStatement } from '../../database/statement';

const remindAtSql = sql`s.starts_at - make_interval(mins => lead_minutes)`;

/** The reminders that confirmed assignments require: one per lead time that has not passed. */
function selectRequiredSql(now: SQL): SQL {
  return sql`
    select a.id as assignment_id, a.user_id, a.slot_id, lead_minutes, ${remindAtSql} as remind_at
    from assignments a join slots s on s.id = a.slot_id,
      unnest(array[${sql.raw(ASSIGNMENT_REMINDER_LEAD_MINUTES.join())}]) lead_minutes
    -- IS TRUE keeps a planner with no statistics away from the index of all live assignments.
    where (a.status = 'confirmed') is true and a.user_id is not null
      and a.slot_ends_at > ${now} and ${remindAtSql} > ${now}`;
}

/** When to remind an invitee who has not answered, or NULL if that time has passed. */
export function getInvitationReminderSql(startsAt: SQL, now: SQL): SQL {
  const remindAt = sql`${startsAt} - interval '72 hours'`;
  return sql`case when ${remindAt} > ${now} then ${remindAt} end`;
}

/** Idempotent. */
export const createAssignmentReminders = defineStatement<{ assignmentIds: string[] }>(
  ({ assignmentIds, now }) => sql`
    insert into reminders (assignment_id, user_id, lead_minutes, remind_at)
    select assignment_id, user_id, lead_minutes, remind_at from (${selectRequiredSql(now)}) required
    where assignment_id = any(${assignmentIds})
    on conflict do nothing`,
);

export const deleteAssignmentReminders = defineStatement<{ assignmentIds: string[] }>(
  ({ assignmentIds }) => sql`delete from reminders where assignment_id = any(${assignmentIds})`,
);

export const listSlotsMissingReminders = defineStatement<
  { userIds: string[] },
  { slotId: string; assignmentIds: string[] }
>(
  ({ userIds, now }) => sql`
    select slot_id as "slotId", json_agg(assignment_id) as "assignmentIds"
    from (${selectRequiredSql(now)}) required
    where user_id = any(${userIds}) and not exists (
      select from reminders where assignment_id = required.assignment_id and lead_minutes = required.lead_minutes
    )
    group by slot_id`,
);

const resetInvitationReminders = defineStatement<{ slotIds: string[] }, { id: string }>(
  ({ slotIds, now }) => sql`
    update assignments a set invitation_reminder_at =
      case when a.status = 'invited' then ${getInvitationReminderSql(sql`s.starts_at`, now)} end
    from slots s where s.id = a.slot_id and s.id = any(${slotIds})
    returning a.id`,
);

/** Replaces every reminder of the slots, sent ones included, after their start has changed. */
export async function resetSlotReminders(transaction: OperationContext, slotIds: string[]): Promise<void> {
  const assignmentIds = (await resetInvitationReminders(transaction, { slotIds })).map(({ id }) => id);
  await deleteAssignmentReminders(transaction, { assignmentIds });
  await createAssignmentReminders(transaction, { assignmentIds });
}
