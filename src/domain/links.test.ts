import fc from 'fast-check';

import { findLink, findRavelryUrl, getOpenableTarget, parseLink } from './links';

const SEED = { seed: 20270110, numRuns: 500 };
const PATTERN_URL = 'https://www.ravelry.com/patterns/library/night-ferry';
const PATTERN_TARGET = { kind: 'pattern', permalink: 'night-ferry' };

const LINK_FORMS = [
  ['/patterns/library/night-ferry', PATTERN_TARGET],
  ['/patterns/library/1898-cap-2', { kind: 'pattern', permalink: '1898-cap-2' }],
  ['/yarns/library/fellside-dk', { kind: 'yarn', permalink: 'fellside-dk' }],
  ['/projects/Wren_7/socks', { kind: 'project', username: 'Wren_7', permalink: 'socks' }],
  ['/people/wren/stash/brook', { kind: 'stash', username: 'wren', permalink: 'brook' }],
  ['/discuss/techniques/4021', { kind: 'topic', topicId: 4021 }],
  ['/discuss/techniques/4021/26-50', { kind: 'topic', topicId: 4021, postNumber: 26 }],
  ['/discuss/techniques/topics/4021', { kind: 'topic', topicId: 4021 }],
];

describe('parseLink', () => {
  test.each([
    ...LINK_FORMS,
    ['/discuss/techniques/4021/26-50#31', { kind: 'topic', topicId: 4021, postNumber: 31 }],
    ['/discuss/techniques/topics/4021#7', { kind: 'topic', topicId: 4021, postNumber: 7 }],
    ['/patterns/library/caf%C3%A9', { kind: 'pattern', permalink: 'café' }],
  ])('reads the target of %s', (path, expected) => {
    expect(parseLink(`https://www.ravelry.com${path}`).target).toEqual(expected);
  });

  test.each([
    ['https://ravel.me/night-ferry', { kind: 'short', code: 'night-ferry' }],
    ['RAVEL.ME/wren/ws/', { kind: 'short', username: 'wren', code: 'ws' }],
    ['woolwren://ravel.me/night-ferry', { kind: 'short', code: 'night-ferry' }],
  ])('reads the short link %s', (url, expected) => {
    expect(parseLink(url).target).toEqual(expected);
  });

  test('gives an app link the URL of its web page', () => {
    expect(parseLink('woolwren://patterns/library/night-ferry').url).toBe(PATTERN_URL);
  });

  test.each([
    '',
    '/patterns/search#query=hat',
    '/patterns/library',
    '/patterns/library/night-ferry/comments',
    '/patterns/library/..',
    '/patterns/library/a%2Fb',
    '/patterns/library/%E0%A4',
    '/projects/wren',
    '/discuss/techniques/topics',
    '/discuss/techniques/0',
  ])('leaves the Ravelry page "%s" to the browser', (path) => {
    const url = `https://www.ravelry.com${path}`;
    expect(parseLink(url)).toEqual({ url, isRavelry: true, target: null });
  });

  test.each([
    'https://ravelry.com.shop.example',
    'ravelry.com.shop.example',
    'https://notravelry.com',
    'https://r\u0430velry.com',
    'https://ravelry.com@shop.example',
    'https://shop.example\\@ravelry.com',
    'https://shop.example/ravelry.com',
    'https://shop.example?next=https://ravelry.com',
  ])('treats the look-alike %s as an outside link', (origin) => {
    const actual = findLink(`${origin}/patterns/library/night-ferry`);
    expect(actual).toMatchObject({ isRavelry: false, target: null });
  });

  test.each([
    'javascript:alert(1)',
    'mailto:wren@example.com',
    'tel:5550100',
    'file:///notes.txt',
    'ftp://ravelry.com/patterns/library/night-ferry',
    'intent://ravelry.com/patterns/library/night-ferry',
    'woolwren://auth?code=1',
    '',
  ])('refuses "%s"', (url) => {
    expect(parseLink(url)).toBeNull();
  });
});

