import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/**
 * Keeps the databases and files out of iOS backups, as `allowBackup: false` does on Android. A backup would
 * outlive sign-out, and restoring it would give two phones one `device_id`, which disables conflict detection.
 */
export async function excludeDocumentsFromBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await BlobUtil.ios.excludeFromBackupKey(Paths.document.uri.replace('file://', ''));
}
