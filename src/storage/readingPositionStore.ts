import { z } from 'zod';

import { summarizeCount } from '@/domain/backupFile';
import {
  INITIAL_POSITION,
  mergePositions,
  readingPositionSchema,
  type ReadingPosition,
  type ReadingPositions,
} from '@/domain/readingPositions';

import { createAccountStore } from './createStore';

export const useReadingPositionStore = createAccountStore<{ positions: ReadingPositions }>({
  name: 'reading-positions',
  schema: z.object({ positions: z.record(z.string(), readingPositionSchema) }),
  initialState: { positions: {} },
  merge: (current, restored) => ({
    positions: mergePositions(current.positions, restored.positions),
  }),
  summarize: ({ positions }) =>
    summarizeCount(Object.keys(positions).length, 'PDF reading position'),
});

export function updateReadingPosition(key: string, changes: Partial<ReadingPosition>): void {
  useReadingPositionStore.setState(({ positions }) => ({
    positions: {
      ...positions,
      [key]: { ...(positions[key] ?? INITIAL_POSITION), ...changes, updatedAt: Date.now() },
    },
  }));
}
