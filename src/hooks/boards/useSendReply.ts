import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useAccount, useApi } from '@/api/accountScope';
import { getData, type Schemas } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { cacheOwnPost, updateCachedTopic } from '@/api/topics';
import { showToast } from '@/components/common/showToast';
import { isSameText } from '@/domain/boards/forms';
import type { Post } from '@/domain/boards/topics';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import {
  EMPTY_DRAFT,
  getReplyDraft,
  type ReplyDraft,
  updateReplyDraft,
} from '@/storage/replyDraftStore';

interface ReplyRequest {
  body: Schemas['NewPost'];
  attempt: NonNullable<ReplyDraft['attempt']>;
}

export interface ReplySender {
  sendDraft: () => void;
  isSending: boolean;
  error: Error | null;
  clearError: () => void;
}

/** True if the draft was edited after an unconfirmed send that turns out to have been posted. */
function isEarlierVersion(post: Post, { body, attempt }: ReplyRequest): boolean {
  return !isSameText(body.body, attempt.text) && !isSameText(body.body, post.body);
}

/** Posts a topic's draft once: every send of it uses the idempotency key stored in the draft. */
export function useSendReply(topicId: number, onSent: (post: Post) => void): ReplySender {
  const api = useApi();
  const { userId } = useAccount();
  const queryClient = useQueryClient();
  const isResendAllowed = useRef(false);

  const { submit, isPending, error, reset } = useApiMutation({
    mutationFn: ({ body, attempt }: ReplyRequest) => {
      // The member's Retry permits one resend, which the automatic retry must not repeat.
      const resend = isResendAllowed.current;
      isResendAllowed.current = false;
      const header = { 'Idempotency-Key': attempt.idempotencyKey };
      const params = { path: { topicId }, query: { resend }, header };
      return getData(api.POST('/topics/{topicId}/posts', { params, body }));
    },
    onSuccess: (post, request) => {
      const keepsText = isEarlierVersion(post, request);
      updateReplyDraft(userId, topicId, (draft) =>
        keepsText || !isSameText(draft.text, request.body.body) ? { attempt: null } : EMPTY_DRAFT,
      );
      if (keepsText) {
        showToast({ message: 'Your first version was already posted. Your edit is still here.' });
      }
      cacheOwnPost(queryClient, topicId, post);
      onSent(post);
    },
    onError: (sendError) => {
      if (hasErrorCode(sendError, 'topic_locked')) {
        updateCachedTopic(queryClient, topicId, () => ({ isLocked: true }));
      }
      return true;
    },
  });

  function sendDraft(): void {
    const draft = getReplyDraft(topicId);
    const text = draft.text.trim();
    const attempt = draft.attempt ?? { idempotencyKey: randomUUID(), text };
    updateReplyDraft(userId, topicId, () => ({ attempt }));
    isResendAllowed.current = hasErrorCode(error, 'outcome_unknown');
    submit({ body: { body: text, parentPostId: draft.parent?.id }, attempt });
  }

  return { sendDraft, isSending: isPending, error, clearError: reset };
}
