import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { useAccountScope } from '@/api/accountScope';
import { hasErrorCode } from '@/api/errors';
import { cacheSavedProject, createProject, updateProject } from '@/api/projects';
import { toCalendarDate } from '@/domain/dates';
import {
  createCastOnValues,
  getChanges,
  hasChanges,
  toFormValues,
  toProjectFields,
  type ProjectFormValues,
} from '@/domain/projectForm';
import type { Project } from '@/domain/projects';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import { useRemoveQueueEntry } from '@/hooks/library/useRemoveQueueEntry';
import type { RootNavigation, RootStackParamList } from '@/navigation/types';
import { useServices } from '@/services';
import { saveDraft } from '@/storage/projectDraftStore';

import { useProjectForm, type ProjectForm } from './useProjectForm';

export interface CastOn {
  projectForm: ProjectForm;
  isSaving: boolean;
  /** Ravelry neither confirmed nor shows the project. The next save sends it again. */
  isOutcomeUnknown: boolean;
  save: () => void;
}

export function useCastOn(params: RootStackParamList['CastOn']): CastOn {
  const navigation = useNavigation<RootNavigation>();
  const scope = useAccountScope();
  const { haptics } = useServices();
  const removeQueueEntry = useRemoveQueueEntry();
  const [savedValues] = useState(() => createCastOnValues(toCalendarDate(new Date()), params));
  const draftKey = `cast-on/${params?.patternId ?? params?.patternName ?? ''}`;
  const projectForm = useProjectForm({ draftKey, savedValues });
  const isResendRequested = useRef(false);
  const isCreated = useRef(false);

  async function sendProject(values: ProjectFormValues): Promise<Project> {
    const draft = projectForm.getDraft();
    const idempotencyKey = draft.idempotencyKey ?? randomUUID();
    saveDraft(draftKey, { ...draft, idempotencyKey });
    // The automatic retry must not resend.
    const resend = isResendRequested.current;
    isResendRequested.current = false;

    const project = await createProject(scope.api, toProjectFields(values), idempotencyKey, resend);
    // A repeated key returns the first attempt's project, which lacks the edits made since then.
    const firstValues = toFormValues(project);
    if (!draft.idempotencyKey || !hasChanges(firstValues, values)) return project;
    const changes = getChanges(firstValues, values);
    return updateProject(scope.api, project.id, { baseRevision: project.revision, changes });
  }

  const { submit, isPending, error } = useApiMutation({
    mutationFn: sendProject,
    onSuccess: (project) => {
      isCreated.current = true;
      cacheSavedProject(scope, project);
      const hasQueuedPattern = !params?.patternId || params.patternId === project.patternId;
      if (params?.queueEntryId && hasQueuedPattern) removeQueueEntry(params.queueEntryId);
      projectForm.finishEditing();
      haptics.play('success');
      if (!navigation.isFocused()) return;
      navigation.replace('ProjectDetail', {
        projectId: project.id,
        ownerUsername: project.ownerUsername,
      });
    },
    onError: (saveError) => {
      if (!hasErrorCode(saveError, 'outcome_unknown')) projectForm.showSaveError(saveError, save);
      return true;
    },
  });
  const isOutcomeUnknown = hasErrorCode(error, 'outcome_unknown');

  function submitValues(values: ProjectFormValues): void {
    if (isCreated.current) return;
    isResendRequested.current = isOutcomeUnknown;
    submit(values);
  }

  function save(): void {
    void projectForm.form.handleSubmit(submitValues)();
  }

  return { projectForm, isSaving: isPending, isOutcomeUnknown, save };
}
