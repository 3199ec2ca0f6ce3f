import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { formatAnnouncement } from '@/domain/counters/labels';
import type { Counter } from '@/domain/counters/model';
import type { CounterActions } from '@/hooks/counters/useCounterActions';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableCountProps extends ViewProps {
  counter: Counter;
  onAdjust: CounterActions['adjust'];
}

/** Presents its children to screen readers as one control that a vertical swipe changes. */
export function AdjustableCount({
  counter,
  onAdjust,
  ...viewProps
}: AdjustableCountProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={counter.name}
      aria-valuetext={formatAnnouncement(counter)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        if (actionName === 'increment' || actionName === 'decrement') onAdjust(actionName);
      }}
      {...viewProps}
    />
  );
}
