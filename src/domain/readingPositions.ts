import { z } from 'zod';

import { clamp } from './clamp';
import type { SavedPdf } from './pdfs';

export const readingPositionSchema = z.object({
  pageNumber: z.number().int().min(1),
  isGuideVisible: z.boolean(),
  /** The center of the row guide, from 0 at the top of the page's frame to 1 at its bottom. */
  guideOffset: z.number().min(0),
  updatedAt: z.number(),
});

export type ReadingPosition = z.infer<typeof readingPositionSchema>;

/** By `getPositionKey`. */
export type ReadingPositions = Record<string, ReadingPosition>;

export const INITIAL_POSITION: ReadingPosition = {
  pageNumber: 1,
  isGuideVisible: false,
  guideOffset: 0.3,
  updatedAt: 0,
};

/** About one line of text or one chart row, as a change of `guideOffset`. */
export const GUIDE_STEP = 1 / 60;

export function stepGuideOffset(guideOffset: number, direction: -1 | 1): number {
  return clamp(guideOffset + direction * GUIDE_STEP, 0, 1);
}

export function getPositionKey(fileId: string, projectId: number | undefined): string {
  return projectId === undefined ? fileId : `${projectId}/${fileId}`;
}

/** Keeps the more recent position of each key. */
export function mergePositions(
  current: ReadingPositions,
  restored: ReadingPositions,
): ReadingPositions {
  const newerEntries = Object.entries(restored).filter(
    ([key, { updatedAt }]) => updatedAt > (current[key]?.updatedAt ?? -1),
  );
  return { ...current, ...Object.fromEntries(newerEntries) };
}

/** Returns the PDF last read in the project, else the only one. Null means the member chooses. */
export function selectPdfToResume(
  pdfs: readonly SavedPdf[],
  positions: ReadingPositions,
  projectId: number | undefined,
): SavedPdf | null {
  const getReadTime = ({ id }: SavedPdf): number =>
    positions[getPositionKey(id, projectId)]?.updatedAt ?? 0;
  const [latest] = [...pdfs].sort((first, second) => getReadTime(second) - getReadTime(first));
  return latest && (pdfs.length === 1 || getReadTime(latest) > 0) ? latest : null;
}
