import { useMemo } from 'react';

import { useAccount } from '@/api/accountScope';
import type { DisplayedPhoto } from '@/domain/projectPhotos';
import { useServices } from '@/services';
import { getPhotoPath, usePhotoUploadStore } from '@/storage/photoUploadStore';

/** Returns the photos in the upload queue, with the URIs of their files. */
export function useLocalPhotos(): DisplayedPhoto[] {
  const { userId } = useAccount();
  const { files } = useServices();
  const uploads = usePhotoUploadStore((state) => state.uploads);
  return useMemo(
    () =>
      uploads.map((upload) => {
        const uri = files.getUri(getPhotoPath(userId, upload.id));
        return { ...upload, url: uri, thumbUrl: uri };
      }),
    [uploads, files, userId],
  );
}
