import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import FolderOpenIcon from 'lucide-react-native/icons/folder-open';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { useAccount } from '@/api/accountScope';
import { RestoreDialog } from '@/components/backup/RestoreDialog';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { StackHeader } from '@/components/common/StackHeader';
import { useBackupExport } from '@/hooks/backup/useBackupExport';
import { useBackupRestore } from '@/hooks/backup/useBackupRestore';
import { getQuarantinedValues } from '@/storage/createStore';

function ExportCard(): ReactElement {
  const { exportBackup, isExporting, error } = useBackupExport();
  return (
    <Card className="gap-3">
      <AppText role="heading" variant="heading">
        Back up
      </AppText>
      <AppText variant="secondary">
        Your favorites, bundles, row counters, drafts and settings live only on this phone. Save
        them as one file, somewhere that will outlast it.
      </AppText>
      {error && <Notice tone="danger" message={error} />}
      <Button
        label="Save a backup"
        icon={ShareIcon}
        isLoading={isExporting}
        onPress={exportBackup}
      />
    </Card>
  );
}

function RestoreCard(): ReactElement {
  const { state, pickBackup, restoreBackup, cancelRestore } = useBackupRestore();
  return (
    <Card className="gap-3">
      <AppText role="heading" variant="heading">
        Restore
      </AppText>
      <AppText variant="secondary">
        You’ll see what’s in the file first. Restoring adds what’s missing and keeps everything
        you’ve written on this phone. Preferences, such as the theme, come from the backup.
      </AppText>
      {state.status === 'failed' && <Notice tone="danger" message={state.message} />}
      {state.status === 'restored' && (
        <Notice tone="success" icon={CircleCheckIcon} message="Your backup was restored." />
      )}
      <Button
        label="Choose a backup file"
        variant="secondary"
        icon={FolderOpenIcon}
        isLoading={state.status === 'reading'}
        onPress={pickBackup}
      />
      {state.status === 'confirming' && (
        <RestoreDialog
          backup={state.backup}
          onConfirm={() => restoreBackup(state.backup)}
          onCancel={cancelRestore}
        />
      )}
    </Card>
  );
}

export function BackupScreen(): ReactElement {
  const { userId } = useAccount();
  const [hasUnreadableData] = useState(() => Object.keys(getQuarantinedValues(userId)).length > 0);
  return (
    <Screen header={<StackHeader title="Back up or restore" />}>
      <ScreenScrollView>
        {hasUnreadableData && (
          <Notice
            tone="warning"
            message="Some saved data couldn’t be read and was set aside. Your backups include a copy, so that support can help recover it."
          />
        )}
        <ExportCard />
        <RestoreCard />
        <AppText variant="caption" className="px-1">
          A backup doesn’t include PDFs or photos waiting to upload. Your projects and stash are
          kept on Ravelry. Anyone who has the file can read your notes, but can’t sign in as you.
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
