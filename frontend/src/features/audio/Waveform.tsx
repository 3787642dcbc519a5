import { View } from 'react-native';

import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { resampleLevels } from './levels';

const BAR_COUNT = 28;
const BAR_WIDTH = 3;
const WAVEFORM_HEIGHT = 32;

interface WaveformProps {
  /** Measured levels from 0 to 1, oldest first. */
  levels: number[];
  /** Shows only the latest levels, as during recording. */
  isLive: boolean;
  /** The fraction of the bars that is coloured. */
  progress: number;
}

export function Waveform({ levels, isLive, progress }: WaveformProps) {
  const styles = useStyles();
  const barLevels = isLive ? levels.slice(-BAR_COUNT) : resampleLevels(levels, BAR_COUNT);
  return (
    <View aria-hidden style={styles.waveform}>
      {Array.from({ length: BAR_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: Math.max(BAR_WIDTH, (barLevels[index] ?? 0) * WAVEFORM_HEIGHT) },
            index < barLevels.length * progress && styles.colouredBar,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  waveform: {
    height: WAVEFORM_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: radius.full, backgroundColor: colors.outline },
  colouredBar: { backgroundColor: colors.savedUnderline },
}));
