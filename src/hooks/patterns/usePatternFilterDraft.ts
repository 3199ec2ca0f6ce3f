import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { type FilterSelection, setGroupValues } from '@/domain/filters';
import { updatePatternSearch, usePatternSearchStore } from '@/storage/patternSearchStore';

interface PatternFilterDraft {
  selection: FilterSelection;
  setValues: (groupKey: string, values: string[]) => void;
  clearSelection: () => void;
  applySelection: () => void;
}

/** The Filters screen's selection, which reaches the search only through `applySelection`. */
export function usePatternFilterDraft(): PatternFilterDraft {
  const navigation = useNavigation();
  const [selection, setSelection] = useState<FilterSelection>(
    () => usePatternSearchStore.getState().selection,
  );
  return {
    selection,
    setValues: (groupKey, values) =>
      setSelection((current) => setGroupValues(current, groupKey, values)),
    clearSelection: () => setSelection({}),
    applySelection: () => {
      updatePatternSearch({ selection });
      navigation.goBack();
    },
  };
}
