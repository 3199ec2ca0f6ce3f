import Share2Icon from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { IconButton } from '@/components/common/IconButton';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { QueueButton } from '@/components/library/QueueButton';
import { useServices } from '@/services';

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
  const { sharing, crashReporter } = useServices();
  return (
    <>
      {ravelryUrl ? (
        <IconButton
          icon={Share2Icon}
          iconSize={22}
          label="Share"
          variant={variant}
          onPress={() => void sharing.shareText(ravelryUrl).catch(crashReporter.reportError)}
        />
      ) : null}
      <QueueButton patternId={pattern.id} variant={variant} />
      <FavoriteButton
        kind="pattern"
        remoteId={pattern.id}
        title={pattern.name}
        thumbUrl={pattern.thumbUrl}
        variant={variant}
      />
    </>
  );
}
