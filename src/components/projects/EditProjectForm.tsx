import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import type { Project } from '@/domain/projects';
import { useEditProject } from '@/hooks/projects/useEditProject';

import { ProjectFormLayout } from './ProjectFormLayout';

export function EditProjectForm({ project }: { project: Project }): ReactElement {
  const edit = useEditProject(project);
  return (
    <>
      <ProjectFormLayout
        title="Edit project"
        projectForm={edit.projectForm}
        otherCraftName={project.craft === 'other' ? project.craftName : undefined}
        actions={
          <Button label="Save" className="grow" isLoading={edit.isSaving} onPress={edit.save} />
        }
      />
      <ConfirmDialog
        isVisible={edit.hasConflict}
        title="This project changed"
        message="It was edited somewhere else while you were working. Keep mine saves your changes on top. Reload drops them and shows the newer version."
        confirmLabel="Keep mine"
        cancelLabel="Reload"
        onConfirm={edit.keepMine}
        onCancel={edit.reload}
        onClose={edit.dismissConflict}
      />
    </>
  );
}
