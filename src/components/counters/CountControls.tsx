import PencilIcon from 'lucide-react-native/icons/pencil';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import type { Counter } from '@/domain/counters/model';
import type { CounterActions } from '@/hooks/counters/useCounterActions';

import { LastChangeLabel } from './LastChangeLabel';
import { SetRowDialog } from './SetRowDialog';

interface CountControlsProps {
  counter: Counter;
  actions: CounterActions;
}

/** The time of the last change, then undo, set and reset. */
export function CountControls({ counter, actions }: CountControlsProps): ReactElement {
  const [dialog, setDialog] = useState<'set' | 'reset' | null>(null);
  const { name, count, history } = counter;
  const closeDialog = (): void => setDialog(null);

  return (
    <View pointerEvents="box-none" className="items-center gap-1">
      <LastChangeLabel change={count.lastChange} />
      {/* This view absorbs a near miss or a tap on a disabled button, which must not count a row. */}
      <View collapsable={false} className="flex-row gap-4 p-2">
        <IconButton
          icon={UndoIcon}
          label="Undo"
          variant="tinted"
          size="large"
          disabled={history.length === 0}
          onPress={actions.undo}
        />
        <IconButton
          icon={PencilIcon}
          label="Go to a row"
          variant="tinted"
          size="large"
          onPress={() => setDialog('set')}
        />
        <IconButton
          icon={RotateCcwIcon}
          label="Reset"
          variant="tinted"
          size="large"
          disabled={count.row === 0}
          onPress={() => setDialog('reset')}
        />
      </View>
      {dialog === 'set' && (
        <SetRowDialog currentRow={count.row} onSubmit={actions.setRow} onClose={closeDialog} />
      )}
      {dialog === 'reset' && (
        <ConfirmDialog
          isVisible
          isDestructive
          title="Reset to 0?"
          message={`“${name}” is on row ${count.row}. Its target, repeats and reminders stay.`}
          confirmLabel="Reset to 0"
          onCancel={closeDialog}
          onConfirm={() => {
            closeDialog();
            actions.reset();
          }}
        />
      )}
    </View>
  );
}
