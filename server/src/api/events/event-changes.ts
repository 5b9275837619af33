import {
  DAY_MS,
  type EVENT_ROUTES,
  type LocalInterval,
  type ParishEvent,
  type ParsedRequest,
  type SeriesScope,
} from '@lucerna/contract';
import { eq, inArray, sql } from 'drizzle-orm';

import type { OperationContext } from '../../context';
import { events } from '../../database/schema/events';
import { selectIntervalSql } from '../../database/sql-fragments';
import { defineStatement, requireRow } from '../../database/statement';
import { runTransaction } from '../../database/transaction';
import type { ResourceContext } from '../../http/endpoint';
import { resetEventReminders } from '../reminders/event-reminders';
import { expandSeries, matchSeriesScopeSql, rescheduleSeries } from '../series/occurrences';
import { runSchedulingTransaction } from '../series/scheduling-transaction';
import { getEvent, MAX_EVENT_DAYS } from './event-queries';

const maxDuration = {
  milliseconds: MAX_EVENT_DAYS * DAY_MS,
  message: `An event lasts at most ${MAX_EVENT_DAYS} days`,
};

const lockEventScope = defineStatement<
  { eventId: string; scope: SeriesScope },
  LocalInterval & { id: string }
>(
  ({ eventId, scope }) => sql`
    select e.id, ${selectIntervalSql('e')}
    from events anchor join parishes p on p.id = anchor.parish_id
    join events e on e.parish_id = p.id and ${matchSeriesScopeSql('e', scope)}
    where anchor.id = ${eventId} order by e.id for no key update of e`,
);

export function createEvents(
  context: ResourceContext,
  input: ParsedRequest<typeof EVENT_ROUTES.createEvent>['body'],
): Promise<ParishEvent> {
  const { parishId } = context.access;
  return runSchedulingTransaction(context, input, async (transaction, timeZone) => {
    const occurrences = await expandSeries(transaction, input, { timeZone, maxDuration });
    const rows = await transaction.database
      .insert(events)
      .values(occurrences.map((occurrence) => ({ ...input, ...occurrence, parishId })))
      .returning({ id: events.id });
    return getEvent(transaction, requireRow(rows).id);
  });
}

export function updateEvents(
  context: ResourceContext,
  eventId: string,
  scope: SeriesScope,
  changes: ParsedRequest<typeof EVENT_ROUTES.updateEvent>['body'],
): Promise<ParishEvent> {
  return runSchedulingTransaction(context, changes, async (transaction, timeZone) => {
    const occurrences = await lockEventScope(transaction, { eventId, scope });
    const anchor = requireRow(occurrences.filter(({ id }) => id === eventId));

    for (const { previous, startsAt, endsAt } of await rescheduleSeries(
      transaction,
      { anchor, occurrences },
      changes,
      { timeZone, maxDuration },
    )) {
      await transaction.database
        .update(events)
        .set({ ...changes, startsAt, endsAt })
        .where(eq(events.id, previous.id));
    }
    await resetEventReminders(transaction, { eventIds: occurrences.map(({ id }) => id) });
    return getEvent(transaction, eventId);
  });
}

/** A foreign key deletes the events' reminders. */
export function deleteEvents(context: OperationContext, eventId: string, scope: SeriesScope): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const eventIds = (await lockEventScope(transaction, { eventId, scope })).map(({ id }) => id);
    await transaction.database.delete(events).where(inArray(events.id, eventIds));
  });
}
