import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Project, ProjectSummary } from '@/domain/projects';

import { useAccountScope, useApi, type AccountScope } from './accountScope';
import { getData, type ApiClient, type Schemas } from './client';
import { PERMANENT_QUERY } from './queryClient';

const PROJECT_LIST_KEY = ['projects'] as const;
/** Shows the result of another device's upload even while the event socket is down. */
const PROCESSING_REFETCH_INTERVAL_MS = 10_000;

function getProjectKey(projectId: number): readonly ['project', number] {
  return ['project', projectId];
}

export function useProjects(): UseQueryResult<ProjectSummary[]> {
  const api = useApi();
  return useQuery({
    ...PERMANENT_QUERY,
    queryKey: PROJECT_LIST_KEY,
    queryFn: async ({ signal }) => (await getData(api.GET('/projects', { signal }))).projects,
  });
}

/** Returns the project's entry in the member's cached list. It sends no request. */
export function useCachedProjectSummary(projectId: number): ProjectSummary | undefined {
  const projects = useAccountScope().queryClient.getQueryData<ProjectSummary[]>(PROJECT_LIST_KEY);
  return projects?.find(({ id }) => id === projectId);
}

export function getProjectQueryOptions(
  { api, account }: AccountScope,
  projectId: number,
  ownerUsername = account.username,
): UseQueryOptions<Project> {
  const params = { path: { projectId }, query: { owner: ownerUsername } };
  const isOwn = ownerUsername.toLowerCase() === account.username.toLowerCase();
  return {
    ...(isOwn && PERMANENT_QUERY),
    queryKey: getProjectKey(projectId),
    queryFn: ({ signal }) => getData(api.GET('/projects/{projectId}', { params, signal })),
    refetchInterval: ({ state }) =>
      state.data?.photos.some((photo) => photo.state === 'processing')
        ? PROCESSING_REFETCH_INTERVAL_MS
        : false,
  };
}

/** `ownerUsername` defaults to the signed-in member. */
export function useProject(projectId: number, ownerUsername?: string): UseQueryResult<Project> {
  return useQuery(getProjectQueryOptions(useAccountScope(), projectId, ownerUsername));
}

export function usePatternProjects(
  patternId: number,
): UseInfiniteQueryResult<InfiniteData<Schemas['GalleryPage']>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['pattern-projects', patternId],
    queryFn: ({ pageParam: page, signal }) =>
      getData(
        api.GET('/patterns/{patternId}/projects', {
          params: { path: { patternId }, query: { page } },
          signal,
        }),
      ),
    initialPageParam: 1,
    getNextPageParam: (lastPage) => lastPage.nextPage,
  });
}

export function createProject(
  api: ApiClient,
  body: Schemas['NewProject'],
  idempotencyKey: string,
  resend: boolean,
): Promise<Project> {
  const params = { header: { 'Idempotency-Key': idempotencyKey }, query: { resend } };
  return getData(api.POST('/projects', { params, body }));
}

export function updateProject(
  api: ApiClient,
  projectId: number,
  body: Schemas['ProjectUpdate'],
): Promise<Project> {
  return getData(api.PATCH('/projects/{projectId}', { params: { path: { projectId } }, body }));
}

/** Refetches the list and one project, or every project if `projectId` is null. */
export function invalidateProjects(queryClient: QueryClient, projectId: number | null): void {
  void queryClient.invalidateQueries({ queryKey: PROJECT_LIST_KEY });
  void queryClient.invalidateQueries({
    queryKey: projectId === null ? ['project'] : getProjectKey(projectId),
  });
}

/** Shows a saved project in its detail and in the list at once. */
export function cacheSavedProject(scope: AccountScope, project: Project): void {
  const { queryClient } = scope;
  const options = queryClient.defaultQueryOptions(getProjectQueryOptions(scope, project.id));
  // Building the query from its options makes a new project permanent.
  queryClient.getQueryCache().build(queryClient, options).setData(project);
  queryClient.setQueryData<ProjectSummary[]>(
    PROJECT_LIST_KEY,
    (projects) => projects && [project, ...projects.filter(({ id }) => id !== project.id)],
  );
  invalidateProjects(queryClient, project.id);
}

/** Replaces or appends one photo of a cached project, or removes it if `photo` is null. */
export function cacheProjectPhoto(
  queryClient: QueryClient,
  projectId: number,
  photoId: string,
  photo: Schemas['ProjectPhoto'] | null,
): void {
  queryClient.setQueryData<Project>(getProjectKey(projectId), (project) => {
    if (!project) return undefined;
    const photos = project.photos.filter(({ id }) => id !== photoId);
    const index = project.photos.findIndex(({ id }) => id === photoId);
    if (photo) photos.splice(index < 0 ? photos.length : index, 0, photo);
    return { ...project, photos };
  });
  invalidateProjects(queryClient, projectId);
}
