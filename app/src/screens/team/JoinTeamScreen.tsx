import { INVITE_CODE_LENGTH, type Team } from '@primed/domain';
import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toasts';
import { SCREEN_CONTENT_STYLE, SHORT_SCREEN_HEIGHT, SPACING } from '../../constants/layout';
import { formatError } from '../../localization/formatters';
import type { ScreenProps } from '../../navigation/screenParams';
import { playSuccessHaptic } from '../../services/haptics';
import { extractInviteCode, hasExcludedCharacter } from '../../services/teams/inviteCodeInput';
import { joinTeam } from '../../services/teams/teamApi';
import { useAccount } from '../../store/AuthContext';
import { useIsOnline } from '../../store/connectivityStore';
import { InviteCodeInput } from './InviteCodeInput';

// Room between the code and the keyboard for an error and the buttons.
const KEYBOARD_CLEARANCE = 140;

export function JoinTeamScreen({ navigation }: ScreenProps<'JoinTeam'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const [code, setCode] = useState('');
  const joining = useMutation({
    mutationFn: () => joinTeam(account, code),
    meta: { isErrorShownInline: true },
  });

  const isMistyped = hasExcludedCharacter(code);
  const canSubmit = isOnline && code.length === INVITE_CODE_LENGTH && !isMistyped;
  const errorMessage = isMistyped
    ? t('team.join.excludedCharacter')
    : joining.error && formatError(joining.error);

  function changeCode(newCode: string): void {
    if (joining.isPending) return;
    joining.reset();
    setCode(newCode);
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = extractInviteCode(await getStringAsync().catch(() => ''));
    if (pastedCode) changeCode(pastedCode);
    else showToast(t('team.join.nothingToPaste'), 'info');
  }

  function submitCode(): void {
    if (canSubmit && !joining.isPending) joining.mutate(undefined, { onSuccess: openTeam });
  }

  function openTeam(team: Team): void {
    playSuccessHaptic();
    showToast(t('team.join.done', { name: team.name }));
    navigation.replace('Team', { teamId: team.id });
  }

  return (
    <Screen>
      <ScreenHeader title={t('team.join.title')} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      >
        {!isOnline && <Banner icon={CloudOff} message={t('team.join.offline')} />}
        <View style={[styles.introduction, !isShortScreen && styles.tallIntroduction]}>
          {!isShortScreen && <IconTile icon={KeyRound} size={72} isRound />}
          <Text color="textSecondary" isCentered>
            {t('team.join.hint')}
          </Text>
        </View>
        <InviteCodeInput
          code={code}
          hasError={Boolean(errorMessage)}
          onChange={changeCode}
          onSubmit={submitCode}
        />
        {errorMessage ? (
          <Text role="alert" variant="label" color="error" isCentered>
            {errorMessage}
          </Text>
        ) : null}
        <View style={styles.actions}>
          <Button
            variant="tonal"
            icon={ClipboardPaste}
            label={t('team.join.paste')}
            style={styles.action}
            onPress={pasteCode}
          />
          <Button
            label={t('team.join.submit')}
            isDisabled={!canSubmit}
            isLoading={joining.isPending}
            style={styles.action}
            onPress={submitCode}
          />
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.lg, paddingHorizontal: SPACING.xxl },
  tallIntroduction: { paddingVertical: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginTop: SPACING.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
