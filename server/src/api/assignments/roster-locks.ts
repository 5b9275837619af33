import { type SQL, sql } from 'drizzle-orm';

import { defineStatement } from '../../database/statement';

/** Locks the matching users, then the matching slots, each by ascending id. */
export function lockRowsSql(userCondition: SQL, slotCondition: SQL): SQL {
  // CASE fixes the order in which PostgreSQL evaluates the two subqueries.
  return sql`
    select case
      when (select count(*) from (select from users where ${userCondition} order by id for no key update) u) >= 0
      then (select count(*) from (select from slots where ${slotCondition} order by id for no key update) s)
    end`;
}

/** Read the locked state in a later statement: READ COMMITTED takes a new snapshot per statement. */
export const lockRosterRows = defineStatement<{ userIds?: string[]; slotIds?: string[] }>(
  ({ userIds, slotIds }) => lockRowsSql(sql`id = any(${userIds})`, sql`id = any(${slotIds})`),
);
