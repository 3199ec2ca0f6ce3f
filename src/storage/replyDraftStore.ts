import { z } from 'zod';

import { summarizeCount } from '@/domain/backupFile';

import { createAccountStore } from './createStore';

const draftSchema = z.object({
  text: z.string(),
  /** The post that the draft answers. */
  parent: z
    .object({ id: z.number(), number: z.number(), author: z.string().nullable() })
    .nullable(),
  /** Stored before the first send, so that a retry after a restart cannot post a second copy. */
  attempt: z.object({ idempotencyKey: z.string(), text: z.string() }).nullable(),
});

const stateSchema = z.object({ draftsByTopicId: z.record(z.string(), draftSchema) });

export type ReplyDraft = z.infer<typeof draftSchema>;
type ReplyDraftState = z.infer<typeof stateSchema>;

export const EMPTY_DRAFT: ReplyDraft = { text: '', parent: null, attempt: null };

export const useReplyDraftStore = createAccountStore<ReplyDraftState>({
  name: 'replyDrafts',
  schema: stateSchema,
  initialState: { draftsByTopicId: {} },
  merge: (current, restored) => ({
    draftsByTopicId: { ...restored.draftsByTopicId, ...current.draftsByTopicId },
  }),
  summarize: ({ draftsByTopicId }) =>
    summarizeCount(Object.keys(draftsByTopicId).length, 'reply draft'),
});

export function getReplyDraft(topicId: number): ReplyDraft {
  return useReplyDraftStore.getState().draftsByTopicId[topicId] ?? EMPTY_DRAFT;
}

export function useReplyDraft(topicId: number): ReplyDraft {
  return useReplyDraftStore((state) => state.draftsByTopicId[topicId] ?? EMPTY_DRAFT);
}

export function useHasReplyDraft(topicId: number): boolean {
  return useReplyDraftStore((state) => Boolean(state.draftsByTopicId[topicId]?.text.trim()));
}

/** A draft without text or parent is deleted, together with its attempt. */
export function updateReplyDraft(
  userId: number,
  topicId: number,
  getChanges: (draft: ReplyDraft) => Partial<ReplyDraft>,
): void {
  useReplyDraftStore.updateAccount(userId, ({ draftsByTopicId }) => {
    const { [topicId]: current = EMPTY_DRAFT, ...otherDrafts } = draftsByTopicId;
    const draft = { ...current, ...getChanges(current) };
    const isEmpty = draft.text === '' && draft.parent === null;
    return { draftsByTopicId: isEmpty ? otherDrafts : { ...otherDrafts, [topicId]: draft } };
  });
}
