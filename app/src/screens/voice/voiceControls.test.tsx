import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState, TextInput } from 'react-native';
import { openTestPhone } from '../../testing/testPhone';
import { DictationButton } from './DictationButton';
import { DictationStatus } from './DictationStatus';
import { ReadAloudButton } from './ReadAloudButton';
import { useDictation } from './useDictation';

function VoiceScreen() {
  const [text, setText] = useState('Adult');
  const dictation = useDictation({ text, maxLength: 100, onChangeText: setText });
  return (
    <>
      <TextInput aria-label="Question" value={text} onChangeText={setText} />
      <DictationStatus dictation={dictation} />
      <DictationButton dictation={dictation} />
      <ReadAloudButton getText={() => 'Cool to 32–34 °C'} />
    </>
  );
}

async function renderVoiceScreen(recognizerOverrides = {}) {
  const session = { stop: jest.fn(), abort: jest.fn() };
  const speechRecognizer = {
    getSupport: async () => 'available',
    requestPermission: async () => true,
    downloadLanguage: async () => 'complete',
    startSession: jest.fn(() => session),
    ...recognizerOverrides,
  };
  const speechSynthesizer = { speakText: jest.fn(() => new Promise(() => {})), stopSpeaking: jest.fn() };
  const phone = await openTestPhone({ adapters: { speechRecognizer, speechSynthesizer } });
  return { ...phone.adapters, ...(await phone.renderScreen(VoiceScreen)), session };
}

function tapButton(name) {
  return act(async () => void fireEvent.press(screen.getByRole('button', { name })));
}

function moveToBackground() {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('dictation', () => {
  it('appends each live transcript to the typed text', async () => {
    const { speechRecognizer } = await renderVoiceScreen();
    await tapButton('Dictate');
    const [, listener] = speechRecognizer.startSession.mock.lastCall;

    act(() => listener.onResult({ text: 'on', isFinal: false }));
    act(() => listener.onResult({ text: 'on ECMO', isFinal: false }));

    expect(screen.getByLabelText('Question')).toHaveDisplayValue('Adult on ECMO');
  });

  it('stops on a second tap', async () => {
    const { session } = await renderVoiceScreen();
    await tapButton('Dictate');

    await tapButton('Stop dictating');

    expect(session.stop).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['the screen loses focus', ({ navigation }) => navigation.navigate('Previous')],
    ['the app moves to the background', moveToBackground],
    ['the text is cleared', () => fireEvent.changeText(screen.getByLabelText('Question'), '')],
  ])('aborts when %s', async (_description, interruptDictation) => {
    const phone = await renderVoiceScreen();
    await tapButton('Dictate');

    await act(async () => interruptDictation(phone));

    expect(phone.session.abort).toHaveBeenCalledTimes(1);
  });

  it('starts after a permission prompt that pauses the app', async () => {
    await renderVoiceScreen({
      async requestPermission() {
        moveToBackground();
        return true;
      },
    });

    await tapButton('Dictate');

    expect(screen.getByText('Listening on this phone')).toBeOnTheScreen();
  });

  it('links to Settings when permission is denied', async () => {
    const { openSettings } = await renderVoiceScreen({ requestPermission: async () => false });
    await tapButton('Dictate');

    await tapButton('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('downloads a missing language on request', async () => {
    await renderVoiceScreen({ getSupport: async () => 'language_missing' });
    await tapButton('Dictate');

    await tapButton('Download');

    expect(screen.getByText(/English is installed/)).toBeOnTheScreen();
  });
});

describe('ReadAloudButton', () => {
  it('speaks notation as words', async () => {
    const { speechSynthesizer } = await renderVoiceScreen();

    await tapButton('Read aloud');

    expect(speechSynthesizer.speakText).toHaveBeenCalledWith('Cool to 32 to 34 degrees Celsius.');
  });

  it.each(['Stop reading', 'Dictate'])('stops when "%s" is tapped', async (buttonName) => {
    const { speechSynthesizer } = await renderVoiceScreen();
    await tapButton('Read aloud');

    await tapButton(buttonName);

    expect(speechSynthesizer.stopSpeaking).toHaveBeenCalledTimes(1);
  });

  it('stops when the screen closes', async () => {
    const { speechSynthesizer, navigation } = await renderVoiceScreen();
    await tapButton('Read aloud');

    await act(async () => navigation.goBack());

    expect(speechSynthesizer.stopSpeaking).toHaveBeenCalledTimes(1);
  });

  it('shows a message when the synthesizer fails', async () => {
    const { speechSynthesizer } = await renderVoiceScreen();
    speechSynthesizer.speakText.mockRejectedValue(new Error('No engine'));

    await tapButton('Read aloud');

    expect(await screen.findByText(/Couldn’t read this aloud/)).toBeOnTheScreen();
  });
});
