import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { showErrorToast, showToast } from '../../components/toasts';
import { useDevice } from '../../device/DeviceContext';
import { encodeImage } from '../../services/photos/encodeImage';
import {
  deletePickedFiles,
  importFiles,
  type ImportedFile,
  type PickedFile,
} from '../../services/photos/importFiles';
import type { ImportPurpose } from '../../services/photos/importRules';
import { recoverPendingPhotos, takePhoto } from '../../services/photos/systemPickers';
import { useAccount } from '../../store/AuthContext';
import type { Action } from '../../store/overlayStore';

interface FileImportOptions {
  purpose: ImportPurpose;
  maxFileCount: number;
  /** Photos that an Android restart interrupted are imported on the next mount with the same key. */
  recoveryKey?: string;
  /** Not called if no file was stored. */
  onImport(files: ImportedFile[]): void;
  onLimitExceeded?(): void;
}

interface FileImport {
  /** The `requester` argument of the system pickers. */
  requester: string;
  /** Stores the files that `selection` resolves with, and shows any failure in a toast. */
  importSelection(selection: Promise<PickedFile[]>): void;
  cameraAction: Action;
  isProcessing: boolean;
  banner: ReactNode;
}

/** The part of usePhotoPicker and useDocumentPicker that they share. */
export function useFileImport({
  purpose,
  maxFileCount,
  recoveryKey,
  onImport,
  onLimitExceeded,
}: FileImportOptions): FileImport {
  const { t } = useTranslation();
  const { fileSystem, openSettings, requestCameraPermission } = useDevice();
  const { files, userId } = useAccount();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const requester = `${userId}:${recoveryKey ?? ''}`;
  const context = { purpose, files, fileSystem, encodeImage, createId: randomUUID };

  const mutation = useMutation({
    async mutationFn(pickedFiles: PickedFile[]) {
      const result = await importFiles(pickedFiles.slice(0, maxFileCount), context);
      await deletePickedFiles(pickedFiles, context);
      return result;
    },
    onSuccess({ importedFiles, failureMessage }, pickedFiles) {
      // Another import can have lowered maxFileCount while this one ran.
      const keptFiles = importedFiles.slice(0, maxFileCount);
      if (keptFiles.length > 0) onImport(keptFiles);
      if (failureMessage) showToast(failureMessage, 'error');
      else if (pickedFiles.length > maxFileCount) onLimitExceeded?.();
    },
  });

  function importSelection(selection: Promise<PickedFile[]>): void {
    selection.then((pickedFiles) => {
      if (pickedFiles.length > 0) mutation.mutate(pickedFiles);
    }, showErrorToast);
  }

  const importPendingPhotos = useEffectEvent(() => {
    if (recoveryKey) importSelection(recoverPendingPhotos(requester));
  });
  useEffect(() => importPendingPhotos(), []);

  async function openCamera(): Promise<PickedFile[]> {
    const { granted } = await requestCameraPermission();
    setIsCameraDenied(!granted);
    return granted ? takePhoto(requester) : [];
  }

  function openCameraSettings(): void {
    setIsCameraDenied(false);
    openSettings().catch(showErrorToast);
  }

  return {
    requester,
    importSelection,
    isProcessing: mutation.isPending,
    cameraAction: {
      icon: Camera,
      label: t('files.takePhoto'),
      description: t('files.cameraHint'),
      onPress: () => importSelection(openCamera()),
    },
    banner: isCameraDenied ? (
      <Banner
        icon={CameraOff}
        message={t('files.cameraDenied')}
        action={{ label: t('common.openSettings'), onPress: openCameraSettings }}
        onDismiss={() => setIsCameraDenied(false)}
      />
    ) : null,
  };
}
