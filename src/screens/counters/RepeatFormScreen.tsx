import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@/components/common/FormTextField';
import { Notice } from '@/components/common/Notice';
import { NumberField } from '@/components/counters/NumberField';
import { RecordForm } from '@/components/counters/RecordForm';
import { MAX_NAME_LENGTH, repeatFormSchema } from '@/domain/counters/forms';
import { removeRepeat, saveRepeat } from '@/domain/counters/repeats';
import type { RootScreenProps } from '@/navigation/types';
import { updateActiveCounter, useActiveCounter } from '@/storage/counterStore';

export function RepeatFormScreen({ route }: RootScreenProps<'RepeatForm'>): ReactElement {
  const { projectId, repeatId } = route.params;
  const [id] = useState(() => repeatId ?? randomUUID());
  const counter = useActiveCounter(projectId);
  const repeat = counter.repeats.find((candidate) => candidate.id === id);
  const form = useForm({
    resolver: zodResolver(repeatFormSchema),
    defaultValues: {
      name: repeat?.name ?? '',
      rowCount: String(repeat?.rowCount ?? ''),
      firstRow: String(repeat?.firstRow ?? 1),
    },
  });

  return (
    <RecordForm
      recordType="repeat"
      isNew={repeatId === undefined}
      form={form}
      onSave={(fields) =>
        updateActiveCounter(projectId, (current) => saveRepeat(current, { ...fields, id }))
      }
      deleteMessage={`“${counter.name}” stays on row ${counter.count.row}.`}
      onDelete={() => updateActiveCounter(projectId, (current) => removeRepeat(current, id))}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="e.g. Cable chart"
        autoFocus={!repeat}
        maxCharacterCount={MAX_NAME_LENGTH}
      />
      <NumberField control={form.control} name="rowCount" label="Rows in the repeat" />
      <NumberField
        control={form.control}
        name="firstRow"
        label="Starts on row"
        hint={`You are on row ${counter.count.row}.`}
      />
      <Notice
        message={`A repeat follows “${counter.name}” up and down by itself. Its own − and + move only the repeat, in case it gets out of step.`}
      />
    </RecordForm>
  );
}
