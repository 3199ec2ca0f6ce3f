import { startTransition, useEffect, useState } from 'react';

/** Counts from 0 to `lastStep`, one step per idle period. A tap interrupts the render of a step. */
export function useIdleStep(lastStep: number): number {
  const [step, setStep] = useState(0);

  useEffect(() => {
    if (step >= lastStep) return undefined;
    const callbackId = requestIdleCallback(() => startTransition(() => setStep(step + 1)));
    return () => cancelIdleCallback(callbackId);
  }, [step, lastStep]);

  return step;
}
