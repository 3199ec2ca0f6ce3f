import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Scrolls the list to its top when `resetKey` changes, and when its tab is pressed again. */
export function useListScrollReset<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  resetKey: string | undefined,
): void {
  const animated = !useReducedMotion();
  useScrollToTop(
    useRef({ scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0, animated }) }),
  );

  const previousKeyRef = useRef(resetKey);
  useEffect(() => {
    if (resetKey === previousKeyRef.current) return;
    previousKeyRef.current = resetKey;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, resetKey]);
}
