// The slots and assignments that an edit or a cancellation applies to.
import { ApiError, LIVE_STATUSES, type SeriesScope, type Slot } from '@lucerna/contract';
import { sql } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { formatListSql } from '../../database/sql-fragments';
import { defineStatement, requireRow } from '../../database/statement';
import { lockRosterRows } from '../assignments/roster-locks';
import { matchSeriesScopeSql } from '../series/occurrences';
import { listSlotsById } from './slot-sql';

export interface SlotOccupant {
  assignmentId: string;
  slotId: string;
  userId: string | null;
  /** False once the assignee has checked in. */
  isLive: boolean;
  isMinistryMember: boolean;
}

export type OccupiedSlot = Slot & { occupants: SlotOccupant[] };

const selectScopeIds = defineStatement<{ slotId: string; scope: SeriesScope }, { id: string }>(
  ({ slotId, scope }) => sql`
    select s.id from slots anchor
    join slots s on s.ministry_id = anchor.ministry_id and ${matchSeriesScopeSql('s', scope)}
    where anchor.id = ${slotId}`,
);

const selectOccupants = defineStatement<{ slotIds: string[] }, SlotOccupant>(
  ({ slotIds }) => sql`
    select a.id as "assignmentId", s.id as "slotId", a.user_id as "userId",
      a.status in ${formatListSql(LIVE_STATUSES)} as "isLive", mm.id is not null as "isMinistryMember"
    from slots s join assignments a on a.slot_id = s.id
    left join ministry_members mm on mm.user_id = a.user_id and mm.ministry_id = s.ministry_id and mm.status = 'active'
    where s.id = any(${slotIds}) and a.status <> 'declined'`,
);

/** Locks the slots in `scope`, and returns those that can still change. Throws if slot `slotId` took place. */
export async function lockSlotScope(
  transaction: OperationContext,
  slotId: string,
  scope: SeriesScope,
): Promise<{ anchor: Slot; occurrences: OccupiedSlot[] }> {
  const slotIds = (await selectScopeIds(transaction, { slotId, scope })).map(({ id }) => id);
  await lockRosterRows(transaction, { slotIds });
  const lockedSlots = await listSlotsById(transaction, { slotIds });
  const occupants = await selectOccupants(transaction, { slotIds });

  const hasEnded = ({ endsAt }: Slot): boolean => Date.parse(endsAt) < transaction.now.getTime();
  const anchor = requireRow(lockedSlots.filter(({ id }) => id === slotId));
  if (!anchor.cancelledAt && hasEnded(anchor)) throw new ApiError('slotEnded');

  const occurrences = lockedSlots
    .filter((slot) => !slot.cancelledAt && !hasEnded(slot))
    .map((slot) => ({ ...slot, occupants: occupants.filter((occupant) => occupant.slotId === slot.id) }));
  return { anchor, occurrences };
}

export async function getSlotImpact(
  context: OperationContext,
  slotId: string,
  scope: SeriesScope,
): Promise<{ slotCount: number; volunteerCount: number }> {
  const { occurrences } = await lockSlotScope(context, slotId, scope);
  const volunteerIds = occurrences.flatMap(({ occupants }) =>
    occupants.flatMap(({ userId }) => userId ?? []),
  );
  return { slotCount: occurrences.length, volunteerCount: new Set(volunteerIds).size };
}
