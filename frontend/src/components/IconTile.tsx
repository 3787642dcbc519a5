import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/theme/colors';
import { useColors } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: 36 | 48;
}

export function IconTile({ icon, tone, size = 36 }: IconTileProps) {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
