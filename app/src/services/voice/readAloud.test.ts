import { describe, expect, it, vi } from 'vitest';
import { MAX_UTTERANCE_LENGTH, startPlayback } from './readAloud';

const LONG_TEXT = 'Check the circuit for air. '.repeat(400).trim();

function createSynthesizer(speakText = async (_text) => {}) {
  return { speakText: vi.fn(speakText), stopSpeaking: vi.fn() };
}

async function listUtterances(text) {
  const synthesizer = createSynthesizer();
  await startPlayback(synthesizer, text).completion;
  return synthesizer.speakText.mock.calls.map(([utterance]) => utterance);
}

describe('startPlayback', () => {
  it('speaks every word of a long text in order', async () => {
    expect((await listUtterances(LONG_TEXT)).join(' ')).toBe(LONG_TEXT);
  });

  it.each([
    ['sentences', LONG_TEXT],
    ['one sentence', 'air '.repeat(2000)],
    ['one word', 'a'.repeat(7000)],
  ])('keeps each utterance of a long text of %s within the limit', async (_description, text) => {
    const lengths = (await listUtterances(text)).map((utterance) => utterance.length);

    expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_UTTERANCE_LENGTH);
  });

  it('speaks no further utterance after stop', async () => {
    const synthesizer = createSynthesizer();
    const playback = startPlayback(synthesizer, LONG_TEXT);

    playback.stop();
    await playback.completion;

    expect(synthesizer.speakText).toHaveBeenCalledOnce();
  });

  it('stops the active playback when another starts', async () => {
    const synthesizer = createSynthesizer(() => new Promise(() => {}));
    const firstPlayback = startPlayback(synthesizer, 'First');

    startPlayback(synthesizer, 'Second');
    await firstPlayback.completion;

    expect(synthesizer.stopSpeaking).toHaveBeenCalledOnce();
  });

  it('does not silence a later playback when a finished one is stopped', async () => {
    const synthesizer = createSynthesizer();
    const firstPlayback = startPlayback(synthesizer, 'First');
    await firstPlayback.completion;
    startPlayback(synthesizer, 'Second');

    firstPlayback.stop();

    expect(synthesizer.stopSpeaking).not.toHaveBeenCalled();
  });
});
