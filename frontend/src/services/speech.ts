import type { Language } from '@phrasefinch/contract/languages';
import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import { configureAudioSession } from './media/audioSession';
import { findVoice } from './media/voices';
import { waitForDelay } from './media/waitForDelay';

/** The voice list waits for the speech engine to start, and has no timeout of its own. */
const VOICE_LIST_TIMEOUT_MS = 5_000;
/** Android rejects an utterance of over 4,000 UTF-16 units. Parts end at a space where there is one. */
const UTTERANCE_PART_PATTERN = /[^]{1,1900}(?:\s|$)|[^]{1,1900}/gu;

export type SpeechResult = 'finished' | 'stopped' | 'missingVoice';

export interface Speech {
  /** Stops the current utterance, speaks `text`, and resolves when it has ended. */
  speakText: (text: string, language: Language, rate?: number) => Promise<SpeechResult>;
  stopSpeaking: () => Promise<void>;
}

function speakUtterance(
  text: string,
  voice: ExpoSpeech.Voice,
  rate: number,
  signal: AbortSignal,
): Promise<SpeechResult> {
  if (signal.aborted) return Promise.resolve('stopped');
  return new Promise((resolve, reject) => {
    // The engines differ in what they report for a stopped utterance: done, stopped or an error.
    signal.addEventListener('abort', () => resolve('stopped'));
    ExpoSpeech.speak(text, {
      language: voice.language,
      // On Android, expo-speech cannot parse a tag with a region and falls back to the phone's
      // language. On iOS, the tag alone selects the voice that the learner chose in Settings.
      voice: Platform.OS === 'android' ? voice.identifier : undefined,
      rate,
      onDone: () => resolve('finished'),
      onStopped: () => resolve('stopped'),
      onError: reject,
    });
  });
}

export function createDeviceSpeech(): Speech {
  let voices: ExpoSpeech.Voice[] = [];
  let currentRequest: AbortController | undefined;

  /** Lists the voices again after a miss, since the learner may have installed one. */
  async function loadVoice(language: Language, signal: AbortSignal) {
    if (!findVoice(voices, language)) {
      const timeout = waitForDelay(VOICE_LIST_TIMEOUT_MS, signal);
      voices = (await Promise.race([ExpoSpeech.getAvailableVoicesAsync(), timeout])) ?? voices;
    }
    return findVoice(voices, language);
  }

  function stopSpeaking(): Promise<void> {
    currentRequest?.abort();
    return ExpoSpeech.stop();
  }

  async function speakText(text: string, language: Language, rate = 1): Promise<SpeechResult> {
    const stopPromise = stopSpeaking();
    const request = new AbortController();
    currentRequest = request;
    try {
      const [voice] = await Promise.all([
        loadVoice(language, request.signal),
        configureAudioSession('playback'),
        stopPromise,
      ]);
      if (request.signal.aborted) return 'stopped';
      if (!voice) return 'missingVoice';
      for (const part of text.match(UTTERANCE_PART_PATTERN) ?? []) {
        const result = await speakUtterance(part, voice, rate, request.signal);
        if (result !== 'finished') return result;
      }
      return 'finished';
    } finally {
      request.abort();
    }
  }

  return { speakText, stopSpeaking };
}
