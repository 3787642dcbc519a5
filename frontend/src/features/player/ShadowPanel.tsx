import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/AppText';
import { BottomPanel } from '@/components/BottomPanel';
import { IconButton } from '@/components/IconButton';
import { RecordAndCompare } from '@/features/audio/RecordAndCompare';

import { findShadowClip } from './playbackRules';
import type { PlayerController } from './playerController';
import type { PlayerState } from './playerState';

/** Speech reports neither a position nor a duration. */
function selectOriginal(state: PlayerState) {
  const { isPlaying, positionMs, rate } = state;
  const clip = findShadowClip(state);
  if (!clip) return { isPlaying, progress: 1 };
  const clipDurationMs = clip.endMs - clip.startMs;
  return {
    isPlaying,
    progress: isPlaying ? (positionMs - clip.startMs) / clipDurationMs : 1,
    durationMs: clipDurationMs / rate,
  };
}

export function ShadowPanel({ controller }: { controller: PlayerController }) {
  const { t } = useTranslation();
  const { store } = controller;
  const hasLine = useStore(store, (state) => state.mode !== 'untimed');
  const segmentIndex = useStore(store, (state) => state.segmentIndex);
  const segmentCount = useStore(store, (state) => state.segmentCount);
  const original = useStore(store, useShallow(selectOriginal));

  return (
    <BottomPanel>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
          {t(hasLine ? 'player.shadowLine' : 'player.shadowPart')}
        </AppText>
        {hasLine && (
          <>
            <IconButton
              variant="plain"
              icon="chevron-up"
              label={t('player.previousLine')}
              isDisabled={segmentIndex === 0}
              onPress={() => controller.seekByStep(-1)}
            />
            <IconButton
              variant="plain"
              icon="chevron-down"
              label={t('player.nextLine')}
              isDisabled={segmentIndex === segmentCount - 1}
              onPress={() => controller.seekByStep(1)}
            />
          </>
        )}
        <IconButton
          icon="close"
          label={t('player.closeShadowMode')}
          onPress={controller.stopShadowing}
        />
      </View>
      <RecordAndCompare
        key={segmentIndex}
        variant="full"
        original={original}
        playOriginal={controller.playOriginal}
        stopOriginal={controller.pausePlayback}
      />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -4 },
  title: { flex: 1 },
});
