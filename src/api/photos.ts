import type { PhotoUpload } from '@/domain/projectPhotos';
import type { Services } from '@/services';
import type { TransferProgress } from '@/services/transfers';
import { getPhotoPath } from '@/storage/photoUploadStore';

import type { AccountScope } from './accountScope';
import { getData, type ApiClient, type Schemas } from './client';
import { ApiError, hasErrorCode, toApiError } from './errors';
import { reportApiError } from './reportApiError';

export type ServerUpload = Schemas['PhotoUpload'];

const UPLOAD_CALL = { method: 'POST', route: '/projects/{projectId}/photos' };

const TRANSFER_ERROR_CODES = {
  cancelled: 'cancelled',
  networkError: 'network_error',
  fileMissing: 'invalid_image',
} as const;

async function resolveToNullIfMissing<Result>(call: Promise<Result>): Promise<Result | null> {
  try {
    return await call;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** Resolves to null if the server has no such upload. */
export function fetchServerUpload(api: ApiClient, photoId: string): Promise<ServerUpload | null> {
  const params = { path: { photoId } };
  return resolveToNullIfMissing(getData(api.GET('/photos/{photoId}', { params })));
}

/** Resumes a failed upload with a fresh token. Resolves to null if the server has no such upload. */
export function retryServerUpload(api: ApiClient, photoId: string): Promise<ServerUpload | null> {
  const params = { path: { photoId } };
  return resolveToNullIfMissing(getData(api.POST('/photos/{photoId}/retry', { params })));
}

/** Succeeds for a photo that is already deleted. */
export async function deleteServerPhoto(
  api: ApiClient,
  projectId: number,
  photoId: string,
): Promise<void> {
  const params = { path: { photoId }, query: { projectId } };
  await resolveToNullIfMissing(api.DELETE('/photos/{photoId}', { params }));
}

/** Sends the device's file with the token of the account that took the photo. */
export async function sendPhotoFile(
  { apiUrl, crashReporter, transfers }: Services,
  { account, credentials }: AccountScope,
  upload: PhotoUpload,
  options: { signal: AbortSignal; onProgress: (progress: TransferProgress) => void },
): Promise<ServerUpload> {
  const result = await credentials.authorize((headers) =>
    transfers.uploadFile({
      url: `${apiUrl}/projects/${upload.projectId}/photos`,
      headers: { ...headers, 'Idempotency-Key': upload.id },
      path: getPhotoPath(account.userId, upload.id),
      fieldName: 'photo',
      mimeType: 'image/jpeg',
      ...options,
    }),
  );
  if (result.outcome === 'responded' && result.status === 201) return result.body as ServerUpload;

  const error =
    result.outcome === 'responded'
      ? toApiError(result)
      : new ApiError(TRANSFER_ERROR_CODES[result.outcome]);
  reportApiError(crashReporter, UPLOAD_CALL, error);
  throw error;
}
