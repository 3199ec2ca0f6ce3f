import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import BellIcon from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '@/components/common/FormTextField';
import { Notice } from '@/components/common/Notice';
import { NumberField } from '@/components/counters/NumberField';
import { RecordForm } from '@/components/counters/RecordForm';
import { MAX_REMINDER_LENGTH, parseSchedule, reminderFormSchema } from '@/domain/counters/forms';
import { formatScheduleRows } from '@/domain/counters/labels';
import { removeReminder, saveReminder } from '@/domain/counters/reminders';
import type { RootScreenProps } from '@/navigation/types';
import { updateActiveCounter, useActiveCounter } from '@/storage/counterStore';
import { useHasLargeText } from '@/styles/layout';

export function ReminderFormScreen({ route }: RootScreenProps<'ReminderForm'>): ReactElement {
  const { projectId, reminderId } = route.params;
  const [id] = useState(() => reminderId ?? randomUUID());
  const { count, reminders } = useActiveCounter(projectId);
  const reminder = reminders.find((candidate) => candidate.id === id);
  const recurring = reminder?.occurrenceCount === 1 ? undefined : reminder;
  const form = useForm({
    resolver: zodResolver(reminderFormSchema),
    defaultValues: {
      text: reminder?.text ?? '',
      firstRow: String(reminder?.firstRow ?? count.row + 1),
      interval: String(recurring?.interval ?? ''),
      occurrenceCount: String(recurring?.occurrenceCount ?? ''),
    },
  });
  const { control } = form;
  const schedule = parseSchedule(useWatch({ control }));
  const hasLargeText = useHasLargeText();
  const fieldClassName = hasLargeText ? undefined : 'flex-1';

  return (
    <RecordForm
      recordType="reminder"
      isNew={reminderId === undefined}
      form={form}
      onSave={(fields) =>
        updateActiveCounter(projectId, (current) => saveReminder(current, { ...fields, id }))
      }
      deleteMessage="It will no longer appear on any row."
      onDelete={() => updateActiveCounter(projectId, (current) => removeReminder(current, id))}
    >
      <FormTextField
        control={control}
        name="text"
        label="What to do"
        placeholder="e.g. Decrease 2 stitches"
        autoFocus={!reminder}
        maxCharacterCount={MAX_REMINDER_LENGTH}
      />
      <NumberField
        control={control}
        name="firstRow"
        label="First row"
        hint={`You are on row ${count.row}.`}
      />
      <View className={hasLargeText ? 'gap-5' : 'flex-row gap-3'}>
        <NumberField
          control={control}
          name="interval"
          label="Every … rows"
          hint="Blank for one row only"
          className={fieldClassName}
        />
        <NumberField
          control={control}
          name="occurrenceCount"
          label="Times in all"
          hint="Blank for no end"
          className={fieldClassName}
        />
      </View>
      {schedule && <Notice icon={BellIcon} message={formatScheduleRows(schedule)} />}
    </RecordForm>
  );
}
