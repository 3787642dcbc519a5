import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = 'onPrimarySoft',
  isDisabled,
}: TextButtonProps) {
  return (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={styles.button}>
      <AppText variant="rowTitle" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
