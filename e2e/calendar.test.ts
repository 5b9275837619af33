import type { Page } from '@playwright/test';

import { seedCommunity, seedEvent } from '../server/tests/support/parish-content';
import { getButton, openLink, selectTabs, tapButton } from './support/actions';
import { createParishioner, createTestParish, expect, test } from './support/fixtures';
import { listScheduledTimes } from './support/rostering';
import {
  confirmSheet,
  expectHeading,
  expectTexts,
  fillFields,
  getSwitch,
  selectChoice,
  tapButtons,
} from './support/screen-steps';

function getEventCards(page: Page) {
  return page.getByRole('button', { name: /Celebration|Meeting|Activity/ });
}

function expectNotificationTimes(page: Page, expectedTimes: string[]) {
  return expect
    .poll(() => listScheduledTimes(page))
    .toEqual(expectedTimes.map((time) => new Date(time).toISOString()));
}

test('the list and the month view filter events by type and community', async ({ server, openPhone }) => {
  const parish = await createTestParish(server);
  const chapel = await seedCommunity(parish);
  const church = await seedCommunity(parish, 'Main Church');
  await seedEvent(parish, { communityId: church.id, place: 'Room 2', description: 'The budget for 2028' });
  await seedEvent(parish, {
    type: 'celebration',
    title: 'Harvest Mass',
    communityId: chapel.id,
    localStartsAt: '2027-10-17T10:00',
    localEndsAt: '2027-10-17T11:00',
  });
  await seedEvent(parish, {
    type: 'activity',
    title: 'Retreat',
    localStartsAt: '2027-10-30T17:00',
    localEndsAt: '2027-11-01T12:00',
  });
  const page = await openPhone({ user: await createParishioner(parish) });
  const cards = getEventCards(page);

  await selectTabs(page, 'Calendar');
  await tapButton(page, 'Filter events');
  await expect(cards).toHaveText([/Parish council/, /Harvest Mass/, /Retreat5:00 PM – Nov 1, 12:00 PM/]);
  await selectChoice(page, 'Harbor Chapel');
  await expect(cards).toHaveText([/Harvest Mass/, /Retreat/]);
  await selectChoice(page, 'Meeting');
  await expectTexts(page, 'No event matches these filters.');
  await selectChoice(page, 'Anywhere');
  await expect(cards).toHaveText([/Parish council/]);

  await selectTabs(page, 'Month');
  await selectChoice(page, 'Tuesday, October 12, 1 event');
  await expect(page.getByRole('radio', { name: ', 1 event' })).toHaveCount(1);
  await tapButton(page, 'Remove filters');
  await expect(page.getByRole('radio', { name: ', 1 event' })).toHaveText(['12', '17', '30', '31']);
  await cards.click();
  await expectTexts(
    page,
    'Tuesday, October 12, 2027 7:00 – 8:30 PM',
    /^Room 2$/,
    'Main Church',
    'The budget for 2028',
  );

  await tapButtons(page, 'Back', 'Next month');
  await expectHeading(page, 'Monday, November 1');
  await expect(cards).toHaveText([/Retreat/]);
  await tapButton(page, 'Previous month');
  await expect(page.getByRole('radio', { name: 'Monday, October 4' })).toBeChecked();
  await expectHeading(page, 'Nothing scheduled');
});

test('a reminder can be removed, follows a moved event and goes with a deleted one', async ({
  server,
  openPhone,
}) => {
  const parish = await createTestParish(server);
  const event = await seedEvent(parish);
  const page = await openPhone({ user: parish.admin });

  await getEventCards(page).click();
  await tapButton(page, 'Add reminder');
  await confirmSheet(page, '1 day before');
  await expectNotificationTimes(page, ['2027-10-11T19:00-04:00']);
  await tapButton(page, 'Remove reminder');
  await expectNotificationTimes(page, []);
  await tapButton(page, 'Add reminder');
  await confirmSheet(page, '1 hour before');
  await expectNotificationTimes(page, ['2027-10-12T18:00-04:00']);

  await tapButton(page, 'Edit event');
  await fillFields(page, { Date: '2027-10-13', Starts: '18:00' });
  await tapButton(page, 'Save');
  await expectTexts(page, 'Wednesday, October 13, 2027 6:00 – 7:30 PM', 'Your reminder', '1 hour before');
  await expectNotificationTimes(page, ['2027-10-13T17:00-04:00']);

  await tapButton(page, 'Delete event');
  await expectHeading(page, 'Delete Parish council?');
  await confirmSheet(page, 'Delete this event');
  await expectTexts(page, 'Nothing scheduled');
  await expectNotificationTimes(page, []);
  await openLink(page, `lucerna://events/${event.id}`);
  await expectHeading(page, 'This is no longer available');
  await expect(getButton(page, 'Remove reminder')).toBeHidden();
});

test('an admin creates a weekly event across a clock change, then edits and deletes part of it', async ({
  server,
  openPhone,
}) => {
  const parish = await createTestParish(server);
  await seedCommunity(parish);
  const page = await openPhone({ user: parish.admin });
  const cards = getEventCards(page);

  await tapButtons(page, 'Parish admin', 'Events', 'Add event');
  await getSwitch(page, 'Repeat every week').click();
  await fillFields(page, { Date: '2027-10-26', Starts: '18:00', Ends: '19:00' });
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(['Enter a title', 'Choose a date']);
  await fillFields(page, { Title: 'Bible study', 'Repeat until': '2027-11-23' });
  await selectChoice(page, 'Meeting');
  await selectChoice(page, 'Harbor Chapel');
  await page.getByRole('checkbox', { name: 'Nov 2', exact: true }).click();
  await tapButton(page, 'Save');
  await expect(cards).toHaveText(
    [26, 9, 16, 23].map((day) => new RegExp(`${day}.*Bible study6:00 – 7:00 PMMeeting · Harbor Chapel`)),
  );

  // A save that changes nothing asks for no scope.
  await cards.nth(1).click();
  await tapButtons(page, 'Edit event', 'Save', 'Edit event');
  await fillFields(page, { Ends: '19:30' });
  await tapButton(page, 'Save');
  await confirmSheet(page, 'Change this and following');
  await tapButton(page, 'Back');
  await expect(cards).toHaveText([/7:00 PM/, /7:30 PM/, /7:30 PM/, /7:30 PM/]);

  await cards.nth(2).click();
  await tapButton(page, 'Delete event');
  await confirmSheet(page, 'Delete this and following');
  await expect(cards).toHaveText([/26.*7:00 PM/, /9.*7:30 PM/]);
});
