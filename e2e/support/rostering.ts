import { ASSIGNMENT_ROUTES, type AssignmentView, MINUTE_MS, PUSH_ROUTES } from '@lucerna/contract';
import type { Page } from '@playwright/test';

import type { ApiUser } from '../../dev/server/api-client';
import type { TestServer } from '../../dev/testing/test-server';
import { getButton } from './actions';
import {
  createTestMinistry,
  createTestParish,
  createVolunteer,
  expect,
  test as baseTest,
  type TestMinistry,
} from './fixtures';

const PUSH_POLLING_INTERVAL_MS = 15_000;

/** Adds "Lectors", coordinated by Marta Silva, and its member Ana Costa. */
export const test = baseTest.extend<{ ministry: TestMinistry; volunteer: ApiUser }>({
  ministry: async ({ server }, provideFixture) =>
    provideFixture(await createTestMinistry(await createTestParish(server))),
  volunteer: async ({ ministry }, provideFixture) => provideFixture(await createVolunteer(ministry)),
});

/** Slot fields for a day of October 2027. */
export function createOctoberSchedule(title: string, day: number, startTime = '09:00', endTime = '10:00') {
  const date = `2027-10-${String(day).padStart(2, '0')}`;
  return { title, localStartsAt: `${date}T${startTime}`, localEndsAt: `${date}T${endTime}` };
}

/** The phone's clock is paused, so both taps fall within the double-tap interval on any machine. */
export async function doubleTapButton(page: Page, name: string) {
  await getButton(page, name).click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + MINUTE_MS);
  await getButton(page, name).dblclick();
  await page.clock.resume();
}

export async function listAssignmentStatuses(user: ApiUser, view: AssignmentView) {
  const { items } = await user.callRoute(ASSIGNMENT_ROUTES.listAssignments, { query: { view } });
  return items.map(({ status }) => status);
}

/** Advances the phone's clock to its next poll. The phone has a push token once this resolves. */
export async function pollPushMessages(page: Page) {
  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith(PUSH_ROUTES.listPushMessages.path)),
    page.clock.fastForward(PUSH_POLLING_INTERVAL_MS),
  ]);
}

export function listDisplayedNotifications(page: Page) {
  return page.evaluate(() => window.previewDevice.notificationScheduler.displayedNotifications);
}

/** Delivers the queued push messages, and resolves to the phone's notification with `title`. */
export async function receiveNotification(server: TestServer, page: Page, title: string) {
  const findNotification = async () =>
    (await listDisplayedNotifications(page)).find((notification) => notification.title === title);
  await server.runJobs();
  await pollPushMessages(page);
  await expect.poll(findNotification).toBeDefined();
  return findNotification();
}

export function listScheduledTimes(page: Page) {
  return page.evaluate(() =>
    window.previewDevice.notificationScheduler.scheduledNotifications
      .map(({ triggerAt }) => triggerAt.toISOString())
      .sort(),
  );
}
