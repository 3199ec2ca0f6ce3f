import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/common/FormTextField';
import { toCalendarDate } from '@/domain/dates';
import { getStatusValues, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/domain/projectForm';
import { PROJECT_STATUS_OPTIONS, type ProjectStatus } from '@/domain/projects';

import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import { PatternFields, type PatternFieldsProps } from './PatternFields';
import { ProgressField } from './ProgressField';

/** Cast on starts with the pattern. Edit ends with it, since it rarely changes. */
export function ProjectFormFields(props: PatternFieldsProps): ReactElement {
  const { form, isNew, getDraft, setValues } = props.projectForm;
  const { control } = form;
  const { errors } = useFormState({ control });
  const [status, startedAt, completedAt] = useWatch({
    control,
    name: ['status', 'startedAt', 'completedAt'],
  });

  function selectStatus(nextStatus: ProjectStatus): void {
    const { baseValues, values } = getDraft();
    setValues(getStatusValues(nextStatus, baseValues, values, toCalendarDate(new Date())));
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="What are you making?"
        maxCharacterCount={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      {isNew && <PatternFields {...props} />}
      <ChoiceField
        label="Status"
        options={PROJECT_STATUS_OPTIONS}
        value={status}
        onChange={selectStatus}
      />
      {!isNew && <ProgressField control={control} />}
      <DateField
        label="Start date"
        value={startedAt}
        onChange={(value) => setValues({ startedAt: value })}
      />
      {(status === 'finished' || completedAt !== '') && (
        <DateField
          label="Finish date"
          value={completedAt}
          error={errors.completedAt?.message}
          isRequired={status === 'finished'}
          onChange={(value) => setValues({ completedAt: value })}
        />
      )}
      <FormTextField
        control={control}
        name="notes"
        label="Notes (public on Ravelry)"
        hint="Markdown works: **bold**, *italic* and - lists."
        maxCharacterCount={MAX_NOTES_LENGTH}
        multiline
      />
      {!isNew && <PatternFields {...props} />}
    </>
  );
}
