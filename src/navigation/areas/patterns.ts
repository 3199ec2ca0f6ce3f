import { PatternsScreen } from '@/screens/patterns/PatternsScreen';

import type { AppArea } from '../types';

export type PatternsTabParams = undefined;

export type PatternsParamList = {
  PatternDetail: { patternId: number };
  PatternFilters: undefined;
  PhotoViewer: { photos: { url: string }[]; initialIndex: number };
};

export const patternsArea: AppArea = { tab: { name: 'Patterns', component: PatternsScreen } };
