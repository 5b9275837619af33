import { LITURGY_ROUTES } from '@lucerna/contract';

import { getButton, selectTabs, tapButton } from './support/actions';
import { setOffline } from './support/connectivity';
import { createTestParish, expect, test } from './support/fixtures';
import { expectHeading, expectTexts, getHeading } from './support/screen-steps';

test('Pray shows each day’s readings and saint, up to 7 days ahead', async ({ server, openPhone }) => {
  // 00:30 on Monday in the parish, and still Sunday on the phone.
  server.clock.setCurrentTime('2027-10-04T04:30:00Z');
  const { admin } = await createTestParish(server);
  const day = await admin.callRoute(LITURGY_ROUTES.getLiturgyDay, { params: { date: '2027-10-04' } });
  const page = await openPhone({ user: admin });

  await selectTabs(page, 'Pray');
  for (const name of ['Today, October 4', 'First reading', 'Responsorial psalm', 'Gospel'])
    await expectHeading(page, name);
  await expectTexts(page, 'Liturgical color: white', /^Jonah 1:1/, 'Luke 10:25-37', 'Go and do likewise');
  await expectTexts(page, day.translationCredit, day.saintBio, day.saintPrayer);
  await expect(getHeading(page, 'Second reading')).toBeHidden();

  await tapButton(page, 'Previous day');
  await expectHeading(page, 'Sunday, October 3');
  await expectTexts(page, 'Liturgical color: green', 'Second reading', 'Hebrews 2:9-11', 'taste of death');

  await tapButton(page, 'Go to today');
  for (let dayCount = 0; dayCount < 7; dayCount++) await tapButton(page, 'Next day');
  await expectHeading(page, 'Monday, October 11');
  await expectTexts(page, 'Luke 11:29-32');
  await expect(getButton(page, 'Next day')).toBeDisabled();
});

test('Pray cites a reading that has no text, and says when a date has no readings', async ({
  server,
  openPhone,
}) => {
  server.clock.setCurrentTime('2027-11-08T15:00:00Z');
  const page = await openPhone({ user: (await createTestParish(server)).admin });

  await selectTabs(page, 'Pray');
  await expectTexts(
    page,
    'Wisdom 1:1-7',
    'The text of this reading is not available.',
    'grain of mustard seed',
  );

  await page.clock.setSystemTime('2033-11-08T15:00:00Z');
  await page.clock.fastForward('01:00');
  await expectHeading(page, 'Readings not yet available');
});

test('acceptance check 8: a viewed day shows offline, also after a restart, and tomorrow does not', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone({ user: (await createTestParish(server)).admin });
  await selectTabs(page, 'Pray');
  await expectTexts(page, 'Go and do likewise');
  await selectTabs(page, 'Home');
  const expectOnlyToday = async () => {
    await selectTabs(page, 'Pray');
    await expectTexts(page, 'Today, October 4', 'You’re offline', 'Go and do likewise');
    await tapButton(page, 'Next day');
    await expectHeading(page, 'Not available offline');
  };

  await setOffline(page, true);
  await expectOnlyToday();
  await page.reload();
  await expectOnlyToday();

  await setOffline(page, false);
  await expectTexts(page, 'Luke 10:38-42');
});
