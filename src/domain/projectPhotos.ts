import type { Schemas } from '@/api/client';
import type { ApiErrorCode } from '@/api/errors';

export const MAX_PHOTO_EDGE = 2048;

/** "processing" means that the server has the file and Ravelry has not confirmed it yet. */
export const UPLOAD_STATES = ['pending', 'uploading', 'processing', 'failed'] as const;

/** A photo whose file is on this device. It leaves the queue when Ravelry confirms it. */
export interface PhotoUpload {
  /** The Idempotency-Key, which is also the photo's id on the server. */
  id: string;
  projectId: number;
  state: (typeof UPLOAD_STATES)[number];
  /** True from the first attempt on, when the server may have a copy. */
  hasBeenSent: boolean;
  errorCode?: ApiErrorCode;
}

export interface DisplayedPhoto {
  id: string;
  projectId: number;
  url: string;
  thumbUrl: string;
  state: PhotoUpload['state'] | 'done';
  errorCode?: ApiErrorCode;
}

/** Lists each photo once. The device's copy represents a photo until the server reports it done. */
export function mergeProjectPhotos(
  { id: projectId, photos }: Pick<Schemas['Project'], 'id' | 'photos'>,
  localPhotos: readonly DisplayedPhoto[],
): DisplayedPhoto[] {
  const projectPhotos = localPhotos.filter((photo) => photo.projectId === projectId);
  const serverIds = new Set(photos.map(({ id }) => id));
  return [
    ...photos.map((photo) => {
      const localPhoto = projectPhotos.find(({ id }) => id === photo.id);
      return localPhoto && photo.state !== 'done' ? localPhoto : { ...photo, projectId };
    }),
    ...projectPhotos.filter(({ id }) => !serverIds.has(id)),
  ];
}
