import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { formatCount } from '@/domain/text';
import { usePendingPhotoCount } from '@/storage/photoUploadStore';

/** Renders nothing when every photo is uploaded. */
export function PendingPhotosNotice({ consequence }: { consequence: string }): ReactElement | null {
  const photoCount = usePendingPhotoCount();
  if (photoCount === 0) return null;
  const subject = formatCount(photoCount, 'photo hasn’t', 'photos haven’t');
  return <Notice tone="warning" message={`${subject} reached Ravelry yet. ${consequence}`} />;
}
