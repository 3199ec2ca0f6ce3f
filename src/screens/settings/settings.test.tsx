import {
  CONNECTION_FAILURE,
  createTestSession,
  failWith,
  OTHER_MEMBER,
  renderApp,
  WREN,
} from '../../../test/app';

import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createTestBilling, fakeAds } from '../../../test/services';

import { getAccountDirectory } from '@/storage/accountFiles';
import { activateAccount } from '@/storage/createStore';
import { cacheStorage, dataStorage } from '@/storage/mmkv';
import { addUpload } from '@/storage/photoUploadStore';
import { pinQuery } from '@/storage/pinnedQueries';
import { createQueryCacheStorage } from '@/storage/queryCacheStorage';

async function pressButton(app, name) {
  await app.user.press(await screen.findByRole('button', { name }));
}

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

  it('deletes temporary files, such as a shared backup', async () => {
    const app = await deleteData();

    expect(app.services.files.deleteTemporaryFiles).toHaveBeenCalled();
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

  it("links to the member's profile editor on Ravelry", async () => {
    const session = createTestSession(OTHER_MEMBER);
    const app = await renderApp({ route: ['DeleteData'], session });

    await app.user.press(screen.getByRole('link', { name: /^Delete my Ravelry account/ }));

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
    let resolveCheck;
    const check = new Promise((resolve) => (resolveCheck = resolve));
    const billing = { ...createTestBilling(), getEntitlement: () => check };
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
