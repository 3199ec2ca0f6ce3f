import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useIdleStep } from '@/hooks/common/useIdleStep';

import { APP_AREAS } from './appAreas';
import { TabBar } from './TabBar';
import { TabScope } from './TabScope';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();
const TABS = APP_AREAS.flatMap(({ tab }) => tab ?? []);

/** After launch, renders one hidden tab per idle period, so that its first visit is immediate. */
export function TabNavigator(): ReactElement {
  const lastPreloadedIndex = useIdleStep(TABS.length - 1);
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, lazy: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map((tab, index) => (
        <Tabs.Screen
          key={tab.name}
          layout={({ children }) => (
            <TabScope isPreloaded={index <= lastPreloadedIndex}>{children}</TabScope>
          )}
          {...tab}
        />
      ))}
    </Tabs.Navigator>
  );
}
