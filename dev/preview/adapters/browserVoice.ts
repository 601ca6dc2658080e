import type {
  RecognitionSupport,
  SpeechRecognizer,
  SpeechSynthesizer,
  VoiceAdapters,
} from '@primed/app/src/device/voice';

const SCRIPTED_WORDS = 'What gradient is recommended when rewarming from hypothermia?'.split(' ');
const WORD_INTERVAL_MS = 250;

/** Set to `unavailable` or `language_missing` to preview a phone without on-device recognition. */
const SUPPORT_STORAGE_KEY = 'preview.recognitionSupport';

/** Plays a scripted transcript and records nothing: a browser's own recognizer sends audio to its vendor. */
const speechRecognizer: SpeechRecognizer = {
  getSupport: async () => (localStorage.getItem(SUPPORT_STORAGE_KEY) as RecognitionSupport) ?? 'available',

  async requestPermission() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    if (state !== 'prompt') return state === 'granted';
    // Opening the microphone is the only way to show the browser's permission prompt.
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
    stream?.getTracks().forEach((track) => track.stop());
    return stream !== null;
  },

  async downloadLanguage() {
    localStorage.removeItem(SUPPORT_STORAGE_KEY);
    return 'complete';
  },

  startSession(_contextualStrings, listener) {
    let wordCount = 0;
    const getText = (): string => SCRIPTED_WORDS.slice(0, wordCount).join(' ');
    const timer = setInterval(() => {
      const isSpeaking = wordCount++ < SCRIPTED_WORDS.length;
      listener.onLevel(isSpeaking ? 0.5 + Math.random() / 2 : Math.random() / 5);
      if (isSpeaking) listener.onResult({ text: getText(), isFinal: false });
    }, WORD_INTERVAL_MS);
    return {
      abort: () => clearInterval(timer),
      stop() {
        clearInterval(timer);
        listener.onResult({ text: getText(), isFinal: true });
        listener.onEnd(null);
      },
    };
  },
};

let finishUtterance: (() => void) | undefined;

/** Uses a local voice. Without one, as in headless Chromium, it is silent for as long as speech would take. */
const speechSynthesizer: SpeechSynthesizer = {
  speakText: (text) =>
    new Promise((resolve) => {
      finishUtterance = resolve;
      const voice = speechSynthesis
        .getVoices()
        .find(({ localService, lang }) => localService && lang.startsWith('en'));
      if (!voice) return void setTimeout(resolve, text.split(' ').length * WORD_INTERVAL_MS);
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice = voice;
      utterance.onend = utterance.onerror = () => resolve();
      speechSynthesis.speak(utterance);
    }),

  stopSpeaking() {
    speechSynthesis.cancel();
    finishUtterance?.();
  },
};

// Chromium loads its voices after the first request for them.
speechSynthesis.getVoices();

export const browserVoice: VoiceAdapters = { speechRecognizer, speechSynthesizer };
