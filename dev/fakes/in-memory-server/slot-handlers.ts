import { randomUUID } from 'node:crypto';

import {
  ASSIGNMENT_ROUTES,
  createLink,
  formatCheckinCode,
  formatLocalInterval,
  LIVE_STATUSES,
  type LocalInterval,
  type NoticeKind,
  ROSTERED_STATUSES,
  type RosteredSlot,
  SLOT_ROUTES,
} from '@lucerna/contract';

import { formatSlot, resetReminders, transitionAssignment } from './assignment-operations';
import { deliverNotice } from './notice-handlers';
import type { AssignmentRecord, MinistryRecord, Records, SlotRecord } from './records';
import {
  assertAllowed,
  createPage,
  defineHandler,
  type RequestContext,
  requireMembership,
  requireRecord,
} from './route-handler';

function convertToInstants({ localStartsAt, localEndsAt }: LocalInterval): {
  startsAt: string;
  endsAt: string;
} {
  return { startsAt: `${localStartsAt}:00.000Z`, endsAt: `${localEndsAt}:00.000Z` };
}

function requireCoordinatedMinistry({ records, user }: RequestContext, id: string): MinistryRecord {
  const ministry = requireRecord(records.ministries, id);
  requireMembership(user, ministry.parish.id, 'serve');
  assertAllowed(ministry.coordinators.includes(user));
  return ministry;
}

function requireCoordinatedSlot(context: RequestContext, id: string): SlotRecord {
  const slot = requireRecord(context.records.slots, id);
  requireCoordinatedMinistry(context, slot.ministryId);
  return slot;
}

function listLiveAssignments(records: Records, slot: SlotRecord): AssignmentRecord[] {
  return records.assignments.filter(
    ({ slotId, status }) => slotId === slot.id && LIVE_STATUSES.includes(status),
  );
}

function formatRosteredSlot({ records, user }: RequestContext, slot: SlotRecord): RosteredSlot {
  const isCoordinator = slot.ministry.coordinators.includes(user);
  const assignments = records.assignments
    .filter(({ slotId }) => slotId === slot.id)
    .filter(({ userId, status }) => isCoordinator || userId === user.id || ROSTERED_STATUSES.includes(status))
    .map((assignment) => ({ ...assignment, displayName: assignment.user.displayName, phone: null }));
  return {
    ...formatSlot(records, slot),
    requiresApproval: !slot.ministry.autoApprove,
    isCoordinator,
    assignments,
  };
}

function notifyAssignee(
  context: RequestContext,
  { id, slot, user }: AssignmentRecord,
  kind: NoticeKind,
): void {
  deliverNotice(context, user, slot.ministry, {
    kind,
    title: slot.title,
    body: formatLocalInterval(slot),
    link: createLink('assignment', id),
  });
}

export const slotHandlers = [
  defineHandler(SLOT_ROUTES.createSlots, (context, { params, body }) => {
    const ministry = requireCoordinatedMinistry(context, params.id);
    const slot: SlotRecord = {
      description: '',
      ...body,
      ...convertToInstants(body),
      id: randomUUID(),
      parishId: ministry.parish.id,
      ministry,
      ministryId: ministry.id,
      ministryName: ministry.name,
      communityId: null,
      communityName: null,
      seriesId: null,
      cancelledAt: null,
      createdBy: context.user.id,
      qrSecret: randomUUID(),
    };
    context.records.slots.push(slot);
    return { items: [formatSlot(context.records, slot)] };
  }),

  defineHandler(SLOT_ROUTES.listSlots, (context, { query }) => {
    const { records, user, now } = context;
    const { parishId } = requireMembership(user, query.parishId, 'serve');
    const ministries = records.ministries.filter(
      ({ parish, members }) => parish.id === parishId && members.has(user),
    );
    const openSlots = records.slots
      .filter(
        ({ ministry }) => ministries.includes(ministry) && ministry.id === (query.ministryId ?? ministry.id),
      )
      .filter(({ cancelledAt, startsAt }) => !cancelledAt && new Date(startsAt) > now)
      .filter((slot) => listLiveAssignments(records, slot).every(({ userId }) => userId !== user.id))
      .map((slot) => formatRosteredSlot(context, slot))
      .filter(({ remainingCapacity }) => query.includeFull || remainingCapacity > 0)
      .sort((first, second) => first.startsAt.localeCompare(second.startsAt));
    return {
      ...createPage(openSlots, query),
      ministries: ministries.map((ministry) => ({
        ...ministry,
        parishId,
        isCoordinator: ministry.coordinators.includes(user),
        joinRequestCount: 0,
      })),
    };
  }),

  defineHandler(SLOT_ROUTES.updateSlot, (context, { params, body }) => {
    const slot = requireCoordinatedSlot(context, params.id);
    const previousStartsAt = slot.startsAt;
    Object.assign(slot, body, convertToInstants({ ...slot, ...body }));
    for (const assignment of listLiveAssignments(context.records, slot)) {
      if (slot.startsAt !== previousStartsAt) resetReminders(assignment, context.now);
      notifyAssignee(context, assignment, 'slot_changed');
    }
    return formatRosteredSlot(context, slot);
  }),

  defineHandler(SLOT_ROUTES.cancelSlot, (context, { params }) => {
    const slot = requireCoordinatedSlot(context, params.id);
    for (const assignment of listLiveAssignments(context.records, slot))
      notifyAssignee(context, transitionAssignment(context, 'cancelSlot', assignment), 'slot_cancelled');
    slot.cancelledAt ??= context.now.toISOString();
    return formatRosteredSlot(context, slot);
  }),

  defineHandler(SLOT_ROUTES.getSlotQrCode, (context, { params }) => ({
    payload: formatCheckinCode({
      slotId: params.id,
      secret: requireCoordinatedSlot(context, params.id).qrSecret,
    }),
  })),

  defineHandler(ASSIGNMENT_ROUTES.inviteVolunteers, (context, { params, body }) => {
    const slot = requireCoordinatedSlot(context, params.id);
    const items = body.userIds.map((userId) =>
      transitionAssignment(context, 'invite', { slot, user: requireRecord(context.records.users, userId) }),
    );
    for (const assignment of items) notifyAssignee(context, assignment, 'invited');
    return { items };
  }),
];
