import { useNavigation } from '@react-navigation/native';
import CheckIcon from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { ProgressBar } from '@/components/common/ProgressBar';
import { joinFacts } from '@/domain/patternText';
import type { StashItem } from '@/domain/stashAllocation';
import type { StashMatch, SupplyFit } from '@/domain/stashFit';
import { describeStashMatch } from '@/domain/yarnNeededText';
import { type LengthFormat, useLengthFormat } from '@/hooks/common/useLengthFormat';

import { YarnThumbRow } from './YarnThumbRow';

interface StashMatchRowProps {
  match: StashMatch<StashItem>;
  /** False if an unknown allocation will stay unknown. */
  isCheckingAllocations: boolean;
}

function getBadgeProps(fit: SupplyFit, { format }: LengthFormat): ComponentProps<typeof Badge> {
  switch (fit.status) {
    case 'fits':
      return { label: 'In your stash', tone: 'success', icon: CheckIcon };
    case 'short':
      return { label: `${format(fit.missingYards)} short`, tone: 'warning' };
    case 'unknown':
      return { label: 'Unknown' };
  }
}

export function StashMatchRow({ match, isCheckingAllocations }: StashMatchRowProps): ReactElement {
  const navigation = useNavigation();
  const lengthFormat = useLengthFormat();
  const { supply, fit } = match;
  const isUnconfirmed = fit.status === 'fits' && supply.isAllocated === null;
  const badgeProps = isUnconfirmed
    ? { label: isCheckingAllocations ? 'Checking…' : 'Enough if unused' }
    : getBadgeProps(fit, lengthFormat);
  const description = joinFacts([
    describeStashMatch(match, lengthFormat.format),
    isUnconfirmed && !isCheckingAllocations && 'couldn’t check whether a project uses it',
  ]);
  const availableYards = supply.availableYards ?? 0;
  const missingYards = fit.status === 'short' ? fit.missingYards : 0;

  return (
    <YarnThumbRow
      name={supply.name}
      description={description}
      thumbUrl={supply.thumbUrl}
      accessibleName={`${supply.name}, ${badgeProps.label}, ${description}`}
      badge={<Badge {...badgeProps} />}
      onPress={() => navigation.navigate('StashDetail', { stashEntryId: supply.id })}
    >
      {fit.status !== 'unknown' && (
        <ProgressBar
          label="Share of the yardage needed"
          percent={
            missingYards > 0 ? (100 * availableYards) / (availableYards + missingYards) : 100
          }
          tone={fit.status === 'fits' ? 'success' : 'warning'}
          isThin
        />
      )}
    </YarnThumbRow>
  );
}
