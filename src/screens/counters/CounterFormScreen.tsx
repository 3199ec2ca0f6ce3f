import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@/components/common/FormTextField';
import { NumberField } from '@/components/counters/NumberField';
import { RecordForm } from '@/components/counters/RecordForm';
import { counterFormSchema, MAX_NAME_LENGTH } from '@/domain/counters/forms';
import { formatCounterDeletion } from '@/domain/counters/labels';
import type { RootScreenProps } from '@/navigation/types';
import {
  addCounter,
  deleteCounter,
  updateActiveCounter,
  useActiveCounter,
} from '@/storage/counterStore';

export function CounterFormScreen({ route }: RootScreenProps<'CounterForm'>): ReactElement {
  const { projectId, isNew } = route.params;
  const counter = useActiveCounter(projectId);
  const form = useForm({
    resolver: zodResolver(counterFormSchema),
    defaultValues: isNew
      ? { name: '', targetRow: '' }
      : { name: counter.name, targetRow: String(counter.targetRow ?? '') },
  });

  return (
    <RecordForm
      recordType="counter"
      isNew={isNew}
      form={form}
      onSave={(fields) => {
        if (isNew) addCounter(projectId, fields);
        else updateActiveCounter(projectId, (current) => ({ ...current, ...fields }));
      }}
      deleteMessage={formatCounterDeletion(counter)}
      onDelete={() => deleteCounter(projectId, counter.id)}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="e.g. Left sleeve"
        autoFocus={isNew}
        maxCharacterCount={MAX_NAME_LENGTH}
      />
      <NumberField
        control={form.control}
        name="targetRow"
        label="Target rows"
        hint="Optional. The strip above the counter fills as you get closer."
      />
    </RecordForm>
  );
}
