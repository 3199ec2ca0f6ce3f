import type { AppArea } from '../types';

export type ProjectsTabParams = undefined;

export type ProjectsParamList = {
  CastOn:
    | {
        patternId?: number;
        patternName?: string;
        craft?: 'knitting' | 'crochet' | 'other';
        queueEntryId?: number;
      }
    | undefined;
  ProjectDetail: { projectId: number; ownerUsername: string };
  ProjectGallery: { patternId: number };
};

export const projectsArea: AppArea = {};
