import '../../test/app/environment';

import { z } from 'zod';

import {
  createCollection,
  createFavorite,
  createLargeCollection,
  XMAS,
} from '../../test/fixtures/favorites';
import { activateAccount, createAccountStore, getQuarantinedValues } from './createStore';
import {
  addFavorite,
  createBundle,
  deleteBundle,
  getFavorite,
  removeFavorite,
  updateFavorite,
  useFavoritesStore,
} from './favoritesStore';
import { dataStorage } from './mmkv';

const KEY = 'pattern:101';
const JOURNAL_KEY = 'account/1/favorites/journal';
const BEANIE = createFavorite({ note: 'For Mum', tags: ['gift'], bundleIds: [XMAS.id] });
const YARN = { kind: 'yarn', remoteId: 101, title: 'Fellside DK' };

/** Reads every store again, as a launch after a killed process does. */
function reloadStores() {
  activateAccount(1);
}

beforeEach(() => {
  activateAccount(1);
  useFavoritesStore.setState(createCollection([BEANIE], [XMAS]));
});

afterEach(() => jest.mocked(dataStorage.set).mockRestore?.());

describe('favorites', () => {
  it('cannot be added twice', () => {
    addFavorite({ kind: 'pattern', remoteId: 101, title: 'Again' });

    expect(useFavoritesStore.getState().favorites).toEqual({ [KEY]: BEANIE });
  });

  it('lose their memberships when removed', () => {
    removeFavorite(KEY);
    addFavorite(BEANIE);

    expect(getFavorite(KEY).bundleIds).toEqual([]);
  });

  it('get their note, tags and memberships back on undo', () => {
    removeFavorite(KEY)();

    expect(getFavorite(KEY)).toEqual(BEANIE);
  });

  it('do not rejoin a bundle that was deleted before the undo', () => {
    const undoRemoval = removeFavorite(KEY);
    deleteBundle(XMAS.id);

    undoRemoval();

    expect(getFavorite(KEY).bundleIds).toEqual([]);
  });

  it('are not restored into another account', () => {
    const undoRemoval = removeFavorite(KEY);
    activateAccount(2);

    undoRemoval();

    expect(getFavorite(KEY)).toBeUndefined();
  });
});

it('creates one bundle for a name that is submitted twice', () => {
  expect(createBundle('Trip')).toBe(createBundle('Trip'));
});

describe('the journal', () => {
  it('writes under 1 KB for a heart at 5,000 favorites', () => {
    useFavoritesStore.setState(createLargeCollection(5000));
    const write = jest.spyOn(dataStorage, 'set');

    addFavorite(YARN);

    expect(write.mock.calls.flat().join('').length).toBeLessThan(1000);
  });

  it('does not grow with repeated changes of one entry', () => {
    addFavorite(YARN);
    for (let index = 0; index < 100; index += 1) updateFavorite('yarn:101', { note: `${index}` });
    const write = jest.spyOn(dataStorage, 'set');

    updateFavorite('yarn:101', { note: 'Last' });

    expect(write.mock.lastCall.join('').length).toBeLessThan(1000);
  });

  it('keeps additions, edits and removals when the app is killed', () => {
    addFavorite(YARN);
    updateFavorite('yarn:101', { note: 'Two\nlines' });
    removeFavorite(KEY);
    const expected = useFavoritesStore.getState();

    reloadStores();

    expect(useFavoritesStore.getState()).toEqual(expected);
  });

  it('keeps the first favorite of an account when the app is killed', () => {
    activateAccount(2);
    addFavorite(YARN);

    activateAccount(2);

    expect(getFavorite('yarn:101')).toMatchObject(YARN);
  });

  it('is folded into the snapshot at launch', () => {
    addFavorite(YARN);

    reloadStores();

    expect(dataStorage.contains(JOURNAL_KEY)).toBe(false);
    expect(dataStorage.getString('account/1/favorites')).toContain('Fellside DK');
  });

  it('is not replayed over a later change of the whole store', () => {
    updateFavorite(KEY, { note: 'Edited' });
    deleteBundle(XMAS.id);

    reloadStores();

    expect(getFavorite(KEY)).toMatchObject({ note: 'Edited', bundleIds: [] });
  });

  it('is quarantined with its snapshot if it is unreadable', () => {
    dataStorage.set(JOURNAL_KEY, '{"field":');

    reloadStores();

    expect(getQuarantinedValues(1)).toEqual({
      'favorites/journal/unreadable/1': '{"field":',
      'favorites/unreadable/1': expect.stringContaining('For Mum'),
    });
  });

  it('is replayed before a migration', () => {
    dataStorage.set('account/1/lengths', '{"version":1,"state":{"words":{}}}');
    dataStorage.set('account/1/lengths/journal', '{"field":"words","key":"a","value":"yarn"}\n');

    const useLengths = createAccountStore({
      name: 'lengths',
      schema: z.object({ length: z.number() }),
      initialState: { length: 0 },
      migrations: [({ words }) => ({ length: words.a.length })],
    });

    expect(useLengths.getState()).toEqual({ length: 4 });
  });
});
