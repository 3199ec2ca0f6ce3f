import type { ReactElement } from 'react';

import { getLoadStatus } from '@/api/queryState';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { SearchField } from '@/components/common/SearchField';
import { getWeightFilterLabel } from '@/domain/stashList';
import type { StashListState } from '@/hooks/yarns/useStashList';

export function StashControls({
  query,
  fieldProps,
  weightFilters,
  weightFilter,
  selectWeightFilter,
}: StashListState): ReactElement | null {
  if (!query.data?.items.length && getLoadStatus(query) !== 'loading') return null;
  return (
    <>
      <SearchField label="Search my stash" {...fieldProps} />
      <ChipRow>
        {weightFilters.map((filter) => (
          <Chip
            key={getWeightFilterLabel(filter)}
            role="radio"
            label={getWeightFilterLabel(filter)}
            isSelected={filter === weightFilter}
            onPress={() => selectWeightFilter(filter)}
          />
        ))}
      </ChipRow>
    </>
  );
}
