import { File, Paths, UploadType } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { downloadPdf } from './downloadPdf';
import { files } from './files';
import { uploadFile } from './uploadFile';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('react-native-blob-util', () => ({ config: jest.fn() }));

const PDF = '%PDF-1.7\ncontent\n%%EOF\n';
const request = {
  url: 'http://api.test/patterns/12/pdf',
  headers: { Authorization: 'Bearer token' },
  path: 'pdfs/12.pdf',
};

/** Mirrors react-native-blob-util: the body goes to the configured path, whatever the status. */
function stubDownload({
  status = 200,
  body = PDF,
  headers,
  ending = 'complete',
  progress = [5, PDF.length],
} = {}) {
  const fetch = jest.fn();
  ReactNativeBlobUtil.config.mockImplementation(({ path }) => {
    let rejectTask;
    const task = new Promise((resolve, reject) => {
      rejectTask = reject;
      if (body !== null) new File(`file://${path}`).write(body);
      const info = { status, headers: headers ?? { 'Content-Length': String(body?.length) } };
      if (ending === 'complete') resolve({ info: () => info });
      if (ending === 'error') reject(new Error('Download interrupted.'));
    });
    task.progress = (_options, listener) => listener(...progress);
    task.cancel = () => rejectTask(new Error('canceled'));
    return { fetch: fetch.mockReturnValue(task) };
  });
  return fetch;
}

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await files.deleteDirectory('pdfs');
});

describe('downloadPdf', () => {
  test('saves a complete PDF at the requested path', async () => {
    stubDownload();

    const actual = await downloadPdf(request);

    expect(actual).toEqual({ outcome: 'saved', sizeBytes: PDF.length });
    expect(await files.readText(request.path)).toBe(PDF);
  });

  test('saves a complete PDF of undeclared length', async () => {
    stubDownload({ headers: {} });

    expect(await downloadPdf(request)).toMatchObject({ outcome: 'saved' });
  });

  test('sends the request headers', async () => {
    const fetch = stubDownload();

    await downloadPdf(request);

    expect(fetch).toHaveBeenCalledWith(
      'GET',
      request.url,
      expect.objectContaining(request.headers),
    );
  });

  test('reports progress', async () => {
    stubDownload();
    const onProgress = jest.fn();

    await downloadPdf({ ...request, onProgress });

    expect(onProgress).toHaveBeenCalledWith({ transferredBytes: 5, totalBytes: PDF.length });
  });

  test('reports the written size as progress when the length is undeclared', async () => {
    stubDownload({ headers: {}, progress: [0, -1] });
    const onProgress = jest.fn();

    await downloadPdf({ ...request, onProgress });

    expect(onProgress).toHaveBeenCalledWith({ transferredBytes: PDF.length, totalBytes: null });
  });

  test('returns the status and JSON body of an error response', async () => {
    stubDownload({ status: 403, body: '{"code":"purchase_required"}' });

    const expected = { outcome: 'httpError', status: 403, body: { code: 'purchase_required' } };
    expect(await downloadPdf(request)).toEqual(expected);
  });

  test.each([
    ['an error page', 'httpError', { status: 502, body: '<html>' }],
    ['an HTML page with status 200', 'notPdf', { body: '<html>Sign in</html>' }],
    ['an empty body', 'notPdf', { body: '' }],
    ['a body shorter than its length', 'truncated', { headers: { 'content-length': '9000' } }],
    ['an unsized body without a trailer', 'truncated', { body: '%PDF-1.7\n', headers: {} }],
    ['a disconnect during the body', 'truncated', { ending: 'error' }],
    ['a failure to connect', 'networkError', { body: null, ending: 'error' }],
  ])('reports %s as %s and leaves no file', async (_description, expected, response) => {
    stubDownload(response);

    const actual = await downloadPdf(request);

    expect(actual.outcome).toBe(expected);
    expect(files.exists(request.path)).toBe(false);
    expect(Paths.cache.list()).toEqual([]);
  });

  test('reports a short file on a full disk as storageFull', async () => {
    stubDownload({ headers: { 'Content-Length': '9000' } });
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);

    expect(await downloadPdf(request)).toEqual({ outcome: 'storageFull' });
  });

  test('keeps the saved file when a repeated download fails', async () => {
    await files.writeText(request.path, PDF);
    stubDownload({ body: '%PDF-', ending: 'error' });

    await downloadPdf(request);

    expect(await files.readText(request.path)).toBe(PDF);
  });

  test('stops when its signal aborts', async () => {
    stubDownload({ ending: 'never' });
    const controller = new AbortController();

    const download = downloadPdf({ ...request, signal: controller.signal });
    controller.abort();

    expect(await download).toEqual({ outcome: 'cancelled' });
  });

  test('gives up on a stalled transfer', async () => {
    jest.useFakeTimers();
    stubDownload({ ending: 'never' });

    const download = downloadPdf(request);
    jest.advanceTimersByTime(120_000);

    expect(await download).toEqual({ outcome: 'truncated' });
  });
});

describe('uploadFile', () => {
  const upload = { ...request, path: 'photos/1.jpg', fieldName: 'photo', mimeType: 'image/jpeg' };

  beforeEach(() => files.writeText(upload.path, 'jpeg'));

  test('posts multipart data in a session that fails when offline', async () => {
    jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 201, body: '{}' });

    await uploadFile(upload);

    expect(File.prototype.upload.mock.calls[0][1]).toMatchObject({
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      sessionType: 'foreground',
      fieldName: 'photo',
      headers: request.headers,
    });
  });

  test('returns the status and JSON body of an error response', async () => {
    jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 413, body: '{"code":"x"}' });

    const expected = { outcome: 'responded', status: 413, body: { code: 'x' } };
    expect(await uploadFile(upload)).toEqual(expected);
  });

  test('reports a lost connection', async () => {
    jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('Connection lost'));

    expect(await uploadFile(upload)).toEqual({ outcome: 'networkError' });
  });

  test('reports an aborted signal as cancelled', async () => {
    const controller = new AbortController();
    controller.abort();

    const actual = await uploadFile({ ...upload, signal: controller.signal });

    expect(actual).toEqual({ outcome: 'cancelled' });
  });

  test('reports a missing file', async () => {
    expect(await uploadFile({ ...upload, path: 'photos/2.jpg' })).toEqual({
      outcome: 'fileMissing',
    });
  });
});
