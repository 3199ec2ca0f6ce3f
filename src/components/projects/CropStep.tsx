import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import type { Size } from '@/domain/crop';
import type { CropResult } from '@/hooks/projects/useAddPhoto';
import { useCropEditor } from '@/hooks/projects/useCropEditor';
import type { LocalImage } from '@/services/imageEditor';

import { CropCanvas } from './CropCanvas';
import { CropTools } from './CropTools';
import { MediaScreen } from './MediaScreen';

/** Keeps the handles clear of the system's edge gestures. */
const FRAME_MARGIN = 28;

interface CropStepProps {
  image: LocalImage;
  isSaving: boolean;
  onBack: () => void;
  onUpload: (crop: CropResult) => void;
}

export function CropStep({ image, isSaving, onBack, onUpload }: CropStepProps): ReactElement {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const editor = useCropEditor(image, {
    x: FRAME_MARGIN,
    y: FRAME_MARGIN,
    width: Math.max(1, viewport.width - 2 * FRAME_MARGIN),
    height: Math.max(1, viewport.height - 2 * FRAME_MARGIN),
  });
  return (
    <MediaScreen
      title="Crop photo"
      leadingAction={
        <IconButton
          icon={ChevronLeftIcon}
          label="Choose another photo"
          color="on-media"
          disabled={isSaving}
          onPress={onBack}
        />
      }
      trailingAction={
        <IconButton icon={Undo2Icon} label="Reset crop" color="on-media" onPress={editor.reset} />
      }
      controls={
        <>
          <CropTools editor={editor} />
          <Button
            label="Upload photo"
            icon={CloudUploadIcon}
            isLoading={isSaving}
            onPress={() => onUpload(editor.getResult())}
          />
        </>
      }
    >
      <View className="flex-1" onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
        {viewport.width > 0 && <CropCanvas source={image} model={editor.model} />}
      </View>
    </MediaScreen>
  );
}
