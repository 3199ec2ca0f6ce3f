import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import VolleyballIcon from 'lucide-react-native/icons/volleyball';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

import { Icon } from './Icon';

interface PhotoProps
  extends
    Pick<ImageProps, 'contentFit' | 'priority' | 'onLoad'>,
    Pick<ViewProps, 'className' | 'style'> {
  uri: string | null | undefined;
  /** A smaller, already cached image, shown until `uri` has loaded and when it fails. */
  previewUri?: string | null;
  /** The accessible name; without it the photo is decorative. */
  label?: string;
  placeholderIcon?: LucideIcon;
}

/**
 * A cached image that fills its box, with a placeholder when it is missing or fails to load. A
 * failed image is requested again when the network returns.
 */
export function Photo({
  uri,
  previewUri,
  label,
  placeholderIcon = VolleyballIcon,
  contentFit = 'cover',
  className,
  style,
  ...imageProps
}: PhotoProps): ReactElement {
  // Failures are tracked by URI because list cells are recycled with their state.
  const [failedUris, setFailedUris] = useState<string[]>([]);
  const hasFailed = failedUris.length > 0;
  useEffect(() => {
    if (hasFailed) return onlineManager.subscribe((isOnline) => isOnline && setFailedUris([]));
  }, [hasFailed]);

  const visibleUri = [uri, previewUri].find(
    (candidate) => candidate && !failedUris.includes(candidate),
  );
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      className={mergeClassNames(
        'items-center justify-center overflow-hidden rounded-photo bg-border',
        className,
      )}
      style={style}
    >
      {visibleUri ? (
        <Image
          source={{ uri: visibleUri }}
          placeholder={previewUri ? { uri: previewUri } : undefined}
          recyclingKey={visibleUri}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          cachePolicy="memory-disk"
          accessible={false}
          accessibilityLabel=""
          onError={() => setFailedUris([...failedUris, visibleUri])}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      ) : (
        <Icon icon={placeholderIcon} size={28} color="text-muted" strokeWidth={1.5} />
      )}
    </View>
  );
}
