import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportedFile } from '../../services/photos/importFiles';
import { pickDocument, pickLibraryPhotos } from '../../services/photos/systemPickers';
import type { Action } from '../../store/overlayStore';
import { useFileImport } from './useFileImport';

export type { ImportedFile };

interface DocumentPickerOptions {
  /** Identifies the destination of the file. Without it, a photo that an Android restart interrupted is dropped. */
  recoveryKey?: string;
  onPick(file: ImportedFile): void;
}

export interface DocumentPicker {
  /** File, library and camera, for `showActionSheet`. */
  actions: Action[];
  isProcessing: boolean;
  /** The denied-camera banner, or null. It has no margin. */
  banner: ReactNode;
}

/**
 * Picks one PDF or image and passes `{ url, mimeType, sizeBytes, fileName }` to `onPick`. The file is stored on
 * the phone, and is not yet uploaded. Failures are shown in a toast.
 */
export function useDocumentPicker({ recoveryKey, onPick }: DocumentPickerOptions): DocumentPicker {
  const { t } = useTranslation();
  const { requester, importSelection, cameraAction, isProcessing, banner } = useFileImport({
    purpose: 'document',
    maxFileCount: 1,
    recoveryKey,
    onImport: (files) => files.forEach((file) => onPick(file)),
  });
  const actions = [
    {
      icon: FileUp,
      label: t('files.chooseFile'),
      description: t('files.fileHint'),
      onPress: () => importSelection(pickDocument()),
    },
    {
      icon: Images,
      label: t('files.chooseFromLibrary'),
      description: t('files.libraryHint'),
      onPress: () => importSelection(pickLibraryPhotos(requester, 1)),
    },
    cameraAction,
  ];
  return { actions, isProcessing, banner };
}
