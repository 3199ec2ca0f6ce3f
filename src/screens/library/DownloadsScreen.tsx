import FileDownIcon from 'lucide-react-native/icons/file-down';
import { useCallback, useState, type ReactElement } from 'react';

import { AdSlot } from '@/components/ads/AdSlot';
import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { DataList } from '@/components/data/DataList';
import { DeletePdfDialog } from '@/components/library/DeletePdfDialog';
import { SavedPdfRow } from '@/components/library/SavedPdfRow';
import { formatFileSize, getTotalSize, type SavedPdf } from '@/domain/pdfs';
import { formatCount } from '@/domain/text';
import { useSavedPdfs } from '@/hooks/library/useSavedPdfs';
import type { RootScreenProps } from '@/navigation/types';

const getPdfId = (pdf: SavedPdf): string => pdf.id;

export function DownloadsScreen({ navigation }: RootScreenProps<'Downloads'>): ReactElement {
  const pdfs = useSavedPdfs();
  const [pdfToDelete, setPdfToDelete] = useState<SavedPdf | null>(null);
  const renderPdf = useCallback(
    (pdf: SavedPdf) => <SavedPdfRow pdf={pdf} onDelete={setPdfToDelete} />,
    [],
  );
  const usage = `${formatCount(pdfs.length, 'PDF')} · ${formatFileSize(getTotalSize(pdfs))}`;

  return (
    <Screen header={<StackHeader title="Downloaded PDFs" />} footer={<AdSlot />}>
      <DataList
        items={pdfs}
        getKey={getPdfId}
        renderItem={renderPdf}
        header={pdfs.length > 0 && <AppText variant="caption">{usage}</AppText>}
        emptyState={
          <EmptyState
            icon={FileDownIcon}
            title="No PDFs on this phone"
            message="A pattern’s PDF is saved here the first time you open it, so it works offline."
            action={{
              label: 'Find a pattern',
              onPress: () => navigation.popTo('Tabs', { screen: 'Patterns' }),
            }}
          />
        }
      />
      {pdfToDelete && <DeletePdfDialog pdf={pdfToDelete} onClose={() => setPdfToDelete(null)} />}
    </Screen>
  );
}
