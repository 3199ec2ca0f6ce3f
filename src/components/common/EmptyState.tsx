import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/** On a shorter window, the full-size icon would push the action out of view. */
const MIN_REGULAR_WINDOW_HEIGHT = 700;

export interface StateAction {
  label: string;
  onPress: () => void;
}

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: StateAction;
  className?: string;
  children?: ReactNode;
}

/** Centers itself in the free space. Place it in a scroll view, since large text can overflow. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  className,
  children,
}: EmptyStateProps): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  return (
    <View
      className={mergeClassNames(
        'grow items-center justify-center px-6',
        isCompact ? 'gap-2.5 py-3' : 'gap-4 py-10',
        className,
      )}
    >
      <View
        className={mergeClassNames(
          'items-center justify-center rounded-full bg-primary-tint',
          isCompact ? 'h-14 w-14' : 'mb-1 h-[104px] w-[104px]',
        )}
      >
        <Icon icon={icon} size={isCompact ? 28 : 44} color="on-tint" strokeWidth={1.75} />
      </View>
      <View className="w-full max-w-[360px] gap-1.5">
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" className="text-center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button variant="secondary" label={action.label} onPress={action.onPress} />}
      {children}
    </View>
  );
}
