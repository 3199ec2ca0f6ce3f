import type { LucideIcon } from 'lucide-react-native';
import CheckIcon from 'lucide-react-native/icons/check';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip is a checkbox (or a radio, see `role`); otherwise it is a button. */
  isSelected?: boolean;
  /** An applied value with a cross; a press removes it. Its accessible name is "Remove <label>". */
  isRemovable?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: LucideIcon;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isRemovable = false,
  role: explicitRole,
  icon,
  disabled,
  'aria-label': explicitName,
}: ChipProps): ReactElement {
  const role = explicitRole ?? (isSelected === undefined || isRemovable ? 'button' : 'checkbox');
  const accessibleName = explicitName ?? (isRemovable ? `Remove ${label}` : label);
  const isTinted = isSelected || isRemovable;
  const color = isTinted ? 'on-tint' : 'text';
  const leadingIcon = role === 'checkbox' && isSelected ? CheckIcon : icon;
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center py-1"
    >
      <View
        className={mergeClassNames(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isTinted ? 'border-primary-tint bg-primary-tint' : 'border-border bg-surface',
          role === 'radio' && isSelected && 'border-accent',
        )}
      >
        {leadingIcon && <Icon icon={leadingIcon} size={16} color={color} />}
        <AppText variant="label" color={color} className="shrink">
          {label}
        </AppText>
        {isRemovable && <Icon icon={XIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}
