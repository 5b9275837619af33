import { createLink, PARISH_ROUTES, REMINDER_ROUTES, SLOT_ROUTES } from '@lucerna/contract';

import { getButton, openLink, selectTabs, tapButton, tapSheetButton } from './support/actions';
import { createVolunteer, expect, inviteVolunteer, seedSlot, takeSlot } from './support/fixtures';
import {
  createOctoberSchedule,
  doubleTapButton,
  listAssignmentStatuses,
  listScheduledTimes,
  pollPushMessages,
  receiveNotification,
  test,
} from './support/rostering';
import { expectTexts, tapButtons } from './support/screen-steps';

test('acceptance check 4: an invitation confirmed in two taps from Home moves to My roster with two reminders', async ({
  server,
  ministry,
  volunteer,
  openPhone,
}) => {
  const slot = await seedSlot(ministry);
  await inviteVolunteer(ministry, slot, volunteer);
  const phone = await openPhone({ user: volunteer });
  await expect(phone.getByRole('tab', { name: 'Serve, 1 invitation' })).toContainText('1');

  await tapButtons(phone, '1 invitation to answer', 'Confirm');

  await expect(phone.getByRole('tab', { name: 'Serve', exact: true })).toBeVisible();
  await selectTabs(phone, 'My roster');
  await expect(getButton(phone, 'Check in, Sunday Mass, Sunday, October 10 at 9:00 AM')).toBeVisible();
  const expectedTimes = ['2027-10-09T13:00:00.000Z', '2027-10-10T11:00:00.000Z'];
  const { items } = await volunteer.callRoute(REMINDER_ROUTES.listReminders);
  expect(items.map(({ remindAt }) => remindAt)).toEqual(expectedTimes);
  await expect.poll(() => listScheduledTimes(phone)).toEqual(expectedTimes);

  await test.step('cancelling the slot tells the volunteer and removes the reminders', async () => {
    await ministry.coordinator.callRoute(SLOT_ROUTES.cancelSlot, { params: { id: slot.id } });
    const { link } = await receiveNotification(server, phone, 'Cancelled: Sunday Mass');
    await expectTexts(phone, 'Nothing on your roster');
    await expect.poll(() => listScheduledTimes(phone)).toEqual([]);
    await openLink(phone, link);
    await expectTexts(phone, 'This slot was cancelled, so you are not expected.');
  });
});

test('an invitation is confirmed in two taps from its notification, on a screen with its details', async ({
  server,
  ministry,
  volunteer,
  openPhone,
}) => {
  const { id: parishId, admin } = ministry.parish;
  const community = await admin.callRoute(PARISH_ROUTES.createCommunity, {
    params: { id: parishId },
    body: { name: 'Main Church', address: '12 Elm Street' },
  });
  const slot = await seedSlot(ministry, { communityId: community.id, description: 'Meet in the sacristy.' });
  await takeSlot(await createVolunteer(ministry, 'Paul Okafor'), slot);
  const phone = await openPhone({ user: volunteer });
  await pollPushMessages(phone);
  await inviteVolunteer(ministry, slot, volunteer);
  const { link } = await receiveNotification(server, phone, 'Invitation: Sunday Mass');

  await openLink(phone, link);
  await expect(getButton(phone, 'Confirm')).toBeVisible();
  await tapButton(phone, 'Confirm');

  await expectTexts(
    phone,
    /^Confirmed$/,
    'Sunday, October 10, 9:00 – 10:00 AM',
    'Main Church · 12 Elm Street',
    'Meet in the sacristy.',
    'Paul Okafor',
    'Marta Silva',
  );

  await test.step('a mistaken decline is undone on the same screen', async () => {
    await doubleTapButton(phone, 'Decline');
    await tapSheetButton(phone, 'Decline');
    await expectTexts(phone, /^Declined$/);
    await tapButton(phone, 'Take again');
    await expectTexts(phone, /^Confirmed$/);
    expect(await listAssignmentStatuses(volunteer, 'roster')).toEqual(['confirmed']);
  });
});

test('Confirm all leaves an overlapping invitation for the volunteer to decide', async ({
  ministry,
  volunteer,
  openPhone,
}) => {
  await takeSlot(
    volunteer,
    await seedSlot(ministry, createOctoberSchedule('Food pantry', 16, '16:30', '17:30')),
  );
  for (const schedule of [
    createOctoberSchedule('Sunday Mass', 10),
    createOctoberSchedule('Vigil Mass', 16, '17:00', '18:00'),
    createOctoberSchedule('Family Mass', 24),
  ])
    await inviteVolunteer(ministry, await seedSlot(ministry, schedule), volunteer);
  const phone = await openPhone({ user: volunteer });

  await selectTabs(phone, 'Serve, 3 invitations', 'Pending (3)');
  await expectTexts(phone, 'Overlaps Food pantry, 4:30 – 5:30 PM');
  await tapButton(phone, 'Confirm all');
  await expectTexts(phone, '2 of 3 confirmed', 'Pending (1)');

  await tapButton(phone, 'Confirm, Vigil Mass');
  await tapSheetButton(phone, 'Confirm anyway');
  await expectTexts(phone, 'Nothing to answer');
  expect(await listAssignmentStatuses(volunteer, 'roster')).toEqual(Array(4).fill('confirmed'));
});

test('nobody confirms a time that they never saw, and reminders follow a moved slot', async ({
  server,
  ministry,
  volunteer,
  openPhone,
}) => {
  const slot = await seedSlot(ministry);
  const moveSlot = (startTime: string, endTime: string) =>
    ministry.coordinator.callRoute(SLOT_ROUTES.updateSlot, {
      params: { id: slot.id },
      body: createOctoberSchedule(slot.title, 10, startTime, endTime),
    });
  const invitation = await inviteVolunteer(ministry, slot, volunteer);
  const phone = await openPhone({ user: volunteer });
  await openLink(phone, createLink('assignment', invitation.id));
  // Only the server's response has the coordinator's name, so no request is in flight after this.
  await expectTexts(phone, 'Marta Silva');

  await moveSlot('09:30', '10:30');
  await tapButton(phone, 'Confirm, Sunday Mass, Sunday, October 10 at 9:00 AM');
  await expectTexts(phone, 'The time has changed. Please check the new time');
  expect(await listAssignmentStatuses(volunteer, 'pending')).toEqual(['invited']);
  await tapButton(phone, 'Confirm, Sunday Mass, Sunday, October 10 at 9:30 AM');
  await expect
    .poll(() => listScheduledTimes(phone))
    .toEqual(['2027-10-09T13:30:00.000Z', '2027-10-10T11:30:00.000Z']);

  await moveSlot('11:00', '12:00');
  await receiveNotification(server, phone, 'Changed: Sunday Mass');
  await expectTexts(phone, 'Sunday, October 10, 11:00 AM – 12:00 PM', /^Confirmed$/);
  await expect
    .poll(() => listScheduledTimes(phone))
    .toEqual(['2027-10-09T15:00:00.000Z', '2027-10-10T13:00:00.000Z']);
});
