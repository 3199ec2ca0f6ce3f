import { z } from 'zod';

import type { Schemas } from '@/api/client';

import { parseWholeNumber } from './parseWholeNumber';

const BYTES_PER_KILOBYTE = 1000;
const SIZE_UNITS = ['KB', 'MB', 'GB'] as const;

export const savedPdfSchema = z.object({
  id: z.string(),
  /** The name of the pattern or volume, or of the file if the member attached it. */
  title: z.string(),
  fileName: z.string(),
  thumbUrl: z.string().nullable(),
  /** Relative to the documents directory. */
  path: z.string(),
  sizeBytes: z.number(),
  savedAt: z.number(),
  /** A collection's file belongs to several patterns. */
  patternIds: z.array(z.number()),
  volumeId: z.number().nullable(),
  /** Set only for a file that the member attached from the device. */
  projectId: z.number().nullable(),
});

export type SavedPdf = z.infer<typeof savedPdfSchema>;

/** What the member opened the PDFs from. */
export interface PdfOrigin {
  patternId?: number;
  volumeId?: number;
  projectId?: number;
}

export function belongsToOrigin(pdf: SavedPdf, origin: PdfOrigin): boolean {
  return (
    pdf.projectId === origin.projectId ||
    pdf.volumeId === origin.volumeId ||
    pdf.patternIds.some((patternId) => patternId === origin.patternId)
  );
}

/** Returns the listing's web page, unless it has none that a browser may open. */
export function getListingWebUrl({ webUrl }: Schemas['PdfListing']): string | null {
  return webUrl !== null && /^https?:\/\//i.test(webUrl) ? webUrl : null;
}

export function getTotalSize(pdfs: readonly SavedPdf[]): number {
  return pdfs.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
}

export function removePdfExtension(fileName: string): string {
  return fileName.replace(/\.pdf$/i, '');
}

/** Returns, for example, "Night ferry charts" for "night_ferry_charts.pdf". */
export function formatFileName(fileName: string): string {
  const label = removePdfExtension(fileName)
    .replace(/[_\s]+/g, ' ')
    .trim();
  return label === '' ? 'PDF' : label.charAt(0).toUpperCase() + label.slice(1);
}

/** Returns what the file's name adds to the title, such as "Charts". It can be empty. */
export function getFileLabel({ title, fileName }: SavedPdf): string {
  const label = formatFileName(fileName);
  const startsWithTitle = `${label} `.toLowerCase().startsWith(`${title} `.toLowerCase());
  return startsWithTitle ? label.slice(title.length).replace(/^[\s-]+/, '') : label;
}

/** Returns, for example, "640 KB" or "2.4 MB", in the decimal units that phones use. */
export function formatFileSize(sizeBytes: number): string {
  let value = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  let unitIndex = 0;
  while (Math.round(value) >= BYTES_PER_KILOBYTE && unitIndex < SIZE_UNITS.length - 1) {
    value /= BYTES_PER_KILOBYTE;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${SIZE_UNITS[unitIndex]}`;
}

/** Returns null unless `text` is a page number from 1 to `pageCount`. */
export function parsePageNumber(text: string, pageCount: number): number | null {
  const pageNumber = parseWholeNumber(text);
  return pageNumber !== null && pageNumber >= 1 && pageNumber <= pageCount ? pageNumber : null;
}
