import {
  getOptionLabel,
  getVisibleOptions,
  moveItem,
  orderGroups,
  setGroupValues,
} from './filters';
import { formatPrice, formatRowGauge, toProjectCraft } from './patternText';
import { addRecentSearch, MAX_RECENT_SEARCH_COUNT } from './search';
import { describeSuggestedYarn, describeYardageSource } from './yarnNeededText';

const CATEGORY_GROUP = {
  key: 'category',
  label: 'Category',
  featured: [{ value: 'hat', label: 'Hats' }],
  options: [{ value: 'hat', label: 'Hat', children: [{ value: 'beret', label: 'Beret' }] }],
};

describe('filters', () => {
  test('a group that is absent from the saved order goes last', () => {
    const groups = ['new', 'category', 'weight'].map((key) => ({ key }));
    const actual = orderGroups(groups, ['weight', 'removed', 'category']).map(({ key }) => key);
    expect(actual).toEqual(['weight', 'category', 'new']);
  });

  test.each([
    [2, 0, 'cab'],
    [0, 1, 'bac'],
  ])('moveItem from index %i to %i gives %s', (fromIndex, toIndex, expected) => {
    expect(moveItem([...'abc'], fromIndex, toIndex).join('')).toBe(expected);
  });

  test('a group without values leaves the selection', () => {
    expect(setGroupValues({ weight: ['dk'] }, 'weight', [])).toEqual({});
  });

  test('a selected option from the tree follows the featured ones', () => {
    const actual = getVisibleOptions(CATEGORY_GROUP, ['beret', 'hat']).map(({ label }) => label);
    expect(actual).toEqual(['Hats', 'Beret']);
  });

  test('a value that the server no longer lists is its own label', () => {
    expect(getOptionLabel(CATEGORY_GROUP, 'snood')).toBe('snood');
  });
});

describe('recent searches', () => {
  test('a repeated search moves to the front, whatever its case and spacing', () => {
    expect(addRecentSearch(['socks', 'lace hat'], ' Lace  hat\n')).toEqual(['Lace hat', 'socks']);
  });

  test('the oldest search is dropped at the limit', () => {
    const searches = Array.from({ length: MAX_RECENT_SEARCH_COUNT }, (_, index) => `hat ${index}`);
    expect(addRecentSearch(searches, 'socks')).toEqual(['socks', ...searches.slice(0, -1)]);
  });
});

describe('pattern text', () => {
  test.each([
    [true, null, 'Free'],
    [false, null, 'Paid'],
    [false, { amount: 6, currency: 'USD' }, '$6.00'],
    [false, { amount: 800, currency: 'JPY' }, '¥800'],
  ])('isFree %s with price %j reads %s', (isFree, price, expected) => {
    expect(formatPrice({ isFree, price })).toBe(expected);
  });

  test('a row gauge names its length', () => {
    expect(formatRowGauge({ stitches: 22, rows: 30, inches: 4 })).toBe('30\u00a0rows = 4\u00a0in');
  });

  test('machine knitting is the project craft "other"', () => {
    expect(toProjectCraft('Machine Knitting')).toBe('other');
  });

  test('the yardage of several yarns is called their total', () => {
    const actual = describeYardageSource({ source: 'singleFigure', yards: 500 }, true);
    expect(actual).toContain('total of all its yarns');
  });

  test.each([
    [230, false, 'Suggested · 2 skeins of 123 yd'],
    [230, true, 'Suggested · 123 yd per skein'],
    [null, false, 'Suggested · 123 yd per skein'],
  ])(
    'requiredYards %s with hasMultipleYarns %s reads %s',
    (requiredYards, hasMultipleYarns, expected) => {
      const formatLength = (yards) => `${yards} yd`;
      const actual = describeSuggestedYarn(
        { yardsPerSkein: 123 },
        requiredYards,
        hasMultipleYarns,
        formatLength,
      );
      expect(actual).toBe(expected);
    },
  );
});
