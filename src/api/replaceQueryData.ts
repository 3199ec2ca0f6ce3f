import type { QueryState } from './queryState';

/** Returns the state of `query` with other data, such as a list row that stands in for its record. */
export function replaceQueryData<Data>(
  query: QueryState,
  data: Data | undefined,
): QueryState<Data> {
  const { error, isPaused, isFetching, isEnabled, isPlaceholderData, refetch } = query;
  return { data, error, isPaused, isFetching, isEnabled, isPlaceholderData, refetch };
}
