export type RecognitionSupport = 'available' | 'language_missing' | 'unavailable';

export type RecognitionFailure =
  | 'permission_denied'
  | 'unavailable'
  | 'service_disabled'
  | 'language_missing'
  | 'no_speech'
  | 'interrupted'
  | 'failed';

/** One segment of speech. An interim result is replaced by the next result. */
export interface RecognitionResult {
  text: string;
  isFinal: boolean;
}

export interface RecognitionListener {
  onResult(result: RecognitionResult): void;
  /** `level` is the input volume from 0 to 1. */
  onLevel(level: number): void;
  /** The last call of a session. */
  onEnd(failure: RecognitionFailure | null): void;
}

export interface RecognitionSession {
  /** Stops recording. The last result and `onEnd` follow. */
  stop(): void;
  /** Stops recording. The listener receives no further call. */
  abort(): void;
}

/** On-device speech recognition. */
export interface SpeechRecognizer {
  getSupport(): Promise<RecognitionSupport>;
  requestPermission(): Promise<boolean>;
  /** Resolves with `pending` if the system continues the download on its own. */
  downloadLanguage(): Promise<'complete' | 'pending'>;
  /** `getSupport` must have returned `available`: otherwise the system falls back to a network service. */
  startSession(contextualStrings: string[], listener: RecognitionListener): RecognitionSession;
}

export interface SpeechSynthesizer {
  /** Resolves when `text` has been spoken or stopped. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): void;
}

export interface VoiceAdapters {
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
}
