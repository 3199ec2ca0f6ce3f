import type { Schemas } from '@/api/client';
import type { MenuOption } from '@/components/common/OptionMenu';

export const SORT_OPTIONS: MenuOption<Schemas['PatternSort']>[] = [
  { value: 'best', label: 'Best match' },
  { value: 'popularNow', label: 'Popular now' },
  { value: 'mostPopular', label: 'Popular of all time' },
  { value: 'mostProjects', label: 'Most projects' },
  { value: 'mostFavorites', label: 'Most favorites' },
  { value: 'rating', label: 'Highest rated' },
  { value: 'newest', label: 'Newest' },
];
