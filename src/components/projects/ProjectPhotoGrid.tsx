import { useNavigation } from '@react-navigation/native';
import CameraIcon from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useConnectionStore } from '@/api/connection';
import { AppText } from '@/components/common/AppText';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Touchable } from '@/components/common/Touchable';
import { mergeProjectPhotos } from '@/domain/projectPhotos';
import type { Project } from '@/domain/projects';
import { useLocalPhotos } from '@/hooks/projects/useLocalPhotos';
import { usePhotoActions } from '@/hooks/projects/usePhotoActions';
import { PAGE_MARGIN, useContentWidth } from '@/styles/layout';

import { getUploadMessage } from './getUploadMessage';
import { MAX_TILE_FONT_SCALE, PhotoTile } from './PhotoTile';

const TILE_GAP = 8;
const COLUMN_COUNT = 3;
/** The cover fills 2×2 cells, with two tiles beside it. */
const FIRST_BLOCK_TILE_COUNT = 3;

/** Returns a tile's [column, row, column span, row span]. */
function getTileCells(index: number, tileCount: number): [number, number, number, number] {
  if (tileCount === 1) return [0, 0, COLUMN_COUNT, 1];
  if (index === 0) return [0, 0, 2, 2];
  if (index < FIRST_BLOCK_TILE_COUNT) return [2, index - 1, 1, tileCount === 2 ? 2 : 1];
  const position = index - FIRST_BLOCK_TILE_COUNT;
  const column = position % COLUMN_COUNT;
  const row = 2 + Math.floor(position / COLUMN_COUNT);
  if (index < tileCount - 1) return [column, row, 1, 1];
  // The last tile fills its row, and is lower when it has the row to itself.
  return [column, row, COLUMN_COUNT - column, column === 0 ? 2 / 3 : 1];
}

/** The owner's photos with their upload states, followed by the Add photo tile. */
export function ProjectPhotoGrid({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation();
  const actions = usePhotoActions();
  const photos = mergeProjectPhotos(project, useLocalPhotos());
  const hasNetwork = useConnectionStore((connection) => connection.hasNetwork);
  const blockedPhoto = photos.find(
    ({ state }) => state === 'failed' || (state === 'pending' && !hasNetwork),
  );
  const cellSize = (useContentWidth() - 2 * PAGE_MARGIN + TILE_GAP) / COLUMN_COUNT;

  function getTileStyle(index: number): ViewStyle & { top: number; height: number } {
    const [column, row, columnSpan, rowSpan] = getTileCells(index, photos.length + 1);
    return {
      position: 'absolute',
      left: column * cellSize,
      top: row * cellSize,
      width: columnSpan * cellSize - TILE_GAP,
      height: rowSpan * cellSize - TILE_GAP,
    };
  }

  const addTileStyle = getTileStyle(photos.length);
  return (
    <>
      <View style={{ height: addTileStyle.top + addTileStyle.height }}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={getTileStyle(index)}>
            <PhotoTile
              photo={photo}
              label={`Photo ${index + 1}`}
              actions={actions}
              onOpen={() =>
                navigation.navigate('ProjectPhotos', { projectId: project.id, photoId: photo.id })
              }
            />
          </View>
        ))}
        <Touchable
          aria-label="Add photo"
          onPress={() => navigation.navigate('AddPhoto', { projectId: project.id })}
          className="items-center justify-center gap-0.5 rounded-card bg-primary-soft px-2"
          style={addTileStyle}
        >
          <Icon icon={CameraIcon} size={22} color="accent" />
          <AppText
            variant="bodyStrong"
            color="accent"
            maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            className="text-center"
          >
            Add photo
          </AppText>
        </Touchable>
      </View>
      {blockedPhoto && (
        <Notice tone="warning" message={getUploadMessage(blockedPhoto, hasNetwork)} />
      )}
      <ConfirmDialog {...actions.dialogProps} />
    </>
  );
}
