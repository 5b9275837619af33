// Push without a vendor: messages wait in PostgreSQL until the device fetches and acknowledges them.
import type { PushMessage } from '@lucerna/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Clock } from '../../clock';
import type { Database } from '../../database/connection';
import { sessions } from '../../database/schema/auth';
import { pushMessages } from '../../database/schema/push';
import { defineStatement, requireRow } from '../../database/statement';
import { runTransaction } from '../../database/transaction';
import type { SessionContext } from '../../http/endpoint';
import { generateSecret } from '../../secrets';
import { PUSH_LIFETIME_MS } from '../notices/create-notices';
import { isReminderWithdrawnSql } from '../reminders/reminder-queries';
import type { PushData, PushSender } from './push-sender';

// A revoked token matches no session, so nothing is written.
const insertMessage = defineStatement<Partial<PushData> & { token: string; title: string; body: string }>(
  ({ token, title, body, noticeId, link, reminderId, mentionedUserId, expiresAt }) => sql`
    insert into push_messages (session_id, title, body, notice_id, link, reminder_id, mentioned_user_id, expires_at)
    select id, ${title}, ${body}, ${noticeId}, ${link}, ${reminderId}, ${mentionedUserId}, ${expiresAt}
    from sessions where push_token = ${token}
    on conflict do nothing`,
);

const selectMessages = defineStatement<{ sessionId: string }, PushMessage>(
  ({ sessionId, now }) => sql`
    select id, title, body, notice_id as "noticeId", link, reminder_id as "reminderId"
    from push_messages
    where session_id = ${sessionId} and not is_acknowledged and expires_at > ${now}
      and not ${isReminderWithdrawnSql(sql`reminder_id`)}
    order by sequence_number limit 50`,
);

export function createOutboxPushSender(database: Database, clock: Clock): PushSender {
  return {
    async send(token, title, body, data) {
      const now = clock.getCurrentTime();
      await insertMessage(
        { database, now },
        { token, title, body, expiresAt: new Date(now.getTime() + PUSH_LIFETIME_MS), ...data },
      );
    },
  };
}

export async function registerPushToken({ database, sessionId }: SessionContext): Promise<{ token: string }> {
  return requireRow(
    await database
      .update(sessions)
      .set({ pushToken: sql`coalesce(${sessions.pushToken}, ${generateSecret()})` })
      .where(eq(sessions.id, sessionId))
      .returning({ token: sql<string>`${sessions.pushToken}` }),
  );
}

export function deletePushToken(context: SessionContext): Promise<void> {
  return runTransaction(context, async ({ database, sessionId }) => {
    await database.update(sessions).set({ pushToken: null }).where(eq(sessions.id, sessionId));
    await database.delete(pushMessages).where(eq(pushMessages.sessionId, sessionId));
  });
}

export async function listPushMessages(context: SessionContext): Promise<{ items: PushMessage[] }> {
  return { items: await selectMessages(context, context) };
}

export async function acknowledgePushMessages(
  { database, sessionId }: SessionContext,
  messageIds: string[],
): Promise<void> {
  await database
    .update(pushMessages)
    .set({ isAcknowledged: true })
    .where(and(eq(pushMessages.sessionId, sessionId), inArray(pushMessages.id, messageIds)));
}
