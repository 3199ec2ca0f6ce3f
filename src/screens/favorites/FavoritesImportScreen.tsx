import CloudDownloadIcon from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ImportProgress } from '@/api/remoteFavorites';
import { AppText } from '@/components/common/AppText';
import { BottomActionBar } from '@/components/common/BottomActionBar';
import { Button, type ButtonProps } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { StackHeader } from '@/components/common/StackHeader';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { ImportReportView } from '@/components/favorites/ImportReportView';
import { useFavoritesImport, type ImportState } from '@/hooks/favorites/useFavoritesImport';
import type { RootScreenProps } from '@/navigation/types';

/** Each step's share of the progress bar. */
const STEP_PERCENTS = { favorites: { start: 0, span: 80 }, bundles: { start: 80, span: 20 } };

function ProgressView({ progress }: { progress: ImportProgress }): ReactElement {
  const { step, completedCount, totalCount } = progress;
  const { start, span } = STEP_PERCENTS[step];
  const counts = [completedCount, totalCount].map((count) => count.toLocaleString('en-US'));
  return (
    <View className="w-full gap-2 pt-2">
      <ProgressBar
        label="Import progress"
        percent={start + (span * completedCount) / Math.max(totalCount, 1)}
      />
      <AppText variant="label" aria-live="polite" className="text-center">
        {totalCount > 0 ? `Reading ${step}: ${counts.join(' of ')}` : 'Contacting Ravelry…'}
      </AppText>
    </View>
  );
}

export function FavoritesImportScreen({
  navigation,
}: RootScreenProps<'FavoritesImport'>): ReactElement {
  const { state, startImport, cancelImport } = useFavoritesImport();
  const buttons: Record<ImportState['status'], ButtonProps> = {
    idle: { label: 'Start import', onPress: startImport },
    running: { label: 'Cancel', variant: 'secondary', onPress: cancelImport },
    failed: { label: 'Retry', onPress: startImport },
    done: { label: 'Done', onPress: () => navigation.goBack() },
  };
  return (
    <Screen
      header={
        <StackHeader
          title="Import from Ravelry"
          banner={<ConnectionBanner message="Connect to import" />}
        />
      }
      footer={
        <BottomActionBar>
          <Button {...buttons[state.status]} className="grow" />
        </BottomActionBar>
      }
    >
      {state.status === 'done' ? (
        <ImportReportView report={state.report} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={CloudDownloadIcon}
            title="Bring your favorites along"
            message="Copy your favorite patterns, yarns and projects to this phone, with their notes, tags and bundles."
          >
            {state.status === 'running' && <ProgressView progress={state.progress} />}
            {state.status === 'failed' && (
              <Notice tone="danger" message={state.message} className="w-full" />
            )}
          </EmptyState>
          <AppText variant="caption" className="px-4 text-center">
            This is a one-way copy: nothing changes on Ravelry. Import again any time to add what’s
            new. Your edits here are kept.
          </AppText>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
