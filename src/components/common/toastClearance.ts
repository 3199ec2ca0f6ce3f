import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

/** The height, in points, that toasts keep free for a control of the focused screen. */
export const useToastClearanceStore = create(() => ({ height: 0 }));

/** Raises toasts by `height` while the calling screen is focused. */
export function useToastClearance(height: number): void {
  useFocusEffect(
    useCallback(() => {
      useToastClearanceStore.setState({ height });
      return () => useToastClearanceStore.setState({ height: 0 });
    }, [height]),
  );
}
