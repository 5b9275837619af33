import { DAY_MS, MINUTE_MS, REMINDER_ROUTES } from '@lucerna/contract';
import { expect, test } from 'vitest';

import {
  callResource,
  countNotices,
  createInterval,
  createTestParish,
  getCheckinCode,
  getOutcome,
  insertVolunteer,
  inviteVolunteer,
  listAssignmentIds,
  listNotices,
  listReminderTimes,
  listStatuses,
  scanCode,
  setUpRosterServer,
  takeSlot,
} from '../../../tests/support/roster-fixtures';

const { createRoster, setTime, runJobsAt } = await setUpRosterServer();

test('moving a slot by 30 minutes keeps its assignments, moves the reminders and tells each assignee once', async () => {
  const { ministry, coordinator, volunteer, slot } = await createRoster({ places: 3 });
  const [invitee, decliner] = [await insertVolunteer(ministry), await insertVolunteer(ministry)];
  await callResource(decliner, 'declineAssignment', await takeSlot(decliner, slot));
  await takeSlot(volunteer, slot);
  await takeSlot(coordinator, slot);
  await inviteVolunteer(ministry, slot, invitee);

  await callResource(coordinator, 'updateSlot', slot, {
    body: { ...createInterval('2027-10-10', '09:30', '10:30'), title: 'Family Mass' },
  });
  expect(await listStatuses(ministry, slot)).toEqual(['confirmed', 'invited', 'confirmed', 'declined:user']);
  expect(await listReminderTimes(volunteer)).toEqual([
    '2027-10-09T13:30:00.000Z',
    '2027-10-10T11:30:00.000Z',
  ]);
  expect(await listReminderTimes(invitee)).toEqual([]);
  expect(await countNotices([volunteer, invitee, decliner, coordinator], 'slot_changed')).toEqual([
    1, 1, 0, 0,
  ]);
  expect((await listNotices(volunteer))[0]?.body.split('\n')).toEqual([
    'Sunday, October 10 at 9:30 AM · Lectors',
    'Time: now Sunday, October 10, 9:30 – 10:30 AM (was Sunday, October 10, 9:00 – 10:00 AM)',
    'Title: now Family Mass (was Sunday Mass)',
  ]);
});

test('a new time restores a reminder that was already sent', async () => {
  const { coordinator, volunteer, slot } = await createRoster();
  await takeSlot(volunteer, slot);
  await runJobsAt(slot.startsAt, -DAY_MS);

  const { startsAt } = await callResource(coordinator, 'updateSlot', slot, {
    body: createInterval('2027-10-17'),
  });
  await runJobsAt(startsAt, -DAY_MS);
  expect((await listNotices(volunteer, 'assignment_reminder')).map(({ body }) => body)).toEqual([
    'Sunday, October 17 at 9:00 AM · Lectors',
    'Sunday, October 10 at 9:00 AM · Lectors',
  ]);
});

test('a save that changes nothing sends nothing and keeps the reminder ids', async () => {
  const { coordinator, volunteer, slot } = await createRoster();
  await takeSlot(volunteer, slot);
  const reminders = await volunteer.callRoute(REMINDER_ROUTES.listReminders);

  for (const body of [
    {},
    {
      ...createInterval('2027-10-10'),
      title: ' Sunday  Mass ',
      places: 2,
      description: '',
      communityId: null,
    },
  ])
    await callResource(coordinator, 'updateSlot', slot, { body });
  expect(await listNotices(volunteer, 'slot_changed')).toEqual([]);
  expect(await volunteer.callRoute(REMINDER_ROUTES.listReminders)).toEqual(reminders);
});

