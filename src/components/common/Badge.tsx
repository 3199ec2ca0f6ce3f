import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

import { AppText, type TextColor } from './AppText';
import { Icon } from './Icon';

export type BadgeTone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const toneStyles: Record<BadgeTone, { className: string; color: TextColor }> = {
  neutral: { className: 'bg-border', color: 'text' },
  primary: { className: 'bg-primary-tint', color: 'on-tint' },
  success: { className: 'bg-success-fill', color: 'success' },
  warning: { className: 'bg-warning-fill', color: 'warning' },
  danger: { className: 'bg-danger-fill', color: 'danger' },
};

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  className?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  isIconFilled,
  className,
}: BadgeProps): ReactElement {
  const { className: toneClassName, color } = toneStyles[tone];
  return (
    <View
      className={mergeClassNames(
        'max-w-full flex-row items-center gap-1 self-start rounded-photo px-2.5 py-[3px]',
        toneClassName,
        className,
      )}
    >
      {icon && (
        <Icon icon={icon} size={13} color={color} isFilled={isIconFilled} strokeWidth={2.5} />
      )}
      <AppText variant="badge" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
