import CornerUpLeftIcon from 'lucide-react-native/icons/corner-up-left';
import XIcon from 'lucide-react-native/icons/x';
import { type ReactElement, type RefObject, useEffect, useRef } from 'react';
import { ScrollView, TextInput, useWindowDimensions, View } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import type { TextFormat } from '@/domain/boards/formatting';
import { getAuthorName, type Post, type Topic } from '@/domain/boards/topics';
import { useReplyForm } from '@/hooks/boards/useReplyForm';
import { useTextInputColors } from '@/hooks/common/useTextInputColors';

import { FormatToolbar } from './FormatToolbar';
import { PostBody } from './PostBody';
import { ReplyErrorNotice } from './ReplyErrorNotice';

/** Leaves room for the header, the toolbar and the keyboard on the smallest phones. */
const MAX_INPUT_HEIGHT_RATIO = 0.18;
const MAX_PREVIEW_HEIGHT_RATIO = 0.35;

interface ReplyBoxProps {
  topic: Topic;
  inputRef: RefObject<TextInput | null>;
  onSent: (post: Post) => void;
}

export function ReplyBox({ topic, inputRef, onSent }: ReplyBoxProps): ReactElement {
  const inputColors = useTextInputColors();
  const { height } = useWindowDimensions();
  const form = useReplyForm(topic.id, onSent);
  const { text, parent } = form.draft;

  // A newly chosen parent focuses the input here, after its menu has closed.
  const previousParent = useRef(parent);
  useEffect(() => {
    if (parent && parent !== previousParent.current) inputRef.current?.focus();
    previousParent.current = parent;
  }, [parent, inputRef]);

  function formatSelection(format: TextFormat): void {
    inputRef.current?.focus();
    form.formatSelection(format);
  }

  return (
    <View>
      {form.error && <ReplyErrorNotice error={form.error} onDismiss={form.clearError} />}
      {parent && (
        <View className="-mr-2.5 flex-row items-center gap-2 pl-1">
          <Icon icon={CornerUpLeftIcon} size={16} color="accent" />
          <AppText variant="label" color="accent" numberOfLines={1} className="flex-1">
            Replying to {getAuthorName(parent)} #{parent.number}
          </AppText>
          <IconButton
            icon={XIcon}
            label="Stop replying to this post"
            iconSize={18}
            color="text-muted"
            disabled={form.isSending}
            onPress={form.removeParent}
          />
        </View>
      )}
      <FormatToolbar
        isPreviewing={form.isPreviewing}
        isSending={form.isSending}
        onFormat={formatSelection}
        onTogglePreview={form.togglePreview}
      />
      <View className="flex-row items-end gap-2">
        {form.isPreviewing ? (
          <ScrollView
            className="flex-1 rounded-field border border-dashed border-border-strong"
            contentContainerClassName="min-h-[50px] justify-center px-3.5 py-3"
            style={{ maxHeight: height * MAX_PREVIEW_HEIGHT_RATIO }}
          >
            <PostBody source={text.trim() || '*Nothing to preview yet*'} topicUrl={topic.webUrl} />
          </ScrollView>
        ) : (
          <TextInput
            ref={inputRef}
            aria-label="Reply"
            placeholder="Write a reply"
            multiline
            readOnly={form.isSending}
            value={text}
            selection={form.requestedSelection}
            onChangeText={form.changeText}
            onSelectionChange={({ nativeEvent }) => form.changeSelection(nativeEvent.selection)}
            {...inputColors}
            style={{ maxHeight: height * MAX_INPUT_HEIGHT_RATIO }}
            className="min-h-[52px] min-w-0 flex-1 rounded-field border border-border-strong bg-background px-3.5 py-3.5 font-regular text-[16px] text-text outline-none [field-sizing:content] focus:border-text"
          />
        )}
        <Button
          label={hasErrorCode(form.error, 'outcome_unknown') ? 'Retry' : 'Send'}
          isLoading={form.isSending}
          disabled={!form.canSend}
          onPress={form.sendReply}
          className="min-w-[92px] px-3"
        />
      </View>
      {form.lengthError && (
        <View className="pt-1.5">
          <FieldError message={form.lengthError} />
        </View>
      )}
    </View>
  );
}
