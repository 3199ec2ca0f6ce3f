import { useNavigation } from '@react-navigation/native';

import { useAccountScope } from '@/api/accountScope';
import type { Schemas } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { cacheSavedProject, invalidateProjects, updateProject } from '@/api/projects';
import { getChanges, hasChanges, toFormValues } from '@/domain/projectForm';
import type { Project } from '@/domain/projects';
import { useApiMutation } from '@/hooks/common/useApiMutation';

import { useProjectForm, type ProjectForm } from './useProjectForm';

export interface EditProject {
  projectForm: ProjectForm;
  isSaving: boolean;
  hasConflict: boolean;
  save: () => void;
  keepMine: () => void;
  reload: () => void;
  dismissConflict: () => void;
}

export function useEditProject(project: Project): EditProject {
  const navigation = useNavigation();
  const scope = useAccountScope();
  const projectForm = useProjectForm({
    draftKey: `edit/${project.id}`,
    savedValues: toFormValues(project),
    savedRevision: project.revision,
  });

  function closeForm(): void {
    projectForm.finishEditing();
    if (navigation.isFocused()) navigation.goBack();
  }

  const { submit, isPending, error, reset } = useApiMutation({
    mutationFn: (update: Schemas['ProjectUpdate']) => updateProject(scope.api, project.id, update),
    onSuccess: (savedProject) => {
      cacheSavedProject(scope, savedProject);
      closeForm();
    },
    onError: (saveError) => {
      // The newer version loads while the member reads the prompt.
      if (hasErrorCode(saveError, 'conflict')) invalidateProjects(scope.queryClient, project.id);
      else projectForm.showSaveError(saveError, save);
      return true;
    },
  });

  function submitChanges(overwrite: boolean): void {
    const { baseValues, baseRevision, values } = projectForm.getDraft();
    if (!hasChanges(baseValues, values)) return closeForm();
    submit({ baseRevision, overwrite, changes: getChanges(baseValues, values) });
  }

  function save(): void {
    void projectForm.form.handleSubmit(() => submitChanges(false))();
  }

  function reload(): void {
    reset();
    projectForm.discardDraft();
  }

  return {
    projectForm,
    isSaving: isPending,
    hasConflict: hasErrorCode(error, 'conflict'),
    save,
    keepMine: () => submitChanges(true),
    reload,
    dismissConflict: reset,
  };
}
