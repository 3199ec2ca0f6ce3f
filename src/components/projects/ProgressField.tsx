import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/common/FieldError';
import { IconButton } from '@/components/common/IconButton';
import { TextField } from '@/components/common/TextField';
import { clamp } from '@/domain/clamp';
import { MAX_PROGRESS, parseProgress, type ProjectFormValues } from '@/domain/projectForm';

const PROGRESS_STEP = 5;

export function ProgressField({ control }: { control: Control<ProjectFormValues> }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'progress' });
  const percent = Math.min(parseProgress(value) || 0, MAX_PROGRESS);
  const setPercent = (nextPercent: number): void =>
    onChange(String(clamp(nextPercent, 0, MAX_PROGRESS)));
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end gap-2">
        <TextField
          ref={ref}
          value={value}
          onChangeText={onChange}
          accessibilityHint={error?.message}
          inputClassName={error && 'border-danger'}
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
      {error?.message ? <FieldError message={error.message} /> : null}
    </View>
  );
}
