import * as z from 'zod';

import { conflictSchema } from './errors';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  parishPageQuerySchema,
} from './fields';
import { earnedMilestoneSchema } from './milestones';
import type { RouteTable } from './route';
import { assignmentStateShape, MAX_SLOT_PLACES, slotSchema } from './slots';

const assignmentSchema = z.object({
  id: z.string(),
  slotId: z.string(),
  userId: z.string().nullable().describe('Null after the account is deleted'),
  updatedAt: instantSchema,
  ...assignmentStateShape,
});
export type Assignment = z.output<typeof assignmentSchema>;

export const ownAssignmentSchema = assignmentSchema.extend({
  slot: slotSchema,
  teammateNames: z.array(z.string()),
  conflicts: z.array(conflictSchema).describe('Empty unless the status is "invited"'),
});
export type OwnAssignment = z.output<typeof ownAssignmentSchema>;

const commitmentBodySchema = z.object({
  allowOverlap: z.boolean().optional(),
  expectedStartsAt: z.iso.datetime({ offset: true }).optional(),
});

const assignmentViewSchema = z.enum(['roster', 'pending', 'history']);
export type AssignmentView = z.output<typeof assignmentViewSchema>;

const checkinBodySchema = z.object({ slotId: z.string().max(5000), secret: z.string().max(5000) });
export type CheckinCode = z.output<typeof checkinBodySchema>;

export function formatCheckinCode({ slotId, secret }: CheckinCode): string {
  return `${slotId}:${secret}`;
}

/** Returns null unless `payload` has the form `slotId:qrSecret`. */
export function parseCheckinCode(payload: string): CheckinCode | null {
  const [, idText, secret] = /^([^:]+):([\w-]{1,100})$/.exec(payload.trim()) ?? [];
  const slotId = idSchema.safeParse(idText).data;
  return slotId && secret ? { slotId, secret } : null;
}

const transitionRoute = { method: 'POST', params: idParamsSchema, response: assignmentSchema } as const;

export const ASSIGNMENT_ROUTES = {
  listAssignments: {
    method: 'GET',
    path: '/assignments',
    summary: 'List the user’s roster, pending items or past service',
    query: parishPageQuerySchema.extend({ view: assignmentViewSchema.default('roster') }),
    response: createPageSchema(ownAssignmentSchema),
  },
  getAssignment: {
    method: 'GET',
    path: '/assignments/:id',
    summary: 'Get one of the user’s assignments',
    params: idParamsSchema,
    response: ownAssignmentSchema.extend({ coordinatorNames: z.array(z.string()) }),
  },
  takeSlot: {
    ...transitionRoute,
    path: '/slots/:id/take',
    summary: 'Take a place on a slot',
    body: commitmentBodySchema,
  },
  inviteVolunteers: {
    method: 'POST',
    path: '/slots/:id/invitations',
    summary: 'Invite ministry members, all or none',
    params: idParamsSchema,
    body: z.object({ userIds: z.array(idSchema).min(1).max(MAX_SLOT_PLACES) }),
    response: z.object({ items: z.array(assignmentSchema) }),
  },
  confirmAssignment: {
    ...transitionRoute,
    path: '/assignments/:id/confirm',
    summary: 'Confirm an invitation',
    body: commitmentBodySchema,
  },
  declineAssignment: {
    ...transitionRoute,
    path: '/assignments/:id/decline',
    summary: 'Decline an assignment or withdraw a request',
    body: z.object({ comment: createTextSchema(500).nullish() }),
  },
  approveAssignment: {
    ...transitionRoute,
    path: '/assignments/:id/approve',
    summary: 'Approve a request to serve',
  },
  revokeAssignment: {
    ...transitionRoute,
    path: '/assignments/:id/revoke',
    summary: 'Remove a volunteer from a slot',
  },
  recordAttendance: {
    ...transitionRoute,
    path: '/assignments/:id/record-attendance',
    summary: 'Correct a missed assignment to checked in',
  },
  checkIn: {
    method: 'POST',
    path: '/checkin',
    summary: 'Check in with a scanned code',
    body: checkinBodySchema,
    response: assignmentSchema.extend({ slot: slotSchema, earnedMilestones: z.array(earnedMilestoneSchema) }),
  },
} as const satisfies RouteTable;
