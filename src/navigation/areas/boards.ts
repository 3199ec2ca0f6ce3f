import { BlockedMembersScreen } from '@/screens/boards/BlockedMembersScreen';
import { BoardScreen } from '@/screens/boards/BoardScreen';
import { BoardsScreen } from '@/screens/boards/BoardsScreen';
import { SupportScreen } from '@/screens/boards/SupportScreen';
import { TopicScreen } from '@/screens/boards/TopicScreen';
import { PrivacyScreen } from '@/screens/legal/PrivacyScreen';
import { TermsScreen } from '@/screens/legal/TermsScreen';

import type { AppArea } from '../types';

export type BoardsParamList = {
  /** `name` is the title until the topics have loaded. */
  Board: { boardId: number; name?: string };
  Topic: { topicId: number; postNumber?: number };
  BlockedMembers: undefined;
  Support: undefined;
};

export const boardsArea: AppArea = {
  tab: { name: 'Boards', component: BoardsScreen },
  screens: {
    Board: { component: BoardScreen },
    Topic: { component: TopicScreen },
    BlockedMembers: { component: BlockedMembersScreen },
    Support: { component: SupportScreen },
  },
  publicScreens: { Terms: { component: TermsScreen }, Privacy: { component: PrivacyScreen } },
};
