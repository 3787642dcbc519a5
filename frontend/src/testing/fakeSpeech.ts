import type { Language } from '@phrasefinch/contract/languages';

import type { Speech, SpeechResult } from '@/services/speech';

export interface FakeSpeech extends Speech {
  utterances: { text: string; language: Language; rate: number }[];
}

/** Every utterance ends at once with `result`, or with `isManual` lasts until it is stopped. */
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
  };
}
