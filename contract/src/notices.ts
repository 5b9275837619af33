import * as z from 'zod';

import {
  createLineSchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  parishPageQuerySchema,
} from './fields';
import type { RouteTable } from './route';

export const NOTICE_KINDS = [
  'announcement',
  'invited',
  'approved',
  'revoked',
  'slot_changed',
  'slot_cancelled',
  'approval_requested',
  'declined',
  'join_requested',
  'join_decided',
  'vacancy',
  'assignment_reminder',
  'invitation_reminder',
  'event_reminder',
  'staffing_digest',
  'campaign_interest',
  'password_link',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const noticeSchema = z.object({
  id: z.string(),
  kind: z.enum(NOTICE_KINDS),
  parishId: z.string(),
  ministryId: z.string().nullable(),
  recipientId: z.string().nullable(),
  sourceName: z.string().describe('The name of the ministry, or else of the parish'),
  title: z.string(),
  body: z.string(),
  link: z.string().nullable().describe('The lucerna:// URL of the notice’s subject'),
  sentAt: instantSchema,
  localSentAt: z.string(),
  sendPush: z.boolean(),
  readAt: instantSchema.nullable(),
  canDelete: z.boolean(),
});
export type Notice = z.output<typeof noticeSchema>;

export const NOTICE_ROUTES = {
  listNotices: {
    method: 'GET',
    path: '/notices',
    summary: 'List the inbox, newest first; with ministryId, only that ministry’s announcements',
    query: parishPageQuerySchema.extend({ ministryId: idSchema.optional() }),
    response: createPageSchema(noticeSchema),
  },
  getNotice: {
    method: 'GET',
    path: '/notices/:id',
    summary: 'Get a notice',
    params: idParamsSchema,
    response: noticeSchema,
  },
  markNoticeRead: {
    method: 'POST',
    path: '/notices/:id/read',
    summary: 'Mark a notice as read',
    params: idParamsSchema,
    response: noticeSchema,
  },
  markAllNoticesRead: { method: 'POST', path: '/notices/read-all', summary: 'Mark the whole inbox as read' },
  postNotice: {
    method: 'POST',
    path: '/notices',
    summary: 'Post an announcement to a parish or a ministry. Honours Idempotency-Key',
    acceptsIdempotencyKey: true,
    body: z.object({
      parishId: idSchema,
      ministryId: idSchema.nullish(),
      title: createLineSchema(120, 'Enter a title'),
      body: createTextSchema(2000, 'Write a message'),
      sendPush: z.boolean(),
    }),
    response: noticeSchema,
  },
  deleteNotice: {
    method: 'DELETE',
    path: '/notices/:id',
    summary: 'Delete an announcement',
    params: idParamsSchema,
  },
} as const satisfies RouteTable;
