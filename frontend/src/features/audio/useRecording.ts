import { useEffect, useRef, useState } from 'react';

import { reportError } from '@/services/crashReporting';
import { useServices } from '@/services/services';

import { normalizeLevel } from './levels';
import { playFile } from './playMedia';
import { useExclusiveAudio } from './useExclusiveAudio';

const MAX_RECORDING_MS = 60_000;
/** Android writes no valid file for a shorter recording. */
const MIN_RECORDING_MS = 300;

interface Recording {
  /** Null until the recording has ended. */
  uri: string | null;
  durationMs: number;
  levels: number[];
}

export type RecordingProblem = 'microphoneDenied' | 'recordingFailed' | 'playbackFailed';

const EMPTY_RECORDING: Recording = { uri: null, durationMs: 0, levels: [] };

/** Keeps one recording of the learner, whose file is deleted by the next one or on unmount. */
export function useRecording() {
  const { audio } = useServices();
  const { runAudioTask, stopAudioTask } = useExclusiveAudio();
  const recorder = audio.useRecorder();
  const [recording, setRecording] = useState(EMPTY_RECORDING);
  const [isRecording, setIsRecording] = useState(false);
  const [playbackPositionMs, setPlaybackPositionMs] = useState<number | null>(null);
  const [problem, setProblem] = useState<RecordingProblem | null>(null);
  const isMountedRef = useRef(false);
  const isRecorderBusyRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const { uri } = recording;
  useEffect(() => (uri ? () => audio.deleteRecording(uri) : undefined), [audio, uri]);

  async function captureRecording(signal: AbortSignal) {
    let captured = EMPTY_RECORDING;
    setRecording(captured);
    setIsRecording(true);
    const capturedUri = await recorder.record(signal, ({ durationMs, levelDb }) => {
      const newLevels = levelDb === undefined ? [] : [normalizeLevel(levelDb)];
      captured = { uri: null, durationMs, levels: [...captured.levels, ...newLevels] };
      setRecording(captured);
      if (durationMs >= MAX_RECORDING_MS) stopAudioTask();
    });
    const isKept = isMountedRef.current && captured.durationMs >= MIN_RECORDING_MS;
    if (capturedUri && !isKept) audio.deleteRecording(capturedUri);
    setRecording(isKept ? { ...captured, uri: capturedUri } : EMPTY_RECORDING);
  }

  async function startRecording() {
    if (isRecorderBusyRef.current) return;
    isRecorderBusyRef.current = true;
    try {
      // The permission dialog takes the app out of the foreground, so it precedes the audio task.
      const isPermitted = await audio.requestMicrophone();
      setProblem(isPermitted ? null : 'microphoneDenied');
      if (isPermitted && isMountedRef.current) await runAudioTask(captureRecording);
    } catch (error) {
      // An unmount releases the recorder, which then throws as expected.
      if (isMountedRef.current) reportError(error);
      setRecording(EMPTY_RECORDING);
      setProblem('recordingFailed');
    } finally {
      isRecorderBusyRef.current = false;
      setIsRecording(false);
    }
  }

  async function playRecording() {
    if (!uri || !isMountedRef.current) return;
    setPlaybackPositionMs(0);
    try {
      await runAudioTask((signal) =>
        playFile(audio, uri, { signal, onProgress: setPlaybackPositionMs }),
      );
    } catch (error) {
      reportError(error);
      setProblem('playbackFailed');
    } finally {
      setPlaybackPositionMs(null);
    }
  }

  return {
    recording,
    isRecording,
    playbackPositionMs,
    problem,
    startRecording,
    playRecording,
    stopAudioTask,
  };
}
