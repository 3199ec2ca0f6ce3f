import { mergeClassNames } from './mergeClassNames';

test.each([
  ['text-body', 'text-caption'],
  ['text-text', 'text-text-muted'],
  ['font-regular', 'font-bold'],
  ['font-bold', 'font-bold-italic'],
  ['rounded-card', 'rounded-full'],
  ['max-w-content', 'max-w-full'],
])('%s is replaced by %s', (earlierClassName, laterClassName) => {
  expect(mergeClassNames(earlierClassName, laterClassName)).toBe(laterClassName);
});

test('a text size and a text color are both kept', () => {
  expect(mergeClassNames('text-caption', 'text-accent')).toBe('text-caption text-accent');
});
