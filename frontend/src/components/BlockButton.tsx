import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { AppText } from './AppText';
import { type BlockPalette, BlockPressable } from './BlockPressable';
import { Icon, type IconName } from './Icon';

const PALETTES = {
  primary: { face: 'primary', edge: 'primaryEdge', content: 'onPrimary' },
  secondary: { face: 'card', edge: 'outline', content: 'onPrimarySoft', isOutlined: true },
  success: { face: 'success', edge: 'successEdge', content: 'onPrimary' },
  danger: { face: 'danger', edge: 'dangerEdge', content: 'onPrimary' },
  hero: { face: 'onHero', edge: 'heroButtonEdge', content: 'onHeroButton' },
} satisfies Record<string, BlockPalette>;

interface BlockButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  icon?: IconName;
  /** Draws a square with `icon` alone. `label` is then read by screen readers only. */
  isIconOnly?: boolean;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function BlockButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isIconOnly = false,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
}: BlockButtonProps) {
  const colors = useColors();
  const palette: BlockPalette = PALETTES[variant];
  const outlineHeight = palette.isOutlined ? 2 : 0;
  const faceHeight = (isCompact ? 40 : 52) + outlineHeight;
  const iconSize = isIconOnly && !isCompact ? 26 : 20;
  return (
    <BlockPressable
      palette={palette}
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isDimmed={isDisabled}
      onPress={() => onPress()}
      style={style}
      faceStyle={[
        styles.face,
        { minHeight: faceHeight },
        isIconOnly ? { width: isCompact ? MIN_TOUCH_SIZE : 56 } : styles.labelledFace,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[palette.content]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={iconSize} color={palette.content} />}
      {!isIconOnly && (
        <AppText
          variant="button"
          color={palette.content}
          isCentered
          style={[styles.label, isCompact && styles.compactLabel]}
        >
          {label}
        </AppText>
      )}
    </BlockPressable>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  labelledFace: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 15 },
});
