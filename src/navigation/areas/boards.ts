import type { AppArea } from '../types';

export type BoardsParamList = {
  Board: { boardId: number };
  Topic: { topicId: number; postNumber?: number };
  BlockedMembers: undefined;
  Support: undefined;
};

export const boardsArea: AppArea = {};
