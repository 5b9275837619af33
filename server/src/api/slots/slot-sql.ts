import type { Slot } from '@lucerna/contract';
import { sql } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { formatInstantSql, isModuleOnSql, selectIntervalSql } from '../../database/sql-fragments';
import { defineStatement, requireRow } from '../../database/statement';

/** Joins slot `s` to its ministry `m`, parish `p` and community `c`. */
export const slotJoins = sql`
  join ministries m on m.id = s.ministry_id
  join parishes p on p.id = m.parish_id
  left join communities c on c.id = s.community_id`;

export const remainingCapacitySql = sql`(
  s.places - (select count(*)::int from assignments where slot_id = s.id and status <> 'declined')
)`;

/** The contract's Slot. Requires `slotJoins`. */
export const slotColumns = sql`
  s.id, p.id as "parishId", m.id as "ministryId", m.name as "ministryName", c.id as "communityId",
  c.name as "communityName", s.series_id as "seriesId", s.title, s.description, ${selectIntervalSql('s')},
  s.places, ${remainingCapacitySql} as "remainingCapacity", s.checkin_enabled as "checkinEnabled",
  s.checkin_enabled and ${isModuleOnSql('serve')} and ${isModuleOnSql('checkin')} as "isCheckinAvailable",
  ${formatInstantSql(sql`s.cancelled_at`)} as "cancelledAt", s.created_by as "createdBy"`;

export const listSlotsById = defineStatement<{ slotIds: string[] }, Slot>(
  ({ slotIds }) => sql`
    select ${slotColumns} from slots s ${slotJoins} where s.id = any(${slotIds}) order by s.starts_at, s.id`,
);

export async function getSlot(context: OperationContext, slotId: string): Promise<Slot> {
  return requireRow(await listSlotsById(context, { slotIds: [slotId] }));
}
