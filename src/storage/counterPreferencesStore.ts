import { z } from 'zod';

import { createDeviceStore } from './createStore';

const preferencesSchema = z.object({ hasHaptics: z.boolean(), keepsScreenOn: z.boolean() });

export type CounterPreferences = z.infer<typeof preferencesSchema>;

export const useCounterPreferencesStore = createDeviceStore<CounterPreferences>({
  name: 'counterPreferences',
  schema: preferencesSchema,
  initialState: { hasHaptics: true, keepsScreenOn: true },
  merge: (_current, restored) => restored,
});

export function updateCounterPreferences(changes: Partial<CounterPreferences>): void {
  useCounterPreferencesStore.setState(changes);
}
