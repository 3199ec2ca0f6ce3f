import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { FilterScreenLayout } from '@/components/filters/FilterScreenLayout';
import { ReorderableFilterGroups } from '@/components/patterns/ReorderableFilterGroups';
import { useOrderedFilterGroups } from '@/hooks/patterns/useOrderedFilterGroups';
import { usePatternFilterDraft } from '@/hooks/patterns/usePatternFilterDraft';
import { updatePatternSearch } from '@/storage/patternSearchStore';

export function PatternFiltersScreen(): ReactElement {
  const { query, groups } = useOrderedFilterGroups();
  const draft = usePatternFilterDraft();
  return (
    <FilterScreenLayout
      query={query}
      headerAction={
        <Button
          variant="text"
          size="small"
          label="Reset order"
          onPress={() => updatePatternSearch({ groupOrder: [] })}
        />
      }
      onClear={draft.clearSelection}
      onApply={draft.applySelection}
    >
      {() => (
        <ReorderableFilterGroups
          groups={groups}
          selection={draft.selection}
          onValuesChange={draft.setValues}
          onReorder={(groupOrder) => updatePatternSearch({ groupOrder })}
        />
      )}
    </FilterScreenLayout>
  );
}
