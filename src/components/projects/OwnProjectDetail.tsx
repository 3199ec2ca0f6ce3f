import { useNavigation } from '@react-navigation/native';
import SquarePenIcon from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

import { BottomActionBar } from '@/components/common/BottomActionBar';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { StackHeader } from '@/components/common/StackHeader';
import { CountRowsButton } from '@/components/counters/CountRowsButton';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { getProjectName, type Project } from '@/domain/projects';

import { ProjectFavoriteButton } from './ProjectFavoriteButton';
import { ProjectPhotoGrid } from './ProjectPhotoGrid';
import { ProjectSections } from './ProjectSections';

export interface ProjectDetailProps extends Pick<ScrollViewProps, 'refreshControl'> {
  project: Project;
}

export function OwnProjectDetail({ project, refreshControl }: ProjectDetailProps): ReactElement {
  const navigation = useNavigation();
  const name = getProjectName(project);
  return (
    <Screen
      header={
        <StackHeader
          title={name}
          banner={<ConnectionBanner />}
          actions={
            <>
              <ProjectFavoriteButton project={project} variant="plain" />
              <IconButton
                icon={SquarePenIcon}
                label="Edit project"
                onPress={() => navigation.navigate('EditProject', { projectId: project.id })}
              />
            </>
          }
        />
      }
 footer={<BottomActionBar><CountRowsButton projectId={project.id} projectName={name} patternId={project.patternId} /></BottomActionBar>}
   >
      <ScreenScrollView refreshControl={refreshControl}>
        <ProjectPhotoGrid project={project} />
        <ProjectSections project={project} />
      </ScreenScrollView>
    </Screen>
  );
}
