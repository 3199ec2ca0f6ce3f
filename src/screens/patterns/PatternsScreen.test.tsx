import { NO_RESPONSE, renderApp } from '../../../test/app';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createPatternDetail,
  createPatternPage,
  createPatternSummary,
  createStashDetail,
  createStashEntry,
} from '../../../test/fixtures/catalog';

const SCARF = createPatternSummary();
const BEANIE = createPatternSummary({ id: 2, name: 'Ember Beanie', category: 'Hat' });
const STASH_ENTRY = createStashEntry();
const DK_OPTION = { value: 'dk', label: 'DK' };
const FILTER_GROUPS = [
  {
    key: 'category',
    label: 'Category',
    featured: [{ value: 'hat', label: 'Hats' }],
    options: [{ value: 'hat', label: 'Hat', children: [{ value: 'beret', label: 'Beret' }] }],
  },
  { key: 'weight', label: 'Yarn weight', featured: [DK_OPTION], options: [DK_OPTION] },
];

async function renderPatterns(api = {}) {
  const app = await renderApp({
    api: {
      'GET /patterns': createPatternPage([SCARF]),
      'GET /patterns/filters': { groups: FILTER_GROUPS },
      'GET /stash': { items: [STASH_ENTRY] },
      'GET /stash/details': { items: [createStashDetail(STASH_ENTRY)] },
      ...api,
    },
  });
  await screen.findByRole('button', { name: /^Lantern Scarf/ });
  return app;
}

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

function getSearchBox() {
  return screen.getByLabelText('Search patterns');
}

async function submitSearch(text) {
  fireEvent.changeText(getSearchBox(), text);
  await act(async () => fireEvent(getSearchBox(), 'submitEditing'));
}

async function expectLastSearch(app, expected) {
  await waitFor(() => {
    const actual = Object.fromEntries(app.api.getCalls('GET /patterns').at(-1).query);
    expect(actual).toEqual(expected);
  });
}

function getHandleNames() {
  return screen.getAllByLabelText(/^Move /).map(({ props }) => props.accessibilityLabel);
}

