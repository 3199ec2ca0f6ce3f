import FilesIcon from 'lucide-react-native/icons/files';
import ShareIcon from 'lucide-react-native/icons/share';
import { useRef, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { CounterBar } from '@/components/counters/CounterBar';
import { formatFileName, type SavedPdf } from '@/domain/pdfs';
import { usePdfViewer } from '@/hooks/library/usePdfViewer';
import { useOpenLink } from '@/hooks/links/useOpenLink';
import { useServices } from '@/services';
import type { PdfViewHandle } from '@/services/pdfView';

import { PdfTools, TOOLBAR_HEIGHT } from './PdfTools';
import { UnreadablePdfState } from './UnreadablePdfState';

interface PdfViewerProps {
  pdf: SavedPdf;
  /** Adds the project's counter, and keeps a reading position of its own. */
  projectId?: number;
  onShowFiles?: () => void;
}

/** A whole screen. Give it a `key` per file, since the document is read once. */
export function PdfViewer({ pdf, projectId, onShowFiles }: PdfViewerProps): ReactElement {
  const { PdfView, files } = useServices();
  const viewer = usePdfViewer(pdf, projectId);
  const viewRef = useRef<PdfViewHandle>(null);
  const openLink = useOpenLink();
  const { bottom } = useSafeAreaInsets();
  const fileLabel = formatFileName(pdf.fileName);

  function goToPage(pageNumber: number): void {
    viewer.updatePosition({ pageNumber });
    viewRef.current?.goToPage(pageNumber);
  }

  return (
    <Screen
      className="max-w-full"
      header={
        <StackHeader
          title={pdf.title}
          subtitle={fileLabel === pdf.title ? undefined : fileLabel}
          actions={
            <>
              {onShowFiles && (
                <IconButton icon={FilesIcon} label="All files" onPress={onShowFiles} />
              )}
              <IconButton icon={ShareIcon} label="Share or save" onPress={viewer.share} />
            </>
          }
        />
      }
      footer={
        projectId !== undefined && (
          <CounterBar projectId={projectId} reminderOffset={TOOLBAR_HEIGHT + 8} />
        )
      }
    >
      {viewer.hasFailed ? (
        <UnreadablePdfState pdf={pdf} />
      ) : (
        <>
          <PdfView
            ref={viewRef}
            uri={files.getUri(pdf.path)}
            initialPageNumber={viewer.position.pageNumber}
            onLoad={viewer.handleLoad}
            onPageChange={viewer.handlePageChange}
            onError={viewer.handleError}
            onLinkPress={openLink}
          />
          {viewer.pageCount !== null && (
            <PdfTools
              position={viewer.position}
              pageCount={viewer.pageCount}
              bottomInset={projectId === undefined ? bottom : 0}
              onChange={viewer.updatePosition}
              onGoToPage={goToPage}
            />
          )}
        </>
      )}
    </Screen>
  );
}
