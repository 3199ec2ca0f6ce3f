import { failWith, NO_RESPONSE, renderApp, type Handlers, type TestApp } from '../../../test/app';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { navigationRef } from '@/navigation/navigationRef';
import { recordPdf } from '@/storage/pdfStore';

import {
  createPatternDetail,
  createPatternSummary,
  createStashDetail,
  createStashEntry,
} from '../../../test/fixtures/catalog';
import {
  createPdfListing,
  createQueueEntry,
  createSavedPdf,
  createVolume,
} from '../../../test/fixtures/library';

const MOVE_ROUTE = 'PUT /queue/{entryId}/position';
const REMOVE_ROUTE = 'DELETE /queue/{entryId}';

const STASH_ENTRY = createStashEntry({ totalYards: 600 });
const SCARF = createQueueEntry({ notes: 'For Dad' });
const BLANKET = createQueueEntry({
  id: 2,
  name: 'Blanket',
  pattern: createPatternSummary({ id: 2, name: 'Blanket', craft: 'Crochet', minYards: 900 }),
});

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

async function openSegment(name: string, api: Handlers = {}) {
  const app = await renderApp({
    route: ['Tabs', { screen: 'Projects' }],
    api: {
      'GET /queue': { items: [SCARF, BLANKET] },
      'GET /stash': { items: [STASH_ENTRY] },
      'GET /stash/details': { items: [createStashDetail(STASH_ENTRY)] },
      'GET /library': {
        items: [createVolume(), createVolume({ id: 2, title: 'Mützen', patternId: null })],
      },
      ...api,
    },
    prepare: async ({ files }) => {
      await files.writeText(createSavedPdf().path, '%PDF-');
      recordPdf(1, createSavedPdf());
    },
  });
  await app.user.press(await screen.findByRole('tab', { name }));
  return app;
}

