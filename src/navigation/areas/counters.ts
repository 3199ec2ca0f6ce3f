import type { AppArea } from '../types';

export type CountersParamList = {
  Counter: { projectId: number; projectName: string; patternId?: number };
};

export const countersArea: AppArea = {};
