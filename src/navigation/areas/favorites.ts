import type { AppArea } from '../types';

export type FavoritesParamList = {
  Backup: undefined;
};

export const favoritesArea: AppArea = {};
