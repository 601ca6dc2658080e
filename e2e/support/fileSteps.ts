import { createSamplePdf } from '@primed/dev/seed/createSamplePdf';
import { HEPARIN_PAGES, OXYGENATOR_PAGES } from '@primed/dev/seed/team/protocolPdfPages';
import { chooseFromSheet, tapButton } from './gestures';

export const MANUAL_PAGES = [...OXYGENATOR_PAGES, ...HEPARIN_PAGES];

export function createManualPdf() {
  return createSamplePdf('Department manual', MANUAL_PAGES);
}

/** Stores a document in the account's Notes on the server. */
export async function pushDocument(account, title, content, mimeType = 'application/pdf') {
  const file = { fileUrl: await account.uploadFile(content), mimeType, sizeBytes: content.length };
  await account.pushRecords([{ type: 'note', data: { kind: 'document', title, ...file } }]);
}

export function openDocument(page, title) {
  return page.getByText(title, { exact: true }).click();
}

export async function attachLibraryFiles(page, files) {
  await tapButton(page, 'Attach photos');
  const fileChooser = page.waitForEvent('filechooser');
  await chooseFromSheet(page, 'Choose from library');
  await (await fileChooser).setFiles(files);
}

/** Waits until page `pageNumber` of the open PDF has a dark, opaque pixel. */
export function waitForPdfPage(page, pageNumber) {
  return page.waitForFunction((pageIndex) => {
    const canvas = document.querySelectorAll('canvas')[pageIndex];
    const pixels = canvas?.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data;
    return pixels?.some((value, index) => index % 4 === 0 && value < 100 && pixels[index + 3] === 255);
  }, pageNumber - 1);
}
