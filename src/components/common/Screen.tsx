import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClassNames } from '@/styles/mergeClassNames';

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Classes for the centered content column. */
  className?: string;
  children?: ReactNode;
}

/** The page frame. The header and the footer apply the top and bottom safe-area insets. */
export function Screen({ header, footer, className, children }: ScreenProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingLeft: left, paddingRight: right }}>
      {header}
      <View className={mergeClassNames('w-full max-w-content flex-1 self-center', className)}>
        {children}
      </View>
      {footer}
    </View>
  );
}
