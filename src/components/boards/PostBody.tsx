import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MarkdownView } from '@/components/common/markdown/MarkdownView';
import { useOpenLink } from '@/hooks/links/useOpenLink';

interface PostBodyProps {
  source: string;
  /** The topic's address on Ravelry, which site-relative images are resolved against. */
  topicUrl: string;
}

export function PostBody({ source, topicUrl }: PostBodyProps): ReactElement {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  return (
    <MarkdownView
      source={source}
      imageBaseUrl={topicUrl}
      hasFixedImageHeight
      onLinkPress={openLink}
      onImagePress={(url) =>
        navigation.navigate('PhotoViewer', { photos: [{ url }], initialIndex: 0 })
      }
    />
  );
}
