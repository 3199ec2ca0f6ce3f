import { z } from 'zod';

import { LENGTH_UNITS } from '@/domain/length';
import { themeNames } from '@/styles/palettes';

import { createDeviceStore } from './createStore';

const settingsSchema = z.object({
  themeName: z.enum(themeNames),
  colorMode: z.enum(['system', 'light', 'dark']),
  hasHigherContrast: z.boolean(),
  lengthUnit: z.enum(LENGTH_UNITS),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = createDeviceStore<Settings>({
  name: 'settings',
  schema: settingsSchema,
  initialState: {
    themeName: 'madder',
    colorMode: 'system',
    hasHigherContrast: false,
    lengthUnit: 'yards',
  },
  merge: (_current, restored) => restored,
  summarize: () => ['Appearance and preferences'],
});

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
