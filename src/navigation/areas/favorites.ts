import { BackupScreen } from '@/screens/favorites/BackupScreen';
import { BundlePickerScreen } from '@/screens/favorites/BundlePickerScreen';
import { BundleScreen } from '@/screens/favorites/BundleScreen';
import { FavoriteEditorScreen } from '@/screens/favorites/FavoriteEditorScreen';
import { FavoritesImportScreen } from '@/screens/favorites/FavoritesImportScreen';
import { FavoritesScreen } from '@/screens/favorites/FavoritesScreen';

import type { AppArea } from '../types';

export type FavoritesParamList = {
  FavoriteEditor: { favoriteKey: string };
  Bundle: { bundleId: string };
  BundlePicker: { bundleId: string };
  FavoritesImport: undefined;
  Backup: undefined;
};

export const favoritesArea: AppArea = {
  tab: { name: 'Favorites', component: FavoritesScreen },
  screens: {
    FavoriteEditor: {
      component: FavoriteEditorScreen,
      options: { animation: 'slide_from_bottom' },
    },
    Bundle: { component: BundleScreen },
    BundlePicker: { component: BundlePickerScreen },
    FavoritesImport: { component: FavoritesImportScreen },
    Backup: { component: BackupScreen },
  },
};
