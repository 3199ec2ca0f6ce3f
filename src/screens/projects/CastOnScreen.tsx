import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ProjectFormLayout } from '@/components/projects/ProjectFormLayout';
import { useCastOn } from '@/hooks/projects/useCastOn';
import type { RootScreenProps } from '@/navigation/types';

export function CastOnScreen({ route }: RootScreenProps<'CastOn'>): ReactElement {
  const { projectForm, isSaving, isOutcomeUnknown, save } = useCastOn(route.params);
  return (
    <ProjectFormLayout
      title="Cast on"
      projectForm={projectForm}
      actions={
        <>
          {isOutcomeUnknown && (
            <Notice
              tone="warning"
              message="Ravelry didn’t confirm this project, and it isn’t in your list. Retry sends it again."
              isInBar
              className="w-full"
            />
          )}
          <Button
            label={isOutcomeUnknown ? 'Retry' : 'Save'}
            className="grow"
            isLoading={isSaving}
            onPress={save}
          />
        </>
      }
    />
  );
}
