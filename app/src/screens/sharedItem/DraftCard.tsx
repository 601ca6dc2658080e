import type { SharedItem } from '@primed/domain';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { discardItemEdit } from '../../database/itemEdits';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import type { AppErrorCode } from '../../services/appError';
import { confirmAction } from '../../store/overlayStore';
import { ChangeList } from './ChangeList';
import { copyItem } from './copyItem';

interface DraftCardProps {
  draft: SharedItem;
  serverItem: SharedItem | null;
  rejectionCode: AppErrorCode;
  /** Undefined if the user is no longer an admin. */
  onReopen?(): void;
}

/** Shows a save that the server refused, and what the user can do with it. */
export function DraftCard({ draft, serverItem, rejectionCode, onReopen }: DraftCardProps): ReactNode {
  const { t } = useTranslation();
  const discard = useLocalMutation(discardItemEdit);
  const isOriginalDeleted = !serverItem && ['not_found', 'stale_edit'].includes(rejectionCode);
  const reason = isOriginalDeleted ? t('sharedItem.draft.deletedReason') : t(`errors.${rejectionCode}`);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('sharedItem.draft.discardTitle', { title: draft.title }),
      message: t('sharedItem.draft.discardMessage'),
      confirmLabel: t('sharedItem.draft.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discard.mutate(draft.id);
  }

  const buttonProps = { isCompact: true, style: styles.button };
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={FilePen} tone="warning" size={36} />
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {t('sharedItem.draft.title')}
        </Text>
      </View>
      <Text color="textSecondary">{t('sharedItem.draft.hint', { reason })}</Text>
      {serverItem && (
        <View style={styles.changes}>
          <Text variant="overline" color="textSecondary">
            {t('sharedItem.changes.inDraft')}
          </Text>
          <ChangeList previous={serverItem} current={draft} />
        </View>
      )}
      <View style={styles.buttons}>
        {onReopen && <Button {...buttonProps} label={t('sharedItem.draft.reopen')} onPress={onReopen} />}
        <Button {...buttonProps} variant="tonal" label={t('common.copy')} onPress={() => copyItem(draft)} />
        <Button
          {...buttonProps}
          variant="destructiveText"
          label={t('sharedItem.draft.discard')}
          onPress={confirmDiscard}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  changes: { gap: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
