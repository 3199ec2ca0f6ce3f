import { randomUUID } from 'expo-crypto';

import { summarizeCount } from '@/domain/backupFile';
import { mergeCounterStates } from '@/domain/counters/merge';
import {
  counterStateSchema,
  DEFAULT_COUNTER,
  getActiveCounter,
  removeById,
  upsertById,
  type Counter,
  type CounterState,
} from '@/domain/counters/model';

import { createAccountStore } from './createStore';

export const useCounterStore = createAccountStore<CounterState>({
  name: 'counters',
  schema: counterStateSchema,
  initialState: { projects: {} },
  merge: mergeCounterStates,
  summarize: ({ projects }) =>
    summarizeCount(
      Object.values(projects).flatMap(({ counters }) => counters).length,
      'row counter',
    ),
});

export function useActiveCounter(projectId: number): Counter {
  return useCounterStore(({ projects }) => getActiveCounter(projects[projectId]));
}

/** Stores `counter` and makes it the project's active counter. */
export function activateCounter(projectId: number, counter: Counter): void {
  const project = useCounterStore.getState().projects[projectId];
  useCounterStore.setEntry('projects', String(projectId), {
    activeCounterId: counter.id,
    counters: upsertById(project?.counters ?? [], counter),
  });
}

export function addCounter(projectId: number, fields: Pick<Counter, 'name' | 'targetRow'>): void {
  activateCounter(projectId, { ...DEFAULT_COUNTER, ...fields, id: randomUUID() });
}

/** Returns the stored result, or null if `update` returned its argument. */
export function updateActiveCounter(
  projectId: number,
  update: (counter: Counter) => Counter,
): Counter | null {
  const active = getActiveCounter(useCounterStore.getState().projects[projectId]);
  const counter = active === DEFAULT_COUNTER ? { ...active, id: randomUUID() } : active;
  const updated = update(counter);
  if (updated === counter) return null;
  activateCounter(projectId, updated);
  return updated;
}

/** Deletes the counter together with its repeats and reminders. */
export function deleteCounter(projectId: number, counterId: string): void {
  const projects = { ...useCounterStore.getState().projects };
  const counters = removeById(projects[projectId]?.counters ?? [], counterId);
  const lastCounter = counters.at(-1);
  if (lastCounter) projects[projectId] = { activeCounterId: lastCounter.id, counters };
  else delete projects[projectId];
  useCounterStore.setState({ projects });
}
