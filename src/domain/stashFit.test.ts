import fc from 'fast-check';

import { createStashEntry, DK, WORSTED } from '../../test/fixtures/catalog';
import { applyAllocations } from './stashAllocation';
import {
  countSkeins,
  doWeightsMatch,
  getPatternFit,
  getPatternFitLabel,
  getRequiredYardage,
  getSupplyFit,
  getYardageLimit,
  getYardageLimits,
  rankStashMatches,
} from './stashFit';

const SIZED_PATTERN = {
  minYards: 180,
  maxYards: 260,
  sizes: [
    { label: 'S', yards: 180 },
    { label: 'M', yards: 230 },
    { label: 'L', yards: 260 },
  ],
};
const RANGE_PATTERN = { minYards: 160, maxYards: 220, sizes: [] };
const UNKNOWN_PATTERN = { minYards: null, maxYards: null, sizes: [] };

describe('getRequiredYardage', () => {
  test.each([
    ['the chosen size', SIZED_PATTERN, 'M', { source: 'size', yards: 230, sizeLabel: 'M' }],
    [
      'the largest size by default',
      SIZED_PATTERN,
      undefined,
      { source: 'size', yards: 260, sizeLabel: 'L' },
    ],
    [
      'the largest size for a removed label',
      SIZED_PATTERN,
      'XL',
      { source: 'size', yards: 260, sizeLabel: 'L' },
    ],
    ['maxYards without sizes', RANGE_PATTERN, 'M', { source: 'rangeMaximum', yards: 220 }],
    [
      'minYards without maxYards',
      { ...RANGE_PATTERN, maxYards: null },
      undefined,
      { source: 'singleFigure', yards: 160 },
    ],
    ['null without any figure', UNKNOWN_PATTERN, undefined, null],
  ])('returns %s', (_title, pattern, sizeLabel, expected) => {
    expect(getRequiredYardage(pattern, sizeLabel)).toEqual(expected);
  });
});

test.each([
  [600, 500, { status: 'fits', spareYards: 100 }],
  [500, 500, { status: 'fits', spareYards: 0 }],
  [499, 500, { status: 'short', missingYards: 1 }],
  [null, 500, { status: 'unknown' }],
  [600, null, { status: 'unknown' }],
])('getSupplyFit(%s, %s) is %j', (availableYards, requiredYards, expected) => {
  expect(getSupplyFit(availableYards, requiredYards)).toEqual(expected);
});

test.each([
  [SIZED_PATTERN, 260, 'In your stash'],
  [SIZED_PATTERN, 259, 'Fits up to M'],
  [SIZED_PATTERN, 179, null],
  [SIZED_PATTERN, null, null],
  [RANGE_PATTERN, 200, 'Fits smaller sizes'],
  [RANGE_PATTERN, 159, null],
  [UNKNOWN_PATTERN, 9000, null],
])('the badge of %j with %s yards is %s', (pattern, availableYards, expected) => {
  expect(getPatternFitLabel(getPatternFit(pattern, availableYards))).toBe(expected);
});

test('a double weight matches each of its parts', () => {
  expect(doWeightsMatch({ label: 'DK / Sport', values: ['dk', 'sport'] }, DK)).toBe(true);
});

test('two unknown weights do not match', () => {
  expect(doWeightsMatch(null, null)).toBe(false);
});

test('a limit is the longest single supply, not a sum', () => {
  const actual = getYardageLimits([
    { weight: DK, availableYards: 300 },
    { weight: DK, availableYards: 400 },
    { weight: WORSTED, availableYards: null },
    { weight: null, availableYards: 900 },
  ]);
  expect(actual).toEqual({ dk: 400 });
});

test('matches rank as fitting, short and unknown, each closest first', () => {
  const supplies = [null, 100, 900, 450, 510].map((availableYards) => ({
    weight: DK,
    availableYards,
  }));
  const actual = rankStashMatches(supplies, DK, 500).map(({ supply }) => supply.availableYards);
  expect(actual).toEqual([510, 900, 450, 100, null]);
});

test('a skein count rounds up', () => {
  expect(countSkeins(247, 123)).toBe(3);
});

describe('applyAllocations', () => {
  const record = { totalYards: 600, availableYards: 100, isAllocated: true, checkedAt: 1 };

  test.each([
    ['the total if unchecked', 600, undefined, 600],
    ['the remainder if allocated', 600, record, 100],
    ['unknown if an allocated total changed', 800, record, null],
    [
      'the new total if an unallocated total changed',
      800,
      { ...record, availableYards: 600, isAllocated: false },
      800,
    ],
  ])('availableYards is %s', (_title, totalYards, allocation, expected) => {
    const [actual] = applyAllocations(
      [createStashEntry({ totalYards })],
      allocation ? { 1: allocation } : {},
    );
    expect(actual.availableYards).toBe(expected);
  });
});

describe('properties', () => {
  const OPTIONS = { seed: 2, numRuns: 500 };
  const yards = fc.integer({ min: 1, max: 2000 });
  const weight = fc.option(
    fc
      .subarray(['lace', 'sport', 'dk'], { minLength: 1 })
      .map((values) => ({ label: values.join(' / '), values })),
  );
  const supplies = fc.array(fc.record({ weight, availableYards: fc.option(fc.nat(2000)) }));
  const pattern = fc.record({
    weight,
    minYards: fc.option(yards),
    maxYards: fc.option(yards),
    sizes: fc
      .array(yards, { maxLength: 6 })
      .map((list) => list.map((size, index) => ({ label: `Size ${index}`, yards: size }))),
  });

  test('a row says "In your stash" exactly when the panel has a fitting entry', () => {
    fc.assert(
      fc.property(pattern, supplies, (candidate, stash) => {
        const stashYards = getYardageLimit(getYardageLimits(stash), candidate.weight);
        const actual = getPatternFit(candidate, stashYards).status === 'allSizes';
        const requiredYards = getRequiredYardage(candidate)?.yards ?? null;
        const matches = rankStashMatches(stash, candidate.weight, requiredYards);
        expect(actual).toBe(matches[0]?.fit.status === 'fits');
      }),
      OPTIONS,
    );
  });

  test('a badge never covers a size that needs more than the available yardage', () => {
    fc.assert(
      fc.property(pattern, yards, (candidate, availableYards) => {
        const fit = getPatternFit(candidate, availableYards);
        const coveredCount =
          fit.status === 'allSizes'
            ? candidate.sizes.length
            : candidate.sizes.findIndex(({ label }) => label === fit.sizeLabel) + 1;
        const actual = candidate.sizes
          .slice(0, coveredCount)
          .filter((size) => size.yards > availableYards);
        expect(actual).toEqual([]);
      }),
      OPTIONS,
    );
  });
});
