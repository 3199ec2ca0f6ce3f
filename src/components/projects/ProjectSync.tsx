import { useProjectSync } from '@/hooks/projects/useProjectSync';

export function ProjectSync(): null {
  useProjectSync();
  return null;
}
