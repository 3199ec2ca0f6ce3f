import type { ComponentProps, ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';

type StyleProps = Pick<
  ComponentProps<typeof FavoriteButton>,
  'variant' | 'isCompact' | 'className'
>;

export function PatternFavoriteButton({
  pattern,
  ...styleProps
}: StyleProps & { pattern: Schemas['PatternSummary'] }): ReactElement {
  return (
    <FavoriteButton
      kind="pattern"
      remoteId={pattern.id}
      title={pattern.name}
      creatorName={pattern.designerName}
      thumbUrl={pattern.thumbUrl}
      {...styleProps}
    />
  );
}
