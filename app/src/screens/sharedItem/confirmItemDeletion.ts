import { t } from '../../localization/i18n';
import { confirmAction } from '../../store/overlayStore';

export function confirmItemDeletion(title: string): Promise<boolean> {
  return confirmAction({
    title: t('sharedItem.deletion.title', { title }),
    message: t('sharedItem.deletion.message'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
}
