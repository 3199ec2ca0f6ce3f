import { useMutation } from '@tanstack/react-query';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { useLibraryConsent } from '@/hooks/common/useLibraryConsent';

const NOT_APPROVED_MESSAGE = 'Access wasn’t allowed, so nothing was downloaded.';

export function LibraryConsentPrompt({ onApproved }: { onApproved: () => void }): ReactElement {
  const requestConsent = useLibraryConsent();
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: requestConsent,
    onSuccess: (outcome) => outcome === 'approved' && onApproved(),
    // A retry would open the consent page again.
    retry: false,
  });
  const isRefused = data !== undefined && data !== 'approved';
  return (
    <EmptyState
      icon={KeyRoundIcon}
      title="Open your Ravelry library"
      message="Ravelry asks for a separate permission before an app can download the patterns you own."
    >
      {(error || isRefused) && (
        <Notice
          tone="warning"
          message={error ? getErrorMessage(error) : NOT_APPROVED_MESSAGE}
          className="w-full max-w-[360px]"
        />
      )}
      <Button label="Allow on Ravelry" isLoading={isPending} onPress={() => mutate()} />
    </EmptyState>
  );
}
