import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { QueryState } from '@/api/queryState';
import { useTopic } from '@/api/topics';
import type { Topic } from '@/domain/boards/topics';
import { useLiveUpdates } from '@/hooks/common/useLiveUpdates';

/**
 * The topic of the Topic screen, watched while the screen is focused. A stale copy is withheld
 * during its first refetch, because its read marker decides where the topic opens.
 */
export function useOpenTopic(topicId: number): QueryState<Topic> {
  const query = useTopic(topicId);
  const [isOpened, setIsOpened] = useState(false);
  if (!isOpened && query.data && !(query.isStale && query.isFetching)) setIsOpened(true);

  const { refetch } = query;
  // Posts that arrived while another screen was on top produced no event.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  useLiveUpdates('topic', () => void refetch(), { id: topicId, isEnabled: useIsFocused() });

  return { ...query, data: isOpened ? query.data : undefined };
}
