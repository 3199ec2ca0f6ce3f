import { CONNECTION_FAILURE, createTestSession, OTHER_MEMBER, renderApp } from '../../../test/app';

import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createPatternPage, createPatternSummary } from '../../../test/fixtures/catalog';
import {
  createCollection,
  createFavorite,
  createLargeCollection,
  createTags,
  XMAS,
} from '../../../test/fixtures/favorites';

import { Icon } from '@/components/common/Icon';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { getFavorite, useFavoritesStore } from '@/storage/favoritesStore';

const KEY = 'pattern:101';
const BEANIE = createFavorite({ note: 'For Mum', tags: ['gift'], bundleIds: [XMAS.id] });
const YARN = createFavorite({ kind: 'yarn', remoteId: 501, title: 'Fellside DK', tags: ['green'] });
const BEANIE_ROW = { name: 'Ember Star Beanie, Pattern' };
const YARN_ROW = { name: 'Fellside DK, Yarn' };

function renderFavorites(collection = createCollection([BEANIE, YARN], [XMAS]), options = {}) {
  return renderApp({
    route: ['Tabs', { screen: 'Favorites' }],
    prepare: () => useFavoritesStore.setState(collection),
    ...options,
  });
}

async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

describe('the list', () => {
  it('shows a favorite with its note offline', async () => {
    await renderFavorites(undefined, { isOffline: true });

    expect(within(screen.getByRole('button', BEANIE_ROW)).getByText('For Mum')).toBeVisible();
  });

  it('opens a favorite with its title while its record is unavailable', async () => {
    await renderFavorites(undefined, { isOffline: true });

    await pressControl(YARN_ROW.name);

    expect(screen.getByText('More details will load when you’re back online.')).toBeVisible();
    expect(screen.getAllByRole('heading', { name: 'Fellside DK' })[0]).toBeVisible();
  });

  it('filters by segment', async () => {
    await renderFavorites();

    await act(async () => fireEvent.press(screen.getAllByRole('tab', { name: 'Yarns' })[0]));

    expect(screen.getByRole('button', YARN_ROW)).toBeVisible();
    expect(screen.queryByRole('button', BEANIE_ROW)).toBeNull();
  });

  it('searches notes', async () => {
    await renderFavorites();
    await pressControl('Search');

    fireEvent.changeText(screen.getByRole('searchbox'), 'mum');

    await waitFor(() => expect(screen.queryByRole('button', YARN_ROW)).toBeNull());
    expect(screen.getByRole('button', BEANIE_ROW)).toBeVisible();
  });

  it('undoes a removal', async () => {
    await renderFavorites();
    await pressControl('Remove Ember Star Beanie from favorites');
    expect(screen.queryByRole('button', BEANIE_ROW)).toBeNull();

    await pressControl('Undo');

    expect(screen.getByRole('button', BEANIE_ROW)).toBeVisible();
  });

  it('is empty for a member who signs in after another’s session expired', async () => {
    const app = await renderFavorites();
    await app.expireSession();

    await app.signIn(createTestSession(OTHER_MEMBER));
    await app.navigate('Tabs', { screen: 'Favorites' });

    expect(await screen.findByText('No favorites yet')).toBeVisible();
  });
});

it('renders one heart, and not the hidden list, for a tap at 5,000 favorites', async () => {
  const patterns = [1, 2, 3].map((id) => createPatternSummary({ id, name: `Hat ${id}` }));
  const app = await renderFavorites(createLargeCollection(5000), {
    api: { 'GET /patterns': createPatternPage(patterns) },
  });
  await app.navigate('Tabs', { screen: 'Patterns' });
  const heart = await screen.findByRole('button', { name: 'Add Hat 2 to favorites' });
  const getRenderedProps = () =>
    screen.UNSAFE_getAllByType(FavoriteButton).map((button) => button.findByType(Icon).props);
  const previousProps = getRenderedProps();

  fireEvent.press(heart);

  // A component that renders again passes a new props object.
  const actual = getRenderedProps().filter((props) => !previousProps.includes(props));
  expect(actual).toEqual([expect.objectContaining({ isFilled: true })]);
});

