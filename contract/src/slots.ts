import * as z from 'zod';

import { ASSIGNMENT_ACTIONS, ASSIGNMENT_STATUSES, DECLINE_REASON_CODES } from './assignment-rules';
import {
  createLineSchema,
  createPageSchema,
  createTextSchema,
  flagSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  parishPageQuerySchema,
  searchQuerySchema,
} from './fields';
import type { RouteTable } from './route';
import {
  dateRangeShape,
  localIntervalShape,
  occurrenceShape,
  seriesInputShape,
  seriesScopeQuerySchema,
  validateDateRange,
  validateSeries,
} from './series';

export const MAX_SLOT_PLACES = 50;
export const DELETED_USER_NAME = 'Former volunteer';

export const slotSchema = z.object({
  id: z.string(),
  parishId: z.string(),
  ministryId: z.string(),
  ministryName: z.string(),
  communityId: z.string().nullable(),
  communityName: z.string().nullable(),
  title: z.string(),
  description: z.string(),
  ...occurrenceShape,
  places: z.number(),
  remainingCapacity: z.number(),
  checkinEnabled: z.boolean(),
  isCheckinAvailable: z.boolean().describe('checkinEnabled, and the parish has the checkin module on'),
  cancelledAt: instantSchema.nullable(),
  createdBy: z.string().nullable(),
});
export type Slot = z.output<typeof slotSchema>;

export const assignmentStateShape = {
  status: z.enum(ASSIGNMENT_STATUSES),
  checkedInAt: instantSchema.nullable(),
  declineReasonCode: z.enum(DECLINE_REASON_CODES).nullable(),
  declineComment: z.string().nullable(),
  wasCheckinAvailable: z.boolean().describe('The slot’s isCheckinAvailable at the last status change'),
};

const assigneeSchema = z
  .object({
    id: z.string(),
    userId: z.string().nullable(),
    displayName: z.string(),
    phone: z.string().nullable(),
    updatedAt: instantSchema.nullable(),
    ...assignmentStateShape,
  })
  .describe('A teammate appears to a volunteer as "confirmed", with no attendance or contact details');
export type Assignee = z.output<typeof assigneeSchema>;

const rosteredSlotSchema = slotSchema.extend({
  requiresApproval: z.boolean().describe('Whether the caller’s take would wait for a coordinator'),
  isCoordinator: z.boolean().describe('Whether the caller coordinates the slot’s ministry'),
  assignments: z.array(assigneeSchema),
});
export type RosteredSlot = z.output<typeof rosteredSlotSchema>;

const slotHistoryEntrySchema = z.object({
  id: z.number(),
  assignmentId: z.string(),
  action: z.enum(ASSIGNMENT_ACTIONS),
  displayName: z.string(),
  actorName: z.string().nullable().describe('Null for a scheduled job or a deleted account'),
  oldStatus: z.enum(ASSIGNMENT_STATUSES).nullable(),
  newStatus: z.enum(ASSIGNMENT_STATUSES),
  createdAt: instantSchema,
  localCreatedAt: z.string(),
});
export type SlotHistoryEntry = z.output<typeof slotHistoryEntrySchema>;

const candidateSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  email: z.string(),
  assignmentStatus: z.enum(ASSIGNMENT_STATUSES).nullable().describe('The member’s status on this slot'),
  lastServedOn: z.string().nullable().describe('In this ministry'),
  nextServesOn: z.string().nullable().describe('In this ministry, unanswered invitations included'),
  upcomingCount: z.number().describe('Future assignments in this ministry, unanswered invitations included'),
  isBusy: z.boolean().describe('Whether the member serves anywhere else during this slot'),
});
export type Candidate = z.output<typeof candidateSchema>;

const slotDetailsSchema = z.object({
  title: createLineSchema(120, 'Enter a title'),
  description: createTextSchema(2000).optional(),
  communityId: idSchema.nullish(),
  places: z.int(`Enter a number from 1 to ${MAX_SLOT_PLACES}`).min(1).max(MAX_SLOT_PLACES),
  checkinEnabled: z.boolean(),
});

export const SLOT_ROUTES = {
  createSlots: {
    method: 'POST',
    path: '/ministries/:id/slots',
    summary: 'Create a slot or a weekly series. Honours Idempotency-Key',
    acceptsIdempotencyKey: true,
    params: idParamsSchema,
    body: slotDetailsSchema.extend(seriesInputShape).superRefine(validateSeries),
    response: z.object({ items: z.array(slotSchema) }),
  },
  listSlots: {
    method: 'GET',
    path: '/slots',
    summary: 'List the caller’s open positions (open=1), or a ministry’s slots; from defaults to today',
    query: parishPageQuerySchema
      .extend({
        open: flagSchema.optional(),
        includeFull: flagSchema.optional(),
        ministryId: idSchema.optional(),
        ...dateRangeShape,
      })
      .superRefine(validateDateRange)
      .refine(({ open, ministryId }) => open === true || ministryId !== undefined, {
        path: ['ministryId'],
        error: 'Required unless "open" is 1',
      }),
    response: createPageSchema(rosteredSlotSchema).extend({
      ministries: z
        .array(
          z.object({
            id: z.string(),
            parishId: z.string(),
            name: z.string(),
            autoApprove: z.boolean(),
            isCoordinator: z.boolean(),
            joinRequestCount: z.number(),
          }),
        )
        .describe(
          'The caller’s ministries; joinRequestCount is 0 unless the caller coordinates the ministry',
        ),
    }),
  },
  getSlot: {
    method: 'GET',
    path: '/slots/:id',
    summary: 'Get a slot and the assignments that the caller may see',
    params: idParamsSchema,
    response: rosteredSlotSchema,
  },
  updateSlot: {
    method: 'PATCH',
    path: '/slots/:id',
    summary: 'Edit a slot, or the rest of its series',
    params: idParamsSchema,
    query: seriesScopeQuerySchema,
    body: slotDetailsSchema.extend(localIntervalShape).partial(),
    response: rosteredSlotSchema,
  },
  cancelSlot: {
    method: 'DELETE',
    path: '/slots/:id',
    summary: 'Cancel a slot, or the rest of its series',
    params: idParamsSchema,
    query: seriesScopeQuerySchema,
    response: rosteredSlotSchema,
  },
  getSlotImpact: {
    method: 'GET',
    path: '/slots/:id/impact',
    summary: 'Count the slots and volunteers that an edit or a cancellation would affect',
    params: idParamsSchema,
    query: seriesScopeQuerySchema,
    response: z.object({ slotCount: z.number(), volunteerCount: z.number() }),
  },
  getSlotQrCode: {
    method: 'GET',
    path: '/slots/:id/qr',
    summary: 'Get the check-in code',
    params: idParamsSchema,
    response: z.object({ payload: z.string() }),
  },
  listSlotHistory: {
    method: 'GET',
    path: '/slots/:id/history',
    summary: 'List the status changes of the slot’s assignments, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(slotHistoryEntrySchema),
  },
  listCandidates: {
    method: 'GET',
    path: '/slots/:id/candidates',
    summary: 'List the ministry’s members by name, with their availability for the slot',
    params: idParamsSchema,
    query: searchQuerySchema,
    response: createPageSchema(candidateSchema).extend({
      slot: slotSchema,
      nextUnfilledSlotId: z.string().nullable(),
    }),
  },
} as const satisfies RouteTable;
