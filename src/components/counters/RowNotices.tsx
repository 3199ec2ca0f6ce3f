import type { LucideIcon } from 'lucide-react-native';
import BellIcon from 'lucide-react-native/icons/bell';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import PartyPopperIcon from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { formatOccurrenceNumber, formatUpcomingOccurrence } from '@/domain/counters/labels';
import type { Counter } from '@/domain/counters/model';
import { findUpcomingOccurrence, listDueOccurrences } from '@/domain/counters/reminders';
import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

const MAX_VISIBLE_REMINDERS = 3;

interface NoticeLineProps {
  icon: LucideIcon;
  text: string;
  detail?: string | null;
}

function NoticeLine({ icon, text, detail }: NoticeLineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon icon={icon} size={22} color="on-primary" />
      <AppText
        variant="bodyStrong"
        color="on-primary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="shrink"
      >
        {detail ? `${text} (${detail})` : text}
      </AppText>
    </View>
  );
}

/** The reminders of the current row, else the next one. Touches pass through to the tap zones. */
export function RowNotices({ counter }: { counter: Counter }): ReactElement {
  const due = listDueOccurrences(counter);
  const hiddenCount = due.length - MAX_VISIBLE_REMINDERS;
  const isTargetRow = counter.count.row === counter.targetRow;
  const hasNotice = due.length > 0 || isTargetRow;
  const upcoming = hasNotice ? null : findUpcomingOccurrence(counter);

  return (
    <View pointerEvents="none" className="min-h-[76px] items-center justify-center px-4 pt-3">
      {hasNotice && (
        <View className="max-w-full gap-2 rounded-card bg-primary px-4 py-3">
          {due.slice(0, MAX_VISIBLE_REMINDERS).map((occurrence) => (
            <NoticeLine
              key={occurrence.reminder.id}
              icon={BellRingIcon}
              text={occurrence.reminder.text}
              detail={formatOccurrenceNumber(occurrence)}
            />
          ))}
          {hiddenCount > 0 && (
            <NoticeLine icon={BellIcon} text={`${hiddenCount} more in Reminders`} />
          )}
          {isTargetRow && <NoticeLine icon={PartyPopperIcon} text="Target reached" />}
        </View>
      )}
      {upcoming && (
        <View className="max-w-full flex-row items-center gap-2 rounded-card border border-border bg-surface px-3.5 py-2">
          <Icon icon={BellIcon} size={16} color="text-muted" />
          <AppText
            variant="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="shrink"
          >
            {formatUpcomingOccurrence(upcoming, counter.count.row)}
          </AppText>
        </View>
      )}
    </View>
  );
}
