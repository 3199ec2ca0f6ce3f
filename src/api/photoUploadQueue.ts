import { create } from 'zustand';

import type { PhotoUpload } from '@/domain/projectPhotos';
import type { Services } from '@/services';
import type { TransferProgress } from '@/services/transfers';
import { getActiveUserId } from '@/storage/createStore';
import {
  findUpload,
  getPhotoPath,
  removeUpload,
  setUploadState,
  usePhotoUploadStore,
  useUploadProgressStore,
} from '@/storage/photoUploadStore';

import type { AccountScope } from './accountScope';
import { useConnectionStore } from './connection';
import { ApiError, hasErrorCode, isConnectionError, isRetryableError } from './errors';
import { fetchServerUpload, retryServerUpload, sendPhotoFile, type ServerUpload } from './photos';
import { cacheProjectPhoto } from './projects';
import { RETRY_DELAY_MS } from './queryClient';

/** Polling keeps the queue correct while the event socket is down. */
const UPLOAD_POLL_INTERVAL_MS = 3_000;

interface Transfer {
  uploadId: string;
  controller: AbortController;
  /** The system closes the connections of an app that is in the background. */
  wasBackgrounded: boolean;
}

const usePauseStore = create(() => ({ isPaused: false }));

/** Aborts the running transfer, which becomes pending again, and starts none until `task` settles. */
export async function runWithUploadsPaused(task: () => Promise<void>): Promise<void> {
  usePauseStore.setState({ isPaused: true });
  try {
    await task();
  } finally {
    usePauseStore.setState({ isPaused: false });
  }
}

function getUploads(...states: PhotoUpload['state'][]): PhotoUpload[] {
  return usePhotoUploadStore.getState().uploads.filter(({ state }) => states.includes(state));
}

function reportProgress({ transferredBytes, totalBytes }: TransferProgress): void {
  if (!totalBytes) return;
  useUploadProgressStore.setState({ percent: Math.round((100 * transferredBytes) / totalBytes) });
}

/**
 * Sends the account's pending photos one at a time, and follows each until Ravelry confirms it.
 * Every step is safe to repeat after the app is killed. Returns a function that stops the queue.
 */
export function startPhotoUploadQueue(services: Services, scope: AccountScope): () => void {
  const { userId } = scope.account;
  let isStopped = false;
  let activeTransfer: Transfer | null = null;

  function canSend(): boolean {
    const { hasNetwork, isForeground } = useConnectionStore.getState();
    const isRunning = !isStopped && !usePauseStore.getState().isPaused;
    return isRunning && getActiveUserId() === userId && hasNetwork && isForeground;
  }

  async function applyServerState(upload: PhotoUpload, result: ServerUpload): Promise<void> {
    const { id, url, state, errorCode } = result;
    if (state !== 'done') {
      if (state !== upload.state) setUploadState(userId, id, state, errorCode);
      return;
    }
    cacheProjectPhoto(scope.queryClient, upload.projectId, id, { id, url, thumbUrl: url, state });
    await services.files.deleteFile(getPhotoPath(userId, id));
    removeUpload(userId, id);
  }

  async function deliverUpload(upload: PhotoUpload, signal: AbortSignal): Promise<ServerUpload> {
    const resumed = upload.hasBeenSent ? await retryServerUpload(scope.api, upload.id) : null;
    return (
      resumed ?? sendPhotoFile(services, scope, upload, { signal, onProgress: reportProgress })
    );
  }

  async function deliverWithRetry(upload: PhotoUpload, signal: AbortSignal): Promise<ServerUpload> {
    try {
      return await deliverUpload(upload, signal);
    } catch (error) {
      if (!isRetryableError(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      return deliverUpload(upload, signal);
    }
  }

  function recordFailure({ uploadId, wasBackgrounded }: Transfer, error: unknown): void {
    // The upload stays in "uploading", from which the next start resumes it.
    if (isStopped || hasErrorCode(error, 'session_expired')) return;

    // With a network, a transfer is cancelled only by a pause or by the removal of its photo.
    const isInterrupted =
      hasErrorCode(error, 'cancelled') || (wasBackgrounded && isConnectionError(error));
    if (isInterrupted && useConnectionStore.getState().hasNetwork) {
      setUploadState(userId, uploadId, 'pending');
      return;
    }
    const code = error instanceof ApiError ? error.code : 'internal';
    setUploadState(userId, uploadId, 'failed', code === 'cancelled' ? 'network_error' : code);
  }

  async function sendUpload(upload: PhotoUpload): Promise<void> {
    const controller = new AbortController();
    const transfer = { uploadId: upload.id, controller, wasBackgrounded: false };
    activeTransfer = transfer;
    useUploadProgressStore.setState({ percent: 0 });
    setUploadState(userId, upload.id, 'uploading');
    try {
      const result = await deliverWithRetry(upload, controller.signal);
      if (!isStopped) await applyServerState(upload, result);
    } catch (error) {
      recordFailure(transfer, error);
    } finally {
      activeTransfer = null;
      updateQueue();
    }
  }

  /** Aborts the running transfer if it must not continue, or starts the next one. */
  function updateQueue(): void {
    if (!activeTransfer) {
      const [upload] = getUploads('pending');
      if (upload && canSend()) void sendUpload(upload);
      return;
    }
    const { hasNetwork, isForeground } = useConnectionStore.getState();
    if (!isForeground) activeTransfer.wasBackgrounded = true;
    const isRemoved = findUpload(activeTransfer.uploadId) === undefined;
    if (isRemoved || !hasNetwork || usePauseStore.getState().isPaused) {
      activeTransfer.controller.abort();
    }
  }

  async function checkUpload(upload: PhotoUpload): Promise<void> {
    const result = await fetchServerUpload(scope.api, upload.id);
    const isOutdated = isStopped || findUpload(upload.id) !== upload;
    if (isOutdated) return;
    if (result) await applyServerState(upload, result);
    else if (upload.state === 'processing')
      setUploadState(userId, upload.id, 'failed', 'not_found');
  }

  /** A failed check changes nothing, and the next poll or event repeats it. */
  function checkUploads(...states: PhotoUpload['state'][]): void {
    if (canSend()) void Promise.allSettled(getUploads(...states).map(checkUpload));
  }

  getUploads('uploading').forEach(({ id }) => setUploadState(userId, id, 'pending'));
  const pollTimer = setInterval(() => checkUploads('processing'), UPLOAD_POLL_INTERVAL_MS);
  const unsubscribers = [
    usePhotoUploadStore.subscribe(updateQueue),
    useConnectionStore.subscribe(updateQueue),
    usePauseStore.subscribe(updateQueue),
    // A failed upload can succeed after all: its response was lost, or another device retried it.
    scope.eventSocket.subscribe('project', null, () => checkUploads('processing', 'failed')),
  ];
  checkUploads('processing', 'failed');
  updateQueue();

  return () => {
    isStopped = true;
    activeTransfer?.controller.abort();
    clearInterval(pollTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
