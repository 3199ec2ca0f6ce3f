import { useMutation } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { useAccount } from '@/api/accountScope';
import { showToast } from '@/components/common/showToast';
import { formatFileName } from '@/domain/pdfs';
import { useServices } from '@/services';
import { getPdfPath, recordPdf } from '@/storage/pdfStore';

const FILE_ID_HASH_LENGTH = 16;

export interface PdfAttachment {
  attach: () => void;
  isAttaching: boolean;
}

/** Lets the member pick a PDF on the device, and copies it into the project. */
export function useAttachPdf(
  projectId: number,
  onAttached: (fileId: string) => void,
): PdfAttachment {
  const { files, pickers } = useServices();
  const { userId } = useAccount();

  async function pickAndImport(): Promise<string | null> {
    const document = await pickers.pickDocument('pdf');
    if (document === null) return null;

    const { uri, name, sizeBytes } = document;
    // The same file gets the same id on another phone, where a backup restores its position.
    const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${sizeBytes}/${name}`);
    const id = `attached-${projectId}-${hash.slice(0, FILE_ID_HASH_LENGTH)}`;
    const path = getPdfPath(userId, id);
    await files.importFile(uri, path);
    recordPdf(userId, {
      id,
      title: formatFileName(name),
      fileName: name,
      thumbUrl: null,
      path,
      sizeBytes,
      savedAt: Date.now(),
      patternIds: [],
      volumeId: null,
      projectId,
    });
    return id;
  }

  const { mutate, isPending } = useMutation({
    mutationFn: pickAndImport,
    onSuccess: (fileId) => fileId !== null && onAttached(fileId),
    onError: () =>
      showToast({
        message: 'The PDF couldn’t be copied. Check that your phone has free space.',
        tone: 'error',
      }),
  });

  return { attach: () => mutate(), isAttaching: isPending };
}
