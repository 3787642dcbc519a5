import { setAudioModeAsync } from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import { createDeviceSpeech } from './speech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => undefined) }));
jest.mock('expo-speech', () => ({
  speak: jest.fn((_text, options) => options.onDone()),
  stop: jest.fn(async () => undefined),
  getAvailableVoicesAsync: jest.fn(),
}));

const speak = jest.mocked(ExpoSpeech.speak);

function installVoices(localesByIdentifier: Record<string, string>) {
  const voices = Object.entries(localesByIdentifier).map(
    ([identifier, language]) => ({ identifier, language }) as ExpoSpeech.Voice,
  );
  jest.mocked(ExpoSpeech.getAvailableVoicesAsync).mockResolvedValue(voices);
}

beforeEach(() => {
  jest.clearAllMocks();
  installVoices({ english: 'en-US' });
});

describe('speakText', () => {
  it('names the voice on Android, and only its locale on iOS', async () => {
    installVoices({ mainland: 'zh-CN', taiwan: 'zh-TW' });
    await createDeviceSpeech().speakText('你好', 'zh-Hant', 0.75);
    expect(speak.mock.calls[0]?.[1]).toMatchObject({
      language: 'zh-TW',
      voice: Platform.select({ android: 'taiwan' }),
      rate: 0.75,
    });
  });

  it('prefers a voice that works offline', async () => {
    installVoices({ 'es-es-x-eea-network': 'es-ES', 'es-us-x-sfb-local': 'es-US' });
    await createDeviceSpeech().speakText('Hola', 'es');
    expect(speak.mock.calls[0]?.[1]?.language).toBe('es-US');
  });

  it('does not read Mandarin with a Cantonese voice', async () => {
    installVoices({ cantonese: 'zh-HK' });
    expect(await createDeviceSpeech().speakText('你好', 'zh-Hant')).toBe('missingVoice');
  });

  it('finds a voice that was installed after a miss', async () => {
    const speech = createDeviceSpeech();
    await speech.speakText('Hallo', 'de');
    installVoices({ german: 'de' });
    expect(await speech.speakText('Hallo', 'de')).toBe('finished');
  });

  it('plays with the silent switch on', async () => {
    await createDeviceSpeech().speakText('Hello', 'en');
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true }),
    );
  });

  it('splits a text that Android would reject', async () => {
    await createDeviceSpeech().speakText('word '.repeat(900), 'en');
    expect(speak.mock.calls.map(([text]) => text.length)).toEqual([1_900, 1_900, 700]);
  });

  it('says nothing when it is stopped while the voices load', async () => {
    const speech = createDeviceSpeech();
    const resultPromise = speech.speakText('Hello', 'en');
    await speech.stopSpeaking();
    expect([await resultPromise, speak.mock.calls]).toEqual(['stopped', []]);
  });

  it('says only the later of two texts that start together', async () => {
    const speech = createDeviceSpeech();
    await Promise.all([speech.speakText('First', 'en'), speech.speakText('Second', 'en')]);
    expect(speak.mock.calls.map(([text]) => text)).toEqual(['Second']);
  });
});
