import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { type BlockPalette, BlockPressable } from './BlockPressable';

const PALETTES = {
  idle: { face: 'card', edge: 'outline', content: 'textPrimary', isOutlined: true },
  selected: { face: 'primarySoft', edge: 'primary', content: 'onPrimarySoft', isOutlined: true },
  correct: { face: 'successSoft', edge: 'success', content: 'onSuccessSoft', isOutlined: true },
  wrong: { face: 'dangerSoft', edge: 'danger', content: 'danger', isOutlined: true },
} satisfies Record<string, BlockPalette>;

export type OptionState = keyof typeof PALETTES;

interface OptionTileProps {
  label: string;
  state: OptionState;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  isDisabled?: boolean;
  /** Ignores presses without dimming, as after an answer has been checked. */
  isReadOnly?: boolean;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
  /** Receives the color that text and icons need on the state's fill. */
  children: (contentColor: ColorName) => ReactNode;
}

export function OptionTile({
  label,
  state,
  onPress,
  role = 'radio',
  isDisabled,
  isReadOnly,
  style,
  faceStyle,
  children,
}: OptionTileProps) {
  const palette = PALETTES[state];
  return (
    <BlockPressable
      palette={palette}
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : state !== 'idle'}
      disabled={isDisabled || isReadOnly}
      isDimmed={isDisabled}
      onPress={() => onPress()}
      style={style}
      faceStyle={[styles.face, faceStyle]}
    >
      {children(palette.content)}
    </BlockPressable>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
