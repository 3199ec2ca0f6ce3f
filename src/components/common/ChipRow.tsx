import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines instead of scrolling. */
  isWrapping?: boolean;
  className?: string;
}

/** A scrolling row extends 16 pt past each side of its parent's padding, to the page or card edge. */
export function ChipRow({ children, isWrapping = false, className }: ChipRowProps): ReactElement {
  if (isWrapping)
    return (
      <View className={mergeClassNames('flex-row flex-wrap gap-x-2', className)}>{children}</View>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={mergeClassNames('-mx-4 shrink-0 grow-0', className)}
      contentContainerClassName="items-center gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
