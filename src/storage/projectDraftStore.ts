import { z } from 'zod';

import { summarizeCount } from '@/domain/backupFile';
import { projectFormValuesSchema } from '@/domain/projectForm';

import { createAccountStore } from './createStore';

const draftSchema = z.object({
  values: projectFormValuesSchema,
  /** The values before the first edit, and their revision on the server. */
  baseValues: projectFormValuesSchema,
  baseRevision: z.string(),
  /** Set before a new project is first sent, so that every later attempt repeats it. */
  idempotencyKey: z.string().optional(),
});

export type ProjectDraft = z.infer<typeof draftSchema>;

type Drafts = Record<string, ProjectDraft>;

/** The project may have been created since the backup, and a repeated key would overwrite it. */
function removeIdempotencyKeys(drafts: Drafts): Drafts {
  return Object.fromEntries(
    Object.entries(drafts).map(([draftKey, { idempotencyKey, ...draft }]) => [draftKey, draft]),
  );
}

/** Unsaved Cast on and Edit forms, by a key that names the form. */
export const useProjectDraftStore = createAccountStore<{ drafts: Drafts }>({
  name: 'project-drafts',
  schema: z.object({ drafts: z.record(z.string(), draftSchema) }),
  initialState: { drafts: {} },
  merge: (current, restored) => ({
    drafts: { ...removeIdempotencyKeys(restored.drafts), ...current.drafts },
  }),
  summarize: ({ drafts }) => summarizeCount(Object.keys(drafts).length, 'project draft'),
});

export function findDraft(draftKey: string): ProjectDraft | undefined {
  return useProjectDraftStore.getState().drafts[draftKey];
}

export function saveDraft(draftKey: string, draft: ProjectDraft): void {
  useProjectDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: draft } }));
}

export function deleteDraft(draftKey: string): void {
  useProjectDraftStore.setState(({ drafts }) => ({
    drafts: Object.fromEntries(Object.entries(drafts).filter(([key]) => key !== draftKey)),
  }));
}
