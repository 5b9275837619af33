import type { PARISH_ROUTES, Page, ParishDetail, ParishSearchResult, ParsedRequest } from '@lucerna/contract';
import { eq, type SQL, sql } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { parishes } from '../../database/schema/parishes';
import { formatInstantSql, matchSearchSql } from '../../database/sql-fragments';
import { defineStatement, requireRow } from '../../database/statement';
import { fetchPage, type PageBounds } from '../../http/pagination';

type ParishSearch = ParsedRequest<typeof PARISH_ROUTES.searchParishes>['query'];

function selectParishColumnsSql(now: SQL): SQL {
  return sql`
    p.id, p.name, p.city, p.lat, p.lng, p.time_zone as "timeZone", p.modules,
    extract(epoch from (${now} at time zone p.time_zone) - (${now} at time zone 'UTC'))::int / 60
      as "utcOffsetMinutes",
    ${formatInstantSql(sql`p.created_at`)} as "createdAt"`;
}

export function selectParishDetailSql(parishId: SQL, now: SQL): SQL {
  return sql`
    select ${selectParishColumnsSql(now)}, (
      select coalesce(json_agg(community order by normalize_search_text(name), id), '[]')
      from (select id, parish_id as "parishId", name, address from communities where parish_id = p.id) community
    ) as communities
    from parishes p where p.id = ${parishId}`;
}

const selectParish = defineStatement<{ parishId: string }, ParishDetail>(({ parishId, now }) =>
  selectParishDetailSql(parishId, now),
);

const selectMatchingParishes = defineStatement<
  ParishSearch & PageBounds<'sortDistance' | 'sortName' | 'id'>,
  ParishSearchResult & { sortDistance: number; sortName: string }
>(
  ({ q, lat, lng, now, afterSortDistance, afterSortName, afterId, rowLimit }) => sql`
    select ${selectParishColumnsSql(now)}, distance_km as "distanceKm",
      sort_distance as "sortDistance", p.search_text as "sortName"
    from (
      select p.*, distance_km, sort_distance
      from parishes p,
        lateral (
          select sind((p.lat - ${lat}) / 2) ^ 2 + cosd(p.lat) * cosd(${lat}) * sind((p.lng - ${lng}) / 2) ^ 2
        ) haversine (value),
        -- 12742 km is the Earth's mean diameter. A parish with no distance sorts last.
        lateral (select case when value is not null then 12742 * asin(sqrt(least(value, 1))) end) arc (distance_km),
        lateral (select coalesce(distance_km, 100000)) sort_key (sort_distance)
      where ${matchSearchSql(sql`p.search_text`, q)}
        and ((sort_distance, p.search_text, p.id) > (${afterSortDistance}, ${afterSortName}, ${afterId})) is not false
      order by sort_distance, p.search_text, p.id limit ${rowLimit}
    ) p
    order by sort_distance, p.search_text, p.id`,
);

/** Six decimal places are 11 cm. A smaller difference of coordinates could underflow in PostgreSQL. */
export function roundCoordinate<Value extends number | null | undefined>(degrees: Value): Value {
  return (typeof degrees === 'number' ? Number(degrees.toFixed(6)) : degrees) as Value;
}

export async function getParish(context: OperationContext, parishId: string): Promise<ParishDetail> {
  return requireRow(await selectParish(context, { parishId }));
}

export function searchParishes(
  context: OperationContext,
  query: ParishSearch,
): Promise<Page<ParishSearchResult>> {
  return fetchPage(query, { sortDistance: 'number', sortName: 'text', id: 'id' }, (bounds) =>
    selectMatchingParishes(context, {
      ...query,
      ...bounds,
      // "St.Mary's" finds "St. Mary Parish".
      q: query.q.replace(/\.|['’]s(?!\p{L})/giu, ' '),
      lat: roundCoordinate(query.lat),
      lng: roundCoordinate(query.lng),
    }),
  );
}

/**
 * Locks the parish row, which precedes every other lock. `share` keeps the time zone fixed while
 * wall-clock times are converted; `no key update` serializes changes of the zone and of the admins.
 */
export async function lockParish(
  { database }: OperationContext,
  parishId: string,
  strength: 'share' | 'no key update',
): Promise<typeof parishes.$inferSelect> {
  return requireRow(await database.select().from(parishes).where(eq(parishes.id, parishId)).for(strength));
}
