import { useNavigation } from '@react-navigation/native';
import TallyIcon from 'lucide-react-native/icons/tally-5';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useCurrentRow } from '@/hooks/counters/useCurrentRow';

interface CountRowsButtonProps {
  projectId: number;
  projectName: string;
  /** The linked pattern, whose PDF the counter's header opens. */
  patternId?: number;
}

/** The main action of a project's bottom bar. */
export function CountRowsButton({
  projectId,
  projectName,
  patternId,
}: CountRowsButtonProps): ReactElement {
  const navigation = useNavigation();
  const row = useCurrentRow(projectId);
  return (
    <Button
      label={row === null ? 'Count rows' : `Count rows · ${row}`}
      icon={TallyIcon}
      onPress={() => navigation.navigate('Counter', { projectId, projectName, patternId })}
      // Takes the free width of a shared row, and lets a button that wraps fill its own.
      className="grow-[100]"
    />
  );
}
