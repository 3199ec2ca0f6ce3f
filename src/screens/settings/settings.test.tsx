import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AppState } from 'react-native';

import {
  CONNECTION_FAILURE,
  createTestSession,
  failWith,
  OTHER_MEMBER,
  renderApp,
  WREN,
} from '../../../test/app';
import { createTestBilling, fakeAds } from '../../../test/services';

import { unavailableBilling } from '@/services/native/billing';
import { getAccountDirectory } from '@/storage/accountFiles';
import { activateAccount } from '@/storage/createStore';
import { saveEntitlement, useEntitlementStore } from '@/storage/entitlementStore';
import { cacheStorage, dataStorage } from '@/storage/mmkv';
import { addUpload } from '@/storage/photoUploadStore';
import { pinQuery } from '@/storage/pinnedQueries';
import { createQueryCacheStorage } from '@/storage/queryCacheStorage';

const DAY_MS = 86_400_000;

function storeEntitlement(remainingDays) {
  const expiresAt = new Date(Date.now() + remainingDays * DAY_MS).toISOString();
  saveEntitlement({ adFree: true, productId: 'ad_free_annual', expiresAt, inTrial: false });
}

/** `getEntitlement` stays pending until the test calls `resolveCheck`. */
function createSlowBilling(storeState) {
  let resolveCheck;
  const check = new Promise((resolve) => (resolveCheck = resolve));
  const billing = { ...createTestBilling(storeState), getEntitlement: () => check };
  return { billing, resolveCheck };
}

function launch(billing, options = {}) {
  return renderApp({ services: { billing, ads: fakeAds }, ...options });
}

function openSettings(billing) {
  return launch(billing, { route: ['Settings'] });
}

async function pressButton(app, name) {
  await app.user.press(await screen.findByRole('button', { name }));
}

function queryBanner() {
  return screen.queryByText('Advertisement', { includeHiddenElements: true });
}

describe('the banner', () => {
  it('appears for a customer without a subscription', async () => {
    await launch(createTestBilling('new'));

    expect(await screen.findByText('Advertisement')).toBeVisible();
  });

  it('is absent until the first check after an installation ends', async () => {
    await launch(createSlowBilling('active').billing);

    expect(queryBanner()).toBeNull();
  });

  it('is on the first render after an earlier check found no subscription', async () => {
    await launch(createSlowBilling('new').billing, { prepare: () => saveEntitlement(null) });

    expect(queryBanner()).toBeVisible();
  });

  it('is absent while a lapsed entitlement awaits its renewal check', async () => {
    await launch(createSlowBilling('active').billing, { prepare: () => storeEntitlement(-1) });

    expect(queryBanner()).toBeNull();
  });

  it('is absent with a valid entitlement and an unreachable store', async () => {
    await launch(createTestBilling('unreachable'), { prepare: () => storeEntitlement(1) });

    expect(queryBanner()).toBeNull();
  });

  it('appears with a lapsed entitlement and an unreachable store', async () => {
    await launch(createTestBilling('unreachable'), { prepare: () => storeEntitlement(-1) });

    expect(await screen.findByText('Advertisement')).toBeVisible();
  });

  it('appears when the launch check finds that the subscription has ended', async () => {
    await launch(createTestBilling('expired'), { prepare: () => storeEntitlement(100) });

    expect(await screen.findByText('Advertisement')).toBeVisible();
  });

  it('disappears when the app returns to the foreground after a purchase elsewhere', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    const billing = createTestBilling('new');
    await launch(billing);
    await screen.findByText('Advertisement');
    await billing.purchase();

    for (const status of ['background', 'active']) {
      await act(async () => {
        AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status));
      });
    }

    await waitFor(() => expect(queryBanner()).toBeNull());
  });
});

