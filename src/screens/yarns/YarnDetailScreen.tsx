import { type ReactElement, useState } from 'react';

import { replaceQueryData } from '@/api/replaceQueryData';
import { useYarn } from '@/api/yarns';
import { AfterFirstFrame } from '@/components/common/AfterFirstFrame';
import { PhotoDetailLayout } from '@/components/common/PhotoDetailLayout';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { DataDetail } from '@/components/data/DataDetail';
import { RecordFallback } from '@/components/data/RecordFallback';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { ShareLinkButton } from '@/components/links/ShareLinkButton';
import { IdeasActionBar } from '@/components/yarns/IdeasActionBar';
import { YarnAboutSection } from '@/components/yarns/YarnAboutSection';
import { YarnIdeasSection } from '@/components/yarns/YarnIdeasSection';
import { YarnOverview } from '@/components/yarns/YarnOverview';
import { YarnStashSection } from '@/components/yarns/YarnStashSection';
import { MIN_SKEIN_COUNT } from '@/domain/yarns';
import { useDetailPhotos } from '@/hooks/common/useDetailPhotos';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import type { RootScreenProps } from '@/navigation/types';

export function YarnDetailScreen({
  route,
  navigation,
}: RootScreenProps<'YarnDetail'>): ReactElement {
  const { yarnId, preview } = route.params;
  const query = useYarn(yarnId);
  const detail = query.data;
  const summary = detail?.summary ?? route.params.summary;
  const { photos, openPhoto } = useDetailPhotos(summary, detail?.photos);
  const refreshControl = usePullToRefresh(query.refetch);
  const [skeinCount, setSkeinCount] = useState(MIN_SKEIN_COUNT);

  return (
    <DataDetail query={replaceQueryData(query, summary)} screenTitle="Yarn" preview={preview}>
      {(yarn) => (
        <PhotoDetailLayout
          title={yarn.name}
          photos={photos}
          onPhotoPress={openPhoto}
          renderActions={(variant) => (
            <>
              <ShareLinkButton url={detail?.ravelryUrl} variant={variant} />
              <FavoriteButton
                kind="yarn"
                remoteId={yarnId}
                title={yarn.name}
                creatorName={yarn.companyName}
                thumbUrl={yarn.thumbUrl}
                variant={variant}
              />
            </>
          )}
          banner={<ConnectionBanner />}
          footer={
            <IdeasActionBar
              onPress={() => navigation.navigate('PatternIdeas', { yarn, skeinCount })}
            />
          }
          refreshControl={refreshControl}
        >
          <YarnOverview yarn={yarn} detail={detail} />
          <AfterFirstFrame>
            <YarnStashSection yarnId={yarnId} />
            <YarnIdeasSection yarn={yarn} skeinCount={skeinCount} onChange={setSkeinCount} />
            {detail ? <YarnAboutSection detail={detail} /> : <RecordFallback query={query} />}
          </AfterFirstFrame>
        </PhotoDetailLayout>
      )}
    </DataDetail>
  );
}
