import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PrintAdapter } from '../print';
import { nativeSharing } from './nativeSharing';

export const nativePrint: PrintAdapter = {
  async sharePdf({ fileName, html, pageSize }) {
    // Without textZoom, Android's WebView applies the system font scale, and the rows overflow their pages.
    const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: 100 });
    // The rendered file has a random name, so its content is shared under fileName instead.
    const renderedFile = new File(uri);
    const content = await renderedFile.bytes();
    renderedFile.delete();
    await nativeSharing.shareFile({ fileName, mimeType: 'application/pdf', content });
  },
};
