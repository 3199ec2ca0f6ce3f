import '../../test/app/environment';
// Registers every store, as a launch does.
import '@/App';

import backupFixture from '../../test/fixtures/version1/backup.json';
import storageFixture from '../../test/fixtures/version1/deviceStorage.json';
import { createBackupText, inspectBackup } from './backup';
import { activateAccount } from './createStore';
import { dataStorage } from './mmkv';
import { exportStores, mergeStores } from './storeBackup';

const BACKUP_TEXT = JSON.stringify(backupFixture, null, 2);

function getFixtureStore(name, changes) {
  const { version, state } = backupFixture.stores[name];
  return { version, state: { ...state, ...changes } };
}

const { idempotencyKey, ...castOnDraft } =
  backupFixture.stores['project-drafts'].state.drafts['cast-on/103'];

/** A restore omits the active filters, the selected segment and a project draft's key. */
const RESTORED_STORES = {
  ...backupFixture.stores,
  patternSearch: getFixtureStore('patternSearch', { selection: {}, isStashOnly: false }),
  yarnsTab: getFixtureStore('yarnsTab', { segment: 'stash', selection: {}, companies: [] }),
  'project-drafts': getFixtureStore('project-drafts', { drafts: { 'cast-on/103': castOnDraft } }),
};

function launchWithStorageFixture() {
  for (const [key, value] of Object.entries(storageFixture)) {
    dataStorage.set(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  activateAccount(1);
}

function readStorage() {
  return dataStorage.getAllKeys().map((key) => [key, dataStorage.getString(key)]);
}

async function restoreText(text, sizeBytes = text.length) {
  const backup = await inspectBackup({ sizeBytes, readText: async () => text });
  mergeStores(backup.stores);
}

function replaceStore(name, store) {
  return JSON.stringify({ ...backupFixture, stores: { ...backupFixture.stores, [name]: store } });
}

beforeEach(() => activateAccount(1));

describe('version 1 device storage', () => {
  it('opens without quarantining a value', () => {
    launchWithStorageFixture();

    expect(dataStorage.getAllKeys().filter((key) => key.includes('unreadable'))).toEqual([]);
  });

  it('exports as the version 1 backup', () => {
    launchWithStorageFixture();

    const actual = JSON.parse(createBackupText(backupFixture.account));

    expect(actual).toEqual({ ...backupFixture, createdAt: expect.any(String) });
  });

  it('has data for every store', () => {
    const read = jest.spyOn(dataStorage, 'getString');

    activateAccount(1);

    const actual = read.mock.calls.map(([key]) => key);
    read.mockRestore();
    expect(actual).toContain('account/1/favorites');
    expect(actual.filter((key) => !(key in storageFixture))).toEqual([]);
  });

  it('shows none of its account data to another account', () => {
    const { settings, counterPreferences } = backupFixture.stores;
    const expected = { ...exportStores(), settings, counterPreferences };
    launchWithStorageFixture();

    activateAccount(2);

    expect(exportStores()).toEqual(expected);
  });
});

it('exports a quarantined value for its own account only', () => {
  dataStorage.set('account/1/favorites', '{"version":1,"sta');
  dataStorage.set('account/12/favorites/unreadable/1', 'Of another member');
  activateAccount(1);

  const actual = JSON.parse(createBackupText(backupFixture.account)).unreadable;

  expect(actual).toEqual({ 'favorites/unreadable/1': '{"version":1,"sta' });
});

describe('restoring the version 1 backup', () => {
  it.each([
    ['as saved', BACKUP_TEXT],
    ['with a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
    ['with CRLF line ends', `${BACKUP_TEXT}\n`.replaceAll('\n', '\r\n')],
  ])('stores all of it %s', async (_name, text) => {
    await restoreText(text);

    activateAccount(1);
    expect(exportStores()).toEqual(RESTORED_STORES);
  });

  it('changes nothing on a phone that has the same data', async () => {
    launchWithStorageFixture();

    await restoreText(BACKUP_TEXT);

    expect(exportStores()).toEqual(backupFixture.stores);
  });

  it('summarizes only the kinds of data that the file has', async () => {
    const text = createBackupText(backupFixture.account);

    const { summary } = await inspectBackup({ sizeBytes: 1, readText: async () => text });

    expect(summary).toEqual(['Appearance and preferences']);
  });

  it('accepts a file of exactly 20 MB', async () => {
    await restoreText(BACKUP_TEXT, 20 * 1024 * 1024);

    expect(exportStores()).toEqual(RESTORED_STORES);
  });

  it.each([
    ['an empty file', 'damaged', ''],
    ['a truncated file', 'damaged', BACKUP_TEXT.slice(0, -100)],
    ['a missing account', 'damaged', JSON.stringify({ ...backupFixture, account: null })],
    ['one invalid store', 'damaged', replaceStore('counters', { version: 1, state: [] })],
    ['a tag over the limit', 'damaged', BACKUP_TEXT.replace('stashbuster', 'a'.repeat(31))],
    ['a favorite under another key', 'damaged', BACKUP_TEXT.replace('"yarn:501"', '"yarn:7"')],
    ['JSON of another app', 'foreign', '{"version":1,"items":[]}'],
    ['a PDF', 'foreign', '%PDF-1.7'],
    ['a newer format', 'newer', '{"format":"woolwren-backup","version":2}'],
    ['a newer store', 'newer', replaceStore('counters', { version: 99, state: {} })],
    ['an unknown store', 'newer', replaceStore('swatches', { version: 1, state: {} })],
    ['a file over 20 MB', 'oversized', BACKUP_TEXT, 20 * 1024 * 1024 + 1],
  ])('rejects %s as %s and changes nothing', async (_name, reason, text, sizeBytes = 1) => {
    const expected = readStorage();

    await expect(restoreText(text, sizeBytes)).rejects.toMatchObject({ reason });

    expect(readStorage()).toEqual(expected);
  });
});
