import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge, type BadgeTone } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { formatSchedule, formatScheduleRows } from '@/domain/counters/labels';
import type { Reminder } from '@/domain/counters/model';
import { findOccurrence } from '@/domain/counters/reminders';

interface ReminderCardProps {
  reminder: Reminder;
  currentRow: number;
  onPress: () => void;
}

function getStatusBadge(
  reminder: Reminder,
  currentRow: number,
): { label: string; tone: BadgeTone } {
  const occurrence = findOccurrence(reminder, currentRow);
  if (!occurrence) return { label: 'Done', tone: 'success' };
  if (occurrence.row === currentRow) return { label: 'This row', tone: 'primary' };
  return { label: `Next: row ${occurrence.row}`, tone: 'neutral' };
}

export function ReminderCard({ reminder, currentRow, onPress }: ReminderCardProps): ReactElement {
  const badge = getStatusBadge(reminder, currentRow);
  const schedule = formatSchedule(reminder);
  return (
    <Card
      aria-label={`${reminder.text}. ${schedule}. ${badge.label}`}
      onPress={onPress}
      className="gap-1"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText variant="heading" className="shrink">
          {reminder.text}
        </AppText>
        <Badge {...badge} className="self-center" />
      </View>
      <AppText variant="secondary" color="text">
        {schedule}
      </AppText>
      {reminder.occurrenceCount !== 1 && (
        <AppText variant="caption">{formatScheduleRows(reminder)}</AppText>
      )}
    </Card>
  );
}
