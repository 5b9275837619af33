import { ApiError, type Notice, type NOTICE_ROUTES, type Page, type ParsedRequest } from '@lucerna/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { UserContext } from '../../context';
import { formatInstantSql, formatLocalSql } from '../../database/sql-fragments';
import { defineStatement, requireRow } from '../../database/statement';
import { noticeReads } from '../../database/schema/notices';
import { runTransaction } from '../../database/transaction';
import { fetchPage, type PageBounds } from '../../http/pagination';
import { noticeBodySql } from './create-notices';

type NoticeQuery = ParsedRequest<typeof NOTICE_ROUTES.listNotices>['query'];

/** The audiences that include the user: in each parish, the user, the parish and the user's ministries. */
function selectAudiencesSql(userId: SQL): SQL {
  return sql`(
    select own.id, ms.parish_id, own.can_delete
    from memberships ms, lateral (values (ms.user_id, false), (ms.parish_id, ms.is_admin)) own (id, can_delete)
    where ms.user_id = ${userId} and ms.status = 'active'
    union all
    select m.id, m.parish_id, mm.is_coordinator
    from ministry_members mm join ministries m on m.id = mm.ministry_id
    where mm.user_id = ${userId} and mm.status = 'active'
  ) audience`;
}

const matchesAudience = sql`n.audience_id = audience.id and n.parish_id = audience.parish_id`;
const newestFirst = sql`order by n.sent_at desc, n.sequence_number desc`;

/** The user's newest notices that match `condition`. Each audience is one range of the same index. */
function selectVisibleSql(userId: SQL, condition: SQL, rowLimit: SQL): SQL {
  return sql`(
    select n.*, audience.can_delete
    from ${selectAudiencesSql(userId)}, lateral (
      select * from notices n where ${matchesAudience} and ${condition} ${newestFirst} limit ${rowLimit}
    ) n
    ${newestFirst} limit ${rowLimit}
  ) n`;
}

function selectNoticesSql(userId: SQL, condition: SQL, rowLimit: SQL): SQL {
  return sql`
    select n.id, n.kind, n.parish_id as "parishId", n.ministry_id as "ministryId", n.recipient_id as "recipientId",
      coalesce((select name from ministries where id = n.ministry_id), p.name) as "sourceName",
      n.title, ${noticeBodySql} as body, n.link, n.send_push as "sendPush", n.can_delete as "canDelete",
      ${formatInstantSql(sql`n.sent_at`)} as "sentAt", ${formatLocalSql(sql`n.sent_at`)} as "localSentAt",
      (
        select ${formatInstantSql(sql`read_at`)} from notice_reads where user_id = ${userId} and notice_id = n.id
      ) as "readAt",
      n.sequence_number::float8 as "sequenceNumber"
    from ${selectVisibleSql(userId, condition, rowLimit)}
    join parishes p on p.id = n.parish_id
    left join users u on u.id = n.actor_id
    ${newestFirst}`;
}

const selectInboxPage = defineStatement<
  NoticeQuery & { userId: string } & PageBounds<'sentAt' | 'sequenceNumber'>,
  Notice & { sequenceNumber: number }
>(({ userId, parishId, ministryId, afterSentAt, afterSequenceNumber, rowLimit }) =>
  selectNoticesSql(
    userId,
    sql`(audience.parish_id = ${parishId}) is not false and (audience.id = ${ministryId}) is not false
        and (n.sent_at, n.sequence_number)
          < (coalesce(${afterSentAt}::timestamptz, 'infinity'), coalesce(${afterSequenceNumber}::bigint, 0))`,
    rowLimit,
  ),
);

const selectNotice = defineStatement<{ userId: string; noticeId: string }, Notice>(({ userId, noticeId }) =>
  selectNoticesSql(userId, sql`n.id = ${noticeId}`, sql`1`),
);

const selectUnreadCount = defineStatement<{ userId: string }, { count: number }>(
  ({ userId }) => sql`
    select count(*)::int from ${selectVisibleSql(userId, sql`true`, sql`100`)}
    where not exists (select from notice_reads where user_id = ${userId} and notice_id = n.id)`,
);

const insertAllReads = defineStatement<{ userId: string }>(
  ({ userId, now }) => sql`
    insert into notice_reads (notice_id, user_id, read_at)
    select n.id, ${userId}::uuid, ${now} from ${selectAudiencesSql(userId)} join notices n on ${matchesAudience}
    on conflict do nothing`,
);

export function listNotices(context: UserContext, query: NoticeQuery): Promise<Page<Notice>> {
  return fetchPage(query, { sentAt: 'instant', sequenceNumber: 'integer' }, (bounds) =>
    selectInboxPage(context, { ...query, ...bounds, userId: context.userId }),
  );
}

export async function getNotice(context: UserContext, noticeId: string): Promise<Notice> {
  const [notice] = await selectNotice(context, { userId: context.userId, noticeId });
  if (!notice) throw new ApiError('notAllowed');
  return notice;
}

export async function countUnreadNotices(context: UserContext): Promise<number> {
  return requireRow(await selectUnreadCount(context, context)).count;
}

export async function markNoticeRead(context: UserContext, noticeId: string): Promise<Notice> {
  const { database, userId, now } = context;
  const notice = await getNotice(context, noticeId);
  if (notice.readAt) return notice;

  await database.insert(noticeReads).values({ noticeId, userId, readAt: now }).onConflictDoNothing();
  return { ...notice, readAt: now.toISOString() };
}

export async function markAllNoticesRead(context: UserContext): Promise<void> {
  await runTransaction(context, (transaction) => insertAllReads(transaction, context));
}
