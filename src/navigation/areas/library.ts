import type { AppArea } from '../types';

export type LibraryParamList = {
  PatternPdf: { patternId: number; projectId?: number };
  Downloads: undefined;
};

export const libraryArea: AppArea = {};