describe('results', () => {
  test('a row names the craft, category, weight, price and stash fit', async () => {
    await renderPatterns();
    const name = 'Lantern Scarf, by North Loft, Knitting · Scarf · DK, Free, In your stash';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('a row has no stash badge for yarn that a project uses', async () => {
    const detail = createStashDetail(STASH_ENTRY, { availableYards: 100, isAllocated: true });
    const app = await renderPatterns({ 'GET /stash/details': { items: [detail] } });

    await waitFor(() => expect(app.api.getCalls('GET /stash/details')).toHaveLength(1));

    await waitFor(() => expect(screen.queryByText('In your stash')).toBeNull());
  });

  test('keystrokes in quick succession cause one search', async () => {
    const app = await renderPatterns();

    for (const text of ['h', 'ha', 'hat ']) fireEvent.changeText(getSearchBox(), text);

    await expectLastSearch(app, { query: 'hat' });
    expect(app.api.getCalls('GET /patterns')).toHaveLength(2);
  });

  test('a slow earlier response does not replace a newer one', async () => {
    const app = await renderPatterns();
    let resolveSlowSearch;
    app.api.once('GET /patterns', new Promise((resolve) => (resolveSlowSearch = resolve)));
    await submitSearch('scarf');
    await expectLastSearch(app, { query: 'scarf' });
    app.api.on('GET /patterns', createPatternPage([BEANIE]));
    await submitSearch('hat');
    await screen.findByText('Ember Beanie');

    await act(async () => resolveSlowSearch(createPatternPage([SCARF])));

    expect(screen.queryByText('Lantern Scarf')).toBeNull();
  });

  test('a pattern that two pages contain is listed once', async () => {
    await renderPatterns({
      'GET /patterns': ({ query }) =>
        query.has('cursor') ? createPatternPage([SCARF, BEANIE]) : createPatternPage([SCARF], '2'),
    });

    await screen.findByText('Ember Beanie');

    expect(screen.getAllByText('Lantern Scarf')).toHaveLength(1);
  });

  test('the details of visible rows are prefetched', async () => {
    const app = await renderPatterns({ 'GET /patterns/{patternId}': createPatternDetail() });
    await waitFor(() => expect(app.api.getCalls('GET /patterns/{patternId}')).toHaveLength(1));
  });

  test('a query over the length limit is refused with a message', async () => {
    await renderPatterns();
    await submitSearch('a'.repeat(201));
    expect(screen.getByText('That search is too long.')).toBeOnTheScreen();
  });

  test('the grid layout is kept after a restart', async () => {
    const app = await renderPatterns();
    await press('Show as grid');
    await app.restart();
    expect(screen.getByRole('button', { name: 'Show as list' })).toBeOnTheScreen();
  });

  test('a sort option is sent with the search', async () => {
    const app = await renderPatterns();
    await press('Sort');
    await press('Newest', 'radio');
    await expectLastSearch(app, { sort: 'newest' });
  });

  test('a recent search is offered in the empty, focused search box', async () => {
    await renderPatterns();
    await submitSearch('lace hat');
    await press('Clear search');
    fireEvent(getSearchBox(), 'focus');

    await press('lace hat');

    expect(getSearchBox()).toHaveDisplayValue('lace hat');
  });

  test('an open sheet does not cover the screen of an incoming link', async () => {
    const app = await renderPatterns({ 'GET /links/permalink': NO_RESPONSE });
    await press('Sort');

    await act(async () => app.services.incomingLinks.push('ravelry.com/patterns/library/scarf'));

    expect(screen.queryByText('Sort by', { includeHiddenElements: true })).toBeNull();
  });

  test('a pasted Ravelry link is opened instead of searched', async () => {
    const app = await renderPatterns();
    const expected = 'https://www.ravelry.com/groups';

    await act(async () => fireEvent.changeText(getSearchBox(), `Look: ${expected}`));

    await waitFor(() => expect(app.services.browser.openUrl).toHaveBeenCalledWith(expected));
  });
});

describe('filters', () => {
  test('"Show results" applies the selected chips', async () => {
    const app = await renderPatterns();
    await press('Filters');
    await press('Hats', 'checkbox');
    await press('DK', 'checkbox');
    await press('Show results');
    await expectLastSearch(app, { category: 'hat', weight: 'dk' });
  });

  test('closing the sheet discards its selection', async () => {
    await renderPatterns();
    await press('Filters');
    await press('DK', 'checkbox');
    await press('Close');
    expect(screen.queryByRole('button', { name: 'Remove DK' })).toBeNull();
  });

  test('a subcategory is selected in the category tree', async () => {
    const app = await renderPatterns();
    await press('Category');
    await press('Expand Hat');
    await press('Beret', 'checkbox');
    await press('Show results');
    await expectLastSearch(app, { category: 'beret' });
  });

  test('a move from the menu reorders the chip row after a restart', async () => {
    const app = await renderPatterns();
    await press('Filters');
    await press('Move Yarn weight');
    await press('Move up');

    await app.restart();

    const chips = await screen.findAllByText(/^(Category|Yarn weight)$/);
    expect(chips.map(({ props }) => props.children)).toEqual(['Yarn weight', 'Category']);
  });

  test('"Reset order" restores the default order', async () => {
    await renderPatterns();
    await press('Filters');
    await press('Move Category');
    await press('Move down');
    expect(getHandleNames()).toEqual(['Move Yarn weight', 'Move Category']);

    await press('Reset order');

    expect(getHandleNames()).toEqual(['Move Category', 'Move Yarn weight']);
  });

  test('"Fits my stash" searches with the yardage limit of each weight', async () => {
    const app = await renderPatterns();
    await press('Fits my stash', 'checkbox');
    await expectLastSearch(app, { yardage: 'dk:600' });
  });

  test('"Fits my stash" with an empty stash explains itself', async () => {
    await renderPatterns({ 'GET /stash': { items: [] } });
    await press('Fits my stash', 'checkbox');
    expect(await screen.findByText('Nothing in your stash to match yet.')).toBeOnTheScreen();
  });

  test('"In my library" is sent with the search', async () => {
    const app = await renderPatterns();
    await press('In my library', 'checkbox');
    await expectLastSearch(app, { inLibrary: 'true' });
  });

  test('"Clear filters" on an empty result restores the rows', async () => {
    const app = await renderPatterns();
    app.api.once('GET /patterns', createPatternPage([]));
    await press('In my library', 'checkbox');
    await screen.findByText('No patterns match; remove a filter.');

    await press('Clear filters');

    expect(await screen.findByText('Lantern Scarf')).toBeOnTheScreen();
  });
});
