import type { BrowserContext, Page } from '@playwright/test';

// Playwright's own offline mode would also block the app's files, which a phone has installed.
// The flag is in localStorage so that it outlasts a reload.
const OFFLINE_STORAGE_KEY = 'e2e.offline';

/** Makes `navigator.onLine`, which NetInfo reads, follow `reportOffline`. */
export async function installConnectivityOverride(context: BrowserContext): Promise<void> {
  await context.addInitScript((key) => {
    Object.defineProperty(navigator, 'onLine', { get: () => localStorage.getItem(key) !== 'true' });
  }, OFFLINE_STORAGE_KEY);
}

export async function reportOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.evaluate(
    ({ key, isOffline }) => {
      localStorage.setItem(key, String(isOffline));
      window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
      (navigator as Navigator & { connection: EventTarget }).connection.dispatchEvent(
        new Event('change'),
      );
    },
    { key: OFFLINE_STORAGE_KEY, isOffline },
  );
}
