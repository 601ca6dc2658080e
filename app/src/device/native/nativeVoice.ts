import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';
import type { VoiceAdapters } from '../voice';
import { nativeSpeechRecognizer } from './nativeSpeechRecognizer';

export const nativeVoice: VoiceAdapters = {
  speechRecognizer: nativeSpeechRecognizer,

  speechSynthesizer: {
    speakText: (text) =>
      new Promise((resolve, reject) =>
        speak(text, {
          // Android passes this to Locale(language), which does not parse a region.
          language: Platform.OS === 'android' ? 'en' : 'en-US',
          // On iOS the app's session obeys the silent switch, and dictation leaves it in a low-volume mode.
          useApplicationAudioSession: false,
          onDone: () => resolve(),
          onStopped: () => resolve(),
          onError: reject,
        }),
      ),
    stopSpeaking: () => void stop(),
  },
};
