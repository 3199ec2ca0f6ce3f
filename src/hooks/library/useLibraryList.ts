import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';

import type { Schemas } from '@/api/client';
import { useVolumes } from '@/api/library';
import { belongsToOrigin, type PdfOrigin } from '@/domain/pdfs';
import { createTextMatcher } from '@/domain/textSearch';

import { useSavedPdfs } from './useSavedPdfs';

type Volume = Schemas['Volume'];

export type LibraryFilter = 'all' | 'withPdf' | 'downloaded';

export interface LibraryItem {
  volume: Volume;
  isDownloaded: boolean;
}

export interface LibraryListState {
  query: UseQueryResult<Volume[]>;
  items: LibraryItem[];
  searchText: string;
  filter: LibraryFilter;
  setSearchText: (text: string) => void;
  setFilter: (filter: LibraryFilter) => void;
}

const FILTER_PREDICATES: Record<LibraryFilter, (item: LibraryItem) => boolean> = {
  all: () => true,
  withPdf: ({ volume, isDownloaded }) => volume.hasDownloads || isDownloaded,
  downloaded: ({ isDownloaded }) => isDownloaded,
};

export function getVolumeOrigin({ id, patternId }: Volume): PdfOrigin {
  return { volumeId: id, patternId: patternId ?? undefined };
}

export function useLibraryList(): LibraryListState {
  const query = useVolumes();
  const savedPdfs = useSavedPdfs();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<LibraryFilter>('all');
  const deferredSearchText = useDeferredValue(searchText);

  const allItems = useMemo(
    () =>
      (query.data ?? []).map((volume) => {
        const origin = getVolumeOrigin(volume);
        return { volume, isDownloaded: savedPdfs.some((pdf) => belongsToOrigin(pdf, origin)) };
      }),
    [query.data, savedPdfs],
  );
  const items = useMemo(() => {
    const matchesSearch = createTextMatcher(deferredSearchText);
    return allItems
      .filter(FILTER_PREDICATES[filter])
      .filter(({ volume }) => matchesSearch(`${volume.title} ${volume.authorName ?? ''}`));
  }, [allItems, deferredSearchText, filter]);

  return { query, items, searchText, filter, setSearchText, setFilter };
}
