import Share2Icon from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';

import { replaceQueryData } from '@/api/replaceQueryData';
import { useYarn } from '@/api/yarns';
import { IconButton } from '@/components/common/IconButton';
import { PhotoDetailLayout } from '@/components/common/PhotoDetailLayout';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { DataDetail } from '@/components/data/DataDetail';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { IdeasActionBar } from '@/components/yarns/IdeasActionBar';
import { RecordFallback } from '@/components/yarns/RecordFallback';
import { YarnAboutSection } from '@/components/yarns/YarnAboutSection';
import { YarnIdeasSection } from '@/components/yarns/YarnIdeasSection';
import { YarnOverview } from '@/components/yarns/YarnOverview';
import { MIN_SKEIN_COUNT } from '@/domain/yarns';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useDetailPhotos } from '@/hooks/yarns/useDetailPhotos';
import type { RootScreenProps } from '@/navigation/types';
import { useServices } from '@/services';

export function YarnDetailScreen({
  route,
  navigation,
}: RootScreenProps<'YarnDetail'>): ReactElement {
  const { yarnId } = route.params;
  const { sharing, crashReporter } = useServices();
  const query = useYarn(yarnId);
  const detail = query.data;
  const summary = detail?.summary ?? route.params.summary;
  const { photos, openPhoto } = useDetailPhotos(summary?.thumbUrl, detail?.photos);
  const refreshControl = usePullToRefresh(query.refetch);
  const [skeinCount, setSkeinCount] = useState(MIN_SKEIN_COUNT);

  function shareYarn(): void {
    if (detail) sharing.shareText(detail.ravelryUrl).catch(crashReporter.reportError);
  }

  return (
    <DataDetail query={replaceQueryData(query, summary)} screenTitle="Yarn">
      {(yarn) => (
        <PhotoDetailLayout
          title={yarn.name}
          photos={photos}
          onPhotoPress={openPhoto}
          renderActions={(variant) => (
            <>
              <IconButton
                icon={Share2Icon}
                iconSize={22}
                label="Share"
                variant={variant}
                disabled={!detail}
                onPress={shareYarn}
              />
              <FavoriteButton
                kind="yarn"
                remoteId={yarnId}
                title={yarn.name}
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
          <YarnIdeasSection yarn={yarn} skeinCount={skeinCount} onChange={setSkeinCount} />
          {detail ? <YarnAboutSection detail={detail} /> : <RecordFallback query={query} />}
        </PhotoDetailLayout>
      )}
    </DataDetail>
  );
}
