import type { RecognitionResult } from '../../device/voice';

export interface Transcript {
  /** The typed text, followed by every final segment. */
  committedText: string;
  interimText: string;
}

/** Appends a final `result`, or replaces the interim segment. */
export function applyResult(transcript: Transcript, { text, isFinal }: RecognitionResult): Transcript {
  const segment = text.trim();
  if (!isFinal) return { ...transcript, interimText: segment };
  return { committedText: appendSegment(transcript.committedText, segment), interimText: '' };
}

export function formatTranscript({ committedText, interimText }: Transcript): string {
  return appendSegment(committedText, interimText);
}

function appendSegment(text: string, segment: string): string {
  // A period before a digit is a decimal point: "2" and ".5" must not merge into "2.5".
  const startsWithPunctuation = /^[.,;:?!](?!\d)/.test(segment);
  const needsSpace = /\S$/.test(text) && segment !== '' && !startsWithPunctuation;
  return needsSpace ? `${text} ${segment}` : text + segment;
}
