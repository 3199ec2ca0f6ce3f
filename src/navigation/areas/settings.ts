import { EntitlementCheck } from '@/components/settings/EntitlementCheck';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { DeleteDataScreen } from '@/screens/settings/DeleteDataScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { AppArea } from '../types';

export type SettingsParamList = {
  Settings: undefined;
  About: undefined;
  DeleteData: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export const settingsArea: AppArea = {
  screens: {
    Settings: { component: SettingsScreen },
    About: { component: AboutScreen },
    DeleteData: { component: DeleteDataScreen },
  },
  LaunchEffects: EntitlementCheck,
};
