import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { startRun } from '../../database/checklistRuns';
import { buildChecklist, cacheItems } from '../../services/sharedItems/testing/sampleItems';
import { openTestPhone } from '../../testing/testPhone';
import { ChecklistRunScreen } from './ChecklistRunScreen';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function renderRun() {
  const { database, renderScreen } = await openTestPhone({ isOnline: false });
  const checklist = buildChecklist('Prime', 'De-air');
  await cacheItems(database, [checklist]);
  await database.runTransaction((transaction) => startRun(transaction, { runId: 'run', checklist }));
  await renderScreen(ChecklistRunScreen, { runId: 'run' });
  await screen.findByText('Prime');
}

describe('ChecklistRunScreen', () => {
  it('keeps the screen awake', async () => {
    await renderRun();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('explains why a later step cannot be checked', async () => {
    await renderRun();

    fireEvent.press(screen.getByText('De-air'));

    expect(await screen.findByText(/Steps go in order/)).toBeOnTheScreen();
  });

  it('undoes the last check', async () => {
    await renderRun();
    fireEvent.press(screen.getByText('Prime'));
    await screen.findByLabelText('1 of 2 done');

    fireEvent.press(screen.getByLabelText('Undo last tick'));

    expect(await screen.findByLabelText('0 of 2 done')).toBeOnTheScreen();
  });
});
