// An init script. Headless Chromium has no voices, and its own utterances accept no fake voice.
(() => {
  const UTTERANCE_DURATION_MS = 600;
  const LOCALES = ['en-US', 'zh-TW', 'zh-CN', 'ja-JP', 'ko-KR', 'es-ES', 'fr-FR', 'de-DE'];
  const voices = LOCALES.map((lang) => ({
    lang,
    name: `Fake ${lang}`,
    voiceURI: `fake-${lang}`,
    localService: true,
    default: lang === 'en-US',
  }));

  const queue = [];
  let timer;
  globalThis.spokenUtterances = [];

  function emitEvent(utterance, type, properties) {
    const event = Object.assign(new Event(type), properties);
    utterance.dispatchEvent(event);
    utterance[`on${type}`]?.(event);
  }

  function startNextUtterance() {
    const [utterance] = queue;
    if (!utterance) return;
    timer = setTimeout(() => {
      timer = setTimeout(() => {
        queue.shift();
        startNextUtterance();
        emitEvent(utterance, 'end');
      }, UTTERANCE_DURATION_MS);
      emitEvent(utterance, 'start');
    });
  }

  globalThis.SpeechSynthesisUtterance = class extends EventTarget {
    constructor(text = '') {
      super();
      Object.assign(this, { text, lang: '', rate: 1, pitch: 1, volume: 1, voice: null });
    }
  };

  const speechSynthesis = Object.assign(new EventTarget(), {
    getVoices: () => voices,
    speak: (utterance) => {
      const { text, lang, rate } = utterance;
      globalThis.spokenUtterances.push({ text, lang, rate });
      queue.push(utterance);
      if (queue.length === 1) startNextUtterance();
    },
    // As in Chromium, a cancelled utterance gets an error event and no end event.
    cancel: () => {
      clearTimeout(timer);
      for (const utterance of queue.splice(0)) {
        setTimeout(() => emitEvent(utterance, 'error', { error: 'interrupted' }));
      }
    },
  });
  Object.defineProperty(speechSynthesis, 'speaking', { get: () => queue.length > 0 });
  Object.defineProperty(globalThis, 'speechSynthesis', { value: speechSynthesis });
})();
