import CheckIcon from 'lucide-react-native/icons/check';
import HeartIcon from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { DataList } from '@/components/data/DataList';
import type { ImportIssue, ImportReport } from '@/domain/favorites/ravelryImport';

function getIssueKey(issue: ImportIssue): string {
  return issue.key;
}

function renderIssue({ title, messages }: ImportIssue): ReactElement {
  return (
    <Card className="gap-1">
      <AppText variant="bodyStrong">{title}</AppText>
      {messages.map((message) => (
        <AppText key={message} variant="secondary">
          {message}
        </AppText>
      ))}
    </Card>
  );
}

function ReportSummary({ report }: { report: ImportReport }): ReactElement {
  const rows = [
    { title: 'Favorites added', count: report.addedCount },
    { title: 'Bundles added', count: report.addedBundleCount },
    { title: 'Already on this phone', count: report.existingCount },
    { title: 'Removed by you', subtitle: 'Not added again', count: report.removedCount },
    {
      title: 'Other kinds left out',
      subtitle: 'Such as designers and shops',
      count: report.unsupportedCount,
    },
    { title: 'Unavailable on Ravelry', count: report.unavailableCount },
  ].filter(({ count }) => count > 0);

  if (rows.length === 0) {
    return (
      <EmptyState
        icon={HeartIcon}
        title="Nothing to import"
        message="You have no favorites on Ravelry."
      />
    );
  }
  const hasAdditions = report.addedCount + report.addedBundleCount > 0;
  return (
    <View className="gap-3">
      <EmptyState
        icon={CheckIcon}
        title={hasAdditions ? 'Import complete' : 'You’re up to date'}
        className="grow-0 py-4"
      />
      <Card className="py-1">
        {rows.map(({ count, ...row }) => (
          <ListRow key={row.title} value={count.toLocaleString('en-US')} {...row} />
        ))}
      </Card>
      {report.issues.length > 0 && (
        <View className="gap-1">
          <SectionTitle title="Changed to fit" />
          <AppText variant="caption" className="px-1">
            These are still complete on Ravelry.
          </AppText>
        </View>
      )}
    </View>
  );
}

export function ImportReportView({ report }: { report: ImportReport }): ReactElement {
  return (
    <DataList
      items={report.issues}
      getKey={getIssueKey}
      renderItem={renderIssue}
      header={<ReportSummary report={report} />}
      emptyState={<View className="h-4" />}
    />
  );
}
