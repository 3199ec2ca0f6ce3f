import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';
import ReactNativeBlobUtil, {
  type ReactNativeBlobUtilResponseInfo as ResponseInfo,
} from 'react-native-blob-util';

import {
  hasPdfHeader,
  hasPdfTrailer,
  parseJsonBody,
  PDF_MARKER_WINDOW_BYTES,
} from '../transferBodies';
import type { DownloadResult, TransferRequest } from '../transfers';
import { deleteIfPresent, prepareDestination } from './files';

const STALL_TIMEOUT_MS = 60_000;

/** Neither platform reports a failed write, so a failure below this free space is a full disk. */
const MIN_FREE_BYTES = 10 * 1024 * 1024;

function getWrittenSize(file: File): number {
  return file.exists ? file.size : 0;
}

/** Android sets no read timeout on downloads to a file. Returns a function that stops watching. */
function watchForStall(file: File, onStall: () => void): () => void {
  let previousSize = 0;
  const interval = setInterval(() => {
    const size = getWrittenSize(file);
    if (size === previousSize) onStall();
    previousSize = size;
  }, STALL_TIMEOUT_MS);
  return () => clearInterval(interval);
}

/** Resolves to null if the transfer fails or is cancelled. */
async function receiveBody(request: TransferRequest, file: File): Promise<ResponseInfo | null> {
  // react-native-blob-util takes a file system path, not a URI.
  const path = decodeURIComponent(file.uri.replace('file://', ''));
  // Identity encoding keeps Content-Length comparable with the file size.
  const headers = { ...request.headers, 'Accept-Encoding': 'identity' };
  const task = ReactNativeBlobUtil.config({ path }).fetch('GET', request.url, headers);

  // Without a Content-Length, Android reports 0 received bytes until the end.
  task.progress({ interval: 100 }, (received, total) =>
    request.onProgress?.(
      total > 0
        ? { transferredBytes: received, totalBytes: total }
        : { transferredBytes: getWrittenSize(file), totalBytes: null },
    ),
  );

  const cancelTask = (): void => void task.cancel();
  request.signal?.addEventListener('abort', cancelTask);
  const stopWatching = watchForStall(file, cancelTask);
  try {
    return (await task).info();
  } catch {
    return null;
  } finally {
    stopWatching();
    request.signal?.removeEventListener('abort', cancelTask);
  }
}

function getContentLength(response: ResponseInfo): number | null {
  // The two platforms capitalize header names differently.
  const name = Object.keys(response.headers).find((key) => key.toLowerCase() === 'content-length');
  return name === undefined ? null : Number(response.headers[name]);
}

function readMarkerWindow(file: File, offset: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(PDF_MARKER_WINDOW_BYTES);
  } finally {
    handle.close();
  }
}

function inspectBody(file: File, contentLength: number | null): 'valid' | 'truncated' | 'notPdf' {
  if (contentLength !== null && file.size < contentLength) return 'truncated';
  if (!hasPdfHeader(readMarkerWindow(file, 0))) return 'notPdf';
  if (contentLength !== null) return 'valid';

  const trailerOffset = Math.max(0, file.size - PDF_MARKER_WINDOW_BYTES);
  return hasPdfTrailer(readMarkerWindow(file, trailerOffset)) ? 'valid' : 'truncated';
}

function describeInterruption(outcome: 'networkError' | 'truncated'): DownloadResult {
  return { outcome: Paths.availableDiskSpace < MIN_FREE_BYTES ? 'storageFull' : outcome };
}

async function downloadThrough(request: TransferRequest, file: File): Promise<DownloadResult> {
  const response = await receiveBody(request, file);
  if (request.signal?.aborted) return { outcome: 'cancelled' };
  if (!file.exists) return describeInterruption('networkError');
  if (response === null) return describeInterruption(file.size > 0 ? 'truncated' : 'networkError');
  if (response.status !== 200) {
    return {
      outcome: 'httpError',
      status: response.status,
      body: parseJsonBody(await file.text()),
    };
  }

  const verdict = inspectBody(file, getContentLength(response));
  if (verdict === 'truncated') return describeInterruption(verdict);
  if (verdict === 'notPdf') return { outcome: verdict };

  const sizeBytes = file.size;
  await file.move(prepareDestination(request.path), { overwrite: true });
  return { outcome: 'saved', sizeBytes };
}

/** Downloads to the cache directory, and moves the file to `request.path` once it is verified. */
export async function downloadPdf(request: TransferRequest): Promise<DownloadResult> {
  if (request.signal?.aborted) return { outcome: 'cancelled' };

  // `File.move` repoints its instance at the destination, so the cleanup creates its own.
  const partialUri = Paths.join(Paths.cache, `${randomUUID()}.partial`);
  try {
    return await downloadThrough(request, new File(partialUri));
  } finally {
    deleteIfPresent(new File(partialUri));
  }
}
