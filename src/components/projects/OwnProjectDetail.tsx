import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import SquarePenIcon from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AfterFirstFrame } from '@/components/common/AfterFirstFrame';
import { AppText } from '@/components/common/AppText';
import { BottomActionBar } from '@/components/common/BottomActionBar';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { StackHeader } from '@/components/common/StackHeader';
import { CountRowsButton } from '@/components/counters/CountRowsButton';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { DataDetail } from '@/components/data/DataDetail';
import { PdfButton } from '@/components/library/PdfButton';
import { getProjectName, type Project, type ProjectSummary } from '@/domain/projects';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { MAX_BAR_FONT_SCALE, useContentWidth } from '@/styles/layout';

import { ProjectFavoriteButton } from './ProjectFavoriteButton';
import { ProjectPhotoGrid } from './ProjectPhotoGrid';
import { ProjectSections } from './ProjectSections';

/** The width of the header's three buttons and its margins, in points. */
const HEADER_CONTROLS_WIDTH = 164;
const TITLE_CHARACTER_WIDTH = 10;

interface OwnProjectDetailProps {
  /** Enough for the title, the counter and the PDF, which work offline without the details. */
  summary: ProjectSummary;
  query: UseQueryResult<Project>;
}

export function OwnProjectDetail({ summary, query }: OwnProjectDetailProps): ReactElement {
  const navigation = useNavigation();
  const refreshControl = usePullToRefresh(query.refetch);
  const { id: projectId, patternId } = summary;
  const name = getProjectName(summary);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE);
  const titleWidth = useContentWidth() - HEADER_CONTROLS_WIDTH;
  // The page repeats a name that the header may truncate.
  const isLongName = name.length * TITLE_CHARACTER_WIDTH * fontScale > titleWidth;
  const headerActions = query.data && (
    <>
      <ProjectFavoriteButton project={query.data} variant="plain" />
      <IconButton
        icon={SquarePenIcon}
        label="Edit project"
        onPress={() => navigation.navigate('EditProject', { projectId })}
      />
    </>
  );
  return (
    <Screen
      header={<StackHeader title={name} banner={<ConnectionBanner />} actions={headerActions} />}
      footer={
        <BottomActionBar>
          <PdfButton patternId={patternId} projectId={projectId} className="grow" />
          <CountRowsButton projectId={projectId} projectName={name} patternId={patternId} />
        </BottomActionBar>
      }
    >
      <DataDetail query={query}>
        {(project) => (
          <ScreenScrollView refreshControl={refreshControl}>
            <ProjectPhotoGrid project={project} />
            {isLongName && (
              <AppText variant="heading" className="px-1">
                {name}
              </AppText>
            )}
            <AfterFirstFrame>
              <ProjectSections project={project} />
            </AfterFirstFrame>
          </ScreenScrollView>
        )}
      </DataDetail>
    </Screen>
  );
}
