import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { reportError } from '@/services/crashReporting';
import { spacing } from '@/theme/metrics';

import { TrackRow } from './TrackRow';
import { type RecordingProblem, useRecording } from './useRecording';
import { Waveform } from './Waveform';

interface RecordAndCompareProps {
  /** Resolves when the original has ended. The result `'stopped'` also ends a comparison. */
  playOriginal: () => Promise<unknown>;
  stopOriginal: () => void;
  /** `full` has an Original row as in shadow mode; `compact` has a Listen button as in the Pronunciation Map. */
  variant: 'full' | 'compact';
  /** The state that the Original row shows. `progress` is from 0 to 1. */
  original?: { isPlaying: boolean; progress: number; durationMs?: number };
}

/** Record, waveform, compare and the microphone-denied state, for use inside a BottomPanel. Change its `key` to discard the recording. */
export function RecordAndCompare({
  playOriginal,
  stopOriginal,
  variant,
  original,
}: RecordAndCompareProps) {
  const { t } = useTranslation();
  const {
    recording,
    isRecording,
    playbackPositionMs,
    problem,
    startRecording,
    playRecording,
    stopAudioTask,
  } = useRecording();
  const [isComparing, setIsComparing] = useState(false);
  const isFull = variant === 'full';
  const hasRecording = recording.uri !== null;
  const isOriginalPlaying = original?.isPlaying ?? false;
  const isRecordingPlaying = playbackPositionMs !== null;

  async function playBoth() {
    if (isComparing) return;
    setIsComparing(true);
    if ((await playOriginal()) !== 'stopped') await playRecording();
    setIsComparing(false);
  }

  return (
    <>
      <View style={styles.tracks}>
        {isFull && (
          <TrackRow
            name={t('audio.original')}
            buttonLabel={t(isOriginalPlaying ? 'audio.stopOriginal' : 'audio.playOriginal')}
            durationMs={original?.durationMs}
            isPlaying={isOriginalPlaying}
            isDisabled={isRecording}
            onPress={isOriginalPlaying ? stopOriginal : () => void playOriginal()}
          >
            <ProgressBar
              key={String(isOriginalPlaying)}
              label={t('audio.original')}
              progress={original?.progress ?? 1}
            />
          </TrackRow>
        )}
        {problem && <ProblemNotice problem={problem} />}
        {(hasRecording || isRecording || (isFull && !problem)) && (
          <View style={styles.recordingRow}>
            <View style={styles.recordingTrack}>
              <TrackRow
                name={t('audio.you')}
                buttonLabel={t(isRecordingPlaying ? 'audio.stopYours' : 'audio.playYours')}
                durationMs={recording.durationMs}
                isPlaying={isRecordingPlaying}
                isDisabled={!hasRecording}
                onPress={isRecordingPlaying ? stopAudioTask : () => void playRecording()}
              >
                {hasRecording || isRecording ? (
                  <Waveform
                    levels={recording.levels}
                    isLive={isRecording}
                    progress={isRecordingPlaying ? playbackPositionMs / recording.durationMs : 1}
                  />
                ) : (
                  <AppText variant="secondary" color="textSecondary">
                    {t('audio.noRecording')}
                  </AppText>
                )}
              </TrackRow>
            </View>
            {!isFull && (
              <IconButton
                icon="swap-vertical"
                label={t('audio.compare')}
                isDisabled={!hasRecording}
                onPress={() => void playBoth()}
              />
            )}
          </View>
        )}
      </View>
      <ButtonRow>
        <BlockButton
          variant="secondary"
          icon={isFull ? 'swap-vertical' : 'volume-high'}
          label={t(isFull ? 'audio.compare' : 'audio.listen')}
          isDisabled={isFull ? !hasRecording : isRecording}
          onPress={() => void (isFull ? playBoth() : playOriginal())}
        />
        <BlockButton
          variant={isRecording ? 'danger' : 'primary'}
          icon={isRecording ? 'stop' : 'mic'}
          label={t(isRecording ? 'audio.stop' : 'audio.record')}
          onPress={isRecording ? stopAudioTask : () => void startRecording()}
        />
      </ButtonRow>
    </>
  );
}

function ProblemNotice({ problem }: { problem: RecordingProblem }) {
  const { t } = useTranslation();
  if (problem !== 'microphoneDenied')
    return <Notice tone="danger" message={t(`audio.${problem}`)} />;
  return (
    <Notice
      icon="mic-off"
      message={t('audio.microphoneDenied')}
      action={{
        label: t('common.openSettings'),
        onPress: () => void Linking.openSettings().catch(reportError),
      }}
    />
  );
}

const styles = StyleSheet.create({
  tracks: { gap: spacing.sm },
  recordingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  recordingTrack: { flex: 1 },
});
