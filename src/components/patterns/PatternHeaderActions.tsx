import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { QueueButton } from '@/components/library/QueueButton';
import { ShareLinkButton } from '@/components/links/ShareLinkButton';

import { PatternFavoriteButton } from './PatternFavoriteButton';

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
      <PatternFavoriteButton pattern={pattern} variant={variant} />
    </>
  );
}
