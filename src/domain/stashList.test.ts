import { createStashEntry, DK, WORSTED } from '../../test/fixtures/catalog';
import { applyAllocations } from './stashAllocation';
import {
  buildStashIndex,
  filterStash,
  getStashTotals,
  listNewestThumbUrls,
  listWeightFilters,
  sortStash,
} from './stashList';

const DK_SPORT = { label: 'DK / Sport', values: ['dk', 'sport'] };
const entries = [
  { id: 1, name: 'Zephyr', colorway: null, weight: WORSTED, totalYards: null },
  { id: 2, name: 'Écru Lace', colorway: 'Plum', totalYards: 900, addedAt: '2026-01-01T00:00:00Z' },
  { id: 3, name: 'alpaca', weight: null, totalYards: 50, addedAt: '2026-06-01T00:00:00Z' },
  { id: 4, name: '毛糸', companyName: 'Cairn Mill', colorway: 'Ash', weight: DK_SPORT },
].map(createStashEntry);
const items = applyAllocations(entries, {
  2: { totalYards: 900, availableYards: 100, isAllocated: true, checkedAt: 0 },
});
const index = buildStashIndex(entries);
const getIds = (stashItems) => stashItems.map(({ id }) => id);

test.each([
  ['name', [3, 2, 1, 4]],
  ['colorway', [4, 2, 3, 1]],
  ['newest', [3, 2, 1, 4]],
  ['mostYardage', [4, 2, 3, 1]],
  ['leastYardage', [3, 2, 4, 1]],
])('sorts by %s, with unknown values last', (sort, expected) => {
  expect(getIds(sortStash(items, sort, index))).toEqual(expected);
});

test.each([
  ['  PLUM   ecru ', [2]],
  ['cairn', [4]],
  ['毛', [4]],
  ['worsted', [1]],
  ['null', []],
])('the search "%s" matches name, colorway, company or weight', (searchText, expected) => {
  expect(getIds(filterStash(items, searchText, 'all', index))).toEqual(expected);
});

test('a weight also matches an entry with a double weight name', () => {
  expect(getIds(filterStash(items, '', DK, index))).toEqual([2, 4]);
});

test('the unknown weight filter keeps only entries without a weight', () => {
  expect(getIds(filterStash(items, '', 'unknown', index))).toEqual([3]);
});

test('lists each weight of the stash once, thinnest first', () => {
  const actual = listWeightFilters([...entries, ...entries], ['sport', 'dk', 'worsted', 'aran']);
  expect(actual).toEqual(['all', DK, DK_SPORT, WORSTED, 'unknown']);
});

test('the totals leave out allocated yarn and count unknown yardage separately', () => {
  const expected = { entryCount: 4, availableYards: 750, unknownYardageCount: 1 };
  expect(getStashTotals(items)).toMatchObject(expected);
});

test.each([
  [null, true],
  [false, false],
])('with isAllocated %s, isUpperBound of the totals is %s', (isAllocated, expected) => {
  const actual = getStashTotals([{ ...createStashEntry(), availableYards: 600, isAllocated }]);
  expect(actual.isUpperBound).toBe(expected);
});

test('the thumbnails of the newest entries are listed up to the limit', () => {
  const entriesWithPhotos = entries.map((entry) => ({ ...entry, thumbUrl: `${entry.id}.jpg` }));
  expect(listNewestThumbUrls(entriesWithPhotos, 2)).toEqual(['3.jpg', '2.jpg']);
});
