let notifyHolder: (() => void) | null = null;

/**
 * Makes the caller the only user of the microphone and the speaker, and calls the previous holder's `onLoss`.
 * Returns a function that releases the focus.
 */
export function requestAudioFocus(onLoss: () => void): () => void {
  notifyHolder?.();
  notifyHolder = onLoss;
  return () => {
    if (notifyHolder === onLoss) notifyHolder = null;
  };
}
