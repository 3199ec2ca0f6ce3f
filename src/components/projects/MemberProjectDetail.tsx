import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { PhotoDetailLayout } from '@/components/common/PhotoDetailLayout';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { getProjectName, type Project } from '@/domain/projects';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';

import { ProjectFavoriteButton } from './ProjectFavoriteButton';
import { ProjectSections } from './ProjectSections';

interface MemberProjectDetailProps {
  project: Project;
  onRefresh: () => Promise<unknown>;
}

/** Another member's project, which is read-only. */
export function MemberProjectDetail({
  project,
  onRefresh,
}: MemberProjectDetailProps): ReactElement {
  const navigation = useNavigation();
  const refreshControl = usePullToRefresh(onRefresh);
  const { id: projectId, ownerUsername, photos } = project;
  const name = getProjectName(project);
  return (
    <PhotoDetailLayout
      title={name}
      photos={photos}
      onPhotoPress={(index) =>
        navigation.navigate('ProjectPhotos', {
          projectId,
          ownerUsername,
          photoId: photos[index]?.id,
        })
      }
      renderActions={(variant) => <ProjectFavoriteButton project={project} variant={variant} />}
      banner={<ConnectionBanner />}
      refreshControl={refreshControl}
    >
      <View className="gap-2">
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        <View className="flex-row items-center gap-2">
          <Avatar name={ownerUsername} uri={project.ownerAvatarUrl} size={28} />
          <AppText variant="secondary" className="shrink">{`by ${ownerUsername}`}</AppText>
        </View>
      </View>
      <ProjectSections project={project} />
    </PhotoDetailLayout>
  );
}
