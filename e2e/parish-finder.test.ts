import { seedCommunity } from '../server/tests/support/parish-content';
import { getButton, tapButton, tapSheetButton } from './support/actions';
import { createParishioner, createTestParish, createTestUser, expect, test } from './support/fixtures';
import {
  confirmSheet,
  expectHeading,
  expectTexts,
  fillFields,
  selectChoice,
  tapButtons,
} from './support/screen-steps';

const BOSTON_COORDINATES = { lat: 42.335, lng: -71.035 };
const SAO_PAULO_PARISH = {
  name: 'Paróquia São João',
  city: 'São Paulo',
  timeZone: 'America/Sao_Paulo',
  lat: -23.55,
  lng: -46.63,
};

test('acceptance check 1: a new account finds a parish, joins it and sees it on Home', async ({
  server,
  openPhone,
}) => {
  await createTestParish(server);
  await seedCommunity(await createTestParish(server, SAO_PAULO_PARISH));
  const page = await openPhone({ user: await createTestUser(server), permissions: [] });
  await expectHeading(page, 'Find your parish');

  await tapButton(page, 'Near me');
  await expectTexts(page, 'Location is turned off for Lucerna. You can still search by name or city.');
  await fillFields(page, { 'Parish name or city': 'Lisbon' });
  await expectHeading(page, 'No parish found');
  await fillFields(page, { 'Parish name or city': ' SAO joao ' });
  await expect(getButton(page, 'Paróquia São João')).toBeVisible();
  await expect(getButton(page, 'St. Brigid Parish')).toBeHidden();

  await tapButton(page, 'Paróquia São João');
  await selectChoice(page, 'Harbor Chapel');
  await tapButton(page, 'Join');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expectHeading(page, 'Paróquia São João');
  await expect(page.getByRole('button', { name: 'switch parish' })).toBeHidden();

  await tapButton(page, 'Profile');
  await expectTexts(page, 'Parishioner · Harbor Chapel');
  await tapButton(page, 'Details');
  await selectChoice(page, 'No preference');
  await tapButtons(page, 'Save community', 'Back');
  await expectTexts(page, /^Parishioner$/);
});

test('a member finds a second parish with Near me, switches between the two and leaves both', async ({
  server,
  openPhone,
}) => {
  await createTestParish(server, BOSTON_COORDINATES);
  const user = await createParishioner(await createTestParish(server, SAO_PAULO_PARISH));
  const page = await openPhone({
    user,
    permissions: ['geolocation'],
    geolocation: { latitude: 42.3, longitude: -71.1 },
  });
  const results = page.getByRole('button', { name: /Boston|São Paulo/ });

  await tapButtons(page, 'Profile', 'Join another parish');
  await expect(results).toContainText(['São Paulo', 'Boston']);
  await tapButton(page, 'Near me');
  await expect(results).toContainText(['Boston · 4.1 mi (6.6 km)', /São Paulo · 481\d mi \(774\d km\)/]);
  await tapButtons(page, 'St. Brigid Parish', 'Join', 'St. Brigid Parish, switch parish');
  await confirmSheet(page, 'Paróquia São João');
  await expectHeading(page, 'Paróquia São João');

  await tapButtons(page, 'Profile', 'Leave parish, Paróquia São João');
  await expectTexts(page, 'Leave Paróquia São João?', 'your future assignments will be declined');
  await confirmSheet(page, 'Leave parish');
  await tapButton(page, 'Back');
  await expectHeading(page, 'St. Brigid Parish');
  await expect(page.getByRole('button', { name: 'switch parish' })).toBeHidden();

  await tapButtons(page, 'Profile', 'Leave parish');
  await confirmSheet(page, 'Leave parish');
  await expectHeading(page, 'Find your parish');
});

test('the last admin can leave or end their role only after appointing another', async ({
  server,
  openPhone,
}) => {
  const parish = await createTestParish(server);
  const { email } = await createParishioner(parish, 'José Lima');
  const page = await openPhone({ user: parish.admin });
  const expectRefusal = async (buttonName: string) => {
    await tapSheetButton(page, buttonName);
    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
      'Appoint another administrator first',
    );
    await confirmSheet(page, 'Go back');
  };

  await tapButtons(page, 'Profile', 'Leave parish');
  await expectRefusal('Leave parish');
  await tapButtons(
    page,
    'Back',
    'Parish admin',
    'Members',
    'Options for Teresa Walsh',
    'End administrator role',
  );
  await expectRefusal('End administrator role');

  await tapButtons(page, 'Options for José Lima', 'Make administrator');
  await expect(page.getByRole('dialog')).toContainText(`Appoint José Lima?${email}`);
  await confirmSheet(page, 'Make administrator');
  await tapButtons(page, 'Options for Teresa Walsh', 'End administrator role');
  await confirmSheet(page, 'End administrator role');
  await expect(getButton(page, 'Points of Light')).toBeVisible();
  await expect(getButton(page, 'Parish admin')).toBeHidden();
});
