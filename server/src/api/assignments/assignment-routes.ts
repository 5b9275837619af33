import { ASSIGNMENT_ROUTES } from '@lucerna/contract';

import { defineEndpoint } from '../../http/endpoint';
import { getMinistry } from '../ministries/ministries';
import { getAssignment, listAssignments } from './assignment-queries';
import { checkIn } from './checkin';
import { inviteVolunteers } from './invite-volunteers';
import { transitionAssignment } from './transition-assignment';

const ASSIGNEE_POLICY = { scope: 'assignment', roles: ['assignee'], module: 'serve' } as const;
const COORDINATOR_POLICY = { scope: 'assignment', roles: ['coordinator'], module: 'serve' } as const;

export const assignmentEndpoints = [
  defineEndpoint(
    ASSIGNMENT_ROUTES.listAssignments,
    { scope: 'query', roles: ['member'], module: 'serve' },
    (context, { query }) => listAssignments(context, query),
  ),
  defineEndpoint(ASSIGNMENT_ROUTES.getAssignment, ASSIGNEE_POLICY, async (context, { params }) => {
    const assignment = await getAssignment(context, params.id);
    const { coordinatorNames } = await getMinistry(context, assignment.slot.ministryId);
    return { ...assignment, coordinatorNames };
  }),
  defineEndpoint(
    ASSIGNMENT_ROUTES.takeSlot,
    { scope: 'slot', roles: ['volunteer'], module: 'serve' },
    (context, { params, body }) =>
      transitionAssignment(context, 'take', { slotId: params.id, assigneeId: context.userId }, body),
  ),
  defineEndpoint(
    ASSIGNMENT_ROUTES.inviteVolunteers,
    { ...COORDINATOR_POLICY, scope: 'slot' },
    (context, { params, body }) => inviteVolunteers(context, params.id, body.userIds),
  ),
  defineEndpoint(ASSIGNMENT_ROUTES.confirmAssignment, ASSIGNEE_POLICY, (context, { params, body }) =>
    transitionAssignment(context, 'confirm', { assignmentId: params.id }, body),
  ),
  defineEndpoint(ASSIGNMENT_ROUTES.declineAssignment, ASSIGNEE_POLICY, (context, { params, body }) =>
    transitionAssignment(context, 'decline', { assignmentId: params.id }, body),
  ),
  defineEndpoint(ASSIGNMENT_ROUTES.approveAssignment, COORDINATOR_POLICY, (context, { params }) =>
    transitionAssignment(context, 'approve', { assignmentId: params.id }),
  ),
  defineEndpoint(ASSIGNMENT_ROUTES.revokeAssignment, COORDINATOR_POLICY, (context, { params }) =>
    transitionAssignment(context, 'revoke', { assignmentId: params.id }),
  ),
  defineEndpoint(ASSIGNMENT_ROUTES.recordAttendance, COORDINATOR_POLICY, (context, { params }) =>
    transitionAssignment(context, 'recordAttendance', { assignmentId: params.id }),
  ),
  defineEndpoint(ASSIGNMENT_ROUTES.checkIn, { scope: 'account', module: 'checkin' }, (context, { body }) =>
    checkIn(context, body),
  ),
];
