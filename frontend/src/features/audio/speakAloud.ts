import type { Language } from '@phrasefinch/contract/languages';
import i18next from 'i18next';
import { Linking, Platform } from 'react-native';

import { requestConfirmation } from '@/components/Confirmation';
import { showToast } from '@/components/Toast';
import { reportError } from '@/services/crashReporting';
import type { Speech } from '@/services/speech';

import type { PlaybackResult } from './playMedia';

const ANDROID_SPEECH_SETTINGS_ACTION = 'com.android.settings.TTS_SETTINGS';

interface SpeechRequest {
  text: string;
  language: Language;
  rate?: number;
  signal: AbortSignal;
}

async function explainMissingVoice(language: Language): Promise<void> {
  const isAndroid = Platform.OS === 'android';
  const languageName = i18next.t(`languages.${language}`);
  const isConfirmed = await requestConfirmation({
    title: i18next.t('audio.missingVoice.title', { language: languageName }),
    message: i18next.t(`audio.missingVoice.${isAndroid ? 'android' : 'ios'}`, {
      language: languageName,
    }),
    confirmLabel: i18next.t('common.openSettings'),
    cancelLabel: i18next.t('common.close'),
  });
  if (!isConfirmed) return;
  await (isAndroid ? Linking.sendIntent(ANDROID_SPEECH_SETTINGS_ACTION) : Linking.openSettings());
}

/** Speaks until the end or an abort. It tells the learner about a failure, and never rejects. */
export async function speakAloud(speech: Speech, request: SpeechRequest): Promise<PlaybackResult> {
  const { text, language, rate, signal } = request;
  if (signal.aborted) return 'stopped';

  function stopSpeaking() {
    speech.stopSpeaking().catch(reportError);
  }

  signal.addEventListener('abort', stopSpeaking);
  try {
    const result = await speech.speakText(text, language, rate);
    if (result !== 'missingVoice') return result;
    explainMissingVoice(language).catch(reportError);
  } catch (error) {
    reportError(error);
    showToast(i18next.t('audio.speechFailed'), 'danger');
  } finally {
    signal.removeEventListener('abort', stopSpeaking);
  }
  return 'unavailable';
}
