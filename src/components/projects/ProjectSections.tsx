import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { MarkdownView } from '@/components/common/markdown/MarkdownView';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ViewOnRavelryButton } from '@/components/links/ViewOnRavelryButton';
import type { Project } from '@/domain/projects';
import { useOpenLink } from '@/hooks/links/useOpenLink';
import type { RootNavigation } from '@/navigation/types';

import { LinkedPatternCard } from './LinkedPatternCard';
import { ProjectFacts } from './ProjectFacts';

/** The progress, pattern and notes of any member's project. */
export function ProjectSections({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const openLink = useOpenLink();
  const { patternId, patternName } = project;
  const hasNotes = project.notes.trim() !== '';
  return (
    <>
      <ProjectFacts project={project} />
      {patternId !== undefined && (
        <LinkedPatternCard
          patternId={patternId}
          patternName={patternName}
          onPress={() => navigation.push('PatternDetail', { patternId })}
        />
      )}
      {(hasNotes || project.isOwn) && <SectionTitle title="Notes" />}
      {hasNotes && (
        <Card>
          <MarkdownView source={project.notes} onLinkPress={openLink} onImagePress={openLink} />
        </Card>
      )}
      {!hasNotes && project.isOwn && (
        <Card
          aria-label="Add notes"
          onPress={() => navigation.navigate('EditProject', { projectId: project.id })}
        >
          <AppText variant="secondary">
            Add notes on your needles, gauge and changes to the pattern.
          </AppText>
        </Card>
      )}
      <ViewOnRavelryButton url={project.webUrl} />
    </>
  );
}
