import { createPatternSummary } from '../../test/fixtures/catalog';
import { createQueueEntry, createSavedPdf } from '../../test/fixtures/library';
import {
  belongsToOrigin,
  formatFileName,
  formatFileSize,
  getFileLabel,
  parsePageNumber,
} from './pdfs';
import { getShortfall, moveEntry } from './queue';
import { INITIAL_POSITION, mergePositions, selectPdfToResume } from './readingPositions';

const createPosition = (updatedAt: number, pageNumber = 1) => ({
  ...INITIAL_POSITION,
  pageNumber,
  updatedAt,
});

describe('PDFs', () => {
  test.each([
    ['lantern_scarf_Charts.pdf', 'Charts'],
    ['Lantern Scarf - Deutsch.pdf', 'Deutsch'],
    ['lantern_scarf.pdf', ''],
    ['lantern_scarfs.pdf', 'Lantern scarfs'],
  ])('labels %s of Lantern Scarf as "%s"', (fileName, expected) => {
    expect(getFileLabel(createSavedPdf({ fileName }))).toBe(expected);
  });

  test.each([
    [0, '0 KB'],
    [1, '1 KB'],
    [640_000, '640 KB'],
    [999_999, '1 MB'],
    [2_440_000, '2.4 MB'],
    [104_857_600, '105 MB'],
    [999_900_000, '1 GB'],
  ])('formats %d bytes as %s', (sizeBytes, expected) => {
    expect(formatFileSize(sizeBytes)).toBe(expected);
  });

  test.each([
    ['night_ferry_Charts.pdf', 'Night ferry Charts'],
    ['帽子 v1.2.PDF', '帽子 v1.2'],
    ['.pdf', 'PDF'],
  ])('labels the file %s as %s', (fileName, expected) => {
    expect(formatFileName(fileName)).toBe(expected);
  });

  test.each([
    [' 3 ', 3],
    ['１２', 12],
    ['١٢', 12],
    ['0', null],
    ['13', null],
    ['1.5', null],
    ['', null],
  ])('parses %j as page %j of 12', (text, expected) => {
    expect(parsePageNumber(text, 12)).toBe(expected);
  });

  test('an attached PDF belongs only to its project', () => {
    const pdf = createSavedPdf({ patternIds: [], projectId: 5 });
    const origins = [{ projectId: 5 }, { projectId: 6, patternId: 1 }, { patternId: 1 }];

    expect(origins.map((origin) => belongsToOrigin(pdf, origin))).toEqual([true, false, false]);
  });
});

describe('reading positions', () => {
  const pdfs = [createSavedPdf({ id: 'text' }), createSavedPdf({ id: 'charts' })];

  test('resumes the file last read in the same project', () => {
    const positions = {
      '5/text': createPosition(1),
      '5/charts': createPosition(2),
      '6/text': createPosition(3),
    };

    expect(selectPdfToResume(pdfs, positions, 5)?.id).toBe('charts');
  });

  test('resumes none of several unread files', () => {
    expect(selectPdfToResume(pdfs, {}, 5)).toBeNull();
  });

  test('a restore keeps the newer position of each file', () => {
    const current = { text: createPosition(5, 2), charts: createPosition(1, 2) };
    const restored = { text: createPosition(4, 9), charts: createPosition(3, 9) };
    const expected = { text: current.text, charts: restored.charts };

    expect(mergePositions(current, restored)).toEqual(expected);
  });
});

describe('queue', () => {
  test.each([
    [1, [2, 1, 3]],
    [2, [1, 2, 3]],
    [3, [1, 3, 2]],
  ])('moves an entry to position %d', (position, expected) => {
    const entries = [1, 2, 3].map((id) => createQueueEntry({ id }));

    expect(moveEntry(entries, 2, position).map(({ id }) => id)).toEqual(expected);
  });

  test.each([
    [{}, 500, null],
    [{}, 380, { reason: 'notEnoughYarn', missingYards: 120 }],
    [{}, null, { reason: 'noMatchingYarn' }],
    [{ minYards: null }, 900, { reason: 'unknownYardage' }],
    [{ weight: null }, null, { reason: 'unknownWeight' }],
  ])(
    'a 500 yd pattern with %j and a stash of %j has the shortfall %j',
    (changes, yards, expected) => {
      expect(getShortfall(createPatternSummary(changes), yards)).toEqual(expected);
    },
  );
});
