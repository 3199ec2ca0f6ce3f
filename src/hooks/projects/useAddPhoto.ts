import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { useAccount } from '@/api/accountScope';
import { showToast } from '@/components/common/showToast';
import { MAX_PHOTO_EDGE } from '@/domain/projectPhotos';
import { useServices } from '@/services';
import type { ImageEdit, LocalImage } from '@/services/imageEditor';
import { addUpload, getPhotoPath } from '@/storage/photoUploadStore';

export type CropResult = Omit<ImageEdit, 'maxLongEdge'>;

export interface AddPhoto {
  /** Null until a photo has been taken or picked. */
  image: LocalImage | null;
  isBusy: boolean;
  acquireImage: (getImage: () => Promise<LocalImage | null>) => void;
  discardImage: () => void;
  uploadImage: (crop: CropResult) => void;
}

export function useAddPhoto(projectId: number): AddPhoto {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { crashReporter, files, haptics, imageEditor } = useServices();
  const [image, setImage] = useState<LocalImage | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);
  const isQueued = useRef(false);

  // Android's back button returns from the crop step to the camera.
  usePreventRemove(image !== null, ({ data }) => {
    if (isQueued.current) navigation.dispatch(data.action);
    else if (!isRunning.current) setImage(null);
  });

  async function runExclusively(task: () => Promise<void>, failureMessage: string): Promise<void> {
    if (isRunning.current || isQueued.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await task();
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ tone: 'error', message: failureMessage });
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  async function queueImage(crop: CropResult): Promise<void> {
    if (!image) return;
    const jpeg = await imageEditor.renderJpeg(image, { ...crop, maxLongEdge: MAX_PHOTO_EDGE });
    const uploadId = randomUUID();
    await files.importFile(jpeg.uri, getPhotoPath(userId, uploadId));
    addUpload(userId, uploadId, projectId);
    isQueued.current = true;
    haptics.play('success');
    navigation.goBack();
  }

  return {
    image,
    isBusy,
    acquireImage: (getImage) =>
      void runExclusively(
        async () => setImage(await getImage()),
        'Couldn’t get that photo. Please try again.',
      ),
    discardImage: () => setImage(null),
    uploadImage: (crop) =>
      void runExclusively(
        () => queueImage(crop),
        'Couldn’t save the photo. Check that your phone has free space.',
      ),
  };
}
