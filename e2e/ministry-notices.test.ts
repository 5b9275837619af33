import { ASSIGNMENT_ROUTES } from '@lucerna/contract';

import {
  getButton,
  getVisibleText,
  openLink,
  selectTabs,
  tapButton,
  tapSheetButton,
} from './support/actions';
import { createVolunteer, expect, seedSlot, takeSlot } from './support/fixtures';
import { listDisplayedNotifications, pollPushMessages, receiveNotification, test } from './support/rostering';
import { expectTexts, tapButtons } from './support/screen-steps';

const NOTICE_TITLE = 'Formation evening';
const NOTICE_BODY = 'Tuesday at 7 PM in the Parish Hall.';

test('acceptance check 9: a notice is pushed to members, and is unread in the inbox where push is denied', async ({
  server,
  ministry,
  volunteer,
  openPhone,
}) => {
  const deniedVolunteer = await createVolunteer(ministry, 'Paul Okafor');
  const pushPhone = await openPhone({ user: volunteer });
  const deniedPhone = await openPhone({ user: deniedVolunteer, query: 'notifications=denied' });
  const coordinatorPhone = await openPhone({ user: ministry.coordinator });
  await pollPushMessages(pushPhone);

  await tapButton(coordinatorPhone, 'Lectors');
  await selectTabs(coordinatorPhone, 'Notices');
  await tapButton(coordinatorPhone, 'Post a notice');
  await coordinatorPhone.getByLabel('Title').fill(NOTICE_TITLE);
  await coordinatorPhone.getByLabel('Message').fill(NOTICE_BODY);
  await tapButton(coordinatorPhone, 'Post notice');
  await expect(getButton(coordinatorPhone, NOTICE_TITLE)).toBeVisible();

  const { body, link } = await receiveNotification(server, pushPhone, NOTICE_TITLE);
  expect(body).toBe(NOTICE_BODY);
  expect(server.pushSender.messages.filter(({ title }) => title === NOTICE_TITLE)).toHaveLength(1);
  await openLink(pushPhone, link);
  await expect(pushPhone.getByRole('heading', { name: NOTICE_TITLE })).toBeVisible();
  await expect(getButton(pushPhone, 'Delete notice')).toBeHidden();

  await tapButton(deniedPhone, 'Notices');
  await expect(getButton(deniedPhone, NOTICE_TITLE)).toContainText('New · Lectors');
  expect(await listDisplayedNotifications(deniedPhone)).toEqual([]);

  await test.step('opening marks it read, and the banner enables notifications', async () => {
    await Promise.all([deniedPhone.waitForResponse('**/read'), tapButton(deniedPhone, NOTICE_TITLE)]);
    await tapButton(deniedPhone, 'Back');
    await expect(getButton(deniedPhone, NOTICE_TITLE)).not.toContainText('New · ');
    await tapButton(deniedPhone, 'Enable notifications');
    await expect(getButton(deniedPhone, 'Enable notifications')).toBeHidden();
  });

  await test.step('Ministry Detail shows it until the coordinator deletes it', async () => {
    await tapButton(deniedPhone, 'Welcome to Lectors');
    await expectTexts(deniedPhone, 'You’re a member', NOTICE_BODY);
    await tapButton(coordinatorPhone, NOTICE_TITLE);
    await tapButton(coordinatorPhone, 'Delete notice');
    await tapSheetButton(coordinatorPhone, 'Delete notice');
    await expectTexts(coordinatorPhone, 'No notices yet');
    await tapButton(deniedPhone, 'Back');
    await expect(getButton(deniedPhone, 'Welcome to Lectors')).toBeVisible();
    await expect(getButton(deniedPhone, NOTICE_TITLE)).toBeHidden();
  });
});

test('a notice in the inbox leads to its subject, and the unread count follows', async ({
  ministry,
  volunteer,
  openPhone,
}) => {
  const { id } = await takeSlot(volunteer, await seedSlot(ministry));
  await volunteer.callRoute(ASSIGNMENT_ROUTES.declineAssignment, {
    params: { id },
    body: { comment: 'I have a cold' },
  });
  const phone = await openPhone({ user: ministry.coordinator });

  await tapButtons(phone, 'Notices, 2 unread', 'Declined: Sunday Mass');
  await expectTexts(phone, 'Declined · I have a cold');
  await tapButton(phone, 'Back');
  await expect(getVisibleText(phone, /^New · /)).toHaveCount(1);

  await tapButton(phone, 'Mark all as read');
  await expect(getVisibleText(phone, /^New · /)).toBeHidden();
  await tapButton(phone, 'Back');
  await expect(phone.getByRole('button', { name: 'Notices', exact: true })).toBeVisible();
});
