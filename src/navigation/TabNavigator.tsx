import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { APP_AREAS } from './appAreas';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {APP_AREAS.map(({ tab }) => tab && <Tabs.Screen key={tab.name} {...tab} />)}
    </Tabs.Navigator>
  );
}
