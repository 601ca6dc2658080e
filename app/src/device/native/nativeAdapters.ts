import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';
import type { DeviceAdapters } from '../deviceAdapters';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeFileSystem } from './nativeFileSystem';
import { nativePdfView } from './nativePdfView';
import { nativePrint } from './nativePrint';
import { nativeRichText } from './nativeRichText';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeSharing } from './nativeSharing';
import { nativeSignInBrowser } from './nativeSignInBrowser';
import { nativeSqlite } from './nativeSqlite';
import { nativeVoice } from './nativeVoice';

export const nativeAdapters: DeviceAdapters = {
  sqlite: nativeSqlite,
  secureStorage: nativeSecureStorage,
  fileSystem: nativeFileSystem,
  sharing: nativeSharing,
  signInBrowser: nativeSignInBrowser,
  requestCameraPermission: requestCameraPermissionsAsync,
  openSettings,
  setColorScheme: Appearance.setColorScheme,
  DatePicker: NativeDatePicker,
  ...nativePdfView,
  ...nativePrint,
  ...nativeRichText,
  ...nativeVoice,
};
