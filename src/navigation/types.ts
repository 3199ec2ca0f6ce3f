import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { BoardsParamList } from './areas/boards';
import type { CountersParamList } from './areas/counters';
import type { FavoritesParamList } from './areas/favorites';
import type { LibraryParamList } from './areas/library';
import type { LinksParamList } from './areas/links';
import type { PatternsParamList, PatternsTabParams } from './areas/patterns';
import type { ProjectsParamList, ProjectsTabParams } from './areas/projects';
import type { SettingsParamList } from './areas/settings';
import type { YarnsParamList, YarnsTabParams } from './areas/yarns';

export type TabParamList = {
  Patterns: PatternsTabParams;
  Yarns: YarnsTabParams;
  Projects: ProjectsTabParams;
  Boards: undefined;
  Favorites: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: undefined;
} & PatternsParamList &
  YarnsParamList &
  LinksParamList &
  ProjectsParamList &
  BoardsParamList &
  LibraryParamList &
  FavoritesParamList &
  SettingsParamList &
  CountersParamList;

export type RouteName = keyof RootStackParamList;

export type RootScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** For `useNavigation<RootNavigation>()`, which adds `push`, `replace` and `popTo`. */
export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type StackScreens = {
  [Name in RouteName]?: {
    component: ComponentType<RootScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

/** What one area of the app contributes to navigation. */
export interface AppArea {
  tab?: { name: keyof TabParamList; component: ComponentType };
  screens?: StackScreens;
  /** Screens that also open from Sign-in. They cannot use the account or the API. */
  publicScreens?: StackScreens;
  /** Renders nothing. Mounted from launch, signed in or not. */
  LaunchEffects?: ComponentType;
  /** Renders nothing. Mounted while a session is valid and navigation is ready. */
  SignedInEffects?: ComponentType;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
