import {
  type AudioRecorder,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
} from 'expo-audio';
import { File } from 'expo-file-system';

import { configureAudioSession } from './audioSession';
import { waitForDelay } from './waitForDelay';

const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  isMeteringEnabled: true,
};
const METERING_INTERVAL_MS = 80;
/** expo-video resets the iOS audio session on a queue of its own, just after it pauses. */
const SESSION_RESET_DELAY_MS = 150;

interface RecordingProgress {
  durationMs: number;
  /** In decibels relative to full scale, where the device measures it. */
  levelDb: number | undefined;
}

export interface Recorder {
  /**
   * Records until `signal` is aborted or the system interrupts. Resolves to the file's URI, or to
   * null if recording had not begun.
   */
  record: (
    signal: AbortSignal,
    onProgress: (progress: RecordingProgress) => void,
  ) => Promise<string | null>;
}

export async function requestMicrophone(): Promise<boolean> {
  return (await requestRecordingPermissionsAsync()).granted;
}

export function deleteRecording(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

async function recordToFile(
  recorder: AudioRecorder,
  ...[signal, onProgress]: Parameters<Recorder['record']>
): Promise<string | null> {
  await waitForDelay(SESSION_RESET_DELAY_MS, signal);
  if (signal.aborted) return null;

  let uri: string | null = null;
  try {
    await configureAudioSession('recording');
    // Without options, iOS records into the previous file again.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    // A recorder that is released on unmount throws on every access, so its URI is read early.
    uri = recorder.uri;
    recorder.record();
    while (!signal.aborted) {
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      if (!isRecording) break;
      onProgress({ durationMs: durationMillis, levelDb: metering });
      await waitForDelay(METERING_INTERVAL_MS, signal);
    }
    await recorder.stop();
    return recorder.uri;
  } catch (error) {
    if (uri) deleteRecording(uri);
    throw error;
  } finally {
    await configureAudioSession('playback');
  }
}

export function useRecorder(): Recorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return { record: (signal, onProgress) => recordToFile(recorder, signal, onProgress) };
}
