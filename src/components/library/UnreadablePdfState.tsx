import FileXIcon from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import type { SavedPdf } from '@/domain/pdfs';

import { DeletePdfDialog } from './DeletePdfDialog';

export function UnreadablePdfState({ pdf }: { pdf: SavedPdf }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        icon={FileXIcon}
        title="This PDF can’t be opened"
        message="It’s damaged or has a password. Share it to another app, or delete it and get it again."
        action={{ label: 'Delete this PDF', onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && <DeletePdfDialog pdf={pdf} onClose={() => setIsConfirming(false)} />}
    </ScrollView>
  );
}
