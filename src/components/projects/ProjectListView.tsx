import { useNavigation } from '@react-navigation/native';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import LayersIcon from 'lucide-react-native/icons/layers';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { getLoadStatus } from '@/api/queryState';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { FloatingActionButton } from '@/components/common/FloatingActionButton';
import { ListRow } from '@/components/common/ListRow';
import { DataList } from '@/components/data/DataList';
import type { ProjectSummary } from '@/domain/projects';
import { formatCount } from '@/domain/text';
import type { ProjectList } from '@/hooks/projects/useProjectList';
import { usePendingPhotoCount } from '@/storage/photoUploadStore';
import { FLOATING_BUTTON_CLEARANCE } from '@/styles/layout';

import { ProjectCard } from './ProjectCard';

const getProjectId = (project: ProjectSummary): number => project.id;
const renderProject = (project: ProjectSummary): ReactElement => <ProjectCard project={project} />;

export function ProjectListView({ list }: { list: ProjectList }): ReactElement {
  const navigation = useNavigation();
  const pendingPhotoCount = usePendingPhotoCount();
  const openCastOn = (): void => navigation.navigate('CastOn');
  // An empty or error state has its own action, which the button would cover on a small phone.
  const status = getLoadStatus(list.query);
  const hasStateAction = status === 'failed' || (status === 'ready' && list.projects.length === 0);

  const emptyState = list.query.data?.length ? (
    <EmptyState
      icon={SearchXIcon}
      title="No projects match"
      message="Try another word or status."
      action={{ label: 'Show all projects', onPress: list.clearFilters }}
    />
  ) : (
    <EmptyState
      icon={LayersIcon}
      title="Nothing on the needles yet"
      message="Cast on to keep your notes, photos and progress together."
      action={{ label: 'Cast on', onPress: openCastOn }}
    />
  );
  const pendingPhotosRow = pendingPhotoCount > 0 && (
    <Card className="py-1">
      <ListRow
        icon={CloudUploadIcon}
        title={`${formatCount(pendingPhotoCount, 'photo')} not on Ravelry yet`}
        onPress={() => navigation.navigate('PhotoUploads')}
      />
    </Card>
  );

  return (
    <>
      <DataList
        scrollResetKey={`${list.status}/${list.sort}`}
        query={list.query}
        items={list.projects}
        getKey={getProjectId}
        renderItem={renderProject}
        header={pendingPhotosRow}
        emptyState={emptyState}
        bottomClearance={FLOATING_BUTTON_CLEARANCE}
      />
      {!hasStateAction && <FloatingActionButton label="Cast on" onPress={openCastOn} />}
    </>
  );
}
