import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** Keeps account data out of iOS backups, which would outlive sign-out. `allowBackup` does that on Android. */
export async function excludeDocumentsFromBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await BlobUtil.ios.excludeFromBackupKey(Paths.document.uri.replace('file://', ''));
}
