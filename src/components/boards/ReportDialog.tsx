import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FieldError } from '@/components/common/FieldError';
import { FormTextField } from '@/components/common/FormTextField';
import { Notice } from '@/components/common/Notice';
import { MAX_REPORT_DETAILS_LENGTH, type ReportValues } from '@/domain/boards/forms';
import { getAuthorName, getPostUrl, type Post, type Topic } from '@/domain/boards/topics';
import { useReportForm } from '@/hooks/boards/useReportForm';
import { useOpenInBrowser } from '@/hooks/links/useOpenInBrowser';

const REASONS: { value: ReportValues['reason']; label: string }[] = [
  { value: 'spam', label: 'Spam' },
  { value: 'harassment', label: 'Harassment' },
  { value: 'hate', label: 'Hate speech' },
  { value: 'explicit', label: 'Explicit or violent' },
  { value: 'other', label: 'Something else' },
];

interface ReportDialogProps {
  topic: Topic;
  post: Post;
  onClose: () => void;
}

export function ReportDialog({ topic, post, onClose }: ReportDialogProps): ReactElement {
  const openInBrowser = useOpenInBrowser();
  const form = useReportForm(topic.id, post.number);
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  if (form.isSent) {
    return (
      <ConfirmDialog
        isVisible
        title="Report sent"
        message="Thank you. Only Ravelry’s moderators can remove a post, so please flag it there too."
        cancelLabel="Done"
        confirmLabel="Open on Ravelry"
        onCancel={onClose}
        onConfirm={() => openInBrowser(getPostUrl(topic, post.number))}
      />
    );
  }
  return (
    <ConfirmDialog
      isVisible
      title="Report this post"
      message={`Post #${post.number} by ${getAuthorName(post)} goes to Woolwren’s team, with your username.`}
      confirmLabel="Report"
      isLoading={form.isSending}
      onCancel={onClose}
      onClose={form.hasDetails ? Keyboard.dismiss : onClose}
      onConfirm={form.sendReport}
    >
      <View role="radiogroup" aria-label="Reason" className="flex-row flex-wrap gap-x-2">
        {REASONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
      {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
      <FormTextField
        control={form.control}
        name="details"
        label="Details (optional)"
        maxCharacterCount={MAX_REPORT_DETAILS_LENGTH}
        multiline
        inputClassName="max-h-32 min-h-20"
      />
      {form.errorMessage && <Notice tone="danger" message={form.errorMessage} />}
    </ConfirmDialog>
  );
}
