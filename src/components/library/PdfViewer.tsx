import FilesIcon from 'lucide-react-native/icons/files';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { CounterBar } from '@/components/counters/CounterBar';
import { getFileLabel, type SavedPdf } from '@/domain/pdfs';
import { usePdfViewer } from '@/hooks/library/usePdfViewer';

import { PdfDocument } from './PdfDocument';
import { TOOLBAR_HEIGHT } from './PdfToolbar';
import { UnreadablePdfState } from './UnreadablePdfState';

interface PdfViewerProps {
  pdf: SavedPdf;
  /** Adds the project's counter, and keeps a reading position of its own. */
  projectId?: number;
  onShowFiles?: () => void;
}

/** A whole screen. Give it a `key` per file, since the document is read once. */
export function PdfViewer({ pdf, projectId, onShowFiles }: PdfViewerProps): ReactElement {
  const viewer = usePdfViewer(pdf, projectId);
  const { bottom } = useSafeAreaInsets();

  return (
    <Screen
      className="max-w-full"
      header={
        <StackHeader
          title={pdf.title}
          subtitle={getFileLabel(pdf) || undefined}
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
        <PdfDocument
          path={pdf.path}
          viewer={viewer}
          bottomInset={projectId === undefined ? bottom : 0}
        />
      )}
    </Screen>
  );
}
