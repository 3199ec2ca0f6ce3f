import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { usePatternProjects } from '@/api/projects';
import { getLoadStatus } from '@/api/queryState';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SkeletonBlock } from '@/components/common/Skeleton';
import type { RootNavigation } from '@/navigation/types';

import { GalleryCard } from './GalleryCard';

const PREVIEW_COUNT = 8;
const SKELETON_KEYS = ['first', 'second', 'third', 'fourth'];

const MESSAGES = {
  ready: 'No one has shared a photo of this yet.',
  offline: 'Connect to see what others made.',
  failed: 'Couldn’t load other members’ projects.',
};

/** A section for Pattern detail: the first projects made from the pattern, and a link to all. */
export function ProjectStrip({ patternId }: { patternId: number }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const query = usePatternProjects(patternId);
  const status = getLoadStatus(query);
  const projects = query.data?.pages[0]?.projects.slice(0, PREVIEW_COUNT) ?? [];
  return (
    <View className="gap-2">
      <SectionTitle
        title="Made by members"
        action={
          <Button
            label="See all"
            aria-label="See all projects"
            variant="text"
            size="small"
            onPress={() => navigation.push('ProjectGallery', { patternId })}
          />
        }
      />
      {status !== 'loading' && projects.length === 0 ? (
        <AppText variant="secondary" className="px-1">
          {MESSAGES[status]}
        </AppText>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-4"
          contentContainerClassName="gap-2 px-4"
        >
          {status === 'loading'
            ? SKELETON_KEYS.map((key) => (
                <SkeletonBlock key={key} className="h-[142px] w-28 rounded-card" />
              ))
            : projects.map((project) => (
                <GalleryCard key={project.id} project={project} isCompact />
              ))}
        </ScrollView>
      )}
    </View>
  );
}
