import type { ReactElement } from 'react';

import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { getProjectName, type Project } from '@/domain/projects';

interface ProjectFavoriteButtonProps {
  project: Project;
  variant: 'plain' | 'round';
}

export function ProjectFavoriteButton({
  project,
  variant,
}: ProjectFavoriteButtonProps): ReactElement {
  return (
    <FavoriteButton
      kind="project"
      remoteId={project.id}
      title={getProjectName(project)}
      thumbUrl={project.thumbUrl}
      ownerUsername={project.ownerUsername}
      variant={variant}
    />
  );
}
