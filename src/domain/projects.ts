import type { Schemas } from '@/api/client';

import { formatCalendarDate } from './dates';
import { createTextMatcher } from './textSearch';

export type ProjectSummary = Schemas['ProjectSummary'];
export type Project = Schemas['Project'];
export type ProjectStatus = Schemas['ProjectStatus'];

/** In the order of the default sort. */
export const PROJECT_STATUSES = ['in_progress', 'hibernating', 'finished', 'frogged'] as const;

export const PROJECT_STATUS_LABELS: Record<ProjectStatus, string> = {
  in_progress: 'In progress',
  finished: 'Finished',
  hibernating: 'Hibernating',
  frogged: 'Frogged',
};

export const PROJECT_STATUS_OPTIONS = (
  ['in_progress', 'finished', 'hibernating', 'frogged'] as const
).map((value) => ({ value, label: PROJECT_STATUS_LABELS[value] }));

export const PROJECT_SORTS = ['active', 'updated', 'started', 'progress', 'name'] as const;
export type ProjectSort = (typeof PROJECT_SORTS)[number];

export interface ProjectListOptions {
  searchText: string;
  status: ProjectStatus | null;
  sort: ProjectSort;
}

type Comparator = (first: ProjectSummary, second: ProjectSummary) => number;

const nameCollator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

export function getProjectName({ name, patternName }: Partial<ProjectSummary>): string {
  return name || patternName || 'Untitled project';
}

/** A finished project is complete, whatever progress was recorded for it. */
export function getProgressPercent({ status, progress }: ProjectSummary): number {
  return status === 'finished' ? 100 : progress;
}

/** Returns, for example, "Finished · Dec 18" or "In progress · row 42". */
export function describeProjectStatus(project: ProjectSummary, currentRow?: number | null): string {
  const label = PROJECT_STATUS_LABELS[project.status];
  if (project.status === 'finished' && project.completedAt) {
    return `${label} · ${formatCalendarDate(project.completedAt)}`;
  }
  return project.status === 'in_progress' && currentRow ? `${label} · row ${currentRow}` : label;
}

function compareDescending(first = '', second = ''): number {
  return Number(second > first) - Number(second < first);
}

const compareByUpdate: Comparator = (first, second) =>
  compareDescending(first.updatedAt, second.updatedAt);

const COMPARATORS: Record<ProjectSort, Comparator> = {
  active: (first, second) =>
    PROJECT_STATUSES.indexOf(first.status) - PROJECT_STATUSES.indexOf(second.status),
  updated: compareByUpdate,
  started: (first, second) => compareDescending(first.startedAt, second.startedAt),
  progress: (first, second) => getProgressPercent(second) - getProgressPercent(first),
  name: (first, second) => nameCollator.compare(getProjectName(first), getProjectName(second)),
};

export function selectProjects(
  projects: readonly ProjectSummary[],
  { searchText, status, sort }: ProjectListOptions,
): ProjectSummary[] {
  const matchesSearch = createTextMatcher(searchText);
  return projects
    .filter((project) => status === null || project.status === status)
    .filter((project) => matchesSearch(`${project.name} ${project.patternName ?? ''}`))
    .sort((first, second) => COMPARATORS[sort](first, second) || compareByUpdate(first, second));
}
