import { sendQuestion } from '../support/askSteps';
import {
  attachLibraryFiles,
  createManualPdf,
  MANUAL_PAGES,
  openDocument,
  pushDocument,
  waitForPdfPage,
} from '../support/fileSteps';
import { expect, test } from '../support/fixtures';
import { openTab, setAirplaneMode, tapButton } from '../support/gestures';
import { createCameraPhoto, measurePhoto } from '../support/samplePhotos';

test('a 3024×4032 camera photo with GPS tags is uploaded as an upright 1200×1600 JPEG without EXIF', async ({
  page,
  backend,
  launchApp,
}) => {
  const account = await backend.createAccount();
  await launchApp(account);
  await attachLibraryFiles(page, [await createCameraPhoto(page, { width: 3024, height: 4032 })]);
  await page.getByRole('button', { name: 'Open photo' }).waitFor();

  const chatRequest = page.waitForRequest('**/chat');
  await sendQuestion(page, 'Which oxygenator is this?');
  const [imageUrl] = (await chatRequest).postDataJSON().imageUrls;

  const response = await fetch(backend.url + imageUrl, {
    headers: { authorization: `Bearer ${account.token}` },
  });
  const jpeg = Buffer.from(await response.arrayBuffer());
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(jpeg.includes('Exif\0\0')).toBe(false);
  expect(await measurePhoto(page, jpeg)).toEqual({ width: 1200, height: 1600, isUpright: true });
});

test('a double tap zooms a photo in the viewer', async ({ page, backend, launchApp }) => {
  const account = await backend.createAccount();
  await pushDocument(account, 'Pump layout', (await createCameraPhoto(page)).buffer, 'image/jpeg');
  await launchApp(account);
  await openTab(page, 'Notes');
  await openDocument(page, 'Pump layout');
  const image = page.getByRole('img', { name: 'Pump layout' });

  await image.dblclick({ delay: 30 });

  await expect
    .poll(async () => (await image.boundingBox()).width)
    .toBeGreaterThan(2 * page.viewportSize().width);
});

test('a PDF that was opened once opens offline', async ({ page, backend, launchApp }) => {
  const account = await backend.createAccount();
  await pushDocument(account, 'Department manual', await createManualPdf());
  await launchApp(account);
  await openTab(page, 'Notes');
  await openDocument(page, 'Department manual');
  await waitForPdfPage(page, 1);
  await tapButton(page, 'Close');

  await setAirplaneMode(page, true);
  await openDocument(page, 'Department manual');

  await expect(page.getByText(`Page 1 of ${MANUAL_PAGES.length}`)).toBeVisible();
});
