import { z } from 'zod';

import { PROJECT_SORTS, type ProjectSort } from '@/domain/projects';

import { createAccountStore } from './createStore';

export const useProjectListStore = createAccountStore<{ sort: ProjectSort }>({
  name: 'project-list',
  schema: z.object({ sort: z.enum(PROJECT_SORTS) }),
  initialState: { sort: 'active' },
  merge: (_current, restored) => restored,
});

export function setProjectSort(sort: ProjectSort): void {
  useProjectListStore.setState({ sort });
}
