import { MILESTONE_ROUTES, type Slot, SLOT_ROUTES } from '@lucerna/contract';
import { chromium, type Page } from '@playwright/test';

import {
  getButton,
  getVisibleText,
  selectTabs,
  setClocks,
  tapButton,
  tapSheetButton,
} from './support/actions';
import { setOffline } from './support/connectivity';
import { createVolunteer, expect, seedSlot, takeSlot, type TestMinistry } from './support/fixtures';
import { createOctoberSchedule, listAssignmentStatuses, test } from './support/rostering';
import { expectTexts, tapButtons } from './support/screen-steps';

const THIRTY_MINUTES_BEFORE_START = '2027-10-10T12:30:00Z';

async function fetchCheckinCode({ coordinator }: TestMinistry, { id }: Slot) {
  return (await coordinator.callRoute(SLOT_ROUTES.getSlotQrCode, { params: { id } })).payload;
}

/** Reports `payload` for three consecutive frames, as a camera does, until the scanner closes. */
async function scanCode(page: Page, payload: string) {
  await expect(page.locator('video')).toBeVisible();
  await expect(async () => {
    await page.evaluate((code) => {
      for (let frameIndex = 0; frameIndex < 3; frameIndex += 1)
        window.previewDevice.scannedCodes.emitEvent(code);
    }, payload);
    expect(await page.locator('video').count()).toBe(0);
  }).toPass();
}

/** A request that is repeated after a token refresh is recorded once. */
function recordCheckinStatuses(page: Page) {
  const statuses: number[] = [];
  page.on('response', (response) => {
    if (response.url().endsWith('/checkin') && response.status() !== 401) statuses.push(response.status());
  });
  return statuses;
}