test.each([300, 2000])(
  'a change notice stays within 2000 characters when descriptions have %i',
  async (descriptionLength) => {
    const { coordinator, volunteer, slot } = await createRoster({
      title: 'a'.repeat(120),
      description: 'a'.repeat(descriptionLength),
    });
    await takeSlot(volunteer, slot);
    await callResource(coordinator, 'updateSlot', slot, {
      body: {
        ...createInterval('2027-10-13'),
        title: 'b'.repeat(120),
        description: 'b'.repeat(descriptionLength),
        places: 3,
      },
    });

    const [notice] = await listNotices(volunteer, 'slot_changed');
    expect(notice?.body).toMatch(/\nDetails: .+\nVolunteers needed: now 3 \(was 2\)$/);
    expect(notice?.body.length).toBeLessThanOrEqual(2000);
  },
);

test('a slot cannot move into the past or after a check-in, and cannot change after its end', async () => {
  const { ministry, coordinator, volunteer, slot } = await createRoster();
  const updateSlot = (body: object) => getOutcome(coordinator, 'updateSlot', slot, { body });
  await takeSlot(volunteer, slot);
  expect(await updateSlot(createInterval('2027-10-04', '09:59', '11:00'))).toBe(
    '400 This time has already passed',
  );

  setTime(slot.startsAt, 10 * MINUTE_MS);
  expect(await updateSlot({ localEndsAt: '2027-10-10T09:05' })).toBe('400 This time has already passed');
  await scanCode(volunteer, await getCheckinCode(ministry, slot));
  expect(await updateSlot(createInterval('2027-10-17'))).toBe(
    '409 The time can’t change after someone has checked in',
  );
  expect(await updateSlot({ ...createInterval('2027-10-10'), places: 3 })).toBe('200');

  setTime(slot.endsAt, 1);
  expect(await updateSlot({ title: 'Renamed' })).toBe('409 This slot has already ended');
});

test('cancelling tells each assignee once, keeps attendance, and leaves earlier notices readable', async () => {
  const { ministry, coordinator, volunteer, slot } = await createRoster();
  const attendee = await insertVolunteer(ministry);
  const invitation = await inviteVolunteer(ministry, slot, volunteer);
  await takeSlot(attendee, slot);
  setTime(slot.startsAt, -MINUTE_MS);
  await scanCode(attendee, await getCheckinCode(ministry, slot));

  expect(await callResource(coordinator, 'cancelSlot', slot)).toMatchObject({
    cancelledAt: '2027-10-10T12:59:00.000Z',
  });
  expect(await listStatuses(ministry, slot)).toEqual(['checked_in', 'declined:slot_cancelled']);
  expect(await countNotices([volunteer, attendee, coordinator], 'slot_cancelled')).toEqual([1, 1, 0]);
  expect(await listAssignmentIds(attendee, 'roster')).toEqual([]);
  expect(await getOutcome(coordinator, 'updateSlot', slot, { body: { places: 3 } })).toBe(
    '409 This slot was cancelled',
  );

  const [notice] = await listNotices(volunteer, 'invited');
  expect.assert(notice);
  expect(await callResource(volunteer, 'markNoticeRead', notice)).toMatchObject({
    link: `lucerna://assignments/${invitation.id}`,
  });
  expect(await callResource(volunteer, 'getAssignment', invitation)).toMatchObject({
    declineReasonCode: 'slot_cancelled',
  });
});

test('a slot takes only a community of its own parish, and a change of community is reported', async () => {
  const { parish, coordinator, volunteer, slot } = await createRoster();
  const setCommunity = async (owner: typeof parish) => {
    const { id } = await callResource(owner.admin, 'createCommunity', owner, { body: { name: 'Chapel' } });
    return getOutcome(coordinator, 'updateSlot', slot, { body: { communityId: id } });
  };
  await takeSlot(volunteer, slot);

  expect(await setCommunity(await createTestParish(parish.server))).toMatch(/^400/);
  expect(await setCommunity(parish)).toBe('200');
  expect(await listNotices(volunteer, 'slot_changed')).toMatchObject([
    { body: expect.stringContaining('Place: now Chapel (was not set)') },
  ]);
});
