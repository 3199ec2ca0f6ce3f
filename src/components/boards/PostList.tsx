import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import type { ReactElement, RefObject } from 'react';
import { View } from 'react-native';

import { useAccount } from '@/api/accountScope';
import { AppText } from '@/components/common/AppText';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Skeleton } from '@/components/common/Skeleton';
import { NextPageFooter } from '@/components/data/NextPageFooter';
import { getPostPage, type Post, type Topic } from '@/domain/boards/topics';
import { useInitialScroll } from '@/hooks/boards/useInitialScroll';
import type { TopicReader } from '@/hooks/boards/useTopicReader';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { CARD_GAP, PAGE_MARGIN } from '@/styles/layout';

import { PageDivider } from './PageDivider';
import { PostCard } from './PostCard';

/** A post counts as seen once it is fully visible or covers this much of the list. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 15 };
const CONTENT_STYLE = { paddingHorizontal: PAGE_MARGIN };

interface PostListProps {
  topic: Topic;
  posts: Post[];
  reader: TopicReader;
  onMenuPress: (post: Post) => void;
  ref: RefObject<FlashListRef<Post> | null>;
}

function getPostKey(post: Post): string {
  return String(post.number);
}

/** Opens at the window's anchor. FlashList keeps the visible post still when rows are added. */
export function PostList({ topic, posts, reader, onMenuPress, ref }: PostListProps): ReactElement {
  const { username } = useAccount();
  const { anchorNumber, earlierPage, laterPage } = reader.postWindow;
  const { isPositioned, scrollToAnchor } = useInitialScroll(ref, posts, anchorNumber);
  const refreshControl = usePullToRefresh(reader.refreshPosts);

  function handleViewableItems({ viewableItems }: { viewableItems: ViewToken<Post>[] }): void {
    const first = viewableItems[0]?.item;
    const last = viewableItems.at(-1)?.item;
    if (isPositioned && first && last) reader.handleVisiblePosts(first.number, last.number);
  }

  function renderPost({ item: post, index }: { item: Post; index: number }): ReactElement {
    const page = getPostPage(post.number);
    const startsPage = page > getPostPage(posts[index - 1]?.number ?? 1);
    const startsUnreadPosts = post.number === reader.firstUnreadNumber && post.author !== username;
    return (
      <View style={{ paddingTop: CARD_GAP, gap: CARD_GAP }}>
        {post.number === 1 && (
          <AppText role="heading" variant="figure" className="px-1">
            {topic.title}
          </AppText>
        )}
        {startsPage && (
          <PageDivider
            page={page}
            pageCount={getPostPage(topic.postCount)}
            earlierPage={index === 0 ? earlierPage : undefined}
          />
        )}
        {startsUnreadPosts && <SectionTitle title="New posts" isAccented className="pt-0" />}
        <PostCard
          post={post}
          topicUrl={topic.webUrl}
          isHighlighted={post.number === reader.highlightedNumber}
          onMenuPress={onMenuPress}
          onParentPress={reader.highlightPost}
        />
      </View>
    );
  }

  return (
    <>
      <FlashList
        ref={ref}
        data={posts}
        keyExtractor={getPostKey}
        renderItem={renderPost}
        onLoad={scrollToAnchor}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItems}
        onEndReached={laterPage.status === 'available' ? laterPage.loadPage : undefined}
        onEndReachedThreshold={2}
        ListFooterComponent={
          <View style={{ paddingBottom: CARD_GAP }}>
            <NextPageFooter nextPage={laterPage} />
          </View>
        }
        refreshControl={refreshControl}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {!isPositioned && (
        <View className="absolute inset-0 overflow-hidden bg-background">
          <Skeleton shape="text" />
        </View>
      )}
    </>
  );
}
