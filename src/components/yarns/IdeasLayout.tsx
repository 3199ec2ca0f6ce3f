import SearchXIcon from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { AdSlot } from '@/components/ads/AdSlot';
import { Chip } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { Skeleton } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/common/StackHeader';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { ViewOnRavelryButton } from '@/components/links/ViewOnRavelryButton';
import { PatternResults } from '@/components/patterns/PatternResults';
import { countSelectedValues, type FilterSelection } from '@/domain/filters';
import { joinFacts } from '@/domain/patternText';
import { getYardageLimits, type YarnSupply } from '@/domain/stashFit';
import { findIdeasBlocker } from '@/domain/yarns';

import { IdeaFilterChips } from './IdeaFilterChips';
import { IDEAS_BLOCKER_TEXTS } from './ideasBlockerTexts';

export const IDEAS_TITLE = 'Pattern ideas';

interface IdeasLayoutProps extends YarnSupply {
  yarnName: string;
  ravelryUrl: string | undefined;
  /** A stash entry also offers patterns whose smaller sizes fit, which its badges then label. */
  isStashEntry: boolean;
  /** Delays the search. */
  isYardagePending?: boolean;
  caption?: string;
  /** A control above the filter chips. */
  children?: ReactNode;
}

/** The Pattern ideas screen for one supply. No search runs unless its weight and yardage are known. */
export function IdeasLayout({
  yarnName,
  weight,
  availableYards,
  ravelryUrl,
  isStashEntry,
  isYardagePending = false,
  caption,
  children,
}: IdeasLayoutProps): ReactElement {
  const [filters, setFilters] = useState<FilterSelection>({});
  const [includesSmallerSizes, setIncludesSmallerSizes] = useState(false);
  const yardageLimits = useMemo(
    () => getYardageLimits([{ weight, availableYards }]),
    [weight, availableYards],
  );
  const blocker = findIdeasBlocker({ weight, availableYards });
  const headerProps = {
    title: IDEAS_TITLE,
    subtitle: joinFacts([yarnName, weight?.label]),
    banner: <ConnectionBanner />,
  };

  if (blocker !== null) {
    return (
      <Screen header={<StackHeader {...headerProps} />}>
        <ScreenScrollView>
          <EmptyState {...IDEAS_BLOCKER_TEXTS[blocker]}>
            {ravelryUrl && (
              <ViewOnRavelryButton
                url={ravelryUrl}
                label={isStashEntry ? 'Edit on Ravelry' : undefined}
              />
            )}
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }

  const emptyState =
    countSelectedValues(filters) > 0 ? (
      <EmptyState
        icon={SearchXIcon}
        title="No patterns match; remove a filter."
        action={{ label: 'Clear filters', onPress: () => setFilters({}) }}
      />
    ) : (
      <EmptyState
        icon={SearchXIcon}
        title="No patterns fit this weight and yardage."
        message={isStashEntry ? 'It may still do for stripes or an edging.' : 'Try another skein.'}
      />
    );

  return (
    <Screen
      header={
        <StackHeader {...headerProps}>
          {children}
          <IdeaFilterChips selection={filters} onChange={setFilters}>
            {isStashEntry && (
              <Chip
                label="Smaller sizes too"
                isSelected={includesSmallerSizes}
                onPress={() => setIncludesSmallerSizes(!includesSmallerSizes)}
              />
            )}
          </IdeaFilterChips>
        </StackHeader>
      }
      footer={<AdSlot />}
    >
      {isYardagePending ? (
        <Skeleton />
      ) : (
        <PatternResults
          search={{ filters, yardageLimits, includesSmallerSizes }}
          badgeLimits={isStashEntry ? yardageLimits : undefined}
          caption={caption}
          emptyState={emptyState}
        />
      )}
    </Screen>
  );
}
