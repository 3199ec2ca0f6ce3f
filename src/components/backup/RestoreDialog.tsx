import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount } from '@/api/accountScope';
import { AppText } from '@/components/common/AppText';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { formatCalendarDate, toCalendarDate } from '@/domain/dates';
import type { InspectedBackup } from '@/storage/backup';

interface RestoreDialogProps {
  backup: InspectedBackup;
  onConfirm: () => void;
  onCancel: () => void;
}

export function RestoreDialog({ backup, onConfirm, onCancel }: RestoreDialogProps): ReactElement {
  const account = useAccount();
  const date = formatCalendarDate(toCalendarDate(new Date(backup.createdAt)));
  return (
    <ConfirmDialog
      isVisible
      title="Restore this backup?"
      message={`Saved on ${date}. It will be merged with what’s on this phone.`}
      confirmLabel="Restore"
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {backup.account.userId !== account.userId && (
        <Notice
          tone="warning"
          message={`This backup is from ${backup.account.username}’s account. It will be added to yours, ${account.username}.`}
        />
      )}
      <View className="gap-2 rounded-field bg-background p-3">
        {backup.summary.map((line) => (
          <View key={line} className="flex-row items-center gap-2.5">
            <Icon icon={CheckIcon} size={18} color="accent" />
            <AppText className="flex-1">{line}</AppText>
          </View>
        ))}
      </View>
    </ConfirmDialog>
  );
}
