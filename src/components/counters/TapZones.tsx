import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

interface TapZonesProps {
  onDecrement: () => void;
  onIncrement: () => void;
}

/** Fills its parent, behind the siblings that follow it. The larger zone adds a row. */
export function TapZones({ onDecrement, onIncrement }: TapZonesProps): ReactElement {
  return (
    <View className="absolute inset-0 flex-row">
      <Pressable
        role="button"
        aria-label="Remove a row"
        onPress={onDecrement}
        className="w-[37%] bg-surface active:bg-background"
      />
      <Pressable
        role="button"
        aria-label="Add a row"
        onPress={onIncrement}
        className="flex-1 bg-primary-soft active:bg-primary-tint"
      />
    </View>
  );
}
