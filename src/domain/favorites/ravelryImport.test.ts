import { randomUUID } from 'node:crypto';

import {
  createCollection,
  createFavorite,
  createTags,
  XMAS,
} from '../../../test/fixtures/favorites';
import { removeBundle } from './bundles';
import { collectionSchema, EMPTY_COLLECTION } from './model';
import { applyImport } from './ravelryImport';

const KEY = 'pattern:101';
const BEANIE = { kind: 'pattern', remoteId: 101, title: 'Beanie', note: 'For Mum', tags: ['Gift'] };
const YARN = { kind: 'yarn', remoteId: 101, title: 'Fellside DK', note: '', tags: [] };
const REMOTE_XMAS = { id: 7, name: 'Xmas', hasNotes: false, items: [BEANIE] };

function runImport(current, { favorites = [BEANIE], bundles = [REMOTE_XMAS] } = {}) {
  const remote = { favorites, bundles, unsupportedCount: 0, unavailableCount: 0 };
  const result = applyImport(current, remote, { createId: randomUUID, now: XMAS.createdAt });
  return { ...result, collection: collectionSchema.parse(result.collection) };
}

describe('a first import', () => {
  it('copies the note, tags and bundles', () => {
    const { collection } = runImport(EMPTY_COLLECTION);

    const expected = { note: 'For Mum', tags: ['gift'], bundleIds: [collection.bundles[0].id] };
    expect(collection.favorites[KEY]).toMatchObject(expected);
  });

  it('counts a favorite that appears on two pages once', () => {
    const { report } = runImport(EMPTY_COLLECTION, { favorites: [BEANIE, BEANIE] });

    expect(report).toMatchObject({ addedCount: 1, existingCount: 0 });
  });

  it('completes a favorite that was added on the phone', () => {
    const { collection } = runImport(createCollection([createFavorite({ tags: ['hat'] })]));

    expect(collection.favorites[KEY]).toMatchObject({ note: 'For Mum', tags: ['hat', 'gift'] });
  });

  it('keeps a local note and reports it', () => {
    const { collection, report } = runImport(createCollection([createFavorite({ note: 'Mine' })]));

    expect(collection.favorites[KEY].note).toBe('Mine');
    expect(report.issues[0].messages[0]).toMatch('Your note on this phone was kept');
  });

  it('reuses a local bundle of the same name', () => {
    const bundles = [{ ...REMOTE_XMAS, name: ' XMAS' }];

    const { collection } = runImport(createCollection([], [XMAS]), { bundles });

    expect(collection.bundles).toEqual([XMAS]);
    expect(collection.favorites[KEY].bundleIds).toEqual([XMAS.id]);
  });

  it.each([
    ['a 21st tag', { tags: createTags(21) }, 'Tags after the first 20 were left out: tag21'],
    ['a long tag', { tags: ['a'.repeat(31)] }, `left out: ${'a'.repeat(31)}`],
    ['a long note', { note: '🧶'.repeat(10_001) }, 'shortened to 10,000 characters'],
  ])('reports %s', (_name, fields, expected) => {
    const { report } = runImport(EMPTY_COLLECTION, { favorites: [{ ...BEANIE, ...fields }] });

    expect(report.issues[0].messages).toEqual([expect.stringContaining(expected)]);
  });

  it.each([
    ['a long bundle name', { name: 'a'.repeat(51) }, 'shortened to 50 characters'],
    ['a bundle description', { hasNotes: true }, 'description was left out'],
  ])('reports %s', (_name, fields, expected) => {
    const { report } = runImport(EMPTY_COLLECTION, { bundles: [{ ...REMOTE_XMAS, ...fields }] });

    expect(report.issues[0].messages).toEqual([expect.stringContaining(expected)]);
  });
});

describe('a repeated import', () => {
  const imported = runImport(EMPTY_COLLECTION).collection;
  const [bundle] = imported.bundles;
  const editedFavorite = { ...imported.favorites[KEY], note: '', tags: [], bundleIds: [] };

  it.each([
    ['an unedited collection', imported],
    ['a cleared note, tag and membership', { ...imported, favorites: { [KEY]: editedFavorite } }],
    ['a removed favorite', { ...imported, favorites: {} }],
    ['a renamed bundle', { ...imported, bundles: [{ ...bundle, name: 'Yule' }] }],
    ['a deleted bundle', removeBundle(imported, bundle.id)],
  ])('preserves %s', (_name, expected) => {
    expect(runImport(expected).collection).toEqual(expected);
  });

  it('reports a favorite that stays removed', () => {
    expect(runImport({ ...imported, favorites: {} }).report.removedCount).toBe(1);
  });

  it('adds a new favorite to its bundle', () => {
    const remote = { favorites: [BEANIE, YARN], bundles: [{ ...REMOTE_XMAS, items: [YARN] }] };

    const { collection } = runImport(imported, remote);

    expect(collection.favorites['yarn:101'].bundleIds).toEqual([bundle.id]);
  });
});
