import { useConnectionStore } from './connection';
import { ApiError } from './errors';

export const SLOW_READ_THRESHOLD_MS = 6_000;
export const READ_TIMEOUT_MS = 20_000;
export const WRITE_TIMEOUT_MS = 40_000;

export interface HttpRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

export interface HttpResult {
  status: number;
  text: string;
}

function changeSlowRequestCount(change: number): void {
  useConnectionStore.setState((state) => ({ slowRequestCount: state.slowRequestCount + change }));
}

/** Counts a request as slow from SLOW_READ_THRESHOLD_MS until the returned function is called. */
function trackSlowRequest(): () => void {
  let isSlow = false;
  const timer = setTimeout(() => {
    isSlow = true;
    changeSlowRequestCount(1);
  }, SLOW_READ_THRESHOLD_MS);
  return () => {
    clearTimeout(timer);
    if (isSlow) changeSlowRequestCount(-1);
  };
}

/**
 * Resolves for any HTTP status, and throws an ApiError if no complete response arrives in time.
 * Every outcome updates the connection state.
 */
export async function sendRequest({ url, signal, ...init }: HttpRequest): Promise<HttpResult> {
  const isRead = init.method === 'GET';
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  const timeoutTimer = setTimeout(abort, isRead ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS);
  const stopSlowTracking = isRead ? trackSlowRequest() : undefined;

  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    const text = await response.text();
    // On Android, `text()` resolves with a partial body after a lost connection or an abort.
    if (response.ok && response.status !== 204) JSON.parse(text);
    useConnectionStore.setState({ isServerReachable: true });
    return { status: response.status, text };
  } catch {
    if (signal?.aborted) throw new ApiError('cancelled');
    useConnectionStore.setState({ isServerReachable: false });
    throw new ApiError(controller.signal.aborted ? 'request_timeout' : 'network_error');
  } finally {
    clearTimeout(timeoutTimer);
    stopSlowTracking?.();
    signal?.removeEventListener('abort', abort);
  }
}
