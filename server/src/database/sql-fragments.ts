import { DELETED_USER_NAME, type ModuleName } from '@lucerna/contract';
import { type SQL, sql } from 'drizzle-orm';

// Statements use fixed table aliases, on which these fragments rely: p = parishes, u = users.

export function formatInstantSql(instant: SQL): SQL {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function formatLocalSql(instant: SQL): SQL {
  return sql`to_char(${instant} at time zone p.time_zone, 'YYYY-MM-DD"T"HH24:MI')`;
}

export function getLocalDateSql(instant: SQL): SQL {
  return sql`(${instant} at time zone p.time_zone)::date`;
}

export function getDayStartSql(date: SQL): SQL {
  return sql`((${date})::timestamp at time zone p.time_zone)`;
}

export function isModuleOnSql(moduleName: ModuleName): SQL {
  return sql.raw(`(p.modules -> '${moduleName}')::boolean`);
}

/** Inlines constant `values` for an IN list, so that the planner can match partial indexes. */
export function formatListSql(values: readonly string[]): SQL {
  return sql`${values}`.inlineParams();
}

/** The time columns of the slot or event with alias `tableAlias`. */
export function selectIntervalSql(tableAlias: 's' | 'e'): SQL {
  const startsAt = sql.raw(`${tableAlias}.starts_at`);
  const endsAt = sql.raw(`${tableAlias}.ends_at`);
  return sql`
    ${formatInstantSql(startsAt)} as "startsAt", ${formatInstantSql(endsAt)} as "endsAt",
    ${formatLocalSql(startsAt)} as "localStartsAt", ${formatLocalSql(endsAt)} as "localEndsAt"`;
}

/** True if `searchText` contains every word of `query`, ignoring case, accents and punctuation. */
export function matchSearchSql(searchText: SQL, query: SQL): SQL {
  return sql`${searchText} like all (array(
    select '%' || term || '%'
    from unnest(string_to_array(regexp_replace(normalize_search_text(${query}), '[%_\\\\]', '\\\\\\&', 'g'), ' ')) term
  ))`;
}

export const displayNameSql = sql`coalesce(u.display_name, ${DELETED_USER_NAME})`.inlineParams();

/** True if `query` matches the user's name, or is the start of their email. */
export function matchUserSearchSql(query: SQL): SQL {
  return sql`(${matchSearchSql(sql`u.search_name`, query)} or starts_with(u.email, lower(${query})))`;
}
