import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { OptionTile } from './OptionTile';

interface RadioTileProps {
  title: string;
  subtitle?: string;
  value?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioTile({ title, subtitle, value, isSelected, onPress }: RadioTileProps) {
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <OptionTile label={label} state={isSelected ? 'selected' : 'idle'} onPress={onPress}>
      {(contentColor) => (
        <>
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            size={22}
            color={contentColor}
          />
          <View style={styles.text}>
            <AppText variant="bodyLarge" weight="semibold" color={contentColor}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="secondary" color="textSecondary">
                {subtitle}
              </AppText>
            )}
          </View>
          {value !== undefined && (
            <AppText variant="heading" color={contentColor}>
              {value}
            </AppText>
          )}
        </>
      )}
    </OptionTile>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
