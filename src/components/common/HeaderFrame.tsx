import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface HeaderSlots {
  /** Buttons at the right. */
  actions?: ReactNode;
  /** A full-width strip under the title. */
  banner?: ReactNode;
  /** Search field, segments and chips, inside the page margins. */
  children?: ReactNode;
}

/** The layout that `TabHeader` and `StackHeader` share. `heading` fills the row up to `actions`. */
export function HeaderFrame({
  heading,
  actions,
  banner,
  children,
}: HeaderSlots & { heading: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b border-border bg-surface" style={{ paddingTop: top }}>
      <View className="min-h-14 w-full max-w-content flex-row items-center self-center px-1.5">
        {heading}
        {actions}
      </View>
      <View className="gap-1.5">
        {banner}
        {children ? (
          <View className="w-full max-w-content gap-1.5 self-center px-4 pb-2 pt-1">
            {children}
          </View>
        ) : null}
      </View>
    </View>
  );
}
