import { z } from 'zod';
import { create } from 'zustand';

import type { ApiErrorCode } from '@/api/errors';
import { UPLOAD_STATES, type PhotoUpload } from '@/domain/projectPhotos';

import { getAccountDirectory } from './accountFiles';
import { createAccountStore } from './createStore';

const uploadSchema = z.object({
  id: z.string(),
  projectId: z.int(),
  state: z.enum(UPLOAD_STATES),
  hasBeenSent: z.boolean(),
  errorCode: z.custom<ApiErrorCode>((code) => typeof code === 'string').optional(),
});

/** The upload queue, oldest first. Its actions name the account, as an upload can outlive a sign-in. */
export const usePhotoUploadStore = createAccountStore<{ uploads: PhotoUpload[] }>({
  name: 'photo-uploads',
  schema: z.object({ uploads: z.array(uploadSchema) }),
  initialState: { uploads: [] },
});

/** The progress of the one running transfer, which is not persisted. */
export const useUploadProgressStore = create<{ percent: number }>()(() => ({ percent: 0 }));

/** Returns the number of this account's photos that Ravelry has not confirmed. */
export function usePendingPhotoCount(): number {
  return usePhotoUploadStore((state) => state.uploads.length);
}

/** Returns the path of an upload's file, relative to the documents directory. */
export function getPhotoPath(userId: number, uploadId: string): string {
  return `${getAccountDirectory(userId)}/photos/${uploadId}.jpg`;
}

export function findUpload(id: string): PhotoUpload | undefined {
  return usePhotoUploadStore.getState().uploads.find((upload) => upload.id === id);
}

export function addUpload(userId: number, id: string, projectId: number): void {
  usePhotoUploadStore.updateAccount(userId, ({ uploads }) => ({
    uploads: [...uploads, { id, projectId, state: 'pending', hasBeenSent: false }],
  }));
}

export function setUploadState(
  userId: number,
  id: string,
  state: PhotoUpload['state'],
  errorCode?: ApiErrorCode,
): void {
  usePhotoUploadStore.updateAccount(userId, ({ uploads }) => ({
    uploads: uploads.map((upload) =>
      upload.id === id
        ? { ...upload, state, errorCode, hasBeenSent: upload.hasBeenSent || state === 'uploading' }
        : upload,
    ),
  }));
}

export function removeUpload(userId: number, id: string): void {
  usePhotoUploadStore.updateAccount(userId, ({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.id !== id),
  }));
}
