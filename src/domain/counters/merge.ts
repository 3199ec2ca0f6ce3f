import { pushCount } from './counting';
import { upsertById, type Counter, type CounterState, type ProjectCounters } from './model';

function appendMissing<Item extends { id: string }>(items: Item[], candidates: Item[]): Item[] {
  const ids = new Set(items.map(({ id }) => id));
  return [...items, ...candidates.filter(({ id }) => !ids.has(id))];
}

/** The more recently updated count wins. A count that the backup replaces is one undo away. */
function mergeCounter(current: Counter, restored: Counter): Counter {
  const isRestoredNewer = restored.countUpdatedAt > current.countUpdatedAt;
  return {
    ...(isRestoredNewer ? pushCount(current, restored.count, restored.countUpdatedAt) : current),
    repeats: appendMissing(current.repeats, restored.repeats),
    reminders: appendMissing(current.reminders, restored.reminders),
  };
}

function mergeProject(current: ProjectCounters, restored: ProjectCounters): ProjectCounters {
  let { counters } = current;
  for (const restoredCounter of restored.counters) {
    const existing = counters.find(({ id }) => id === restoredCounter.id);
    const merged = existing ? mergeCounter(existing, restoredCounter) : restoredCounter;
    counters = upsertById(counters, merged);
  }
  return { ...current, counters };
}

/** Adds what `current` lacks and removes nothing. */
export function mergeCounterStates(current: CounterState, restored: CounterState): CounterState {
  const projects = { ...current.projects };
  for (const [projectId, restoredProject] of Object.entries(restored.projects)) {
    const existing = current.projects[projectId];
    projects[projectId] = existing ? mergeProject(existing, restoredProject) : restoredProject;
  }
  return { projects };
}
