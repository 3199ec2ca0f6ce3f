import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { BottomActionBar } from '@/components/common/BottomActionBar';
import { Button } from '@/components/common/Button';
import { toProjectCraft } from '@/domain/patternText';

interface PatternActionBarProps {
  pattern: Schemas['PatternSummary'];
  hasDownload: boolean;
}

export function PatternActionBar({ pattern }: PatternActionBarProps): ReactElement {
  const navigation = useNavigation();
  const patternId = pattern.id;
  return (
    <BottomActionBar>
      <Button
        variant="secondary"
        label="Projects"
        onPress={() => navigation.navigate('ProjectGallery', { patternId })}
      />
      <Button
        label="Cast on"
        icon={PlusIcon}
        className="grow px-3"
        onPress={() =>
          navigation.navigate('CastOn', {
            patternId,
            patternName: pattern.name,
            craft: toProjectCraft(pattern.craft),
          })
        }
      />
    </BottomActionBar>
  );
}
