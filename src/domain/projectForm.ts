import { z } from 'zod';

import type { Schemas } from '@/api/client';

import { parseWholeNumber } from './parseWholeNumber';
import { PROJECT_STATUSES, type Project, type ProjectStatus } from './projects';
import { countCharacters } from './text';

// The server's internal/projects/changes.go has the same rules.
export const MAX_NAME_LENGTH = 100;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_PROGRESS = 100;

/** An absent date is "", and an absent pattern has the id 0. */
export const projectFormValuesSchema = z.object({
  name: z.string(),
  craft: z.enum(['knitting', 'crochet', 'other']),
  status: z.enum(PROJECT_STATUSES),
  progress: z.string(),
  patternId: z.int(),
  patternName: z.string(),
  startedAt: z.string(),
  completedAt: z.string(),
  notes: z.string(),
});

export type ProjectFormValues = z.infer<typeof projectFormValuesSchema>;
export type ProjectChanges = Schemas['ProjectChanges'];
type ProjectFields = Required<ProjectChanges>;

export type LinkedPattern = Pick<ProjectFormValues, 'patternId' | 'patternName' | 'craft'>;

function suggestName(patternName: string): string {
  return Array.from(patternName).slice(0, MAX_NAME_LENGTH).join('');
}

/** Returns the values that go with linking `pattern`. A new project takes its craft and a name. */
export function getPatternValues(
  { patternId, patternName, craft }: LinkedPattern,
  values: ProjectFormValues,
  isNew: boolean,
): Partial<ProjectFormValues> {
  if (!isNew) return { patternId, patternName };
  const hasOwnName = values.name.trim() !== '' && values.name !== suggestName(values.patternName);
  const name = hasOwnName ? values.name : suggestName(patternName);
  return { patternId, patternName, craft, name };
}

export function createCastOnValues(
  today: string,
  { patternId, patternName, craft, notes }: Partial<LinkedPattern> & { notes?: string } = {},
): ProjectFormValues {
  return {
    name: suggestName(patternName ?? ''),
    craft: craft ?? 'knitting',
    status: 'in_progress',
    progress: '0',
    patternId: patternId ?? 0,
    patternName: patternId ? (patternName ?? '') : '',
    startedAt: today,
    completedAt: '',
    notes: notes ?? '',
  };
}

export function toFormValues(project: Project): ProjectFormValues {
  const { name, craft, status, notes } = project;
  return {
    name,
    craft,
    status,
    notes,
    progress: String(project.progress),
    patternId: project.patternId ?? 0,
    patternName: project.patternName ?? '',
    startedAt: project.startedAt ?? '',
    completedAt: project.completedAt ?? '',
  };
}

/** Returns NaN unless `text` is a whole number. Empty text is 0, and a percent sign is allowed. */
export function parseProgress(text: string): number {
  const digits = text.replace(/[%％]/, '').trim();
  return digits === '' ? 0 : (parseWholeNumber(digits) ?? NaN);
}

export function toProjectFields(values: ProjectFormValues): ProjectFields {
  const { craft, status, patternId, startedAt, completedAt } = values;
  return {
    craft,
    status,
    patternId,
    startedAt,
    completedAt,
    name: values.name.trim(),
    progress: parseProgress(values.progress),
    notes: values.notes.replaceAll('\r\n', '\n'),
  };
}

export function getChanges(base: ProjectFormValues, values: ProjectFormValues): ProjectChanges {
  const baseFields: Record<string, unknown> = toProjectFields(base);
  return Object.fromEntries(
    Object.entries(toProjectFields(values)).filter(([name, value]) => value !== baseFields[name]),
  );
}

export function hasChanges(base: ProjectFormValues, values: ProjectFormValues): boolean {
  return Object.keys(getChanges(base, values)).length > 0;
}

/** Returns the values that go with choosing `status`. Undoing "finished" restores them. */
export function getStatusValues(
  status: ProjectStatus,
  base: ProjectFormValues,
  values: ProjectFormValues,
  today: string,
): Pick<ProjectFormValues, 'status' | 'progress' | 'completedAt'> {
  if (status === 'finished') {
    return { status, progress: String(MAX_PROGRESS), completedAt: values.completedAt || today };
  }
  const isUndo = values.status === 'finished' && base.status !== 'finished';
  const { progress, completedAt } = isUndo ? base : values;
  return { status, progress, completedAt };
}

/** Compares at the lower precision, since a date from the website can be `YYYY-MM`. */
function isDateBefore(first: string, second: string): boolean {
  const length = Math.min(first.length, second.length);
  return first.slice(0, length) < second.slice(0, length);
}

/**
 * Returns the form's validation schema. With `base`, a rule applies only to changed fields: the
 * website has looser rules, and a value written there must not block an edit of another field.
 */
export function createProjectFormSchema(
  base: ProjectFormValues | null,
): typeof projectFormValuesSchema {
  return projectFormValuesSchema.superRefine((values, context) => {
    const fields = toProjectFields(values);
    const changes = base ? getChanges(base, values) : fields;
    const reportIf = (isInvalid: boolean, name: keyof ProjectFields, message: string): void => {
      if (isInvalid) context.addIssue({ code: 'custom', path: [name], message });
    };
    const hasDateChange = 'startedAt' in changes || 'completedAt' in changes;

    reportIf(changes.name === '', 'name', 'Give your project a name.');
    reportIf(
      countCharacters(changes.name ?? '') > MAX_NAME_LENGTH,
      'name',
      'Use 100 characters or fewer.',
    );
    reportIf(!(fields.progress <= MAX_PROGRESS), 'progress', 'Enter a whole number from 0 to 100.');
    reportIf(
      countCharacters(changes.notes ?? '') > MAX_NOTES_LENGTH,
      'notes',
      'Use 10,000 characters or fewer.',
    );
    reportIf(
      hasDateChange && isDateBefore(fields.completedAt, fields.startedAt),
      'completedAt',
      'The finish date can’t be before the start date.',
    );
  });
}
