import type { ReactElement } from 'react';

import { CameraStep } from '@/components/projects/CameraStep';
import { CropStep } from '@/components/projects/CropStep';
import { useAddPhoto } from '@/hooks/projects/useAddPhoto';
import type { RootScreenProps } from '@/navigation/types';

export function AddPhotoScreen({ route, navigation }: RootScreenProps<'AddPhoto'>): ReactElement {
  const { image, isBusy, acquireImage, discardImage, uploadImage } = useAddPhoto(
    route.params.projectId,
  );
  return image ? (
    <CropStep image={image} isSaving={isBusy} onBack={discardImage} onUpload={uploadImage} />
  ) : (
    <CameraStep isBusy={isBusy} acquireImage={acquireImage} onClose={() => navigation.goBack()} />
  );
}
