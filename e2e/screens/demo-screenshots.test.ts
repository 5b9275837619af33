// `npm run screenshots` sets DEMO_OUTPUT_DIRECTORY, and so replaces the images in docs/screenshots.
import { join } from 'node:path';
import { mock } from 'node:test';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { seedDemoData } from '../../dev/server/demo/seed-demo-data';
import { TEST_LOGINS } from '../../dev/server/demo/test-logins';
import { selectTabs, tapButton } from '../support/actions';
import { test } from '../support/fixtures';
import { expectTexts } from '../support/screen-steps';
import { installFontScale } from './font-scale';
import { inspectScreen } from './inspect-screen';

/** Friday, 18:05 in New York. */
const DEMO_TIME = '2027-01-01T23:05:00Z';

async function captureScreen(page: Page, name: string, expectedText: string) {
  await expectTexts(page, expectedText);
  await inspectScreen(page, `Demo ${name}`);
  const outputDirectory = process.env.DEMO_OUTPUT_DIRECTORY;
  if (outputDirectory)
    await sharp(await page.screenshot())
      .png({ palette: true })
      .toFile(join(outputDirectory, `${name}.png`));
}

test('the main screens are accessible and fit each display with the demo data', async ({
  server,
  openPhone,
}) => {
  test.slow();
  // The demo's dates are relative to the process's clock.
  mock.timers.enable({ apis: ['Date'], now: new Date(DEMO_TIME) });
  await seedDemoData(server.database, server.config).finally(() => mock.timers.reset());
  server.clock.setCurrentTime(DEMO_TIME);

  const signIn = async (user: { email: string }) => {
    const page = await openPhone({ user, timezoneId: 'America/New_York' });
    await installFontScale(page);
    await page.reload();
    return page;
  };

  const volunteerPage = await signIn(TEST_LOGINS.volunteer);
  await captureScreen(volunteerPage, 'home', 'You serve next');
  await selectTabs(volunteerPage, 'Serve');
  await captureScreen(volunteerPage, 'open-positions', 'place left');
  await selectTabs(volunteerPage, 'Pending');
  await captureScreen(volunteerPage, 'pending', 'Invitations');
  await selectTabs(volunteerPage, 'Pray');
  await captureScreen(volunteerPage, 'pray', 'First reading');

  const coordinatorPage = await signIn(TEST_LOGINS.coordinator);
  await tapButton(coordinatorPage, 'Lectors');
  await captureScreen(coordinatorPage, 'coordinator-month', 'places filled');
});
