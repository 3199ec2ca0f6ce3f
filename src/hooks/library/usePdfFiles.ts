import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Schemas } from '@/api/client';
import { usePdfListing } from '@/api/library';
import { belongsToOrigin, getListingWebUrl, type PdfOrigin } from '@/domain/pdfs';
import { useOpenInBrowser } from '@/hooks/links/useOpenInBrowser';

import { usePdfDownload, type DownloadState } from './usePdfDownload';
import { useSavedPdfs } from './useSavedPdfs';

export interface PdfChoice {
  id: string;
  name: string;
  sizeBytes: number | null;
  isSaved: boolean;
  open: () => void;
}

export interface PdfFiles {
  query: UseQueryResult<Schemas['PdfListing']>;
  /** Ravelry's files, then the other saved ones: attached, or all of them while offline. */
  choices: PdfChoice[];
  downloadState: DownloadState;
  retryDownload: () => void;
  cancelDownload: () => void;
}

/** If `opensAutomatically` is set, an only file or an external website opens without a tap. */
export function usePdfFiles(
  origin: PdfOrigin,
  opensAutomatically: boolean,
  onOpen: (fileId: string) => void,
): PdfFiles {
  const query = usePdfListing(origin);
  const savedPdfs = useSavedPdfs();
  const { state, openFile, cancel } = usePdfDownload(origin, onOpen);
  const openInBrowser = useOpenInBrowser();
  const listing = query.data;

  const listedChoices: PdfChoice[] =
    listing?.files.map((file) => {
      const savedPdf = savedPdfs.find(({ id }) => id === file.id);
      return {
        id: file.id,
        name: file.name,
        sizeBytes: savedPdf?.sizeBytes ?? file.sizeBytes,
        isSaved: savedPdf !== undefined,
        open: () => openFile(listing, file),
      };
    }) ?? [];
  const savedChoices: PdfChoice[] = savedPdfs
    .filter((pdf) => belongsToOrigin(pdf, origin) && listedChoices.every(({ id }) => id !== pdf.id))
    .map(({ id, fileName, sizeBytes }) => ({
      id,
      name: fileName,
      sizeBytes,
      isSaved: true,
      open: () => onOpen(id),
    }));
  const choices = [...listedChoices, ...savedChoices];

  const externalUrl = listing?.access === 'external' ? getListingWebUrl(listing) : null;
  const hasOpened = useRef(false);
  const openOnlyTarget = useEffectEvent(() => {
    if (hasOpened.current) return;
    hasOpened.current = true;
    if (choices[0]) choices[0].open();
    else if (externalUrl !== null) openInBrowser(externalUrl);
  });
  const hasOnlyTarget = choices.length === 1 || (choices.length === 0 && externalUrl !== null);
  useEffect(() => {
    if (opensAutomatically && hasOnlyTarget) openOnlyTarget();
  }, [opensAutomatically, hasOnlyTarget]);

  function retryDownload(): void {
    if (listing && state.status === 'failed') openFile(listing, state.file);
  }

  return { query, choices, downloadState: state, retryDownload, cancelDownload: cancel };
}
