import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { MainTabHeader } from '@/components/navigation/MainTabHeader';
import { ProjectListActions, ProjectListFilters } from '@/components/projects/ProjectListControls';
import { ProjectListView } from '@/components/projects/ProjectListView';
import { useProjectList } from '@/hooks/projects/useProjectList';

export function ProjectsScreen(): ReactElement {
  const list = useProjectList();
  return (
    <Screen
      header={
        <MainTabHeader title="Projects" actions={<ProjectListActions list={list} />}>
          <ProjectListFilters list={list} />
        </MainTabHeader>
      }
    >
      <ProjectListView list={list} />
    </Screen>
  );
}
