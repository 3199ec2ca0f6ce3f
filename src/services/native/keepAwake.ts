import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../keepAwake';

export const keepAwake: KeepAwake = {
  acquire() {
    const tag = randomUUID();
    // On Android both calls reject once the activity is destroyed, which also ends the lock.
    const activation = activateKeepAwakeAsync(tag).catch(() => {});
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
    };
  },
};
