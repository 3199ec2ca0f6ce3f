import { UploadType } from 'expo-file-system';

import { parseJsonBody } from '../transferBodies';
import type { UploadRequest, UploadResult } from '../transfers';
import { resolveFile } from './files';

export async function uploadFile(request: UploadRequest): Promise<UploadResult> {
  const file = resolveFile(request.path);
  if (!file.exists) return { outcome: 'fileMissing' };

  try {
    const response = await file.upload(request.url, {
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      // An iOS background session waits for connectivity instead of failing.
      sessionType: 'foreground',
      headers: request.headers,
      fieldName: request.fieldName,
      mimeType: request.mimeType,
      signal: request.signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        request.onProgress?.({
          transferredBytes: bytesSent,
          totalBytes: totalBytes > 0 ? totalBytes : null,
        }),
    });
    return { outcome: 'responded', status: response.status, body: parseJsonBody(response.body) };
  } catch {
    return { outcome: request.signal?.aborted ? 'cancelled' : 'networkError' };
  }
}
