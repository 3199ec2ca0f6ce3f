import FileDownIcon from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ProgressBar } from '@/components/common/ProgressBar';
import { formatFileName, formatFileSize } from '@/domain/pdfs';
import type { TransferProgress } from '@/services/transfers';

interface DownloadProgressProps {
  fileName: string;
  progress: TransferProgress;
  onCancel: () => void;
}

export function DownloadProgress({
  fileName,
  progress: { transferredBytes, totalBytes },
  onCancel,
}: DownloadProgressProps): ReactElement {
  const transferredSize = formatFileSize(transferredBytes);
  return (
    <EmptyState icon={FileDownIcon} title="Downloading" message={formatFileName(fileName)}>
      <View className="w-full max-w-[280px] gap-2">
        {totalBytes !== null && (
          <ProgressBar label="Download progress" percent={(100 * transferredBytes) / totalBytes} />
        )}
        <AppText variant="caption" className="text-center">
          {totalBytes === null
            ? `${transferredSize} so far`
            : `${transferredSize} of ${formatFileSize(totalBytes)}`}
        </AppText>
      </View>
      <Button label="Cancel" variant="surface" onPress={onCancel} />
    </EmptyState>
  );
}
