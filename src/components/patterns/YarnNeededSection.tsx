import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/client';
import { useSuggestedYarns } from '@/api/patterns';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';
import { formatLength } from '@/domain/length';
import { joinFacts } from '@/domain/patternText';
import { getRequiredYardage } from '@/domain/stashFit';
import { describeSuggestedYarn, describeYardageSource } from '@/domain/yarnNeededText';
import { useLengthFormat } from '@/hooks/common/useLengthFormat';
import { useChosenSize } from '@/storage/patternSizeStore';

import { SizeChips } from './SizeChips';
import { YarnThumbRow } from './YarnThumbRow';

interface YarnNeededSectionProps {
  pattern: Schemas['PatternSummary'];
  detail: Schemas['PatternDetail'] | undefined;
}

export function YarnNeededSection({ pattern, detail }: YarnNeededSectionProps): ReactElement {
  const navigation = useNavigation();
  const { format, unit } = useLengthFormat();
  const required = getRequiredYardage(pattern, useChosenSize(pattern.id));
  const yarns = useSuggestedYarns(pattern.id).data?.items ?? detail?.suggestedYarns ?? [];
  const hasMultipleYarns = detail?.hasMultipleYarns ?? yarns.length > 1;

  function renderYarn(yarn: Schemas['SuggestedYarn'], index: number): ReactElement {
    const { yarnId, name, thumbUrl } = yarn;
    return (
      <YarnThumbRow
        key={index}
        name={name}
        description={describeSuggestedYarn(yarn, required?.yards ?? null, hasMultipleYarns, format)}
        thumbUrl={thumbUrl}
        onPress={yarnId === null ? undefined : () => navigation.navigate('YarnDetail', { yarnId })}
      />
    );
  }

  return (
    <>
      <SectionTitle title="Yarn needed" />
      <Card className="gap-3 pt-3">
        <View className="gap-0.5">
          <SizeChips pattern={pattern} required={required} />
          <View accessible aria-live="polite" className="flex-row flex-wrap items-baseline gap-x-2">
            <AppText variant={required ? 'display' : 'figure'}>
              {required ? format(required.yards) : 'Yardage unknown'}
            </AppText>
            {required && (
              <AppText variant="secondary">
                {joinFacts([
                  pattern.weight && `of ${pattern.weight.label}`,
                  formatLength(required.yards, unit === 'yards' ? 'meters' : 'yards'),
                ])}
              </AppText>
            )}
          </View>
          <AppText variant="caption">{describeYardageSource(required, hasMultipleYarns)}</AppText>
        </View>
        {yarns.map(renderYarn)}
      </Card>
    </>
  );
}
