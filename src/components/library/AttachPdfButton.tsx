import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useAttachPdf } from '@/hooks/library/useAttachPdf';

interface AttachPdfButtonProps {
  projectId: number;
  isMainAction: boolean;
  onAttached: (fileId: string) => void;
}

export function AttachPdfButton({
  projectId,
  isMainAction,
  onAttached,
}: AttachPdfButtonProps): ReactElement {
  const { attach, isAttaching } = useAttachPdf(projectId, onAttached);
  return (
    <Button
      label="Attach a PDF from this phone"
      variant={isMainAction ? 'primary' : 'surface'}
      icon={PaperclipIcon}
      isLoading={isAttaching}
      onPress={attach}
      className="grow"
    />
  );
}
