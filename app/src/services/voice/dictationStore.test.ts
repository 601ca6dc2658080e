import { afterEach, describe, expect, it, vi } from 'vitest';
import { requestAudioFocus } from './audioFocus';
import { createDictationStore, FINAL_RESULT_TIMEOUT_MS } from './dictationStore';

function createDictation({ text = '', maxLength = 100, support = 'available', isGranted = true } = {}) {
  const session = { stop: vi.fn(), abort: vi.fn() };
  const recognizer = {
    getSupport: vi.fn(async () => support),
    requestPermission: async () => isGranted,
    downloadLanguage: vi.fn(),
    startSession: vi.fn(() => session),
  };
  const field = { text, maxLength, onChangeText: (newText) => (field.text = newText) };
  const { getState } = createDictationStore(recognizer, () => field);
  return { getState, recognizer, session, field };
}

async function startListening(options?) {
  const dictation = createDictation(options);
  await dictation.getState().startDictation();
  return { ...dictation, listener: dictation.recognizer.startSession.mock.lastCall?.[1] };
}

afterEach(() => vi.useRealTimers());

describe('starting dictation', () => {
  it.each([
    [{ support: 'unavailable' }, 'unavailable'],
    [{ support: 'language_missing' }, 'language_missing'],
    [{ isGranted: false }, 'permission_denied'],
  ])('with %j reports %s instead of recording', async (options, notice) => {
    const { getState, recognizer } = await startListening(options);

    expect(getState()).toMatchObject({ status: 'idle', notice });
    expect(recognizer.startSession).not.toHaveBeenCalled();
  });

  it('reports a failure when the support check rejects', async () => {
    const { getState, recognizer } = createDictation();
    recognizer.getSupport.mockRejectedValue(new Error('error_14'));

    await getState().startDictation();

    expect(getState()).toMatchObject({ status: 'idle', notice: 'failed' });
  });

  it('starts one session for two simultaneous requests', async () => {
    const { getState, recognizer } = createDictation();

    await Promise.all([getState().startDictation(), getState().startDictation()]);

    expect(recognizer.startSession).toHaveBeenCalledOnce();
  });

  it('does not record when canceled during the permission prompt', async () => {
    const { getState, recognizer } = createDictation();
    const startPromise = getState().startDictation();

    getState().cancelDictation();
    await startPromise;

    expect(recognizer.startSession).not.toHaveBeenCalled();
  });
});

describe('while listening', () => {
  it('cuts the text at maxLength', async () => {
    const { listener, field } = await startListening({ text: 'Adult', maxLength: 8 });

    listener.onResult({ text: 'on bypass', isFinal: false });

    expect(field.text).toBe('Adult on');
  });

  it('stops with a notice at maxLength', async () => {
    const { listener, getState } = await startListening({ maxLength: 4 });

    listener.onResult({ text: 'on bypass', isFinal: false });

    expect(getState()).toMatchObject({ status: 'idle', notice: 'length_limit' });
  });

  it('keeps the interim text when the final result is empty', async () => {
    const { listener, field } = await startListening();
    listener.onResult({ text: 'on bypass', isFinal: false });

    listener.onResult({ text: '', isFinal: true });

    expect(field.text).toBe('on bypass');
  });

  it('aborts when the user edits the text', async () => {
    const { getState, session } = await startListening();

    getState().handleTextChange('typed');

    expect(session.abort).toHaveBeenCalledOnce();
  });

  it('continues when the field reports an earlier transcript late', async () => {
    const { listener, getState } = await startListening();
    listener.onResult({ text: 'on', isFinal: false });
    listener.onResult({ text: 'on bypass', isFinal: false });

    getState().handleTextChange('on');

    expect(getState().status).toBe('listening');
  });

  it('aborts when it loses the audio focus', async () => {
    const { session } = await startListening();

    requestAudioFocus(() => {});

    expect(session.abort).toHaveBeenCalledOnce();
  });

  it('reports no_speech when nothing was recognized', async () => {
    const { listener, getState } = await startListening();

    listener.onEnd('no_speech');

    expect(getState().notice).toBe('no_speech');
  });

  it('does not report no_speech for the silence after speech', async () => {
    const { listener, getState } = await startListening();
    listener.onResult({ text: 'on bypass', isFinal: true });

    listener.onEnd('no_speech');

    expect(getState().notice).toBeNull();
  });
});

describe('finishing dictation', () => {
  it('applies the final result that follows the stop', async () => {
    const { listener, getState, field } = await startListening();
    listener.onResult({ text: 'target a', isFinal: false });

    getState().finishDictation();
    listener.onResult({ text: 'Target ACT?', isFinal: true });
    listener.onEnd(null);

    expect(field.text).toBe('Target ACT?');
  });

  it('aborts a session that does not end', async () => {
    vi.useFakeTimers();
    const { getState, session } = await startListening();

    getState().finishDictation();
    vi.advanceTimersByTime(FINAL_RESULT_TIMEOUT_MS);

    expect(session.abort).toHaveBeenCalledOnce();
  });
});

describe('downloading the language', () => {
  it('reports a rejected download', async () => {
    const { getState, recognizer } = createDictation();
    recognizer.downloadLanguage.mockRejectedValue(new Error('error_2'));

    await getState().downloadLanguage();

    expect(getState().notice).toBe('download_failed');
  });
});

describe('interimLength', () => {
  it.each([
    [false, 6],
    [true, 0],
  ])('after a result with isFinal %s is %i', async (isFinal, expectedLength) => {
    const { getState, listener } = await startListening({ text: 'Target ACT' });

    listener.onResult({ text: 'on CPB', isFinal });

    expect(getState().interimLength).toBe(expectedLength);
  });

  it('is 0 after dictation is canceled', async () => {
    const { getState, listener } = await startListening();
    listener.onResult({ text: 'on CPB', isFinal: false });

    getState().cancelDictation();

    expect(getState().interimLength).toBe(0);
  });
});
