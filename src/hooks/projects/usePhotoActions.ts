import { useState, type ComponentProps } from 'react';

import { useAccountScope } from '@/api/accountScope';
import { deleteServerPhoto, retryServerUpload } from '@/api/photos';
import { cacheProjectPhoto, invalidateProjects } from '@/api/projects';
import type { ConfirmDialog } from '@/components/common/ConfirmDialog';
import type { DisplayedPhoto } from '@/domain/projectPhotos';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import { useServices } from '@/services';
import { findUpload, getPhotoPath, removeUpload, setUploadState } from '@/storage/photoUploadStore';

export interface PhotoActions {
  retryPhoto: (photo: DisplayedPhoto) => void;
  /** Asks first. Render `<ConfirmDialog {...dialogProps} />`. */
  requestRemoval: (photo: DisplayedPhoto) => void;
  dialogProps: ComponentProps<typeof ConfirmDialog>;
}

const DELETE_TEXT = {
  title: 'Delete this photo?',
  message: 'It will be deleted from your project on Ravelry too.',
  confirmLabel: 'Delete',
};

const REMOVE_TEXT = {
  title: 'Remove this photo?',
  message: 'It hasn’t reached Ravelry, and Woolwren won’t keep a copy.',
  confirmLabel: 'Remove',
};

export function usePhotoActions(onRemoved?: () => void): PhotoActions {
  const { api, account, queryClient } = useAccountScope();
  const { files } = useServices();
  const [removal, setRemoval] = useState<{ photo: DisplayedPhoto; isVisible: boolean }>();

  function closeDialog(): void {
    setRemoval((current) => current && { ...current, isVisible: false });
  }

  function forgetPhoto({ id, projectId }: DisplayedPhoto): void {
    removeUpload(account.userId, id);
    cacheProjectPhoto(queryClient, projectId, id, null);
    void files.deleteFile(getPhotoPath(account.userId, id));
    closeDialog();
    onRemoved?.();
  }

  const deletion = useApiMutation({
    mutationFn: ({ projectId, id }: DisplayedPhoto) => deleteServerPhoto(api, projectId, id),
    onSuccess: (_result, photo) => forgetPhoto(photo),
    onError: closeDialog,
  });
  const serverRetry = useApiMutation({
    mutationFn: ({ id }: DisplayedPhoto) => retryServerUpload(api, id),
    onSuccess: (_result, { projectId }) => invalidateProjects(queryClient, projectId),
  });

  function retryPhoto(photo: DisplayedPhoto): void {
    // A photo from another device has no local file, but the server can resume it.
    if (findUpload(photo.id)) setUploadState(account.userId, photo.id, 'pending');
    else serverRetry.submit(photo);
  }

  function confirmRemoval(): void {
    if (!removal) return;
    const isOnlyOnDevice = findUpload(removal.photo.id)?.hasBeenSent === false;
    if (isOnlyOnDevice) forgetPhoto(removal.photo);
    else deletion.submit(removal.photo);
  }

  return {
    retryPhoto,
    requestRemoval: (photo) => setRemoval({ photo, isVisible: true }),
    dialogProps: {
      ...(removal?.photo.state === 'done' ? DELETE_TEXT : REMOVE_TEXT),
      isVisible: removal?.isVisible ?? false,
      isDestructive: true,
      isLoading: deletion.isPending,
      onConfirm: confirmRemoval,
      onCancel: closeDialog,
    },
  };
}
