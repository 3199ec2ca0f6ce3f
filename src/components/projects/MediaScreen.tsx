import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

interface MediaScreenProps {
  title: string;
  leadingAction: ReactNode;
  trailingAction: ReactNode;
  controls: ReactNode;
  children: ReactNode;
}

/** The dark frame of the camera and crop steps. */
export function MediaScreen({
  title,
  leadingAction,
  trailingAction,
  controls,
  children,
}: MediaScreenProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-media"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <StatusBar style="light" />
      <View className="min-h-14 flex-row items-center gap-2 px-1.5">
        {leadingAction}
        <AppText
          role="heading"
          variant="heading"
          color="on-media"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="flex-1"
        >
          {title}
        </AppText>
        {trailingAction}
      </View>
      {children}
      <View className="w-full max-w-content gap-3 self-center p-4">{controls}</View>
    </View>
  );
}