describe('findLink', () => {
  test('prefers a link that has a screen', () => {
    expect(findLink(`From https://shop.example/wool for ${PATTERN_URL}`).url).toBe(PATTERN_URL);
  });

  test.each([
    `[${PATTERN_URL}](${PATTERN_URL})`,
    `${PATTERN_URL}—so cozy`,
    `${PATTERN_URL}’s chart is wrong`,
  ])('ends the URL at the adjoining text in %s', (text) => {
    expect(findLink(text).url).toBe(PATTERN_URL);
  });

  test('keeps a closing parenthesis that belongs to the URL', () => {
    const expected = 'https://wiki.example/Gauge_(knitting)';
    expect(findLink(`See ${expected}.`).url).toBe(expected);
  });

  test('finds no link in prose', () => {
    expect(findLink('Knit 1/2 of it.Then purl and/or slip')).toBeNull();
  });
});

test('an outside link pasted into search is not opened', () => {
  expect(findRavelryUrl('https://shop.example/wool')).toBeNull();
});

describe('getOpenableTarget', () => {
  const link = parseLink('ravelry.com/people/Wren/stash/brook');

  test('opens the member’s own stash entry whatever the letter case', () => {
    expect(getOpenableTarget(link, 'wren')).toBe(link.target);
  });

  test('has no target for another member’s stash entry', () => {
    expect(getOpenableTarget(link, 'finch')).toBeNull();
  });
});

describe('properties', () => {
  const siteOrigin = fc
    .tuple(
      fc.constantFrom('https://', 'http://', 'woolwren://', ''),
      fc.constantFrom('www.ravelry.com', 'ravelry.com'),
    )
    .map((parts) => parts.join(''));
  const urlLikeText = fc
    .array(
      fc.oneof(
        fc.constantFrom('https://', 'woolwren://', 'javascript:', 'ravelry.com', 'ravel.me'),
        fc.constantFrom('/patterns/library/', '/projects/', '/discuss/', 'shop.example'),
        fc.constantFrom(...'/\\@.:?#% 1a'),
        fc.string({ unit: 'binary', maxLength: 3 }),
      ),
      { maxLength: 8 },
    )
    .map((parts) => parts.join(''));

  test('scheme, host case, trailing slash, query, fragment and prose leave the target the same', () => {
    const property = fc.property(
      fc.constantFrom(...LINK_FORMS),
      fc.mixedCase(fc.oneof(siteOrigin, fc.constant('woolwren:/'))),
      fc.constantFrom('', '/'),
      fc.constantFrom('', '?set=&utm_source=a/b'),
      fc.constantFrom('', '#notes'),
      fc.constantFrom('', 'Look: ', '(', '<', '[hat](https://shop.example) “', '編み物、', 'a\r\n'),
      fc.constantFrom('', '.', ').', '>', '!\r\nThanks', '”', '🧶', '。いい'),
      ([path, expected], origin, slash, query, fragment, before, after) => {
        const actual = findLink(before + origin + path + slash + query + fragment + after);
        expect(actual?.target).toEqual(expected);
      },
    );
    fc.assert(property, SEED);
  });

  test('any text gives no link, or a web URL that parses to the same link', () => {
    const property = fc.property(urlLikeText, (text) => {
      const actual = findLink(text);
      fc.pre(actual !== null);
      expect(actual.url).toMatch(/^https?:\/\//);
      expect(parseLink(actual.url)).toEqual(actual);
    });
    fc.assert(property, SEED);
  });

  test('a link counts as Ravelry’s only if a standard URL parser finds a Ravelry host', () => {
    const property = fc.property(siteOrigin, urlLikeText, (origin, suffix) => {
      const link = parseLink(origin + suffix);
      fc.pre(link?.isRavelry === true);
      expect(new URL(link.url).hostname).toMatch(/^(www\.)?ravelry\.com$/);
    });
    fc.assert(property, SEED);
  });
});
