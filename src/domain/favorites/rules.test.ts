import fc from 'fast-check';

import {
  createCollection,
  createFavorite,
  createTags,
  XMAS,
} from '../../../test/fixtures/favorites';
import { createBundleFormSchema, removeBundle, summarizeBundles } from './bundles';
import { favoriteFormSchema } from './favoriteForm';
import { mergeCollections } from './merge';
import { collectionSchema } from './model';
import { filterFavorites, sortFavorites } from './search';
import { addTags, getTagsError, rankTags, suggestTags } from './tags';

describe('tags', () => {
  it('treats spellings that differ in case or spacing as one tag', () => {
    expect(addTags([], 'Gift, gift ,GIFT')).toEqual(['gift']);
  });

  it('treats composed and decomposed accents as one tag', () => {
    expect(addTags(['no\u00ebl'], 'Noe\u0308l')).toEqual(['no\u00ebl']);
  });

  it('splits on line breaks and East Asian commas, and ignores blanks', () => {
    expect(addTags([], 'for  mum\r\n帽子、 ,冬')).toEqual(['for mum', '帽子', '冬']);
  });

  it('does not change tags that it has normalized', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const expected = addTags([], text);
        expect(addTags(expected, text)).toEqual(expected);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it.each([
    ['20 tags', createTags(20), null],
    ['21 tags', createTags(21), 'A favorite can have up to 20 tags.'],
    ['30 emoji', ['🧶'.repeat(30)], null],
    ['31 characters', ['a'.repeat(31)], 'A tag can have up to 30 characters.'],
  ])('checks the limits for %s', (_name, tags, expected) => {
    expect(getTagsError(tags)).toBe(expected);
  });

  it('ranks the most used tag first', () => {
    const favorites = [
      createFavorite({ tags: ['gift', 'lace'] }),
      createFavorite({ tags: ['lace'] }),
    ];

    expect(rankTags(favorites)).toEqual(['lace', 'gift']);
  });

  it('suggests unused tags, prefix matches first', () => {
    const actual = suggestTags(['xmas gift', 'gifted', 'gift', 'lace'], ['gifted'], ' GI');

    expect(actual).toEqual(['gift', 'xmas gift']);
  });
});

describe('the favorite form', () => {
  const VALUES = { note: '', tags: [], tagText: '', bundleIds: [] };

  it('rejects a note over 10,000 characters', () => {
    const actual = favoriteFormSchema.safeParse({ ...VALUES, note: 'a'.repeat(10_001) });

    expect(actual.error.issues[0].message).toBe('Use 10,000 characters or fewer.');
  });

  it('counts typed text against the tag limit', () => {
    const actual = favoriteFormSchema.safeParse({ ...VALUES, tags: createTags(20), tagText: 'a' });

    expect(actual.error.issues[0].path).toEqual(['tagText']);
  });
});

describe('bundles', () => {
  it.each([
    ['   ', 'Enter a name.'],
    [' xMAS ', 'You already have a bundle with this name.'],
    ['a'.repeat(51), 'Use 50 characters or fewer.'],
  ])('rejects the name "%s"', (name, expected) => {
    const actual = createBundleFormSchema([XMAS]).safeParse({ name });

    expect(actual.error.issues[0].message).toBe(expected);
  });

  it('trims a name before it counts 50 characters', () => {
    const expected = '🧶'.repeat(50);

    expect(createBundleFormSchema([]).parse({ name: ` ${expected} ` }).name).toBe(expected);
  });

  it('keeps the favorites of a deleted bundle', () => {
    const collection = createCollection([createFavorite({ bundleIds: [XMAS.id] })], [XMAS]);

    expect(removeBundle(collection, XMAS.id)).toEqual(createCollection([createFavorite()]));
  });

  it('counts every member and takes the first four photos', () => {
    const favorites = [undefined, 'a', 'b', 'c', 'd', 'e'].map((thumbUrl) =>
      createFavorite({ thumbUrl, bundleIds: [XMAS.id] }),
    );

    const [actual] = summarizeBundles([XMAS], favorites);

    expect(actual).toMatchObject({ favoriteCount: 6, thumbUrls: ['a', 'b', 'c', 'd'] });
  });
});

describe('the list', () => {
  const shawl = createFavorite({ remoteId: 1, title: 'Châle', note: 'For Mum', tags: ['lace'] });
  const hat = createFavorite({
    remoteId: 2,
    tags: ['lace', 'gift'],
    createdAt: '2026-12-01T00:00:00.000Z',
  });

  it('starts with the newest favorite', () => {
    expect(sortFavorites(createCollection([shawl, hat]).favorites)).toEqual([hat, shawl]);
  });

  it('finds words across the title, note and tags, ignoring case and accents', () => {
    expect(filterFavorites([shawl, hat], ' MUM chale  lace')).toEqual([shawl]);
  });

  it('finds a designer', () => {
    const expected = createFavorite({ creatorName: 'North Loft' });

    expect(filterFavorites([shawl, expected], 'loft')).toEqual([expected]);
  });

  it('requires every selected tag', () => {
    expect(filterFavorites([shawl, hat], '', ['lace', 'gift'])).toEqual([hat]);
  });
});

describe('merging a backup', () => {
  function mergeOne(current, restored) {
    const [local, backup] = [current, restored].map((fields) =>
      createCollection([createFavorite(fields)]),
    );
    return mergeCollections(local, backup).favorites['pattern:101'];
  }

  it('keeps both of two different notes, the phone’s first', () => {
    expect(mergeOne({ note: 'New' }, { note: 'Old' }).note).toBe('New\n\nOld');
  });

  it.each([
    ['For Mum, size M', 'For Mum'],
    ['For Mum', 'For Mum, size M'],
  ])('keeps only the note that contains the other (case %#)', (current, restored) => {
    expect(mergeOne({ note: current }, { note: restored }).note).toBe('For Mum, size M');
  });

  it('keeps the phone’s note if both would exceed the limit', () => {
    const expected = 'a'.repeat(10_000);

    expect(mergeOne({ note: expected }, { note: 'Old' }).note).toBe(expected);
  });

  it('fills an empty note', () => {
    expect(mergeOne({}, { note: 'Old' }).note).toBe('Old');
  });

  it('joins tags up to the limit, the phone’s first', () => {
    const actual = mergeOne({ tags: createTags(19) }, { tags: ['Gift', 'lace'] });

    expect(actual.tags).toEqual([...createTags(19), 'gift']);
  });

  it('joins bundles whose names differ only in case', () => {
    const restored = createCollection(
      [createFavorite({ bundleIds: ['other'] })],
      [{ ...XMAS, id: 'other', name: 'XMAS' }],
    );

    const actual = mergeCollections(createCollection([], [XMAS]), restored);

    expect(actual).toEqual(createCollection([createFavorite({ bundleIds: [XMAS.id] })], [XMAS]));
  });

  it('gives a valid collection that a second merge does not change', () => {
    const ids = ['a', 'b', 'c'];
    const favorite = fc.record({
      remoteId: fc.integer({ min: 1, max: 4 }),
      note: fc.constantFrom('', 'One', 'Two'),
      tags: fc.subarray(createTags(30), { maxLength: 20 }),
      bundleIds: fc.subarray(ids),
    });
    const collection = fc
      .tuple(
        fc.array(favorite),
        fc.shuffledSubarray(['Xmas', 'Trip', 'Baby', 'Lace'], { maxLength: 3 }),
      )
      .map(([favorites, names]) =>
        createCollection(
          favorites.map(createFavorite),
          names.map((name, index) => ({ ...XMAS, id: ids[index], name })),
        ),
      );

    fc.assert(
      fc.property(collection, collection, (current, restored) => {
        const expected = collectionSchema.parse(mergeCollections(current, restored));
        expect(mergeCollections(expected, restored)).toEqual(expected);
      }),
      { seed: 1 },
    );
  });
});
