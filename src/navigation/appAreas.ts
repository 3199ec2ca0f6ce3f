import { boardsArea } from './areas/boards';
import { countersArea } from './areas/counters';
import { favoritesArea } from './areas/favorites';
import { libraryArea } from './areas/library';
import { linksArea } from './areas/links';
import { patternsArea } from './areas/patterns';
import { projectsArea } from './areas/projects';
import { settingsArea } from './areas/settings';
import { yarnsArea } from './areas/yarns';
import type { AppArea } from './types';

/** Tabs appear in this order. */
export const APP_AREAS: readonly AppArea[] = [
  patternsArea,
  yarnsArea,
  projectsArea,
  boardsArea,
  favoritesArea,
  libraryArea,
  countersArea,
  linksArea,
  settingsArea,
];
