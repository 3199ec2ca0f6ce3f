import ImagesIcon from 'lucide-react-native/icons/images';
import { useMemo, type ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { usePatternProjects } from '@/api/projects';
import { AdSlot } from '@/components/ads/AdSlot';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { DataList } from '@/components/data/DataList';
import { GalleryCard } from '@/components/projects/GalleryCard';
import { formatCount } from '@/domain/text';
import type { RootScreenProps } from '@/navigation/types';
import { useContentWidth } from '@/styles/layout';

type GalleryProject = Schemas['GalleryProject'];

const MIN_COLUMN_WIDTH = 180;

const getProjectId = (project: GalleryProject): number => project.id;
const renderProject = (project: GalleryProject): ReactElement => <GalleryCard project={project} />;

export function ProjectGalleryScreen({
  route,
  navigation,
}: RootScreenProps<'ProjectGallery'>): ReactElement {
  const query = usePatternProjects(route.params.patternId);
  const pages = query.data?.pages;
  const projects = useMemo(() => pages?.flatMap((page) => page.projects), [pages]);
  const totalCount = pages?.[0]?.totalCount;
  const columnCount = Math.max(2, Math.floor(useContentWidth() / MIN_COLUMN_WIDTH));
  return (
    <Screen
      header={
        <StackHeader
          title="Projects"
          subtitle={totalCount ? `${formatCount(totalCount, 'project')} with photos` : undefined}
          banner={<ConnectionBanner />}
        />
      }
      footer={<AdSlot />}
    >
      <DataList
        query={query}
        items={projects}
        numColumns={columnCount}
        getKey={getProjectId}
        renderItem={renderProject}
        emptyState={
          <EmptyState
            icon={ImagesIcon}
            title="No project photos yet"
            message="Yours could be the first."
            action={{ label: 'Back to the pattern', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
