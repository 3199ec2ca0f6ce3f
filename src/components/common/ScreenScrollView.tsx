import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/styles/layout';
import { mergeClassNames } from '@/styles/mergeClassNames';

/** Scrolling page content with page margins and card gaps, clear of the home indicator. */
export function ScreenScrollView({
  className,
  children,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      {...scrollViewProps}
    >
      <View
        className={mergeClassNames('grow gap-3 px-4 pt-3', className)}
        style={{ paddingBottom: bottom + PAGE_MARGIN }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
