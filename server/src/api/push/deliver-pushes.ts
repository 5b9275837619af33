import { MINUTE_MS, type NoticeKind, type NotifyPrefs } from '@lucerna/contract';
import { sql } from 'drizzle-orm';

import type { JobContext } from '../../context';
import { defineStatement } from '../../database/statement';
import { noticeBodySql } from '../notices/create-notices';
import { isReminderWithdrawnSql } from '../reminders/reminder-queries';
import type { PushData } from './push-sender';

// A delivery whose process died becomes due again after this lease. graphile-worker's own lock lasts 4 h.
const LEASE_MS = MINUTE_MS;
const RETRY_DELAYS_MS = [10_000, 30_000, 50_000];
const SEND_CONCURRENCY = 4;
const THROTTLE_WINDOW_MS = 10 * MINUTE_MS;
const THROTTLED_KINDS: readonly NoticeKind[] = [
  'invited',
  'approval_requested',
  'join_requested',
  'declined',
];

/** The preference that governs each kind, where it is not `rosters`. */
const PREFERENCE_NAMES: Partial<Record<NoticeKind, keyof NotifyPrefs>> = {
  announcement: 'notices',
  campaign_interest: 'notices',
  password_link: 'notices',
  event_reminder: 'events',
};

interface Delivery extends PushData {
  id: number;
  pushToken: string | null;
  retryCount: number;
  isStale: boolean;
  kind: NoticeKind;
  title: string;
  body: string;
}

const leaseNextDelivery = defineStatement<{ leaseEndsAt: Date }, Delivery>(
  ({ leaseEndsAt, now }) => sql`
    update push_deliveries d set due_at = ${leaseEndsAt}
    from notices n left join users u on u.id = n.actor_id
    where n.id = d.notice_id and d.id = (
      select id from push_deliveries where due_at <= ${now} order by due_at, id limit 1 for update skip locked
    )
    returning d.id::float8, d.push_token as "pushToken", d.retry_count as "retryCount",
      d.expires_at <= ${now} or ${isReminderWithdrawnSql(sql`d.reminder_id`)} as "isStale",
      d.reminder_id as "reminderId", d.expires_at as "expiresAt", n.id as "noticeId", n.kind, n.link, n.title,
      ${noticeBodySql} as body, case when ${noticeBodySql} <> n.body then n.actor_id end as "mentionedUserId"`,
);

// Membership and preferences are read at send time. A null `throttledUntil` disables the throttle.
const claimRecipientTokens = defineStatement<
  { noticeId: string; pushToken: string | null; preferenceName: string; throttledUntil: Date | null },
  { token: string }
>(
  ({ noticeId, pushToken, preferenceName, throttledUntil, now }) => sql`
    with devices as (
      select u.id as user_id, n.kind, push_token
      from notices n
      cross join lateral (
        select user_id from memberships
        where user_id = n.recipient_id and parish_id = n.parish_id and status = 'active'
        union all select user_id from memberships where parish_id = n.audience_id and status = 'active'
        union all select user_id from ministry_members where ministry_id = n.audience_id and status = 'active'
      ) recipient
      join users u on u.id = recipient.user_id
      -- With a plain join, the planner can start from every unexpired session.
      cross join unnest(array(
        select push_token from sessions
        where user_id = u.id and expires_at > ${now} and push_token = coalesce(${pushToken}, push_token)
      )) push_token
      where n.id = ${noticeId} and u.id is distinct from n.actor_id
        and (u.notify_prefs -> ${preferenceName}::text)::boolean
    ), unthrottled as (
      insert into push_throttles as stored (user_id, kind, notice_id, expires_at)
      select distinct user_id, kind, ${noticeId}::uuid, ${throttledUntil}::timestamptz
      from devices where ${throttledUntil}::timestamptz is not null
      on conflict (user_id, kind) do update set notice_id = excluded.notice_id, expires_at = excluded.expires_at
        where stored.expires_at <= ${now} or stored.notice_id = excluded.notice_id
      returning user_id
    )
    select push_token as token from devices
    where ${throttledUntil}::timestamptz is null or user_id in (select user_id from unthrottled)`,
);

const completeDelivery = defineStatement<{ id: number; retriedTokens: string[]; retryDelayMs?: number }>(
  ({ id, retriedTokens, retryDelayMs, now }) => sql`
    with completed as (delete from push_deliveries where id = ${id} returning *)
    insert into push_deliveries (notice_id, push_token, reminder_id, retry_count, due_at, expires_at)
    select notice_id, unnest(${retriedTokens}::text[]), reminder_id, retry_count + 1,
      ${now} + ${retryDelayMs}::int * interval '1 ms', expires_at
    from completed`,
);

/** Returns the tokens for which the sender threw. */
async function sendDelivery(context: JobContext, delivery: Delivery): Promise<string[]> {
  const { id, pushToken, retryCount, isStale, kind, title, body, ...data } = delivery;
  if (isStale) return [];

  const recipients = await claimRecipientTokens(context, {
    noticeId: data.noticeId,
    pushToken,
    preferenceName: PREFERENCE_NAMES[kind] ?? 'rosters',
    throttledUntil: THROTTLED_KINDS.includes(kind)
      ? new Date(context.now.getTime() + THROTTLE_WINDOW_MS)
      : null,
  });

  const failedTokens: string[] = [];
  // The concurrent loops share one iterator, so each token is sent once.
  const remainingRecipients = recipients.values();
  const sendRemaining = async (): Promise<void> => {
    for (const { token } of remainingRecipients) {
      try {
        await context.pushSender.send(token, title, body, data);
      } catch (error) {
        context.log.warn({ err: error, deliveryId: id, retryCount }, 'push send failed');
        failedTokens.push(token);
      }
    }
  };
  await Promise.all(Array.from({ length: SEND_CONCURRENCY }, sendRemaining));
  return failedTokens;
}

export async function deliverPushes(jobContext: JobContext): Promise<void> {
  for (;;) {
    const now = jobContext.clock.getCurrentTime();
    const context = { ...jobContext, now };
    const [delivery] = await leaseNextDelivery(context, { leaseEndsAt: new Date(now.getTime() + LEASE_MS) });
    if (!delivery) return;

    const { id, retryCount } = delivery;
    const failedTokens = await sendDelivery(context, delivery);
    const retryDelayMs = RETRY_DELAYS_MS[retryCount];
    const retriedTokens = retryDelayMs === undefined ? [] : failedTokens;
    await completeDelivery(context, { id, retriedTokens, retryDelayMs });
  }
}
