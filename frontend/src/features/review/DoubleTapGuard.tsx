import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import { spacing } from '@/theme/metrics';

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
  const isGuarded = useDoubleTapGuard(stepKey);
  return <View style={[styles.guard, isGuarded && styles.locked]}>{children}</View>;
}

const styles = StyleSheet.create({
  guard: { gap: spacing.sm },
  locked: { pointerEvents: 'box-only' },
});
