import type { FlashListRef } from '@shopify/flash-list';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import { type ReactElement, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ACTION_BAR_PADDING } from '@/components/common/BottomActionBar';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { QueryFallback } from '@/components/data/QueryFallback';
import type { Post, Topic } from '@/domain/boards/topics';
import { formatCount } from '@/domain/text';
import { useTopicReader } from '@/hooks/boards/useTopicReader';
import { useThemeColors } from '@/styles/theme';

import { LockedNotice } from './LockedNotice';
import { PostActions } from './PostActions';
import { PostList } from './PostList';
import { ReplyBox } from './ReplyBox';
import { TopicHeader } from './TopicHeader';

interface TopicViewProps {
  topic: Topic;
  linkedPostNumber: number | undefined;
}

export function TopicView({ topic, linkedPostNumber }: TopicViewProps): ReactElement {
  const colors = useThemeColors();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, ACTION_BAR_PADDING);
  const listRef = useRef<FlashListRef<Post>>(null);
  const inputRef = useRef<TextInput>(null);
  const reader = useTopicReader(topic, linkedPostNumber, listRef);
  const { postWindow, newPostCount } = reader;
  const [menuPost, setMenuPost] = useState<Post | null>(null);

  // The keyboard and a growing reply box shrink the list from below.
  function handleListLayout(): void {
    if (inputRef.current?.isFocused()) reader.keepEndVisible();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the footer needs no inset above it.
      keyboardVerticalOffset={ACTION_BAR_PADDING - paddingBottom}
      style={{ flex: 1, backgroundColor: colors.surface }}
    >
      <Screen
        header={
          <TopicHeader
            topic={topic}
            firstUnreadNumber={reader.firstUnreadNumber}
            onJump={reader.showPost}
          />
        }
        footer={
          <View className="border-t border-border bg-surface" style={{ paddingBottom }}>
            <View className="w-full max-w-content self-center px-4">
              {topic.isLocked ? (
                <LockedNotice topicId={topic.id} />
              ) : (
                <ReplyBox topic={topic} inputRef={inputRef} onSent={reader.showOwnReply} />
              )}
            </View>
          </View>
        }
      >
        <View className="flex-1" onLayout={handleListLayout}>
          {postWindow.query.data ? (
            <PostList
              key={postWindow.listKey}
              ref={listRef}
              topic={topic}
              posts={postWindow.query.data}
              reader={reader}
              onMenuPress={setMenuPost}
            />
          ) : (
            <QueryFallback query={postWindow.query} skeleton="text" />
          )}
          {newPostCount > 0 && (
            <Button
              label={formatCount(newPostCount, 'new post')}
              icon={ArrowDownIcon}
              size="small"
              onPress={() => reader.showPost(topic.postCount - newPostCount + 1)}
              className="absolute bottom-3 self-center"
            />
          )}
        </View>
      </Screen>
      <PostActions topic={topic} post={menuPost} onClose={() => setMenuPost(null)} />
    </KeyboardAvoidingView>
  );
}
