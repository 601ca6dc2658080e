import { existsSync } from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Button } from '../../components/Button';
import { showActionSheet } from '../../store/overlayStore';
import { openTestPhone } from '../../testing/testPhone';
import { useDocumentPicker } from './useDocumentPicker';
import { usePhotoPicker } from './usePhotoPicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const HEIC = '\0\0\0\x18ftypheic';
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

const onPick = jest.fn();
const image = { width: 3024, height: 4032, release: jest.fn(), saveAsync: jest.fn() };
const context = { resize: jest.fn(() => context), renderAsync: async () => image, release: jest.fn() };
let phone;

function QuestionScreen({ route }) {
  const { openPicker, banner } = usePhotoPicker({
    remainingCount: route.params?.remainingCount ?? 3,
    onPick,
  });
  return (
    <>
      <Button label="Attach" onPress={openPicker} />
      {banner}
    </>
  );
}

function DocumentScreen() {
  const { actions } = useDocumentPicker({ recoveryKey: 'notes/', onPick });
  return <Button label="Attach" onPress={() => showActionSheet({ title: 'Add', actions })} />;
}

async function createPickerResult(photoCount) {
  const names = Array.from({ length: photoCount }, (_, index) => `IMG_${index}.HEIC`);
  const assets = names.map(async (name) => ({ name, uri: await phone.adapters.writeCacheFile(name, HEIC) }));
  return { canceled: false, assets: await Promise.all(assets) };
}

async function chooseSource(label) {
  fireEvent.press(screen.getByText('Attach'));
  const row = await screen.findByText(label);
  await act(async () => fireEvent.press(row));
}

async function waitForPick() {
  await waitFor(() => expect(onPick).toHaveBeenCalled());
  return onPick.mock.lastCall[0];
}

async function pickFromLibrary(photoCount, screenParams?) {
  const result = await createPickerResult(photoCount);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
  await phone.renderScreen(QuestionScreen, screenParams);
  await chooseSource('Choose from library');
  return { assets: result.assets, urls: await waitForPick() };
}

/** Opens the camera from `Screen`, then starts the app on `NextScreen` with the photo as the pending result. */
async function restartDuringCamera(Screen, NextScreen = Screen) {
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await phone.renderScreen(Screen);
  await chooseSource('Take a photo');
  screen.unmount();
  ImagePicker.getPendingResultAsync.mockResolvedValue(await createPickerResult(1));
  await phone.renderScreen(NextScreen);
}

beforeEach(async () => {
  jest.clearAllMocks();
  phone = await openTestPhone();
  ImageManipulator.manipulate.mockReturnValue(context);
  image.saveAsync.mockImplementation(async () => ({
    uri: await phone.adapters.writeCacheFile('encoded', JPEG),
  }));
});

describe('usePhotoPicker', () => {
  it('resizes a portrait photo by its rendered height', async () => {
    await pickFromLibrary(1);

    expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
  });

  it('deletes the original from the cache', async () => {
    const { assets } = await pickFromLibrary(1);

    expect(existsSync(assets[0].uri)).toBe(false);
  });

  it('keeps remainingCount photos of a larger selection, with the limit message', async () => {
    const { urls } = await pickFromLibrary(4, { remainingCount: 2 });

    expect(urls).toHaveLength(2);
    expect(await screen.findByText('You can attach up to 3 photos.')).toBeOnTheScreen();
  });

  it('shows the limit message instead of the sheet when remainingCount is 0', async () => {
    await phone.renderScreen(QuestionScreen, { remainingCount: 0 });

    fireEvent.press(screen.getByText('Attach'));

    expect(await screen.findByText('You can attach up to 3 photos.')).toBeOnTheScreen();
    expect(screen.queryByText('Choose from library')).toBeNull();
  });

  it('links to Settings when the camera permission is denied', async () => {
    phone.adapters.requestCameraPermission.mockResolvedValue({ granted: false });
    await phone.renderScreen(QuestionScreen);
    await chooseSource('Take a photo');

    fireEvent.press(await screen.findByText('Open Settings'));

    expect(phone.adapters.openSettings).toHaveBeenCalledTimes(1);
  });

  it('delivers the pending photo after a restart', async () => {
    await restartDuringCamera(QuestionScreen);

    expect(await waitForPick()).toHaveLength(1);
  });

  it('does not read a pending photo that was taken for a document', async () => {
    await restartDuringCamera(DocumentScreen, QuestionScreen);

    expect(ImagePicker.getPendingResultAsync).not.toHaveBeenCalled();
  });
});

describe('useDocumentPicker', () => {
  it('delivers the pending photo after a restart', async () => {
    await restartDuringCamera(DocumentScreen);

    expect(await waitForPick()).toMatchObject({ mimeType: 'image/jpeg' });
  });

  it('delivers a HEIC file from the document picker as a JPEG', async () => {
    getDocumentAsync.mockResolvedValue(await createPickerResult(1));
    await phone.renderScreen(DocumentScreen);

    await chooseSource('Choose a file');

    expect(await waitForPick()).toEqual({
      url: expect.stringMatching(/^\/media\//),
      mimeType: 'image/jpeg',
      sizeBytes: JPEG.length,
      fileName: 'IMG_0.jpg',
    });
  });
});
