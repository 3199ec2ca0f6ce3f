import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/client';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Photo } from '@/components/common/Photo';
import { getProjectName } from '@/domain/projects';
import type { RootNavigation } from '@/navigation/types';

interface GalleryCardProps {
  project: Schemas['GalleryProject'];
  /** A small card with only the maker's name, for a horizontal strip. */
  isCompact?: boolean;
}

export const GalleryCard = memo(function GalleryCard({
  project,
  isCompact = false,
}: GalleryCardProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { id: projectId, ownerUsername } = project;
  const name = getProjectName(project);
  return (
    <Card
      aria-label={`${name} by ${ownerUsername}`}
      onPress={() => navigation.push('ProjectDetail', { projectId, ownerUsername })}
      className={isCompact ? 'w-28 p-0' : 'grow p-0'}
    >
      <Photo
        uri={isCompact ? project.thumbUrl : project.photoUrl}
        className="aspect-square w-full rounded-none"
      />
      <View className={isCompact ? 'px-2.5 py-1.5' : 'px-3 py-2.5'}>
        {!isCompact && (
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
        )}
        <AppText variant="caption" numberOfLines={1}>
          {ownerUsername}
        </AppText>
      </View>
    </Card>
  );
});
