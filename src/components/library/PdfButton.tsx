import { useNavigation } from '@react-navigation/native';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';

interface PdfButtonProps {
  /** A project without a pattern can still have attached PDFs. */
  patternId?: number | null;
  projectId?: number;
  className?: string;
}

export function PdfButton({ patternId, projectId, className }: PdfButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="PDF"
      variant="secondary"
      icon={FileTextIcon}
      className={className}
      onPress={() =>
        navigation.navigate('PatternPdf', { patternId: patternId ?? undefined, projectId })
      }
    />
  );
}
