import { useNavigation } from '@react-navigation/native';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import type { Counter } from '@/domain/counters/model';
import type { CounterActions } from '@/hooks/counters/useCounterActions';

import { RepeatCard } from './RepeatCard';

interface RepeatListProps {
  projectId: number;
  counter: Counter;
  onShift: CounterActions['shiftRepeat'];
}

export function RepeatList({ projectId, counter, onShift }: RepeatListProps): ReactElement {
  const navigation = useNavigation();
  const openForm = (repeatId?: string): void =>
    navigation.navigate('RepeatForm', { projectId, repeatId });

  if (counter.repeats.length === 0) {
    return (
      <Button
        label="Add a repeat"
        icon={RepeatIcon}
        variant="surface"
        size="small"
        onPress={() => openForm()}
        className="self-center"
      />
    );
  }
  return (
    <View className="gap-2">
      {counter.repeats.map((repeat) => (
        <RepeatCard
          key={repeat.id}
          repeat={repeat}
          count={counter.count}
          onEdit={() => openForm(repeat.id)}
          onShift={(step) => onShift(repeat.id, step)}
        />
      ))}
    </View>
  );
}
