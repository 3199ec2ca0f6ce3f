import HourglassIcon from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** A static progress note for waits that have no skeleton, such as the next page of a list. */
export function LoadingIndicator({
  label = 'Loading…',
  className,
}: {
  label?: string;
  className?: string;
}): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className={mergeClassNames('flex-row items-center justify-center gap-2 p-4', className)}
    >
      <Icon icon={HourglassIcon} size={16} color="text-muted" />
      <AppText variant="secondary" className="shrink">
        {label}
      </AppText>
    </View>
  );
}
