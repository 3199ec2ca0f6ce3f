import { getActiveCounter } from '@/domain/counters/model';
import { useCounterStore } from '@/storage/counterStore';

/** Returns the row of the project's active counter, or null while it is 0. */
export function useCurrentRow(projectId: number): number | null {
  const row = useCounterStore(({ projects }) => getActiveCounter(projects[projectId]).count.row);
  return row === 0 ? null : row;
}
