import { ApiError, createFieldError, type LocalInterval } from '@lucerna/contract';
import { eq, sql } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { events } from '../../database/schema/events';
import { slots } from '../../database/schema/slots';
import { selectIntervalSql } from '../../database/sql-fragments';
import { defineStatement } from '../../database/statement';
import { resetSlotReminders } from '../reminders/assignment-reminders';
import { resetEventReminders } from '../reminders/event-reminders';
import { resolveIntervals } from '../series/occurrences';

// Only Area/City names: AT TIME ZONE reads a name such as CET as a fixed offset with no daylight saving.
const selectTimeZones = defineStatement<object, { name: string }>(
  () => sql`
    select name from pg_timezone_names
    where name = 'UTC' or (name like '%/%' and name !~ '^(posix|right|Etc|SystemV)/')
    order by name`,
);

type FutureOccurrence = LocalInterval & { id: string };

const lockFutureSlots = defineStatement<{ parishId: string }, FutureOccurrence>(
  ({ parishId, now }) => sql`
    select s.id, ${selectIntervalSql('s')}
    from parishes p join ministries m on m.parish_id = p.id join slots s on s.ministry_id = m.id
    where p.id = ${parishId} and s.starts_at > ${now} and s.cancelled_at is null
    order by s.id for no key update of s`,
);

// A cancelled slot cannot be edited, so a nonexistent local time is shifted instead of refused.
const moveCancelledSlots = defineStatement<{ parishId: string; timeZone: string }>(
  ({ parishId, timeZone, now }) => {
    const startsAt = sql`s.starts_at at time zone p.time_zone at time zone ${timeZone}`;
    return sql`
    update slots s set starts_at = ${startsAt}, ends_at = ${startsAt} + (s.ends_at - s.starts_at)
    from parishes p join ministries m on m.parish_id = p.id
    where p.id = ${parishId} and s.ministry_id = m.id and s.starts_at > ${now} and s.cancelled_at is not null`;
  },
);

const selectFutureEvents = defineStatement<{ parishId: string }, FutureOccurrence>(
  ({ parishId, now }) => sql`
    select e.id, ${selectIntervalSql('e')}
    from parishes p join events e on e.parish_id = p.id
    where p.id = ${parishId} and e.starts_at > ${now}`,
);

// pg_timezone_names parses every zone file on each read, so the names are read once per process.
let cachedTimeZones: string[] | undefined;

export async function listTimeZones(context: OperationContext): Promise<string[]> {
  cachedTimeZones ??= (await selectTimeZones(context, {})).map(({ name }) => name);
  return cachedTimeZones;
}

/** Returns the IANA spelling of `typedName`, ignoring case and accepting spaces for underscores. */
export async function resolveTimeZone(context: OperationContext, typedName: string): Promise<string> {
  const normalizedName = typedName.replaceAll(' ', '_').toLowerCase();
  const timeZone = (await listTimeZones(context)).find((name) => name.toLowerCase() === normalizedName);
  if (!timeZone)
    throw createFieldError('timeZone', `“${typedName}” is not a time zone like America/New_York`);
  return timeZone;
}

/** Keeps the wall-clock times of future slots and events in `timeZone`. Call it before storing the new zone. */
export async function moveToTimeZone(
  transaction: OperationContext,
  parishId: string,
  timeZone: string,
): Promise<void> {
  const moveOccurrences = async (
    table: typeof slots | typeof events,
    occurrences: FutureOccurrence[],
  ): Promise<string[]> => {
    const intervals = await resolveIntervals(transaction, occurrences, { timeZone }).catch(
      (error: unknown) => {
        if (!(error instanceof ApiError)) throw error;
        throw createFieldError('timeZone', `${error.message}. Move the slot or event at that time first`);
      },
    );
    for (const { id, startsAt, endsAt } of intervals) {
      await transaction.database.update(table).set({ startsAt, endsAt }).where(eq(table.id, id));
    }
    return occurrences.map(({ id }) => id);
  };

  await resetSlotReminders(
    transaction,
    await moveOccurrences(slots, await lockFutureSlots(transaction, { parishId })),
  );
  await moveCancelledSlots(transaction, { parishId, timeZone });
  const eventIds = await moveOccurrences(events, await selectFutureEvents(transaction, { parishId }));
  await resetEventReminders(transaction, { eventIds });
}
