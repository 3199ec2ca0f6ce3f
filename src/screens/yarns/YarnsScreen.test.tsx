import { NO_RESPONSE, renderApp } from '../../../test/app';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  createPatternPage,
  createPatternSummary,
  createStashDetail,
  createStashEntry,
  DK,
  WORSTED,
} from '../../../test/fixtures/catalog';

const YARNS_TAB = ['Tabs', { screen: 'Yarns' }];
const merino = createStashEntry();
const tweed = createStashEntry({ id: 2, name: 'Tweed', weight: WORSTED, totalYards: 400 });
const handspun = createStashEntry({ id: 3, name: 'Handspun', skeins: null, totalYards: null });
const yarn = {
  id: 5,
  name: 'Fellside DK',
  companyName: 'Cairn Mill',
  weight: DK,
  yardsPerSkein: 123,
  gramsPerSkein: 50,
  rating: null,
  isDiscontinued: false,
  thumbUrl: null,
};
const api = {
  'GET /stash': { items: [merino, tweed, handspun] },
  'GET /patterns': { ...createPatternPage([createPatternSummary()]), total: null },
  'GET /yarns': { items: [yarn], total: 1, nextCursor: null },
  'GET /yarns/filters': { groups: [] },
  'GET /yarns/companies': { items: [{ value: 'cairn-mill', label: 'Cairn Mill', yarnCount: 3 }] },
};

const press = async (app, role, name) => app.user.press(await screen.findByRole(role, { name }));
const listIdeaSearches = (app) =>
  app.api
    .getCalls('GET /patterns')
    .map(({ query }) => query)
    .filter((query) => query.has('yardage'))
    .map((query) => decodeURIComponent(query.toString()));

function renderStashIdeas(entry, detailOverrides) {
  return renderApp({
    route: ['PatternIdeas', { stashEntryId: entry.id }],
    api: { ...api, 'GET /stash/{stashEntryId}': createStashDetail(entry, detailOverrides) },
  });
}

describe('stash', () => {
  test('an unknown quantity is shown as unknown', async () => {
    await renderApp({ route: YARNS_TAB, api });

    const name = 'Handspun, Sea Glass, DK, yardage unknown';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('a weight chip narrows the totals', async () => {
    const app = await renderApp({ route: YARNS_TAB, api });

    await press(app, 'radio', 'DK');

    expect(
      screen.getByText('2 yarns · up to 600 yd available · 1 without yardage'),
    ).toBeOnTheScreen();
  });

  test('thumbnails are stored on disk for use offline', async () => {
    const thumbUrl = 'https://images.test/merino.jpg';
    await renderApp({
      route: YARNS_TAB,
      api: { 'GET /stash': { items: [{ ...merino, thumbUrl }] } },
    });

    await waitFor(() => expect(Image.prefetch).toHaveBeenCalledWith(thumbUrl, 'disk'));
  });

  test('an entry opens offline although its record was never loaded', async () => {
    const app = await renderApp({ route: YARNS_TAB, api });
    await screen.findByText('Tweed');
    await app.setOffline(true);

    await press(app, 'button', /^Tweed,/);

    expect(await screen.findByText('400 yd')).toBeOnTheScreen();
  });

  test('an empty stash says so', async () => {
    await renderApp({ route: YARNS_TAB, api: { 'GET /stash': { items: [] } } });

    expect(await screen.findByText('Your stash is empty on the community.')).toBeOnTheScreen();
  });
});

describe('pattern ideas', () => {
  test('the search is limited to the yardage that no project uses', async () => {
    const app = await renderStashIdeas(merino, { availableYards: 250, isAllocated: true });

    await screen.findByText('For your remaining 250 yd');

    expect(listIdeaSearches(app)).toEqual(['yardage=dk:250']);
  });

  test('the smaller sizes chip widens the search', async () => {
    const app = await renderStashIdeas(merino);

    await press(app, 'checkbox', 'Smaller sizes too');

    await waitFor(() =>
      expect(listIdeaSearches(app)).toContain('yardage=dk:600&smallerSizes=true'),
    );
  });

  test.each([
    ['Weight unknown', { ...merino, weight: null }, {}],
    ['Yardage unknown', handspun, {}],
    ['None left over', merino, { availableYards: 0, isAllocated: true }],
  ])('"%s" is shown in place of a search', async (name, entry, detailOverrides) => {
    const app = await renderStashIdeas(entry, detailOverrides);

    await screen.findByRole('heading', { name });

    expect(listIdeaSearches(app)).toEqual([]);
  });

  test('a yarn’s ideas start at one skein and follow the skein count', async () => {
    const app = await renderApp({
      route: ['YarnDetail', { yarnId: 5, summary: yarn }],
      api: {
        ...api,
        'GET /yarns/{yarnId}': NO_RESPONSE,
      },
    });
    await screen.findByText('1 skein');

    await press(app, 'button', 'More skeins');

    await waitFor(() =>
      expect(listIdeaSearches(app)).toEqual(['yardage=dk:123', 'yardage=dk:246']),
    );
  });
});

describe('yarn search', () => {
  test('a chosen company filters the search', async () => {
    const app = await renderApp({ route: YARNS_TAB, api });
    await press(app, 'tab', 'Search');
    await press(app, 'button', 'Filters');
    await press(app, 'checkbox', 'Cairn Mill');

    await press(app, 'button', 'Show results');

    await screen.findByRole('button', { name: 'Remove Cairn Mill' });
    expect(app.api.getCalls('GET /yarns').at(-1).query.getAll('company')).toEqual(['cairn-mill']);
  });

  test('a pasted link opens its yarn', async () => {
    const app = await renderApp({
      route: YARNS_TAB,
      api: { ...api, 'GET /links/permalink': { id: 5 } },
    });
    await press(app, 'tab', 'Search');

    fireEvent.changeText(screen.getByLabelText('Search yarns'), 'ravelry.com/yarns/library/dk');

    await waitFor(() => expect(app.getRouteName()).toBe('YarnDetail'));
  });
});
