import { z } from 'zod';

import { joinUnique } from '@/domain/collections';
import { savedPdfSchema, type SavedPdf } from '@/domain/pdfs';
import type { Files } from '@/services/files';

import { getAccountDirectory } from './accountFiles';
import { createAccountStore } from './createStore';

/** The PDFs on this device, newest first. It is not in the backup, which holds no files. */
export const usePdfStore = createAccountStore<{ pdfs: SavedPdf[] }>({
  name: 'pdfs',
  schema: z.object({ pdfs: z.array(savedPdfSchema) }),
  initialState: { pdfs: [] },
});

export function getPdfPath(userId: number, fileId: string): string {
  return `${getAccountDirectory(userId)}/pdfs/${fileId}.pdf`;
}

/** Replaces a record with the same id, and keeps its patterns. */
export function recordPdf(userId: number, pdf: SavedPdf): void {
  usePdfStore.updateAccount(userId, ({ pdfs }) => {
    const previousPatternIds = pdfs.find(({ id }) => id === pdf.id)?.patternIds ?? [];
    const patternIds = joinUnique(previousPatternIds, pdf.patternIds);
    return { pdfs: [{ ...pdf, patternIds }, ...pdfs.filter(({ id }) => id !== pdf.id)] };
  });
}

export async function deletePdf(files: Files, userId: number, pdf: SavedPdf): Promise<void> {
  await files.deleteFile(pdf.path);
  usePdfStore.updateAccount(userId, ({ pdfs }) => ({
    pdfs: pdfs.filter(({ id }) => id !== pdf.id),
  }));
}
