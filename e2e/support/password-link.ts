import type { Page } from '@playwright/test';

import { tapButton } from './actions';
import { expectHeading } from './screen-steps';

/** Completes the server's page behind `link`, then returns to the app. */
export async function setPasswordByLink(page: Page, link: string, password: string) {
  const appUrl = page.url();
  await page.goto(link);
  await page.getByLabel('New password').fill(password);
  await tapButton(page, 'Set password');
  await expectHeading(page, 'Your password is set');
  await page.goto(appUrl);
}
