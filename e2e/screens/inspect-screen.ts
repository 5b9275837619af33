import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { setFontScale } from './font-scale';
import { findLayoutProblems } from './layout-problems';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// The default display is last, so that the next step starts from it.
const DISPLAYS = [
  { name: '320', width: 320, height: 568, fontScale: 1 },
  { name: '320-large-text', width: 320, height: 568, fontScale: 2 },
  { name: '390', width: 390, height: 844, fontScale: 1 },
];

async function findAxeViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
      runOnly,
      resultTypes: ['violations'],
      // The only frame holds a hosted page, which has stops of its own.
      iframes: false,
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
  }, WCAG_TAGS);
}

/** Resolves to whether any content moved. */
function scrollContent(page: Page, edge: 'start' | 'end') {
  return page.evaluate((isEnd) => {
    const scrollAreas = [...document.querySelectorAll('html, div')].filter(
      (element) =>
        element.scrollHeight > element.clientHeight &&
        (element.tagName === 'HTML' || /auto|scroll/.test(getComputedStyle(element).overflowY)),
    );
    for (const element of scrollAreas) element.scrollTop = isEnd ? element.scrollHeight : 0;
    return scrollAreas.length > 0;
  }, edge === 'end');
}

async function inspectLayout(page: Page, captureName: string) {
  expect.soft(await page.evaluate(findLayoutProblems), `Layout of ${captureName}`).toEqual([]);
  const outputDirectory = process.env.TOUR_OUTPUT_DIRECTORY;
  if (outputDirectory) await page.screenshot({ path: join(outputDirectory, `${captureName}.png`) });
}

/** One stop of the tour: checks the current state on each display, then with axe. */
export async function inspectScreen(page: Page, stopName: string) {
  for (const { name, width, height, fontScale } of DISPLAYS) {
    const captureName = `${stopName.replaceAll(' ', '-')}.${name}`;
    await page.setViewportSize({ width, height });
    await scrollContent(page, 'start');
    await setFontScale(page, fontScale);
    await inspectLayout(page, captureName);
    if (fontScale > 1 && (await scrollContent(page, 'end'))) {
      await setFontScale(page, fontScale);
      await inspectLayout(page, `${captureName}-end`);
    }
  }
  expect.soft(await findAxeViolations(page), `Axe violations of ${stopName}`).toEqual([]);
}
