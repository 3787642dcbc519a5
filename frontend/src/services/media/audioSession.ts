import { setAudioModeAsync } from 'expo-audio';

/**
 * Without `playsInSilentMode`, the iOS silent switch mutes both playback and speech. `doNotMix`
 * takes the audio focus on Android, so that a call pauses playback.
 */
export function configureAudioSession(purpose: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    allowsRecording: purpose === 'recording',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
