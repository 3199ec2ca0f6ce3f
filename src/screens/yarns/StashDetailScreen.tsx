import type { ReactElement } from 'react';

import { AfterFirstFrame } from '@/components/common/AfterFirstFrame';
import { DetailHeading } from '@/components/common/DetailHeading';
import { PhotoDetailLayout } from '@/components/common/PhotoDetailLayout';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { DataDetail } from '@/components/data/DataDetail';
import { RecordFallback } from '@/components/data/RecordFallback';
import { IdeasActionBar } from '@/components/yarns/IdeasActionBar';
import { IdeasPreview, IdeasPreviewSkeleton } from '@/components/yarns/IdeasPreview';
import { StashAboutSection } from '@/components/yarns/StashAboutSection';
import { StashQuantityCard } from '@/components/yarns/StashQuantityCard';
import { joinFacts } from '@/domain/patternText';
import { useDetailPhotos } from '@/hooks/common/useDetailPhotos';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useStashItem } from '@/hooks/yarns/useStashItem';
import type { RootScreenProps } from '@/navigation/types';

export function StashDetailScreen({
  route,
  navigation,
}: RootScreenProps<'StashDetail'>): ReactElement {
  const { stashEntryId } = route.params;
  const { itemQuery, detailQuery, isCheckingAllocation } = useStashItem(stashEntryId);
  const detail = detailQuery.data;
  const { photos, openPhoto } = useDetailPhotos(itemQuery.data, detail?.photos);
  const refreshControl = usePullToRefresh(detailQuery.refetch);

  return (
    <DataDetail query={itemQuery} screenTitle="Stash">
      {(item) => (
        <PhotoDetailLayout
          title={item.name}
          photos={photos}
          onPhotoPress={openPhoto}
          banner={<ConnectionBanner />}
          footer={
            <IdeasActionBar onPress={() => navigation.navigate('PatternIdeas', { stashEntryId })} />
          }
          refreshControl={refreshControl}
        >
          <DetailHeading
            name={item.name}
            description={joinFacts([item.colorway, item.companyName && `by ${item.companyName}`])}
          />
          <StashQuantityCard item={item} />
          <AfterFirstFrame>
            <SectionTitle title="What to make" />
            {isCheckingAllocation ? <IdeasPreviewSkeleton /> : <IdeasPreview supply={item} />}
            {detail ? (
              <StashAboutSection detail={detail} />
            ) : (
              <RecordFallback query={detailQuery} />
            )}
          </AfterFirstFrame>
        </PhotoDetailLayout>
      )}
    </DataDetail>
  );
}
