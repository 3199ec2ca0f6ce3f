import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import HeartIcon from 'lucide-react-native/icons/heart';
import LayersIcon from 'lucide-react-native/icons/layers';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import VolleyballIcon from 'lucide-react-native/icons/volleyball';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AdSlot } from '@/components/ads/AdSlot';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { MAX_BAR_FONT_SCALE } from '@/styles/layout';
import { mergeClassNames } from '@/styles/mergeClassNames';

import type { TabParamList } from './types';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, LucideIcon> = {
  Patterns: BookOpenIcon,
  Yarns: VolleyballIcon,
  Projects: LayersIcon,
  Boards: MessagesSquareIcon,
  Favorites: HeartIcon,
};

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: BottomTabBarProps['state']['routes'][number];
  isSelected: boolean;
}

function TabButton({ navigation, route, isSelected }: TabButtonProps): ReactElement {
  const name = route.name as TabName;

  function selectTab(): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={selectTab}
      className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
    >
      <View
        className={mergeClassNames(
          'h-8 w-14 items-center justify-center rounded-full',
          isSelected ? 'bg-primary-tint' : 'bg-surface',
        )}
      >
        <Icon icon={TAB_ICONS[name]} size={22} color={isSelected ? 'on-tint' : 'text-muted'} />
      </View>
      <AppText
        variant="badge"
        color={isSelected ? 'text' : 'text-muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className={isSelected ? 'font-bold' : 'font-semibold'}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View>
      <AdSlot isAboveTabBar />
      <View
        className="border-t border-border bg-surface"
        style={{
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <View role="tablist" className="w-full max-w-content flex-row self-center">
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              navigation={navigation}
              route={route}
              isSelected={index === state.index}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
