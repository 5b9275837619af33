import { expect, type Page } from '@playwright/test';

import { getVisibleText, tapButton, tapSheetButton } from './actions';

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export function getSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name, exact: true });
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(page, label).fill(value);
}

export function selectChoice(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function tapButtons(page: Page, ...names: string[]) {
  for (const name of names) await tapButton(page, name);
}

/** Presses a sheet's button, and waits until its action has succeeded and closed the sheet. */
export async function confirmSheet(page: Page, name: string) {
  await tapSheetButton(page, name);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function expectTexts(page: Page, ...texts: (string | RegExp)[]) {
  for (const text of texts) await expect(getVisibleText(page, text).first()).toBeVisible();
}

export function expectHeading(page: Page, name: string) {
  return expect(getHeading(page, name)).toBeVisible();
}
