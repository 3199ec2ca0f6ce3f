import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FormScrollView } from '@/components/common/FormScrollView';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';

import type { PatternFieldsProps } from './PatternFields';
import { ProjectFormFields } from './ProjectFormFields';

interface ProjectFormLayoutProps extends PatternFieldsProps {
  title: string;
  actions: ReactNode;
}

/** The screen that Cast on and Edit share. */
export function ProjectFormLayout({
  title,
  actions,
  ...fieldProps
}: ProjectFormLayoutProps): ReactElement {
  const { isDraftRestored, discardDraft, guard } = fieldProps.projectForm;
  const banner = <ConnectionBanner message="Your draft stays on this phone" />;
  return (
    <Screen header={<StackHeader title={title} isModal banner={banner} />}>
      <FormScrollView actions={actions}>
        {isDraftRestored && (
          <Notice message="This is the draft you didn’t get to save.">
            <Button label="Discard draft" variant="surface" size="small" onPress={discardDraft} />
          </Notice>
        )}
        <ProjectFormFields {...fieldProps} />
      </FormScrollView>
      <ConfirmDialog {...guard.dialogProps} />
    </Screen>
  );
}
