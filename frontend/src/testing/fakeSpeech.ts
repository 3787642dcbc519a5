import type { Language } from '@phrasefinch/contract/languages';

import type { Speech, SpeechResult } from '@/services/speech';

export interface FakeSpeech extends Speech {
  utterances: { text: string; language: Language; rate: number }[];
  /** Ends the utterance in progress, when `isManual` is set. */
  finishUtterance: () => void;
}

/** Every utterance ends at once with `result`, unless `isManual` is set. */
export function createFakeSpeech(
  options: { isManual?: boolean; result?: SpeechResult } = {},
): FakeSpeech {
  const { isManual = false, result = 'finished' } = options;
  const utterances: FakeSpeech['utterances'] = [];
  let endUtterance: ((result: SpeechResult) => void) | undefined;
  return {
    utterances,
    speakText(text, language, rate = 1) {
      utterances.push({ text, language, rate });
      return new Promise((resolve) => {
        endUtterance = resolve;
        if (!isManual) resolve(result);
      });
    },
    stopSpeaking: async () => endUtterance?.('stopped'),
    finishUtterance: () => endUtterance?.(result),
  };
}
