import type { Schemas } from '@/api/client';
import type { RecordPreview } from '@/components/data/DataDetail';
import { PatternIdeasScreen } from '@/screens/yarns/PatternIdeasScreen';
import { StashDetailScreen } from '@/screens/yarns/StashDetailScreen';
import { YarnDetailScreen } from '@/screens/yarns/YarnDetailScreen';
import { YarnFiltersScreen } from '@/screens/yarns/YarnFiltersScreen';
import { YarnsScreen } from '@/screens/yarns/YarnsScreen';

import type { AppArea } from '../types';

export type YarnsTabParams = undefined;

export type YarnsParamList = {
  /** `summary` is shown until the yarn's record has loaded. */
  YarnDetail: { yarnId: number; summary?: Schemas['YarnSummary']; preview?: RecordPreview };
  YarnFilters: undefined;
  StashDetail: { stashEntryId: number };
  PatternIdeas: { stashEntryId: number } | { yarn: Schemas['YarnSummary']; skeinCount: number };
};

export const yarnsArea: AppArea = {
  tab: { name: 'Yarns', component: YarnsScreen },
  screens: {
    YarnDetail: { component: YarnDetailScreen },
    YarnFilters: { component: YarnFiltersScreen, options: { animation: 'slide_from_bottom' } },
    StashDetail: { component: StashDetailScreen },
    PatternIdeas: { component: PatternIdeasScreen },
  },
};
