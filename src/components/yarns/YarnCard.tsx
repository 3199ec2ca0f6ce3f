import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Photo } from '@/components/common/Photo';
import { useLengthFormat } from '@/hooks/common/useLengthFormat';
import { useHasLargeText } from '@/styles/layout';

interface YarnCardProps {
  name: string;
  description: string;
  thumbUrl: string | null;
  /** The figure at the right; null if unknown. */
  yards: number | null;
  /** Follows the unit, such as "left". */
  yardageSuffix?: string;
  /** What the badges say, for screen readers. */
  badgeLabels: (string | false | null | undefined)[];
  onPress: () => void;
  /** Badges. */
  children: ReactNode;
}

/** The row of both yarn lists: a photo, a name and badges, with the yardage at the right. */
export function YarnCard({
  name,
  description,
  thumbUrl,
  yards,
  yardageSuffix,
  badgeLabels,
  onPress,
  children,
}: YarnCardProps): ReactElement {
  const { format } = useLengthFormat();
  const hasLargeText = useHasLargeText();
  const yardageText = yards === null ? null : [format(yards), yardageSuffix].join(' ').trim();
  const [figure, ...unitWords] = yardageText?.split(' ') ?? ['–', 'unknown'];
  const accessibleName = [name, description, ...badgeLabels, yardageText ?? 'yardage unknown'];

  const yardage = (
    <View className={hasLargeText ? 'flex-row flex-wrap items-baseline gap-x-2' : 'items-end'}>
      <AppText variant="figure" color={yards === null ? 'text-muted' : 'text'}>
        {figure}
      </AppText>
      <AppText variant="caption">{unitWords.join(' ')}</AppText>
    </View>
  );

  return (
    <Card
      aria-label={accessibleName.filter(Boolean).join(', ')}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className="flex-row items-center gap-3 p-2 pr-4"
    >
      <Photo
        uri={thumbUrl}
        className={hasLargeText ? 'h-16 w-16 self-start' : 'aspect-square w-[27%] max-w-[88px]'}
      />
      <View className="flex-1 py-0.5">
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
        {description ? (
          <AppText variant="secondary" numberOfLines={2}>
            {description}
          </AppText>
        ) : null}
        <View className="mt-1 flex-row flex-wrap gap-1.5">{children}</View>
        {hasLargeText && yardage}
      </View>
      {!hasLargeText && yardage}
    </Card>
  );
}
