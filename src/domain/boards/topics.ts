import type { Schemas } from '@/api/client';

import { formatRelativeTime } from '../dates';
import { formatCount } from '../text';

export type Board = Schemas['Board'];
export type Topic = Schemas['Topic'];
export type Post = Schemas['Post'];

export const POSTS_PER_PAGE = 25;

export function getPostPage(postNumber: number): number {
  return Math.max(1, Math.ceil(postNumber / POSTS_PER_PAGE));
}

export function countUnreadPosts(topic: Topic): number {
  return Math.max(0, topic.postCount - topic.lastReadPostNumber);
}

/** Returns the linked post, else the first unread post, else the latest one. */
export function getOpeningPostNumber(topic: Topic, linkedPostNumber?: number): number {
  return Math.max(1, Math.min(linkedPostNumber ?? topic.lastReadPostNumber + 1, topic.postCount));
}

/** The key under which the server looks up a topic's last poster. */
export function getTopicRevision(topic: Topic): string {
  return `${topic.id}:${topic.postCount}`;
}

/** Returns a post's address on Ravelry, which names the range of its page. */
export function getPostUrl(topic: Topic, postNumber: number): string {
  const lastNumber = getPostPage(postNumber) * POSTS_PER_PAGE;
  return `${topic.webUrl}/${lastNumber - POSTS_PER_PAGE + 1}-${lastNumber}#${postNumber}`;
}

/** Returns, for example, "42 replies · 5 min ago · heelturner". */
export function describeTopicActivity(
  topic: Topic,
  lastPoster: string | undefined,
  now: Date,
): string {
  const replyCount = Math.max(0, topic.postCount - 1);
  return [
    replyCount === 0 ? 'No replies' : formatCount(replyCount, 'reply', 'replies'),
    topic.lastPostAt && formatRelativeTime(topic.lastPostAt, now),
    lastPoster,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function getAuthorName(post: Pick<Post, 'author'>): string {
  return post.author ?? 'Former member';
}
