import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PickedFile } from './importFiles';

const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic', 'image/heif'];
const REQUESTER_STORAGE_KEY = 'imagePickerRequester';

// Each picker resolves with an empty array if the user cancels.
// `requester` identifies the account and the feature that `recoverPendingPhotos` may give the result to.

/** Requires the camera permission. */
export async function takePhoto(requester: string): Promise<PickedFile[]> {
  const assets = await runImagePicker(requester, () => launchCameraAsync({ mediaTypes: 'images' }));
  return assets.map(({ uri }) => ({ uri }));
}

/** `selectionLimit` must be at least 1, because the library reads 0 as unlimited. */
export function pickLibraryPhotos(requester: string, selectionLimit: number): Promise<PickedFile[]> {
  return runImagePicker(requester, () =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      selectionLimit,
    }),
  );
}

export async function pickDocument(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: DOCUMENT_TYPES, copyToCacheDirectory: true });
  return (assets ?? []).map(({ uri, name }) => ({ uri, fileName: name }));
}

/** Returns the photos that `requester` was picking when Android destroyed the app's activity, once. */
export async function recoverPendingPhotos(requester: string): Promise<PickedFile[]> {
  if ((await AsyncStorage.getItem(REQUESTER_STORAGE_KEY)) !== requester) return [];
  await AsyncStorage.removeItem(REQUESTER_STORAGE_KEY);
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []) : [];
}

async function runImagePicker(
  requester: string,
  launchPicker: () => Promise<ImagePickerResult>,
): Promise<ImagePickerAsset[]> {
  await AsyncStorage.setItem(REQUESTER_STORAGE_KEY, requester);
  const { assets } = await launchPicker().finally(() => AsyncStorage.removeItem(REQUESTER_STORAGE_KEY));
  return assets ?? [];
}
