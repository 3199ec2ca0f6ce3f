import { useNavigation } from '@react-navigation/native';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleDotIcon from 'lucide-react-native/icons/circle-dot';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import SunIcon from 'lucide-react-native/icons/sun';
import VibrateIcon from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { getProgressPercent } from '@/domain/counters/counting';
import { formatProgress } from '@/domain/counters/labels';
import type { Counter } from '@/domain/counters/model';
import {
  updateCounterPreferences,
  useCounterPreferencesStore,
} from '@/storage/counterPreferencesStore';
import { activateCounter, useCounterStore } from '@/storage/counterStore';

interface CountersSheetProps {
  projectId: number;
  activeCounter: Counter;
  onClose: () => void;
}

/** Selects, adds and edits the project's counters. Visible while mounted. */
export function CountersSheet({
  projectId,
  activeCounter,
  onClose,
}: CountersSheetProps): ReactElement {
  const navigation = useNavigation();
  const storedCounters = useCounterStore(({ projects }) => projects[projectId]?.counters);
  const preferences = useCounterPreferencesStore();

  function selectCounter(counter: Counter): void {
    if (counter !== activeCounter) activateCounter(projectId, counter);
    onClose();
  }

  function openCounterForm(isNew: boolean): void {
    onClose();
    navigation.navigate('CounterForm', { projectId, isNew });
  }

  function openRepeatForm(): void {
    onClose();
    navigation.navigate('RepeatForm', { projectId });
  }

  return (
    <BottomSheet isVisible title="Counters" onClose={onClose}>
      <View role="radiogroup" className="gap-2">
        {(storedCounters ?? [activeCounter]).map((counter) => (
          <Card
            key={counter.id}
            role="radio"
            aria-label={`${counter.name}, ${formatProgress(counter)}`}
            aria-checked={counter === activeCounter}
            progressPercent={getProgressPercent(counter)}
            onPress={() => selectCounter(counter)}
            className="flex-row flex-wrap items-center gap-x-3"
          >
            <Icon
              icon={counter === activeCounter ? CircleDotIcon : CircleIcon}
              size={22}
              color={counter === activeCounter ? 'accent' : 'text-muted'}
            />
            <AppText variant="bodyStrong" className="min-w-[40%] flex-1">
              {counter.name}
            </AppText>
            <AppText variant="label">{formatProgress(counter)}</AppText>
          </Card>
        ))}
      </View>
      <Button
        label="New counter"
        icon={PlusIcon}
        variant="secondary"
        onPress={() => openCounterForm(true)}
      />
      <Card className="py-1">
        <ListRow
          title={`Edit “${activeCounter.name}”`}
          subtitle="Name and target"
          icon={PencilIcon}
          onPress={() => openCounterForm(false)}
        />
        <ListRow
          title="Add a repeat"
          subtitle="Follows this counter’s rows"
          icon={RepeatIcon}
          onPress={openRepeatForm}
        />
      </Card>
      <Card className="py-1">
        <SwitchRow
          title="Vibrate on each row"
          icon={VibrateIcon}
          value={preferences.hasHaptics}
          onValueChange={(hasHaptics) => updateCounterPreferences({ hasHaptics })}
        />
        <SwitchRow
          title="Keep the screen on"
          icon={SunIcon}
          value={preferences.keepsScreenOn}
          onValueChange={(keepsScreenOn) => updateCounterPreferences({ keepsScreenOn })}
        />
      </Card>
    </BottomSheet>
  );
}
