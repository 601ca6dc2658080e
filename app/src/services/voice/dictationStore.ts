import { truncateText } from '@primed/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  RecognitionFailure,
  RecognitionResult,
  RecognitionSession,
  SpeechRecognizer,
} from '../../device/voice';
import { requestAudioFocus } from './audioFocus';
import { PERFUSION_VOCABULARY } from './perfusionVocabulary';
import { applyResult, formatTranscript, type Transcript } from './transcript';

export const FINAL_RESULT_TIMEOUT_MS = 3000;

export type DictationNotice =
  RecognitionFailure | 'length_limit' | 'download_pending' | 'download_complete' | 'download_failed';

export interface DictationState {
  status: 'idle' | 'starting' | 'listening' | 'stopping';
  notice: DictationNotice | null;
  /** The input volume from 0 to 1. */
  level: number;
  /** The length of the end of the text that the recognizer can still revise. */
  interimLength: number;
  startDictation(): Promise<void>;
  /** Stops recording, and still applies the recognizer's final result. */
  finishDictation(): void;
  /** Stops recording, and leaves the text as it is. */
  cancelDictation(): void;
  /** Cancels dictation if `text` did not come from it, so that no later result overwrites an edit. */
  handleTextChange(text: string): void;
  downloadLanguage(): Promise<void>;
  dismissNotice(): void;
}

export interface DictationTarget {
  text: string;
  maxLength: number;
  onChangeText(text: string): void;
}

interface Recording {
  session: RecognitionSession;
  transcript: Transcript;
  /** Every text passed to `onChangeText`, because the field can report one after a newer one was sent. */
  emittedTexts: Set<string>;
  releaseAudioFocus(): void;
  finalResultTimer?: ReturnType<typeof setTimeout>;
}

/** Creates the dictation state machine of one text field. `getTarget` returns that field's current props. */
export function createDictationStore(
  recognizer: SpeechRecognizer,
  getTarget: () => DictationTarget,
): StoreApi<DictationState> {
  return createStore<DictationState>((setState, getState) => {
    let recording: Recording | null = null;

    async function findStartFailure(): Promise<RecognitionFailure | null> {
      const support = await recognizer.getSupport();
      if (support !== 'available') return support;
      return (await recognizer.requestPermission()) ? null : 'permission_denied';
    }

    function startRecording(): void {
      recording = {
        releaseAudioFocus: requestAudioFocus(() => abortRecording(null)),
        transcript: { committedText: getTarget().text, interimText: '' },
        emittedTexts: new Set(),
        session: recognizer.startSession(PERFUSION_VOCABULARY, {
          onResult: handleResult,
          onLevel: (level) => setState({ level }),
          onEnd: handleEnd,
        }),
      };
      setState({ status: 'listening' });
    }

    function handleResult(result: RecognitionResult): void {
      if (!recording || !result.text.trim()) return;
      const { maxLength, onChangeText } = getTarget();
      recording.transcript = applyResult(recording.transcript, result);
      const fullText = formatTranscript(recording.transcript);
      const text = truncateText(fullText, maxLength);
      recording.emittedTexts.add(text);
      onChangeText(text);
      setState({ interimLength: recording.transcript.interimText.length });
      if (fullText.length >= maxLength) abortRecording('length_limit');
    }

    function handleEnd(failure: RecognitionFailure | null): void {
      // Recognizers also report an error for a requested stop, and for the silence after the last segment.
      const isTrailingSilence = failure === 'no_speech' && Boolean(recording?.emittedTexts.size);
      resetState(getState().status === 'stopping' || isTrailingSilence ? null : failure);
    }

    function abortRecording(notice: DictationNotice | null): void {
      recording?.session.abort();
      resetState(notice);
    }

    function resetState(notice: DictationNotice | null): void {
      clearTimeout(recording?.finalResultTimer);
      recording?.releaseAudioFocus();
      recording = null;
      setState({ status: 'idle', level: 0, interimLength: 0, notice });
    }

    return {
      status: 'idle',
      notice: null,
      level: 0,
      interimLength: 0,

      async startDictation() {
        if (getState().status === 'starting') return;
        abortRecording(null);
        setState({ status: 'starting' });
        try {
          const failure = await findStartFailure();
          if (getState().status !== 'starting') return;
          if (failure) resetState(failure);
          else startRecording();
        } catch {
          abortRecording('failed');
        }
      },

      finishDictation() {
        if (!recording || getState().status !== 'listening') return;
        setState({ status: 'stopping' });
        recording.finalResultTimer = setTimeout(() => abortRecording(null), FINAL_RESULT_TIMEOUT_MS);
        recording.session.stop();
      },

      cancelDictation: () => abortRecording(null),

      handleTextChange(text) {
        if (recording && !recording.emittedTexts.has(text)) abortRecording(null);
      },

      async downloadLanguage() {
        setState({ notice: 'download_pending' });
        const result = await recognizer.downloadLanguage().catch(() => 'failed' as const);
        if (getState().status === 'idle') setState({ notice: `download_${result}` });
      },

      dismissNotice: () => setState({ notice: null }),
    };
  });
}
