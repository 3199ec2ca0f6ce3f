import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/styles/layout';
import { mergeClassNames } from '@/styles/mergeClassNames';

import { ACTION_BAR_PADDING, BottomActionBar } from './BottomActionBar';

interface FormScrollViewProps {
  /** Submit buttons, shown in a bar that stays above the keyboard. */
  actions?: ReactNode;
  className?: string;
  children: ReactNode;
}

/** Form content that keeps the focused field and the submit buttons clear of the keyboard. */
export function FormScrollView({
  actions,
  className,
  children,
}: FormScrollViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={actionBarHeight + 2 * PAGE_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View
          className={mergeClassNames('gap-5 p-4', className)}
          style={{ marginBottom: actions ? 0 : bottom }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {actions ? (
        <KeyboardStickyView
          offset={{ opened: Math.max(0, bottom - ACTION_BAR_PADDING) }}
          onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}
        >
          <BottomActionBar>{actions}</BottomActionBar>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}
