import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { type FilterGroup, getVisibleOptions, isOptionTree } from '@/domain/filters';

import { FilterOptionSheet } from './FilterOptionSheet';
import { OptionChips } from './OptionChips';

interface FilterGroupCardProps {
  group: FilterGroup;
  selectedValues: readonly string[];
  onChange: (values: string[]) => void;
  /** A control beside the title. */
  action?: ReactNode;
  /** Replaces the sheet of `group.options`, for a group whose options are searched remotely. */
  onMorePress?: () => void;
  className?: string;
}

/** A group's featured and selected options as chips, with a chip that opens the rest. */
export function FilterGroupCard({
  group,
  selectedValues,
  onChange,
  action,
  onMorePress,
  className,
}: FilterGroupCardProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isTree = isOptionTree(group);
  const hasMoreOptions = isTree || group.options.length > group.featured.length;
  return (
    <Card role="group" aria-label={group.label} className={className}>
      <View className="-mr-3 -mt-2.5 min-h-11 flex-row items-center">
        <AppText role="heading" variant="bodyStrong" className="flex-1">
          {group.label}
        </AppText>
        {action}
      </View>
      <View className="-mb-1.5 -mt-0.5">
        <OptionChips
          options={getVisibleOptions(group, selectedValues)}
          selectedValues={selectedValues}
          onChange={onChange}
        >
          {(hasMoreOptions || onMorePress) && (
            <Chip
              label={isTree ? 'All categories…' : 'More…'}
              aria-label={isTree ? 'All categories' : `More: ${group.label}`}
              onPress={onMorePress ?? (() => setIsSheetVisible(true))}
            />
          )}
        </OptionChips>
      </View>
      {isSheetVisible && (
        <FilterOptionSheet
          group={group}
          initialValues={selectedValues}
          confirmLabel="Done"
          onConfirm={onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Card>
  );
}
