import { z } from 'zod';

import {
  INITIAL_POSITION,
  mergePositions,
  readingPositionSchema,
  type ReadingPosition,
  type ReadingPositions,
} from '@/domain/readingPositions';
import { formatCount } from '@/domain/text';

import { createAccountStore } from './createStore';

export const useReadingPositionStore = createAccountStore<{ positions: ReadingPositions }>({
  name: 'reading-positions',
  schema: z.object({ positions: z.record(z.string(), readingPositionSchema) }),
  initialState: { positions: {} },
  merge: (current, restored) => ({
    positions: mergePositions(current.positions, restored.positions),
  }),
  summarize: ({ positions }) => {
    const positionCount = Object.keys(positions).length;
    return positionCount === 0 ? [] : [formatCount(positionCount, 'PDF reading position')];
  },
});

export function updateReadingPosition(key: string, changes: Partial<ReadingPosition>): void {
  useReadingPositionStore.setState(({ positions }) => ({
    positions: {
      ...positions,
      [key]: { ...(positions[key] ?? INITIAL_POSITION), ...changes, updatedAt: Date.now() },
    },
  }));
}
