import type { AppArea } from '../types';

export type CountersParamList = {
  Counter: { projectId: number; projectName: string };
};

export const countersArea: AppArea = {};
