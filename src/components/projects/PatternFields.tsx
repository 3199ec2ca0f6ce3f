import BookOpenIcon from 'lucide-react-native/icons/book-open';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { getPatternValues } from '@/domain/projectForm';
import type { ProjectForm } from '@/hooks/projects/useProjectForm';

import { ChoiceField } from './ChoiceField';
import { PatternPicker } from './PatternPicker';
import { PickerField } from './PickerField';

export interface PatternFieldsProps {
  projectForm: ProjectForm;
  /** Ravelry's name for a saved craft that is neither knitting nor crochet. */
  otherCraftName?: string;
}

/** The linked pattern, and the craft, which a new project takes from its pattern. */
export function PatternFields({
  projectForm: { form, isNew, setValues },
  otherCraftName = 'Other',
}: PatternFieldsProps): ReactElement {
  const [craft, patternName] = useWatch({ control: form.control, name: ['craft', 'patternName'] });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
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
      <PatternPicker
        isVisible={isPickerVisible}
        onSelect={(pattern) => setValues(getPatternValues(pattern, form.getValues(), isNew))}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
