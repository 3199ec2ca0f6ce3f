import LightbulbIcon from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';

import { BottomActionBar } from '@/components/common/BottomActionBar';
import { Button } from '@/components/common/Button';

export function IdeasActionBar({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <BottomActionBar>
      <Button icon={LightbulbIcon} label="Pattern ideas" className="grow" onPress={onPress} />
    </BottomActionBar>
  );
}
