import { type Audio, createDeviceAudio } from '@/services/audio';

/** Playback and recording work in a browser, where a recording is an object URL and not a file. */
export function createBrowserAudio(): Audio {
  return { ...createDeviceAudio(), deleteRecording: (uri) => URL.revokeObjectURL(uri) };
}
