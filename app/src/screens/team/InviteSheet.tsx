import { formatInviteCode, type Invite } from '@primed/domain';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toasts';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStyles, useTheme } from '../../constants/theme';
import { useDevice } from '../../device/DeviceContext';
import { formatShortDate } from '../../localization/formatters';
import { formatInviteValidity } from './teamText';

export interface InviteSheetProps {
  isVisible: boolean;
  teamName: string;
  /** Null while the invite is loading. */
  invite: Invite | null;
  onClose(): void;
  onCreate?(): void;
  onRevoke?(invite: Invite): void;
}

export function InviteSheet({
  isVisible,
  teamName,
  invite,
  onClose,
  onCreate,
  onRevoke,
}: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { sharing } = useDevice();
  const code = invite ? formatInviteCode(invite.code) : '';

  function copyCode(): void {
    setStringAsync(code).then(() => showToast(t('team.invite.copied')), showErrorToast);
  }

  function shareCode(): void {
    const message = t('team.invite.message', {
      name: teamName,
      code,
      date: formatShortDate(invite?.expiresAt),
    });
    sharing.shareText(message).catch(showErrorToast);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('team.invite.title', { name: teamName })}
      subtitle={t('team.invite.hint')}
      onClose={onClose}
    >
      <View style={styles.codeCard}>
        {invite ? (
          <>
            <Text variant="screenTitle" color="accent" isCentered style={styles.code}>
              {code}
            </Text>
            <Text variant="caption" color="textSecondary" isCentered>
              {formatInviteValidity(invite)}
            </Text>
          </>
        ) : (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        )}
      </View>
      <View style={styles.actions}>
        <Button
          variant="tonal"
          icon={Copy}
          label={t('common.copy')}
          isDisabled={!invite}
          style={styles.action}
          onPress={copyCode}
        />
        <Button
          icon={Share}
          label={t('common.share')}
          isDisabled={!invite}
          style={styles.action}
          onPress={shareCode}
        />
      </View>
      {onCreate && (
        <Button
          variant="text"
          label={t('team.invite.createAnother')}
          isCompact
          isDisabled={!invite}
          onPress={onCreate}
        />
      )}
      {onRevoke && (
        <Button
          variant="destructiveText"
          label={t('team.invites.revoke')}
          isCompact
          isDisabled={!invite}
          onPress={() => invite && onRevoke(invite)}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  codeCard: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 102,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentContainer,
  },
  code: { fontSize: 30, lineHeight: 40, letterSpacing: 4 },
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1 },
}));
