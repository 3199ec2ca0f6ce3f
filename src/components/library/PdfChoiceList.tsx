import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import DownloadIcon from 'lucide-react-native/icons/download';
import FileCheckIcon from 'lucide-react-native/icons/file-check';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SectionTitle } from '@/components/common/SectionTitle';
import { joinFacts } from '@/domain/patternText';
import { formatFileName, formatFileSize } from '@/domain/pdfs';
import type { PdfChoice } from '@/hooks/library/usePdfFiles';
import { mergeClassNames } from '@/styles/mergeClassNames';

function PdfChoiceRow({ name, sizeBytes, isSaved, open }: PdfChoice): ReactElement {
  const label = formatFileName(name);
  const status = joinFacts([
    isSaved ? 'On this phone' : 'Not downloaded',
    sizeBytes !== null && formatFileSize(sizeBytes),
  ]);
  return (
    <Card
      aria-label={`${label}, ${status}`}
      onPress={open}
      className="flex-row items-center gap-3.5 p-3 pr-4"
    >
      <View
        className={mergeClassNames(
          'h-12 w-12 items-center justify-center rounded-photo',
          isSaved ? 'bg-success-fill' : 'bg-primary-soft',
        )}
      >
        <Icon
          icon={isSaved ? FileCheckIcon : FileTextIcon}
          color={isSaved ? 'success' : 'accent'}
        />
      </View>
      <View className="flex-1">
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="caption">{status}</AppText>
      </View>
      <Icon icon={isSaved ? ChevronRightIcon : DownloadIcon} size={20} />
    </Card>
  );
}

export function PdfChoiceList({ choices }: { choices: PdfChoice[] }): ReactElement {
  return (
    <ScreenScrollView>
      <SectionTitle title={choices.length > 1 ? 'Choose a file' : 'File'} />
      {choices.map((choice) => (
        <PdfChoiceRow key={choice.id} {...choice} />
      ))}
    </ScreenScrollView>
  );
}
