import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { nativePdfView } from '../../device/native/nativePdfView';
import { useConnectivityStore } from '../../store/connectivityStore';
import { openTestPhone } from '../../testing/testPhone';
import { FileViewerScreen } from './FileViewerScreen';

jest.mock('react-native-pdf', () => jest.fn(() => null));

const PDF_CONTENT = '%PDF-1.7';
const PASSWORD_ERROR = new Error('Password required or incorrect password.');

/** Opens the viewer on a PDF that is not yet on the phone. */
async function renderViewer({ isOnline = true, shouldFirstDownloadFail = false, pageNumber = 1 } = {}) {
  const phone = await openTestPhone({ adapters: nativePdfView, isOnline });
  const { fileSystem, writeCacheFile } = phone.adapters;
  const downloadFile = jest
    .spyOn(fileSystem, 'downloadFile')
    .mockImplementation(async (_url, path) =>
      fileSystem.moveFile(await writeCacheFile('pdf', PDF_CONTENT), path),
    );
  if (shouldFirstDownloadFail) downloadFile.mockRejectedValueOnce(new Error('Connection failed'));
  const params = {
    fileUrl: `/media/${randomUUID()}`,
    mimeType: 'application/pdf',
    title: 'VA/VV',
    pageNumber,
  };
  await phone.renderScreen(FileViewerScreen, params);
  return phone.adapters;
}

async function waitForPdfProps() {
  return (await waitFor(() => screen.UNSAFE_getByType(Pdf))).props;
}

async function emitPdfEvent(callbackName, ...values) {
  const props = await waitForPdfProps();
  act(() => props[callbackName](...values));
}

function submitPassword(password) {
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
}

describe('FileViewerScreen', () => {
  it('opens the local copy of a PDF at pageNumber', async () => {
    const { directory } = await renderViewer({ pageNumber: 2 });

    expect(await waitForPdfProps()).toMatchObject({
      source: { uri: expect.stringContaining(directory) },
      page: 2,
      trustAllCerts: false,
    });
  });

  it('shows the last page as the position when pageNumber exceeds the page count', async () => {
    await renderViewer({ pageNumber: 9 });

    await emitPdfEvent('onLoadComplete', 5);

    expect(screen.getByText('Page 5 of 5')).toBeOnTheScreen();
  });

  it('follows scrolling in the indicator without changing the page prop', async () => {
    await renderViewer();

    await emitPdfEvent('onPageChanged', 3, 5);

    expect(screen.getByText('Page 3 of 5')).toBeOnTheScreen();
    expect((await waitForPdfProps()).page).toBe(1);
  });

  it('explains a corrupt PDF', async () => {
    await renderViewer();

    await emitPdfEvent('onError', new Error('Load pdf failed.'));

    expect(screen.getByText('This file can’t be opened')).toBeOnTheScreen();
  });

  it('opens a protected PDF with the entered password', async () => {
    await renderViewer();
    await emitPdfEvent('onError', PASSWORD_ERROR);

    submitPassword('secret');

    expect((await waitForPdfProps()).password).toBe('secret');
  });

  it('reports an incorrect password', async () => {
    await renderViewer();
    await emitPdfEvent('onError', PASSWORD_ERROR);
    submitPassword('incorrect');

    await emitPdfEvent('onError', PASSWORD_ERROR);

    expect(screen.getByText('That password isn’t right.')).toBeOnTheScreen();
  });

  it('downloads the file when the connection returns', async () => {
    await renderViewer({ isOnline: false, shouldFirstDownloadFail: true });
    await screen.findByText('Not on this phone yet');

    act(() => useConnectivityStore.setState({ isOnline: true }));

    expect((await waitForPdfProps()).source.uri).toMatch(/\.pdf$/);
  });

  it('repeats a failed download on Retry', async () => {
    await renderViewer({ shouldFirstDownloadFail: true });

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect((await waitForPdfProps()).source.uri).toMatch(/\.pdf$/);
  });

  it('shares the content under a valid file name', async () => {
    const { sharing } = await renderViewer();
    await waitForPdfProps();

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));

    await waitFor(() =>
      expect(sharing.shareFile).toHaveBeenCalledWith({
        fileName: 'VA VV.pdf',
        mimeType: 'application/pdf',
        content: new Uint8Array(Buffer.from(PDF_CONTENT)),
      }),
    );
  });
});
