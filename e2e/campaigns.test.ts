import { ACCOUNT_ROUTES } from '@lucerna/contract';
import type { Page, Route } from '@playwright/test';

import { createImage, seedCampaign, uploadImage } from '../server/tests/support/parish-content';
import { getButton, tapButton } from './support/actions';
import { createParishioner, createTestParish, expect, test } from './support/fixtures';
import { expectHeading, expectTexts, fillFields, getSwitch, tapButtons } from './support/screen-steps';

async function chooseFile(page: Page, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Choose image'),
  ]);
  await fileChooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test('an admin creates a campaign with an image and a coordinator, then hides it', async ({
  server,
  openPhone,
}) => {
  const parish = await createTestParish(server);
  await createParishioner(parish, 'José Lima');
  const page = await openPhone({ user: parish.admin });

  await tapButtons(page, 'Parish admin', 'Campaigns', 'Add campaign');
  await chooseFile(page, Buffer.from('name,amount'));
  await expect(page.getByRole('alert')).toHaveText([
    'This file is not a picture that we can read. Choose a JPEG, PNG, WebP or GIF image',
    'Please check the fields marked above',
  ]);
  await fillFields(page, {
    Title: 'Winter coats',
    'Goal (optional)': '200 coats',
    'Ends on (optional)': '2027-10-01',
  });
  await tapButton(page, 'Change, Coordinator');
  await fillFields(page, { Search: 'jose' });
  await expect(page.getByRole('button', { name: '@example.org' })).toHaveText([/José Lima/]);
  await tapButtons(page, 'José Lima', 'Save');
  await expectTexts(page, 'The end must not be before the start');
  await fillFields(page, { 'Ends on (optional)': '2027-12-01' });

  // Save is pressed while the upload is still in flight.
  const uploads: Route[] = [];
  await page.route('**/media', (route) => uploads.push(route));
  await chooseFile(page, await createImage(3200, 1800).png().toBuffer());
  await expect.poll(() => uploads.length).toBe(1);
  await tapButton(page, 'Save');
  await uploads[0]?.continue();

  const card = getButton(page, 'Winter coats');
  await expect(card).toContainText('200 coatsOct 4, 2027 – Dec 1, 2027');
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 1600);
  await card.click();
  await expectTexts(page, 'José Lima');

  await tapButtons(page, 'Edit campaign', 'Remove image', 'Clear');
  await getSwitch(page, 'Visible to parishioners').click();
  await tapButton(page, 'Save');
  await expectHeading(page, 'Campaign');
  await tapButton(page, 'Back');
  await expect(card).toContainText('From Oct 4, 2027Hidden from parishioners');
  await expect(card.locator('img')).toHaveCount(0);
});

test('“I want to help” tells the coordinator, who sees the contact details; a failed image shows a placeholder', async ({
  server,
  openPhone,
}) => {
  const parish = await createTestParish(server);
  const coordinator = await createParishioner(parish, 'Rosa Delgado');
  const parishioner = await createParishioner(parish);
  await parishioner.callRoute(ACCOUNT_ROUTES.updateAccount, { body: { phone: '617-555-0108' } });
  await seedCampaign(parish, { coordinatorId: coordinator.id, imageKey: await uploadImage(parish.admin) });

  const page = await openPhone({ user: parishioner });
  await page.route('**/media/*', (route) => route.abort());
  await Promise.all([page.waitForEvent('requestfailed'), tapButton(page, 'Campaigns')]);
  const card = getButton(page, 'Winter pantry');
  await expect(card.locator('img')).toHaveCount(0);
  await expect(card.getByTestId('image-placeholder')).toBeVisible();

  await card.click();
  await expectTexts(page, 'This shares your name, email and phone number with Rosa Delgado.');
  await tapButton(page, 'I want to help');
  await expectTexts(page, 'You offered to help');
  await expect(
    page.getByRole('button', { name: /I want to help|See who offered|Edit campaign/ }),
  ).toHaveCount(0);
  await tapButtons(page, 'Back', 'Back', 'Points of Light');
  await expectTexts(page, 'Care · 1 offer to help');

  const coordinatorPage = await openPhone({ user: coordinator });
  await tapButton(coordinatorPage, 'An offer to help: Winter pantry');
  await expect(getButton(coordinatorPage, 'See who offered to help')).toBeVisible();
  await expect(getButton(coordinatorPage, 'I want to help')).toBeHidden();
  await tapButton(coordinatorPage, 'See who offered to help');
  await expectTexts(coordinatorPage, /^Ana Costa$/, parishioner.email, '617-555-0108');
});
