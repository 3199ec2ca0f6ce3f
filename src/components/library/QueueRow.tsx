import { useNavigation } from '@react-navigation/native';
import EllipsisVerticalIcon from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Photo } from '@/components/common/Photo';
import { Touchable } from '@/components/common/Touchable';
import { joinFacts, toProjectCraft } from '@/domain/patternText';
import { getEntryName, type QueueEntry } from '@/domain/queue';
import { useLengthFormat } from '@/hooks/common/useLengthFormat';
import { useOpenPattern } from '@/hooks/patterns/useOpenPattern';

import { QueueFitBadge, type QueueStashLimits } from './QueueFitBadge';

interface QueueRowProps {
  entry: QueueEntry;
  /** Starts at 1. */
  position: number;
  /** Null until the stash has loaded. */
  stashLimits: QueueStashLimits | null;
  onOpenMenu: (entry: QueueEntry) => void;
}

export const QueueRow = memo(function QueueRow({
  entry,
  position,
  stashLimits,
  onOpenMenu,
}: QueueRowProps): ReactElement {
  const navigation = useNavigation();
  const openPattern = useOpenPattern();
  const { formatRange } = useLengthFormat();
  const { pattern, notes } = entry;
  const name = getEntryName(entry);
  const credit = pattern
    ? pattern.designerName && `by ${pattern.designerName}`
    : 'No linked pattern';
  const yarnText = joinFacts([
    pattern?.weight?.label,
    formatRange(pattern?.minYards, pattern?.maxYards),
  ]);

  function castOn(): void {
    navigation.navigate('CastOn', {
      queueEntryId: entry.id,
      notes: notes ?? undefined,
      patternId: pattern?.id,
      patternName: pattern?.name ?? name,
      craft: pattern ? toProjectCraft(pattern.craft) : undefined,
    });
  }

  return (
    <Card className="p-0">
      <Touchable
        aria-label={[`${position}. ${name}`, credit, yarnText].filter(Boolean).join(', ')}
        accessibilityHint={notes ?? undefined}
        onPress={() => (pattern ? openPattern(pattern) : onOpenMenu(entry))}
        className="flex-row items-center gap-3.5 p-2 pr-11"
      >
        <View>
          <Photo uri={entry.thumbUrl} className="h-[88px] w-[88px]" />
          <View className="absolute left-1 top-1 min-w-6 items-center rounded-full bg-surface px-1.5 py-1">
            <AppText variant="badge">{position}</AppText>
          </View>
        </View>
        <View className="flex-1">
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          {credit ? (
            <AppText variant="secondary" numberOfLines={1}>
              {credit}
            </AppText>
          ) : null}
          {yarnText ? <AppText variant="label">{yarnText}</AppText> : null}
          {notes ? (
            <AppText variant="caption" numberOfLines={2} className="font-italic">
              {notes}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVerticalIcon}
        iconSize={20}
        label={`Move or remove ${name}`}
        onPress={() => onOpenMenu(entry)}
        className="absolute right-0 top-1"
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 border-t border-border pl-3 pr-1">
        <View className="shrink py-2">
          {pattern && stashLimits && <QueueFitBadge pattern={pattern} stashLimits={stashLimits} />}
        </View>
        <Button
          label="Cast on"
          aria-label={`Cast on ${name}`}
          variant="text"
          size="small"
          onPress={castOn}
        />
      </View>
    </Card>
  );
});
