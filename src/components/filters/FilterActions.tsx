import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';

interface FilterActionsProps {
  confirmLabel?: string;
  onClear: () => void;
  onConfirm: () => void;
}

/** The two buttons of a filter sheet, for a BottomActionBar. */
export function FilterActions({
  confirmLabel = 'Show results',
  onClear,
  onConfirm,
}: FilterActionsProps): ReactElement {
  return (
    <>
      <Button variant="secondary" label="Clear" onPress={onClear} />
      <Button label={confirmLabel} onPress={onConfirm} className="grow" />
    </>
  );
}
