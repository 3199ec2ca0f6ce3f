import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { BottomActionBar } from '@/components/common/BottomActionBar';
import { Button } from '@/components/common/Button';
import { PdfButton } from '@/components/library/PdfButton';
import { toProjectCraft } from '@/domain/patternText';

interface PatternActionBarProps {
  pattern: Schemas['PatternSummary'];
  hasDownload: boolean;
}

export function PatternActionBar({ pattern, hasDownload }: PatternActionBarProps): ReactElement {
  const navigation = useNavigation();
  const patternId = pattern.id;
  return (
    <BottomActionBar>
      <Button
        variant="secondary"
        label="Projects"
        className="grow px-2"
        onPress={() => navigation.navigate('ProjectGallery', { patternId })}
      />
      {hasDownload && <PdfButton patternId={patternId} className="grow px-2" />}
      <Button
        label="Cast on"
        icon={PlusIcon}
        className="grow-[2] px-2"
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
