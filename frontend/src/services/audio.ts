import { openAudio } from './media/audioPlayer';
import type { MediaPlayer } from './media/mediaPlayer';
import { deleteRecording, type Recorder, requestMicrophone, useRecorder } from './media/recorder';
import { openVideo } from './media/videoPlayer';

export interface Audio {
  /** Also plays the sound track of a video file. */
  openAudio: (uri: string) => MediaPlayer;
  openVideo: (uri: string) => MediaPlayer;
  /** Resolves to true if recording is permitted, and asks the learner where the system allows it. */
  requestMicrophone: () => Promise<boolean>;
  /** A hook, because expo-audio ties a recorder's lifetime to a component. */
  useRecorder: () => Recorder;
  deleteRecording: (uri: string) => void;
}

export function createDeviceAudio(): Audio {
  return { openAudio, openVideo, requestMicrophone, useRecorder, deleteRecording };
}
