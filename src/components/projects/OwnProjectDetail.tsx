import { useNavigation } from '@react-navigation/native';
import SquarePenIcon from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomActionBar } from '@/components/common/BottomActionBar';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { StackHeader } from '@/components/common/StackHeader';
import { CountRowsButton } from '@/components/counters/CountRowsButton';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { PdfButton } from '@/components/library/PdfButton';
import { getProjectName, type Project } from '@/domain/projects';

import { ProjectFavoriteButton } from './ProjectFavoriteButton';
import { ProjectPhotoGrid } from './ProjectPhotoGrid';
import { ProjectSections } from './ProjectSections';

/** The header truncates a longer name, so the page repeats it in full. */
const MAX_HEADER_NAME_LENGTH = 20;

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
      footer={
        <BottomActionBar>
          <PdfButton patternId={project.patternId} projectId={project.id} />
          <CountRowsButton
            projectId={project.id}
            projectName={name}
            patternId={project.patternId}
          />
        </BottomActionBar>
      }
    >
      <ScreenScrollView refreshControl={refreshControl}>
        <ProjectPhotoGrid project={project} />
        {name.length > MAX_HEADER_NAME_LENGTH && (
          <AppText variant="heading" className="px-1">
            {name}
          </AppText>
        )}
        <ProjectSections project={project} />
      </ScreenScrollView>
    </Screen>
  );
}
