import { writeFile } from 'node:fs/promises';

import { test as base, expect, type Locator } from '@playwright/test';

import { startIsolatedStack, type IsolatedStack } from '../../scripts/stack/isolatedStack';
import { createSession, type Session } from '../../scripts/stack/session';
import { installConnectivityOverride, reportOffline } from './connectivity';
import { FakeRavelry } from './fakeRavelry';

/** Where the preview's secure store keeps the app's session. */
const SESSION_STORAGE_KEY = 'secure:session';

interface Fixtures {
  /** Overrides for the server's environment: `test.use({ serverEnvironment })`. */
  serverEnvironment: Record<string, string>;
  /** This test's own server, fake Ravelry, database and Redis namespace. */
  stack: IsolatedStack;
  ravelry: FakeRavelry;
  /** Opens the app as the test login `username`, skipping the consent page. */
  signIn: (username?: string) => Promise<Session>;
  /** Clicks `trigger`, then the button `buttonName` on the consent page that it opens. */
  answerConsent: (trigger: Locator, buttonName: string) => Promise<void>;
  /** Opens the app and signs in through the sign-in screen and the consent page. */
  signInWithConsent: (username?: string) => Promise<void>;
  /** Cuts or restores the API and its socket, and tells NetInfo. The app must be open. */
  setOffline: (isOffline: boolean) => Promise<void>;
  /** Discards the app's memory and launches it again with its device storage. */
  restartApp: () => Promise<void>;
}

export const test = base.extend<Fixtures>({
  serverEnvironment: [{}, { option: true }],

  stack: async ({ serverEnvironment }, use, testInfo) => {
    const stack = await startIsolatedStack(serverEnvironment);
    await use(stack);
    await stack.stop();
    if (testInfo.status !== testInfo.expectedStatus) {
      const logPath = testInfo.outputPath('stack.log');
      await writeFile(logPath, stack.outputLines.join('\n'));
      await testInfo.attach('stack.log', { path: logPath });
    }
  },

  baseURL: ({ stack }, use) => use(stack.previewOrigin),

  context: async ({ context }, use) => {
    const uncaughtErrors: string[] = [];
    context.on('weberror', (webError) => {
      const error = webError.error();
      uncaughtErrors.push(error.stack || error.message);
    });
    await installConnectivityOverride(context);
    await use(context);
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },

  ravelry: ({ stack }, use) => use(new FakeRavelry(stack.ravelryUrl)),

  signIn: ({ page, stack }, use) =>
    use(async (username = 'wren') => {
      const session = await createSession(stack, username);
      // This document shares the app's origin, and so its storage, without running the app.
      await page.goto('/preview-config.json');
      await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
        key: SESSION_STORAGE_KEY,
        value: JSON.stringify(session),
      });
      await page.goto('/');
      return session;
    }),

  answerConsent: ({ page }, use) =>
    use(async (trigger, buttonName) => {
      const [popup] = await Promise.all([page.waitForEvent('popup'), trigger.click()]);
      await Promise.all([
        popup.waitForEvent('close'),
        popup.getByRole('button', { name: buttonName, exact: true }).click({ noWaitAfter: true }),
      ]);
    }),

  signInWithConsent: ({ page, answerConsent }, use) =>
    use(async (username = 'wren') => {
      await page.goto('/');
      await answerConsent(page.getByRole('button', { name: /^Sign in/ }), `Approve as ${username}`);
    }),

  setOffline: ({ page, stack }, use) =>
    use(async (isOffline) => {
      stack.apiProxy.setBlocked(isOffline);
      await reportOffline(page, isOffline);
    }),

  restartApp: ({ page }, use) =>
    use(async () => {
      // A phone moves an app to the background before it ends the process.
      await page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      });
      await page.goto('/');
    }),
});

export { expect };
