import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { countRows } from '../../database/localDatabase';
import { AppError } from '../../services/appError';
import { openTestPhone } from '../../testing/testPhone';
import { CaseImportScreen } from './CaseImportScreen';

jest.mock('expo-document-picker');

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function openPreview() {
  const { adapters, database, renderScreen } = await openTestPhone({ isOnline: false });
  const uri = await adapters.writeCacheFile('cases.csv', 'Date,Type,Role\n2020-03-15,CPB,Primary');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'cases.csv', uri }] });
  const { navigation } = await renderScreen(CaseImportScreen);
  await pressButton('Choose a file');
  await pressButton('Continue');
  await screen.findByText('Review and import');
  return { database, navigation };
}

describe('CaseImportScreen', () => {
  it('returns to the previous step on the system’s back action', async () => {
    const { navigation } = await openPreview();

    act(() => navigation.goBack());

    expect(await screen.findByText('Check the columns')).toBeOnTheScreen();
  });

  it('keeps showing the progress when the user goes back during the write', async () => {
    const { database, navigation } = await openPreview();
    jest.spyOn(database, 'runTransaction').mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Import 1 case');
    await screen.findByText('Importing your cases');

    act(() => navigation.goBack());

    expect(screen.getByRole('progressbar', { name: 'Importing your cases' })).toBeOnTheScreen();
  });

  it('imports on a second attempt after a failed write', async () => {
    const { database } = await openPreview();
    jest
      .spyOn(database, 'runTransaction')
      .mockRejectedValueOnce(new AppError('storage_failed', 'Disk is full'));
    await pressButton('Import 1 case');
    await screen.findByText(/^Nothing was imported/);

    await pressButton('Import 1 case');

    await screen.findByText('1 case imported');
    expect(await countRows(database, 'cases')).toBe(1);
  });
});
