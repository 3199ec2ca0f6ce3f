import type { LucideIcon } from 'lucide-react-native';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FieldError } from '@/components/common/FieldError';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { mergeClassNames } from '@/styles/mergeClassNames';

interface PickerFieldProps {
  label: string;
  icon: LucideIcon;
  /** The text of the chosen value, or "". */
  value: string;
  placeholder: string;
  error?: string;
  onPress: () => void;
  /** Omit it for a value that cannot be empty. */
  onClear?: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  label,
  icon,
  value,
  placeholder,
  error,
  onPress,
  onClear,
}: PickerFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <AppText variant="label" className="px-1">
        {label}
      </AppText>
      <View
        className={mergeClassNames(
          'flex-row items-center rounded-field border border-border-strong bg-surface pr-1',
          error && 'border-danger',
        )}
      >
        <Touchable
          aria-label={`${label}, ${value || placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          className="min-h-[50px] flex-1 flex-row items-center gap-2.5 px-3.5 py-2"
        >
          <Icon icon={icon} size={20} color="text-muted" />
          <AppText color={value ? 'text' : 'text-muted'} numberOfLines={2} className="flex-1">
            {value || placeholder}
          </AppText>
        </Touchable>
        {value !== '' && onClear && (
          <IconButton icon={XIcon} label={`Clear ${label}`} iconSize={20} onPress={onClear} />
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
