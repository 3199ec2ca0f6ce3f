import type { ReactElement } from 'react';

import { TopicView } from '@/components/boards/TopicView';
import { DataDetail } from '@/components/data/DataDetail';
import { useOpenTopic } from '@/hooks/boards/useOpenTopic';
import type { RootScreenProps } from '@/navigation/types';

export function TopicScreen({ route }: RootScreenProps<'Topic'>): ReactElement {
  const { topicId, postNumber } = route.params;
  return (
    <DataDetail query={useOpenTopic(topicId)} screenTitle="Topic" skeleton="text">
      {(topic) => (
        <TopicView key={`${topicId}/${postNumber}`} topic={topic} linkedPostNumber={postNumber} />
      )}
    </DataDetail>
  );
}
