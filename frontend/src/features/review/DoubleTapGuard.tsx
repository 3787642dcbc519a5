import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

/** A little over the 300 ms within which Android counts two taps as a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 350;

interface DoubleTapGuardProps {
  /** Changes when the children start to act on something else. */
  stepKey: string;
  children: ReactNode;
}

/**
 * Ignores touches at the start of each step. A write ends between the taps of a double tap, so the
 * second tap would otherwise answer a card that the learner has not seen.
 */
export function DoubleTapGuard({ stepKey, children }: DoubleTapGuardProps) {
  const [unlockedStepKey, setUnlockedStepKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setUnlockedStepKey(stepKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [stepKey]);

  return (
    <View style={[styles.guard, unlockedStepKey !== stepKey && styles.locked]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  guard: { gap: spacing.sm },
  locked: { pointerEvents: 'box-only' },
});