test('acceptance check 5: scanning the coordinator’s QR code checks in, and a repeat shows "Already checked in"', async ({
  server,
  ministry,
  volunteer,
  openPhone,
  launchOptions,
}, testInfo) => {
  const slot = await seedSlot(ministry);
  await takeSlot(volunteer, slot);
  await takeSlot(await createVolunteer(ministry, 'Paul Okafor'), slot);
  await setClocks(THIRTY_MINUTES_BEFORE_START, server);

  const coordinatorPhone = await openPhone({ user: ministry.coordinator });
  await tapButtons(coordinatorPhone, 'Lectors', 'Sunday Mass', 'Show check-in code');
  await expectTexts(coordinatorPhone, '0 of 2 arrived');
  const codeImage = coordinatorPhone.getByRole('img', { name: 'Check-in code' });
  await expect(codeImage.locator('svg')).toBeVisible();
  const videoPath = testInfo.outputPath('qr.mjpeg');
  await codeImage.screenshot({ path: videoPath, type: 'jpeg' });

  const browser = await chromium.launch({
    ...launchOptions,
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`],
  });
  try {
    const phone = await openPhone({ user: volunteer, browser, permissions: ['camera'] });
    const statuses = recordCheckinStatuses(phone);
    await selectTabs(phone, 'Serve', 'My roster');
    await tapButton(phone, 'Check in');
    await expectTexts(
      phone,
      'You’re checked in',
      'Sunday Mass · Lectors',
      /^8:3\d AM$/,
      'First time serving',
    );
    expect(await listAssignmentStatuses(volunteer, 'roster')).toEqual(['checked_in']);
    await expectTexts(coordinatorPhone, '1 of 2 arrived', /^Checked in · 8:3\d AM$/);

    await tapButton(phone, 'Done');
    await expectTexts(phone, /^Checked in$/);
    await tapButton(phone, 'Check in again');
    await expectTexts(phone, 'Already checked in');
    expect(statuses).toEqual([200, 409]);
  } finally {
    await browser.close();
  }
});

test('acceptance check 6: the code of a slot with no assignment shows "Invalid code"; other failures are explained', async ({
  server,
  ministry,
  volunteer,
  openPhone,
}) => {
  const ownSlot = await seedSlot(ministry, createOctoberSchedule('Family Mass', 10, '11:00', '12:00'));
  const otherSlot = await seedSlot(ministry);
  await takeSlot(volunteer, ownSlot);
  await setClocks(THIRTY_MINUTES_BEFORE_START, server);
  const phone = await openPhone({ user: volunteer, permissions: ['camera'] });
  const statuses = recordCheckinStatuses(phone);
  await selectTabs(phone, 'Serve', 'My roster');
  await expectTexts(phone, 'Check-in opens at 10:00 AM');
  await tapButton(phone, 'Check in');

  for (const [payload, expectedMessage] of [
    [await fetchCheckinCode(ministry, otherSlot), 'Invalid code'],
    ['Parish bulletin, page 2', 'Invalid code'],
    [await fetchCheckinCode(ministry, ownSlot), 'Too early: check-in opens 60 minutes before the start'],
  ]) {
    await scanCode(phone, payload);
    await expectTexts(phone, expectedMessage);
    await tapButton(phone, 'Scan again');
  }
  expect(statuses).toEqual([422, 409]);
  expect(await listAssignmentStatuses(volunteer, 'roster')).toEqual(['confirmed']);

  await setOffline(phone, true);
  await expectTexts(phone, 'Connect to check in');
  await setOffline(phone, false);
  await expectTexts(phone, 'Point the camera');
});

test('with the camera denied, the scanner explains the setting and offers no bypass', async ({
  ministry,
  volunteer,
  openPhone,
  launchOptions,
}) => {
  await takeSlot(volunteer, await seedSlot(ministry));
  const browser = await chromium.launch({
    ...launchOptions,
    args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream=deny'],
  });
  try {
    const phone = await openPhone({ user: volunteer, browser });
    await selectTabs(phone, 'Serve', 'My roster');
    await tapButton(phone, 'Check in');
    await expectTexts(phone, 'Open your phone’s Settings, choose Lucerna and turn on Camera.');
    await expect(getButton(phone, 'Back').or(getButton(phone, 'Open Settings'))).toHaveCount(2);
    await expect(phone.getByRole('button').or(phone.getByRole('textbox'))).toHaveCount(2);
  } finally {
    await browser.close();
  }
});

test('acceptance check 10: an assignment is missed 2 hours after its end, and milestones are unchanged', async ({
  server,
  ministry,
  volunteer,
  openPhone,
}) => {
  const attendedSlot = await seedSlot(ministry);
  await takeSlot(volunteer, attendedSlot);
  await takeSlot(volunteer, await seedSlot(ministry, createOctoberSchedule('Family Mass', 17)));
  await setClocks(THIRTY_MINUTES_BEFORE_START, server);
  const phone = await openPhone({ user: volunteer, permissions: ['camera'] });
  await tapButton(phone, 'Check in');
  await scanCode(phone, await fetchCheckinCode(ministry, attendedSlot));
  await tapButton(phone, 'Done');
  const expectedMilestones = await volunteer.callRoute(MILESTONE_ROUTES.listMilestones);

  await setClocks('2027-10-17T15:55:00Z', server);
  await server.runJobs();
  expect(await listAssignmentStatuses(volunteer, 'history')).toEqual(['confirmed', 'checked_in']);
  await setClocks('2027-10-17T16:00:00Z', server, phone);
  await server.runJobs();

  expect(await volunteer.callRoute(MILESTONE_ROUTES.listMilestones)).toEqual(expectedMilestones);
  await tapButton(phone, 'Points of Light');
  await expectTexts(phone, 'First time serving', 'October 10, 2027');
  await tapButton(phone, 'Back');
  await selectTabs(phone, 'Serve');
  await tapButton(phone, 'Past service');
  await expect(getVisibleText(phone, /^(\w+ Mass|Missed|Checked in)$/)).toHaveText([
    'Family Mass',
    'Missed',
    'Sunday Mass',
    'Checked in',
  ]);

  await test.step('the coordinator corrects the record', async () => {
    const coordinatorPhone = await openPhone({ user: ministry.coordinator });
    await tapButton(coordinatorPhone, 'Lectors');
    await expectTexts(coordinatorPhone, 'Ana Costa (missed)');
    await tapButtons(coordinatorPhone, 'Family Mass', 'Options for Ana Costa');
    await tapSheetButton(coordinatorPhone, 'Record attendance');
    await expectTexts(coordinatorPhone, /^Checked in$/);
    expect(await listAssignmentStatuses(volunteer, 'history')).toEqual(['checked_in', 'checked_in']);
  });
});
