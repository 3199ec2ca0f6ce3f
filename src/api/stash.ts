import {
  type QueryClient,
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { memoizeByIdentity } from '@/domain/memoize';
import {
  type AllocationRecords,
  applyAllocations,
  type StashItem,
  toAllocationRecord,
} from '@/domain/stashAllocation';

import { useApi } from './accountScope';
import { getData, type Schemas } from './client';
import { PERMANENT_QUERY } from './queryClient';

const STASH_KEY = ['stash'];
const ALLOCATIONS_KEY = ['stashAllocations'];
const ALLOCATION_CHECK_KEY = ['stashAllocationCheck'];
const STASH_STALE_TIME_MS = 5 * 60_000;
const DEFAULT_ALLOCATION_MAX_AGE_MS = 60_000;

/** The limit of `GET /stash/details`. */
const MAX_CHECKED_ENTRY_COUNT = 20;

export interface Stash {
  query: UseQueryResult<Schemas['StashList']>;
  /** The entries with every known allocation subtracted; undefined until the stash has loaded. */
  items: StashItem[] | undefined;
}

const NO_RECORDS: AllocationRecords = {};

/** All screens share one result, so opening a screen does no work per stash entry. */
const getStashItems = memoizeByIdentity((entries: Schemas['StashEntry'][]) =>
  memoizeByIdentity((records: AllocationRecords) => applyAllocations(entries, records)),
);

function updateEntries(
  queryClient: QueryClient,
  update: (entries: Schemas['StashEntry'][]) => Schemas['StashEntry'][],
): void {
  const updatedAt = queryClient.getQueryState(STASH_KEY)?.dataUpdatedAt;
  queryClient.setQueryData<Schemas['StashList']>(
    STASH_KEY,
    (stash) => stash && { items: update(stash.items) },
    { updatedAt },
  );
}

/** Makes `details` visible to every `useStash`. An id in `requestedIds` without a detail is gone. */
function recordStashDetails(
  queryClient: QueryClient,
  requestedIds: readonly number[],
  details: readonly Schemas['StashDetail'][],
): void {
  const newRecords = details.map((detail) => [
    detail.entry.id,
    toAllocationRecord(detail, Date.now()),
  ]);
  // No `useStash` may have created the query yet.
  queryClient.setQueryDefaults(ALLOCATIONS_KEY, PERMANENT_QUERY);
  queryClient.setQueryData<AllocationRecords>(ALLOCATIONS_KEY, (records) => ({
    ...records,
    ...Object.fromEntries(newRecords),
  }));

  const entriesById = new Map(details.map(({ entry }) => [entry.id, entry]));
  const isOutdated = ({ id, totalYards }: Schemas['StashEntry']): boolean =>
    requestedIds.includes(id) && entriesById.get(id)?.totalYards !== totalYards;
  // Rewriting the stash stores all of it again, so it happens only for a real difference.
  if (!queryClient.getQueryData<Schemas['StashList']>(STASH_KEY)?.items.some(isOutdated)) return;
  updateEntries(queryClient, (entries) =>
    entries.flatMap((entry) => (isOutdated(entry) ? (entriesById.get(entry.id) ?? []) : entry)),
  );
}

export function useStash(): Stash {
  const api = useApi();
  const query = useQuery({
    ...PERMANENT_QUERY,
    queryKey: STASH_KEY,
    queryFn: () => getData(api.GET('/stash')),
    staleTime: STASH_STALE_TIME_MS,
  });
  const { data: records } = useQuery<AllocationRecords>({
    ...PERMANENT_QUERY,
    queryKey: ALLOCATIONS_KEY,
    queryFn: skipToken,
  });
  const entries = query.data?.items;
  const items = entries && getStashItems(entries)(records ?? NO_RECORDS);
  return { query, items };
}

export function useStashEntry(stashEntryId: number): UseQueryResult<Schemas['StashDetail']> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['stashEntry', stashEntryId],
    queryFn: async ({ signal }) => {
      const params = { path: { stashEntryId } };
      const detail = await getData(api.GET('/stash/{stashEntryId}', { params, signal }));
      recordStashDetails(queryClient, [stashEntryId], [detail]);
      return detail;
    },
  });
}

/** Loads the allocations of the first 20 `entryIds`, except those checked within `maxAgeMs`. */
export function useAllocationCheck(
  entryIds: readonly number[],
  maxAgeMs = DEFAULT_ALLOCATION_MAX_AGE_MS,
): UseQueryResult<null> {
  const api = useApi();
  const queryClient = useQueryClient();
  const sortedIds = entryIds.slice(0, MAX_CHECKED_ENTRY_COUNT).sort((a, b) => a - b);
  return useQuery({
    queryKey: [...ALLOCATION_CHECK_KEY, sortedIds, maxAgeMs],
    queryFn: async () => {
      const records = queryClient.getQueryData<AllocationRecords>(ALLOCATIONS_KEY);
      const staleIds = sortedIds.filter(
        (id) => Date.now() - (records?.[id]?.checkedAt ?? 0) >= maxAgeMs,
      );
      if (staleIds.length === 0) return null;
      const params = { query: { id: staleIds } };
      const { items } = await getData(api.GET('/stash/details', { params }));
      recordStashDetails(queryClient, staleIds, items);
      return null;
    },
    enabled: sortedIds.length > 0,
    meta: { persistence: 'none', isSilent: true },
  });
}

/** False once the check has failed or is offline, so that its result cannot be waited for. */
export function isAllocationCheckPending(check: UseQueryResult<null>): boolean {
  return !check.isError && !check.isPaused;
}

/** Returns a function that reloads the stash and the allocations that mounted screens check. */
export function useRefreshStash(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    queryClient.setQueryData<AllocationRecords>(
      ALLOCATIONS_KEY,
      (records) =>
        records &&
        Object.fromEntries(
          Object.entries(records).map(([id, record]) => [id, { ...record, checkedAt: 0 }]),
        ),
    );
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: STASH_KEY }),
      queryClient.invalidateQueries({ queryKey: ALLOCATION_CHECK_KEY }),
    ]);
  }, [queryClient]);
}
