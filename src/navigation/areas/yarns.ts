import type { AppArea } from '../types';

export type YarnsTabParams = undefined;

export type YarnsParamList = {
  YarnDetail: { yarnId: number };
  StashDetail: { stashEntryId: number };
  PatternIdeas: { stashEntryId: number } | { yarnId: number };
};

export const yarnsArea: AppArea = {};
