import { randomUUID } from 'node:crypto';

import {
  isActionAvailable,
  type Membership,
  type Ministry,
  MINISTRY_ROUTES,
  PARISH_ROUTES,
  type ParishDetail,
  type RouteResponse,
  type UserMembership,
} from '@lucerna/contract';

import { transitionAssignment } from './assignment-operations';
import type { MinistryRecord, UserRecord } from './records';
import {
  assertAllowed,
  createPage,
  defineHandler,
  type RequestContext,
  requireMembership,
  requireRecord,
} from './route-handler';

export function joinParish(user: UserRecord, parish: ParishDetail, now: Date): UserMembership {
  if (!user.memberships.some(({ parishId }) => parishId === parish.id)) {
    user.memberships.push({
      id: randomUUID(),
      userId: user.id,
      parishId: parish.id,
      parish,
      communityId: null,
      role: 'parishioner',
      status: 'active',
      joinedAt: now.toISOString(),
    });
  }
  return requireMembership(user, parish.id);
}

export function leaveParish(context: RequestContext, parishId: string): Membership {
  const { records, user, now } = context;
  const membership = requireMembership(user, parishId);
  for (const { slot, status } of records.assignments.filter(({ userId }) => userId === user.id)) {
    if (slot.parishId === parishId && isActionAvailable('endMembership', status, slot, now.getTime()))
      transitionAssignment(context, 'endMembership', { slot, user });
  }
  for (const { parish, members } of records.ministries) if (parish.id === parishId) members.delete(user);
  user.memberships = user.memberships.filter((record) => record !== membership);
  return { ...membership, status: 'left' };
}

function requireAdministeredParish(user: UserRecord, parishId: string): ParishDetail {
  const { role, parish } = requireMembership(user, parishId);
  assertAllowed(role === 'admin');
  return parish;
}

function formatJoinRequest(
  ministryId: string,
  userId: string,
  now: Date,
): RouteResponse<typeof MINISTRY_ROUTES.joinMinistry> {
  return {
    id: randomUUID(),
    ministryId,
    userId,
    status: 'requested',
    requestedAt: now.toISOString(),
    decidedAt: null,
  };
}

export const parishHandlers = [
  defineHandler(PARISH_ROUTES.searchParishes, ({ records }, { query }) => {
    const matches = records.parishes.filter(({ name, city }) =>
      `${name} ${city}`.toLowerCase().includes(query.q.toLowerCase()),
    );
    return createPage(
      matches.map((parish) => ({ ...parish, distanceKm: null })),
      query,
    );
  }),

  defineHandler(PARISH_ROUTES.getParish, ({ records }, { params }) =>
    requireRecord(records.parishes, params.id),
  ),

  defineHandler(PARISH_ROUTES.updateParish, ({ user }, { params, body }) => {
    const parish = requireAdministeredParish(user, params.id);
    return Object.assign(parish, body, { modules: { ...parish.modules, ...body.modules } });
  }),

  defineHandler(PARISH_ROUTES.joinParish, ({ records, user, now }, { params }) =>
    joinParish(user, requireRecord(records.parishes, params.id), now),
  ),

  defineHandler(PARISH_ROUTES.leaveParish, (context, { params }) => leaveParish(context, params.id)),

  defineHandler(MINISTRY_ROUTES.createMinistry, ({ records, user }, { params, body }): Ministry => {
    const parish = requireAdministeredParish(user, params.id);
    const ministry: MinistryRecord = {
      id: randomUUID(),
      description: '',
      autoApprove: false,
      ...body,
      parish,
      coordinators: [],
      members: new Set(),
    };
    records.ministries.push(ministry);
    return {
      ...ministry,
      parishId: parish.id,
      communityId: null,
      communityName: null,
      coordinatorIds: [],
      coordinatorNames: [],
      memberStatus: null,
      isCoordinator: false,
    };
  }),

  defineHandler(MINISTRY_ROUTES.appointCoordinator, ({ records, user }, { params }) => {
    const { parish, coordinators, members } = requireRecord(records.ministries, params.id);
    requireAdministeredParish(user, parish.id);
    const coordinator = requireRecord(records.users, params.userId);
    const membership = requireMembership(coordinator, parish.id);
    if (membership.role === 'parishioner') membership.role = 'coordinator';
    coordinators.push(coordinator);
    members.add(coordinator);
  }),

  defineHandler(MINISTRY_ROUTES.joinMinistry, ({ records, user, now }, { params }) => {
    requireMembership(user, requireRecord(records.ministries, params.id).parish.id);
    return formatJoinRequest(params.id, user.id, now);
  }),

  defineHandler(MINISTRY_ROUTES.approveMinistryMember, ({ records, user, now }, { params }) => {
    const { coordinators, members } = requireRecord(records.ministries, params.id);
    assertAllowed(coordinators.includes(user));
    members.add(requireRecord(records.users, params.userId));
    return {
      ...formatJoinRequest(params.id, params.userId, now),
      status: 'active' as const,
      decidedAt: now.toISOString(),
    };
  }),
];
