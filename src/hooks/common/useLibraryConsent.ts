import { useCallback } from 'react';

import { useAccountScope } from '@/api/accountScope';
import { requestLibraryConsent, type ConsentOutcome } from '@/api/consent';
import { useServices } from '@/services';

/** Returns a function that opens the consent page that `library_consent_required` asks for. */
export function useLibraryConsent(): () => Promise<ConsentOutcome> {
  const services = useServices();
  const { credentials } = useAccountScope();
  return useCallback(() => requestLibraryConsent(services, credentials), [services, credentials]);
}
