import { useNavigation } from '@react-navigation/native';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import TrashIcon from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Photo } from '@/components/common/Photo';
import { formatFileName, formatFileSize, getFileLabel, type SavedPdf } from '@/domain/pdfs';
import type { RootNavigation } from '@/navigation/types';

interface SavedPdfRowProps {
  pdf: SavedPdf;
  onDelete: (pdf: SavedPdf) => void;
}

export const SavedPdfRow = memo(function SavedPdfRow({
  pdf,
  onDelete,
}: SavedPdfRowProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const detail = pdf.projectId === null ? getFileLabel(pdf) : 'Attached to a project';
  const size = formatFileSize(pdf.sizeBytes);
  return (
    <View className="justify-center">
      <Card
        aria-label={[pdf.title, detail, size].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('PdfViewer', { fileId: pdf.id })}
        className="flex-row items-center gap-3.5 p-2 pr-14"
      >
        <Photo uri={pdf.thumbUrl} placeholderIcon={FileTextIcon} className="h-[72px] w-[72px]" />
        <View className="flex-1">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {pdf.title}
          </AppText>
          {detail !== '' && (
            <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle">
              {detail}
            </AppText>
          )}
          <AppText variant="label">{size}</AppText>
        </View>
      </Card>
      <IconButton
        icon={TrashIcon}
        iconSize={20}
        label={`Delete ${formatFileName(pdf.fileName)}`}
        onPress={() => onDelete(pdf)}
        className="absolute right-1.5"
      />
    </View>
  );
});
