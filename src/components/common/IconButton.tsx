import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';
import type { ColorToken } from '@/styles/themeColors';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const variantClassNames = {
  plain: '',
  round: 'bg-surface',
  tinted: 'bg-primary-tint',
  media: 'bg-scrim',
};

export type IconButtonVariant = keyof typeof variantClassNames;

const variantColors: Record<IconButtonVariant, ColorToken> = {
  plain: 'text',
  round: 'text',
  tinted: 'on-tint',
  media: 'on-media',
};

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: IconButtonVariant;
  size?: 'regular' | 'large';
  iconSize?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 'regular',
  iconSize = 24,
  color,
  isFilled,
  className,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={mergeClassNames(
        'items-center justify-center rounded-full',
        size === 'large' ? 'h-[60px] w-[60px]' : 'h-11 w-11',
        variantClassNames[variant],
        className,
      )}
      {...pressableProps}
    >
      <Icon
        icon={icon}
        size={iconSize}
        color={color ?? variantColors[variant]}
        isFilled={isFilled}
      />
    </Touchable>
  );
}