describe('the queue', () => {
  test('shows the yardage and stash fit of each entry', async () => {
    await openSegment('Queue');

    expect(await screen.findByText('In your stash')).toBeOnTheScreen();
    expect(screen.getByText('DK · 900 yd')).toBeOnTheScreen();
    expect(screen.getByText('300 yd short')).toBeOnTheScreen();
  });

  test('claims no shortfall before the allocations of the stash are known', async () => {
    await openSegment('Queue', { 'GET /stash/details': NO_RESPONSE });

    expect(await screen.findAllByText('Stash not checked yet')).toHaveLength(2);
  });

  test('shows a move before the server confirms it', async () => {
    const app = await openSegment('Queue', { [MOVE_ROUTE]: NO_RESPONSE });

    await app.user.press(await findButton('Move or remove Blanket'));
    await app.user.press(await findButton('Move to top'));

    expect(await findButton(/^1\. Blanket/)).toBeOnTheScreen();
    expect(app.api.getCalls(MOVE_ROUTE)).toMatchObject([
      { pathParams: { entryId: '2' }, body: { position: 1 } },
    ]);
  });

  async function dragFirstEntryDown(app: TestApp) {
    await app.user.press(await findButton('Reorder'));
    await act(async () =>
      screen.UNSAFE_getByType(DraggableFlatList).props.onDragEnd({ from: 0, to: 1 }),
    );
  }

  test('sends the position of a dragged entry', async () => {
    const app = await openSegment('Queue', { [MOVE_ROUTE]: NO_RESPONSE });
    const expected = [{ pathParams: { entryId: '1' }, body: { position: 2 } }];

    await dragFirstEntryDown(app);

    await waitFor(() => expect(app.api.getCalls(MOVE_ROUTE)).toMatchObject(expected));
  });

  test('undoes a refused drag', async () => {
    const app = await openSegment('Queue', { [MOVE_ROUTE]: failWith(403, 'forbidden') });

    await dragFirstEntryDown(app);

    await screen.findByText(/doesn’t have access/);
    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: /^Move / })[0]).toHaveAccessibleName(
        'Move Lantern Scarf',
      ),
    );
  });

  test('holds a second move until the first is answered', async () => {
    const app = await openSegment('Queue', { [MOVE_ROUTE]: NO_RESPONSE });
    await app.user.press(await findButton('Move or remove Blanket'));
    await app.user.press(await findButton('Move up'));

    await app.user.press(await findButton('Move or remove Blanket'));
    await app.user.press(await findButton('Move down'));

    await findButton(/^2\. Blanket/);
    expect(app.api.getCalls(MOVE_ROUTE)).toHaveLength(1);
  });

  test('undoes a refused move', async () => {
    const app = await openSegment('Queue', { [MOVE_ROUTE]: failWith(403, 'forbidden') });
    await app.user.press(await findButton('Move or remove Blanket'));
    app.api.on('GET /queue', NO_RESPONSE);

    await app.user.press(await findButton('Move up'));

    await screen.findByText(/doesn’t have access/);
    expect(await findButton(/^2\. Blanket/)).toBeOnTheScreen();
  });

  test('removes an entry after a confirmation', async () => {
    const app = await openSegment('Queue', { [REMOVE_ROUTE]: NO_RESPONSE });

    await app.user.press(await findButton('Move or remove Blanket'));
    await app.user.press(await findButton('Remove from queue'));
    await app.user.press(await findButton('Remove'));

    expect(await screen.findByText('1 planned project')).toBeOnTheScreen();
    expect(app.api.getCalls(REMOVE_ROUTE)).toMatchObject([{ pathParams: { entryId: '2' } }]);
  });

  test('casts on with the entry and its pattern', async () => {
    const app = await openSegment('Queue');
    const expected = { queueEntryId: 2, patternId: 2, patternName: 'Blanket', craft: 'crochet' };

    await app.user.press(await findButton('Cast on Blanket'));

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'CastOn', params: expected });
  });

  test('a project cast on from an entry keeps its notes', async () => {
    const app = await openSegment('Queue', { 'POST /projects': NO_RESPONSE });

    await app.user.press(await findButton('Cast on Lantern Scarf'));
    await app.user.press(await findButton('Save'));

    await waitFor(() =>
      expect(app.api.getCalls('POST /projects')).toMatchObject([{ body: { notes: 'For Dad' } }]),
    );
  });

  test('Pattern detail adds its pattern', async () => {
    const app = await renderApp({
      route: ['PatternDetail', { patternId: 1 }],
      api: { 'GET /patterns/{patternId}': createPatternDetail(), 'GET /queue': { items: [] } },
    });
    app.api.on('POST /queue', () => {
      app.api.on('GET /queue', { items: [SCARF] });
      return SCARF;
    });

    await app.user.press(await findButton('Add to queue'));

    expect(await findButton('Remove from queue')).toBeOnTheScreen();
    expect(app.api.getCalls('POST /queue')).toMatchObject([{ body: { patternId: 1 } }]);
  });
});

describe('the library', () => {
  test('is searched on the device', async () => {
    await openSegment('Library');

    fireEvent.changeText(await screen.findByLabelText('Search your library'), ' MUTZ ');

    await waitFor(() => expect(screen.queryByText('Lantern Scarf')).toBeNull());
    expect(screen.getByText('Mützen')).toBeOnTheScreen();
  });

  test('filters for downloaded volumes', async () => {
    const app = await openSegment('Library');

    await app.user.press(await screen.findByRole('radio', { name: 'Downloaded' }));

    expect(await findButton('Lantern Scarf, by North Loft, Downloaded')).toBeOnTheScreen();
    expect(screen.queryByText('Mützen')).toBeNull();
  });

  test('downloads the PDF of a volume without a pattern', async () => {
    const listing = createPdfListing({ patternId: null });
    listing.files = [{ id: 'library-7', name: 'book.pdf', sizeBytes: null, volumeId: 2 }];
    const app = await openSegment('Library', { 'GET /library/{volumeId}/files': listing });

    await app.user.press(await findButton(/^Mützen/));

    await screen.findByTestId('pdf-view');
    expect(app.services.transfers.downloadPdf).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'http://api.test/library/2/pdf?fileId=library-7' }),
    );
  });
});

test.each(['Queue', 'Library'])('the %s is available after an offline restart', async (name) => {
  const app = await openSegment(name);
  await screen.findByText('Lantern Scarf');

  await app.setOffline(true);
  await app.restart();
  await app.navigate('Tabs', { screen: 'Projects' });
  await app.user.press(await screen.findByRole('tab', { name }));

  expect(await screen.findByText('Lantern Scarf')).toBeOnTheScreen();
});
