import {
  createTestSession,
  failWith,
  OTHER_MEMBER,
  renderApp,
  type TestApp,
} from '../../../test/app';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { hashKey } from '@tanstack/react-query';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getPatternQueryKey } from '@/api/patterns';
import type { PdfOrigin, SavedPdf } from '@/domain/pdfs';
import type { DownloadResult } from '@/services/transfers';
import { recordPdf } from '@/storage/pdfStore';
import { isQueryPinned } from '@/storage/pinnedQueries';
import { updateReadingPosition } from '@/storage/readingPositionStore';
import { exportStores } from '@/storage/storeBackup';

import { createPatternDetail } from '../../../test/fixtures/catalog';
import { createPdfFile, createPdfListing, createSavedPdf } from '../../../test/fixtures/library';
import { fakeAds, type TestServices } from '../../../test/services';

const FILES_ROUTE = 'GET /patterns/{patternId}/files';
const PATTERN = { patternId: 1 };
const PROJECT = { patternId: 1, projectId: 5 };

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const getGuidePercent = () =>
  screen.getByRole('slider', { name: 'Row guide' }).props['aria-valuenow'];
const getDownloadMock = (app: TestApp) => jest.mocked(app.services.transfers.downloadPdf);

function createHttpError(status: number, code: string): DownloadResult {
  return { outcome: 'httpError', status, body: { code } };
}

async function savePdf(services: TestServices, pdf: SavedPdf = createSavedPdf()) {
  await services.files.writeText(pdf.path, '%PDF-');
  recordPdf(1, pdf);
}

async function openListing(listing = createPdfListing(), firstResult?: Promise<DownloadResult>) {
  const app = await renderApp({
    api: { [FILES_ROUTE]: listing, 'GET /patterns/{patternId}': createPatternDetail() },
  });
  if (firstResult) getDownloadMock(app).mockReturnValueOnce(firstResult);
  await app.navigate('PatternPdf', PATTERN);
  return app;
}

async function loadDocument(pageCount = 12) {
  fireEvent(await screen.findByTestId('pdf-view'), 'load', pageCount);
}

/** At this width the page's frame has a side of 440 pt. */
function layOutGuidedPage() {
  const layout = { width: 340, height: 700 };
  fireEvent(screen.getByTestId('guided-page'), 'layout', { nativeEvent: { layout } });
}

async function showGuide(app: TestApp) {
  await app.user.press(await findButton('Show row guide'));
  layOutGuidedPage();
}

async function openSavedPdf(origin: PdfOrigin = PROJECT) {
  const app = await renderApp({ prepare: savePdf, route: ['PatternPdf', origin] });
  await loadDocument();
  return app;
}

