import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { FilterScreenLayout } from '@/components/filters/FilterScreenLayout';
import { PersonalFilterCard } from '@/components/patterns/PersonalFilterCard';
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
      onClear={draft.clearFilters}
      onApply={draft.applyFilters}
    >
      {() => (
        <ReorderableFilterGroups
          groups={groups}
          selection={draft.filters.selection}
          onValuesChange={draft.setValues}
          onReorder={(groupOrder) => updatePatternSearch({ groupOrder })}
          footer={<PersonalFilterCard filters={draft.filters} onChange={draft.changeFilters} />}
        />
      )}
    </FilterScreenLayout>
  );
}
