import type { RemoteCollection } from '@/domain/favorites/ravelryImport';

import type { AccountScope } from './accountScope';
import { getData } from './client';
import { ApiError } from './errors';

const QUERY_KEY = 'remote-favorites';
const RESUME_PERIOD_MS = 5 * 60_000;

export interface ImportProgress {
  step: 'favorites' | 'bundles';
  completedCount: number;
  totalCount: number;
}

interface Download extends Pick<AccountScope, 'api' | 'queryClient'> {
  signal: AbortSignal;
  onProgress: (progress: ImportProgress) => void;
}

/** Responses stay in memory, so a download that failed or was cancelled resumes where it stopped. */
async function fetchPart<Data>(
  { queryClient, signal }: Download,
  key: [string, number],
  queryFn: () => Promise<Data>,
): Promise<Data> {
  const data = await queryClient.fetchQuery({
    queryKey: [QUERY_KEY, ...key],
    queryFn,
    staleTime: RESUME_PERIOD_MS,
    networkMode: 'always',
    meta: { persistence: 'none' },
  });
  if (signal.aborted) throw new ApiError('cancelled');
  return data;
}

async function fetchFavorites(download: Download): Promise<Omit<RemoteCollection, 'bundles'>> {
  const favorites: RemoteCollection['favorites'] = [];
  let unsupportedCount = 0;
  let unavailableCount = 0;
  for (let page = 1; ; page += 1) {
    const response = await fetchPart(download, ['favorites', page], () =>
      getData(download.api.GET('/favorites', { params: { query: { page } } })),
    );
    favorites.push(...response.items);
    unsupportedCount += response.unsupportedCount;
    unavailableCount += response.unavailableCount;
    download.onProgress({
      step: 'favorites',
      completedCount: favorites.length + unsupportedCount + unavailableCount,
      totalCount: response.totalCount,
    });
    if (!response.hasMore) return { favorites, unsupportedCount, unavailableCount };
  }
}

async function fetchBundles(download: Download): Promise<RemoteCollection['bundles']> {
  const bundles: RemoteCollection['bundles'] = [];
  for (let page = 1, hasMore = true; hasMore; page += 1) {
    const response = await fetchPart(download, ['bundles', page], () =>
      getData(download.api.GET('/bundles', { params: { query: { page } } })),
    );
    bundles.push(...response.items.map((bundle) => ({ ...bundle, items: [] })));
    hasMore = response.hasMore;
  }
  for (const [index, bundle] of bundles.entries()) {
    download.onProgress({ step: 'bundles', completedCount: index, totalCount: bundles.length });
    const path = { bundleId: bundle.id };
    const response = await fetchPart(download, ['bundle-items', bundle.id], () =>
      getData(download.api.GET('/bundles/{bundleId}/items', { params: { path } })),
    );
    bundle.items = response.items;
  }
  return bundles;
}

/** Downloads every favorite and bundle that the member has on Ravelry. */
export async function fetchRemoteCollection(download: Download): Promise<RemoteCollection> {
  const favorites = await fetchFavorites(download);
  const bundles = await fetchBundles(download);
  download.queryClient.removeQueries({ queryKey: [QUERY_KEY] });
  return { ...favorites, bundles };
}
