import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useHasLargeText } from '@/styles/layout';
import { mergeClassNames } from '@/styles/mergeClassNames';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

/** Segments share the width, and scroll when their labels do not fit. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View className={mergeClassNames('overflow-hidden rounded-full bg-background', className)}>
      <ScrollView
        horizontal
        role="tablist"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-[3px]"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              className="min-h-11 min-w-11 grow py-[3px]"
            >
              <View
                className={mergeClassNames(
                  'grow items-center justify-center rounded-full py-1',
                  hasLargeText ? 'px-2.5' : 'px-1.5',
                  isSelected ? 'bg-primary-tint' : 'bg-transparent',
                )}
              >
                <AppText variant="label" color={isSelected ? 'on-tint' : 'text'} numberOfLines={1}>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
