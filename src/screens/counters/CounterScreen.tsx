import BellIcon from 'lucide-react-native/icons/bell';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { CounterBody } from '@/components/counters/CounterBody';
import { CountersSheet } from '@/components/counters/CountersSheet';
import { ProgressStrip } from '@/components/counters/ProgressStrip';
import { useKeepScreenOn } from '@/hooks/counters/useKeepScreenOn';
import type { RootScreenProps } from '@/navigation/types';
import { useActiveCounter } from '@/storage/counterStore';

export function CounterScreen({ navigation, route }: RootScreenProps<'Counter'>): ReactElement {
  const { projectId, projectName, patternId } = route.params;
  const counter = useActiveCounter(projectId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useKeepScreenOn();

  return (
    <Screen
      className="max-w-full"
      header={
        <StackHeader
          title={projectName}
          banner={<ProgressStrip counter={counter} onPress={() => setIsSheetOpen(true)} />}
          actions={
            <>
              <IconButton
                icon={BellIcon}
                label="Reminders"
                onPress={() => navigation.navigate('Reminders', { projectId })}
              />
              <IconButton
                icon={FileTextIcon}
                label="Pattern PDF"
                onPress={() => navigation.navigate('PatternPdf', { patternId, projectId })}
              />
            </>
          }
        />
      }
    >
      <CounterBody projectId={projectId} counter={counter} />
      {isSheetOpen && (
        <CountersSheet
          projectId={projectId}
          activeCounter={counter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
