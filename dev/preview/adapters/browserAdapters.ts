import type { DeviceAdapters } from '@primed/app/src/device/deviceAdapters';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileSystem } from './browserFileSystem';
import { browserPdfView } from './browserPdfView';
import { browserPrint } from './browserPrint';
import { browserRichText } from './browserRichText';
import { browserSqlite } from './browserSqlite';
import { browserVoice } from './browserVoice';

export const browserAdapters: DeviceAdapters = {
  sqlite: browserSqlite,
  fileSystem: browserFileSystem,
  DatePicker: BrowserDatePicker,
  ...browserPdfView,
  ...browserPrint,
  ...browserRichText,
  ...browserVoice,

  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
  },

  sharing: {
    shareText: async (text) => alert(`A phone opens its share sheet with:\n\n${text}`),
    async shareFile({ fileName, mimeType, content }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
      link.download = fileName;
      link.click();
    },
  },

  // Leaves the page, so the redirect starts the app anew, like a cold start from the sign-in link.
  signInBrowser: {
    redirectUri: `${location.origin}/auth`,
    async openPage(url) {
      location.assign(url);
      return null;
    },
  },

  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  },

  requestCameraPermission: async () => ({ granted: !localStorage.getItem('preview.isCameraDenied') }),
  openSettings: async () => alert('A phone opens its settings for Primed.'),
};
