import { speak } from 'expo-speech';
import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { nativeVoice } from './nativeVoice';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-speech-recognition', () => {
  const emitter = new (require('node:events').EventEmitter)();
  return {
    ExpoSpeechRecognitionModule: {
      emitter,
      addListener(eventName, listener) {
        emitter.on(eventName, listener);
        return { remove: () => emitter.off(eventName, listener) };
      },
      start: jest.fn(),
      stop: jest.fn(),
      abort: jest.fn(),
      supportsOnDeviceRecognition: jest.fn(),
      getSupportedLocales: jest.fn(),
      androidTriggerOfflineModelDownload: jest.fn(),
      setAudioSessionActiveIOS: jest.fn(),
    },
  };
});

const { speechRecognizer, speechSynthesizer } = nativeVoice;
const { emitter } = nativeModule;

function requestSession() {
  const listener = { onResult: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };
  return { listener, session: speechRecognizer.startSession(['ECMO'], listener) };
}

function startSession() {
  const request = requestSession();
  emitter.emit('start');
  return request;
}

function setPhoneLocale(locale) {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale });
}

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.clearAllMocks();
  emitter.removeAllListeners();
  setPhoneLocale('en-US');
  setApiLevel(33);
  nativeModule.supportsOnDeviceRecognition.mockReturnValue(true);
  nativeModule.getSupportedLocales.mockResolvedValue({ locales: ['en-US'], installedLocales: ['en-US'] });
});

describe('speechRecognizer', () => {
  it('is available when the locale is installed', async () => {
    expect(await speechRecognizer.getSupport()).toBe('available');
  });

  it('is unavailable without on-device support', async () => {
    nativeModule.supportsOnDeviceRecognition.mockReturnValue(false);

    expect(await speechRecognizer.getSupport()).toBe('unavailable');
  });

  it('requests continuous on-device recognition with interim results and the vocabulary', () => {
    startSession();

    expect(nativeModule.start.mock.lastCall[0]).toMatchObject({
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      contextualStrings: ['ECMO'],
    });
  });

  it.each([
    [[{ transcript: 'Target ACT' }], 'Target ACT'],
    [[], ''],
  ])('reports the results %j as %j', (results, text) => {
    const { listener } = startSession();

    emitter.emit('result', { results, isFinal: true });

    expect(listener.onResult).toHaveBeenCalledWith({ text, isFinal: true });
  });

  it.each([
    ['not-allowed', 'permission_denied'],
    ['service-not-allowed', Platform.select({ ios: 'service_disabled', android: 'permission_denied' })],
    ['language-not-supported', Platform.select({ ios: 'unavailable', android: 'language_missing' })],
    ['no-speech', 'no_speech'],
    ['interrupted', 'interrupted'],
    ['audio-capture', 'failed'],
  ])('ends once after the error %s, with %s', (error, failure) => {
    const { listener } = startSession();

    emitter.emit('error', { error });
    emitter.emit('end');

    expect(listener.onEnd.mock.calls).toEqual([[failure]]);
  });

  it('ignores the late events of an aborted session', () => {
    startSession().session.abort();
    const { listener } = requestSession();

    emitter.emit('error', { error: 'aborted' });
    emitter.emit('end');

    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  it.each(['stop', 'abort'])('aborts a recording that starts after %s', (method) => {
    requestSession().session[method]();
    nativeModule.abort.mockClear();

    emitter.emit('start');

    expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  });

  it('does not abort the session that follows one that never started', () => {
    requestSession().session.abort();
    nativeModule.abort.mockClear();

    startSession();

    expect(nativeModule.abort).not.toHaveBeenCalled();
  });

  it.each(['stop', 'abort'])('leaves no subscription after %s', (method) => {
    startSession().session[method]();

    emitter.emit('end');

    expect(emitter.eventNames()).toEqual([]);
  });
});

if (Platform.OS === 'ios') {
  describe('speechRecognizer on iOS', () => {
    it('recognizes in the locale whose on-device support was checked', () => {
      setPhoneLocale('en-GB-u-hc-h23');

      startSession();

      expect(nativeModule.start.mock.lastCall[0].lang).toBe('en-GB');
    });

    it('is unavailable when the current locale has no recognizer', async () => {
      setPhoneLocale('en-DE');

      expect(await speechRecognizer.getSupport()).toBe('unavailable');
    });

    it('deactivates the audio session at the end', () => {
      startSession().session.stop();

      emitter.emit('end');

      expect(nativeModule.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, expect.anything());
    });
  });
} else {
  describe('speechRecognizer on Android', () => {
    it('is unavailable on Android 12, although the library reports support', async () => {
      setApiLevel(32);

      expect(await speechRecognizer.getSupport()).toBe('unavailable');
    });

    it('reports a language that is not installed', async () => {
      nativeModule.getSupportedLocales.mockResolvedValue({ locales: ['en-US'], installedLocales: [] });

      expect(await speechRecognizer.getSupport()).toBe('language_missing');
    });

    it.each([
      ['download_success', 'complete'],
      ['download_scheduled', 'pending'],
      ['opened_dialog', 'pending'],
    ])('reports the download status %s as %s', async (status, expected) => {
      nativeModule.androidTriggerOfflineModelDownload.mockResolvedValue({ status });

      expect(await speechRecognizer.downloadLanguage()).toBe(expected);
    });
  });
}

describe('speechSynthesizer', () => {
  it.each(['onDone', 'onStopped'])('resolves on %s', async (callbackName) => {
    speak.mockImplementationOnce((_text, options) => options[callbackName]());

    await expect(speechSynthesizer.speakText('Text')).resolves.toBeUndefined();
  });

  it('speaks in an audio session of its own', () => {
    void speechSynthesizer.speakText('Text');

    expect(speak.mock.lastCall[1].useApplicationAudioSession).toBe(false);
  });
});
