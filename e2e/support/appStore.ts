import type { Page } from '@playwright/test';

import type { StoreState } from '../../dev/fakes/billing';
import { STORE_STATE_COOKIE } from '../../dev/preview/controls';

/** Sets the state of the fake store account. The app must be open. */
export async function setStoreState(page: Page, state: StoreState): Promise<void> {
  await page.context().addCookies([{ name: STORE_STATE_COOKIE, value: state, url: page.url() }]);
}
