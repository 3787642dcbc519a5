import { useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { clampNumber } from './playbackRules';

const THUMB_SIZE = 14;
const TRACK_HEIGHT = 6;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  value: number;
  maximum: number;
  /** The distance of a screen reader's swipe. */
  step: number;
  /** Values to mark on the track. */
  marks: number[];
  formatValue: (value: number) => string;
  describeValue: (value: number) => string;
  /** Called with a whole number when the finger lifts. */
  onChange: (value: number) => void;
}

export function Slider({
  label,
  value,
  maximum,
  step,
  marks,
  formatValue,
  describeValue,
  onChange,
}: SliderProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const shownValue = clampNumber(draggedValue ?? value, 0, maximum);

  function getValueAt(x: number): number {
    return Math.round(clampNumber(x / width, 0, 1) * maximum);
  }

  function getOffset(trackValue: number) {
    return `${maximum > 0 ? Math.min(trackValue / maximum, 1) * 100 : 0}%` as const;
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    onChange(
      clampNumber(value + (nativeEvent.actionName === 'increment' ? step : -step), 0, maximum),
    );
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ x }) => setDraggedValue(getValueAt(x)))
    .onEnd(({ x }, isCompleted) => isCompleted && onChange(getValueAt(x)))
    .onFinalize(() => setDraggedValue(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }, isCompleted) => isCompleted && onChange(getValueAt(x)));

  const timeProps = {
    variant: 'secondary',
    color: 'textSecondary',
    maxFontSizeMultiplier: 1.3,
    'aria-hidden': true,
    style: styles.time,
  } as const;
  return (
    <View style={styles.row}>
      <AppText {...timeProps}>{formatValue(shownValue)}</AppText>
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={maximum}
          aria-valuenow={shownValue}
          aria-valuetext={describeValue(shownValue)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={({ nativeEvent }) => setWidth(Math.max(nativeEvent.layout.width, 1))}
          style={styles.target}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: getOffset(shownValue) }]} />
            {marks.map((mark, index) => (
              <View key={index} style={[styles.mark, { left: getOffset(mark) }]} />
            ))}
            <View
              style={[
                styles.thumb,
                { left: getOffset(shownValue) },
                draggedValue !== null && styles.draggedThumb,
              ]}
            />
          </View>
        </View>
      </GestureDetector>
      <AppText {...timeProps}>{formatValue(maximum)}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  time: { minWidth: 18, textAlign: 'center', fontVariant: ['tabular-nums'] },
  target: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.track,
  },
  fill: { height: TRACK_HEIGHT, borderRadius: radius.full, backgroundColor: colors.accent },
  mark: {
    position: 'absolute',
    width: 4,
    height: 20,
    marginLeft: -2,
    borderRadius: radius.full,
    backgroundColor: colors.savedUnderline,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  draggedThumb: { transform: [{ scale: 1.5 }] },
}));
