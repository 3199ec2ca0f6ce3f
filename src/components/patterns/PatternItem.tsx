import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/client';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Photo } from '@/components/common/Photo';
import { Touchable } from '@/components/common/Touchable';
import { formatPatternFacts, formatPrice } from '@/domain/patternText';
import { getPatternFit, getPatternFitLabel } from '@/domain/stashFit';
import { useHasLargeText } from '@/styles/layout';

import { PatternFavoriteButton } from './PatternFavoriteButton';
import { StashBadge } from './StashBadge';

type PatternSummary = Schemas['PatternSummary'];

interface ContentProps {
  pattern: PatternSummary;
  /** `getYardageLimit(limits, pattern.weight)`; a number, so that unchanged items skip renders. */
  stashYards: number | null;
}

interface PatternItemProps extends ContentProps {
  layout?: 'list' | 'grid';
  hasFavoriteButton?: boolean;
  onPress: (pattern: PatternSummary) => void;
  onPressIn?: (patternId: number) => void;
}

function getAccessibleName({ pattern, stashYards }: ContentProps): string {
  const { name, designerName } = pattern;
  return [
    designerName ? `${name}, by ${designerName}` : name,
    formatPatternFacts(pattern),
    formatPrice(pattern),
    getPatternFitLabel(getPatternFit(pattern, stashYards)),
  ]
    .filter(Boolean)
    .join(', ');
}

function RowContent({ pattern, stashYards }: ContentProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card className="grow flex-row items-center gap-3.5 p-2">
      <Photo
        uri={pattern.thumbUrl}
        className={hasLargeText ? 'h-16 w-16 self-start' : 'aspect-square w-[32%] max-w-28'}
      />
      <View className="flex-1 py-1">
        <AppText variant="heading" numberOfLines={2} className="pr-8">
          {pattern.name}
        </AppText>
        {pattern.designerName ? (
          <AppText variant="secondary" numberOfLines={1}>{`by ${pattern.designerName}`}</AppText>
        ) : null}
        <AppText variant="caption" numberOfLines={2}>
          {formatPatternFacts(pattern)}
        </AppText>
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          <Badge label={formatPrice(pattern)} />
          <StashBadge pattern={pattern} stashYards={stashYards} />
        </View>
      </View>
    </Card>
  );
}

function GridContent({ pattern, stashYards }: ContentProps): ReactElement {
  return (
    <Card className="grow p-0">
      <View>
        <Photo
          uri={pattern.photoUrl}
          previewUri={pattern.thumbUrl}
          className="aspect-square w-full rounded-none"
        />
        <View className="absolute inset-x-2 bottom-2">
          <StashBadge pattern={pattern} stashYards={stashYards} />
        </View>
      </View>
      <View className="px-3 py-2.5">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {pattern.name}
        </AppText>
        {pattern.designerName ? (
          <AppText variant="caption" numberOfLines={1}>{`by ${pattern.designerName}`}</AppText>
        ) : null}
        <AppText variant="caption" numberOfLines={2}>
          {formatPatternFacts(pattern)}
        </AppText>
      </View>
    </Card>
  );
}

/** A pattern as a list row or a grid card. Keep `onPress` and `onPressIn` stable. */
export const PatternItem = memo(function PatternItem({
  pattern,
  stashYards,
  layout = 'list',
  hasFavoriteButton = true,
  onPress,
  onPressIn,
}: PatternItemProps): ReactElement {
  const Content = layout === 'grid' ? GridContent : RowContent;
  return (
    <View className="grow">
      <Touchable
        aria-label={getAccessibleName({ pattern, stashYards })}
        onPress={() => onPress(pattern)}
        onPressIn={() => onPressIn?.(pattern.id)}
        className="grow"
      >
        <Content pattern={pattern} stashYards={stashYards} />
      </Touchable>
      {hasFavoriteButton && (
        <PatternFavoriteButton
          pattern={pattern}
          isCompact
          variant={layout === 'grid' ? 'round' : 'plain'}
          className={layout === 'grid' ? 'absolute right-0.5 top-0.5' : 'absolute right-0.5 top-1'}
        />
      )}
    </View>
  );
});
