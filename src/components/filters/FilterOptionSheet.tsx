import { type ReactElement, useState } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Notice } from '@/components/common/Notice';
import { type FilterGroup, isOptionTree, MAX_SELECTED_VALUE_COUNT } from '@/domain/filters';

import { FilterActions } from './FilterActions';
import { OptionChips } from './OptionChips';
import { OptionTree } from './OptionTree';

interface FilterOptionSheetProps {
  group: FilterGroup;
  initialValues: readonly string[];
  confirmLabel: string;
  /** Called after `onClose`. */
  onConfirm: (values: string[]) => void;
  onClose: () => void;
}

/** Every option of one group. Mount it to show it. */
export function FilterOptionSheet({
  group,
  initialValues,
  confirmLabel,
  onConfirm,
  onClose,
}: FilterOptionSheetProps): ReactElement {
  const [values, setValues] = useState([...initialValues]);
  const OptionList = isOptionTree(group) ? OptionTree : OptionChips;

  function confirmValues(): void {
    onClose();
    onConfirm(values);
  }

  return (
    <BottomSheet
      isVisible
      title={group.label}
      onClose={onClose}
      actions={
        <>
          {values.length >= MAX_SELECTED_VALUE_COUNT && (
            <Notice
              message={`You can pick up to ${MAX_SELECTED_VALUE_COUNT}.`}
              className="w-full"
            />
          )}
          <FilterActions
            confirmLabel={confirmLabel}
            onClear={() => setValues([])}
            onConfirm={confirmValues}
          />
        </>
      }
    >
      <OptionList options={group.options} selectedValues={values} onChange={setValues} />
    </BottomSheet>
  );
}
