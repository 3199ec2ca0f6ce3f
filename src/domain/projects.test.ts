import { createProject } from '../../test/fixtures/projects';
import {
  createCastOnValues,
  createProjectFormSchema,
  getChanges,
  getPatternValues,
  getStatusValues,
  toFormValues,
} from './projectForm';
import { mergeProjectPhotos } from './projectPhotos';
import { getProjectName, selectProjects } from './projects';

const TODAY = '2027-01-10';

describe('selectProjects', () => {
  const projects = [
    createProject({ id: 1, name: 'Hat 10', status: 'finished', updatedAt: '2026-12-01T00:00:00Z' }),
    createProject({ id: 2, name: 'hat 2', status: 'hibernating', progress: 5 }),
    createProject({ id: 3, name: 'Café shawl', patternName: 'Dusk', startedAt: undefined }),
  ];
  const selectIds = (options) =>
    selectProjects(projects, { searchText: '', status: null, sort: 'active', ...options }).map(
      ({ id }) => id,
    );

  it.each([
    ['active', [3, 2, 1]],
    ['updated', [1, 2, 3]],
    ['started', [1, 2, 3]],
    ['progress', [1, 3, 2]],
    ['name', [3, 2, 1]],
  ])('sorts by %s', (sort, expected) => {
    expect(selectIds({ sort })).toEqual(expected);
  });

  it('searches the name and the pattern, ignoring case, accents and spacing', () => {
    expect(selectIds({ searchText: '  DUSK  cafe ' })).toEqual([3]);
  });

  it('filters by status', () => {
    expect(selectIds({ status: 'finished' })).toEqual([1]);
  });
});

it('names an unnamed project after its pattern', () => {
  expect(getProjectName({ name: '', patternName: 'Dusk' })).toBe('Dusk');
});

describe('form rules', () => {
  const validValues = { ...createCastOnValues(TODAY), name: 'Hat' };
  const findInvalidFields = (base, values) =>
    createProjectFormSchema(base)
      .safeParse(values)
      .error?.issues.map(({ path }) => path[0]) ?? [];

  it.each([
    ['100 emoji as the name', { name: '🧶'.repeat(100) }],
    ['10,000 characters of notes with CRLF', { notes: `${'🧶'.repeat(9_999)}\r\n` }],
    ['progress with spaces and a percent sign', { progress: ' 100 % ' }],
    ['full-width digits', { progress: '４２' }],
    ['Arabic-Indic digits', { progress: '٤٢' }],
    ['completion on the start date', { completedAt: TODAY }],
  ])('accepts %s', (_title, values) => {
    expect(findInvalidFields(null, { ...validValues, ...values })).toEqual([]);
  });

  it.each([
    ['a blank name', { name: ' \t' }],
    ['101 emoji as the name', { name: '🧶'.repeat(101) }],
    ['10,001 characters of notes', { notes: 'x'.repeat(10_001) }],
    ['progress above 100', { progress: '101' }],
    ['negative progress', { progress: '-1' }],
    ['fractional progress', { progress: '1.5' }],
    ['completion before the start', { completedAt: '2027-01-09' }],
  ])('refuses %s', (_title, values) => {
    expect(findInvalidFields(null, { ...validValues, ...values })).toEqual(Object.keys(values));
  });

  describe('with values from the website', () => {
    const base = toFormValues(
      createProject({ name: '', craft: 'other', startedAt: '2025-03', notes: 'x'.repeat(10_001) }),
    );

    it('accepts an edit of another field', () => {
      expect(findInvalidFields(base, { ...base, progress: '70' })).toEqual([]);
    });

    it('reports only that field as changed', () => {
      expect(getChanges(base, { ...base, progress: '70' })).toEqual({ progress: 70 });
    });

    it('accepts any day of a month-only start date as the completion', () => {
      expect(findInvalidFields(base, { ...base, completedAt: '2025-03-01' })).toEqual([]);
    });
  });
});

describe('getStatusValues', () => {
  const base = toFormValues(createProject());

  it('sets an empty completion date to today', () => {
    expect(getStatusValues('finished', base, base, TODAY).completedAt).toBe(TODAY);
  });

  it('keeps an existing completion date', () => {
    const actual = getStatusValues('finished', base, { ...base, completedAt: '2026-12' }, TODAY);

    expect(actual.completedAt).toBe('2026-12');
  });

  it('restores the progress and date when Finished is undone', () => {
    const finished = { ...base, ...getStatusValues('finished', base, base, TODAY) };

    expect({ ...finished, ...getStatusValues('in_progress', base, finished, TODAY) }).toEqual(base);
  });
});

describe('getPatternValues', () => {
  const pattern = { patternId: 7, patternName: 'Dusk', craft: 'crochet' };

  it('replaces a name that came from the previous pattern', () => {
    const values = createCastOnValues(TODAY, { patternId: 1, patternName: 'Dawn' });

    expect(getPatternValues(pattern, values, true).name).toBe('Dusk');
  });

  it('keeps a typed name', () => {
    const values = { ...createCastOnValues(TODAY), name: 'For Mum' };

    expect(getPatternValues(pattern, values, true).name).toBe('For Mum');
  });
});

describe('mergeProjectPhotos', () => {
  const localPhoto = { id: 'a', projectId: 1, url: 'local', thumbUrl: 'local', state: 'uploading' };
  const listUrls = (serverPhotos, localPhotos) =>
    mergeProjectPhotos({ id: 1, photos: serverPhotos }, localPhotos).map(({ url }) => url);

  it('shows only the local copy until the server reports the photo as done', () => {
    expect(listUrls([{ id: 'a', url: 'remote', state: 'processing' }], [localPhoto])).toEqual([
      'local',
    ]);
  });

  it('shows only the server’s copy once it is done', () => {
    expect(listUrls([{ id: 'a', url: 'remote', state: 'done' }], [localPhoto])).toEqual(['remote']);
  });

  it('omits another project’s upload', () => {
    expect(listUrls([], [{ ...localPhoto, projectId: 2 }])).toEqual([]);
  });
});
