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
  const localPhotos = useLocalPhotos();
  // A snapshot, so that a live update does not change the photo on screen.
  const [photos] = useState(() =>
    mergeProjectPhotos({ id: projectId, photos: project?.photos ?? [] }, localPhotos),
  );
  const closeViewer = (): void => navigation.goBack();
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
