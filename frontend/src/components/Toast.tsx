import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { GUTTER, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Notice } from './Notice';

const TOAST_DURATIONS_MS = { success: 2_500, danger: 6_000 };

interface Toast {
  message: string;
  tone: keyof typeof TOAST_DURATIONS_MS;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

/** Shows the latest toast at the top of the screen. Rendered once, above everything else. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => useToastStore.setState({ toast: null }),
      TOAST_DURATIONS_MS[toast.tone],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <Animated.View entering={FadeInUp} style={styles.toast}>
        <Notice {...toast} icon={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'none' },
  toast: { borderRadius: radius.md, boxShadow: `0 4px 16px ${colors.shadow}` },
}));
