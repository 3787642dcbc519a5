import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { useContrastingSurface } from './surface';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'tinted' | 'plain';
  /** Makes the button a switch, tinted while on. */
  isOn?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  isOn,
  isDisabled,
}: IconButtonProps) {
  const colors = useColors();
  const contrastingSurface = useContrastingSurface();
  const isTinted = variant === 'tinted' || isOn === true;
  const backgroundColor = colors[isTinted ? 'primarySoft' : contrastingSurface];
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, (isTinted || variant === 'filled') && { backgroundColor }]}
    >
      <Icon name={icon} size={22} color={isTinted ? 'onPrimarySoft' : 'textPrimary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
