import type { SharedItem } from '@primed/domain';
import { randomUUID } from 'expo-crypto';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { startRun } from '../../database/checklistRuns';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { joinDetails } from '../../localization/formatters';
import { useAppNavigation } from '../../navigation/screenParams';
import { confirmAction } from '../../store/overlayStore';
import { ScreenFooter } from '../../components/ScreenFooter';
import { formatRunProgress, formatRunStart } from './runText';
import { useResumableRun } from './useChecklistRuns';

export function StartRunFooter({ checklist }: { checklist: SharedItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: run, isPending } = useResumableRun(checklist.id);
  const start = useLocalMutation(startRun);

  function openRun(runId: string): void {
    navigation.navigate('ChecklistRun', { runId });
  }

  function startNewRun(): void {
    const runId = randomUUID();
    start.mutate({ runId, checklist }, { onSuccess: () => openRun(runId) });
  }

  async function confirmRestart(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('sharedItem.checklist.startOverTitle'),
      message: t('sharedItem.checklist.startOverMessage'),
      confirmLabel: t('sharedItem.checklist.startOver'),
    });
    if (isConfirmed) startNewRun();
  }

  if (isPending) return null;
  if (!run?.checkTimes.length) {
    return (
      <ScreenFooter>
        <Button
          icon={Play}
          label={t('sharedItem.checklist.start')}
          isLoading={start.isPending}
          onPress={startNewRun}
        />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <Text variant="label" color="textSecondary" isCentered>
        {joinDetails([formatRunProgress(run), formatRunStart(run)])}
      </Text>
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          label={t('sharedItem.checklist.startOver')}
          style={styles.button}
          onPress={confirmRestart}
        />
        <Button
          label={t('sharedItem.checklist.resume')}
          style={styles.button}
          onPress={() => openRun(run.id)}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
