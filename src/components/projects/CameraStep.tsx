import ImagesIcon from 'lucide-react-native/icons/images';
import SwitchCameraIcon from 'lucide-react-native/icons/switch-camera';
import XIcon from 'lucide-react-native/icons/x';
import ZapIcon from 'lucide-react-native/icons/zap';
import ZapOffIcon from 'lucide-react-native/icons/zap-off';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import type { AddPhoto } from '@/hooks/projects/useAddPhoto';
import { useCameraPermission } from '@/hooks/projects/useCameraPermission';
import { useServices } from '@/services';
import type { CameraViewHandle } from '@/services/camera';

import { CameraUnavailable } from './CameraUnavailable';
import { MediaScreen } from './MediaScreen';

interface CameraStepProps extends Pick<AddPhoto, 'isBusy' | 'acquireImage'> {
  onClose: () => void;
}

export function CameraStep({ isBusy, acquireImage, onClose }: CameraStepProps): ReactElement {
  const { camera, haptics, pickers } = useServices();
  const { permission, requestPermission, openSettings } = useCameraPermission();
  const viewRef = useRef<CameraViewHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);

  const pickImage = (): void => acquireImage(() => pickers.pickImage());

  function takePhoto(): void {
    haptics.play('light');
    acquireImage(async () => (await viewRef.current?.takePhoto()) ?? null);
  }

  const obstacle = status === 'failed' ? status : permission;
  if (obstacle !== null && obstacle !== 'granted') {
    const actions = {
      undetermined: requestPermission,
      denied: openSettings,
      failed: () => setStatus('starting'),
    };
    return (
      <CameraUnavailable reason={obstacle} onResolve={actions[obstacle]} onPickImage={pickImage} />
    );
  }

  return (
    <MediaScreen
      title="Add photo"
      leadingAction={<IconButton icon={XIcon} label="Close" color="on-media" onPress={onClose} />}
      trailingAction={
        <IconButton
          icon={isFlashOn ? ZapIcon : ZapOffIcon}
          label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
          color="on-media"
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      }
      controls={
        <View className="flex-row items-center justify-around py-2">
          <IconButton
            icon={ImagesIcon}
            label="Choose from library"
            size="large"
            iconSize={28}
            color="on-media"
            onPress={pickImage}
          />
          <Touchable
            aria-label="Take photo"
            disabled={status !== 'ready' || isBusy}
            onPress={takePhoto}
            className="h-[76px] w-[76px] rounded-full border-4 border-on-media p-1"
          >
            <View className="flex-1 rounded-full bg-on-media" />
          </Touchable>
          <IconButton
            icon={SwitchCameraIcon}
            label="Switch camera"
            size="large"
            iconSize={28}
            color="on-media"
            onPress={() => setIsFrontFacing(!isFrontFacing)}
          />
        </View>
      }
    >
      <View className="flex-1 overflow-hidden">
        {permission === 'granted' && (
          <camera.View
            ref={viewRef}
            facing={isFrontFacing ? 'front' : 'back'}
            flash={isFlashOn ? 'on' : 'off'}
            onReady={() => setStatus('ready')}
            onError={() => setStatus('failed')}
          />
        )}
      </View>
    </MediaScreen>
  );
}
