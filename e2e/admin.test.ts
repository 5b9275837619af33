import { EVENT_ROUTES, NOTICE_ROUTES, PARISH_ROUTES, SLOT_ROUTES } from '@lucerna/contract';

import { grantAdminRole, seedCommunity, seedEvent } from '../server/tests/support/parish-content';
import { getButton, getVisibleText, openLink, tapButton, tapSheetButton } from './support/actions';
import {
  createParishioner,
  createTestMinistry,
  createTestParish,
  expect,
  seedSlot,
  submitSignIn,
  test,
} from './support/fixtures';
import { setPasswordByLink } from './support/password-link';
import {
  confirmSheet,
  expectHeading,
  expectTexts,
  fillFields,
  selectChoice,
  tapButtons,
} from './support/screen-steps';

test('an admin edits the parish profile and communities, and no slot or event is lost', async ({
  server,
  openPhone,
}) => {
  const parish = await createTestParish(server);
  const ministry = await createTestMinistry(parish);
  const { id: communityId } = await seedCommunity(parish);
  const slot = await seedSlot(ministry, { communityId });
  const event = await seedEvent(parish, { communityId });
  const page = await openPhone({ user: parish.admin });

  await tapButtons(page, 'Parish admin', 'Parish profile');
  await fillFields(page, { Name: 'São Bento', City: 'São Paulo', 'Latitude (optional)': '123' });
  await tapButton(page, 'Save');
  await expectTexts(page, 'Enter a number from -90 to 90');
  await fillFields(page, { 'Latitude (optional)': '−23,55' });
  await tapButton(page, 'Save');
  await expectTexts(page, 'Enter both the latitude and the longitude, or neither');
  await tapButton(page, 'Change, Time zone');
  await fillFields(page, { 'Longitude (optional)': '-46.63', Search: 'são paulo' });
  await tapButtons(page, 'Sao Paulo, America', 'Save');
  await expectTexts(page, 'São Bento · São Paulo');
  expect(await parish.admin.callRoute(PARISH_ROUTES.getParish, { params: { id: parish.id } })).toMatchObject({
    timeZone: 'America/Sao_Paulo',
    lat: -23.55,
    lng: -46.63,
  });

  await tapButtons(page, 'Communities', 'Add community');
  await fillFields(page, { Name: 'Main Church' });
  await tapButtons(page, 'Save', 'Main Church');
  await fillFields(page, { 'Address (optional)': '12 Chapel Street' });
  await tapButtons(page, 'Save', 'Harbor Chapel');
  // Deletion does not ask about this unsaved edit.
  await fillFields(page, { Name: 'Closed chapel' });
  await tapButton(page, 'Delete community');
  await confirmSheet(page, 'Delete community');
  await expect(getButton(page, 'Main Church')).toContainText('12 Chapel Street');
  await expect(getButton(page, 'Harbor Chapel')).toBeHidden();

  expect([
    await ministry.coordinator.callRoute(SLOT_ROUTES.getSlot, { params: { id: slot.id } }),
    await parish.admin.callRoute(EVENT_ROUTES.getEvent, { params: { id: event.id } }),
  ]).toMatchObject([slot, event].map(({ localStartsAt }) => ({ localStartsAt, communityId: null })));
});

test('an admin edits a ministry, ends its coordinator’s role and deletes it', async ({
  server,
  openPhone,
}) => {
  const parish = await createTestParish(server);
  await createTestMinistry(parish);
  await seedCommunity(parish);
  const page = await openPhone({ user: parish.admin });

  await tapButtons(page, 'Parish admin', 'Ministries and coordinators', 'Lectors', 'Edit ministry');
  await fillFields(page, { Name: 'Readers' });
  await selectChoice(page, 'Harbor Chapel');
  await tapButton(page, 'Save');
  await expectHeading(page, 'Readers');
  await expectTexts(page, 'Harbor Chapel', 'Marta Silva');

  await tapButtons(page, 'Members and coordinators', 'Options for Marta Silva', 'End coordinator role');
  await confirmSheet(page, 'End coordinator role');
  await tapButton(page, 'Back');
  await expectTexts(page, 'The parish office');
  await tapButton(page, 'Delete ministry');
  await confirmSheet(page, 'Delete ministry');
  await expectHeading(page, 'No ministries yet');
});

