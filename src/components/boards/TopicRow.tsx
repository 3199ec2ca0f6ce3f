import LockIcon from 'lucide-react-native/icons/lock';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PinIcon from 'lucide-react-native/icons/pin';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { countUnreadPosts, describeTopicActivity, type Topic } from '@/domain/boards/topics';
import { useCurrentTime } from '@/hooks/common/useCurrentTime';
import { useIsBlocked } from '@/storage/blockedMemberStore';
import { useHasReplyDraft } from '@/storage/replyDraftStore';
import { useHasLargeText } from '@/styles/layout';

interface TopicRowProps {
  topic: Topic;
  lastPoster: string | undefined;
  onPress: (topic: Topic) => void;
}

function getUnreadLabel(topic: Topic): string | null {
  const unreadCount = countUnreadPosts(topic);
  if (unreadCount === 0) return null;
  return topic.lastReadPostNumber === 0 ? 'New' : `${unreadCount.toLocaleString('en-US')} new`;
}

export const TopicRow = memo(function TopicRow({
  topic,
  lastPoster,
  onPress,
}: TopicRowProps): ReactElement {
  const hasDraft = useHasReplyDraft(topic.id);
  const now = useCurrentTime();
  const activity = describeTopicActivity(
    topic,
    useIsBlocked(lastPoster) ? undefined : lastPoster,
    now,
  );
  const unreadLabel = getUnreadLabel(topic);
  const hasLargeText = useHasLargeText();
  const marks = [
    { label: 'Pinned', icon: PinIcon, isShown: topic.isPinned },
    { label: 'Locked', icon: LockIcon, isShown: topic.isLocked },
    { label: 'Draft', icon: PencilIcon, isShown: hasDraft },
  ].filter((mark) => mark.isShown);
  const accessibleName = [topic.title, unreadLabel, ...marks.map((mark) => mark.label), activity];

  return (
    <Card
      aria-label={accessibleName.filter(Boolean).join(', ')}
      onPress={() => onPress(topic)}
      className="gap-1.5 py-3.5"
    >
      <View className={hasLargeText ? 'gap-1.5' : 'flex-row items-start justify-between gap-3'}>
        <AppText variant={unreadLabel ? 'bodyStrong' : 'body'} numberOfLines={3} className="shrink">
          {topic.title}
        </AppText>
        {unreadLabel && <Badge label={unreadLabel} tone="primary" />}
      </View>
      <AppText variant="caption">{activity}</AppText>
      {marks.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5 pt-0.5">
          {marks.map(({ label, icon }) => (
            <Badge key={label} label={label} icon={icon} />
          ))}
        </View>
      )}
    </Card>
  );
});
