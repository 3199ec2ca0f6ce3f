import fc from 'fast-check';

import { appendQuote, applyFormat } from './formatting';

/** `marked` and the result show the selection between « and ». */
function formatMarkedText(marked, format) {
  const selection = { start: marked.indexOf('«'), end: marked.indexOf('»') - 1 };
  const edited = applyFormat({ text: marked.replace(/[«»]/g, ''), selection }, format);
  const { start, end } = edited.selection;
  return `${edited.text.slice(0, start)}«${edited.text.slice(start, end)}»${edited.text.slice(end)}`;
}

test.each([
  ['bold', 'so «soft»', 'so **«soft»**'],
  ['bold', 'so «»', 'so **«»**'],
  ['bold', 'so« soft »yarn', 'so **«soft»** yarn'],
  ['bold', '**«soft»**', '«soft»'],
  ['bold', '«one\n\ntwo»', '**«one**\n\n**two»**'],
  ['italic', '«靴下🧦»', '*«靴下🧦»*'],
  ['italic', '**«soft»**', '***«soft»***'],
  ['italic', '***«soft»***', '**«soft»**'],
  ['link', 'see «this»', 'see [this](«https://»)'],
  ['link', '«https://example.com/a»', '[«link»](https://example.com/a)'],
  ['quote', 'one\ntw«»o', 'one\n> two«»'],
  ['quote', '> on«»e', 'one«»'],
  ['list', 'o«ne\ntw»o\nthree', '- one\n- two«»\nthree'],
  ['list', '«»', '- «»'],
])('%s turns %j into %j', (format, marked, expected) => {
  expect(formatMarkedText(marked, format)).toBe(expected);
});

test('no format loses a letter, whatever the selection', () => {
  const formats = fc.constantFrom('bold', 'italic', 'link', 'quote', 'list');
  const texts = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '\n', '*', '>', '-') });
  const getLetters = (text) => text.replace(/[^ab]/g, '');
  fc.assert(
    fc.property(texts, fc.nat(15), fc.nat(15), formats, (text, start, end, format) => {
      const actual = applyFormat({ text, selection: { start, end } }, format).text;
      expect(getLetters(actual)).toBe(getLetters(text));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a quote follows the existing text and marks every line', () => {
  expect(appendQuote('Hi ', 'one\r\n\r\ntwo')).toBe('Hi\n\n> one\n>\n> two\n\n');
});
