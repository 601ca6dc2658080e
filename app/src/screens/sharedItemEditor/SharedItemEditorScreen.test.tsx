import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listItemAutosaves } from '../../database/itemAutosaves';
import { findItemEdit, listPendingItemIds } from '../../database/itemEdits';
import { deleteServerItems } from '../../database/sharedItems';
import {
  buildChecklist,
  buildItem,
  cacheItems,
  storeDraft,
  TEAM_ID,
} from '../../services/sharedItems/testing/sampleItems';
import { openTestPhone } from '../../testing/testPhone';
import { SharedItemEditorScreen } from './SharedItemEditorScreen';

async function renderEditor(item, draft?) {
  const phone = await openTestPhone({ isOnline: false });
  await cacheItems(phone.database, [item]);
  if (draft) await storeDraft(phone.database, draft, 'stale_edit');
  const params = { teamId: TEAM_ID, kind: item.kind, itemId: item.id };
  const { navigation } = await phone.renderScreen(SharedItemEditorScreen, params);
  await screen.findByLabelText('Title');

  /** Presses Save and returns the queued item, if there is one. */
  async function saveItem() {
    fireEvent.press(screen.getByLabelText('Save'));
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
    const [itemId] = await listPendingItemIds(phone.database);
    return itemId && (await findItemEdit(phone.database, itemId)).item;
  }
  return { ...phone, saveItem };
}

function typeText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

function pressControl(label) {
  return act(async () => {
    fireEvent.press(screen.getByLabelText(label));
  });
}

describe('SharedItemEditorScreen', () => {
  it('formats the selected words from the toolbar', async () => {
    const { saveItem } = await renderEditor(buildItem({ body: 'Stop the pump.' }));
    fireEvent(screen.getByLabelText('Text'), 'focus');
    fireEvent(screen.getByLabelText('Text'), 'selectionChange', {
      nativeEvent: { selection: { start: 0, end: 4 } },
    });

    await pressControl('Bold');

    expect((await saveItem()).body).toBe('**Stop** the pump.');
  });

  it('queues nothing when nothing changed', async () => {
    const { saveItem } = await renderEditor(buildChecklist('Prime'));

    expect(await saveItem()).toBeUndefined();
  });

  it('asks before discarding edits', async () => {
    await renderEditor(buildItem());
    await typeText('Title', 'Heparin');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes the autosave of discarded edits', async () => {
    const { database } = await renderEditor(buildItem());
    await typeText('Title', 'Heparin');

    await pressControl('Close');
    await pressControl('Discard');

    expect(await listItemAutosaves(database, TEAM_ID)).toEqual([]);
  });

  it('queues a reopened draft again', async () => {
    const item = buildItem();
    const { saveItem } = await renderEditor(item, { ...item, body: 'My draft' });

    expect(await saveItem()).toMatchObject({ id: item.id, body: 'My draft' });
  });

  it('keeps the typed text when a sync deletes the item', async () => {
    const item = buildItem();
    const { database, saveItem } = await renderEditor(item);
    await typeText('Text', 'Still needed');

    await database.runTransaction((transaction) => deleteServerItems(transaction, [item.id]));

    expect((await saveItem()).body).toBe('Still needed');
  });

  it('makes a step of each pasted line', async () => {
    const { saveItem } = await renderEditor(buildChecklist());

    await typeText('Step 1', '1. Prime\n2. De-air\n');

    expect((await saveItem()).items.map((step) => step.text)).toEqual(['Prime', 'De-air']);
  });

  it('saves the steps in their new order', async () => {
    const { saveItem } = await renderEditor(buildChecklist('De-air', 'Prime'));
    fireEvent(screen.getByLabelText('Step 2'), 'focus');

    await pressControl('Move up');

    expect((await saveItem()).items.map((step) => step.text)).toEqual(['Prime', 'De-air']);
  });

  it('requires a step after the last one is removed', async () => {
    await renderEditor(buildChecklist('Prime'));
    fireEvent(screen.getByLabelText('Step 1'), 'focus');
    await pressControl('Remove');
    await pressControl('Remove');

    await pressControl('Save');

    expect(screen.getByText('Add at least one step.')).toBeOnTheScreen();
  });

  it('writes a picked date into its row and keeps the rest of the body', async () => {
    const body =
      'Swap by phone.\n\n| Date | Lead |\n| --- | --- |\n| Fri, Jan 8, 2027 | **Perfusionist A** |\n\nThanks.';
    const { adapters, saveItem } = await renderEditor(buildItem({ kind: 'schedule', body }));
    fireEvent.press(screen.getByText('Perfusionist A'));
    await pressControl(/^Date, /);

    await act(async () => adapters.DatePicker.mock.lastCall[0].onChange('2027-02-01'));

    expect((await saveItem()).body).toBe(body.replace('Fri, Jan 8', 'Mon, Feb 1'));
  });
});
