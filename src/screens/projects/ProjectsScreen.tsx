import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { LibraryList } from '@/components/library/LibraryList';
import { QueueList } from '@/components/library/QueueList';
import { MainTabHeader } from '@/components/navigation/MainTabHeader';
import { ProjectListActions, ProjectListFilters } from '@/components/projects/ProjectListControls';
import { ProjectListView } from '@/components/projects/ProjectListView';
import { useProjectList } from '@/hooks/projects/useProjectList';

const SEGMENTS = [
  { value: 'projects', label: 'Projects' },
  { value: 'queue', label: 'Queue' },
  { value: 'library', label: 'Library' },
] as const;

export function ProjectsScreen(): ReactElement {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('projects');
  const list = useProjectList();
  const isProjectList = segment === 'projects';
  return (
    <Screen
      header={
        <MainTabHeader
          title="Projects"
          actions={isProjectList && <ProjectListActions list={list} />}
        >
          <SegmentedControl
            label="Lists"
            options={SEGMENTS}
            value={segment}
            onChange={setSegment}
          />
          {isProjectList && <ProjectListFilters list={list} />}
        </MainTabHeader>
      }
    >
      {isProjectList && <ProjectListView list={list} />}
      {segment === 'queue' && <QueueList />}
      {segment === 'library' && <LibraryList />}
    </Screen>
  );
}
