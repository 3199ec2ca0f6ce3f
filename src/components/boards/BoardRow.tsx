import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useBoardActivity } from '@/api/boards';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { SkeletonBlock } from '@/components/common/Skeleton';
import type { Board } from '@/domain/boards/topics';
import { useHasLargeText } from '@/styles/layout';

interface BoardRowProps {
  board: Board;
  onPress: (board: Board) => void;
}

/** Loads its own unread count, so only the rows near the screen cost a request. */
export const BoardRow = memo(function BoardRow({ board, onPress }: BoardRowProps): ReactElement {
  const { data: activity, isLoading } = useBoardActivity(board.id);
  const unreadLabel = activity?.unreadCount
    ? `${activity.unreadCount}${activity.mayHaveMoreUnread ? '+' : ''} unread`
    : null;
  const hasLargeText = useHasLargeText();
  return (
    <Card
      aria-label={unreadLabel ? `${board.name}, ${unreadLabel}` : board.name}
      onPress={() => onPress(board)}
      className="min-h-20 flex-row items-center gap-3 py-3 pl-3.5 pr-3"
    >
      {!hasLargeText && <Avatar name={board.name} size={46} />}
      <View className="flex-1 gap-0.5">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {board.name}
        </AppText>
        {isLoading && <SkeletonBlock className="my-1 h-3 w-3/5" />}
        {activity && (
          <AppText variant="caption" numberOfLines={1}>
            {activity.latestTopicTitle ?? 'No topics yet'}
          </AppText>
        )}
        {unreadLabel && hasLargeText && (
          <Badge label={unreadLabel} tone="primary" className="mt-1" />
        )}
      </View>
      {unreadLabel && !hasLargeText ? (
        <Badge label={unreadLabel} tone="primary" className="self-center" />
      ) : (
        <Icon icon={ChevronRightIcon} size={20} color="text-muted" />
      )}
    </Card>
  );
});
