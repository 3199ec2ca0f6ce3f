import { useEffect } from 'react';

import { useConnectionStore } from '@/api/connection';
import { useServices } from '@/services';
import { checkEntitlement } from '@/storage/entitlementStore';

/** Checks the entitlement at launch, on a return to the foreground and when the network changes. */
export function EntitlementCheck(): null {
  const { billing } = useServices();
  const isForeground = useConnectionStore((state) => state.isForeground);
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);

  useEffect(() => {
    if (isForeground) void checkEntitlement(billing);
  }, [billing, isForeground, hasNetwork]);

  return null;
}
