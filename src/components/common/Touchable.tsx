import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

/** The base of every control: a button role, and pressed and disabled feedback. */
export function Touchable({
  className,
  disabled,
  ...pressableProps
}: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={mergeClassNames('active:opacity-60', disabled && 'opacity-40', className)}
      {...pressableProps}
    />
  );
}
