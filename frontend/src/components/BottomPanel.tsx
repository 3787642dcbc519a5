import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { GUTTER, radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useTheme';

import { SurfaceContext } from './surface';
import { useBottomInset } from './useBottomInset';

interface BottomPanelProps {
  fill?: ColorName;
  children: ReactNode;
}

/** A raised panel at the foot of a Screen. Unlike a Sheet, it leaves the screen usable. */
export function BottomPanel({ fill = 'card', children }: BottomPanelProps) {
  const colors = useColors();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <SurfaceContext value="card">
      <View
        style={[
          styles.panel,
          { backgroundColor: colors[fill], paddingBottom: bottomInset + spacing.md },
        ]}
      >
        {children}
      </View>
    </SurfaceContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
}));
