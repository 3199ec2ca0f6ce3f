import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { formatRepeatPosition } from '@/domain/counters/labels';
import type { Count, Repeat } from '@/domain/counters/model';
import { getRepeatPosition } from '@/domain/counters/repeats';
import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

interface RepeatCardProps {
  repeat: Repeat;
  count: Count;
  onEdit: () => void;
  onShift: (step: 1 | -1) => void;
}

export function RepeatCard({ repeat, count, onEdit, onShift }: RepeatCardProps): ReactElement {
  const position = getRepeatPosition(repeat, count);
  const positionText = formatRepeatPosition(repeat, count);
  const caption = position ? `${repeat.name} · repeat ${position.repeatNumber}` : repeat.name;
  return (
    <Card className="flex-row items-center gap-3 py-0 pl-0">
      <Touchable
        aria-label={`${caption}, ${positionText}`}
        accessibilityHint="Edits the repeat"
        onPress={onEdit}
        className="flex-1 py-3 pl-4"
      >
        <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {caption}
        </AppText>
        <AppText
          variant={position ? 'figure' : 'bodyStrong'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {positionText}
        </AppText>
      </Touchable>
      <IconButton
        icon={MinusIcon}
        label={`Move ${repeat.name} back`}
        variant="tinted"
        iconSize={20}
        disabled={!position}
        onPress={() => onShift(-1)}
      />
      <IconButton
        icon={PlusIcon}
        label={`Move ${repeat.name} forward`}
        variant="tinted"
        iconSize={20}
        disabled={count.row < repeat.firstRow}
        onPress={() => onShift(1)}
      />
    </Card>
  );
}
