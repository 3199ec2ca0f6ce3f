import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { Schemas } from '@/api/client';
import { usePattern } from '@/api/patterns';
import type { QueryState } from '@/api/queryState';
import { replaceQueryData } from '@/api/replaceQueryData';
import { useRefreshStash } from '@/api/stash';

interface DetailPhoto {
  id?: number;
  url: string;
  thumbUrl: string | null;
}

interface PatternDetailState {
  query: QueryState<Schemas['PatternDetail']>;
  /** The same query, whose data is the row's summary until the record has loaded. */
  summaryQuery: QueryState<Schemas['PatternSummary']>;
  photos: DetailPhoto[];
  openPhoto: (initialIndex: number) => void;
  refreshPattern: () => Promise<unknown>;
}

/** The first photo's preview is the row's image, which is already in the image cache. */
function listPhotos(
  summary: Schemas['PatternSummary'] | undefined,
  detail: Schemas['PatternDetail'] | undefined,
): DetailPhoto[] {
  if (!summary?.photoUrl) return detail?.photos ?? [];
  const [firstPhoto, ...otherPhotos] = detail?.photos ?? [];
  return [
    { id: firstPhoto?.id, url: summary.photoUrl, thumbUrl: summary.thumbUrl },
    ...otherPhotos,
  ];
}

export function usePatternDetail(
  patternId: number,
  rowSummary?: Schemas['PatternSummary'],
): PatternDetailState {
  const navigation = useNavigation();
  const query = usePattern(patternId);
  const refreshStash = useRefreshStash();
  const detail = query.data;
  const summary = detail?.summary ?? rowSummary;
  const photos = useMemo(() => listPhotos(summary, detail), [summary, detail]);

  return {
    query,
    summaryQuery: replaceQueryData(query, summary),
    photos,
    openPhoto: (initialIndex) =>
      navigation.navigate('PhotoViewer', { photos, initialIndex, hasRavelryIds: true }),
    refreshPattern: () => Promise.all([query.refetch(), refreshStash()]),
  };
}
