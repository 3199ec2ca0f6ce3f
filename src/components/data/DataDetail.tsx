import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import type { QueryState } from '@/api/queryState';
import { DetailHeading } from '@/components/common/DetailHeading';
import { ErrorState } from '@/components/common/ErrorState';
import { PhotoDetailLayout } from '@/components/common/PhotoDetailLayout';
import { Screen } from '@/components/common/Screen';
import type { SkeletonShape } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/common/StackHeader';
import { useDetailPhotos } from '@/hooks/common/useDetailPhotos';

import { ConnectionBanner } from './ConnectionBanner';
import { QueryFallback } from './QueryFallback';
import { RecordFallback } from './RecordFallback';

/** What a favorite knows of its record. */
export interface RecordPreview {
  title: string;
  description: string;
  thumbUrl: string | null;
}

interface DataDetailProps<Data> {
  query: QueryState<Data>;
  /** If set, `children` renders a whole screen, and the other states get a header with this title. */
  screenTitle?: string;
  /** Shown as a whole screen until the query has data. */
  preview?: RecordPreview;
  skeleton?: SkeletonShape | ReactElement;
  children: (data: Data) => ReactNode;
}

/** Renders `children` whenever the query has data, cached or placeholder, and else its state. */
export function DataDetail<Data>({
  query,
  screenTitle,
  preview,
  skeleton = 'detail',
  children,
}: DataDetailProps<Data>): ReactNode {
  const { photos, openPhoto } = useDetailPhotos(preview);
  const isDeleted = hasErrorCode(query.error, 'not_found');
  if (query.data !== undefined && !isDeleted) return children(query.data);

  if (preview && !isDeleted) {
    return (
      <PhotoDetailLayout
        title={preview.title}
        photos={photos}
        onPhotoPress={openPhoto}
        banner={<ConnectionBanner />}
      >
        <DetailHeading name={preview.title} description={preview.description} />
        <RecordFallback query={query} />
      </PhotoDetailLayout>
    );
  }

  const fallback = (
    <ScrollView contentContainerClassName="grow">
      {isDeleted ? (
        <ErrorState title="Not found" message="This was removed from Ravelry, or it’s private." />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </ScrollView>
  );
  if (screenTitle === undefined) return fallback;
  return (
    <Screen header={<StackHeader title={screenTitle} banner={<ConnectionBanner />} />}>
      {fallback}
    </Screen>
  );
}
