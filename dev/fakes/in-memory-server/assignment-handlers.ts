import { ApiError, ASSIGNMENT_ROUTES, isOccupyingStatus, MILESTONES } from '@lucerna/contract';

import {
  findAssignment,
  formatOwnAssignment,
  listOwnAssignments,
  transitionAssignment,
} from './assignment-operations';
import type { AssignmentRecord } from './records';
import {
  assertAllowed,
  createPage,
  defineHandler,
  type RequestContext,
  requireMembership,
  requireRecord,
} from './route-handler';

function requireOwnAssignment({ records, user }: RequestContext, id: string): AssignmentRecord {
  const assignment = requireRecord(records.assignments, id);
  assertAllowed(assignment.user === user);
  requireMembership(user, assignment.slot.parishId, 'serve');
  return assignment;
}

export const assignmentHandlers = [
  defineHandler(ASSIGNMENT_ROUTES.listAssignments, (context, { query }) => {
    requireMembership(context.user, query.parishId, 'serve');
    return createPage(listOwnAssignments(context, query.view), query);
  }),

  defineHandler(ASSIGNMENT_ROUTES.getAssignment, (context, { params }) => {
    const assignment = requireOwnAssignment(context, params.id);
    const coordinatorNames = assignment.slot.ministry.coordinators.map(({ displayName }) => displayName);
    return { ...formatOwnAssignment(context.records, assignment), coordinatorNames };
  }),

  defineHandler(ASSIGNMENT_ROUTES.takeSlot, (context, { params, body }) => {
    const { records, user } = context;
    const slot = requireRecord(records.slots, params.id);
    requireMembership(user, slot.parishId, 'serve');
    assertAllowed(slot.ministry.members.has(user));
    return transitionAssignment(context, 'take', { slot, user }, body);
  }),

  defineHandler(ASSIGNMENT_ROUTES.confirmAssignment, (context, { params, body }) =>
    transitionAssignment(context, 'confirm', requireOwnAssignment(context, params.id), body),
  ),

  defineHandler(ASSIGNMENT_ROUTES.declineAssignment, (context, { params, body }) => {
    const assignment = transitionAssignment(context, 'decline', requireOwnAssignment(context, params.id));
    assignment.declineComment ??= body.comment || null;
    return assignment;
  }),

  defineHandler(ASSIGNMENT_ROUTES.checkIn, (context, { body }) => {
    const { records, user, now } = context;
    const slot = records.slots.find(({ id, qrSecret }) => id === body.slotId && qrSecret === body.secret);
    const assignment = slot && findAssignment(records, { slot, user });
    if (!assignment || !isOccupyingStatus(assignment.status)) throw new ApiError('invalidCode');
    requireMembership(user, slot.parishId, 'checkin');
    if (!slot.checkinEnabled) throw new ApiError('checkinDisabled');
    transitionAssignment(context, 'checkIn', assignment);

    const checkins = records.assignments.filter(
      ({ userId, status }) => userId === user.id && status === 'checked_in',
    );
    const milestones = MILESTONES.filter(
      ({ kind, threshold }) => kind === 'presence' && threshold === checkins.length,
    );
    return {
      ...formatOwnAssignment(records, assignment),
      earnedMilestones: milestones.map((milestone) => ({ ...milestone, earnedAt: now.toISOString() })),
    };
  }),
];
