import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { BottomActionBar } from '@/components/common/BottomActionBar';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { QueryFallback } from '@/components/data/QueryFallback';
import type { PdfOrigin } from '@/domain/pdfs';
import { usePdfFiles, type PdfFiles } from '@/hooks/library/usePdfFiles';

import { AttachPdfButton } from './AttachPdfButton';
import { DownloadFailureState } from './DownloadFailureState';
import { DownloadProgress } from './DownloadProgress';
import { PdfAccessState } from './PdfAccessState';
import { PdfChoiceList } from './PdfChoiceList';

interface PdfFilesViewProps {
  origin: PdfOrigin;
  opensAutomatically: boolean;
  onOpen: (fileId: string) => void;
}

function PdfFilesStatus({ pdfFiles }: { pdfFiles: PdfFiles }): ReactElement {
  const { query, downloadState, retryDownload, cancelDownload } = pdfFiles;
  if (downloadState.status === 'downloading') {
    const { file, progress } = downloadState;
    return <DownloadProgress fileName={file.name} progress={progress} onCancel={cancelDownload} />;
  }
  if (downloadState.status === 'failed') {
    return <DownloadFailureState failure={downloadState.failure} onRetry={retryDownload} />;
  }
  if (!query.isEnabled) {
    return (
      <EmptyState
        icon={PaperclipIcon}
        title="No PDF yet"
        message="Attach your pattern to read it here, with a row guide and your counter."
      />
    );
  }
  if (!query.data) return <QueryFallback query={query} skeleton="text" />;
  return (
    <PdfAccessState
      listing={query.data}
      isChecking={query.isFetching}
      onCheckAgain={() => void query.refetch()}
    />
  );
}

/** The screen that precedes the viewer: choosing, downloading or attaching a file. */
export function PdfFilesView({
  origin,
  opensAutomatically,
  onOpen,
}: PdfFilesViewProps): ReactElement {
  const pdfFiles = usePdfFiles(origin, opensAutomatically, onOpen);
  const { query, choices, downloadState, cancelDownload } = pdfFiles;
  const { projectId } = origin;
  const canChooseAnother = downloadState.status === 'failed' && choices.length > 1;
  const canAttach = projectId !== undefined && downloadState.status !== 'downloading';

  return (
    <Screen
      header={<StackHeader title={query.data?.title ?? 'PDF'} banner={<ConnectionBanner />} />}
      footer={
        (canAttach || canChooseAnother) && (
          <BottomActionBar>
            {canChooseAnother && (
              <Button
                label="Choose another file"
                variant="surface"
                onPress={cancelDownload}
                className="grow"
              />
            )}
            {canAttach && (
              <AttachPdfButton
                projectId={projectId}
                isMainAction={!query.isEnabled}
                onAttached={onOpen}
              />
            )}
          </BottomActionBar>
        )
      }
    >
      {downloadState.status === 'idle' && choices.length > 0 ? (
        <PdfChoiceList choices={choices} />
      ) : (
        <ScrollView contentContainerClassName="grow">
          <PdfFilesStatus pdfFiles={pdfFiles} />
        </ScrollView>
      )}
    </Screen>
  );
}
