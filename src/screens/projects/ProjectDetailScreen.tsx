import type { ReactElement } from 'react';

import { useProject } from '@/api/projects';
import { DataDetail } from '@/components/data/DataDetail';
import { MemberProjectDetail } from '@/components/projects/MemberProjectDetail';
import { OwnProjectDetail } from '@/components/projects/OwnProjectDetail';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import type { RootScreenProps } from '@/navigation/types';

export function ProjectDetailScreen({ route }: RootScreenProps<'ProjectDetail'>): ReactElement {
  const query = useProject(route.params.projectId, route.params.ownerUsername);
  const refreshControl = usePullToRefresh(query.refetch);
  return (
    <DataDetail query={query} screenTitle="Project">
      {(project) => {
        const Detail = project.isOwn ? OwnProjectDetail : MemberProjectDetail;
        return <Detail project={project} refreshControl={refreshControl} />;
      }}
    </DataDetail>
  );
}
