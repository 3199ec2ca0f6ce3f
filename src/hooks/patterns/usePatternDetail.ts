import type { Schemas } from '@/api/client';
import { usePattern } from '@/api/patterns';
import type { QueryState } from '@/api/queryState';
import { replaceQueryData } from '@/api/replaceQueryData';
import { useRefreshStash } from '@/api/stash';
import { type DetailPhotos, useDetailPhotos } from '@/hooks/common/useDetailPhotos';

interface PatternDetailState extends DetailPhotos {
  query: QueryState<Schemas['PatternDetail']>;
  /** The same query, whose data is the row's summary until the record has loaded. */
  summaryQuery: QueryState<Schemas['PatternSummary']>;
  refreshPattern: () => Promise<unknown>;
}

export function usePatternDetail(
  patternId: number,
  rowSummary?: Schemas['PatternSummary'],
): PatternDetailState {
  const query = usePattern(patternId);
  const refreshStash = useRefreshStash();
  const detail = query.data;
  const summary = detail?.summary ?? rowSummary;
  const { photos, openPhoto } = useDetailPhotos(summary, detail?.photos);

  return {
    query,
    summaryQuery: replaceQueryData(query, summary),
    photos,
    openPhoto,
    refreshPattern: () => Promise.all([query.refetch(), refreshStash()]),
  };
}
