import type { LucideIcon } from 'lucide-react-native';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

import { AppText, type TextColor } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'surface' | 'danger' | 'text';

const variantStyles: Record<ButtonVariant, { className: string; color: TextColor }> = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: { className: 'bg-primary-soft', color: 'on-tint' },
  surface: { className: 'border border-border bg-surface', color: 'text' },
  danger: { className: 'border border-danger bg-danger-fill', color: 'danger' },
  text: { className: 'min-h-11 px-3', color: 'accent' },
};

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** Blocks presses and shows a static hourglass; the app has no looping animation. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  className,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { className: variantClassName, color } = variantStyles[variant];
  const visibleIcon = isLoading ? HourglassIcon : icon;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={mergeClassNames(
        'min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-full py-2',
        size === 'small' ? 'min-h-11 px-4' : 'min-h-[52px] px-5',
        variantClassName,
        isLoading && 'opacity-70',
        className,
      )}
      {...pressableProps}
    >
      {visibleIcon && <Icon icon={visibleIcon} size={size === 'small' ? 18 : 20} color={color} />}
      <AppText
        variant="bodyStrong"
        color={color}
        className={mergeClassNames('shrink text-center', size === 'small' && 'text-secondary')}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
