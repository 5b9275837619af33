import * as z from 'zod';

import {
  createLineSchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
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

export const EVENT_TYPES = ['celebration', 'meeting', 'activity'] as const;
const eventTypeSchema = z.enum(EVENT_TYPES, 'Choose celebration, meeting or activity');

export const eventSchema = z.object({
  id: z.string(),
  parishId: z.string(),
  communityId: z.string().nullable(),
  communityName: z.string().nullable(),
  type: eventTypeSchema,
  title: z.string(),
  description: z.string(),
  place: z.string(),
  ...occurrenceShape,
  reminderLeadMinutes: z
    .number()
    .nullable()
    .describe('The lead time of the caller’s reminder, if there is one'),
});
export type ParishEvent = z.output<typeof eventSchema>;

const eventDetailsSchema = z.object({
  type: eventTypeSchema,
  title: createLineSchema(120, 'Enter a title'),
  description: createTextSchema(2000).optional(),
  place: createLineSchema(200).optional(),
  communityId: idSchema.nullish(),
});

export const EVENT_ROUTES = {
  listEvents: {
    method: 'GET',
    path: '/parishes/:id/events',
    summary:
      'List events by start; without from, those that have not ended. communityId keeps parish-wide events',
    params: idParamsSchema,
    query: pageQuerySchema
      .extend({ ...dateRangeShape, communityId: idSchema.optional(), type: eventTypeSchema.optional() })
      .superRefine(validateDateRange),
    response: createPageSchema(eventSchema),
  },
  createEvent: {
    method: 'POST',
    path: '/parishes/:id/events',
    summary: 'Create an event or a weekly series, and return the first. Honours Idempotency-Key',
    acceptsIdempotencyKey: true,
    params: idParamsSchema,
    body: eventDetailsSchema.extend(seriesInputShape).superRefine(validateSeries),
    response: eventSchema,
  },
  getEvent: {
    method: 'GET',
    path: '/events/:id',
    summary: 'Get an event',
    params: idParamsSchema,
    response: eventSchema,
  },
  updateEvent: {
    method: 'PATCH',
    path: '/events/:id',
    summary: 'Edit an event, or the rest of its series',
    params: idParamsSchema,
    query: seriesScopeQuerySchema,
    body: eventDetailsSchema.extend(localIntervalShape).partial(),
    response: eventSchema,
  },
  deleteEvent: {
    method: 'DELETE',
    path: '/events/:id',
    summary: 'Delete an event, or the rest of its series',
    params: idParamsSchema,
    query: seriesScopeQuerySchema,
  },
} as const satisfies RouteTable;
