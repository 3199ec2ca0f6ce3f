import { onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAccountScope } from '@/api/accountScope';
import type { Schemas } from '@/api/client';
import { ApiError, toApiError } from '@/api/errors';
import { reportApiError } from '@/api/reportApiError';
import { getPdfEndpoint } from '@/api/library';
import { getPatternQueryKey, getPatternQueryOptions } from '@/api/patterns';
import type { PdfOrigin } from '@/domain/pdfs';
import { useServices } from '@/services';
import type { DownloadResult, TransferProgress } from '@/services/transfers';
import { getPdfPath, recordPdf } from '@/storage/pdfStore';
import { pinQuery } from '@/storage/pinnedQueries';

type PdfFile = Schemas['PdfFile'];
type PdfListing = Schemas['PdfListing'];

interface DownloadRequest {
  listing: PdfListing;
  file: PdfFile;
  controller: AbortController;
}

/** An error of the server or the connection, a transfer that stopped early, or a full disk. */
export type DownloadFailure = Error | 'interrupted' | 'storageFull';

export type DownloadState =
  | { status: 'idle' }
  | { status: 'downloading'; file: PdfFile; progress: TransferProgress }
  | { status: 'failed'; file: PdfFile; failure: DownloadFailure };

export interface PdfDownload {
  state: DownloadState;
  /** Opens `file`, after downloading it unless it is on the device. */
  openFile: (listing: PdfListing, file: PdfFile) => void;
  cancel: () => void;
}

function getFailure(result: DownloadResult | undefined): DownloadFailure | null {
  switch (result?.outcome) {
    case 'networkError':
    case 'truncated':
      return 'interrupted';
    case 'storageFull':
      return result.outcome;
    default:
      return null;
  }
}

/** Downloads one file at a time. Leaving the screen cancels the download. */
export function usePdfDownload(origin: PdfOrigin, onOpen: (fileId: string) => void): PdfDownload {
  const { apiUrl, crashReporter, files, keepAwake, transfers } = useServices();
  const { account, api, credentials, queryClient } = useAccountScope();
  const [progress, setProgress] = useState<TransferProgress | null>(null);

  function recordFile(listing: PdfListing, file: PdfFile, sizeBytes: number): void {
    const { title, thumbUrl, patternId } = listing;
    recordPdf(account.userId, {
      id: file.id,
      title,
      fileName: file.name,
      thumbUrl,
      path: getPdfPath(account.userId, file.id),
      sizeBytes,
      savedAt: Date.now(),
      patternIds: patternId === null ? [] : [patternId],
      volumeId: file.volumeId,
      projectId: null,
    });
    if (patternId === null) return;
    pinQuery(getPatternQueryKey(patternId));
    void queryClient.prefetchQuery(getPatternQueryOptions(api, patternId));
  }

  async function download({ listing, file, controller }: DownloadRequest): Promise<DownloadResult> {
    if (!onlineManager.isOnline()) throw new ApiError('network_error');
    const result = await credentials.authorize((headers) =>
      transfers.downloadPdf({
        url: getPdfEndpoint(apiUrl, origin, file.id).url,
        headers,
        path: getPdfPath(account.userId, file.id),
        signal: controller.signal,
        onProgress: setProgress,
      }),
    );
    if (result.outcome === 'httpError') throw toApiError(result);
    if (result.outcome === 'notPdf') throw new ApiError('invalid_pdf', 200);
    if (result.outcome === 'saved') recordFile(listing, file, result.sizeBytes);
    return result;
  }

  const { mutate, reset, variables, isPending, data, error } = useMutation({
    mutationFn: download,
    onError: (downloadError, { file }) => {
      const { route } = getPdfEndpoint(apiUrl, origin, file.id);
      reportApiError(crashReporter, { method: 'GET', route }, downloadError);
    },
  });

  const controller = variables?.controller;
  useEffect(() => () => controller?.abort(), [controller]);
  // A locked phone suspends the transfer.
  useEffect(() => (isPending ? keepAwake.acquire() : undefined), [isPending, keepAwake]);

  function openFile(listing: PdfListing, file: PdfFile): void {
    const sizeBytes = files.getSize(getPdfPath(account.userId, file.id));
    if (sizeBytes !== null) {
      // The file may have been saved for another pattern of the same collection.
      recordFile(listing, file, sizeBytes);
      onOpen(file.id);
      return;
    }
    setProgress(null);
    mutate(
      { listing, file, controller: new AbortController() },
      { onSuccess: ({ outcome }) => outcome === 'saved' && onOpen(file.id) },
    );
  }

  function getState(): DownloadState {
    if (!variables) return { status: 'idle' };
    const { file } = variables;
    if (isPending) {
      const transferredBytes = progress?.transferredBytes ?? 0;
      const totalBytes = progress?.totalBytes ?? file.sizeBytes;
      return { status: 'downloading', file, progress: { transferredBytes, totalBytes } };
    }
    const failure = error ?? getFailure(data);
    return failure ? { status: 'failed', file, failure } : { status: 'idle' };
  }

  // `reset` clears `variables`, whose effect aborts the transfer.
  return { state: getState(), openFile, cancel: reset };
}
