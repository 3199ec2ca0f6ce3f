import type { ReactElement } from 'react';
import { type PressableProps, View, type ViewProps } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

import { Touchable } from './Touchable';

export interface CardProps
  extends ViewProps, Pick<PressableProps, 'onPress' | 'onLongPress' | 'disabled'> {
  /** Fills the card from the left, 0–100. */
  progressPercent?: number;
}

/** An outlined card, which is a button when `onPress` is set. */
export function Card({
  progressPercent,
  className,
  children,
  onPress,
  onLongPress,
  disabled,
  ...viewProps
}: CardProps): ReactElement {
  const cardClassName = mergeClassNames(
    'overflow-hidden rounded-card border border-border bg-surface p-4',
    className,
  );
  const content = (
    <>
      {progressPercent !== undefined && (
        <View className="pointer-events-none absolute inset-0 flex-row">
          <View className="bg-primary-soft" style={{ width: `${progressPercent}%` }} />
        </View>
      )}
      {children}
    </>
  );
  if (!onPress)
    return (
      <View className={cardClassName} {...viewProps}>
        {content}
      </View>
    );
  return (
    <Touchable
      className={cardClassName}
      onPress={onPress}
      onLongPress={onLongPress}
      disabled={disabled}
      {...viewProps}
    >
      {content}
    </Touchable>
  );
}
