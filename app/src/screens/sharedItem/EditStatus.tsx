import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { discardItemEdit } from '../../database/itemEdits';
import type { LocalItem } from '../../database/sharedItemsView';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { DraftCard } from './DraftCard';

interface EditStatusProps {
  localItem: LocalItem;
  onReopen?(): void;
}

/** Shows the user's queued or rejected edit of an item, if there is one. */
export function EditStatus({ localItem: { edit, serverItem }, onReopen }: EditStatusProps): ReactNode {
  const { t } = useTranslation();
  const discard = useLocalMutation(discardItemEdit);
  if (!edit) return null;

  const { item, isDeletion, rejectionCode } = edit;
  if (!rejectionCode) return <Banner icon={CloudUpload} tone="accent" message={t('sharedItem.pending')} />;
  if (isDeletion) {
    const message = t('sharedItem.deletion.rejected', { reason: t(`errors.${rejectionCode}`) });
    return <Banner icon={CloudAlert} message={message} onDismiss={() => discard.mutate(item.id)} />;
  }
  return <DraftCard draft={item} serverItem={serverItem} rejectionCode={rejectionCode} onReopen={onReopen} />;
}
