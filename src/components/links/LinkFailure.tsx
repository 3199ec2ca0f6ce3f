import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import UnlinkIcon from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { getLoadStatus, type QueryState } from '@/api/queryState';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ensureOnline } from '@/components/data/ensureOnline';
import { useOpenInBrowser } from '@/hooks/links/useOpenInBrowser';

interface LinkFailureProps {
  /** The offline or failed resolution of `url`. */
  query: QueryState;
  url: string;
  notFoundMessage: string;
}

export function LinkFailure({ query, url, notFoundMessage }: LinkFailureProps): ReactElement {
  const openInBrowser = useOpenInBrowser();
  const isOffline = getLoadStatus(query) === 'offline';
  const isNotFound = hasErrorCode(query.error, 'not_found');
  const errorMessage = isNotFound ? notFoundMessage : getErrorMessage(query.error);
  return (
    <EmptyState
      icon={isOffline ? CloudOffIcon : UnlinkIcon}
      title={isOffline ? 'Needs connection' : 'Couldn’t open this link'}
      message={isOffline ? 'This link will open when you’re back online.' : errorMessage}
      action={
        isNotFound
          ? undefined
          : { label: 'Retry', onPress: () => ensureOnline() && void query.refetch() }
      }
    >
      <Button
        variant={isNotFound ? 'secondary' : 'text'}
        icon={ExternalLinkIcon}
        label="Open in browser"
        onPress={() => openInBrowser(url)}
      />
      <AppText variant="caption" selectable numberOfLines={2} className="max-w-full text-center">
        {url}
      </AppText>
    </EmptyState>
  );
}
