import { ApiError, MINUTE_MS } from '@lucerna/contract';
import { and, eq, sql } from 'drizzle-orm';

import type { UserContext } from '../../context';
import { events } from '../../database/schema/events';
import { reminders } from '../../database/schema/reminders';
import { defineStatement, requireRow } from '../../database/statement';
import { runTransaction } from '../../database/transaction';

// A reminder gets a new id whenever its time changes, because a phone alerts once per id.

const upsertReminder = defineStatement<{
  userId: string;
  eventId: string;
  leadMinutes: number;
  remindAt: Date;
}>(
  ({ userId, eventId, leadMinutes, remindAt }) => sql`
    insert into reminders as stored (user_id, event_id, lead_minutes, remind_at)
    values (${userId}, ${eventId}, ${leadMinutes}, ${remindAt})
    on conflict (event_id, user_id) where event_id is not null do update
    set id = excluded.id, lead_minutes = excluded.lead_minutes, remind_at = excluded.remind_at, processed_at = null
    where stored.lead_minutes <> excluded.lead_minutes`,
);

/** Moves the reminders of rescheduled events. One that is now overdue is sent at once, unless the event has started. */
export const resetEventReminders = defineStatement<{ eventIds: string[] }>(
  ({ eventIds }) => sql`
    update reminders r
    set id = gen_random_uuid(), remind_at = e.starts_at - make_interval(mins => r.lead_minutes), processed_at = null
    from events e
    where e.id = r.event_id and e.id = any(${eventIds})
      and r.remind_at <> e.starts_at - make_interval(mins => r.lead_minutes)`,
);

export const deleteParishEventReminders = defineStatement<{ parishId: string; userId: string }>(
  ({ parishId, userId }) => sql`
    delete from reminders r using events e
    where e.id = r.event_id and r.user_id = ${userId} and e.parish_id = ${parishId}`,
);

export function setEventReminder(context: UserContext, eventId: string, leadMinutes: number): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database, userId, now } = transaction;
    const { startsAt } = requireRow(
      await database.select().from(events).where(eq(events.id, eventId)).for('share'),
    );
    const remindAt = new Date(startsAt.getTime() - leadMinutes * MINUTE_MS);
    if (remindAt <= now) throw new ApiError('reminderTimePassed');
    await upsertReminder(transaction, { userId, eventId, leadMinutes, remindAt });
  });
}

export async function deleteEventReminder({ database, userId }: UserContext, eventId: string): Promise<void> {
  await database.delete(reminders).where(and(eq(reminders.eventId, eventId), eq(reminders.userId, userId)));
}
