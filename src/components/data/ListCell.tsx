import { useFlashListContext } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

/**
 * The container of a FlashList cell. FlashList drops the layouts of removed rows as soon as it
 * renders shorter data, and throws "index out of bounds" if such a row then reports its layout.
 */
export function ListCell({
  index,
  onLayout,
  ...viewProps
}: ViewProps & { index: number }): ReactElement {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} testID="list-cell" onLayout={handleLayout} />;
}
