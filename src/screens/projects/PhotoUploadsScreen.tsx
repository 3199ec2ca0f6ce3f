import CloudCheckIcon from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useConnectionStore } from '@/api/connection';
import { useProjects } from '@/api/projects';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { StackHeader } from '@/components/common/StackHeader';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { getUploadMessage } from '@/components/projects/getUploadMessage';
import { PhotoTile } from '@/components/projects/PhotoTile';
import { getProjectName } from '@/domain/projects';
import { useLocalPhotos } from '@/hooks/projects/useLocalPhotos';
import { usePhotoActions } from '@/hooks/projects/usePhotoActions';
import type { RootScreenProps } from '@/navigation/types';

/** Every unfinished upload, including those whose project no longer exists. */
export function PhotoUploadsScreen({ navigation }: RootScreenProps<'PhotoUploads'>): ReactElement {
  const photos = useLocalPhotos();
  const { data: projects } = useProjects();
  const actions = usePhotoActions();
  const hasNetwork = useConnectionStore((connection) => connection.hasNetwork);
  return (
    <Screen header={<StackHeader title="Photo uploads" banner={<ConnectionBanner />} />}>
      <ScreenScrollView>
        {photos.length === 0 && (
          <EmptyState
            icon={CloudCheckIcon}
            title="Nothing left to upload"
            action={{ label: 'Back to projects', onPress: () => navigation.goBack() }}
          />
        )}
        {photos.map((photo, index) => {
          const { id: photoId, projectId } = photo;
          const project = projects?.find(({ id }) => id === projectId);
          return (
            <Card key={photoId} className="flex-row items-center gap-3.5 p-2 pr-4">
              <View className="h-28 w-28">
                <PhotoTile
                  photo={photo}
                  label={`Photo ${index + 1}`}
                  actions={actions}
                  onOpen={() => navigation.navigate('ProjectPhotos', { projectId, photoId })}
                />
              </View>
              <View className="flex-1 gap-0.5">
                <AppText variant="heading" numberOfLines={2}>
                  {project ? getProjectName(project) : 'Project photo'}
                </AppText>
                <AppText variant="secondary">{getUploadMessage(photo, hasNetwork)}</AppText>
              </View>
            </Card>
          );
        })}
      </ScreenScrollView>
      <ConfirmDialog {...actions.dialogProps} />
    </Screen>
  );
}
