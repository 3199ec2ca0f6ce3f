import Share2Icon from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { PhotoDetailLayout } from '@/components/common/PhotoDetailLayout';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { DataDetail } from '@/components/data/DataDetail';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { QueueButton } from '@/components/library/QueueButton';
import { PatternActionBar } from '@/components/patterns/PatternActionBar';
import { PatternFacts } from '@/components/patterns/PatternFacts';
import { PatternHeading } from '@/components/patterns/PatternHeading';
import { PatternSections } from '@/components/patterns/PatternSections';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { usePatternDetail } from '@/hooks/patterns/usePatternDetail';
import type { RootScreenProps } from '@/navigation/types';

export function PatternDetailScreen({ route }: RootScreenProps<'PatternDetail'>): ReactElement {
  const { patternId, summary } = route.params;
  const { query, summaryQuery, photos, openPhoto, sharePattern, refreshPattern } = usePatternDetail(
    patternId,
    summary,
  );
  const refreshControl = usePullToRefresh(refreshPattern);
  const detail = query.data;

  return (
    <DataDetail query={summaryQuery} screenTitle="Pattern">
      {(pattern) => (
        <PhotoDetailLayout
          title={pattern.name}
          photos={photos}
          onPhotoPress={openPhoto}
          renderActions={(variant) => (
            <>
              {detail && (
                <IconButton
                  icon={Share2Icon}
                  iconSize={22}
                  label="Share"
                  variant={variant}
                  onPress={sharePattern}
                />
              )}
              <QueueButton patternId={patternId} variant={variant} />
              <FavoriteButton
                kind="pattern"
                remoteId={patternId}
                title={pattern.name}
                thumbUrl={pattern.thumbUrl}
                variant={variant}
              />
            </>
          )}
          banner={<ConnectionBanner />}
          footer={<PatternActionBar pattern={pattern} hasDownload={detail?.hasDownload ?? false} />}
          refreshControl={refreshControl}
        >
          <PatternHeading pattern={pattern} />
          <PatternFacts pattern={pattern} detail={detail} />
          <PatternSections pattern={pattern} query={query} />
        </PhotoDetailLayout>
      )}
    </DataDetail>
  );
}
