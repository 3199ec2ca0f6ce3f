import { hasPdfHeader, parseJsonBody, PDF_MARKER_WINDOW_BYTES } from '@/services/transferBodies';
import type { TransferRequest, Transfers } from '@/services/transfers';

import { DISK_STATE_KEY } from '../controls';
import type { BlobStore } from './blobStore';

type Exchange =
  | { outcome: 'responded'; status: number; blob: Blob }
  | { outcome: 'cancelled' | 'networkError' | 'truncated' };

/** Sends a POST if `form` is given, else a GET. `fetch` cannot report upload progress. */
function sendRequest(request: TransferRequest, form?: FormData): Promise<Exchange> {
  if (request.signal?.aborted) return Promise.resolve({ outcome: 'cancelled' });

  return new Promise((resolve) => {
    const xhr = new XMLHttpRequest();
    xhr.open(form ? 'POST' : 'GET', request.url);
    xhr.responseType = 'blob';
    for (const [name, value] of Object.entries(request.headers)) xhr.setRequestHeader(name, value);

    let hasHeaders = false;
    xhr.onreadystatechange = () => {
      hasHeaders ||= xhr.readyState === XMLHttpRequest.HEADERS_RECEIVED;
    };
    (form ? xhr.upload : xhr).addEventListener('progress', (event) => {
      const { loaded, total } = event as ProgressEvent;
      request.onProgress?.({ transferredBytes: loaded, totalBytes: total > 0 ? total : null });
    });
    xhr.onload = () => resolve({ outcome: 'responded', status: xhr.status, blob: xhr.response });
    xhr.onerror = () => resolve({ outcome: hasHeaders ? 'truncated' : 'networkError' });
    xhr.onabort = () => resolve({ outcome: 'cancelled' });
    request.signal?.addEventListener('abort', () => xhr.abort());
    xhr.send(form);
  });
}

export function createTransfers(store: BlobStore): Transfers {
  return {
    async downloadPdf(request) {
      const exchange = await sendRequest(request);
      if (exchange.outcome !== 'responded') return exchange;

      const { status, blob } = exchange;
      if (status !== 200) {
        return { outcome: 'httpError', status, body: parseJsonBody(await blob.text()) };
      }
      const leadingBytes = await blob.slice(0, PDF_MARKER_WINDOW_BYTES).arrayBuffer();
      if (!hasPdfHeader(new Uint8Array(leadingBytes))) return { outcome: 'notPdf' };
      if (localStorage.getItem(DISK_STATE_KEY) === 'full') return { outcome: 'storageFull' };

      await store.put(request.path, blob);
      return { outcome: 'saved', sizeBytes: blob.size };
    },
    async uploadFile(request) {
      const blob = store.get(request.path);
      if (!blob) return { outcome: 'fileMissing' };

      const form = new FormData();
      form.append(request.fieldName, new Blob([blob], { type: request.mimeType }));
      const exchange = await sendRequest(request, form);
      if (exchange.outcome !== 'responded') {
        return { outcome: exchange.outcome === 'cancelled' ? 'cancelled' : 'networkError' };
      }
      const body = parseJsonBody(await exchange.blob.text());
      return { outcome: 'responded', status: exchange.status, body };
    },
  };
}
