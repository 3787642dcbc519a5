import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import type { ColorName } from '@/theme/colors';
import { DISABLED_OPACITY, radius } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { playHaptic } from './haptics';

const EDGE_HEIGHT = 4;
const OUTLINE_WIDTH = 2;

export interface BlockPalette {
  face: ColorName;
  edge: ColorName;
  content: ColorName;
  isOutlined?: boolean;
}

interface BlockPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  palette: BlockPalette;
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The block look: a face that rests on a darker edge and drops onto it while pressed. */
export function BlockPressable({
  palette,
  isDimmed,
  style,
  faceStyle,
  children,
  role = 'button',
  ...pressableProps
}: BlockPressableProps) {
  const colors = useColors();
  const outlineWidth = palette.isOutlined ? OUTLINE_WIDTH : 0;
  // An outline counts towards the edge, so every block shows the same EDGE_HEIGHT.
  const dropDistance = EDGE_HEIGHT - outlineWidth;
  return (
    <Pressable
      role={role}
      onPressIn={() => playHaptic('press')}
      // Android otherwise fades each child on its own, and the edge shows through the face.
      needsOffscreenAlphaCompositing={isDimmed}
      {...pressableProps}
      style={[{ paddingBottom: dropDistance }, isDimmed && styles.dimmed, style]}
    >
      {({ pressed }) => (
        <>
          <View
            style={[styles.edge, { top: dropDistance, backgroundColor: colors[palette.edge] }]}
          />
          <View
            style={[
              styles.face,
              {
                backgroundColor: colors[palette.face],
                borderColor: colors[palette.edge],
                borderWidth: outlineWidth,
                transform: [{ translateY: pressed ? dropDistance : 0 }],
              },
              faceStyle,
            ]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: DISABLED_OPACITY },
  edge: { position: 'absolute', left: 0, right: 0, bottom: 0, borderRadius: radius.lg },
  face: { flexGrow: 1, borderRadius: radius.lg },
});
