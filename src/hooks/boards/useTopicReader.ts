import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { topicKeys } from '@/api/topics';
import { showToast } from '@/components/common/showToast';
import { getLastPostNumber } from '@/domain/boards/postPages';
import {
  getOpeningPostNumber,
  getPostPage,
  type Post,
  POSTS_PER_PAGE,
  type Topic,
} from '@/domain/boards/topics';

import { type PostWindow, usePostWindow } from './usePostWindow';
import { useReadMarker } from './useReadMarker';

export interface TopicReader {
  postWindow: PostWindow;
  /** Null if the member had never read the topic. It is fixed while the topic is open. */
  firstUnreadNumber: number | null;
  highlightedNumber: number | null;
  /** The posts that arrived since the topic was opened and have not been on screen. */
  newPostCount: number;
  showPost: (postNumber: number) => void;
  highlightPost: (postNumber: number) => void;
  showOwnReply: (post: Post) => void;
  handleVisiblePosts: (firstPostNumber: number, lastPostNumber: number) => void;
  /** Scrolls to the end if the topic's last post is on screen. */
  keepEndVisible: () => void;
  refreshPosts: () => Promise<unknown>;
}

/** The reader's position in a topic. `listRef` is the list that shows `postWindow`. */
export function useTopicReader(
  topic: Topic,
  linkedPostNumber: number | undefined,
  listRef: RefObject<FlashListRef<Post> | null>,
): TopicReader {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const animated = !useReducedMotion();
  const [openedTopic] = useState(topic);
  const postWindow = usePostWindow(topic, getOpeningPostNumber(openedTopic, linkedPostNumber));
  const { loadAround, moveAnchor } = postWindow;
  const markSeen = useReadMarker(topic);
  const [highlightedNumber, setHighlightedNumber] = useState(linkedPostNumber ?? null);
  const [acknowledgedNumber, setAcknowledgedNumber] = useState(topic.postCount);
  const visibleNumbers = useRef({ first: 0, last: 0 });
  const pendingReplyNumber = useRef<number | null>(null);

  const showPost = useCallback(
    (postNumber: number) => {
      const list = listRef.current;
      const index = list?.props.data?.findIndex((post) => post.number === postNumber) ?? -1;
      const isNearby = Math.abs(postNumber - visibleNumbers.current.first) <= POSTS_PER_PAGE;
      if (index < 0) moveAnchor(postNumber);
      else void list?.scrollToIndex({ index, animated: animated && isNearby });
    },
    [listRef, moveAnchor, animated],
  );

  const highlightPost = useCallback(
    (postNumber: number) => {
      setHighlightedNumber(postNumber);
      showPost(postNumber);
    },
    [showPost],
  );

  /** A reader who is pages away from the end keeps their position and their unread posts. */
  function showOwnReply({ number }: Post): void {
    setAcknowledgedNumber(number);
    if (getPostPage(number) - getPostPage(visibleNumbers.current.last) > 1) {
      const action = { label: 'View', onPress: () => highlightPost(number) };
      showToast({ message: 'Reply posted', tone: 'success', action });
    } else {
      pendingReplyNumber.current = number;
      loadAround(number, number);
    }
  }

  const lastLoadedNumber = getLastPostNumber(postWindow.query.data);
  useEffect(() => {
    const replyNumber = pendingReplyNumber.current;
    if (replyNumber === null || replyNumber > lastLoadedNumber) return;
    pendingReplyNumber.current = null;
    void listRef.current?.scrollToEnd({ animated });
  });

  function handleVisiblePosts(first: number, last: number): void {
    visibleNumbers.current = { first, last };
    loadAround(first, last);
    if (!navigation.isFocused()) return;
    markSeen(last);
    setAcknowledgedNumber((current) => Math.max(current, last));
  }

  function keepEndVisible(): void {
    if (visibleNumbers.current.last >= topic.postCount) {
      void listRef.current?.scrollToEnd({ animated: false });
    }
  }

  function refreshPosts(): Promise<unknown> {
    const visiblePage = getPostPage(visibleNumbers.current.first);
    const queryKeys = [
      topicKeys.getTopicKey(topic.id),
      topicKeys.getPageKey(topic.id, visiblePage),
    ];
    return Promise.all(queryKeys.map((queryKey) => queryClient.refetchQueries({ queryKey })));
  }

  const { lastReadPostNumber } = openedTopic;
  return {
    postWindow,
    firstUnreadNumber: lastReadPostNumber > 0 ? lastReadPostNumber + 1 : null,
    highlightedNumber,
    newPostCount: Math.max(0, topic.postCount - acknowledgedNumber),
    showPost,
    highlightPost,
    showOwnReply,
    handleVisiblePosts,
    keepEndVisible,
    refreshPosts,
  };
}
