import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { deleteRecords, saveRecords, selectRecords } from '../../../database/records';
import { openTestPhone } from '../../../testing/testPhone';
import { buildCase, saveCases } from '../../../testing/caseDatabase';
import { CaseFormScreen } from './CaseFormScreen';

/** Opens a new case, or passes the id of the first of `cases` as the route parameter `parameterName`. */
async function renderForm(cases = [], parameterName?) {
  const { database, renderScreen } = await openTestPhone({ isOnline: false });
  const [caseId] = await saveCases(database, cases);
  const { navigation } = await renderScreen(CaseFormScreen, parameterName && { [parameterName]: caseId });
  await screen.findByText('Save case');
  return {
    caseId,
    runTransaction: (operation) => act(() => database.runTransaction(operation)),
    listSavedCases: async () =>
      (await selectRecords(database, 'case', 'ORDER BY date')).map(({ data }) => data),
    waitUntilClosed: () => waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous')),
  };
}

const pressText = (text) => act(async () => fireEvent.press(screen.getByText(text)));
const typeText = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

describe('CaseFormScreen', () => {
  it('creates one case on a double tap of Save', async () => {
    const form = await renderForm();

    await act(async () => {
      fireEvent.press(screen.getByText('Save case'));
      fireEvent.press(screen.getByText('Save case'));
    });

    await form.waitUntilClosed();
    expect(await form.listSavedCases()).toHaveLength(1);
  });

  it('keeps the values when the local write fails', async () => {
    const form = await renderForm();
    await form.runTransaction((transaction) =>
      transaction.runStatement(
        "CREATE TRIGGER disk_full BEFORE INSERT ON cases BEGIN SELECT RAISE(ABORT, 'full'); END",
      ),
    );
    await typeText('Operation', 'Ross');

    await pressText('Save case');

    await screen.findByText(/Couldn’t save on this phone/);
    expect(screen.getByLabelText('Operation')).toHaveDisplayValue('Ross');
    await waitFor(() => expect(screen.getByLabelText('Save case')).toBeEnabled());
  });

  it('shows the cross-clamp error when typing continues in the next field', async () => {
    await renderForm();
    await typeText('CPB time', '90');

    await typeText('Cross-clamp', '120');
    await typeText('Lowest temperature', '32');

    expect(await screen.findByText(/can’t be longer than CPB/)).toBeOnTheScreen();
  });

  it('clears the cross-clamp error when the CPB time is raised', async () => {
    await renderForm();
    await typeText('CPB time', '90');
    await typeText('Cross-clamp', '120');
    await pressText('Save case');
    await screen.findByText(/can’t be longer than CPB/);

    await typeText('CPB time', '150');

    expect(screen.queryByText(/can’t be longer than CPB/)).toBeNull();
  });

  it('fills a field from a recent value', async () => {
    await renderForm([{ surgeon: 'Surgeon A' }]);

    await pressText('Surgeon A');

    expect(screen.getByLabelText('Surgeon')).toHaveDisplayValue('Surgeon A');
  });

  it('asks before it discards an edit', async () => {
    await renderForm();
    await typeText('Notes', 'Unsaved');

    fireEvent.press(screen.getByLabelText('Close'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows the credit that follows from the role', async () => {
    await renderForm();

    await pressText('Assist');

    expect(screen.getByText('Secondary credit')).toBeOnTheScreen();
  });

  it('saves the fields under More details', async () => {
    const form = await renderForm();

    for (const text of ['More details', 'Pediatric', 'Secondary', 'Done', 'Save case']) await pressText(text);

    await form.waitUntilClosed();
    expect(await form.listSavedCases()).toMatchObject([{ isPediatric: true, activityCredit: 'secondary' }]);
  });

  it('saves a duplicate beside the original', async () => {
    const form = await renderForm([{ caseRef: 'OR-7' }], 'duplicatedCaseId');

    await pressText('Save case');

    await form.waitUntilClosed();
    expect(await form.listSavedCases()).toMatchObject([{ caseRef: 'OR-7' }, { caseRef: '' }]);
  });

  it('keeps a newer edit when Save is tapped without changes', async () => {
    const form = await renderForm([{}], 'caseId');
    const newerRecord = { id: form.caseId, data: buildCase({ notes: 'From another phone' }) };
    await form.runTransaction((transaction) => saveRecords(transaction, 'case', [newerRecord]));

    await pressText('Save case');

    await form.waitUntilClosed();
    expect(await form.listSavedCases()).toEqual([newerRecord.data]);
  });

  it('saves the edit of a case that was deleted while the form was open', async () => {
    const form = await renderForm([{}], 'caseId');
    await typeText('Notes', 'Edited');
    await form.runTransaction((transaction) => deleteRecords(transaction, 'case', [form.caseId]));

    await pressText('Save case');

    await form.waitUntilClosed();
    expect(await form.listSavedCases()).toEqual([buildCase({ notes: 'Edited' })]);
  });

  it('deletes the case and closes after confirmation', async () => {
    const form = await renderForm([{}], 'caseId');
    fireEvent.press(screen.getByLabelText('More actions'));
    await pressText('Delete');
    await screen.findByText('Delete this case?');

    await pressText('Delete');

    await form.waitUntilClosed();
    expect(await form.listSavedCases()).toEqual([]);
  });
});