describe('the subscription card', () => {
  it.each([
    ['new', '7 days free, then $9.99 a year.'],
    ['trial', /^Your free trial runs until/],
    ['active', /^Next payment of \$9\.99 on/],
    ['expired', /^Your subscription ended on .+ Renew for \$9\.99 a year\.$/],
    ['unreachable', /^The price didn’t load/],
  ])('describes the store state "%s"', async (storeState, expected) => {
    await openSettings(createTestBilling(storeState));

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('offers no purchase in a build without a store', async () => {
    await openSettings(unavailableBilling);

    expect(await screen.findByText(/not available in this build/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  it('removes the banner after a purchase', async () => {
    const app = await openSettings(createTestBilling('new'));

    await pressButton(app, 'Subscribe');

    await screen.findByText('Free trial');
    expect(queryBanner()).toBeNull();
  });

  it('keeps a purchase when an older check ends after it', async () => {
    const { billing, resolveCheck } = createSlowBilling('new');
    const app = await openSettings(billing);
    await pressButton(app, 'Subscribe');
    await screen.findByText('Free trial');

    await act(async () => resolveCheck(null));

    expect(useEntitlementStore.getState().entitlement).toMatchObject({ adFree: true });
  });

  it('explains a refused purchase', async () => {
    const app = await openSettings(createTestBilling('refused'));

    await pressButton(app, 'Subscribe');

    expect(await screen.findByRole('alert')).toHaveTextContent(/declined the purchase/);
  });

  it('restores a subscription that the launch check did not find', async () => {
    const billing = { ...createTestBilling('active'), getEntitlement: async () => null };
    const app = await openSettings(billing);

    await pressButton(app, 'Restore');

    await screen.findByText('Your subscription is restored.');
    expect(queryBanner()).toBeNull();
  });

  it('says so when there is nothing to restore', async () => {
    const app = await openSettings(createTestBilling('new'));

    await pressButton(app, 'Restore');

    expect(await screen.findByRole('alert')).toHaveTextContent(/no active subscription/);
  });

  it('keeps a valid entitlement when Restore cannot reach the store', async () => {
    const options = { route: ['Settings'], prepare: () => storeEntitlement(1) };
    const app = await launch(createTestBilling('unreachable'), options);

    await pressButton(app, 'Restore');

    await screen.findByText(/didn’t answer/);
    expect(screen.getByText('Active')).toBeVisible();
  });

  it('loads the offer on Retry', async () => {
    const billing = createTestBilling('new');
    jest.spyOn(billing, 'getProduct').mockRejectedValueOnce(new Error('timeout'));
    const app = await openSettings(billing);

    await pressButton(app, 'Retry');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
  });
});

const PINNED_HASH = JSON.stringify(['pinned']);

function getFilePath({ userId }) {
  return `${getAccountDirectory(userId)}/pdfs/1.pdf`;
}

async function storeMemberData({ files }) {
  for (const member of [OTHER_MEMBER, WREN]) {
    activateAccount(member.userId);
    pinQuery(['pinned']);
    const query = { queryKey: ['pinned'], data: 'Beanie', updatedAt: 1 };
    createQueryCacheStorage(member.userId).writeHistoryQuery(PINNED_HASH, query);
    await files.writeText(getFilePath(member), '%PDF');
  }
}

function inspectMemberData(app, member) {
  return {
    hasStores: dataStorage.getAllKeys().some((key) => key.startsWith(`account/${member.userId}/`)),
    hasCache: cacheStorage.getAllKeys().some((key) => key.startsWith(`${member.userId}/`)),
    hasFiles: app.services.files.exists(getFilePath(member)),
  };
}

function waitForSignInScreen() {
  return screen.findByRole('button', { name: 'Sign in with community' });
}

describe('a Settings row', () => {
  it.each([
    ['Downloaded PDFs, None', 'Downloads'],
    ['Back up or restore', 'Backup'],
    ['Blocked members', 'BlockedMembers'],
    ['Contact support', 'Support'],
    ['Terms of use', 'Terms'],
    ['Privacy', 'Privacy'],
    ['About Woolwren', 'About'],
    ['Delete my data', 'DeleteData'],
  ])('"%s" opens %s', async (name, expected) => {
    const app = await renderApp({ route: ['Settings'] });

    await pressButton(app, name);

    expect(app.getRouteName()).toBe(expected);
  });
});

describe('Sign out', () => {
  async function signOut(app) {
    await pressButton(app, 'Sign out');
    await app.user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await waitForSignInScreen();
  }

  it('warns of pending photos', async () => {
    const prepare = () => ['a', 'b'].forEach((id) => addUpload(WREN.userId, id, 7));
    const app = await renderApp({ route: ['Settings'], isOffline: true, prepare });

    await pressButton(app, 'Sign out');

    expect(screen.getByText(/^2 photos haven’t reached Ravelry yet/)).toBeVisible();
  });

  it("keeps a pinned query, such as a downloaded PDF's pattern", async () => {
    await signOut(await renderApp({ route: ['Settings'], prepare: storeMemberData }));

    const actual = createQueryCacheStorage(WREN.userId).readHistoryQuery(PINNED_HASH);
    expect(actual).toMatchObject({ data: 'Beanie' });
  });
});

describe('Delete my data', () => {
  const ALL_DATA = { hasStores: true, hasCache: true, hasFiles: true };

  async function confirmDeletion(response) {
    const api = { 'DELETE /account/data': response };
    const app = await renderApp({ route: ['DeleteData'], api, prepare: storeMemberData });
    await pressButton(app, 'Delete my data');
    await pressButton(app, 'Delete');
    return app;
  }

  async function deleteData() {
    const app = await confirmDeletion({});
    await screen.findByText('Your data is deleted.');
    return app;
  }

  it('asks the server to erase, then signs out', async () => {
    const app = await deleteData();

    expect(app.api.getCalls('DELETE /account/data')).toHaveLength(1);
    expect(await waitForSignInScreen()).toBeVisible();
  });

  it("erases the member's stores, cache and files", async () => {
    const actual = inspectMemberData(await deleteData(), WREN);

    expect(actual).toEqual({ hasStores: false, hasCache: false, hasFiles: false });
  });

  it('clears the image cache', async () => {
    jest.mocked(Image.clearDiskCache).mockClear();

    await deleteData();

    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  it("keeps another member's data", async () => {
    expect(inspectMemberData(await deleteData(), OTHER_MEMBER)).toEqual(ALL_DATA);
  });

  it.each([
    ['fails', failWith(500, 'internal')],
    ['is unreachable', CONNECTION_FAILURE],
  ])('loses nothing when the server %s', async (_title, response) => {
    const app = await confirmDeletion(response);

    await screen.findByText(/Your data is still on this phone/);
    expect(inspectMemberData(app, WREN)).toEqual(ALL_DATA);
  });

  it("links to the member's account settings on Ravelry", async () => {
    const session = createTestSession(OTHER_MEMBER);
    const app = await renderApp({ route: ['DeleteData'], session });

    await app.user.press(screen.getByRole('link', { name: 'Delete my Ravelry account' }));

    const expected = 'https://www.ravelry.com/people/heelturner/edit';
    await waitFor(() => expect(app.services.browser.openUrl).toHaveBeenCalledWith(expected));
  });
});

describe('a render error', () => {
  const renderError = new Error('AdBanner failed to render');

  async function crashApp() {
    // React logs every error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const AdBanner = jest.fn(() => {
      throw renderError;
    });
    const { billing, resolveCheck } = createSlowBilling('new');
    const app = await renderApp({ services: { billing, ads: { ...fakeAds, AdBanner } } });
    await act(async () => resolveCheck(null));
    await screen.findByRole('heading', { name: 'Woolwren dropped a stitch' });
    consoleError.mockRestore();
    AdBanner.mockImplementation(() => null);
    return app;
  }

  it('is reported', async () => {
    const app = await crashApp();

    expect(app.services.crashReporter.reportError).toHaveBeenCalledWith(renderError);
  });

  it('returns to the tabs on Try again', async () => {
    await pressButton(await crashApp(), 'Try again');

    expect(await screen.findByRole('tab', { name: 'Patterns' })).toBeVisible();
  });

  it('returns to Sign-in on Sign out', async () => {
    await pressButton(await crashApp(), 'Sign out');

    expect(await waitForSignInScreen()).toBeVisible();
  });
});
