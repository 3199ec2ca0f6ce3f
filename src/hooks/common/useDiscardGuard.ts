import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ComponentProps } from 'react';

import type { ConfirmDialog } from '@/components/common/ConfirmDialog';

export interface DiscardGuard {
  /** Render `<ConfirmDialog {...dialogProps} />`. */
  dialogProps: ComponentProps<typeof ConfirmDialog>;
  /** Call before navigating away from a saved form. */
  allowLeaving: () => void;
}

/** Asks before the back button, Android's back or the iOS swipe removes a screen with edits. */
export function useDiscardGuard(hasEdits: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasEdits, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardEdits(): void {
    setBlockedAction(null);
    onDiscard?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    dialogProps: {
      isVisible: blockedAction !== null,
      title: 'Discard changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onConfirm: discardEdits,
      onCancel: () => setBlockedAction(null),
    },
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
