import ArrowDownToLineIcon from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpToLineIcon from 'lucide-react-native/icons/arrow-up-to-line';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import Share2Icon from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { type MenuOption, OptionMenu } from '@/components/common/OptionMenu';
import { StackHeader } from '@/components/common/StackHeader';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import type { Topic } from '@/domain/boards/topics';
import { formatCount } from '@/domain/text';
import { useShareText } from '@/hooks/common/useShareText';

type JumpTarget = 'first' | 'unread' | 'latest';

const JUMP_OPTIONS: MenuOption<JumpTarget>[] = [
  { value: 'first', label: 'First post', icon: ArrowUpToLineIcon },
  { value: 'unread', label: 'Where I left off', icon: BookmarkIcon },
  { value: 'latest', label: 'Latest post', icon: ArrowDownToLineIcon },
];

interface TopicHeaderProps {
  topic: Topic;
  firstUnreadNumber: number | null;
  onJump: (postNumber: number) => void;
}

export function TopicHeader({ topic, firstUnreadNumber, onJump }: TopicHeaderProps): ReactElement {
  const shareText = useShareText();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const hasUnread = firstUnreadNumber !== null && firstUnreadNumber <= topic.postCount;
  const postNumbers = { first: 1, unread: firstUnreadNumber ?? 1, latest: topic.postCount };

  return (
    <>
      <StackHeader
        title={topic.title}
        subtitle={`${formatCount(topic.postCount, 'post')} · ${topic.board.name}`}
        banner={<ConnectionBanner />}
        actions={
          <>
            <IconButton
              icon={ArrowUpDownIcon}
              label="Jump to"
              onPress={() => setIsMenuVisible(true)}
            />
            <IconButton
              icon={Share2Icon}
              label="Share topic"
              onPress={() => void shareText(topic.webUrl)}
            />
          </>
        }
      />
      <OptionMenu
        isVisible={isMenuVisible}
        title="Jump to"
        options={JUMP_OPTIONS.filter(({ value }) => value !== 'unread' || hasUnread)}
        onSelect={(target) => onJump(postNumbers[target])}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
