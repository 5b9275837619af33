import { PUSH_ROUTES } from '@lucerna/contract';
import type { Page, Request } from '@playwright/test';

import { getButton, getVisibleText, selectTabs, setClocks, tapButton } from './support/actions';
import { setOffline } from './support/connectivity';
import { expect, inviteVolunteer, seedSlot, submitSignIn, takeSlot } from './support/fixtures';
import { createOctoberSchedule, listAssignmentStatuses, test } from './support/rostering';
import { expectTexts } from './support/screen-steps';

/** Returns a function that waits until the network is idle, and resolves to the paths requested since its last call. */
function recordApiRequests(page: Page) {
  const paths: string[] = [];
  const activeRequests = new Set<Request>();
  page.on('request', (request) => {
    const [, path] = new URL(request.url()).pathname.split('/api');
    // The push poll follows a timer, not the screens.
    if (!path || path === PUSH_ROUTES.listPushMessages.path) return;
    paths.push(path);
    activeRequests.add(request);
  });
  page.on('requestfinished', (request) => activeRequests.delete(request));

  return async () => {
    let previousCount = -1;
    const isIdle = async () => {
      await page.evaluate(() => new Promise(requestAnimationFrame));
      const isUnchanged = paths.length === previousCount;
      previousCount = activeRequests.size === 0 ? paths.length : -1;
      return isUnchanged;
    };
    await expect.poll(isIdle, { intervals: [500] }).toBe(true);
    return paths.splice(0);
  };
}

test('My roster and Pending open after a restart with no connection, with their update time', async ({
  server,
  ministry,
  volunteer,
  openPhone,
}) => {
  await takeSlot(volunteer, await seedSlot(ministry));
  await takeSlot(
    volunteer,
    await seedSlot(ministry, createOctoberSchedule('Evening Mass', 4, '18:00', '19:00')),
  );
  await inviteVolunteer(
    ministry,
    await seedSlot(ministry, createOctoberSchedule('Family Mass', 17)),
    volunteer,
  );
  const phone = await openPhone({ user: volunteer });
  // Both lists are stored although the volunteer has not opened them.
  await expect
    .poll(() =>
      phone.evaluate(() => JSON.stringify(sessionStorage).match(/assignments\/(roster|pending)/g)?.length),
    )
    .toBe(2);

  await setOffline(phone, true);
  await setClocks('2027-10-05T14:00:00Z', server, phone);
  await phone.reload();

  const bannerPattern = /^You’re offline · updated Oct 4, 7:0\d AM$/;
  await selectTabs(phone, 'Serve', 'My roster');
  await expectTexts(phone, bannerPattern, 'Sunday Mass');
  await expect(getVisibleText(phone, 'Evening Mass')).toBeHidden();
  await tapButton(phone, 'Sunday, October 10');
  await expectTexts(phone, bannerPattern, 'Sunday, October 10, 9:00 – 10:00 AM');
  await tapButton(phone, 'Back');
  await selectTabs(phone, 'Pending (1)');
  await expectTexts(phone, bannerPattern);
  await tapButton(phone, 'Confirm, Family Mass');
  await expectTexts(phone, 'You’re offline. Connect to make changes');

  await setOffline(phone, false);
  await expect(getVisibleText(phone, ' · updated ')).toBeHidden();
  expect(await listAssignmentStatuses(volunteer, 'pending')).toEqual(['invited']);
});

test('a take that times out after the server committed appears on My roster', async ({
  ministry,
  volunteer,
  openPhone,
}) => {
  await seedSlot(ministry);
  const phone = await openPhone({ user: volunteer });
  // The request reaches the server, and its response is never delivered.
  await phone.route('**/take', (route) => route.fetch());
  await selectTabs(phone, 'Serve');

  await Promise.all([
    phone.waitForEvent('requestfailed', {
      predicate: (request) => request.url().endsWith('/take'),
      timeout: 60_000,
    }),
    tapButton(phone, 'Take'),
  ]);
  await expectTexts(phone, 'Your answer may still have been saved');
  await expectTexts(phone, 'No open positions right now');
  await selectTabs(phone, 'My roster');
  await expect(getButton(phone, 'Check in, Sunday Mass')).toBeVisible();
});

test('opening Home, a Serve segment or the coordinator’s month sends one request', async ({
  ministry,
  volunteer,
  openPhone,
}) => {
  await takeSlot(volunteer, await seedSlot(ministry, { repeatWeeklyUntil: '2027-11-28' }));
  const phone = await openPhone();
  const collectRequestPaths = recordApiRequests(phone);
  await submitSignIn(phone, ministry.coordinator.email);
  await expectTexts(phone, 'You coordinate');
  await collectRequestPaths();

  for (const [tabName, expectedPath] of [
    ['Serve', '/slots'],
    ['My roster', '/assignments'],
    ['Pending', '/assignments'],
    ['Open positions', '/slots'],
    ['Home', `/parishes/${ministry.parish.id}/home`],
  ]) {
    await selectTabs(phone, tabName);
    expect(await collectRequestPaths(), tabName).toEqual([expectedPath]);
  }
  for (const buttonName of ['Lectors', 'Next month']) {
    await tapButton(phone, buttonName);
    expect(await collectRequestPaths(), buttonName).toEqual(['/slots']);
  }
});
