import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import HardDriveIcon from 'lucide-react-native/icons/hard-drive';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getErrorMessage, hasErrorCode, isConnectionError } from '@/api/errors';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import type { DownloadFailure } from '@/hooks/library/usePdfDownload';

import { LibraryConsentPrompt } from './LibraryConsentPrompt';

interface DownloadFailureStateProps {
  failure: DownloadFailure;
  onRetry: () => void;
}

function getFailureMessage(failure: DownloadFailure): string {
  if (failure === 'interrupted') {
    return 'It stopped before the end, so nothing was saved. Check your connection and try again.';
  }
  return getErrorMessage(failure);
}

export function DownloadFailureState({
  failure,
  onRetry,
}: DownloadFailureStateProps): ReactElement {
  const navigation = useNavigation();
  const message = getFailureMessage(failure);

  if (failure === 'storageFull') {
    return (
      <EmptyState
        icon={HardDriveIcon}
        title="Your phone is out of space"
        message="Free up some space, then try again."
        action={{ label: 'Retry', onPress: onRetry }}
      >
        <Button
          label="Manage downloads"
          variant="text"
          onPress={() => navigation.navigate('Downloads')}
        />
      </EmptyState>
    );
  }
  if (isConnectionError(failure)) {
    return (
      <ErrorState
        isOffline
        message="This PDF isn’t on your phone yet. Once it’s downloaded, it opens offline."
        onRetry={onRetry}
      />
    );
  }
  if (hasErrorCode(failure, 'library_consent_required')) {
    return <LibraryConsentPrompt onApproved={onRetry} />;
  }
  if (hasErrorCode(failure, 'download_limit_reached')) {
    return <EmptyState icon={CalendarClockIcon} title="Daily limit reached" message={message} />;
  }
  return <ErrorState title="The PDF didn’t download" message={message} onRetry={onRetry} />;
}
