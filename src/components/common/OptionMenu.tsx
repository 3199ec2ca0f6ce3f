import type { LucideIcon } from 'lucide-react-native';
import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export interface MenuOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface OptionMenuProps<Value extends string> {
  isVisible: boolean;
  title: string;
  options: readonly MenuOption<Value>[];
  /** When defined, the options are radios; otherwise they are buttons. */
  selectedValue?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionMenu<Value extends string>({
  isVisible,
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionMenuProps<Value>): ReactElement {
  const isSingleChoice = selectedValue !== undefined;
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <View role={isSingleChoice ? 'radiogroup' : undefined} className="-mx-2">
        {options.map(({ value, label, description, ...rowProps }) => {
          const isSelected = value === selectedValue;
          return (
            <ListRow
              key={value}
              title={label}
              subtitle={description}
              role={isSingleChoice ? 'radio' : 'button'}
              aria-checked={isSingleChoice ? isSelected : undefined}
              trailing={isSelected ? <Icon icon={CheckIcon} size={20} color="accent" /> : null}
              className={mergeClassNames(
                'min-h-[52px] rounded-field px-3',
                isSelected && 'bg-primary-soft',
              )}
              onPress={() => {
                onClose();
                onSelect(value);
              }}
              {...rowProps}
            />
          );
        })}
      </View>
    </BottomSheet>
  );
}
