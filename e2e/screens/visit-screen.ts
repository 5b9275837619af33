import { getErrorMessage } from '@lucerna/contract';
import { expect, type Page } from '@playwright/test';

import type { TestServer } from '../../dev/testing/test-server';
import { getButton, tapButton } from '../support/actions';
import { setOffline } from '../support/connectivity';
import { expectHeading, expectTexts } from '../support/screen-steps';
import { inspectScreen } from './inspect-screen';

/** The label of a button to press, or any other action. */
type Step<Data> = string | ((page: Page, data: Data) => Promise<unknown>);

interface ScreenState<Data> {
  name: string;
  steps: Step<Data>[];
  /** Appears once the state is reached. */
  expectedText: string;
}

export interface Visit<Data> {
  route: string;
  /** Distinguishes several visits to one route. */
  variant?: string;
  /** The path of the `lucerna://` link that starts the app. */
  getLinkPath?: (data: Data) => string;
  steps?: Step<Data>[];
  /** Appears once the content has loaded. */
  expectedText?: string;
  /** Adds the loading, error and two offline states. */
  hasRequestStates?: boolean;
  /** Requests to hold from the start, because the app prefetches them. */
  prefetchPattern?: RegExp;
  /** Each follows the one before it. */
  states?: ScreenState<Data>[];
}

export interface Tour<Data> {
  name: string;
  seedData: (server: TestServer) => Promise<Data>;
  getUser?: (data: Data) => { email: string };
  query?: Record<string, string>;
  visits: Visit<Data>[];
}

export function createState<Data>(
  name: string,
  steps: Step<Data>[],
  expectedText: string,
): ScreenState<Data> {
  return { name, steps, expectedText };
}

interface Fiber {
  return: Fiber | null;
  memoizedProps?: { value?: { getCurrentRoute?: () => { name: string } } };
}

/** Runs in the page. No URL or attribute names the route, so it is read from React Navigation's context. */
function readRouteName() {
  const properties = Object.entries(document.querySelector('#root button') ?? {});
  let fiber = properties.find(([key]) => key.startsWith('__reactFiber'))?.[1] as Fiber | null;
  while (fiber && !fiber.memoizedProps?.value?.getCurrentRoute) fiber = fiber.return;
  return fiber?.memoizedProps?.value?.getCurrentRoute?.().name;
}

async function runSteps<Data>(page: Page, data: Data, steps: Step<Data>[]) {
  for (const step of steps) {
    await (typeof step === 'string' ? getButton(page, step).first().click() : step(page, data));
  }
}

/** Holds the matching requests. Resolves to a function that answers them, and later ones, with status 500. */
async function holdRequests(page: Page, urlPattern: RegExp) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(urlPattern, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: { error: getErrorMessage('internal') } });
  });
  return failRequests;
}

/** Restarts the app with no cached data, opens the screen and inspects each of its states. */
export async function visitScreen<Data>(page: Page, startUrl: string, data: Data, visit: Visit<Data>) {
  const {
    route,
    variant,
    getLinkPath,
    steps = [],
    expectedText,
    hasRequestStates,
    prefetchPattern,
    states = [],
  } = visit;
  const loadingIndicator = page.getByRole('progressbar', { name: 'Loading' });

  const startApp = async () => {
    const url = new URL(startUrl);
    if (getLinkPath) url.searchParams.set('link', `lucerna://${getLinkPath(data)}`);
    await page.goto(url.href);
  };
  const inspectState = async (stateName: string) => {
    await expect.poll(() => page.evaluate(readRouteName)).toBe(route);
    if (stateName === 'loading') await expect(loadingIndicator).toBeVisible();
    await inspectScreen(page, [route, variant, stateName].filter(Boolean).join(' '));
  };

  const allSteps = [startApp, ...steps];
  if (hasRequestStates) {
    const urlPattern = prefetchPattern ?? /\/api\//;
    const firstHeldIndex = prefetchPattern ? 0 : steps.length;
    await runSteps(page, data, allSteps.slice(0, firstHeldIndex));
    const heldStep = allSteps[firstHeldIndex];
    if (typeof heldStep === 'string') await getButton(page, heldStep).first().waitFor();
    const failRequests = await holdRequests(page, urlPattern);
    await runSteps(page, data, allSteps.slice(firstHeldIndex));
    await inspectState('loading');

    failRequests();
    await expect(getButton(page, 'Try again')).toBeVisible();
    await inspectState('error');

    await setOffline(page, true);
    await page.unroute(urlPattern);
    await tapButton(page, 'Try again');
    await expectHeading(page, 'Not available offline');
    await inspectState('offline');
    await setOffline(page, false);
  } else await runSteps(page, data, allSteps);

  await expect.poll(() => page.evaluate(readRouteName)).toBe(route);
  if (expectedText) await expectTexts(page, expectedText);
  await inspectState('content');

  if (hasRequestStates) {
    await setOffline(page, true);
    await expectTexts(page, 'You’re offline');
    await inspectState('stale');
    await setOffline(page, false);
    await expect(page.getByRole('button', { name: '· updated' })).toBeHidden();
  }

  for (const state of states) {
    await runSteps(page, data, state.steps);
    await expectTexts(page, state.expectedText);
    await inspectState(state.name);
  }
  await setOffline(page, false);
}

/** A step that keeps later toasts on screen, however long the inspection takes. */
export function disableToastTimeout(page: Page) {
  return page.evaluate(() => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0) => (delayMs < 4000 ? startTimer(handler, delayMs) : 0),
    });
  });
}

export const FORM_ERROR_TEXT = 'Please check the fields marked above';
