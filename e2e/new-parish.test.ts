import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { generateSecret } from '@lucerna/server/secrets';
import { resolveServerPath } from '@lucerna/server/server-path';
import type { Locator } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';

import { TEST_PASSWORD } from '../dev/server/demo/test-logins';
import { TEST_START_TIME, type TestServer } from '../dev/testing/test-server';
import { getVisibleText, selectTabs, setClocks, tapButton } from './support/actions';
import { expect, submitSignIn, test } from './support/fixtures';
import { setPasswordByLink } from './support/password-link';
import { confirmSheet, expectHeading, expectTexts, fillFields, tapButtons } from './support/screen-steps';

const ADMIN_EMAIL = 'office@example.org';

/** Returns the password link that the command prints. */
async function runCreateParish({ config, baseUrl }: TestServer) {
  const options = {
    name: 'Holy Family',
    city: 'Albany',
    'time-zone': 'America/New_York',
    'admin-email': ADMIN_EMAIL,
    'admin-name': 'Teresa Walsh',
  };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [
      '--import=tsx',
      resolveServerPath('src/cli/main.ts'),
      'create-parish',
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ],
    { env: { DATABASE_URL: config.databaseUrl, JWT_SECRET: generateSecret(), PUBLIC_URL: baseUrl } },
  );
  return String(/http:\S+/.exec(stdout));
}

async function decodeQrCode(image: Locator) {
  const { data, info } = await sharp(await image.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return String(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data);
}

test('acceptance check 7: from create-parish to a first check-in, which earns the first presence milestone', async ({
  server,
  openPhone,
}) => {
  test.slow();
  // The command dates the password link by the system clock.
  server.clock.setCurrentTime(Date.now());
  const link = await runCreateParish(server);
  const office = await openPhone();
  await setPasswordByLink(office, link, TEST_PASSWORD);
  await setClocks(TEST_START_TIME, server, office);
  await submitSignIn(office, ADMIN_EMAIL);

  await tapButtons(office, 'Parish admin', 'Ministries and coordinators', 'Add ministry');
  await fillFields(office, { Name: 'Lectors' });
  await tapButtons(office, 'Save', 'Appoint a coordinator', 'Appoint, Teresa Walsh');
  await confirmSheet(office, 'Appoint coordinator');
  await tapButtons(office, 'Manage ministry', 'Add slot');
  await fillFields(office, { Title: 'Morning Mass', Starts: '10:45', Ends: '11:30' });
  await tapButton(office, 'Save');
  await expectHeading(office, 'Lectors');

  const phone = await openPhone();
  await tapButton(phone, 'Create account');
  await fillFields(phone, { 'Your name': 'Ana Costa', Email: 'ana@example.org', Password: TEST_PASSWORD });
  await tapButtons(
    phone,
    'Create account',
    'Holy Family',
    'Join',
    'Ministries',
    'Lectors',
    'Request to join',
  );
  await expectTexts(phone, 'Withdraw request');

  await selectTabs(office, 'Members');
  await tapButton(office, 'Approve, Ana Costa');
  await expect(getVisibleText(office, 'Asking to join')).toBeHidden();
  await selectTabs(office, 'Slots');
  await tapButtons(office, 'Morning Mass', 'Show check-in code');
  const code = office.getByRole('img', { name: 'Check-in code' }).filter({ has: office.locator('svg') });

  await tapButtons(phone, 'Back', 'Back');
  await selectTabs(phone, 'Serve');
  await tapButton(phone, 'Take');
  await expectHeading(phone, 'No open positions right now');
  await selectTabs(phone, 'My roster');
  await tapButton(phone, 'Check in');
  await expectTexts(phone, 'Point the camera');
  await phone.evaluate(
    (payload) => window.previewDevice.scannedCodes.emitEvent(payload),
    await decodeQrCode(code),
  );
  await expectHeading(phone, 'You’re checked in');
  await expectHeading(office, '1 of 1 arrived');

  await tapButton(phone, 'Done');
  await selectTabs(phone, 'Home');
  await tapButton(phone, 'Points of Light');
  await expectTexts(
    phone,
    'October 4, 2027First time servingPresence · 1 time served',
    'Presence · 1 of 5 times served',
  );
  await expect(getVisibleText(phone, /Teresa|Walsh/)).toHaveCount(0);
});
