import { z } from 'zod';

import { summarizeCount } from '@/domain/backupFile';

import { createAccountStore } from './createStore';

const patternSizeSchema = z.object({ sizeLabelsByPatternId: z.record(z.string(), z.string()) });

const usePatternSizeStore = createAccountStore<z.infer<typeof patternSizeSchema>>({
  name: 'patternSizes',
  schema: patternSizeSchema,
  initialState: { sizeLabelsByPatternId: {} },
  merge: (current, restored) => ({
    sizeLabelsByPatternId: { ...restored.sizeLabelsByPatternId, ...current.sizeLabelsByPatternId },
  }),
  summarize: ({ sizeLabelsByPatternId }) =>
    summarizeCount(Object.keys(sizeLabelsByPatternId).length, 'chosen pattern size'),
});

/** Returns the label of the size that the member last picked for `patternId`. */
export function useChosenSize(patternId: number): string | undefined {
  return usePatternSizeStore((state) => state.sizeLabelsByPatternId[patternId]);
}

export function chooseSize(patternId: number, sizeLabel: string): void {
  usePatternSizeStore.setState(({ sizeLabelsByPatternId }) => ({
    sizeLabelsByPatternId: { ...sizeLabelsByPatternId, [patternId]: sizeLabel },
  }));
}
