import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '@/components/common/FormTextField';
import { IconButton } from '@/components/common/IconButton';
import { MAX_PROGRESS, parseProgress, type ProjectFormValues } from '@/domain/projectForm';

const PROGRESS_STEP = 5;

export function ProgressField({ control }: { control: Control<ProjectFormValues> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'progress' });
  const percent = Math.min(parseProgress(field.value) || 0, MAX_PROGRESS);
  const setPercent = (value: number): void =>
    field.onChange(String(Math.min(Math.max(value, 0), MAX_PROGRESS)));
  return (
    <View className={`flex-row gap-2 ${fieldState.error ? 'items-center' : 'items-end'}`}>
      <FormTextField
        control={control}
        name="progress"
        label="Progress (%)"
        keyboardType="number-pad"
        selectTextOnFocus
        className="flex-1"
      />
      <IconButton
        icon={MinusIcon}
        label="Decrease progress"
        variant="tinted"
        className="h-[52px] w-[52px]"
        disabled={percent === 0}
        onPress={() => setPercent(percent - PROGRESS_STEP)}
      />
      <IconButton
        icon={PlusIcon}
        label="Increase progress"
        variant="tinted"
        className="h-[52px] w-[52px]"
        disabled={percent === MAX_PROGRESS}
        onPress={() => setPercent(percent + PROGRESS_STEP)}
      />
    </View>
  );
}
