import ClockIcon from 'lucide-react-native/icons/clock';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import XIcon from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Photo } from '@/components/common/Photo';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Touchable } from '@/components/common/Touchable';
import type { DisplayedPhoto } from '@/domain/projectPhotos';
import type { PhotoActions } from '@/hooks/projects/usePhotoActions';
import { useUploadProgressStore } from '@/storage/photoUploadStore';

/** A tile has a fixed size, so its text grows only a little. Its accessible name says the same. */
export const MAX_TILE_FONT_SCALE = 1.2;

const OVERLAYS = {
  pending: { icon: ClockIcon, title: 'Waiting', detail: 'to upload' },
  uploading: { icon: CloudUploadIcon, title: 'Uploading', detail: null },
  processing: { icon: CloudUploadIcon, title: 'Sending', detail: 'to Ravelry' },
  failed: { icon: RotateCwIcon, title: 'Retry', detail: 'Upload failed' },
};

const STATE_SUFFIXES: Record<DisplayedPhoto['state'], string> = {
  done: '',
  pending: ', waiting to upload',
  uploading: ', uploading',
  processing: ', sending to Ravelry',
  failed: ', upload failed. Retry',
};

function UploadProgress(): ReactElement {
  const percent = useUploadProgressStore((state) => state.percent);
  return <ProgressBar percent={percent} label="Upload progress" isThin className="mt-1.5 w-16" />;
}

function UploadOverlay({ state }: { state: keyof typeof OVERLAYS }): ReactElement {
  const { icon, title, detail } = OVERLAYS[state];
  const textProps = { color: 'on-media', maxFontSizeMultiplier: MAX_TILE_FONT_SCALE } as const;
  return (
    <View className="absolute inset-0 items-center justify-center bg-scrim pt-2">
      <Icon icon={icon} size={22} color="on-media" />
      <AppText variant="label" {...textProps}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" numberOfLines={1} {...textProps}>
          {detail}
        </AppText>
      ) : (
        <UploadProgress />
      )}
    </View>
  );
}

interface PhotoTileProps {
  photo: DisplayedPhoto;
  label: string;
  actions: PhotoActions;
  onOpen: () => void;
}

/** Fills its parent. A press opens the photo, or retries it after a failure. */
export function PhotoTile({ photo, label, actions, onOpen }: PhotoTileProps): ReactElement {
  const { state } = photo;
  // An upload's URL changes as it progresses. The first image stays until the next has loaded.
  const [firstUri] = useState(photo.thumbUrl);
  return (
    <>
      <Touchable
        aria-label={label + STATE_SUFFIXES[state]}
        onPress={state === 'failed' ? () => actions.retryPhoto(photo) : onOpen}
        className="flex-1 overflow-hidden rounded-card"
      >
        <Photo
          uri={photo.thumbUrl}
          previewUri={firstUri === photo.thumbUrl ? null : firstUri}
          className="flex-1 rounded-none"
        />
        {state !== 'done' && <UploadOverlay state={state} />}
      </Touchable>
      {(state === 'failed' || state === 'pending') && (
        <IconButton
          icon={XIcon}
          label={`Remove ${label.toLowerCase()}`}
          iconSize={18}
          color="on-media"
          className="absolute -right-1.5 -top-1.5"
          onPress={() => actions.requestRemoval(photo)}
        />
      )}
    </>
  );
}
