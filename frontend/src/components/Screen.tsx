import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { type Surface, SurfaceContext } from './surface';
import { useBottomInset } from './useBottomInset';

interface ScreenProps {
  header?: ReactNode;
  /** The main action, pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
  surface?: Surface;
  children: ReactNode;
}

/** A screen whose children fill the space under the header, such as a list or a StateView. */
export function Screen({ header, footer, surface = 'background', children }: ScreenProps) {
  const bottomInset = useBottomInset();
  return (
    <ScreenFrame header={header} surface={surface}>
      {/* ScreenFrame starts at the window's top, so the view's own layout gives its window position. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <View style={styles.fill}>{children}</View>
        {footer && (
          <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

/** A screen that scrolls, pads and spaces its children, and keeps the focused field visible. */
export function ScrollScreen({ header, footer, surface = 'background', children }: ScreenProps) {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame header={header} surface={surface}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.lg}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: (footer ? 0 : bottomInset) + spacing.lg },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { paddingBottom: bottomInset + spacing.md, backgroundColor: colors[surface] },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

function ScreenFrame({ header, surface, children }: ScreenProps & { surface: Surface }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <SurfaceContext value={surface}>
      <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors[surface] }]}>
        {header}
        {children}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: GUTTER, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingTop: spacing.sm },
});
