import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SignInScreen } from '@/screens/signIn/SignInScreen';

import { APP_AREAS } from './appAreas';
import { StackNavigator } from './StackNavigator';
import type { StackScreens } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const SCREENS = APP_AREAS.reduce<StackScreens>(
  (screens, area) => ({ ...screens, ...area.publicScreens }),
  { SignIn: { component: SignInScreen } },
);

export function SignedOutNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <StackNavigator screens={SCREENS} />
    </NavigationContainer>
  );
}
