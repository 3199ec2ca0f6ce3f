import { replySchema, supportSchema } from './forms';
import { appendPost, getPagesAround, selectContiguousPages } from './postPages';
import { getOpeningPostNumber, getPostUrl } from './topics';

function createPage(page, lastNumber, isSettled = true) {
  return { page, posts: lastNumber === null ? undefined : [{ number: lastNumber }], isSettled };
}

function selectPageNumbers(pages, anchorPage) {
  return selectContiguousPages(pages, anchorPage).map(({ page }) => page);
}

test.each([
  ['the first unread post', 41, undefined, 42],
  ['the first post if it was never read', 0, undefined, 1],
  ['the latest post if it is fully read', 43, undefined, 43],
  ['a linked post', 41, 7, 7],
  ['the latest post if the linked post does not exist', 41, 900, 43],
])('a topic opens at %s', (_title, lastReadPostNumber, linkedPostNumber, expected) => {
  const topic = { postCount: 43, lastReadPostNumber };
  expect(getOpeningPostNumber(topic, linkedPostNumber)).toBe(expected);
});

test.each([
  [25, '/1-25#25'],
  [26, '/26-50#26'],
])('the link to post %d names its page', (postNumber, expected) => {
  expect(getPostUrl({ webUrl: '' }, postNumber)).toBe(expected);
});

test('a post at the start of a page loads the page before it', () => {
  expect(getPagesAround(2501, 2503)).toEqual({ firstPage: 100, lastPage: 101 });
});

describe('contiguous pages', () => {
  test('end at a page that has not loaded', () => {
    const pages = [createPage(1, 25), createPage(2, null, false), createPage(3, 75)];
    expect(selectPageNumbers(pages, 3)).toEqual([3]);
  });

  test('end after an incomplete page that is being refetched', () => {
    const pages = [createPage(1, 25), createPage(2, 43, false), createPage(3, 52)];
    expect(selectPageNumbers(pages, 1)).toEqual([1, 2]);
  });

  test('continue past a page whose last post Ravelry omits', () => {
    expect(selectPageNumbers([createPage(1, 24), createPage(2, 50)], 1)).toEqual([1, 2]);
  });
});

test.each([
  ['follows the last post', [{ number: 43 }], 44, [43, 44]],
  ['starts a page', undefined, 51, [51]],
  ['is already there', [{ number: 44 }], 44, undefined],
  ['would leave a gap', [{ number: 43 }], 45, undefined],
])('appendPost for a post that %s', (_title, posts, number, expected) => {
  expect(appendPost(posts, { number })?.map((post) => post.number)).toEqual(expected);
});

test.each([
  ['no text', '', false],
  ['only whitespace', ' \r\n\t\u00a0\u3000', false],
  ['20,000 emoji', '🧦'.repeat(20_000), true],
  ['20,001 letters', 'a'.repeat(20_001), false],
])('validity of a reply with %s', (_title, text, expected) => {
  expect(replySchema.safeParse({ text }).success).toBe(expected);
});

test('a support address is trimmed', () => {
  const actual = supportSchema.parse({ message: 'Hi', email: ' Wren@Example.com ' });
  expect(actual.email).toBe('Wren@Example.com');
});
