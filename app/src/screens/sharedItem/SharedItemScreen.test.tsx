import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { findItemEdit } from '../../database/itemEdits';
import { findLastReadContent } from '../../database/itemReads';
import { deleteServerItems } from '../../database/sharedItems';
import { buildItem, cacheItems, storeDraft, TEAM_ID } from '../../services/sharedItems/testing/sampleItems';
import { openTestPhone } from '../../testing/testPhone';
import { SharedItemScreen } from './SharedItemScreen';

const mockStartTeamChat = jest.fn();
jest.mock('../../hooks/useOpenChat', () => ({ useOpenChat: () => ({ startTeamChat: mockStartTeamChat }) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const SCANNED_PDF = { fileUrl: `/media/${randomUUID()}`, mimeType: 'application/pdf' };
const item = buildItem({ ...SCANNED_PDF, fileName: 'Signed.pdf', pdfTextStatus: 'scanned' });
const editedItem = { ...item, body: 'Repeat the ACT every **30** minutes.' };

async function renderItem(role, arrangeDatabase = async (_database) => {}) {
  const { database, renderScreen } = await openTestPhone({ isOnline: false });
  await cacheItems(database, [item], role);
  await arrangeDatabase(database);
  const rendered = await renderScreen(SharedItemScreen, { itemId: item.id });
  await screen.findByText('needs a connection');
  return { database, ...rendered };
}

async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => {
    fireEvent.press(buttons.at(-1));
  });
}

describe('SharedItemScreen', () => {
  it('keeps showing the changed words after marking the item as read', async () => {
    const newVersion = { ...editedItem, version: 2, updatedAt: '2026-07-02T12:00:00.000Z' };
    const { database } = await renderItem('admin', (database) => cacheItems(database, [newVersion]));

    await waitFor(async () => expect(await findLastReadContent(database, item.id)).toBeNull());

    expect(screen.getByLabelText('Repeat the ACT every removed: 45, added: 30, minutes.')).toBeOnTheScreen();
  });

  it.each([
    ['admin', 2],
    ['member', 0],
  ])('offers Edit and Delete only to an admin (%s)', async (role, expectedCount) => {
    await renderItem(role);

    await pressButton('More actions');

    await screen.findByText('Version history');
    expect(screen.queryAllByText(/^(Edit|Delete)$/)).toHaveLength(expectedCount);
  });

  it.each([
    ['admin', 1],
    ['member', 0],
  ])('explains an unreadable PDF only to an admin (%s)', async (role, expectedCount) => {
    await renderItem(role);

    expect(screen.queryAllByText(/because it’s a scan/)).toHaveLength(expectedCount);
  });

  it('opens the attachment in the file viewer', async () => {
    const { onNavigate } = await renderItem('member');

    await pressButton(/Signed.pdf/);

    expect(onNavigate).toHaveBeenCalledWith('FileViewer', { ...SCANNED_PDF, title: 'Signed.pdf' });
  });

  it('starts a team chat about the protocol', async () => {
    await renderItem('member');

    await pressButton('Ask about this protocol');

    expect(mockStartTeamChat).toHaveBeenCalledWith({ teamId: TEAM_ID, sharedItemId: item.id });
  });

  it('copies a rejected draft as plain text', async () => {
    await renderItem('member', (database) => storeDraft(database, editedItem, 'forbidden'));

    await pressButton('Copy');

    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith('Heparin dosing\n\nRepeat the ACT every 30 minutes.');
  });

  it('queues a confirmed deletion and closes', async () => {
    const { database, navigation } = await renderItem('admin');
    await pressButton('More actions');
    await pressButton('Delete');
    await screen.findByText('Delete “Heparin dosing”?');

    await pressButton('Delete');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
    expect(await findItemEdit(database, item.id)).toMatchObject({ isDeletion: true });
  });

  it('says so when a sync deletes the open item', async () => {
    const { database } = await renderItem('member');

    await database.runTransaction((transaction) => deleteServerItems(transaction, [item.id]));

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
