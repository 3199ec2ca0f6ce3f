import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOffIcon from 'lucide-react-native/icons/camera-off';
import ImagesIcon from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { BottomActionBar } from '@/components/common/BottomActionBar';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { StackHeader } from '@/components/common/StackHeader';

const CONTENT_BY_REASON = {
  undetermined: {
    icon: CameraIcon,
    title: 'Show your progress',
    message: 'Take a photo now, or choose one you already have.',
    actionLabel: 'Use camera',
  },
  denied: {
    icon: CameraOffIcon,
    title: 'Camera access is off',
    message: 'Allow Woolwren to use the camera in Settings, or choose a photo from your library.',
    actionLabel: 'Open Settings',
  },
  failed: {
    icon: CameraOffIcon,
    title: 'The camera didn’t start',
    message: 'Another app may be using it. You can still choose a photo from your library.',
    actionLabel: 'Try again',
  },
};

interface CameraUnavailableProps {
  reason: keyof typeof CONTENT_BY_REASON;
  onResolve: () => void;
  onPickImage: () => void;
}

export function CameraUnavailable({
  reason,
  onResolve,
  onPickImage,
}: CameraUnavailableProps): ReactElement {
  const { actionLabel, ...content } = CONTENT_BY_REASON[reason];
  return (
    <Screen
      header={<StackHeader title="Add photo" isModal />}
      footer={
        <BottomActionBar>
          <Button label={actionLabel} variant="secondary" className="w-full" onPress={onResolve} />
          <Button
            label="Choose from library"
            icon={ImagesIcon}
            className="w-full"
            onPress={onPickImage}
          />
        </BottomActionBar>
      }
    >
      <ScreenScrollView>
        <EmptyState {...content} />
      </ScreenScrollView>
    </Screen>
  );
}
