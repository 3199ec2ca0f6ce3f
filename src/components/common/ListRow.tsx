import type { LucideIcon } from 'lucide-react-native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps extends Omit<PressableProps, 'children'> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row shows. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** A row without horizontal padding, for use inside `<Card className="py-1">`. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  className,
  ...pressableProps
}: ListRowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'text';
  const rowClassName = mergeClassNames('min-h-12 flex-row items-center gap-3 py-2', className);
  const defaultTrailing = onPress ? <Icon icon={ChevronRightIcon} size={20} /> : null;
  const content = (
    <>
      {icon ? <Icon icon={icon} size={22} color={color} /> : leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <AppText color={color} className="font-semibold">
            {title}
          </AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </View>
        {value ? (
          <AppText variant="secondary" className="shrink">
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined ? defaultTrailing : trailing}
    </>
  );
  if (!onPress) return <View className={rowClassName}>{content}</View>;
  return (
    <Touchable
      aria-label={value ? `${title}, ${value}` : title}
      accessibilityHint={subtitle}
      onPress={onPress}
      className={rowClassName}
      {...pressableProps}
    >
      {content}
    </Touchable>
  );
}
