import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { setGroupValues } from '@/domain/filters';
import {
  NO_FILTERS,
  type PatternFilters,
  updatePatternSearch,
  usePatternSearchStore,
} from '@/storage/patternSearchStore';

interface PatternFilterDraft {
  filters: PatternFilters;
  changeFilters: (changes: Partial<PatternFilters>) => void;
  setValues: (groupKey: string, values: string[]) => void;
  clearFilters: () => void;
  applyFilters: () => void;
}

function getAppliedFilters(): PatternFilters {
  const { selection, isStashOnly, includesSmallerSizes, isInLibrary } =
    usePatternSearchStore.getState();
  return { selection, isStashOnly, includesSmallerSizes, isInLibrary };
}

/** The Filters screen's state, which reaches the search only through `applyFilters`. */
export function usePatternFilterDraft(): PatternFilterDraft {
  const navigation = useNavigation();
  const [filters, setFilters] = useState(getAppliedFilters);
  return {
    filters,
    changeFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
    setValues: (groupKey, values) =>
      setFilters((current) => ({
        ...current,
        selection: setGroupValues(current.selection, groupKey, values),
      })),
    clearFilters: () => setFilters(NO_FILTERS),
    applyFilters: () => {
      updatePatternSearch(filters);
      navigation.goBack();
    },
  };
}
