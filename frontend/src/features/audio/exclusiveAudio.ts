/** The playback or recording in progress, of which the whole app has one at most. */
let activeController: AbortController | undefined;

export interface ExclusiveAudio {
  /** Aborts any other audio task in the app, then runs `task`, which must end when its signal aborts. */
  runAudioTask: <Result>(task: (signal: AbortSignal) => Promise<Result>) => Promise<Result>;
  /** Aborts this owner's task, and no other. */
  stopAudioTask: () => void;
}

export function createExclusiveAudio(): ExclusiveAudio {
  let ownController: AbortController | undefined;
  return {
    runAudioTask(task) {
      activeController?.abort();
      ownController = new AbortController();
      activeController = ownController;
      return task(ownController.signal);
    },
    stopAudioTask: () => ownController?.abort(),
  };
}
