import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '@/services';
import { useCounterPreferencesStore } from '@/storage/counterPreferencesStore';

/** Keeps the display on while the calling screen is focused, unless the member turned that off. */
export function useKeepScreenOn(): void {
  const { keepAwake } = useServices();
  const isEnabled = useCounterPreferencesStore(({ keepsScreenOn }) => keepsScreenOn);
  useFocusEffect(
    useCallback(() => (isEnabled ? keepAwake.acquire() : undefined), [isEnabled, keepAwake]),
  );
}
