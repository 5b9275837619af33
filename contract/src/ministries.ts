import * as z from 'zod';

import {
  createLineSchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  searchQuerySchema,
  userParamsSchema,
} from './fields';
import { noticeSchema } from './notices';
import type { RouteTable } from './route';

export const MINISTRY_MEMBER_STATUSES = ['requested', 'active', 'removed'] as const;
const memberStatusSchema = z.enum(MINISTRY_MEMBER_STATUSES);

const ministrySchema = z.object({
  id: z.string(),
  parishId: z.string(),
  communityId: z.string().nullable(),
  communityName: z.string().nullable(),
  name: z.string(),
  description: z.string(),
  autoApprove: z.boolean(),
  coordinatorIds: z.array(z.string()),
  coordinatorNames: z.array(z.string()).describe('In the order of coordinatorIds'),
  memberStatus: memberStatusSchema.nullable().describe('The caller’s status in the ministry'),
  isCoordinator: z.boolean(),
});
export type Ministry = z.output<typeof ministrySchema>;

const ministryDetailSchema = ministrySchema.extend({
  notices: z
    .array(noticeSchema)
    .describe('The 20 newest announcements; empty unless the caller is an active member'),
});
export type MinistryDetail = z.output<typeof ministryDetailSchema>;

const ministryMemberSchema = z.object({
  id: z.string(),
  ministryId: z.string(),
  userId: z.string(),
  status: memberStatusSchema,
  requestedAt: instantSchema,
  decidedAt: instantSchema.nullable(),
});

const ministryMemberDetailSchema = ministryMemberSchema.extend({
  displayName: z.string(),
  email: z.string(),
  phone: z.string().nullable().describe('Only for the ministry’s coordinators'),
  isCoordinator: z.boolean(),
});
export type MinistryMemberDetail = z.output<typeof ministryMemberDetailSchema>;

const ministryInputSchema = z.object({
  name: createLineSchema(120, 'Enter the ministry’s name'),
  description: createTextSchema(2000).optional(),
  autoApprove: z.boolean().optional(),
  communityId: idSchema.nullish(),
});

export const MINISTRY_ROUTES = {
  listMinistries: {
    method: 'GET',
    path: '/parishes/:id/ministries',
    summary: 'List the parish’s ministries by name',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(ministrySchema),
  },
  createMinistry: {
    method: 'POST',
    path: '/parishes/:id/ministries',
    summary: 'Create a ministry. Honours Idempotency-Key',
    acceptsIdempotencyKey: true,
    params: idParamsSchema,
    body: ministryInputSchema,
    response: ministrySchema,
  },
  getMinistry: {
    method: 'GET',
    path: '/ministries/:id',
    summary: 'Get a ministry and its announcements',
    params: idParamsSchema,
    response: ministryDetailSchema,
  },
  updateMinistry: {
    method: 'PATCH',
    path: '/ministries/:id',
    summary: 'Edit a ministry. A coordinator who is not an admin can change only autoApprove',
    params: idParamsSchema,
    body: ministryInputSchema.partial(),
    response: ministrySchema,
  },
  deleteMinistry: {
    method: 'DELETE',
    path: '/ministries/:id',
    summary: 'Delete a ministry that has no rosters',
    params: idParamsSchema,
  },
  appointCoordinator: {
    method: 'PUT',
    path: '/ministries/:id/coordinators/:userId',
    summary: 'Appoint a coordinator, who also becomes an active member',
    params: userParamsSchema,
  },
  demoteCoordinator: {
    method: 'DELETE',
    path: '/ministries/:id/coordinators/:userId',
    summary: 'End a coordinator’s role; the user stays a member',
    params: userParamsSchema,
  },
  joinMinistry: {
    method: 'POST',
    path: '/ministries/:id/join',
    summary: 'Request to join a ministry',
    params: idParamsSchema,
    response: ministryMemberSchema,
  },
  listMinistryMembers: {
    method: 'GET',
    path: '/ministries/:id/members',
    summary: 'List join requests, then active members, by name',
    params: idParamsSchema,
    query: searchQuerySchema,
    response: createPageSchema(ministryMemberDetailSchema),
  },
  approveMinistryMember: {
    method: 'POST',
    path: '/ministries/:id/members/:userId/approve',
    summary: 'Approve a join request',
    params: userParamsSchema,
    response: ministryMemberSchema,
  },
  removeMinistryMember: {
    method: 'DELETE',
    path: '/ministries/:id/members/:userId',
    summary: 'Reject a request or remove a member; with the caller’s own id, withdraw or leave',
    params: userParamsSchema,
  },
} as const satisfies RouteTable;
