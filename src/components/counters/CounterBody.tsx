import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Counter } from '@/domain/counters/model';
import { useCounterActions } from '@/hooks/counters/useCounterActions';
import { PAGE_MARGIN } from '@/styles/layout';

import { CountControls } from './CountControls';
import { RepeatList } from './RepeatList';
import { RowDisplay } from './RowDisplay';
import { RowNotices } from './RowNotices';
import { TapZones } from './TapZones';

interface CounterBodyProps {
  projectId: number;
  counter: Counter;
}

/** In portrait the controls lie over the tap zones; in landscape they move to a side panel. */
export function CounterBody({ projectId, counter }: CounterBodyProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom + PAGE_MARGIN;
  const actions = useCounterActions(projectId);

  const countingArea = (
    <>
      <TapZones onDecrement={actions.decrement} onIncrement={actions.increment} />
      <RowNotices counter={counter} />
      <RowDisplay counter={counter} onAdjust={actions.adjust} />
    </>
  );
  const controls = <CountControls counter={counter} actions={actions} />;
  const repeats = (
    <RepeatList projectId={projectId} counter={counter} onShift={actions.shiftRepeat} />
  );

  if (width > height) {
    return (
      <View className="flex-1 flex-row">
        <View className="flex-1" style={{ paddingBottom }}>
          {countingArea}
        </View>
        <View className="w-[300px] border-l border-border">
          <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
            <View className="grow justify-center gap-3 px-3 pt-4" style={{ paddingBottom }}>
              {controls}
              {repeats}
            </View>
          </ScrollView>
        </View>
      </View>
    );
  }
  return (
    <View className="flex-1" style={{ paddingBottom }}>
      {countingArea}
      {controls}
      <View pointerEvents="none" className="h-[7%] shrink" />
      <ScrollView
        alwaysBounceVertical={false}
        className="max-h-[34%] w-full max-w-[480px] grow-0 self-center"
        contentContainerClassName="px-4"
      >
        {repeats}
      </ScrollView>
    </View>
  );
}
