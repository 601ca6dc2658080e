import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../deviceAdapters';
import { EXPORT_DIRECTORY_NAME } from './nativeFileSystem';

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ fileName, mimeType, content }) {
    // The file stays in the cache, because on Android the receiving app reads it after shareAsync resolves.
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
