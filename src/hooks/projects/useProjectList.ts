import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { useAccountScope } from '@/api/accountScope';
import { getProjectQueryOptions, useProjects } from '@/api/projects';
import {
  selectProjects,
  type ProjectSort,
  type ProjectStatus,
  type ProjectSummary,
} from '@/domain/projects';
import { useIsTabUnvisited } from '@/hooks/common/useIsTabUnvisited';
import { useProjectListStore } from '@/storage/projectListStore';

const MAX_PREFETCHED_PROJECTS = 8;

export interface ProjectList {
  query: UseQueryResult<ProjectSummary[]>;
  projects: ProjectSummary[];
  sort: ProjectSort;
  status: ProjectStatus | null;
  setStatus: (status: ProjectStatus | null) => void;
  /** Null while the search field is closed. */
  searchText: string | null;
  setSearchText: (text: string | null) => void;
  clearFilters: () => void;
}

/** Stores the details of the active projects, so that they open at once and offline. */
function usePrefetchedActiveProjects(projects: ProjectSummary[] | undefined): void {
  const scope = useAccountScope();
  useEffect(() => {
    selectProjects(projects ?? [], { searchText: '', status: 'in_progress', sort: 'updated' })
      .slice(0, MAX_PREFETCHED_PROJECTS)
      .forEach(({ id }) => void scope.queryClient.prefetchQuery(getProjectQueryOptions(scope, id)));
  }, [scope, projects]);
}

export function useProjectList(): ProjectList {
  const query = useProjects();
  const sort = useProjectListStore((state) => state.sort);
  const [status, setStatus] = useState<ProjectStatus | null>(null);
  const [searchText, setSearchText] = useState<string | null>(null);
  const appliedText = useDeferredValue(searchText ?? '');
  const projects = useMemo(
    () => selectProjects(query.data ?? [], { searchText: appliedText, status, sort }),
    [query.data, appliedText, status, sort],
  );
  usePrefetchedActiveProjects(useIsTabUnvisited() ? undefined : query.data);

  function clearFilters(): void {
    setStatus(null);
    setSearchText(null);
  }

  return { query, projects, sort, status, setStatus, searchText, setSearchText, clearFilters };
}
