import fc from 'fast-check';

import { parseMarkdown } from './parseMarkdown';

function getSpans(source) {
  return parseMarkdown(source).flatMap((block) => block.spans ?? []);
}

function getText(source) {
  return parseMarkdown(source)
    .map((block) => block.spans.map((span) => span.text).join(''))
    .join('\n\n');
}

function createParagraph(text) {
  return { type: 'paragraph', spans: [{ text }] };
}

describe('formats', () => {
  test.each([
    ['**soft**', { isBold: true }],
    ['**soft **', { isBold: true }],
    ['*soft*', { isItalic: true }],
    ['_soft_', { isItalic: true }],
    ['***soft***', { isBold: true, isItalic: true }],
    ['~~soft~~', { isStruck: true }],
    ['`soft`', { isCode: true }],
    ['<B>soft</B>', { isBold: true }],
    ['<i>soft', { isItalic: true }],
    ['<u>soft</u>', { isUnderlined: true }],
    ['<center>**soft**</center>', { isBold: true }],
    ['    **soft**', { isBold: true }],
  ])('%j is formatted as %j', (source, format) => {
    expect(getSpans(source)).toEqual([{ text: 'soft', ...format }]);
  });

  test('a bold label may touch the following word', () => {
    expect(getSpans('**Yarn:**DK')).toEqual([{ text: 'Yarn:', isBold: true }, { text: 'DK' }]);
  });

  test('a row label stays bold beside repeat markers', () => {
    const actual = getSpans('**Row 1:** *k2, p2*; rep from * to *');
    const expected = [{ text: 'Row 1:', isBold: true }, { text: ' *k2, p2*; rep from * to *' }];
    expect(actual).toEqual(expected);
  });
});

describe('text', () => {
  test.each([
    '*k2, p2; rep from *',
    '*k2, p2* 5 times',
    '*Knit one, purl one*; repeat from * to end',
    '* k1, yo; rep from * across',
    '**k1, *p2, k2*, p1**; rep from ** to **',
    '*2 dc in next st, ch 1* around',
    '2*3*4 stitches',
    'Cast on 80 [88][96]',
    '(~200 yd) or (~300 yd)',
    'Chest 90:100:110 cm',
    'I <3 this <grin>',
    'gauge < 20 & > 18',
    ':not_an_emoji:',
    '#1 favorite',
    '編み物 и вязание',
  ])('%j loses no characters', (source) => {
    expect(getText(source)).toBe(source);
  });

  test.each([
    ['emoji codes', 'Done :tada::+1:', 'Done 🎉👍'],
    ['entities', '4&frac12;&quot; &amp; caf&eacute; &#8211;', '4½" & café –'],
    ['CRLF line ends', 'one\r\ntwo\r\n\r\nthree', 'one\ntwo\n\nthree'],
    ['reference links without a definition', '[Gloss DK][3] (wool)', 'Gloss DK (wool)'],
    ['HTML line breaks', 'one<br>two', 'one\ntwo'],
    ['escaped asterisks', '\\*k2, p2; rep from *', '*k2, p2; rep from *'],
  ])('decodes %s', (_, source, expected) => {
    expect(getText(source)).toBe(expected);
  });

  test.each([
    '<script>alert(1)</script>Hi',
    '<style>p { color: red }</style>Hi',
    '<iframe src="https://example.com">x</iframe>Hi',
    '<!-- note -->Hi',
    '<font color="red" onclick="run()">Hi</font>',
  ])('%j shows only its prose', (source) => {
    expect(getText(source)).toBe('Hi');
  });
});

describe('links', () => {
  test.each([
    ['[hat](https://example.com/hat)', 'https://example.com/hat'],
    ['[hat][1]\r\n\r\n  [1]: https://example.com/hat', 'https://example.com/hat'],
    ['[hat](/patterns/library/hat)', 'https://www.ravelry.com/patterns/library/hat'],
    ['[hat](www.example.com/hat)', 'https://www.example.com/hat'],
    ['<a href="https://example.com/?a=1&amp;b=2">hat</a>', 'https://example.com/?a=1&b=2'],
    ['https://example.com/a_b_c', 'https://example.com/a_b_c'],
  ])('%j links to %s', (source, expected) => {
    expect(getSpans(source).map((span) => span.linkUrl)).toEqual([expected]);
  });

  test.each(['[hat](javascript:run())', '<a href="file:///hat">hat</a>', '<a>hat</a>'])(
    '%j is plain text',
    (source) => {
      expect(getSpans(source)).toEqual([{ text: 'hat' }]);
    },
  );
});

describe('blocks', () => {
  test.each([
    '![Sock](/images/1.jpg)',
    '![Sock][1]\n\n[1]: /images/1.jpg',
    '<img src="/images/1.jpg" alt="Sock">',
  ])('%j is an image on Ravelry', (source) => {
    const expected = [
      { type: 'image', url: 'https://www.ravelry.com/images/1.jpg', description: 'Sock' },
    ];
    expect(parseMarkdown(source)).toEqual(expected);
  });

  test('a site-relative image is resolved against imageBaseUrl', () => {
    const [actual] = parseMarkdown('![](/images/1.jpg)', 'https://ravelry.test/discuss/socks/1');
    expect(actual.url).toBe('https://ravelry.test/images/1.jpg');
  });

  test('an image within text splits the paragraph', () => {
    const actual = parseMarkdown('Before ![](/1.jpg) after').map((block) => block.type);
    expect(actual).toEqual(['paragraph', 'image', 'paragraph']);
  });

  test('quotes nest', () => {
    const expected = [
      { type: 'quote', blocks: [{ type: 'quote', blocks: [createParagraph('Hi')] }] },
    ];
    expect(parseMarkdown('> > Hi')).toEqual(expected);
  });

  test.each([
    ['- a\n- b', ['•', '•']],
    ['7. a\n8. b', ['7.', '8.']],
    ['<ol>\n<li>a</li>\n<li>b</li>\n</ol>', ['1.', '2.']],
  ])('%j is a list with the markers %j', (source, [firstMarker, secondMarker]) => {
    const items = [
      { marker: firstMarker, blocks: [createParagraph('a')] },
      { marker: secondMarker, blocks: [createParagraph('b')] },
    ];
    expect(parseMarkdown(source)).toEqual([{ type: 'list', items }]);
  });

  test('a heading needs no space after its marker', () => {
    expect(parseMarkdown('##Sizes')).toEqual([{ type: 'heading', spans: [{ text: 'Sizes' }] }]);
  });

  test('a table keeps its cells', () => {
    const [table] = parseMarkdown('| Size | Yards |\n|---|---|\n| S | 200 |');
    expect(table.rows[1]).toEqual([[createParagraph('S')], [createParagraph('200')]]);
  });

  test('text survives extreme nesting', () => {
    expect(JSON.stringify(parseMarkdown(`${'<b>'.repeat(6000)}Hi`))).toContain('Hi');
  });

  test('any mix of markup yields only web URLs', () => {
    const fragment = fc.constantFrom(
      '[a](',
      '![a](',
      ')',
      '<a href="',
      '<img src="',
      '">',
      'javascript:',
      'data:',
      '/a',
      ' ',
      '\n',
      '*',
    );
    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        expect(JSON.stringify(parseMarkdown(fragments.join('')))).not.toMatch(
          /"(url|linkUrl)":"(?!https?:)/,
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
