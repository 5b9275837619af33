import { NOTICE_ROUTES, PARISH_ROUTES } from '@lucerna/contract';

import { seedCampaign, seedEvent } from '../server/tests/support/parish-content';
import { getButton, openLink, tapButton } from './support/actions';
import {
  addMinistryMember,
  createParishioner,
  createTestMinistry,
  createTestParish,
  expect,
  seedSlot,
  takeSlot,
  test,
} from './support/fixtures';
import { confirmSheet, expectHeading, expectTexts, getSwitch } from './support/screen-steps';

const UNAVAILABLE_MESSAGE = 'Not available in this parish';

test('acceptance check 2: with campaigns off, the tile is absent and a campaign link is refused', async ({
  server,
  openPhone,
}) => {
  const parish = await createTestParish(server);
  const link = `lucerna://campaigns/${(await seedCampaign(parish)).id}`;
  await parish.admin.callRoute(PARISH_ROUTES.updateParish, {
    params: { id: parish.id },
    body: { modules: { campaigns: false } },
  });
  const user = await createParishioner(parish);
  const page = await openPhone({ user });

  await expect(getButton(page, 'Ministries')).toBeVisible();
  await expect(getButton(page, 'Campaigns')).toBeHidden();
  await openLink(page, link);
  await expectHeading(page, UNAVAILABLE_MESSAGE);

  // Once another parish of the user has campaigns on, the refusal comes from the server.
  const { id } = await createTestParish(server, { name: 'St. Luke Parish' });
  await user.callRoute(PARISH_ROUTES.joinParish, { params: { id } });
  await tapButton(page, 'Back');
  await page.getByRole('button', { name: 'switch parish' }).click();
  await confirmSheet(page, 'St. Luke Parish');
  await expect(getButton(page, 'Campaigns')).toBeVisible();
  await openLink(page, link);
  await expectHeading(page, UNAVAILABLE_MESSAGE);
});

test('each module toggle hides its tab or tile, answers its links and keeps its data', async ({
  server,
  openPhone,
}) => {
  const parish = await createTestParish(server);
  const ministry = await createTestMinistry(parish);
  const slot = await seedSlot(ministry, {
    localStartsAt: '2027-10-04T10:30',
    localEndsAt: '2027-10-04T11:30',
  });
  const assignment = await takeSlot(await addMinistryMember(ministry, parish.admin), slot);
  const event = await seedEvent(parish);
  const page = await openPhone({ user: parish.admin });
  const getTab = (name: string) => page.getByRole('tab', { name });
  const modules = [
    { label: 'Check-in', control: getButton(page, 'Check in'), paths: ['checkin'] },
    { label: 'Serve', control: getTab('Serve'), paths: ['serve/open', `assignments/${assignment.id}`] },
    { label: 'Pray', control: getTab('Pray'), paths: ['pray'] },
    { label: 'Calendar', control: getTab('Calendar'), paths: ['calendar', `events/${event.id}`] },
    { label: 'Campaigns', control: getButton(page, 'Campaigns'), paths: ['campaigns'] },
    { label: 'Points of Light', control: getButton(page, 'Points of Light'), paths: ['points'] },
  ];
  const homeSections = page.getByRole('heading', { name: /You serve next|Today’s Gospel|Coming up/ });

  for (const { label, control, paths } of modules) {
    await expect(control).toBeVisible();
    await tapButton(page, 'Parish admin');
    await getSwitch(page, label).click();
    await expectHeading(page, `Turn off ${label}?`);
    await confirmSheet(page, 'Turn off');
    for (const path of paths) {
      await openLink(page, `lucerna://${path}`);
      await expectHeading(page, UNAVAILABLE_MESSAGE);
      await tapButton(page, 'Back');
    }
    await tapButton(page, 'Back');
    await expect(getTab('Home')).toBeVisible();
    await expect(control).toBeHidden();
  }
  await expect(homeSections).toHaveCount(0);

  await tapButton(page, 'Parish admin');
  for (const { label } of modules) await getSwitch(page, label).click();
  await tapButton(page, 'Back');
  for (const { control } of modules) await expect(control).toBeVisible();
  await expect(homeSections).toHaveCount(3);
  await expectTexts(page, slot.title, event.title);
  for (const name of ['Pray', 'Calendar', 'Campaigns']) {
    await openLink(page, `lucerna://${name.toLowerCase()}`);
    await expectHeading(page, name);
  }
});

test('a notification opens Serve in its own parish while the active parish has Serve off', async ({
  server,
  openPhone,
}) => {
  const { id, admin } = await createTestParish(server);
  await admin.callRoute(PARISH_ROUTES.updateParish, { params: { id }, body: { modules: { serve: false } } });
  const servingParish = await createTestParish(server, { name: 'St. Luke Parish' });
  await admin.callRoute(PARISH_ROUTES.joinParish, { params: { id: servingParish.id } });
  const body = { parishId: servingParish.id, title: 'Help needed', body: 'A place opened', sendPush: true };
  const notice = await servingParish.admin.callRoute(NOTICE_ROUTES.postNotice, { body });
  const page = await openPhone({ user: admin });

  await expect(page.getByRole('tab', { name: 'Serve' })).toBeHidden();
  await openLink(page, `lucerna://serve/open?noticeId=${notice.id}`);
  await expect(page.getByRole('tab', { name: 'Open positions', selected: true })).toBeVisible();
});
