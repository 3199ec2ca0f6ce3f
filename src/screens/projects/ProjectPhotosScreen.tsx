import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { useProject } from '@/api/projects';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { PhotoViewer } from '@/components/common/PhotoViewer';
import { mergeProjectPhotos } from '@/domain/projectPhotos';
import { useLocalPhotos } from '@/hooks/projects/useLocalPhotos';
import { usePhotoActions } from '@/hooks/projects/usePhotoActions';
import type { RootScreenProps } from '@/navigation/types';

export function ProjectPhotosScreen({
  route,
  navigation,
}: RootScreenProps<'ProjectPhotos'>): ReactElement {
  const { projectId, ownerUsername, photoId } = route.params;
  const { data: project } = useProject(projectId, ownerUsername);
  const currentPhotos = mergeProjectPhotos(
    { id: projectId, photos: project?.photos ?? [] },
    useLocalPhotos(),
  );
  // A snapshot of the order, so that a live update does not replace the photo on screen.
  const [initialPhotos] = useState(currentPhotos);
  const photos = initialPhotos.map(
    (photo) => currentPhotos.find(({ id }) => id === photo.id) ?? photo,
  );

  function closeViewer(): void {
    // A slow deletion can finish after the viewer has closed.
    if (navigation.isFocused()) navigation.goBack();
  }
  const actions = usePhotoActions(closeViewer);

  function renderDeleteButton(index: number): ReactElement | null {
    const photo = photos[index];
    const isTransferring = photo?.state === 'pending' || photo?.state === 'uploading';
    if (!photo || !project?.isOwn || isTransferring) return null;
    return (
      <IconButton
        icon={TrashIcon}
        label="Delete photo"
        variant="media"
        onPress={() => actions.requestRemoval(photo)}
      />
    );
  }

  return (
    <>
      <PhotoViewer
        photos={photos}
        initialIndex={Math.max(
          0,
          photos.findIndex(({ id }) => id === photoId),
        )}
        renderActions={renderDeleteButton}
        onClose={closeViewer}
      />
      <ConfirmDialog {...actions.dialogProps} />
    </>
  );
}
