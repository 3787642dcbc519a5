import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A flat control that dims while pressed. Its role is `button` unless another is given. */
export function Touchable({ style, role = 'button', ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role={role}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        pressableProps.disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
