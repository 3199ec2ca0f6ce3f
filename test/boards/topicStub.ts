import { screen, waitFor } from '@testing-library/react-native';

import type { Post, Topic } from '@/domain/boards/topics';

import { type Handlers, renderApp, type TestApp } from '../app';

export const TOPIC_ID = 4001;
export const CREATE_POST_ROUTE = 'POST /topics/{topicId}/posts';

export interface TopicStub {
  handlers: Handlers;
  /** Appends a post to the stubbed server's topic. */
  addPost: (author: string, body: string) => Post;
}

/** A topic of two posts, the first of which has been read. */
export function createTopicStub(overrides: Partial<Topic> = {}): TopicStub {
  const posts: Post[] = [];
  const board = { id: 301, name: 'Sock Knitters Circle' };

  function addPost(author: string, body: string): Post {
    const number = posts.length + 1;
    const post = { id: 100 + number, number, author, body, createdAt: null, isDeleted: false };
    posts.push(post);
    return post;
  }

  function getTopic(): Topic {
    return {
      id: TOPIC_ID,
      board,
      title: 'January sock-along',
      postCount: posts.length,
      lastReadPostNumber: 1,
      isPinned: false,
      isLocked: false,
      lastPostAt: null,
      webUrl: `https://ravelry.test/discuss/socks/${TOPIC_ID}`,
      ...overrides,
    };
  }

  addPost('heelturner', 'First one is off the needles!');
  addPost('mossandpurl', 'Lovely stripes.');
  return {
    addPost,
    handlers: {
      'GET /boards/{boardId}/topics': () => ({ board, topics: [getTopic()], nextPage: null }),
      'GET /topics/{topicId}': getTopic,
      'GET /topics/{topicId}/posts': () => ({ posts }),
      'POST /topics/{topicId}/read': undefined,
      [CREATE_POST_ROUTE]: ({ body }) => addPost('wren', body.body),
    },
  };
}

/** Resolves when the list is at its opening post. */
export async function renderTopic(stub = createTopicStub()): Promise<TestApp> {
  const app = await renderApp({ route: ['Topic', { topicId: TOPIC_ID }], api: stub.handlers });
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
  return app;
}
