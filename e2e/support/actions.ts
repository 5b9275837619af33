import type { Locator, Page } from '@playwright/test';

import type { TestServer } from '../../dev/testing/test-server';

/** Matches an accessible name that starts with the whole words of `text`. */
function matchPrefix(text: string) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}(?!\\w)`);
}

export function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name: matchPrefix(name) });
}

export function tapButton(scope: Page | Locator, name: string) {
  return getButton(scope, name).click();
}

export function tapSheetButton(page: Page, name: string) {
  return tapButton(page.getByRole('dialog'), name);
}

/** Selects bottom tabs or segments, in order. */
export async function selectTabs(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('tab', { name: matchPrefix(name) }).click();
}

/** Screens under the top of the stack stay in the document, so text must be filtered by visibility. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function openLink(page: Page, link: string) {
  return page.evaluate((url) => window.previewDevice.links.emitEvent(url), link);
}

export async function setClocks(time: string, server: TestServer, ...pages: Page[]) {
  server.clock.setCurrentTime(time);
  for (const page of pages) await page.clock.setSystemTime(time);
}
