import type { ReactElement } from 'react';

import { AfterFirstFrame } from '@/components/common/AfterFirstFrame';
import { PhotoDetailLayout } from '@/components/common/PhotoDetailLayout';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { DataDetail } from '@/components/data/DataDetail';
import { PatternActionBar } from '@/components/patterns/PatternActionBar';
import { PatternFacts } from '@/components/patterns/PatternFacts';
import { PatternHeaderActions } from '@/components/patterns/PatternHeaderActions';
import { PatternHeading } from '@/components/patterns/PatternHeading';
import { PatternSections } from '@/components/patterns/PatternSections';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { usePatternDetail } from '@/hooks/patterns/usePatternDetail';
import type { RootScreenProps } from '@/navigation/types';

export function PatternDetailScreen({ route }: RootScreenProps<'PatternDetail'>): ReactElement {
  const { patternId, summary, preview } = route.params;
  const { query, summaryQuery, photos, openPhoto, refreshPattern } = usePatternDetail(
    patternId,
    summary,
  );
  const refreshControl = usePullToRefresh(refreshPattern);
  const detail = query.data;

  return (
    <DataDetail query={summaryQuery} screenTitle="Pattern" preview={preview}>
      {(pattern) => (
        <PhotoDetailLayout
          title={pattern.name}
          photos={photos}
          onPhotoPress={openPhoto}
          renderActions={(variant) => (
            <AfterFirstFrame>
              <PatternHeaderActions
                pattern={pattern}
                ravelryUrl={detail?.ravelryUrl}
                variant={variant}
              />
            </AfterFirstFrame>
          )}
          banner={<ConnectionBanner />}
          footer={
            <AfterFirstFrame>
              <PatternActionBar pattern={pattern} hasDownload={detail?.hasDownload ?? false} />
            </AfterFirstFrame>
          }
          refreshControl={refreshControl}
        >
          <PatternHeading pattern={pattern} />
          <PatternFacts pattern={pattern} detail={detail} />
          <AfterFirstFrame>
            <PatternSections pattern={pattern} query={query} />
          </AfterFirstFrame>
        </PhotoDetailLayout>
      )}
    </DataDetail>
  );
}
