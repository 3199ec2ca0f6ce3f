import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import {
  countSelectedValues,
  type FilterGroup,
  type FilterSelection,
  getOptionLabel,
  setGroupValues,
  toggleValue,
} from '@/domain/filters';

import { FilterOptionSheet } from './FilterOptionSheet';

interface FilterChipRowProps {
  /** In display order. A group without `options` opens the Filters screen. */
  groups: readonly FilterGroup[];
  selection: FilterSelection;
  onChange: (selection: FilterSelection) => void;
  onOpenFilters: () => void;
  /** The number of applied filters that are not in `selection`. */
  otherFilterCount?: number;
  /** A chip after the unused groups. */
  lastChip?: ReactNode;
  /** Chips between the applied values and the unused groups. */
  children?: ReactNode;
}

/** The Filters button, the applied values, and a shortcut to each unused group. */
export function FilterChipRow({
  groups,
  selection,
  onChange,
  onOpenFilters,
  otherFilterCount = 0,
  lastChip,
  children,
}: FilterChipRowProps): ReactElement {
  const [openGroup, setOpenGroup] = useState<FilterGroup | null>(null);
  const selectedCount = countSelectedValues(selection) + otherFilterCount;

  function renderAppliedValues(group: FilterGroup): ReactElement[] {
    const values = selection[group.key] ?? [];
    return values.map((value) => (
      <Chip
        key={`${group.key}/${value}`}
        label={getOptionLabel(group, value)}
        isRemovable
        onPress={() => onChange(setGroupValues(selection, group.key, toggleValue(values, value)))}
      />
    ));
  }

  return (
    <>
      {/* A new key scrolls back to the start, where the applied values are. */}
      <ChipRow key={selectedCount}>
        <Chip
          icon={SlidersHorizontalIcon}
          label={selectedCount > 0 ? `Filters · ${selectedCount}` : 'Filters'}
          onPress={onOpenFilters}
        />
        {groups.flatMap(renderAppliedValues)}
        {children}
        {groups
          .filter(({ key }) => !selection[key])
          .map((group) => (
            <Chip
              key={group.key}
              label={group.label}
              onPress={() => (group.options.length > 0 ? setOpenGroup(group) : onOpenFilters())}
            />
          ))}
        {lastChip}
      </ChipRow>
      {openGroup && (
        <FilterOptionSheet
          group={openGroup}
          initialValues={[]}
          confirmLabel="Show results"
          onConfirm={(values) => onChange(setGroupValues(selection, openGroup.key, values))}
          onClose={() => setOpenGroup(null)}
        />
      )}
    </>
  );
}
