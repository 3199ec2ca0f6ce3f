import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { formatFileSize } from '@/domain/pdfs';
import { usePdfUsage } from '@/hooks/library/useSavedPdfs';

export function DownloadsRow(): ReactElement {
  const navigation = useNavigation();
  const { count, totalBytes } = usePdfUsage();
  return (
    <ListRow
      title="Downloaded PDFs"
      value={count === 0 ? 'None' : `${count} · ${formatFileSize(totalBytes)}`}
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}
