// Set TOUR_OUTPUT_DIRECTORY to also write a screenshot of each stop on each display.
import { PARISH_ROUTES, SIGN_IN_PAGE_PATH } from '@lucerna/contract';

import { tapButton } from '../support/actions';
import { createParishioner, createTestParish, expect, submitSignIn, test } from '../support/fixtures';
import { expectHeading } from '../support/screen-steps';
import { ADMIN_TOURS } from './admin-tours';
import { readRouteNames } from './app-source';
import { COORDINATOR_TOURS } from './coordinator-tours';
import { FIRST_USE_TOURS } from './first-use-tours';
import { installFontScale } from './font-scale';
import { inspectScreen } from './inspect-screen';
import { findLayoutProblems } from './layout-problems';
import { PARISHIONER_TOURS } from './parishioner-tours';
import { LONG_EMAIL } from './tour-data';
import { type Tour, visitScreen } from './visit-screen';
import { VOLUNTEER_TOURS } from './volunteer-tours';

const FILLED_TOURS = [...VOLUNTEER_TOURS, ...COORDINATOR_TOURS, ...PARISHIONER_TOURS, ...ADMIN_TOURS];

function registerTour<Data>({ name, seedData, getUser, query, visits }: Tour<Data>) {
  test(`the screens of ${name} are accessible and fit each display`, async ({ server, openPhone }) => {
    test.slow();
    const data = await seedData(server);
    const page = await openPhone({ user: getUser?.(data), query: new URLSearchParams(query).toString() });
    const startUrl = page.url();
    await installFontScale(page);
    await page.addInitScript(() => {
      if (window === top) sessionStorage.removeItem('lucerna.v1.offlineCopies');
    });
    for (const visit of visits)
      await test.step(`${visit.route} ${visit.variant ?? ''}`, () =>
        visitScreen(page, startUrl, data, visit));
  });
}

FILLED_TOURS.forEach(registerTour);
FIRST_USE_TOURS.forEach(registerTour);

test('the tour visits every route', () => {
  const visitedRoutes = [...FILLED_TOURS, ...FIRST_USE_TOURS].flatMap(({ visits }) =>
    visits.map(({ route }) => route),
  );
  expect(new Set(visitedRoutes)).toEqual(new Set(readRouteNames()));
});

test('the hosted pages are accessible and fit each display', async ({ server, openPhone }) => {
  const parish = await createTestParish(server);
  const params = { id: parish.id, userId: (await createParishioner(parish)).id };
  const { url: passwordLink } = await parish.admin.callRoute(PARISH_ROUTES.issuePasswordLink, { params });
  const page = await openPhone();

  await page.goto(server.baseUrl + SIGN_IN_PAGE_PATH);
  await inspectScreen(page, 'SignInPage content');
  await submitSignIn(page, LONG_EMAIL);
  await expect(page.getByRole('alert')).toBeVisible();
  await inspectScreen(page, 'SignInPage refused');

  await page.goto(passwordLink);
  await inspectScreen(page, 'PasswordPage content');
  await page.getByLabel('New password').fill('short');
  await tapButton(page, 'Set password');
  await expect(page.getByRole('alert')).toBeVisible();
  await inspectScreen(page, 'PasswordPage errors');
  await page.getByLabel('New password').fill('a new password');
  await tapButton(page, 'Set password');
  await expectHeading(page, 'Your password is set');
  await inspectScreen(page, 'PasswordPage success');
  await page.goto(passwordLink);
  await expect(page.getByLabel('New password')).toBeHidden();
  await inspectScreen(page, 'PasswordPage expired');
});

test('the layout check reports clipped text, a broken word and a small control', async ({ page }) => {
  await page.setContent(`
    <div style="height: 5px; overflow: hidden"><p>Clipped</p></div>
    <p style="width: 20px; white-space: nowrap">Too wide</p>
    <p style="width: 20px; overflow-wrap: anywhere">Broken</p>
    <button style="height: 40px">Small</button>`);
  expect(await page.evaluate(findLayoutProblems)).toEqual([
    'Text overflows vertically: "Clipped"',
    'Text is wider than its box: "Too wide"',
    'Line break inside "Broken": "Broken"',
    'Control is 40 high: "Small"',
  ]);
});
