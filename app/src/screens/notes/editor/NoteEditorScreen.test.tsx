import { randomUUID } from 'node:crypto';
import { runInNewContext } from 'node:vm';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { saveNote } from '../../../database/notes';
import { findRecord } from '../../../database/records';
import { nativeRichText } from '../../../device/native/nativeRichText';
import { openTestPhone } from '../../../testing/testPhone';
import { NoteEditorScreen } from './NoteEditorScreen';

const mockWebView = { postMessage: jest.fn(), injectJavaScript: jest.fn(), requestFocus: jest.fn() };

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockWebView);
    return <View {...props} testID="webView" />;
  }
  return { WebView };
});

// Delays TenTap's own timers and the autosave until a test advances the clock.
beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.useRealTimers());

const getWebViewProps = () => screen.getByTestId('webView', { includeHiddenElements: true }).props;

function postFromPage(type, payload?) {
  return act(async () =>
    getWebViewProps().onMessage({ nativeEvent: { data: JSON.stringify({ type, payload }) } }),
  );
}

function replyToHtmlRequest() {
  const actions = mockWebView.postMessage.mock.calls.map(([message]) => JSON.parse(message).payload);
  return postFromPage('send-html-back', actions.findLast(({ type }) => type === 'get-html').payload);
}

function getInjectedGlobals() {
  const window = {};
  runInNewContext(getWebViewProps().injectedJavaScriptBeforeContentLoaded, { window });
  return window;
}

async function openEditor() {
  const { database, renderScreen } = await openTestPhone({ adapters: nativeRichText });
  const noteId = randomUUID();
  await database.runTransaction((transaction) => saveNote(transaction, { id: noteId, html: '<p>ACT</p>' }));
  const { navigation } = await renderScreen(NoteEditorScreen, { noteId });
  await screen.findByText('No folder');
  await postFromPage('note-ready');
  return { database, navigation, findNote: () => findRecord(database, 'note', noteId) };
}

it('saves an edit that is still in transit when Back is pressed', async () => {
  const { navigation, findNote } = await openEditor();

  fireEvent.press(screen.getByLabelText('Back'));
  await postFromPage('note-edited', '<p>ACT 480</p>');
  await replyToHtmlRequest();

  expect(navigation.getCurrentRoute().name).toBe('Previous');
  expect((await findNote()).data.html).toBe('<p>ACT 480</p>');
});

it('closes after a timeout when the WebView does not reply', async () => {
  const { navigation } = await openEditor();

  fireEvent.press(screen.getByLabelText('Back'));

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
});

it('asks before leaving when the write fails', async () => {
  const { database } = await openEditor();
  jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('Disk full'));
  await postFromPage('note-edited', '<p>ACT 480</p>');

  fireEvent.press(screen.getByLabelText('Back'));
  await replyToHtmlRequest();

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('saves at once when the app enters the background', async () => {
  const { findNote } = await openEditor();
  await postFromPage('note-edited', '<p>ACT 480</p>');

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );

  expect((await findNote()).data.html).toBe('<p>ACT 480</p>');
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reloads the latest text after %s',
  async (eventName) => {
    await openEditor();
    await postFromPage('note-edited', '<p>ACT 480</p>');

    await act(async () => getWebViewProps()[eventName]());

    expect(getInjectedGlobals().initialContent).toBe('<p>ACT 480</p>');
  },
);

it('lets the WebView load nothing but the editor page', async () => {
  await openEditor();

  const { source, onShouldStartLoadWithRequest } = getWebViewProps();

  expect(source.html.split('<script')[0]).toContain("default-src 'none'");
  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.test' })).toBe(false);
});
