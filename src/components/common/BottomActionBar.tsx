import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClassNames } from '@/styles/mergeClassNames';

interface BottomActionBarProps {
  /** Buttons; give the main one `className="grow"`. They wrap when they do not fit. */
  children: ReactNode;
  className?: string;
}

export const ACTION_BAR_PADDING = 12;

export function BottomActionBar({ children, className }: BottomActionBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="border-t border-border bg-surface"
      style={{
        paddingTop: ACTION_BAR_PADDING,
        paddingBottom: Math.max(bottom, ACTION_BAR_PADDING),
      }}
    >
      <View
        className={mergeClassNames(
          'w-full max-w-content flex-row flex-wrap items-center gap-2 self-center px-4',
          className,
        )}
      >
        {children}
      </View>
    </View>
  );
}
