import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openTestPhone } from '../../../testing/testPhone';
import { publishSavedCase } from '../savedCaseStore';
import { saveCases } from '../../../testing/caseDatabase';
import { LogbookScreen } from './LogbookScreen';

const CASES = [
  { date: '2020-03-10', operationName: 'AVR' },
  { date: '2020-02-10', procedureType: 'VAD', operationName: 'Implant' },
];

async function renderLogbook() {
  const { database, renderScreen } = await openTestPhone({ isOnline: false });
  await saveCases(database, CASES);
  await renderScreen(LogbookScreen);
  await waitForTitles(['CPB · AVR', 'VAD · Implant']);
  return database;
}

// The order is ignored, because FlashList positions recycled rows without reordering them in the tree.
function waitForTitles(expectedTitles) {
  const listTitles = () => screen.queryAllByText(/^(CPB|VAD) · /).map((title) => title.children.join(''));
  return waitFor(() => expect(listTitles().sort()).toEqual(expectedTitles.sort()));
}

async function saveAsForm(database, fields) {
  const [caseId] = await saveCases(database, [fields]);
  await act(async () => publishSavedCase({ caseId, isNew: true }));
}

describe('LogbookScreen', () => {
  it('groups the cases by month', async () => {
    await renderLogbook();

    expect(screen.getAllByText(/^\w+ 2020$/).map((heading) => heading.children[0])).toEqual([
      'March 2020',
      'February 2020',
    ]);
  });

  it('marks the cases that are waiting to sync', async () => {
    await renderLogbook();

    expect(screen.getAllByLabelText('Waiting to sync')).toHaveLength(2);
  });

  it('clears a filter that would hide a saved case', async () => {
    const database = await renderLogbook();
    fireEvent.press(screen.getByText('VAD'));
    await waitForTitles(['VAD · Implant']);

    await saveAsForm(database, { date: '2020-04-10', operationName: 'Ross' });

    await waitForTitles(['CPB · Ross', 'CPB · AVR', 'VAD · Implant']);
  });

  it('keeps a filter that the saved case matches', async () => {
    const database = await renderLogbook();
    fireEvent.press(screen.getByText('VAD'));

    await saveAsForm(database, { date: '2020-04-10', procedureType: 'VAD', operationName: 'Exchange' });

    await waitForTitles(['VAD · Exchange', 'VAD · Implant']);
  });

  it('returns from a search without matches to all cases', async () => {
    await renderLogbook();
    fireEvent.press(screen.getByLabelText('Search cases'));
    fireEvent.changeText(screen.getByLabelText('Search cases'), 'transplant');

    fireEvent.press(await screen.findByText('Show all cases'));

    await waitForTitles(['CPB · AVR', 'VAD · Implant']);
  });
});
