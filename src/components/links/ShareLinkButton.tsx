import Share2Icon from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';

import { IconButton, type IconButtonVariant } from '@/components/common/IconButton';
import { useShareText } from '@/hooks/common/useShareText';

interface ShareLinkButtonProps {
  /** Undefined until the record has loaded; nothing is rendered until then. */
  url: string | undefined;
  variant: IconButtonVariant;
}

export function ShareLinkButton({ url, variant }: ShareLinkButtonProps): ReactElement | null {
  const shareText = useShareText();
  if (url === undefined) return null;
  return (
    <IconButton
      icon={Share2Icon}
      iconSize={22}
      label="Share"
      variant={variant}
      onPress={() => shareText(url)}
    />
  );
}
