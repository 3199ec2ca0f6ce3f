import { useEffect, useEffectEvent } from 'react';

import { useAccountScope } from '@/api/accountScope';
import type { ChangeListener } from '@/api/eventSocket';

interface LiveUpdateOptions {
  /** Asks the server to watch one record. Without it, the member's own records are reported. */
  id?: number;
  isEnabled?: boolean;
}

/** Calls `onChange` when a record of `resource` changes, and with null after a reconnect. */
export function useLiveUpdates(
  resource: string,
  onChange: ChangeListener,
  { id, isEnabled = true }: LiveUpdateOptions = {},
): void {
  const { eventSocket } = useAccountScope();
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    if (!isEnabled) return;
    return eventSocket.subscribe(resource, id ?? null, (changedId) => handleChange(changedId));
  }, [eventSocket, resource, id, isEnabled]);
}
