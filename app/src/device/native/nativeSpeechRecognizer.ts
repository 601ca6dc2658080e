import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type {
  RecognitionFailure,
  RecognitionListener,
  RecognitionSession,
  RecognitionSupport,
  SpeechRecognizer,
} from '../voice';

const ANDROID_LOCALE = 'en-US';
// Below Android 13 the library uses the default recognizer, for which offline mode is only a preference.
const MIN_ANDROID_API_LEVEL = 33;
const MAX_VOLUME = 10;
const VOLUME_INTERVAL_MS = 100;

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionFailure>> = {
  'not-allowed': 'permission_denied',
  'service-not-allowed': Platform.OS === 'ios' ? 'service_disabled' : 'permission_denied',
  'language-not-supported': Platform.OS === 'ios' ? 'unavailable' : 'language_missing',
  'no-speech': 'no_speech',
  'speech-timeout': 'no_speech',
  interrupted: 'interrupted',
};

let lateStartSubscription: { remove(): void } | undefined;

export const nativeSpeechRecognizer: SpeechRecognizer = {
  getSupport,
  startSession,

  requestPermission: async () => (await ExpoSpeechRecognitionModule.requestPermissionsAsync()).granted,

  async downloadLanguage() {
    const { status } = await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({
      locale: ANDROID_LOCALE,
    });
    return status === 'download_success' ? 'complete' : 'pending';
  },
};

/**
 * On iOS, `supportsOnDeviceRecognition` describes only the current locale, and `start` silently uses Apple's
 * servers for a locale without on-device support. No other locale is therefore known to be safe.
 */
function getRecognitionLocale(): string {
  if (Platform.OS === 'android') return ANDROID_LOCALE;
  return new Intl.DateTimeFormat().resolvedOptions().locale.replace(/-u-.*/, '');
}

async function getSupport(): Promise<RecognitionSupport> {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return 'unavailable';
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return 'unavailable';
  const locale = getRecognitionLocale();
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  if (installedLocales.includes(locale)) return 'available';
  return locales.includes(locale) ? 'language_missing' : 'unavailable';
}

function startSession(contextualStrings: string[], listener: RecognitionListener): RecognitionSession {
  let hasStarted = false;
  lateStartSubscription?.remove();

  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('start', () => {
      hasStarted = true;
    }),
    ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) =>
      listener.onResult({ text: results[0]?.transcript ?? '', isFinal }),
    ),
    ExpoSpeechRecognitionModule.addListener('volumechange', ({ value }) =>
      listener.onLevel(Math.min(Math.max(value / MAX_VOLUME, 0), 1)),
    ),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      if (error === 'aborted') return;
      // iOS sends no `end` when it cannot create the recognizer.
      abortSession();
      listener.onEnd(FAILURES[error] ?? 'failed');
    }),
    ExpoSpeechRecognitionModule.addListener('end', () => {
      // Events carry no session id, and the `end` of an aborted session can arrive before this one starts.
      if (!hasStarted) return;
      removeSubscriptions();
      releaseAudioSession();
      listener.onEnd(null);
    }),
  ];

  function removeSubscriptions(): void {
    for (const subscription of subscriptions) subscription.remove();
  }

  function abortSession(): void {
    removeSubscriptions();
    const endSubscription = ExpoSpeechRecognitionModule.addListener('end', () => {
      endSubscription.remove();
      releaseAudioSession();
    });
    // iOS starts asynchronously, and an abort that precedes the start leaves the microphone on.
    if (!hasStarted) {
      lateStartSubscription = ExpoSpeechRecognitionModule.addListener('start', () =>
        ExpoSpeechRecognitionModule.abort(),
      );
    }
    ExpoSpeechRecognitionModule.abort();
  }

  ExpoSpeechRecognitionModule.start({
    lang: getRecognitionLocale(),
    requiresOnDeviceRecognition: true,
    interimResults: true,
    continuous: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    contextualStrings,
    iosTaskHint: 'dictation',
    volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
  });

  return {
    abort: abortSession,
    stop() {
      if (hasStarted) return ExpoSpeechRecognitionModule.stop();
      abortSession();
      listener.onEnd(null);
    },
  };
}

/** The library leaves the iOS audio session active, which keeps other apps' audio paused. */
function releaseAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  try {
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // Deactivation fails during a phone call, when the system has already taken the session.
  }
}
