import { findDevelopmentContent } from './bundleCheck';

const EMPTY_BYTECODE = Buffer.alloc(0);

test('a module from dev/ is reported', () => {
  const actual = findDevelopmentContent(EMPTY_BYTECODE, ['/src/App.tsx', '/dev/fakes/billing.ts']);

  expect(actual).toEqual(['/dev/fakes/billing.ts']);
});

test('a dev directory inside a dependency is not reported', () => {
  const actual = findDevelopmentContent(EMPTY_BYTECODE, ['/node_modules/library/dev/index.js']);

  expect(actual).toEqual([]);
});

test('a test login in the string table is reported', () => {
  const actual = findDevelopmentContent(Buffer.from('PatternshoarderYarns'), []);

  expect(actual).toEqual(['hoarder']);
});
