import type { Page } from '@playwright/test';

const API_URL_PATTERN = '**/api/**';
const STORAGE_KEY = 'isOffline';

/** Runs in the page. The state is in sessionStorage, so that it survives a reload. */
function emulateOnlineState(storageKey: string) {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => sessionStorage.getItem(storageKey) !== 'true',
  });
}

/**
 * Disconnects or reconnects the phone. Unlike `context.setOffline`, it blocks only the API, so
 * `page.reload()` restarts the app with no connection.
 */
export async function setOffline(page: Page, isOffline: boolean) {
  if (isOffline) await page.route(API_URL_PATTERN, (route) => route.abort('internetdisconnected'));
  else await page.unroute(API_URL_PATTERN);

  await page.addInitScript(emulateOnlineState, STORAGE_KEY);
  await page.evaluate(emulateOnlineState, STORAGE_KEY);
  await page.evaluate(
    ([storageKey, value]) => {
      sessionStorage.setItem(storageKey, String(value));
      dispatchEvent(new Event(value ? 'offline' : 'online'));
    },
    [STORAGE_KEY, isOffline] as const,
  );
}
