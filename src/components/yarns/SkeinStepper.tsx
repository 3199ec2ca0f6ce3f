import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { formatCount, preventWrapping } from '@/domain/text';
import { MAX_SKEIN_COUNT, MIN_SKEIN_COUNT } from '@/domain/yarns';
import { useLengthFormat } from '@/hooks/common/useLengthFormat';

interface SkeinStepperProps {
  skeinCount: number;
  totalYards: number;
  onChange: (skeinCount: number) => void;
}

export function SkeinStepper({
  skeinCount,
  totalYards,
  onChange,
}: SkeinStepperProps): ReactElement {
  const { format } = useLengthFormat();
  return (
    <View className="flex-row items-center gap-3">
      <View accessible aria-live="polite" className="flex-1">
        <AppText variant="figure">{formatCount(skeinCount, 'skein')}</AppText>
        <AppText variant="caption">{`Patterns that need up to ${preventWrapping(format(totalYards))}`}</AppText>
      </View>
      <IconButton
        icon={MinusIcon}
        label="Fewer skeins"
        variant="tinted"
        disabled={skeinCount <= MIN_SKEIN_COUNT}
        onPress={() => onChange(skeinCount - 1)}
      />
      <IconButton
        icon={PlusIcon}
        label="More skeins"
        variant="tinted"
        disabled={skeinCount >= MAX_SKEIN_COUNT}
        onPress={() => onChange(skeinCount + 1)}
      />
    </View>
  );
}
