import { DAY_MS, type NoticeKind } from '@lucerna/contract';
import { sql } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { displayNameSql } from '../../database/sql-fragments';
import { defineStatement } from '../../database/statement';

export const PUSH_LIFETIME_MS = 3 * DAY_MS;

/** Stands for the actor's name in a stored body. Validation keeps this control character out of users' text. */
export const ACTOR_NAME = '\u001A';

/** The body of notice `n`, with the name of its actor `u` filled in. */
export const noticeBodySql = sql`replace(n.body, chr(26), ${displayNameSql})`;

export interface NoticeContent {
  kind: NoticeKind;
  parishId: string;
  ministryId?: string | null;
  /** Absent for a scheduled job. */
  actorId?: string;
  title: string;
  body: string;
  link?: string;
  reminderId?: string;
  /** When the notice's subject passes. No push is delivered after it. */
  relevantUntil?: string;
}

const insertNoticeRows = defineStatement<
  NoticeContent & { recipientIds: (string | null)[]; sendPush: boolean; pushExpiresAt: Date },
  { id: string }
>(
  (notice) => sql`
    with inserted as (
      insert into notices (kind, parish_id, ministry_id, recipient_id, actor_id, title, body, link, send_push, sent_at)
      select ${notice.kind}, ${notice.parishId}, ${notice.ministryId}, recipient_id, ${notice.actorId},
        ${notice.title}, ${notice.body}, ${notice.link}, ${notice.sendPush}, ${notice.now}
      from unnest(${notice.recipientIds}::uuid[]) recipient_id
      returning id, send_push
    ), deliveries as (
      insert into push_deliveries (notice_id, reminder_id, due_at, expires_at)
      select id, ${notice.reminderId}, ${notice.now},
        least(${notice.pushExpiresAt}::timestamptz, ${notice.relevantUntil}::timestamptz)
      from inserted where send_push
      returning id
    )
    select id, (
      select (graphile_worker.add_job('deliver_pushes')).id where exists (select from deliveries)
    ) as "jobId"
    from inserted`,
);

/** Writes one notice per recipient, with its push job, in one statement. A null recipient makes an announcement. */
export function insertNotices(
  context: OperationContext,
  recipientIds: (string | null)[],
  content: NoticeContent & { sendPush: boolean },
): Promise<{ id: string }[]> {
  return insertNoticeRows(context, {
    ...content,
    recipientIds,
    pushExpiresAt: new Date(context.now.getTime() + PUSH_LIFETIME_MS),
  });
}

/** Skips the actor, and the null ids of deleted accounts. */
export async function createPersonalNotices(
  context: OperationContext,
  userIds: (string | null)[],
  content: NoticeContent,
): Promise<void> {
  const recipientIds = userIds.filter((userId) => userId !== null && userId !== content.actorId);
  if (recipientIds.length > 0) await insertNotices(context, recipientIds, { ...content, sendPush: true });
}
