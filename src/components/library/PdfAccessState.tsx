import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import FileXIcon from 'lucide-react-native/icons/file-x';
import GlobeIcon from 'lucide-react-native/icons/globe';
import ShoppingBagIcon from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { ApiError, getErrorMessage } from '@/api/errors';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { getListingWebUrl } from '@/domain/pdfs';
import { useOpenInBrowser } from '@/hooks/links/useOpenInBrowser';

interface PdfAccessStateProps {
  listing: Schemas['PdfListing'];
  isChecking: boolean;
  onCheckAgain: () => void;
}

/** Explains a listing that has no file to download. */
export function PdfAccessState({
  listing,
  isChecking,
  onCheckAgain,
}: PdfAccessStateProps): ReactElement {
  const openInBrowser = useOpenInBrowser();
  const webUrl = getListingWebUrl(listing);

  if (webUrl === null) {
    return <EmptyState icon={FileXIcon} title="No PDF" message="Ravelry has no PDF of this one." />;
  }
  const openWebPage = (): void => openInBrowser(webUrl);

  if (listing.access === 'purchase') {
    return (
      <EmptyState
        icon={ShoppingBagIcon}
        title="Not in your library yet"
        message={getErrorMessage(new ApiError('purchase_required'))}
      >
        <Button label="Buy on Ravelry" icon={ExternalLinkIcon} onPress={openWebPage} />
        <Button label="Check again" variant="text" isLoading={isChecking} onPress={onCheckAgain} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={GlobeIcon}
      title="On another website"
      message="This pattern isn’t hosted on Ravelry. If you save its PDF there, you can attach it to your project."
    >
      <Button label="Open website" icon={ExternalLinkIcon} onPress={openWebPage} />
    </EmptyState>
  );
}
