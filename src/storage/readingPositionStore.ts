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

/**
 * Ignores a result that breaks the schema, such as page 0 from the native view of a damaged file.
 * Stored, it would quarantine every position at the next launch.
 */
export function updateReadingPosition(key: string, changes: Partial<ReadingPosition>): void {
  const { positions } = useReadingPositionStore.getState();
  const position = { ...(positions[key] ?? INITIAL_POSITION), ...changes, updatedAt: Date.now() };
  if (!readingPositionSchema.safeParse(position).success) return;
  useReadingPositionStore.setState({ positions: { ...positions, [key]: position } });
}
