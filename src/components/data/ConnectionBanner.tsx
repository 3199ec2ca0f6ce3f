import type { ReactElement } from 'react';

import { useIsOffline } from '@/api/connection';
import { OfflineBanner } from '@/components/common/OfflineBanner';

/** Shows the Offline banner without a network, and while the server is unreachable or slow. */
export function ConnectionBanner({ message }: { message?: string }): ReactElement | null {
  return useIsOffline() ? <OfflineBanner message={message} /> : null;
}
