import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** The signed-in navigator, for code outside React. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
