import BookOpenIcon from 'lucide-react-native/icons/book-open';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/common/FormTextField';
import { toCalendarDate } from '@/domain/dates';
import {
  getPatternValues,
  getStatusValues,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '@/domain/projectForm';
import { PROJECT_STATUS_OPTIONS, type ProjectStatus } from '@/domain/projects';
import type { ProjectForm } from '@/hooks/projects/useProjectForm';

import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import { PatternPicker } from './PatternPicker';
import { PickerField } from './PickerField';
import { ProgressField } from './ProgressField';

export interface ProjectFormFieldsProps {
  projectForm: ProjectForm;
  /** Ravelry's name for a saved craft that is neither knitting nor crochet. */
  otherCraftName?: string;
}

export function ProjectFormFields({
  projectForm: { form, isNew, getDraft, setValues },
  otherCraftName = 'Other',
}: ProjectFormFieldsProps): ReactElement {
  const { control } = form;
  const { errors } = useFormState({ control });
  const [craft, status, patternName, startedAt, completedAt] = useWatch({
    control,
    name: ['craft', 'status', 'patternName', 'startedAt', 'completedAt'],
  });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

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
      <PickerField
        label="Pattern"
        icon={BookOpenIcon}
        value={patternName}
        placeholder="Link a pattern (optional)"
        onPress={() => setIsPickerVisible(true)}
        onClear={() => setValues({ patternId: 0, patternName: '' })}
      />
      <ChoiceField
        label="Craft"
        options={[
          { value: 'knitting', label: 'Knitting' },
          { value: 'crochet', label: 'Crochet' },
          { value: 'other', label: otherCraftName },
        ]}
        value={craft}
        onChange={(value) => setValues({ craft: value })}
      />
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
      <PatternPicker
        isVisible={isPickerVisible}
        onSelect={(pattern) => setValues(getPatternValues(pattern, form.getValues(), isNew))}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
