import { act, fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { create } from 'zustand';
import * as markdownText from '../../components/markdown/MarkdownText';
import { saveServerItems } from '../../database/sharedItems';
import { markTeamRefreshed, saveTeam } from '../../database/teams';
import { getSpanText } from '../../services/markdown/syntaxTree';
import { openTestPhone } from '../../testing/testPhone';
import { CitedAnswer } from './CitedAnswer';
import { buildAnswer, GUIDELINE_SOURCE, TEAM_SOURCE } from './testing/answerFixtures';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const STREAMING = { status: 'streaming', finishReason: null };
const ITEM = {
  id: TEAM_SOURCE.id,
  teamId: TEAM_SOURCE.teamId,
  kind: 'protocol',
  title: TEAM_SOURCE.title,
  body: '',
  items: null,
  version: TEAM_SOURCE.version,
  fileUrl: '/media/00000000-0000-4000-8000-000000000004',
  updatedAt: '2026-06-01T12:00:00.000Z',
};

/** `teamItems` are the cached items of the cited team. Without them the user is in no team. */
async function renderAnswer(overrides = {}, teamItems?) {
  const { database, renderScreen } = await openTestPhone();
  if (teamItems) {
    await database.runTransaction(async (transaction) => {
      await saveTeam(transaction, { id: ITEM.teamId, name: 'Riverside Heart', itemsRevision: 1 });
      await saveServerItems(transaction, teamItems);
      await markTeamRefreshed(transaction, ITEM.teamId);
    });
  }
  const useMessage = create(() => buildAnswer(overrides));
  const { onNavigate } = await renderScreen(function AnswerScreen() {
    return <CitedAnswer message={useMessage()} question="Target ACT?" />;
  });
  return { onNavigate, updateMessage: (fields) => act(() => useMessage.setState(fields)) };
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('CitedAnswer', () => {
  it('shows the passage of the source that a badge cites', async () => {
    await renderAnswer();

    await pressButton('Citation 2');

    expect(await screen.findByText(GUIDELINE_SOURCE.passage)).toBeOnTheScreen();
  });

  it('opens a PDF at the cited page', async () => {
    const { onNavigate } = await renderAnswer({}, [ITEM]);

    await pressButton('Source 1: Heparin dosing, Riverside Heart · version 4 · page 2');
    await pressButton('Open at page 2');

    expect(onNavigate).toHaveBeenCalledWith(
      'FileViewer',
      expect.objectContaining({ fileUrl: ITEM.fileUrl, pageNumber: 2 }),
    );
  });

  it('opens the item instead of the cited page after the item has changed', async () => {
    const { onNavigate } = await renderAnswer({}, [{ ...ITEM, version: 5 }]);

    await pressButton(/Heparin dosing.*Changed/);
    await pressButton('Open version 5');

    expect(onNavigate).toHaveBeenCalledWith('SharedItem', { itemId: ITEM.id });
  });

  it('says that a cited item was deleted', async () => {
    await renderAnswer({}, []);

    await pressButton(/Heparin dosing.*Deleted/);

    expect(await screen.findByText(/has deleted this since the answer/)).toBeOnTheScreen();
  });

  it('says that the user has left the team of a cited item', async () => {
    await renderAnswer({ sources: [{ ...TEAM_SOURCE, passage: '' }] });

    await pressButton(/Heparin dosing.*No access/);

    expect(await screen.findByText(/no longer in this team/)).toBeOnTheScreen();
  });

  it('shows a marker that matches no source as plain text', async () => {
    await renderAnswer({ text: 'Flow [6-8] L/min [9].' });

    expect(screen.getByText('Flow [6-8] L/min [9].')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
  });

  it('opens a guideline from Further reading', async () => {
    const { onNavigate } = await renderAnswer({ furtherReadingIds: ['removed-entry', 'elso-va-2021'] });

    await pressButton(/VA ECMO in adult cardiac patients/);

    expect(onNavigate).toHaveBeenCalledWith('Guideline', { guidelineId: 'elso-va-2021' });
  });

  it('opens a web link in the browser', async () => {
    await renderAnswer({ text: 'See [the society](https://example.test/a).' });

    fireEvent.press(screen.getByRole('link', { name: 'the society' }));

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.test/a');
  });

  it('shows the passage of a badge while the answer streams', async () => {
    await renderAnswer(STREAMING);

    await pressButton('Citation 2');

    expect(await screen.findByText(GUIDELINE_SOURCE.passage)).toBeOnTheScreen();
  });

  it('makes no claim about sources while the answer streams', async () => {
    await renderAnswer({ ...STREAMING, text: 'Keep the', sources: [] });

    expect(screen.queryByText(/source/i)).toBeNull();
  });

  it('renders only the last list item again when a token arrives', async () => {
    const text = '**Conclusion** [2]\n\n- First point\n- Second';
    const renderSpy = jest.spyOn(markdownText, 'MarkdownText');
    const { updateMessage } = await renderAnswer({ ...STREAMING, text });
    renderSpy.mockClear();

    updateMessage({ text: `${text} point [5]` });

    expect(renderSpy.mock.calls.map(([{ spans }]) => getSpanText(spans))).toEqual(['Second point [5]']);
  });
});
