import { useEffect, useState } from 'react';

/** A little over the 300 ms within which Android counts two taps as a double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * True just after mounting and after each change of `stepKey`, while a tap may be the second of
 * two on the button that was there before.
 */
export function useDoubleTapGuard(stepKey = ''): boolean {
  const [unlockedStepKey, setUnlockedStepKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setUnlockedStepKey(stepKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [stepKey]);

  return unlockedStepKey !== stepKey;
}
