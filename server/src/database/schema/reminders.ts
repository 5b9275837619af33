import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, unique, uniqueIndex } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { assignments } from './assignments';
import { createIdColumn, createInstantColumn, createOwnerColumn } from './columns';
import { events } from './events';

export const reminders = pgTable(
  'reminders',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(() => users.id).notNull(),
    assignmentId: createOwnerColumn(() => assignments.id),
    eventId: createOwnerColumn(() => events.id),
    leadMinutes: integer().notNull(),
    remindAt: createInstantColumn().notNull(),
    /** When the reminder was sent or discarded. */
    processedAt: createInstantColumn(),
  },
  (table) => [
    unique('reminders_assignment_lead_unique').on(table.assignmentId, table.leadMinutes),
    uniqueIndex('reminders_event_user_unique')
      .on(table.eventId, table.userId)
      .where(sql`${table.eventId} is not null`),
    index('reminders_user_index').on(table.userId, table.processedAt),
    index('reminders_due_index')
      .on(table.remindAt)
      .where(sql`${table.processedAt} is null`),
    check('reminders_target_check', sql`num_nonnulls(${table.assignmentId}, ${table.eventId}) = 1`),
  ],
);
