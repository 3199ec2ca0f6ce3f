import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { getLoadStatus } from '@/api/queryState';
import { isAllocationCheckPending, useAllocationCheck } from '@/api/stash';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { SectionTitle } from '@/components/common/SectionTitle';
import { formatCount } from '@/domain/text';
import { useStashMatches } from '@/hooks/patterns/useStashMatches';

import { StashMatchRow } from './StashMatchRow';

const MAX_VISIBLE_MATCH_COUNT = 4;

interface StashMatchSectionProps {
  pattern: Schemas['PatternSummary'];
}

function StashMatchList({ pattern }: StashMatchSectionProps): ReactElement {
  const navigation = useNavigation();
  const { query, matches } = useStashMatches(pattern);
  const bestMatches = matches?.slice(0, MAX_VISIBLE_MATCH_COUNT) ?? [];
  const allocationCheck = useAllocationCheck(bestMatches.map(({ supply }) => supply.id));

  if (!pattern.weight) {
    return (
      <AppText variant="secondary">
        This pattern’s yarn weight is unknown, so your stash can’t be compared with it.
      </AppText>
    );
  }
  if (!matches) {
    if (getLoadStatus(query) === 'loading') return <LoadingIndicator label="Loading your stash…" />;
    return (
      <>
        <AppText variant="secondary">Couldn’t load your stash.</AppText>
        <Button
          variant="secondary"
          size="small"
          label="Retry"
          aria-label="Retry loading your stash"
          onPress={() => void query.refetch()}
        />
      </>
    );
  }
  if (matches.length === 0) {
    return (
      <AppText variant="secondary">{`You have no ${pattern.weight.label} yarn in your stash.`}</AppText>
    );
  }

  return (
    <>
      {bestMatches.map((match) => (
        <StashMatchRow
          key={match.supply.id}
          match={match}
          isCheckingAllocations={isAllocationCheckPending(allocationCheck)}
        />
      ))}
      {matches.length > bestMatches.length && (
        <Button
          variant="secondary"
          size="small"
          label={`See all ${formatCount(matches.length, 'yarn')}`}
          onPress={() => navigation.navigate('StashMatches', { summary: pattern })}
        />
      )}
    </>
  );
}

export function StashMatchSection({ pattern }: StashMatchSectionProps): ReactElement {
  return (
    <>
      <SectionTitle title="From your stash" />
      <Card className="gap-4">
        <StashMatchList pattern={pattern} />
      </Card>
    </>
  );
}
