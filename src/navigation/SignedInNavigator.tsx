import { NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useSessionStatus } from '@/api/sessionContext';

import { APP_AREAS } from './appAreas';
import { navigationRef } from './navigationRef';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';
import type { StackScreens } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const SCREENS = APP_AREAS.reduce<StackScreens>(
  (screens, area) => ({ ...screens, ...area.screens, ...area.publicScreens }),
  { Tabs: { component: TabNavigator } },
);

export function SignedInNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const isSignedIn = useSessionStatus() === 'signedIn';
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <StackNavigator screens={SCREENS} />
      {isReady &&
        isSignedIn &&
        APP_AREAS.map(
          ({ SignedInEffects }, index) => SignedInEffects && <SignedInEffects key={index} />,
        )}
    </NavigationContainer>
  );
}
