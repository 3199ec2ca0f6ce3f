import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { useShareText } from '@/hooks/common/useShareText';
import { useReplyDraft } from '@/storage/replyDraftStore';

/** Replaces the reply box. A draft that was written before the lock stays reachable. */
export function LockedNotice({ topicId }: { topicId: number }): ReactElement {
  const shareText = useShareText();
  const { text } = useReplyDraft(topicId);
  return (
    <View className="items-center gap-1 pt-3">
      <View className="min-h-9 flex-row items-center gap-2">
        <Icon icon={LockIcon} size={18} color="text-muted" />
        <AppText variant="secondary" className="shrink">
          This topic is locked. No one can reply.
        </AppText>
      </View>
      {text.trim() !== '' && (
        <Button
          label="Copy or share your draft"
          variant="secondary"
          size="small"
          onPress={() => void shareText(text)}
        />
      )}
    </View>
  );
}
