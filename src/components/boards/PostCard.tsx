import { useRecyclingState } from '@shopify/flash-list';
import CornerUpLeftIcon from 'lucide-react-native/icons/corner-up-left';
import EllipsisVerticalIcon from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { getAuthorName, type Post } from '@/domain/boards/topics';
import { formatRelativeTime } from '@/domain/dates';
import { useCurrentTime } from '@/hooks/common/useCurrentTime';
import { useIsBlocked } from '@/storage/blockedMemberStore';
import { mergeClassNames } from '@/styles/mergeClassNames';

import { PostBody } from './PostBody';

interface PostCardProps {
  post: Post;
  topicUrl: string;
  isHighlighted: boolean;
  onMenuPress: (post: Post) => void;
  onParentPress: (postNumber: number) => void;
}

function CollapsedPost({ text, action }: { text: string; action?: ReactNode }): ReactElement {
  return (
    <Card className="min-h-12 flex-row items-center gap-2 border-dashed bg-transparent py-0.5 pr-1">
      <AppText variant="secondary" className="flex-1">
        {text}
      </AppText>
      {action}
    </Card>
  );
}

export const PostCard = memo(function PostCard({
  post,
  topicUrl,
  isHighlighted,
  onMenuPress,
  onParentPress,
}: PostCardProps): ReactElement {
  const { number, parentNumber, parentAuthor } = post;
  const now = useCurrentTime();
  const isBlocked = useIsBlocked(post.author);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [post.id, isBlocked]);

  if (post.isDeleted) return <CollapsedPost text={`#${number} · This post was deleted`} />;
  if (isBlocked && !isRevealed) {
    return (
      <CollapsedPost
        text={`#${number} · From a member you blocked`}
        action={
          <Button
            label="Show"
            aria-label={`Show post ${number}`}
            variant="text"
            size="small"
            onPress={() => setIsRevealed(true)}
          />
        }
      />
    );
  }

  return (
    <Card className={mergeClassNames('gap-1.5 pt-2.5', isHighlighted && 'border-accent')}>
      <View className="-mr-3.5 flex-row items-center">
        <Avatar name={getAuthorName(post)} uri={post.avatarUrl} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 pl-2.5">
          <AppText variant="bodyStrong" numberOfLines={1} className="shrink">
            {getAuthorName(post)}
          </AppText>
          <AppText variant="caption">
            #{number}
            {post.createdAt && ` · ${formatRelativeTime(post.createdAt, now)}`}
          </AppText>
        </View>
        <IconButton
          icon={EllipsisVerticalIcon}
          label={`Actions for post ${number}`}
          iconSize={20}
          color="text-muted"
          onPress={() => onMenuPress(post)}
        />
      </View>
      {parentNumber !== undefined && (
        <Touchable
          onPress={() => onParentPress(parentNumber)}
          className="-mb-2.5 -mt-1.5 min-h-11 max-w-full flex-row items-center gap-1.5 self-start pb-1.5"
        >
          <Icon icon={CornerUpLeftIcon} size={15} color="accent" />
          <AppText variant="label" color="accent" className="shrink">
            In reply to {parentAuthor && `${parentAuthor} `}#{parentNumber}
          </AppText>
        </Touchable>
      )}
      <PostBody source={post.body} topicUrl={topicUrl} />
    </Card>
  );
});
