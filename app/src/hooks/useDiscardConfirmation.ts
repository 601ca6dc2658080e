import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../store/overlayStore';

/**
 * Asks before the screen closes while `hasUnsavedEdits`, whether by button, gesture or Android's back button.
 * Returns a function that closes the screen without asking, for use after a save.
 */
export function useDiscardConfirmation(hasUnsavedEdits: boolean, onDiscard?: () => void): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (isSavedRef.current) return navigation.dispatch(data.action);
    const isConfirmed = await confirmAction({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
