import { type ReactElement, useDeferredValue } from 'react';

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
  const { patternId, summary } = route.params;
  const { query, summaryQuery, photos, openPhoto, refreshPattern } = usePatternDetail(
    patternId,
    summary,
  );
  const refreshControl = usePullToRefresh(refreshPattern);
  const detail = query.data;
  // The first frame has only the photo, heading and facts; the rest renders in the background.
  const isPastFirstFrame = useDeferredValue(true, false);

  return (
    <DataDetail query={summaryQuery} screenTitle="Pattern">
      {(pattern) => (
        <PhotoDetailLayout
          title={pattern.name}
          photos={photos}
          onPhotoPress={openPhoto}
          renderActions={(variant) =>
            isPastFirstFrame && (
              <PatternHeaderActions
                pattern={pattern}
                ravelryUrl={detail?.ravelryUrl}
                variant={variant}
              />
            )
          }
          banner={<ConnectionBanner />}
          footer={
            isPastFirstFrame && (
              <PatternActionBar pattern={pattern} hasDownload={detail?.hasDownload ?? false} />
            )
          }
          refreshControl={refreshControl}
        >
          <PatternHeading pattern={pattern} />
          <PatternFacts pattern={pattern} detail={detail} />
          {isPastFirstFrame && <PatternSections pattern={pattern} query={query} />}
        </PhotoDetailLayout>
      )}
    </DataDetail>
  );
}
