import { createTextMatcher } from './textSearch';

test('a search ignores case, accents, spacing and word order', () => {
  expect(createTextMatcher('  MUTZE  oma’s ')("Oma's Mütze")).toBe(true);
});

test.each([
  ['borstet', 'Børstet Alpakka'],
  ['saerling', 'SÆRLING'],
  ['weiss', 'Weiß'],
  ['thura', 'Þúra'],
  ['welna', 'Wełna'],
  ['8”', '8" square'],
])('the search %s finds %s', (searchText, text) => {
  expect(createTextMatcher(searchText)(text)).toBe(true);
});