describe('the editor', () => {
  it('opens on a long press', async () => {
    const app = await renderFavorites();

    await act(async () => fireEvent(screen.getByRole('button', BEANIE_ROW), 'longPress'));

    expect(app.getRouteName()).toBe('FavoriteEditor');
  });

  it('saves a tag that was typed but not added', async () => {
    await renderFavorites();
    await pressControl('Edit Ember Star Beanie');
    fireEvent.changeText(screen.getByLabelText('Add a tag'), ' Lace ');

    await pressControl('Save');

    expect(await screen.findByText('gift · lace')).toBeVisible();
  });

  it('completes a tag from other favorites', async () => {
    await renderFavorites();
    await pressControl('Edit Ember Star Beanie');
    fireEvent.changeText(screen.getByLabelText('Add a tag'), 'GR');

    await pressControl('Add tag green');
    await pressControl('Save');

    expect(getFavorite(KEY).tags).toEqual(['gift', 'green']);
  });

  it('refuses a 21st tag and keeps its text', async () => {
    await renderFavorites(createCollection([createFavorite({ tags: createTags(20) })]));
    await pressControl('Edit Ember Star Beanie');
    fireEvent.changeText(screen.getByLabelText('Add a tag'), 'extra');

    await pressControl('Save');

    expect(screen.getByText('A favorite can have up to 20 tags.')).toBeVisible();
    expect(screen.getByLabelText('Add a tag')).toHaveDisplayValue('extra');
  });

  it('asks before it discards an edit', async () => {
    await renderFavorites();
    await pressControl('Edit Ember Star Beanie');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Changed');

    await pressControl('Close');

    expect(screen.getByText('Discard changes?')).toBeVisible();
  });
});

it('creates the first bundle from the empty state', async () => {
  await renderFavorites(createCollection([BEANIE]));
  await pressControl('Bundles', 'tab');
  await pressControl('New bundle');
  fireEvent.changeText(screen.getByLabelText('Bundle name'), ' Trip ');

  await pressControl('Create');

  expect(await screen.findByRole('button', { name: 'Trip, 0 favorites' })).toBeVisible();
});

it('renames a bundle to another case of its own name', async () => {
  await renderFavorites(undefined, { route: ['Bundle', { bundleId: XMAS.id }] });
  await pressControl('Bundle options');
  await pressControl('Rename bundle');
  fireEvent.changeText(screen.getByLabelText('Bundle name'), 'XMAS');

  await pressControl('Rename');

  expect(await screen.findByRole('heading', { name: 'XMAS' })).toBeVisible();
});

describe('the import', () => {
  function getRemotePage({ query }) {
    const page = Number(query.get('page'));
    const items = [{ kind: 'pattern', remoteId: page, title: `Hat ${page}`, note: '', tags: [] }];
    return { items, unsupportedCount: 0, unavailableCount: 0, totalCount: 2, hasMore: page < 2 };
  }

  async function startImport(getBundles) {
    const api = { 'GET /favorites': getRemotePage, 'GET /bundles': getBundles };
    const app = await renderFavorites(createCollection([]), { api });
    await pressControl('Import from Ravelry');
    await pressControl('Start import');
    return app;
  }

  it('stores nothing when it is interrupted', async () => {
    await startImport(CONNECTION_FAILURE);

    await screen.findByRole('button', { name: 'Retry' });

    expect(useFavoritesStore.getState().favorites).toEqual({});
  });

  it('resumes without reading a page twice', async () => {
    const app = await startImport(CONNECTION_FAILURE);
    await screen.findByRole('button', { name: 'Retry' });
    app.api.on('GET /bundles', { items: [], hasMore: false });

    await pressControl('Retry');

    await screen.findByText('Import complete');
    expect(app.api.getCalls('GET /favorites')).toHaveLength(2);
  });
});
