import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FactGrid } from '@/components/common/FactGrid';
import { ProgressBar } from '@/components/common/ProgressBar';
import { formatCalendarDate } from '@/domain/dates';
import { getProgressPercent, PROJECT_STATUS_LABELS, type Project } from '@/domain/projects';

export function ProjectFacts({ project }: { project: Project }): ReactElement {
  const { status, startedAt, completedAt, craftName } = project;
  const percent = getProgressPercent(project);
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="bodyStrong">{PROJECT_STATUS_LABELS[status]}</AppText>
        <AppText variant="figure">{`${percent}%`}</AppText>
      </View>
      <ProgressBar percent={percent} label="Progress" />
      <FactGrid
        facts={[
          { label: 'Started', value: startedAt && formatCalendarDate(startedAt) },
          { label: 'Completed', value: completedAt && formatCalendarDate(completedAt) },
          { label: 'Craft', value: craftName },
        ]}
      />
    </Card>
  );
}
