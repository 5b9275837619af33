import {
  type EarnedMilestone,
  type Milestone,
  type MILESTONE_ROUTES,
  MILESTONES,
  type RouteResponse,
} from '@lucerna/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { OperationContext, UserContext } from '../../context';
import { formatInstantSql } from '../../database/sql-fragments';
import { defineStatement } from '../../database/statement';

interface EarnedRow {
  milestoneId: string;
  earnedAt: string;
}

const earnedColumns = sql`milestone_id as "milestoneId", ${formatInstantSql(sql`earned_at`)} as "earnedAt"`;
const milestoneValues = sql.join(
  MILESTONES.map(({ id, kind, threshold }) => sql`(${id}, ${kind}, ${threshold})`.inlineParams()),
  sql`, `,
);

function selectCountsSql(userId: SQL): SQL {
  return sql`
    select 'presence' as kind, count(*)::int from assignments where user_id = ${userId} and status = 'checked_in'
    union all select 'collaboration', count(*)::int from ministry_members where user_id = ${userId} and was_active
    union all select 'care', count(*)::int from campaign_interests where user_id = ${userId}`;
}

const selectCounts = defineStatement<{ userId: string }, { kind: Milestone['kind']; count: number }>(
  ({ userId }) => selectCountsSql(userId),
);

const selectEarned = defineStatement<{ userId: string }, EarnedRow>(
  ({ userId }) => sql`select ${earnedColumns} from user_milestones where user_id = ${userId}`,
);

const insertEarned = defineStatement<{ userIds: string[] }, EarnedRow>(
  ({ userIds, now }) => sql`
    insert into user_milestones (user_id, milestone_id, earned_at)
    select u.id, milestone.id, ${now}
    from unnest(${userIds}::uuid[]) u (id)
    cross join lateral (${selectCountsSql(sql`u.id`)}) progress
    join (values ${milestoneValues}) milestone (id, kind, threshold)
      on milestone.kind = progress.kind and milestone.threshold <= progress.count
    on conflict do nothing
    returning ${earnedColumns}`,
);

/** Newest first. */
function describeEarned(rows: EarnedRow[]): EarnedMilestone[] {
  return MILESTONES.flatMap((milestone) =>
    rows
      .filter((row) => row.milestoneId === milestone.id)
      .map(({ earnedAt }) => ({ ...milestone, earnedAt })),
  )
    .sort((first, second) => Date.parse(first.earnedAt) - Date.parse(second.earnedAt))
    .reverse();
}

/** Grants every milestone whose threshold the users' own counts have reached, and returns the new ones. */
export async function grantMilestones(
  context: OperationContext,
  userIds: string[],
): Promise<EarnedMilestone[]> {
  return describeEarned(await insertEarned(context, { userIds }));
}

export async function listMilestones(
  context: UserContext,
): Promise<RouteResponse<typeof MILESTONE_ROUTES.listMilestones>> {
  const [earnedRows, counts] = await Promise.all([
    selectEarned(context, context),
    selectCounts(context, context),
  ]);
  const upcoming = MILESTONES.filter(({ id }) => !earnedRows.some(({ milestoneId }) => milestoneId === id));
  return {
    earned: describeEarned(earnedRows),
    upcoming: upcoming.map((milestone) => ({
      ...milestone,
      count: counts.find(({ kind }) => kind === milestone.kind)?.count ?? 0,
    })),
  };
}
