import type { ReactElement } from 'react';

import { useProject } from '@/api/projects';
import { DataDetail } from '@/components/data/DataDetail';
import { EditProjectForm } from '@/components/projects/EditProjectForm';
import type { RootScreenProps } from '@/navigation/types';

export function EditProjectScreen({ route }: RootScreenProps<'EditProject'>): ReactElement {
  const query = useProject(route.params.projectId);
  return (
    <DataDetail query={query} screenTitle="Edit project" skeleton="text">
      {(project) => <EditProjectForm project={project} />}
    </DataDetail>
  );
}
