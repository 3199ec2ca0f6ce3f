import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAccount } from '@/api/accountScope';
import { applyFormat, type Selection, type TextFormat } from '@/domain/boards/formatting';
import { replySchema, type ReplyValues } from '@/domain/boards/forms';
import type { Post } from '@/domain/boards/topics';
import { useServices } from '@/services';
import { type ReplyDraft, updateReplyDraft, useReplyDraft } from '@/storage/replyDraftStore';

import { type ReplySender, useSendReply } from './useSendReply';

export interface ReplyForm extends Omit<ReplySender, 'sendDraft'> {
  draft: ReplyDraft;
  lengthError: string | undefined;
  canSend: boolean;
  /** Defined only from a toolbar edit to the next keystroke; otherwise the input owns the caret. */
  requestedSelection: Selection | undefined;
  isPreviewing: boolean;
  changeText: (text: string) => void;
  changeSelection: (selection: Selection) => void;
  formatSelection: (format: TextFormat) => void;
  togglePreview: () => void;
  removeParent: () => void;
  sendReply: () => void;
}

/** The reply box. The stored draft is its source of truth, so no keystroke can be lost. */
export function useReplyForm(topicId: number, onSent: (post: Post) => void): ReplyForm {
  const { userId } = useAccount();
  const { haptics } = useServices();
  const draft = useReplyDraft(topicId);
  const { text } = draft;
  const [selection, setSelection] = useState({ start: text.length, end: text.length });
  const [requestedSelection, setRequestedSelection] = useState<Selection>();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const { control, handleSubmit } = useForm<ReplyValues>({
    resolver: zodResolver(replySchema),
    values: { text },
  });
  const { field } = useController({ control, name: 'text' });
  const { sendDraft, ...sender } = useSendReply(topicId, (post) => {
    setIsPreviewing(false);
    Keyboard.dismiss();
    haptics.play('success');
    onSent(post);
  });

  function changeText(nextText: string): void {
    field.onChange(nextText);
    updateReplyDraft(userId, topicId, () => ({ text: nextText }));
    setRequestedSelection(undefined);
    if (nextText === '' && sender.error) sender.clearError();
  }

  function changeSelection(nextSelection: Selection): void {
    setSelection(nextSelection);
    setRequestedSelection(undefined);
  }

  function formatSelection(format: TextFormat): void {
    const edited = applyFormat({ text, selection }, format);
    changeText(edited.text);
    setSelection(edited.selection);
    setRequestedSelection(edited.selection);
  }

  const { success: isValid, error } = replySchema.safeParse({ text });
  return {
    ...sender,
    draft,
    lengthError: text.trim() === '' ? undefined : error?.issues[0]?.message,
    canSend: isValid && !sender.isSending,
    requestedSelection,
    isPreviewing,
    changeText,
    changeSelection,
    formatSelection,
    togglePreview: () => setIsPreviewing(!isPreviewing),
    removeParent: () => updateReplyDraft(userId, topicId, () => ({ parent: null })),
    sendReply: () => void handleSubmit(sendDraft)(),
  };
}
