import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { QueueEntry } from '@/domain/queue';

import { useApi } from './accountScope';
import { getData } from './client';
import { PERMANENT_QUERY } from './queryClient';

const QUEUE_QUERY_KEY = ['queue'];

export function useQueue({ isSilent = false } = {}): UseQueryResult<QueueEntry[]> {
  const api = useApi();
  return useQuery({
    ...PERMANENT_QUERY,
    meta: { ...PERMANENT_QUERY.meta, isSilent },
    queryKey: QUEUE_QUERY_KEY,
    queryFn: async ({ signal }) => (await getData(api.GET('/queue', { signal }))).items,
  });
}

function refetchQueue(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: QUEUE_QUERY_KEY });
}

/** The most recent write of each account. */
const latestWrites = new WeakMap<QueryClient, Promise<unknown>>();

/**
 * Shows `update` while `write` runs and undoes it if `write` fails. Writes are sent in order, since
 * a position depends on the previous moves. The queue is refetched after the last one.
 */
export async function writeQueueOptimistically(
  queryClient: QueryClient,
  update: (entries: QueueEntry[]) => QueueEntry[],
  write: () => Promise<unknown>,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: QUEUE_QUERY_KEY });
  const previousEntries = queryClient.getQueryData<QueueEntry[]>(QUEUE_QUERY_KEY);
  queryClient.setQueryData(QUEUE_QUERY_KEY, previousEntries && update(previousEntries));

  const currentWrite = (latestWrites.get(queryClient) ?? Promise.resolve()).then(write, write);
  latestWrites.set(queryClient, currentWrite);
  try {
    await currentWrite;
  } catch (error) {
    queryClient.setQueryData(QUEUE_QUERY_KEY, previousEntries);
    throw error;
  } finally {
    if (latestWrites.get(queryClient) === currentWrite) refetchQueue(queryClient);
  }
}

export function cacheQueueEntry(queryClient: QueryClient, entry: QueueEntry): void {
  queryClient.setQueryData<QueueEntry[]>(QUEUE_QUERY_KEY, (entries) =>
    entries?.every(({ id }) => id !== entry.id) ? [...entries, entry] : entries,
  );
  refetchQueue(queryClient);
}
