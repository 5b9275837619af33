import { NOTICE_ROUTES } from '@lucerna/contract';

import { seedEvent } from '../server/tests/support/parish-content';
import { getButton, getVisibleText, selectTabs, tapButton } from './support/actions';
import {
  createParishioner,
  createTestMinistry,
  createTestParish,
  createVolunteer,
  expect,
  seedSlot,
  submitSignIn,
  takeSlot,
  test,
} from './support/fixtures';
import { expectHeading, expectTexts, tapButtons } from './support/screen-steps';

test('Home shows the next assignment, the Gospel, the saint, 3 notices and 3 events from one request', async ({
  server,
  openPhone,
}) => {
  const parish = await createTestParish(server);
  const ministry = await createTestMinistry(parish);
  const volunteer = await createVolunteer(ministry);
  await takeSlot(volunteer, await seedSlot(ministry));
  for (const number of [1, 2, 3, 4]) {
    const body = { parishId: parish.id, title: `Bulletin ${number}`, body: 'Parish news', sendPush: false };
    await parish.admin.callRoute(NOTICE_ROUTES.postNotice, { body });
    const date = `2027-10-1${number}`;
    await seedEvent(parish, {
      title: `Talk ${number}`,
      localStartsAt: `${date}T19:00`,
      localEndsAt: `${date}T20:00`,
    });
  }

  const page = await openPhone();
  // Only sign-in, the account and the first request for Home reach the server.
  await page.route(/\/api\/(?!auth\/login$|me$)/, (route) => route.abort());
  await page.route(/\/home$/, (route) => route.continue(), { times: 1 });
  await submitSignIn(page, volunteer.email);

  await expectTexts(
    page,
    'Sunday Mass',
    '9:00 – 10:00 AM · Lectors',
    'in 6 days',
    'a certain lawyer',
    'Luke 10:25-37',
  );
  await expect(getButton(page, 'Saint of the day')).toContainText('Francis of Assisi');
  await expect(getVisibleText(page, /^Bulletin \d$/)).toHaveText(['Bulletin 4', 'Bulletin 3', 'Bulletin 2']);
  await expect(getVisibleText(page, /^Talk \d$/)).toHaveText(['Talk 1', 'Talk 2', 'Talk 3']);
  await expect(getVisibleText(page, 'Couldn’t refresh')).toBeHidden();

  await page.unrouteAll();
  await tapButton(page, 'Saint of the day');
  await expectHeading(page, 'Saint Francis of Assisi');
  await tapButton(page, 'Back');
  await getVisibleText(page, 'Luke 10:25-37').click();
  await expectHeading(page, 'Today, October 4');
});

test('a parishioner of a new parish sees each empty state and no admin control', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone({ user: await createParishioner(await createTestParish(server)) });

  await expectTexts(page, /^Nothing scheduled$/);
  await expect(getButton(page, 'Parish admin')).toBeHidden();
  await tapButton(page, 'Campaigns');
  await expectHeading(page, 'No campaigns right now');
  await expect(getButton(page, 'Add campaign')).toBeHidden();

  await tapButtons(page, 'Back', 'Points of Light');
  await expectTexts(page, 'Your first light is lit when you join a ministry, serve or offer to help.');
  await expect(getVisibleText(page, / · 0 of /)).toContainText([
    ...[1, 5, 10, 25, 50].map((threshold) => `Presence · 0 of ${threshold} time`),
    ...[1, 2, 3].map((threshold) => `Collaboration · 0 of ${threshold} ministr`),
    ...[1, 5].map((threshold) => `Care · 0 of ${threshold} offer`),
  ]);

  await tapButton(page, 'Back');
  await selectTabs(page, 'Calendar');
  await expectHeading(page, 'Nothing scheduled');
  await expect(getButton(page, 'Add event')).toBeHidden();
});
