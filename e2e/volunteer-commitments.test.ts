import { SLOT_ROUTES } from '@lucerna/contract';

import { getButton, getVisibleText, selectTabs, tapButton, tapSheetButton } from './support/actions';
import {
  addMinistryMember,
  createTestMinistry,
  createVolunteer,
  expect,
  seedSlot,
  takeSlot,
} from './support/fixtures';
import { createOctoberSchedule, listAssignmentStatuses, test } from './support/rostering';
import { expectTexts, tapButtons } from './support/screen-steps';

test('a new user joins a ministry, takes a slot, confirms an invitation, declines and takes it again', async ({
  ministry,
  openPhone,
}) => {
  await seedSlot(ministry);
  await seedSlot(ministry, createOctoberSchedule('Vigil Mass', 16, '17:00', '18:00'));
  const phone = await openPhone();
  const coordinatorPhone = await openPhone({ user: ministry.coordinator });

  await test.step('sign up and request to join', async () => {
    await tapButton(phone, 'Create account');
    await phone.getByRole('textbox', { name: 'Your name' }).fill('Inês O’Brien');
    await phone.getByRole('textbox', { name: 'Email' }).fill('ines@example.org');
    await phone.getByRole('textbox', { name: 'Password' }).fill('a long password');
    await tapButtons(phone, 'Create account', 'St. Brigid Parish', 'Join');
    await selectTabs(phone, 'Serve');
    await expectTexts(phone, 'No open positions right now');
    await tapButtons(phone, 'Browse ministries', 'Lectors', 'Request to join');
    await expectTexts(phone, 'Request sent');
  });

  await test.step('the coordinator approves and invites', async () => {
    await tapButton(coordinatorPhone, 'Lectors');
    await selectTabs(coordinatorPhone, 'Members (1)');
    await expectTexts(coordinatorPhone, 'ines@example.org');
    await tapButton(coordinatorPhone, 'Approve, Inês O’Brien');
    await expect(getVisibleText(coordinatorPhone, 'Asking to join')).toBeHidden();
    await selectTabs(coordinatorPhone, 'Slots');
    await tapButtons(coordinatorPhone, 'Vigil Mass', 'Invite volunteers');
    await coordinatorPhone.getByRole('checkbox', { name: 'Inês O’Brien' }).click();
    await tapButton(coordinatorPhone, 'Invite 1 volunteer');
    await expectTexts(coordinatorPhone, 'Invited · today');
  });

  await test.step('take and confirm', async () => {
    await tapButton(phone, 'Back');
    await expectTexts(phone, 'You’re a member');
    await tapButtons(phone, 'Back', 'Take, Sunday Mass');
    await expectTexts(phone, 'No open positions right now');
    await selectTabs(phone, 'Pending (1)');
    await tapButton(phone, 'Confirm, Vigil Mass');
    await expectTexts(phone, 'Nothing to answer');
    await selectTabs(phone, 'My roster');
    await expect(getButton(phone, 'Check in')).toHaveCount(2);
  });

  await test.step('decline with a comment, then take the slot again', async () => {
    await tapButton(phone, 'Decline, Sunday Mass');
    await phone.getByLabel('Reason').fill('Away that weekend');
    await tapSheetButton(phone, 'Decline');
    await expect(getButton(phone, 'Check in')).toHaveCount(1);

    await tapButtons(coordinatorPhone, 'Back', 'Sunday Mass');
    await expectTexts(coordinatorPhone, 'Declined · Away that weekend');

    await selectTabs(phone, 'Open positions');
    await tapButton(phone, 'Take, Sunday Mass');
    await expectTexts(phone, 'No open positions right now');
    await tapButton(coordinatorPhone, 'History');
    await expect(getVisibleText(coordinatorPhone, /^(Took a place|Declined) · /)).toHaveText([
      /^Took a place/,
      /^Declined/,
      /^Took a place/,
    ]);
  });
});

test('acceptance check 3: taking a full slot shows "No places left" and creates no assignment', async ({
  ministry,
  volunteer,
  openPhone,
}) => {
  const slot = await seedSlot(ministry);
  await takeSlot(ministry.coordinator, slot);
  const phone = await openPhone({ user: volunteer });
  await selectTabs(phone, 'Serve');
  await expectTexts(phone, '1 place left');

  await takeSlot(await createVolunteer(ministry, 'Paul Okafor'), slot);
  await tapButton(phone, 'Take');
  await expect(phone.getByRole('alert')).toContainText('No places left');
  await expectTexts(phone, 'No open positions right now');

  await phone.getByRole('checkbox', { name: 'Show full' }).click();
  await phone.clock.fastForward(10_000);
  await expect(phone.getByRole('alert')).toBeHidden();
  await expectTexts(phone, 'No places left');
  await tapButton(phone, 'Take');
  await expect(phone.getByRole('alert')).toContainText('No places left');

  const { assignments } = await ministry.coordinator.callRoute(SLOT_ROUTES.getSlot, {
    params: { id: slot.id },
  });
  expect(assignments.map(({ displayName }) => displayName)).toEqual(['Marta Silva', 'Paul Okafor']);
});

test('a volunteer filters by ministry, takes an overlapping slot after a warning, and withdraws', async ({
  ministry,
  volunteer,
  openPhone,
}) => {
  const hospitality = await createTestMinistry(ministry.parish, { name: 'Hospitality', autoApprove: false });
  await addMinistryMember(hospitality, volunteer);
  await takeSlot(volunteer, await seedSlot(ministry));
  await seedSlot(ministry, createOctoberSchedule('Weekday Mass', 13));
  await seedSlot(hospitality, createOctoberSchedule('Coffee after Mass', 10, '09:45', '11:00'));
  const phone = await openPhone({ user: volunteer });

  await selectTabs(phone, 'Serve');
  await expect(getButton(phone, 'Take')).toHaveCount(2);
  await phone.getByRole('radio', { name: 'Hospitality' }).click();
  await expect(getButton(phone, 'Take')).toHaveCount(1);
  await expectTexts(phone, 'needs approval');

  await tapButton(phone, 'Take, Coffee after Mass');
  await expectTexts(phone, 'This overlaps Sunday Mass, 9:00 – 10:00 AM.');
  await tapSheetButton(phone, 'Go back');
  expect(await listAssignmentStatuses(volunteer, 'pending')).toEqual([]);

  await tapButton(phone, 'Take, Coffee after Mass');
  await tapSheetButton(phone, 'Take anyway');
  await selectTabs(phone, 'Pending');
  await expectTexts(phone, 'Waiting for approval');
  await tapButton(phone, 'Withdraw, Coffee after Mass');
  await tapSheetButton(phone, 'Withdraw');
  await expectTexts(phone, 'Nothing to answer');
  expect(await listAssignmentStatuses(volunteer, 'roster')).toEqual(['confirmed']);
});
