// Fragments for statements with the aliases a = assignments and s = slots.
import { ROSTERED_STATUSES } from '@lucerna/contract';
import { type SQL, sql } from 'drizzle-orm';

import { formatInstantSql, formatListSql, selectIntervalSql } from '../../database/sql-fragments';

export const rosteredStatusesSql = formatListSql(ROSTERED_STATUSES);

export const assignmentStateColumns = sql`
  a.user_id as "userId", a.status, a.decline_reason_code as "declineReasonCode",
  a.decline_comment as "declineComment", a.was_checkin_available as "wasCheckinAvailable",
  ${formatInstantSql(sql`a.checked_in_at`)} as "checkedInAt", ${formatInstantSql(sql`a.updated_at`)} as "updatedAt"`;

/** The user's commitments, in any parish, that overlap slot `s`. Intervals are half-open. */
export function selectOverlapsSql(userId: SQL): SQL {
  return sql`
    select other.id, other.slot_id from assignments other
    where other.user_id = ${userId} and other.slot_id <> s.id
      and other.status in ('open-taken-pending', 'confirmed', 'checked_in')
      -- A slot lasts at most 24 hours, which bounds the index range.
      and other.slot_ends_at > s.starts_at and other.slot_ends_at < s.ends_at + interval '24 hours'
      and (select starts_at from slots where id = other.slot_id and cancelled_at is null) < s.ends_at`;
}

/** The same overlaps as a JSON array of the contract's Conflict. */
export function listConflictsSql(userId: SQL): SQL {
  return sql`(
    select coalesce(json_agg(conflict order by "startsAt"), '[]')
    from (
      select overlap.id as "assignmentId", s.id as "slotId", s.title, ${selectIntervalSql('s')}
      from (${selectOverlapsSql(userId)}) overlap join slots s on s.id = overlap.slot_id
      join ministries m on m.id = s.ministry_id join parishes p on p.id = m.parish_id
    ) conflict
  )`;
}

/** Whether a take by the owner of `a`, which can be an all-NULL row, waits for a coordinator of ministry `m`. */
export const requiresApprovalSql = sql`(
  not m.auto_approve
  or (a.id is not null and (select bool_or(action = 'revoke') from assignment_history where assignment_id = a.id) is true)
)`;
