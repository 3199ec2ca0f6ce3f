import { useNavigation } from '@react-navigation/native';
import PartyPopperIcon from 'lucide-react-native/icons/party-popper';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount } from '@/api/accountScope';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Photo } from '@/components/common/Photo';
import {
  describeProjectStatus,
  getProgressPercent,
  getProjectName,
  type ProjectSummary,
} from '@/domain/projects';
import { useCurrentRow } from '@/hooks/counters/useCurrentRow';
import { MAX_BAR_FONT_SCALE, useHasLargeText } from '@/styles/layout';

export const ProjectCard = memo(function ProjectCard({
  project,
}: {
  project: ProjectSummary;
}): ReactElement {
  const navigation = useNavigation();
  const { username } = useAccount();
  const hasLargeText = useHasLargeText();
  const name = getProjectName(project);
  const statusText = describeProjectStatus(project, useCurrentRow(project.id));
  const percent = getProgressPercent(project);
  const hasPercent = project.status === 'in_progress' || project.status === 'hibernating';
  return (
    <Card
      aria-label={[name, statusText, ...(hasPercent ? [`${percent}%`] : [])].join(', ')}
      progressPercent={project.status === 'frogged' ? undefined : percent}
      onPress={() =>
        navigation.navigate('ProjectDetail', { projectId: project.id, ownerUsername: username })
      }
      className="flex-row items-center gap-3.5 p-2 pr-4"
    >
      <Photo uri={project.thumbUrl} className="h-20 w-20" />
      <View className={hasLargeText ? 'flex-1' : 'flex-1 flex-row items-center gap-3.5'}>
        <View className={hasLargeText ? undefined : 'flex-1'}>
          <AppText variant="caption">{statusText}</AppText>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
        </View>
        {hasPercent && (
          <AppText variant="figure" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {`${percent}%`}
          </AppText>
        )}
      </View>
      {project.status === 'finished' && <Icon icon={PartyPopperIcon} size={26} color="accent" />}
    </Card>
  );
});
