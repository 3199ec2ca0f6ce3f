import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** A full-width strip under the title. */
  banner?: ReactNode;
  /** Search field, segments and chips, inside the page margins. */
  children?: ReactNode;
}

export function TabHeader({ title, actions, banner, children }: TabHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b border-border bg-surface" style={{ paddingTop: top }}>
      <View className="min-h-14 w-full max-w-content flex-row items-center self-center pl-4 pr-1.5">
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="flex-1"
        >
          {title}
        </AppText>
        {actions}
      </View>
      {banner}
      {children ? (
        <View className="w-full max-w-content gap-1.5 self-center px-4 pb-2 pt-1">{children}</View>
      ) : null}
    </View>
  );
}
