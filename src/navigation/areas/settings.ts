import { AboutScreen } from '@/screens/settings/AboutScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { AppArea } from '../types';

export type SettingsParamList = {
  Settings: undefined;
  About: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export const settingsArea: AppArea = {
  screens: { Settings: { component: SettingsScreen }, About: { component: AboutScreen } },
};
