import { ApiError, getErrorMessage, type ApiErrorCode } from '@/api/errors';
import type { DisplayedPhoto } from '@/domain/projectPhotos';

const CONNECTION_MESSAGE =
  'The connection dropped. Your photo is safe on this phone, ready to retry.';

const FAILURE_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  network_error: CONNECTION_MESSAGE,
  request_timeout: CONNECTION_MESSAGE,
  unauthorized: 'Your Ravelry sign-in ran out before the photo arrived. Retry to finish.',
  not_found: 'The project or this photo was deleted somewhere else.',
  upstream_rejected: 'Ravelry couldn’t process this photo. It’s safe here, so you can retry.',
};

/** Explains the state of a photo that Ravelry has not confirmed. */
export function getUploadMessage(
  { state, errorCode }: DisplayedPhoto,
  hasNetwork: boolean,
): string {
  if (!hasNetwork && state !== 'processing') {
    return 'Needs connection. Your photo is safe on this phone.';
  }
  if (state !== 'failed') return 'Kept on this phone until Ravelry has it.';
  if (!errorCode) return 'A photo didn’t reach Ravelry. Retry to send it again.';
  return FAILURE_MESSAGES[errorCode] ?? getErrorMessage(new ApiError(errorCode));
}
