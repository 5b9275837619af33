import {
  createLink,
  formatLocalDateTime,
  type Page,
  type ParishPageQuery,
  type Reminder,
} from '@lucerna/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { OperationContext, UserContext } from '../../context';
import { formatInstantSql, formatLocalSql } from '../../database/sql-fragments';
import { defineStatement } from '../../database/statement';
import { fetchPage, type PageBounds } from '../../http/pagination';

interface ReminderRow extends Omit<Reminder, 'body' | 'link'> {
  parishId: string;
  ministryId: string | null;
  details: string;
  startsAt: string;
  localStartsAt: string;
}

/** Reminders whose target has not started, in a parish of the user that has the target's module on. */
function selectDeliverableSql(now: SQL): SQL {
  return sql`
    select r.id, r.user_id as "userId", ${formatInstantSql(sql`r.remind_at`)} as "remindAt",
      target.type as "targetType", target.id as "targetId", target.title, target.details,
      target.parish_id as "parishId", target.ministry_id as "ministryId",
      ${formatInstantSql(sql`target.starts_at`)} as "startsAt",
      ${formatLocalSql(sql`target.starts_at`)} as "localStartsAt",
      (u.notify_prefs -> target.preference_name)::boolean as "isAlertEnabled"
    from reminders r
    cross join lateral (
      select 'assignment' as type, 'serve' as module_name, 'rosters' as preference_name, a.id, m.parish_id,
        m.id as ministry_id, s.title, s.starts_at, concat_ws(' · ', m.name, c.name) as details
      from assignments a join slots s on s.id = a.slot_id join ministries m on m.id = s.ministry_id
      left join communities c on c.id = s.community_id
      where a.id = r.assignment_id
      union all
      select 'event', 'calendar', 'events', e.id, e.parish_id, null, e.title, e.starts_at, e.place
      from events e where e.id = r.event_id
    ) target
    join users u on u.id = r.user_id
    join memberships ms on ms.user_id = r.user_id and ms.parish_id = target.parish_id and ms.status = 'active'
    join parishes p on p.id = target.parish_id
    where target.starts_at > ${now} and (p.modules -> target.module_name)::boolean`;
}

/** True if `reminderId` names a reminder that a decline, a cancellation or a new time has since removed. */
export function isReminderWithdrawnSql(reminderId: SQL): SQL {
  return sql`(${reminderId} is not null and (select id from reminders where id = ${reminderId}) is null)`;
}

const selectUnsent = defineStatement<
  { userId: string; parishId?: string } & PageBounds<'remindAt' | 'id'>,
  ReminderRow
>(
  ({ userId, parishId, now, afterRemindAt, afterId, rowLimit }) => sql`
    ${selectDeliverableSql(now)} and r.user_id = ${userId} and r.processed_at is null
      and (p.id = ${parishId}) is not false and ((r.remind_at, r.id) > (${afterRemindAt}, ${afterId})) is not false
    order by r.remind_at, r.id limit ${rowLimit}`,
);

const selectLatest = defineStatement<{ reminderIds: string[] }, ReminderRow>(
  ({ reminderIds, now }) => sql`
    ${selectDeliverableSql(now)} and r.id = any(${reminderIds}) order by r.remind_at desc limit 1`,
);

/** The same text serves the inbox, the push and the phone's local notification. */
function addReminderText(row: ReminderRow): Reminder & ReminderRow {
  return {
    ...row,
    title: `Reminder: ${row.title}`,
    body: [formatLocalDateTime(row.localStartsAt), row.details].filter(Boolean).join(' · '),
    link: createLink(row.targetType, row.targetId),
  };
}

export function listReminders(context: UserContext, query: ParishPageQuery): Promise<Page<Reminder>> {
  return fetchPage(query, { remindAt: 'instant', id: 'id' }, async (bounds) =>
    (await selectUnsent(context, { userId: context.userId, parishId: query.parishId, ...bounds })).map(
      addReminderText,
    ),
  );
}

export async function findLatestDeliverableReminder(
  context: OperationContext,
  reminderIds: string[],
): Promise<(Reminder & ReminderRow) | undefined> {
  return (await selectLatest(context, { reminderIds })).map(addReminderText)[0];
}
