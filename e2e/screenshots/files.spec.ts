import { FOOTER, openChatFromHistory, sendQuestion } from '../support/askSteps';
import { captureScreen } from '../support/captureScreen';
import {
  attachLibraryFiles,
  createManualPdf,
  openDocument,
  pushDocument,
  waitForPdfPage,
} from '../support/fileSteps';
import { test } from '../support/fixtures';
import { chooseFromSheet, openTab, setAirplaneMode, tapButton } from '../support/gestures';
import { createCameraPhoto } from '../support/samplePhotos';

const QUESTION = 'What should I check on this oxygenator?';
const CORRUPT_PDF = Buffer.from('%PDF-1.7\ntruncated');

// The password hashes are arbitrary, so no password opens it.
const PROTECTED_PDF = Buffer.from(`%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [] /Count 0>> endobj
trailer <</Root 1 0 R /ID [<01> <01>]
/Encrypt <</Filter /Standard /V 1 /R 2 /P -4 /O <${'ab'.repeat(32)}> /U <${'cd'.repeat(32)}> >> >>
%%EOF`);

test('attaching photos', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount());
  const photo = await createCameraPhoto(page);
  await tapButton(page, 'Attach photos');
  await captureScreen(page, 'photos-sheet');
  await page.getByRole('button', { name: 'Dismiss sheet' }).click({ position: { x: 10, y: 10 } });
  await attachLibraryFiles(page, [
    { name: 'screen.png', mimeType: 'image/png', buffer: await page.screenshot() },
  ]);
  await page.getByText('Only JPEG and HEIC').waitFor();
  await captureScreen(page, 'photos-unsupported');
  await attachLibraryFiles(page, [photo, photo, photo, photo]);
  await page.getByText('You can attach up to 3 photos.').waitFor();
  await captureScreen(page, 'photos-limit');
});

test('denied camera', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount());
  await page.evaluate(() => localStorage.setItem('preview.isCameraDenied', 'true'));
  await tapButton(page, 'Attach photos');
  await chooseFromSheet(page, 'Take a photo');
  await page.getByRole('button', { name: 'Open Settings' }).waitFor();
  await captureScreen(page, 'photos-camera-denied');
});

test('photos in a question', async ({ page, secondPhone, backend, launchApp }) => {
  const account = await backend.createAccount();
  await launchApp(account);
  const photo = await createCameraPhoto(page);
  await attachLibraryFiles(page, [photo, photo]);
  await page.getByRole('button', { name: 'Open photo' }).first().waitFor();
  const session = await page.context().newCDPSession(page);
  const setUploadThroughput = (uploadThroughput) =>
    session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await session.send('Network.enable');
  await setUploadThroughput(6000);
  await sendQuestion(page, QUESTION);
  await page.getByRole('progressbar', { name: 'Uploading' }).first().waitFor();
  await captureScreen(page, 'photos-uploading');
  await setUploadThroughput(-1);
  await page.getByText(FOOTER).waitFor();
  await page.getByRole('button', { name: 'Open photo' }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'photos-sent');
  await page.getByRole('button', { name: 'Open photo' }).first().click();
  await captureScreen(page, 'viewer-image');

  await secondPhone.route('**/media/*', (route) => route.abort());
  await launchApp(account, secondPhone);
  await openChatFromHistory(secondPhone, QUESTION);
  await secondPhone.getByRole('button', { name: 'Photo not downloaded' }).first().scrollIntoViewIfNeeded();
  await captureScreen(secondPhone, 'photos-unavailable');
});

test('PDF states', async ({ page, backend, launchApp }) => {
  const account = await backend.createAccount();
  await pushDocument(account, 'Department manual for adult perfusion', await createManualPdf());
  await pushDocument(account, 'Cannula flow chart', CORRUPT_PDF);
  await pushDocument(account, 'Service contract', PROTECTED_PDF);
  await launchApp(account);
  await openTab(page, 'Notes');

  await openDocument(page, 'Department manual for adult perfusion');
  await waitForPdfPage(page, 1);
  await captureScreen(page, 'viewer-pdf');
  await tapButton(page, 'Close');
  await openDocument(page, 'Cannula flow chart');
  await page.getByText('This file can’t be opened').waitFor();
  await captureScreen(page, 'viewer-corrupt');
  await tapButton(page, 'Close');
  await openDocument(page, 'Service contract');
  await page.getByText('Password protected').waitFor();
  await captureScreen(page, 'viewer-password');
  await page.getByLabel('Password').fill('incorrect');
  await tapButton(page, 'Unlock');
  await page.getByText('That password isn’t right.').waitFor();
  await captureScreen(page, 'viewer-wrong-password');
});

test('download states', async ({ page, backend, launchApp }) => {
  const account = await backend.createAccount();
  await pushDocument(account, 'Department manual', await createManualPdf());
  await launchApp(account);
  await openTab(page, 'Notes');
  const download = new Promise((resolve) => page.route('**/media/*', resolve));

  await openDocument(page, 'Department manual');
  await page.getByText('Downloading…').waitFor();
  await captureScreen(page, 'viewer-downloading');
  await (await download).abort();
  await page.getByText('Couldn’t download this file').waitFor();
  await captureScreen(page, 'viewer-download-failed');
  await setAirplaneMode(page, true);
  await page.getByText('Not on this phone yet').waitFor();
  await captureScreen(page, 'viewer-offline');
});
