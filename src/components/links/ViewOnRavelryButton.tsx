import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useOpenInBrowser } from '@/hooks/links/useOpenInBrowser';

interface ViewOnRavelryButtonProps {
  url: string;
  label?: string;
}

export function ViewOnRavelryButton({
  url,
  label = 'View on Ravelry',
}: ViewOnRavelryButtonProps): ReactElement {
  const openInBrowser = useOpenInBrowser();
  return (
    <Button
      variant="surface"
      size="small"
      icon={ExternalLinkIcon}
      label={label}
      className="self-center"
      onPress={() => openInBrowser(url)}
    />
  );
}
