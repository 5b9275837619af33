import { createLink, formatLocalDateTime } from '@lucerna/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { JobContext } from '../../context';
import { formatLocalSql, getLocalDateSql, isModuleOnSql } from '../../database/sql-fragments';
import { defineStatement } from '../../database/statement';
import { processItems } from '../../jobs/process-items';
import { rosteredStatusesSql } from '../assignments/assignment-sql';
import { createPersonalNotices } from '../notices/create-notices';
import { listManagerIds } from '../notices/recipients';

const MAX_LISTED_SLOT_COUNT = 10;

interface UnderstaffedSlot {
  title: string;
  localStartsAt: string;
  places: number;
  confirmedCount: number;
}

function isDigestDueSql(now: SQL): SQL {
  return sql`p.last_digest_on is distinct from ${getLocalDateSql(now)}
    and (${now} at time zone p.time_zone)::time >= '09:00'`;
}

const selectDueParishes = defineStatement<object, { parishId: string }>(
  ({ now }) => sql`select id as "parishId" from parishes p where ${isDigestDueSql(now)}`,
);

// The update claims the parish's digest for the day, so a concurrent process finds no ministries.
const claimUnderstaffedMinistries = defineStatement<
  { parishId: string },
  { ministryId: string; name: string; slots: UnderstaffedSlot[] }
>(
  ({ parishId, now }) => sql`
    with claimed as (
      update parishes p set last_digest_on = ${getLocalDateSql(now)}
      where p.id = ${parishId} and ${isDigestDueSql(now)} returning p.*
    )
    select m.id as "ministryId", m.name, json_agg(slot order by "localStartsAt") as slots
    from claimed p join ministries m on m.parish_id = p.id, lateral (
      select s.title, s.places, ${formatLocalSql(sql`s.starts_at`)} as "localStartsAt",
        (select count(*) from assignments where slot_id = s.id and status in ${rosteredStatusesSql}) as "confirmedCount"
      from slots s
      where s.ministry_id = m.id and s.cancelled_at is null
        and s.starts_at > ${now} and s.starts_at <= ${now} + interval '72 hours'
    ) slot
    where ${isModuleOnSql('serve')} and slot."confirmedCount" < slot.places
    group by m.id`,
);

function formatDigest(slots: UnderstaffedSlot[]): string {
  const lines = slots
    .slice(0, MAX_LISTED_SLOT_COUNT)
    .map(
      ({ title, localStartsAt, confirmedCount, places }) =>
        `${title}, ${formatLocalDateTime(localStartsAt)}: ${confirmedCount} of ${places} confirmed`,
    );
  const omittedCount = slots.length - lines.length;
  return [...lines, ...(omittedCount > 0 ? [`…and ${omittedCount} more`] : [])].join('\n');
}

export async function sendStaffingDigests(context: JobContext): Promise<void> {
  await processItems(context, await selectDueParishes(context, {}), async (transaction, { parishId }) => {
    for (const { ministryId, name, slots } of await claimUnderstaffedMinistries(transaction, { parishId })) {
      await createPersonalNotices(transaction, await listManagerIds(transaction, { parishId, ministryId }), {
        kind: 'staffing_digest',
        parishId,
        ministryId,
        title: `${name}: places to fill in the next 3 days`,
        body: formatDigest(slots),
        link: createLink('ministrySlots', ministryId),
      });
    }
  });
}
