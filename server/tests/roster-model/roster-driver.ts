// Runs the reference model's commands through the API, and reads the same state from PostgreSQL.
import { ACCOUNT_ROUTES, convertToLocalDateTime } from '@lucerna/contract';
import { asc, isNull, notInArray } from 'drizzle-orm';

import type { TestServer } from '../../../dev/testing/test-server';
import { users } from '../../src/database/schema/accounts';
import { assignmentHistory, assignments } from '../../src/database/schema/assignments';
import { userMilestones } from '../../src/database/schema/milestones';
import { notices } from '../../src/database/schema/notices';
import { parishes } from '../../src/database/schema/parishes';
import { reminders } from '../../src/database/schema/reminders';
import { slots } from '../../src/database/schema/slots';
import {
  type ApiUser,
  createTestMinistry,
  createTestParish,
  formatOutcome,
  getCheckinCode,
  getIds,
  getOutcome,
  insertVolunteer,
  runJobsConcurrently,
  scanCode,
  seedSlot,
} from '../support/roster-fixtures';
import {
  type Command,
  COORDINATOR_INDEX,
  HOUR_MS,
  type Model,
  type ModelAssignment,
} from './reference-model';

function createUtcInterval(startsAt: number) {
  return {
    localStartsAt: convertToLocalDateTime(startsAt, 0),
    localEndsAt: convertToLocalDateTime(startsAt + HOUR_MS, 0),
  };
}

/** Replaces the database's contents with the records of `model`. */
export async function createRosterDriver(server: TestServer, model: Model) {
  const { database } = server;
  await database.delete(parishes);
  await database.delete(users);
  const ministry = await createTestMinistry(await createTestParish(server, { timeZone: 'UTC' }), {
    autoApprove: model.autoApprove,
  });
  const { coordinator } = ministry;
  const volunteers = await Promise.all(model.memberStates.map(() => insertVolunteer(ministry)));
  const codes = await Promise.all(
    model.slots.map(async ({ startsAt, places }) =>
      getCheckinCode(ministry, await seedSlot(ministry, { ...createUtcInterval(startsAt), places })),
    ),
  );
  const slotIds = codes.map(({ slotId }) => slotId);
  const userIndexes = new Map<string | null, number>([
    [coordinator.id, COORDINATOR_INDEX],
    ...getIds(volunteers).map((id, index) => [id, index] as const),
  ]);
  // Account deletion clears `userId`, so each assignment's owner is recorded when it is first read.
  const targetsById = new Map<string, { slotIndex: number; userIndex: number }>();

  async function sendCommand({
    name,
    slotIndex,
    userIndex,
    secondUserIndex,
    isEnabled,
    places,
    startsAt,
  }: Command) {
    const volunteer = volunteers[userIndex] as ApiUser;
    const code = codes[slotIndex] as (typeof codes)[number];
    const slot = { id: code.slotId };
    const [id = ''] =
      [...targetsById].find(
        ([, target]) => target.slotIndex === slotIndex && target.userIndex === userIndex,
      ) ?? [];
    const commitment = { body: { allowOverlap: isEnabled } };
    const member = { params: { userId: volunteer.id } };

    switch (name) {
      case 'take':
        return getOutcome(volunteer, 'takeSlot', slot, commitment);
      case 'invite':
        return getOutcome(coordinator, 'inviteVolunteers', slot, {
          body: { userIds: [volunteer.id, volunteers[secondUserIndex]?.id] },
        });
      case 'confirm':
        return getOutcome(volunteer, 'confirmAssignment', { id }, commitment);
      case 'decline':
        return getOutcome(volunteer, 'declineAssignment', { id });
      case 'approve':
      case 'revoke':
        return getOutcome(coordinator, `${name}Assignment`, { id });
      case 'recordAttendance':
        return getOutcome(coordinator, name, { id });
      case 'checkIn':
        return scanCode(volunteer, code);
      case 'cancel':
        return getOutcome(coordinator, 'cancelSlot', slot);
      case 'setPlaces':
        return getOutcome(coordinator, 'updateSlot', slot, { body: { places } });
      case 'move':
        return getOutcome(coordinator, 'updateSlot', slot, { body: createUtcInterval(startsAt) });
      case 'setAutoApprove':
        return getOutcome(coordinator, 'updateMinistry', ministry, { body: { autoApprove: isEnabled } });
      case 'remove':
      case 'leave':
        return getOutcome(
          name === 'leave' ? volunteer : coordinator,
          'removeMinistryMember',
          ministry,
          member,
        );
      case 'rejoin':
        await getOutcome(volunteer, 'joinMinistry', ministry);
        return getOutcome(coordinator, 'approveMinistryMember', ministry, member);
      case 'deleteAccount':
        return formatOutcome(await volunteer.sendRequest(ACCOUNT_ROUTES.deleteAccount));
      case 'runJobs':
        return runJobsConcurrently(server).then(() => '200');
    }
  }

  async function readState() {
    const [slotRows, assignmentRows, historyRows, reminderRows, noticeRows, milestoneRows] =
      await Promise.all([
        database.select().from(slots),
        database.select().from(assignments),
        database.select().from(assignmentHistory).orderBy(asc(assignmentHistory.id)),
        database
          .select()
          .from(reminders)
          .where(isNull(reminders.processedAt))
          .orderBy(asc(reminders.remindAt)),
        database
          .select({ recipientId: notices.recipientId, kind: notices.kind })
          .from(notices)
          .where(notInArray(notices.kind, ['vacancy', 'staffing_digest', 'join_requested', 'join_decided'])),
        database.select().from(userMilestones),
      ]);
    return {
      slots: slotRows
        .sort((first, second) => slotIds.indexOf(first.id) - slotIds.indexOf(second.id))
        .map(({ startsAt, places, cancelledAt }) => ({
          startsAt: startsAt.getTime(),
          places,
          isCancelled: cancelledAt !== null,
        })),
      assignments: assignmentRows.map(
        ({ id, slotId, userId, status, declineReasonCode }): ModelAssignment => {
          const target = targetsById.get(id) ?? {
            slotIndex: slotIds.indexOf(slotId),
            userIndex: Number(userIndexes.get(userId)),
          };
          targetsById.set(id, target);
          return {
            ...target,
            status,
            reasonCode: declineReasonCode,
            history: historyRows
              .filter((row) => row.assignmentId === id)
              .map((row) => `${row.oldStatus ?? 'none'}>${row.newStatus}`),
            reminderTimes: reminderRows
              .filter((row) => row.assignmentId === id)
              .map((row) => row.remindAt.getTime()),
          };
        },
      ),
      notices: noticeRows.map(({ recipientId, kind }) => `${userIndexes.get(recipientId)}:${kind}`),
      milestones: milestoneRows.map(({ userId, milestoneId, earnedAt }) => ({
        userIndex: Number(userIndexes.get(userId)),
        milestoneId,
        earnedAt,
      })),
    };
  }

  return { sendCommand, readState };
}