test('an admin’s password link works once, and is refused for a member of two parishes', async ({
  server,
  openPhone,
}) => {
  const parish = await createTestParish(server);
  const member = await createParishioner(parish, 'José Lima');
  const { id } = await createTestParish(server, { name: 'St. Luke Parish' });
  await (await createParishioner(parish)).callRoute(PARISH_ROUTES.joinParish, { params: { id } });
  const page = await openPhone({ user: parish.admin });

  await tapButtons(
    page,
    'Parish admin',
    'Members',
    'Options for Ana Costa',
    'Create a password link',
    'Create the link',
  );
  await expectTexts(page, /^Not allowed$/, 'ask the person who runs your Lucerna server');
  await confirmSheet(page, 'Close');

  await fillFields(page, { 'Search by name or email': 'JOSE' });
  await expect(getButton(page, 'Options for')).toHaveCount(1);
  await tapButtons(page, 'Options for José Lima', 'Create a password link', 'Create the link');
  await tapSheetButton(page, 'Share the link');
  const link = await page.evaluate(() => String(window.previewDevice.externalRequests[0]));

  const memberPage = await openPhone();
  await setPasswordByLink(memberPage, link, 'a new password');
  await submitSignIn(memberPage, member.email, 'a new password');
  await expect(getButton(memberPage, 'A password link was created for your account')).toContainText(
    'Teresa Walsh',
  );
  await memberPage.goto(link);
  await expectHeading(memberPage, 'This link no longer works');
});

test('markup, quotes, wildcards and emoji stay text in names, searches and parish notices', async ({
  server,
  openPhone,
}) => {
  const text = `<b>"D'Arc"</b> &amp; 100%_🙏`;
  await createTestParish(server, { name: 'St. Luke Parish' });
  const page = await openPhone({ user: (await createTestParish(server, { name: text })).admin });
  await expectHeading(page, text);

  await tapButtons(page, 'Profile', 'Edit');
  await fillFields(page, { 'Your name': `Joan ${text}` });
  await tapButton(page, 'Save');
  await expectTexts(page, `Joan ${text}`);
  await tapButton(page, 'Join another parish');
  const results = page.getByRole('button', { name: 'Boston' });
  for (const searchText of ['%', '_', text]) {
    await expect(results).toHaveCount(2);
    await fillFields(page, { 'Parish name or city': searchText });
    await expect(results).toHaveCount(1);
    await expect(results).toContainText(text);
    await tapButton(page, 'Clear');
  }

  await tapButtons(page, 'Back', 'Back', 'Parish admin', 'Post a parish notice');
  await fillFields(page, { Title: `Feast of ${text}`, Message: 'Before\0after' });
  await tapButton(page, 'Post notice');
  await expectTexts(page, 'Remove the hidden control characters');
  const message = `<img src="x"><script>document.write('?')</script> ${text}`;
  await fillFields(page, { Message: message });
  await tapButton(page, 'Post notice');
  await expectHeading(page, 'Parish admin');
  await tapButtons(page, 'Back', 'Feast of');
  await expectHeading(page, `Feast of ${text}`);
  await expect(getVisibleText(page, message)).toBeVisible();
});

test('a form saves to the parish it opened in, after a notification switched to another', async ({
  server,
  openPhone,
}) => {
  const { id, admin } = await createTestParish(server);
  const otherParish = await createTestParish(server, { name: 'St. Luke Parish' });
  await admin.callRoute(PARISH_ROUTES.joinParish, { params: { id: otherParish.id } });
  await grantAdminRole(otherParish, admin);
  const notice = await otherParish.admin.callRoute(NOTICE_ROUTES.postNotice, {
    body: { parishId: otherParish.id, title: 'Bulletin', body: 'Parish news', sendPush: true },
  });
  const page = await openPhone({ user: admin });

  await tapButtons(page, 'Parish admin', 'Parish profile');
  await fillFields(page, { City: 'Cambridge' });
  await openLink(page, `lucerna://notices/${notice.id}?noticeId=${notice.id}`);
  await expect
    .poll(() => page.evaluate(() => Object.values(sessionStorage).join()))
    .toContain(`"activeParishId":"${otherParish.id}"`);
  await tapButtons(page, 'Back', 'Save');
  await expectHeading(page, 'Parish admin');

  expect((await admin.callRoute(PARISH_ROUTES.searchParishes)).items).toMatchObject([
    { id, name: 'St. Brigid Parish', city: 'Cambridge' },
    { id: otherParish.id, name: 'St. Luke Parish', city: 'Boston' },
  ]);
});
