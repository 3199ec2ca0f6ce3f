import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, type ReactNode, useContext } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ModalSuspensionContext } from '@/components/common/modalSuspension';

import type { RootStackParamList, RouteName, StackScreens } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Hides a covered screen's dialogs and sheets, which would stay above a screen that a link opens. */
function ScreenModalScope({ children }: { children: ReactNode }): ReactElement {
  const isNavigatorHidden = useContext(ModalSuspensionContext);
  const isFocused = useIsFocused();
  return (
    <ModalSuspensionContext value={isNavigatorHidden || !isFocused}>
      {children}
    </ModalSuspensionContext>
  );
}

/** The first of `screens` is the initial route. Each screen renders its own header. */
export function StackNavigator({ screens }: { screens: StackScreens }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenModalScope>{children}</ScreenModalScope>}
    >
      {Object.entries(screens).map(([name, { component, options }]) => (
        <Stack.Screen
          key={name}
          name={name as RouteName}
          component={component as ComponentType}
          options={isMotionReduced ? { ...options, animation: 'none' } : options}
        />
      ))}
    </Stack.Navigator>
  );
}
