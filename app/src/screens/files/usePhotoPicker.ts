import { MAX_IMAGE_COUNT } from '@primed/domain';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toasts';
import { pickLibraryPhotos } from '../../services/photos/systemPickers';
import { showActionSheet } from '../../store/overlayStore';
import { useFileImport } from './useFileImport';

interface PhotoPickerOptions {
  /** MAX_IMAGE_COUNT minus the number of photos that are already attached. */
  remainingCount: number;
  /** Receives the media URLs of 1 to `remainingCount` JPEG files that are stored but not yet uploaded. */
  onPick(urls: string[]): void;
}

export interface PhotoPicker {
  /** Opens the camera and library sheet, or shows the limit message if `remainingCount` is 0. */
  openPicker(): void;
  isProcessing: boolean;
  /** The denied-camera banner, or null. It has no margin. */
  banner: ReactNode;
}

/** Picks photos for a question. On mount it also delivers those that an Android restart interrupted. */
export function usePhotoPicker({ remainingCount, onPick }: PhotoPickerOptions): PhotoPicker {
  const { t } = useTranslation();
  const { requester, importSelection, cameraAction, isProcessing, banner } = useFileImport({
    purpose: 'question',
    recoveryKey: 'question',
    maxFileCount: remainingCount,
    onImport: (files) => onPick(files.map((file) => file.url)),
    onLimitExceeded: showLimitMessage,
  });

  function showLimitMessage(): void {
    showToast(t('files.photoLimit', { count: MAX_IMAGE_COUNT }), 'info');
  }

  function openPicker(): void {
    if (remainingCount <= 0) return showLimitMessage();
    showActionSheet({
      title: t('files.attachPhotos'),
      subtitle: t('files.privacyHint'),
      actions: [
        cameraAction,
        {
          icon: Images,
          label: t('files.chooseFromLibrary'),
          description: t('files.remainingPhotos', { count: remainingCount }),
          onPress: () => importSelection(pickLibraryPhotos(requester, remainingCount)),
        },
      ],
    });
  }

  return { openPicker, isProcessing, banner };
}
