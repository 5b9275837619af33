import { DAY_MS, HOUR_MS, MILESTONE_ROUTES, REMINDER_ROUTES } from '@lucerna/contract';
import { expect, test } from 'vitest';

import {
  callResource,
  createInterval,
  getCheckinCode,
  getIds,
  getOutcome,
  inviteVolunteer,
  listNotices,
  listStatuses,
  removeMember,
  scanCode,
  seedSlot,
  setUpRosterServer,
  takeSlot,
} from '../../../tests/support/roster-fixtures';

const { createRoster, setTime, runJobsAt } = await setUpRosterServer();
const STARTED = '409 This slot has already started';
const ENDED = '409 This slot has already ended';

async function createAssignment(initialStatus: string) {
  const roster = await createRoster({ autoApprove: initialStatus !== 'open-taken-pending' });
  const { ministry, coordinator, volunteer, slot } = roster;
  let assignment = { id: '' };
  if (initialStatus === 'invited') assignment = await inviteVolunteer(ministry, slot, volunteer);
  else if (initialStatus !== 'none') assignment = await takeSlot(volunteer, slot);
  if (initialStatus === 'declined') await callResource(volunteer, 'declineAssignment', assignment);
  if (initialStatus === 'missed') await runJobsAt(slot.endsAt, 2 * HOUR_MS);
  const code = await getCheckinCode(ministry, slot);

  const actions = {
    take: () => getOutcome(volunteer, 'takeSlot', slot),
    invite: () => getOutcome(coordinator, 'inviteVolunteers', slot, { body: { userIds: [volunteer.id] } }),
    confirm: () => getOutcome(volunteer, 'confirmAssignment', assignment),
    approve: () => getOutcome(coordinator, 'approveAssignment', assignment),
    decline: () => getOutcome(volunteer, 'declineAssignment', assignment),
    revoke: () => getOutcome(coordinator, 'revokeAssignment', assignment),
    cancel: () => getOutcome(coordinator, 'cancelSlot', slot),
    checkIn: () => scanCode(volunteer, code),
    recordAttendance: () => getOutcome(coordinator, 'recordAttendance', assignment),
  };
  const readSideEffects = async () => [
    await callResource(coordinator, 'getSlot', slot),
    await callResource(coordinator, 'listSlotHistory', slot),
    await listNotices(coordinator),
    await listNotices(volunteer),
    await volunteer.callRoute(REMINDER_ROUTES.listReminders),
  ];
  return { ...roster, actions, readSideEffects };
}

const BEFORE_START = ['startsAt', -1, STARTED] as const;
const UNTIL_END = ['endsAt', 0, ENDED] as const;

test.each([
  ['take', 'none', 'confirmed', ...BEFORE_START],
  ['take', 'declined', 'confirmed', ...BEFORE_START],
  ['take', 'invited', 'confirmed', ...UNTIL_END],
  ['invite', 'none', 'invited', ...UNTIL_END],
  ['invite', 'declined', 'invited', ...UNTIL_END],
  ['confirm', 'invited', 'confirmed', ...UNTIL_END],
  ['approve', 'open-taken-pending', 'confirmed', ...UNTIL_END],
  ['decline', 'invited', 'declined:user', ...BEFORE_START],
  ['decline', 'open-taken-pending', 'declined:user', ...BEFORE_START],
  ['decline', 'confirmed', 'declined:user', ...BEFORE_START],
  ['revoke', 'invited', 'declined:coordinator', ...UNTIL_END],
  ['revoke', 'open-taken-pending', 'declined:coordinator', ...UNTIL_END],
  ['revoke', 'confirmed', 'declined:coordinator', ...UNTIL_END],
  ['cancel', 'invited', 'declined:slot_cancelled', ...UNTIL_END],
  ['cancel', 'open-taken-pending', 'declined:slot_cancelled', ...UNTIL_END],
  ['cancel', 'confirmed', 'declined:slot_cancelled', ...UNTIL_END],
  ['checkIn', 'confirmed', 'checked_in', 'endsAt', 0, '409 Too late: check-in closed when the slot ended'],
  [
    'recordAttendance',
    'missed',
    'checked_in',
    'endsAt',
    30 * DAY_MS,
    '409 Attendance can be recorded for 30 days only',
  ],
] as const)(
  '%s moves %s to %s until its deadline, and a repeat has no side effect',
  async (actionName, initialStatus, expectedStatus, deadlineField, offsetMs, expectedError) => {
    const { ministry, slot, actions, readSideEffects } = await createAssignment(initialStatus);

    setTime(slot[deadlineField], offsetMs + 1);
    const initialEffects = await readSideEffects();
    expect(await actions[actionName]()).toBe(expectedError);
    expect(await readSideEffects()).toEqual(initialEffects);

    setTime(slot[deadlineField], offsetMs);
    expect(await actions[actionName]()).toBe('200');
    expect(await listStatuses(ministry, slot)).toEqual([expectedStatus]);

    const effects = await readSideEffects();
    expect(await actions[actionName]()).toBe(actionName === 'checkIn' ? '409 Already checked in' : '200');
    expect(await readSideEffects()).toEqual(effects);
  },
);

