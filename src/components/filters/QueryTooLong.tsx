import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { MAX_QUERY_LENGTH } from '@/domain/search';

export function QueryTooLong(): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={SearchXIcon}
        title="That search is too long."
        message={`Shorten it to ${MAX_QUERY_LENGTH} characters or fewer.`}
      />
    </ScreenScrollView>
  );
}
