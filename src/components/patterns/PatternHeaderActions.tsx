import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { QueueButton } from '@/components/library/QueueButton';
import { ShareLinkButton } from '@/components/links/ShareLinkButton';

interface PatternHeaderActionsProps {
  pattern: Schemas['PatternSummary'];
  /** Undefined until the pattern's record has loaded. */
  ravelryUrl: string | undefined;
  variant: 'round' | 'plain';
}

export function PatternHeaderActions({
  pattern,
  ravelryUrl,
  variant,
}: PatternHeaderActionsProps): ReactElement {
  return (
    <>
      <ShareLinkButton url={ravelryUrl} variant={variant} />
      <QueueButton patternId={pattern.id} variant={variant} />
      <FavoriteButton
        kind="pattern"
        remoteId={pattern.id}
        title={pattern.name}
        creatorName={pattern.designerName}
        thumbUrl={pattern.thumbUrl}
        variant={variant}
      />
    </>
  );
}