test.each([
  ['confirm', 'open-taken-pending', '409 The coordinator has not approved this request yet'],
  ['confirm', 'declined', '409 This assignment was declined'],
  ['approve', 'invited', '409 This invitation has not been confirmed yet'],
  ['approve', 'declined', '409 This assignment was declined'],
  ['recordAttendance', 'confirmed', '409 Attendance can be recorded from 2 hours after the slot ends'],
  ['recordAttendance', 'declined', '409 This assignment was declined'],
  ['revoke', 'missed', ENDED],
] as const)('%s is refused from %s', async (actionName, initialStatus, expectedError) => {
  const { actions } = await createAssignment(initialStatus);
  expect(await actions[actionName]()).toBe(expectedError);
});

test('a cancelled slot accepts no action', async () => {
  const { cancel, checkIn, ...otherActions } = (await createAssignment('invited')).actions;
  await cancel();

  for (const sendAction of Object.values(otherActions))
    expect(await sendAction()).toBe('409 This slot was cancelled');
  expect(await checkIn()).toBe('422 Invalid code');
});

test.each(['invited', 'open-taken-pending'])(
  '%s expires after the end, and can no longer be confirmed',
  async (status) => {
    const { ministry, slot, actions } = await createAssignment(status);

    await runJobsAt(slot.endsAt);
    expect(await listStatuses(ministry, slot)).toEqual([status]);
    await runJobsAt(slot.endsAt, 1);
    expect(await listStatuses(ministry, slot)).toEqual(['declined:expired']);
    expect([await actions.confirm(), await actions.approve()]).toEqual([ENDED, ENDED]);
  },
);

test('a revoked invitation cannot be confirmed', async () => {
  const { actions } = await createAssignment('invited');
  await actions.revoke();
  expect(await actions.confirm()).toBe('409 The coordinator withdrew this assignment');
});

test.each([
  ['invited', -1, 'declined:membership_ended'],
  ['open-taken-pending', -1, 'declined:membership_ended'],
  ['confirmed', -1, 'declined:membership_ended'],
  ['confirmed', 0, 'confirmed'],
])(
  'ending the membership of a volunteer who is %s, %i ms from the start, gives %s',
  async (status, offsetMs, expectedStatus) => {
    const { ministry, volunteer, slot } = await createAssignment(status);
    setTime(slot.startsAt, offsetMs);
    await removeMember(ministry, volunteer);
    expect(await listStatuses(ministry, slot)).toEqual([expectedStatus]);
  },
);

test('acceptance check 10: a confirmed assignment is missed 2 h after its end, and milestones stay', async () => {
  const { ministry, volunteer, slot, actions } = await createAssignment('confirmed');
  const laterSlot = await seedSlot(ministry, createInterval('2027-10-17'));
  await takeSlot(volunteer, laterSlot);
  setTime(slot.startsAt);
  await actions.checkIn();
  const milestones = await volunteer.callRoute(MILESTONE_ROUTES.listMilestones);
  expect(getIds(milestones.earned)).toEqual(['presence_1', 'collaboration_1']);

  await runJobsAt(laterSlot.endsAt, 2 * HOUR_MS - 1);
  expect(await listStatuses(ministry, laterSlot)).toEqual(['confirmed']);
  await runJobsAt(laterSlot.endsAt, 2 * HOUR_MS);
  expect(await listStatuses(ministry, laterSlot)).toEqual(['missed']);
  expect(await listStatuses(ministry, slot)).toEqual(['checked_in']);
  expect(await volunteer.callRoute(MILESTONE_ROUTES.listMilestones)).toEqual(milestones);
});
