import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  isAccented?: boolean;
  /** A control after the hairline. */
  action?: ReactNode;
  className?: string;
}

export function SectionTitle({
  title,
  isAccented = false,
  action,
  className,
}: SectionTitleProps): ReactElement {
  return (
    <View className={mergeClassNames('flex-row items-center gap-3 px-1 pt-1', className)}>
      <AppText
        role="heading"
        variant="label"
        color={isAccented ? 'accent' : 'text-muted'}
        className="shrink font-bold"
      >
        {title}
      </AppText>
      <View
        className={mergeClassNames('h-px min-w-4 flex-1', isAccented ? 'bg-accent' : 'bg-border')}
      />
      {action}
    </View>
  );
}
