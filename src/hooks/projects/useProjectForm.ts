import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { hasErrorCode } from '@/api/errors';
import { showErrorToast } from '@/components/data/showErrorToast';
import { createProjectFormSchema, hasChanges, type ProjectFormValues } from '@/domain/projectForm';
import { useDiscardGuard, type DiscardGuard } from '@/hooks/common/useDiscardGuard';
import {
  deleteDraft,
  findDraft,
  saveDraft,
  useProjectDraftStore,
  type ProjectDraft,
} from '@/storage/projectDraftStore';

interface ProjectFormOptions {
  draftKey: string;
  savedValues: ProjectFormValues;
  /** Omitted for a new project. */
  savedRevision?: string;
}

export interface ProjectForm {
  form: UseFormReturn<ProjectFormValues>;
  guard: DiscardGuard;
  isNew: boolean;
  isDraftRestored: boolean;
  setValues: (values: Partial<ProjectFormValues>) => void;
  /** Returns the stored draft, or the current values as a new one. */
  getDraft: () => ProjectDraft;
  /** Shows a toast whose Retry calls `save`, and so sends what the form holds by then. */
  showSaveError: (error: Error, save: () => void) => void;
  /** Deletes the draft and shows the saved values. */
  discardDraft: () => void;
  /** Deletes the draft and allows the screen to close. */
  finishEditing: () => void;
}

/** A project form that stores every edit as a draft, and follows the saved values until the first. */
export function useProjectForm({
  draftKey,
  savedValues,
  savedRevision = '',
}: ProjectFormOptions): ProjectForm {
  const navigation = useNavigation();
  const [isDraftRestored, setIsDraftRestored] = useState(() => findDraft(draftKey) !== undefined);
  const isNew = savedRevision === '';
  const draftBase = useProjectDraftStore(({ drafts }) => drafts[draftKey]?.baseValues);
  const form = useForm<ProjectFormValues>({
    defaultValues: findDraft(draftKey)?.values ?? savedValues,
    resolver: zodResolver(createProjectFormSchema(isNew ? null : (draftBase ?? savedValues))),
  });
  // react-hook-form updates only the `formState` fields that a render has read.
  const { isSubmitted } = form.formState;
  // The toast's Retry works only while this form is open.
  const hideSaveError = useRef<(() => void) | null>(null);
  useEffect(() => () => hideSaveError.current?.(), []);
  const guard = useDiscardGuard(draftBase !== undefined, () => deleteDraft(draftKey));

  function getDraft(): ProjectDraft {
    const newDraft = { baseValues: savedValues, baseRevision: savedRevision };
    return { ...newDraft, ...findDraft(draftKey), values: { ...form.getValues() } };
  }

  const storeDraft = useEffectEvent(() => {
    const draft = getDraft();
    const isNeeded = draft.idempotencyKey || hasChanges(draft.baseValues, draft.values);
    if (isNeeded) saveDraft(draftKey, draft);
    else deleteDraft(draftKey);
  });
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ name }) => name && storeDraft() }),
    [form],
  );

  const isFinished = useRef(false);
  const showSavedValues = useEffectEvent(() => {
    if (isFinished.current || findDraft(draftKey)) return;
    if (hasChanges(savedValues, form.getValues())) form.reset(savedValues);
  });
  const hasDraft = draftBase !== undefined;
  useEffect(() => showSavedValues(), [savedRevision, hasDraft]);

  function setValues(values: Partial<ProjectFormValues>): void {
    Object.entries(values).forEach(([name, value]) =>
      form.setValue(name as keyof ProjectFormValues, value),
    );
    // A date has no input to focus on Save, so its error appears as soon as it is chosen.
    void form.trigger(isSubmitted ? undefined : 'completedAt');
  }

  function showSaveError(error: Error, save: () => void): void {
    if (hasErrorCode(error, 'session_expired')) return;
    hideSaveError.current = showErrorToast(error, () => navigation.isFocused() && save());
  }

  function discardDraft(): void {
    deleteDraft(draftKey);
    setIsDraftRestored(false);
  }

  function finishEditing(): void {
    isFinished.current = true;
    guard.allowLeaving();
    deleteDraft(draftKey);
  }

  return {
    form,
    guard,
    isNew,
    isDraftRestored,
    setValues,
    getDraft,
    showSaveError,
    discardDraft,
    finishEditing,
  };
}
