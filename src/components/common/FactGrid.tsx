import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/styles/layout';

import { AppText } from './AppText';

export interface Fact {
  label: string;
  /** A fact without a value is omitted. */
  value: string | null | undefined;
  isFullWidth?: boolean;
}

export function FactGrid({ facts }: { facts: readonly Fact[] }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {facts
        .filter((fact) => fact.value)
        .map((fact) => (
          <View
            key={fact.label}
            accessible
            className={fact.isFullWidth || hasLargeText ? 'w-full' : 'w-1/2 pr-2'}
          >
            <AppText variant="caption">{fact.label}</AppText>
            <AppText variant="bodyStrong">{fact.value}</AppText>
          </View>
        ))}
    </View>
  );
}
