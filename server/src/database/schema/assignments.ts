import {
  ASSIGNMENT_ACTIONS,
  ASSIGNMENT_STATUSES,
  DECLINE_REASON_CODES,
  LIVE_STATUSES,
} from '@lucerna/contract';
import { sql } from 'drizzle-orm';
import { bigint, boolean, foreignKey, index, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { formatListSql } from '../sql-fragments';
import { users } from './accounts';
import {
  createIdColumn,
  createInstantColumn,
  createOwnerColumn,
  createSparseIndex,
  createWeakReferenceColumn,
} from './columns';
import { slots } from './slots';

export const assignmentStatus = pgEnum('assignment_status', ASSIGNMENT_STATUSES);

export const assignments = pgTable(
  'assignments',
  {
    id: createIdColumn(),
    slotId: uuid().notNull(),
    /** A copy that the foreign key keeps current, so that an index separates upcoming rows from history. */
    slotEndsAt: createInstantColumn().notNull(),
    userId: createWeakReferenceColumn(() => users.id),
    status: assignmentStatus().notNull(),
    declineReasonCode: text({ enum: DECLINE_REASON_CODES }),
    declineComment: text(),
    wasCheckinAvailable: boolean().notNull(),
    /** When to remind the invitee. Null once the reminder is sent or the invitation is answered. */
    invitationReminderAt: createInstantColumn(),
    checkedInAt: createInstantColumn(),
    updatedAt: createInstantColumn().notNull(),
  },
  (table) => [
    foreignKey({
      name: 'assignments_slot_fk',
      columns: [table.slotId, table.slotEndsAt],
      foreignColumns: [slots.id, slots.endsAt],
    })
      .onUpdate('cascade')
      .onDelete('cascade'),
    unique('assignments_slot_user_unique').on(table.slotId, table.userId),
    index('assignments_user_end_index').on(table.userId, table.slotEndsAt),
    index('assignments_live_end_index')
      .on(table.status, table.slotEndsAt)
      .where(sql`${table.status} in ${formatListSql(LIVE_STATUSES)}`),
    createSparseIndex('assignments_invitation_reminder_index', table.invitationReminderAt),
  ],
);

/** Append-only. */
export const assignmentHistory = pgTable(
  'assignment_history',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    assignmentId: createOwnerColumn(() => assignments.id).notNull(),
    actorId: createWeakReferenceColumn(() => users.id),
    action: text({ enum: ASSIGNMENT_ACTIONS }).notNull(),
    oldStatus: assignmentStatus(),
    newStatus: assignmentStatus().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index('assignment_history_assignment_index').on(table.assignmentId),
    createSparseIndex('assignment_history_actor_index', table.actorId),
  ],
);
