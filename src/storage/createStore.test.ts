import '../../test/app/environment';

import { z } from 'zod';

import {
  activateAccount,
  createAccountStore,
  createDeviceStore,
  eraseAccountStores,
} from './createStore';
import { dataStorage } from './mmkv';
import { exportStores, mergeStores, summarizeStores } from './storeBackup';

function createListStore(name, options = {}) {
  return createAccountStore({
    name,
    schema: z.object({ items: z.array(z.string()) }),
    initialState: { items: [] },
    merge: (current, restored) => ({ items: [...new Set([...current.items, ...restored.items])] }),
    summarize: ({ items }) => [`${items.length} ${name}`],
    ...options,
  });
}

const useTags = createListStore('tags');
const useNotes = createListStore('notes');
const useDrafts = createListStore('drafts', {
  merge: undefined,
  migrations: [({ text }) => ({ items: [text] })],
});
const useLayout = createDeviceStore({
  name: 'layout',
  schema: z.object({ isGrid: z.boolean() }),
  initialState: { isGrid: false },
});

beforeEach(() => activateAccount(1));

describe('stores', () => {
  it('write a change synchronously, with the data version', () => {
    useTags.setState({ items: ['gift'] });

    const actual = JSON.parse(dataStorage.getString('account/1/tags'));
    expect(actual).toEqual({ version: 1, state: { items: ['gift'] } });
  });

  it('hide the data of one account from another', () => {
    useTags.setState({ items: ['gift'] });

    activateAccount(2);

    expect(useTags.getState().items).toEqual([]);
  });

  it('keep the data of an account across a sign-out', () => {
    useTags.setState({ items: ['gift'] });

    activateAccount(null);
    useTags.setState({ items: [] });
    activateAccount(1);

    expect(useTags.getState().items).toEqual(['gift']);
  });

  it('share a device store between accounts', () => {
    useLayout.setState({ isGrid: true });

    activateAccount(2);

    expect(useLayout.getState().isGrid).toBe(true);
  });

  it('apply a late update to its own account', () => {
    activateAccount(2);

    useTags.updateAccount(1, () => ({ items: ['late'] }));

    expect(useTags.getState().items).toEqual([]);
    activateAccount(1);
    expect(useTags.getState().items).toEqual(['late']);
  });

  it('migrate data of an older version', () => {
    dataStorage.set('account/1/drafts', '{"version":1,"state":{"text":"Thanks!"}}');

    activateAccount(1);

    expect(useDrafts.getState().items).toEqual(['Thanks!']);
  });

  it.each([
    ['truncated JSON', '{"version":1,"sta'],
    ['a schema violation', '{"version":1,"state":{"items":7}}'],
    ['a newer version', '{"version":9,"state":{"items":[]}}'],
  ])('quarantine %s instead of overwriting it', (_name, expected) => {
    dataStorage.set('account/1/tags', expected);

    activateAccount(1);
    useTags.setState({ items: ['gift'] });

    expect(dataStorage.getString('account/1/tags/unreadable/1')).toBe(expected);
  });

  it('keep an earlier quarantined value', () => {
    dataStorage.set('account/1/tags/unreadable/1', 'first');
    dataStorage.set('account/1/tags', 'second');

    activateAccount(1);

    expect(dataStorage.getString('account/1/tags/unreadable/1')).toBe('first');
    expect(dataStorage.getString('account/1/tags/unreadable/2')).toBe('second');
  });

  it('erase one account only', () => {
    useTags.setState({ items: ['gift'] });
    useTags.updateAccount(12, () => ({ items: ['other'] }));

    eraseAccountStores(1);

    expect(useTags.getState().items).toEqual([]);
    expect(dataStorage.getAllKeys()).toEqual(['account/12/tags']);
  });
});

describe('backup of stores', () => {
  const TAGS = { version: 1, state: { items: ['gift'] } };

  it('exports only the stores that declare a merge', () => {
    expect(Object.keys(exportStores())).toEqual(['tags', 'notes']);
  });

  it('merges an export into the current data', () => {
    useTags.setState({ items: ['gift'] });
    const exported = exportStores();
    useTags.setState({ items: ['lace'] });

    mergeStores(exported);

    expect(useTags.getState().items).toEqual(['lace', 'gift']);
  });

  it('summarizes without changing anything', () => {
    expect(summarizeStores({ tags: TAGS })).toEqual(['1 tags']);
    expect(useTags.getState().items).toEqual([]);
  });

  it.each([
    ['invalid', { version: 1, state: null }],
    ['newer_version', { version: 2, state: { items: [] } }],
  ])('changes no store if one is rejected as %s', (reason, notes) => {
    expect(() => mergeStores({ tags: TAGS, notes })).toThrow(expect.objectContaining({ reason }));
    expect(useTags.getState().items).toEqual([]);
  });

  it('reverts every store if a write fails', () => {
    const write = dataStorage.set;
    jest
      .spyOn(dataStorage, 'set')
      .mockImplementationOnce(write)
      .mockImplementationOnce(() => {
        throw new Error('No space left on device');
      });

    expect(() => mergeStores({ tags: TAGS, notes: TAGS })).toThrow('No space left');

    expect(useNotes.getState().items).toEqual([]);
    activateAccount(1);
    expect(useTags.getState().items).toEqual([]);
  });
});