describe('getting a PDF', () => {
  test('downloads and opens the only file without another tap', async () => {
    const app = await openListing();

    await screen.findByTestId('pdf-view');

    expect(getDownloadMock(app).mock.calls.map(([request]) => request)).toMatchObject([
      { url: 'http://api.test/patterns/1/pdf?fileId=free-1', path: 'accounts/1/pdfs/free-1.pdf' },
    ]);
  });

  test('keeps the pattern of a downloaded PDF in the cache', async () => {
    await openListing();

    await screen.findByTestId('pdf-view');

    expect(isQueryPinned(hashKey(getPatternQueryKey(1)))).toBe(true);
  });

  test('downloads only the chosen one of several files', async () => {
    const files = [createPdfFile(), createPdfFile({ id: 'free-1-2', name: 'charts.pdf' })];
    const app = await openListing(createPdfListing({ files }));

    await app.user.press(await findButton('Charts, Not downloaded · 2 MB'));
    await screen.findByTestId('pdf-view');

    expect(getDownloadMock(app).mock.calls.map(([{ url }]) => url)).toEqual([
      'http://api.test/patterns/1/pdf?fileId=free-1-2',
    ]);
  });

  test('shows the progress', async () => {
    const app = await openListing(undefined, new Promise(() => {}));
    await waitFor(() => expect(getDownloadMock(app)).toHaveBeenCalled());
    const [{ onProgress }] = getDownloadMock(app).mock.lastCall!;

    act(() => onProgress?.({ transferredBytes: 500_000, totalBytes: 2_000_000 }));

    expect(await screen.findByText('500 KB of 2 MB')).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Back'])('%s aborts the transfer', async (buttonName) => {
    const app = await openListing(undefined, new Promise(() => {}));
    await screen.findByText('Downloading');

    await app.user.press(await findButton(buttonName));

    await waitFor(() => expect(getDownloadMock(app).mock.lastCall![0].signal?.aborted).toBe(true));
  });

  test.each<[DownloadResult, RegExp]>([
    [{ outcome: 'notPdf' }, /didn’t send a PDF/],
    [{ outcome: 'truncated' }, /stopped before the end/],
    [{ outcome: 'storageFull' }, /out of space/],
    [{ outcome: 'networkError' }, /Check your connection/],
    [createHttpError(429, 'download_limit_reached'), /download limit for today/],
    [createHttpError(403, 'purchase_required'), /must be purchased or added/],
  ])('explains the result %j', async (result, expected) => {
    await openListing(undefined, Promise.resolve(result));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('needs a connection for a file that is not saved', async () => {
    const files = [createPdfFile(), createPdfFile({ id: 'free-1-2', name: 'charts.pdf' })];
    const app = await openListing(createPdfListing({ files }));
    const button = await findButton(/^Charts/);
    await app.setOffline(true);

    await app.user.press(button);

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  test('Retry downloads again after a failure', async () => {
    const app = await openListing(undefined, Promise.resolve({ outcome: 'truncated' }));

    await app.user.press(await findButton('Retry'));

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('resumes the download after the library consent', async () => {
    const refusal = createHttpError(403, 'library_consent_required');
    const app = await openListing(undefined, Promise.resolve(refusal));
    app.api.on('POST /auth/library/start', { authorizationUrl: 'https://r.test', state: 's' });
    app.api.on('POST /auth/library/callback', createTestSession());
    jest
      .mocked(app.services.browser.openAuthSession)
      .mockResolvedValue({ outcome: 'returned', url: 'woolwren://auth?state=s&code=c' });

    await app.user.press(await findButton('Allow on Ravelry'));

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('a pattern that must be purchased links to its checkout', async () => {
    const webUrl = 'https://www.ravelry.com/patterns/library/scarf?buy=1';
    const app = await openListing(createPdfListing({ access: 'purchase', webUrl, files: [] }));

    await app.user.press(await findButton('Buy on Ravelry'));

    expect(jest.mocked(app.services.browser.openUrl).mock.calls).toEqual([[webUrl]]);
  });

  test('a pattern hosted elsewhere opens the browser without another tap', async () => {
    const webUrl = 'https://designer.test/scarf';
    const app = await openListing(createPdfListing({ access: 'external', webUrl, files: [] }));

    await screen.findByText('On another website');

    expect(jest.mocked(app.services.browser.openUrl).mock.calls).toEqual([[webUrl]]);
  });

  test('an external address that is not a web page is not opened', async () => {
    const webUrl = 'tel:555';
    const app = await openListing(createPdfListing({ access: 'external', webUrl, files: [] }));

    await screen.findByText('No PDF');

    expect(app.services.browser.openUrl).not.toHaveBeenCalled();
  });

  test('reports a failed download', async () => {
    const app = await openListing(undefined, Promise.resolve(createHttpError(403, 'forbidden')));
    const route = '/patterns/{patternId}/pdf';
    const expected = { method: 'GET', route, status: 403, code: 'forbidden' };

    await findButton('Retry');

    expect(app.services.crashReporter.reportFailedCall).toHaveBeenCalledWith(expected);
  });

  test('opens the PDF once it has been bought', async () => {
    const webUrl = 'https://r.test/buy';
    const app = await openListing(createPdfListing({ access: 'purchase', webUrl, files: [] }));
    const button = await findButton('Check again');
    app.api.on(FILES_ROUTE, createPdfListing({ access: 'library' }));

    await app.user.press(button);

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('offers Retry if the listing fails', async () => {
    await renderApp({
      api: { [FILES_ROUTE]: failWith(403, 'forbidden') },
      route: ['PatternPdf', PATTERN],
    });

    expect(await findButton('Retry')).toBeOnTheScreen();
  });

  test('downloads a PDF again if its file has disappeared', async () => {
    const app = await renderApp({
      api: { [FILES_ROUTE]: createPdfListing() },
      prepare: () => recordPdf(1, createSavedPdf()),
      route: ['PatternPdf', PATTERN],
    });

    await screen.findByTestId('pdf-view');

    expect(getDownloadMock(app)).toHaveBeenCalledTimes(1);
  });

  test('a PDF attached from the device reopens with its project', async () => {
    const app = await renderApp({ route: ['PatternPdf', { projectId: 5 }] });
    jest.mocked(app.services.pickers.pickDocument).mockResolvedValue({
      uri: 'file:///cache/picked.pdf',
      name: 'Oma’s Mütze.pdf',
      sizeBytes: 900,
      readText: jest.fn(),
    });
    await app.user.press(await findButton('Attach a PDF from this phone'));
    await screen.findByTestId('pdf-view');

    await app.restart();
    await app.navigate('PatternPdf', { projectId: 5 });

    expect(screen.getByRole('heading', { name: 'Oma’s Mütze' })).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test('reopens on the same page and guide position after an offline restart', async () => {
    const app = await openSavedPdf();
    fireEvent(screen.getByTestId('pdf-view'), 'pageChange', 7);
    await showGuide(app);
    await app.user.press(await findButton('Move guide down'));

    await app.setOffline(true);
    await app.restart();
    await app.navigate('PatternPdf', PROJECT);
    layOutGuidedPage();

    expect(screen.getByTestId('pdf-view').props.initialPageNumber).toBe(7);
    expect(getGuidePercent()).toBe(32);
  });

  test('keeps a separate page for each project', async () => {
    await renderApp({
      prepare: async (services) => {
        await savePdf(services);
        updateReadingPosition('6/free-1', { pageNumber: 9 });
      },
      route: ['PatternPdf', PROJECT],
    });

    expect(screen.getByTestId('pdf-view').props.initialPageNumber).toBe(1);
  });

  test.each([
    [88, 50],
    [-900, 0],
    [900, 100],
  ])('a drag of %d pt leaves the guide at %d%% of the page', async (translationY, expected) => {
    const app = await openSavedPdf();
    await showGuide(app);

    act(() => fireGestureHandler(getByGestureTestId('row-guide'), [{}, {}, { translationY }]));

    await waitFor(() => expect(getGuidePercent()).toBe(expected));
  });

  test('turns pages with buttons while the guide is shown', async () => {
    const app = await openSavedPdf();
    await showGuide(app);

    await app.user.press(await findButton('Next page'));

    expect(await findButton('Page 2 of 12')).toBeOnTheScreen();
  });

  test('keeps the guided page when the view reports a neighboring one', async () => {
    await showGuide(await openSavedPdf());

    fireEvent(screen.getByTestId('pdf-view'), 'pageChange', 2);

    expect(await findButton('Page 1 of 12')).toBeOnTheScreen();
  });

  test('goes to a typed page', async () => {
    const app = await openSavedPdf();

    await app.user.press(await findButton('Page 1 of 12'));
    fireEvent.changeText(screen.getByLabelText('Page number'), '9');
    await app.user.press(await findButton('Go'));

    expect(await findButton('Page 9 of 12')).toBeOnTheScreen();
  });

  test('reading positions are in the backup', async () => {
    await openSavedPdf();

    fireEvent(screen.getByTestId('pdf-view'), 'pageChange', 7);

    expect(JSON.stringify(exportStores()['reading-positions'])).toContain('"pageNumber":7');
  });

  test('counts rows of the project', async () => {
    const app = await openSavedPdf();

    await app.user.press(await findButton('Add a row'));

    expect(screen.getByText('Row 1')).toBeOnTheScreen();
  });

  test('keeps the screen awake until it closes', async () => {
    const app = await openSavedPdf(PATTERN);
    const release = jest.mocked(app.services.keepAwake.acquire).mock.results[0]!.value;
    expect(release).not.toHaveBeenCalled();

    await app.user.press(await findButton('Back'));

    expect(release).toHaveBeenCalled();
  });

  test('Back returns from the file list to the document', async () => {
    const app = await openSavedPdf();

    await app.user.press(await findButton('All files'));
    await app.user.press(await findButton('Back'));

    expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('shares the file', async () => {
    const app = await openSavedPdf();
    const expected = { path: 'accounts/1/pdfs/free-1.pdf', kind: 'pdf', title: 'scarf' };

    await app.user.press(await findButton('Share or save'));

    expect(app.services.sharing.shareFile).toHaveBeenCalledWith(expected);
  });

  test('shows no ad', async () => {
    const services = { ads: fakeAds };
    await renderApp({ services, prepare: savePdf, route: ['PatternPdf', PROJECT] });

    await loadDocument();

    expect(screen.queryByText('Advertisement')).toBeNull();
  });

  test('explains a file that cannot be rendered', async () => {
    await openSavedPdf();

    fireEvent(screen.getByTestId('pdf-view'), 'error', new Error('damaged'));

    expect(screen.getByText('This PDF can’t be opened')).toBeOnTheScreen();
  });
});

describe('Downloads', () => {
  async function openDownloads() {
    return renderApp({
      prepare: async (services) => {
        await savePdf(services);
        await savePdf(services, createSavedPdf({ id: 'b', fileName: 'b.pdf', sizeBytes: 400_000 }));
      },
      route: ['Downloads'],
    });
  }

  test('shows the count and total size', async () => {
    await openDownloads();

    expect(await screen.findByText('2 PDFs · 2.4 MB')).toBeOnTheScreen();
  });

  test('deletes a file after a confirmation', async () => {
    const app = await openDownloads();

    await app.user.press(await findButton('Delete Scarf'));
    await app.user.press(await findButton('Delete'));

    await screen.findByText('1 PDF · 400 KB');
    expect(app.services.files.exists(createSavedPdf().path)).toBe(false);
  });

  test('hides the PDFs of another account', async () => {
    await renderApp({
      session: createTestSession(OTHER_MEMBER),
      prepare: savePdf,
      route: ['Downloads'],
    });

    expect(await screen.findByText('No PDFs on this phone')).toBeOnTheScreen();
  });
});
