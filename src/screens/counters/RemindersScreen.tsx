import BellIcon from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { BottomActionBar } from '@/components/common/BottomActionBar';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { StackHeader } from '@/components/common/StackHeader';
import { ReminderCard } from '@/components/counters/ReminderCard';
import type { RootScreenProps } from '@/navigation/types';
import { useActiveCounter } from '@/storage/counterStore';

export function RemindersScreen({ navigation, route }: RootScreenProps<'Reminders'>): ReactElement {
  const { projectId } = route.params;
  const { name, count, reminders } = useActiveCounter(projectId);
  const openForm = (reminderId?: string): void =>
    navigation.navigate('ReminderForm', { projectId, reminderId });

  return (
    <Screen
      header={<StackHeader title="Reminders" subtitle={`${name} · row ${count.row}`} />}
      footer={
        <BottomActionBar>
          <Button label="Add a reminder" onPress={() => openForm()} className="grow" />
        </BottomActionBar>
      }
    >
      <ScreenScrollView>
        {reminders.length === 0 && (
          <EmptyState
            icon={BellIcon}
            title="Never miss a decrease"
            message="Add an instruction such as “every 4th row, 8 times” and it appears when you reach its rows."
          />
        )}
        {reminders.map((reminder) => (
          <ReminderCard
            key={reminder.id}
            reminder={reminder}
            currentRow={count.row}
            onPress={() => openForm(reminder.id)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
