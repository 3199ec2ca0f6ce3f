import { useFocusEffect } from '@react-navigation/native';
import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useApi } from '@/api/accountScope';
import { boardKeys } from '@/api/boards';
import { updateCachedTopic } from '@/api/topics';
import type { Topic } from '@/domain/boards/topics';

const SAVE_DELAY_MS = 2_000;

/**
 * Returns a function that records a post as seen. The highest one is saved when scrolling pauses,
 * when the screen is left, and when the app enters the background.
 */
export function useReadMarker(topic: Topic): (postNumber: number) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const topicId = topic.id;
  const seenNumber = useRef(topic.lastReadPostNumber);
  const savedNumber = useRef(topic.lastReadPostNumber);

  const { mutate } = useMutation({
    mutationFn: (postNumber: number) =>
      api.POST('/topics/{topicId}/read', { params: { path: { topicId } }, body: { postNumber } }),
    // The marker only moves forward, so it is safe to send when the connection returns.
    networkMode: 'online',
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: boardKeys.getActivityKey(topic.board.id) }),
    onError: () => {
      savedNumber.current = 0;
    },
  });

  const saveMarker = useCallback(() => {
    updateCachedTopic(queryClient, topicId, ({ lastReadPostNumber }) => ({
      lastReadPostNumber: Math.max(lastReadPostNumber, seenNumber.current),
    }));
    if (seenNumber.current <= savedNumber.current) return;
    savedNumber.current = seenNumber.current;
    mutate(seenNumber.current);
  }, [queryClient, topicId, mutate]);

  const scheduleSave = useDebouncedCallback(saveMarker, SAVE_DELAY_MS);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = focusManager.subscribe((isAppFocused) => {
        if (!isAppFocused) saveMarker();
      });
      return () => {
        unsubscribe();
        scheduleSave.cancel();
        saveMarker();
      };
    }, [saveMarker, scheduleSave]),
  );

  return useCallback(
    (postNumber) => {
      if (postNumber <= seenNumber.current) return;
      seenNumber.current = postNumber;
      scheduleSave();
    },
    [scheduleSave],
  );
}
