import type { ReactElement, ReactNode } from 'react';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { type FilterOption, MAX_SELECTED_VALUE_COUNT, toggleValue } from '@/domain/filters';

export interface OptionListProps {
  options: readonly FilterOption[];
  selectedValues: readonly string[];
  onChange: (values: string[]) => void;
}

/** Wrapping multi-select chips, followed by `children`. */
export function OptionChips({
  options,
  selectedValues,
  onChange,
  children,
}: OptionListProps & { children?: ReactNode }): ReactElement {
  const isAtLimit = selectedValues.length >= MAX_SELECTED_VALUE_COUNT;
  return (
    <ChipRow isWrapping>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={selectedValues.includes(value)}
          disabled={isAtLimit && !selectedValues.includes(value)}
          onPress={() => onChange(toggleValue(selectedValues, value))}
        />
      ))}
      {children}
    </ChipRow>
  );
}
