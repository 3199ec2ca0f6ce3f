import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';

/** More options than this are laid out in two columns. */
const MAX_SINGLE_ROW_COUNT = 3;

interface ChoiceFieldProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  const hasTwoColumns = options.length > MAX_SINGLE_ROW_COUNT;
  return (
    <View role="radiogroup" aria-label={label} className="gap-0.5">
      <AppText variant="label" className="px-1">
        {label}
      </AppText>
      <ChipRow isWrapping>
        {options.map((option) => (
          <View key={option.value} className={hasTwoColumns ? 'min-w-[48%] grow' : 'grow'}>
            <Chip
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => option.value !== value && onChange(option.value)}
            />
          </View>
        ))}
      </ChipRow>
    </View>
  );
}
