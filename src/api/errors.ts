import { z } from 'zod';

import type { components } from './schema.gen';

type ClientErrorCode = 'network_error' | 'request_timeout' | 'cancelled' | 'session_expired';

export type ApiErrorCode = components['schemas']['ErrorCode'] | ClientErrorCode;

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

const USER_MESSAGES: Record<ApiErrorCode, string> = {
  network_error: 'Needs connection',
  request_timeout: 'That took too long. Check your connection and try again.',
  cancelled: 'Cancelled.',
  session_expired: 'Please sign in again.',
  invalid_request: 'Something you entered isn’t valid. Check it and try again.',
  sign_in_failed: 'Sign-in couldn’t be completed. Please try again.',
  account_mismatch: 'That’s a different Ravelry account. Approve with the one you signed in with.',
  unauthorized: 'Ravelry didn’t accept your sign-in just now. Please try again.',
  refresh_refused: 'Please sign in again.',
  forbidden: 'Your Ravelry account doesn’t have access to this.',
  scope_missing:
    'Woolwren doesn’t have your permission for this on Ravelry. Sign out and in again to allow it.',
  purchase_required:
    'This pattern must be purchased or added to your library on the community first.',
  library_consent_required: 'Allow Woolwren to open your Ravelry library first.',
  not_found: 'This is no longer on Ravelry.',
  conflict: 'This was changed somewhere else. Reload it and try again.',
  outcome_unknown: 'Ravelry didn’t confirm this. Check whether it arrived, then retry.',
  request_in_progress: 'This is still being sent. Try again in a moment.',
  topic_locked: 'This topic is locked.',
  payload_too_large: 'That’s too large to send.',
  invalid_image: 'That photo can’t be used. Try another one.',
  invalid_pdf: 'Ravelry didn’t send a PDF that can be opened.',
  upstream_rejected: 'Ravelry didn’t accept this. Check it and try again.',
  rate_limited: 'Too many requests just now. Try again in a moment.',
  download_limit_reached: 'You’ve reached Ravelry’s download limit for today. Try again tomorrow.',
  internal: GENERIC_MESSAGE,
  upstream_unavailable: 'Ravelry isn’t responding. Try again in a moment.',
  unavailable: 'Woolwren is unavailable right now. Try again in a moment.',
};

/** A repeat of these cannot succeed, or may duplicate a write, so only the member repeats them. */
const MANUAL_RETRY_CODES: readonly ApiErrorCode[] = ['outcome_unknown', 'download_limit_reached'];

const errorBodySchema = z.object({
  code: z.custom<ApiErrorCode>((code) => typeof code === 'string' && code in USER_MESSAGES),
  fields: z.record(z.string(), z.string()).optional(),
});

export class ApiError extends Error {
  /**
   * @param status The HTTP status, or null if no response arrived.
   * @param fields The violated rule of each invalid field, by field name.
   */
  constructor(
    readonly code: ApiErrorCode,
    readonly status: number | null = null,
    readonly fields: Record<string, string> = {},
  ) {
    super(`API request failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
  }
}

/** `body` is the parsed response body. One from a proxy has no `code`. */
export function toApiError({ status, body }: { status: number; body: unknown }): ApiError {
  const { data } = errorBodySchema.safeParse(body);
  const defaultCode = status === 429 ? 'rate_limited' : 'unavailable';
  return new ApiError(data?.code ?? defaultCode, status, data?.fields);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'request_timeout');
}

/** True for a 429 or a 5xx. */
export function isServerError(error: unknown): boolean {
  const status = error instanceof ApiError ? (error.status ?? 0) : 0;
  return status === 429 || status >= 500;
}

export function isRetryableError(error: unknown): boolean {
  return isServerError(error) && !hasErrorCode(error, ...MANUAL_RETRY_CODES);
}

/** Returns the text that the member sees for `error`. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? USER_MESSAGES[error.code] : GENERIC_MESSAGE;
}
