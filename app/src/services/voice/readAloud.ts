import type { SpeechSynthesizer } from '../../device/voice';
import { requestAudioFocus } from './audioFocus';
import { toSpokenText } from './spokenText';

/** Android rejects an utterance of 4,000 characters or more. */
export const MAX_UTTERANCE_LENGTH = 3000;

export interface Playback {
  /** Resolves when the text has been spoken or the playback was stopped. */
  completion: Promise<void>;
  stop(): void;
}

/** Speaks plain `text`, after stopping any other playback or dictation. */
export function startPlayback(synthesizer: SpeechSynthesizer, text: string): Playback {
  let isActive = true;
  let resolveStopped: () => void;
  // Android sends no event for an utterance that is stopped while its engine initializes.
  const stopped = new Promise<void>((resolve) => (resolveStopped = resolve));
  const releaseAudioFocus = requestAudioFocus(stopPlayback);

  function stopPlayback(): void {
    if (!isActive) return;
    isActive = false;
    synthesizer.stopSpeaking();
    resolveStopped();
  }

  async function speakUtterances(): Promise<void> {
    for (const utterance of splitIntoUtterances(toSpokenText(text))) {
      if (!isActive) return;
      await synthesizer.speakText(utterance);
    }
  }

  const completion = Promise.race([speakUtterances(), stopped]).finally(() => {
    isActive = false;
    releaseAudioFocus();
  });
  return { completion, stop: stopPlayback };
}

/** Splits after a sentence where possible, and otherwise between words. */
function splitIntoUtterances(text: string): string[] {
  if (text.length <= MAX_UTTERANCE_LENGTH) return text ? [text] : [];
  const prefix = text.slice(0, MAX_UTTERANCE_LENGTH);
  const endIndex = prefix.lastIndexOf('. ') + 1 || prefix.lastIndexOf(' ') + 1 || MAX_UTTERANCE_LENGTH;
  return [text.slice(0, endIndex).trim(), ...splitIntoUtterances(text.slice(endIndex).trim())];
}
