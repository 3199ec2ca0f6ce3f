import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/errors';
import { useCachedProjectSummary, useProject } from '@/api/projects';
import { DataDetail } from '@/components/data/DataDetail';
import { MemberProjectDetail } from '@/components/projects/MemberProjectDetail';
import { OwnProjectDetail } from '@/components/projects/OwnProjectDetail';
import type { RootScreenProps } from '@/navigation/types';

export function ProjectDetailScreen({ route }: RootScreenProps<'ProjectDetail'>): ReactElement {
  const { projectId, ownerUsername, preview } = route.params;
  const query = useProject(projectId, ownerUsername);
  const listSummary = useCachedProjectSummary(projectId);
  const ownSummary = query.data?.isOwn ? query.data : listSummary;

  if (ownSummary && !hasErrorCode(query.error, 'not_found')) {
    return <OwnProjectDetail summary={ownSummary} query={query} />;
  }
  return (
    <DataDetail query={query} screenTitle="Project" preview={preview}>
      {(project) => <MemberProjectDetail project={project} onRefresh={query.refetch} />}
    </DataDetail>
  );
}
