import { ACCOUNT_ROUTES } from '@lucerna/contract';

import { getVisibleText, openLink, tapButton } from './support/actions';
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
import { confirmSheet, expectTexts, fillFields, getSwitch, tapButtons } from './support/screen-steps';

test('Profile saves the name, the phone and the preferences, and shows a failed save', async ({
  server,
  openPhone,
}) => {
  const user = await createParishioner(await createTestParish(server));
  const page = await openPhone({ user });

  await tapButtons(page, 'Profile', 'Edit');
  await fillFields(page, { 'Your name': ' ', 'Phone (optional)': 'ask me' });
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(['Enter your name', 'phone number']);
  await fillFields(page, { 'Your name': ' Ana  da Conceição ', 'Phone (optional)': '(617) 555-0108' });
  await tapButton(page, 'Save');
  await expectTexts(page, 'Ana da Conceição', '(617) 555-0108');

  await page.route('**/api/me', (route) => route.abort());
  await getSwitch(page, 'Events').click();
  await expectTexts(page, "Can't connect");
  await expect(getSwitch(page, 'Events')).toBeChecked();
  await page.unrouteAll();

  await getSwitch(page, 'Rosters').click();
  await getSwitch(page, 'Announcements').click();
  await tapButton(page, 'Edit');
  await fillFields(page, { 'Phone (optional)': '' });
  await tapButton(page, 'Save');
  await expect
    .poll(() => user.callRoute(ACCOUNT_ROUTES.getAccount))
    .toMatchObject({
      displayName: 'Ana da Conceição',
      phone: null,
      notifyPrefs: { rosters: false, events: true, notices: false },
    });
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(2);
});

test('acceptance check 12: a deleted account cannot sign in, and past rosters show “Former volunteer”', async ({
  server,
  openPhone,
}) => {
  const ministry = await createTestMinistry(await createTestParish(server));
  const volunteer = await createVolunteer(ministry);
  const slot = await seedSlot(ministry);
  await takeSlot(volunteer, slot);
  server.clock.setCurrentTime('2027-10-11T14:00:00Z');
  await server.runJobs();

  const page = await openPhone({ user: volunteer });
  await tapButtons(page, 'Profile', 'Delete account');
  await expect(page.getByRole('dialog')).toContainText(volunteer.email);
  await confirmSheet(page, 'Delete account');
  await submitSignIn(page, volunteer.email);
  await expectTexts(page, /^Wrong email or password$/);

  // The link waits for the next sign-in.
  await openLink(page, `lucerna://slots/${slot.id}`);
  await submitSignIn(page, ministry.coordinator.email);
  await expectTexts(page, 'Sunday Mass', /^Former volunteer$/);
  await expect(getVisibleText(page, volunteer.displayName)).toHaveCount(0);
});
