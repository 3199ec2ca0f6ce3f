import type { ReactElement, ReactNode } from 'react';

import { usePatternFilterGroups } from '@/api/patterns';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { type FilterSelection, setGroupValues, toggleValue } from '@/domain/filters';

const GROUP_KEYS = ['price', 'craft', 'category'];

interface IdeaFilterChipsProps {
  selection: FilterSelection;
  onChange: (selection: FilterSelection) => void;
  /** Chips before the filters. */
  children?: ReactNode;
}

/** The featured options of the pattern filters that narrow a list of ideas. */
export function IdeaFilterChips({
  selection,
  onChange,
  children,
}: IdeaFilterChipsProps): ReactElement {
  const groups = usePatternFilterGroups().data?.groups ?? [];

  function renderGroup(groupKey: string): ReactElement[] {
    const values = selection[groupKey] ?? [];
    const options = groups.find(({ key }) => key === groupKey)?.featured ?? [];
    return options.map(({ value, label }) => (
      <Chip
        key={`${groupKey}/${value}`}
        label={label}
        isSelected={values.includes(value)}
        onPress={() => onChange(setGroupValues(selection, groupKey, toggleValue(values, value)))}
      />
    ));
  }

  return (
    <ChipRow>
      {children}
      {GROUP_KEYS.flatMap(renderGroup)}
    </ChipRow>
  );
}
