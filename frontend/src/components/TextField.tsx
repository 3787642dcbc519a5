import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, type TextStyle, View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { FONT_FAMILY, textVariants } from '@/theme/typography';
import { createThemedStyles, useColors } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useContrastingSurface } from './surface';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** For a search box or a composer. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  /** Required inside a Sheet, which then moves with the keyboard. */
  isInSheet?: boolean;
  icon?: IconName;
  error?: string;
  trailing?: ReactNode;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  isInSheet,
  icon,
  error,
  trailing,
  inputStyle,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const styles = useStyles();
  const fill = colors[useContrastingSurface()];
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: fill, borderColor: fill },
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputStyle]}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="secondary" weight="medium" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 2,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 0,
    paddingVertical: 11,
    fontFamily: FONT_FAMILY,
    fontSize: textVariants.bodyLarge.fontSize,
    color: colors.textPrimary,
  },
}));
