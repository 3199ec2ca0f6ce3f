import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The container of a FlashList cell. A layout event can arrive after a shrinking list has removed
 * or recycled its cell, and FlashList 2.0 throws "index out of bounds" on the stale index.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return (
    <View
      {...viewProps}
      testID="list-cell"
      onLayout={(event) => currentOnLayout.current?.(event)}
    />
  );
}
