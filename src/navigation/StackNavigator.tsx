import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { RootStackParamList, RouteName, StackScreens } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The first of `screens` is the initial route. Each screen renders its own header. */
export function StackNavigator({ screens }: { screens: StackScreens }): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {Object.entries(screens).map(([name, { component, options }]) => (
        <Stack.Screen
          key={name}
          name={name as RouteName}
          component={component as ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
