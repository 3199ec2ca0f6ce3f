import type { Schemas } from '@/api/client';
import type { RecordPreview } from '@/components/data/DataDetail';
import { PatternDetailScreen } from '@/screens/patterns/PatternDetailScreen';
import { PatternFiltersScreen } from '@/screens/patterns/PatternFiltersScreen';
import { PatternsScreen } from '@/screens/patterns/PatternsScreen';
import { PhotoViewerScreen } from '@/screens/patterns/PhotoViewerScreen';
import { StashMatchesScreen } from '@/screens/patterns/StashMatchesScreen';

import type { AppArea } from '../types';

export type PatternsTabParams = undefined;

export type PatternsParamList = {
  /** `summary` is painted while the pattern's record loads. */
  PatternDetail: {
    patternId: number;
    summary?: Schemas['PatternSummary'];
    preview?: RecordPreview;
  };
  PatternFilters: undefined;
  PhotoViewer: {
    photos: { id?: number; url: string; thumbUrl?: string | null }[];
    initialIndex: number;
    /** Each `id` is a Ravelry photo id, whose largest rendition is then loaded for zooming. */
    hasRavelryIds?: boolean;
  };
  StashMatches: { summary: Schemas['PatternSummary'] };
};

export const patternsArea: AppArea = {
  tab: { name: 'Patterns', component: PatternsScreen },
  screens: {
    PatternDetail: { component: PatternDetailScreen },
    PatternFilters: {
      component: PatternFiltersScreen,
      options: { animation: 'slide_from_bottom' },
    },
    PhotoViewer: { component: PhotoViewerScreen, options: { animation: 'fade' } },
    StashMatches: { component: StashMatchesScreen },
  },
};
