import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

const toneClassNames = { primary: 'bg-primary', success: 'bg-success', warning: 'bg-warning' };

interface ProgressBarProps {
  /** Clamped to 0–100. */
  percent: number;
  /** The accessible name. */
  label: string;
  tone?: keyof typeof toneClassNames;
  isThin?: boolean;
  className?: string;
}

export function ProgressBar({
  percent,
  label,
  tone = 'primary',
  isThin = false,
  className,
}: ProgressBarProps): ReactElement {
  const clampedPercent = Math.round(Math.min(100, Math.max(0, percent)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={clampedPercent}
      className={mergeClassNames(
        'overflow-hidden rounded-full bg-border',
        isThin ? 'h-[5px]' : 'h-2.5',
        className,
      )}
    >
      <View
        className={mergeClassNames('h-full rounded-full', toneClassNames[tone])}
        style={{ width: `${clampedPercent}%` }}
      />
    </View>
  );
}
