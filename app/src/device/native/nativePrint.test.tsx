import { printToFileAsync } from 'expo-print';
import { nativePrint } from './nativePrint';
import { nativeSharing } from './nativeSharing';

const PDF_BYTES = new Uint8Array([0x25, 0x50, 0x44, 0x46]);
const PRINT_DOCUMENT = {
  fileName: 'report.pdf',
  html: '<p>Report</p>',
  pageSize: { width: 792, height: 612 },
};
const mockFiles = new Map();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('./nativeSharing', () => ({ nativeSharing: { shareFile: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: function createFile(uri) {
    return { bytes: async () => mockFiles.get(uri), delete: () => mockFiles.delete(uri) };
  },
}));

beforeEach(() => {
  const uri = 'file:///cache/Print/random.pdf';
  mockFiles.set(uri, PDF_BYTES);
  printToFileAsync.mockResolvedValue({ uri });
});

describe('nativePrint.sharePdf', () => {
  it('renders at pageSize without the system font scale', async () => {
    await nativePrint.sharePdf(PRINT_DOCUMENT);

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>Report</p>',
      width: 792,
      height: 612,
      textZoom: 100,
    });
  });

  it('shares the rendered content under fileName', async () => {
    await nativePrint.sharePdf(PRINT_DOCUMENT);

    expect(nativeSharing.shareFile).toHaveBeenLastCalledWith({
      fileName: 'report.pdf',
      mimeType: 'application/pdf',
      content: PDF_BYTES,
    });
  });

  it('deletes the rendered file', async () => {
    await nativePrint.sharePdf(PRINT_DOCUMENT);

    expect(mockFiles.size).toBe(0);
  });
});
