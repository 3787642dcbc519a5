import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { BottomPanel } from '@/components/BottomPanel';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { formatTimestamp } from '@/i18n/format';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { formatRate } from './formatRate';
import { SKIP_MS } from './playbackRules';
import type { PlayerController } from './playerController';
import { PositionSlider } from './PositionSlider';

/** A narrower window cannot fit seven full-size targets in one row. */
const SINGLE_ROW_WINDOW_WIDTH = 375;

interface PlayerControlsProps {
  controller: PlayerController;
  onOpenOptions: () => void;
}

export function PlayerControls({ controller, onOpenOptions }: PlayerControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < SINGLE_ROW_WINDOW_WIDTH;
  const { store } = controller;
  const isUntimed = useStore(store, (state) => state.mode === 'untimed');
  const hasLines = useStore(store, (state) => state.segmentCount > 0);
  const isLastLine = useStore(store, (state) => state.segmentIndex === state.segmentCount - 1);
  const isPlaying = useStore(store, (state) => state.isPlaying);
  const isListening = useStore(store, (state) => state.isListening);
  const rate = formatRate(useStore(store, (state) => state.rate));
  const skip = { seconds: SKIP_MS / 1000 };

  const speedButton = (
    <Touchable
      aria-label={t('player.speedButton', { rate })}
      onPress={onOpenOptions}
      style={styles.speedButton}
    >
      <AppText
        variant="secondary"
        weight="semibold"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
      >
        {rate}
      </AppText>
    </Touchable>
  );
  return (
    <BottomPanel>
      <View style={styles.sliderRow}>
        <PositionSlider controller={controller} />
        {isNarrow && speedButton}
      </View>
      {isUntimed && <LoopCaption controller={controller} />}
      <View style={styles.buttonRow}>
        {!isNarrow && speedButton}
        <LoopButton controller={controller} />
        <IconButton
          variant="plain"
          icon={isUntimed ? 'play-back' : 'play-skip-back'}
          label={isUntimed ? t('player.skipBack', skip) : t('player.previousLine')}
          onPress={() => controller.seekByStep(-1)}
        />
        <BlockButton
          isIconOnly
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'player.pause' : 'player.play')}
          onPress={controller.togglePlayback}
        />
        <IconButton
          variant="plain"
          icon={isUntimed ? 'play-forward' : 'play-skip-forward'}
          label={isUntimed ? t('player.skipForward', skip) : t('player.nextLine')}
          isDisabled={!isUntimed && isLastLine}
          onPress={() => controller.seekByStep(1)}
        />
        <IconButton
          icon={isListening ? 'eye-off' : 'eye-off-outline'}
          label={t('player.listeningMode')}
          isOn={isListening}
          isDisabled={!hasLines}
          onPress={controller.toggleListening}
        />
        <IconButton
          icon="mic-outline"
          label={t('player.shadowMode')}
          onPress={controller.startShadowing}
        />
      </View>
    </BottomPanel>
  );
}

function LoopButton({ controller }: { controller: PlayerController }) {
  const { t } = useTranslation();
  const isUntimed = useStore(controller.store, (state) => state.mode === 'untimed');
  const isLooping = useStore(controller.store, (state) => state.isLooping);
  const loopMarks = useStore(controller.store, (state) => state.loopMarks);
  if (!isUntimed) {
    return (
      <IconButton
        icon="repeat"
        label={t('player.loopLine')}
        isOn={isLooping}
        onPress={controller.toggleLoop}
      />
    );
  }
  if (!loopMarks)
    return (
      <IconButton icon="repeat" label={t('player.markLoopStart')} onPress={controller.toggleLoop} />
    );
  const isComplete = loopMarks.endMs !== null;
  return (
    <IconButton
      variant="tinted"
      icon={isComplete ? 'repeat' : 'flag'}
      label={t(isComplete ? 'player.clearLoop' : 'player.markLoopEnd')}
      onPress={controller.toggleLoop}
    />
  );
}

function LoopCaption({ controller }: { controller: PlayerController }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const loopMarks = useStore(controller.store, (state) => state.loopMarks);
  if (!loopMarks) return null;
  const start = formatTimestamp(loopMarks.startMs);
  return (
    <AppText
      aria-live="polite"
      variant="secondary"
      weight="medium"
      color="onPrimarySoft"
      isCentered
      style={styles.loopCaption}
    >
      {loopMarks.endMs === null
        ? t('player.loopStarted', { start })
        : t('player.loopRange', { start, end: formatTimestamp(loopMarks.endMs) })}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The slider's touch target is taller than it looks, and overlaps the panel's spacing.
  sliderRow: {
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  buttonRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  speedButton: {
    minWidth: 52,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  loopCaption: { marginTop: -spacing.xs },
}));
