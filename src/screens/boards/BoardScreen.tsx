import { useQueryClient } from '@tanstack/react-query';
import MessageSquareIcon from 'lucide-react-native/icons/message-square';
import { type ReactElement, useCallback, useMemo } from 'react';

import { useLastPosters, useTopics } from '@/api/boards';
import { topicKeys } from '@/api/topics';
import { AdSlot } from '@/components/ads/AdSlot';
import { TopicRow } from '@/components/boards/TopicRow';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { DataList } from '@/components/data/DataList';
import { getTopicRevision, type Topic } from '@/domain/boards/topics';
import type { RootScreenProps } from '@/navigation/types';

function getTopicId(topic: Topic): number {
  return topic.id;
}

export function BoardScreen({ navigation, route }: RootScreenProps<'Board'>): ReactElement {
  const queryClient = useQueryClient();
  const query = useTopics(route.params.boardId);
  const pages = query.data?.pages;
  const topics = useMemo(() => pages?.flatMap((page) => page.topics), [pages]);
  const lastPosters = useLastPosters(pages ?? []);

  const openTopic = useCallback(
    (topic: Topic) => {
      // The row has the read marker, so the posts can load without waiting for the topic.
      queryClient.setQueryData(topicKeys.getTopicKey(topic.id), topic);
      navigation.navigate('Topic', { topicId: topic.id });
    },
    [queryClient, navigation],
  );
  const renderTopic = useCallback(
    (topic: Topic) => (
      <TopicRow
        topic={topic}
        lastPoster={topic.lastPoster ?? lastPosters[getTopicRevision(topic)]}
        onPress={openTopic}
      />
    ),
    [lastPosters, openTopic],
  );

  const title = pages?.[0]?.board.name ?? route.params.name ?? 'Board';
  return (
    <Screen
      header={<StackHeader title={title} banner={<ConnectionBanner />} />}
      footer={<AdSlot />}
    >
      <DataList
        query={query}
        items={topics}
        getKey={getTopicId}
        renderItem={renderTopic}
        skeleton="text"
        emptyState={
          <EmptyState
            icon={MessageSquareIcon}
            title="No topics yet"
            message="Topics that members start on Ravelry will appear here."
            action={{ label: 'Check again', onPress: () => void query.refetch() }}
          />
        }
      />
    </Screen>
  );
}
