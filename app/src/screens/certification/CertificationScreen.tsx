import type { CertificationGoal } from '@primed/domain';
import Award from 'lucide-react-native/icons/award';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { queueProfileUpdate } from '../../database/profile';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { useProfile } from '../../hooks/useProfile';
import { toLocalDate } from '../../localization/formatters';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenParams';
import { confirmAction, showActionSheet } from '../../store/overlayStore';
import { GoalCaseList } from './GoalCaseList';
import { GoalOverview } from './GoalOverview';
import { GoalPeriodPicker } from './GoalPeriodPicker';
import { useGoalStatus } from './useGoalStatus';

export function CertificationScreen({ navigation, route }: ScreenProps<'Certification'>): ReactNode {
  const { t } = useTranslation();
  const goal = useProfile().certificationGoal;
  return (
    <Screen>
      <ScreenHeader title={t('certification.title')}>{goal && <GoalMenuButton goal={goal} />}</ScreenHeader>
      {goal ? (
        <GoalProgress key={goal.kind} goal={goal} initialDate={route.params?.date ?? toLocalDate()} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={Award}
            title={t('certification.invitation.title')}
            hint={t('certification.invitation.hint')}
          >
            <Button
              label={t('certification.invitation.action')}
              onPress={() => navigation.navigate('CertificationGoal')}
            />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

function GoalProgress({ goal, initialDate }: { goal: CertificationGoal; initialDate: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [date, setDate] = useState(initialDate);
  const query = useGoalStatus(goal, date);
  const period = query.data?.period;

  function openReport(): void {
    navigation.navigate('Report', { startDate: period?.startDate ?? null, endDate: period?.endDate ?? null });
  }

  return (
    <QueryView query={query}>
      {(status) => (
        <GoalCaseList status={status}>
          {period && goal.kind !== 'custom' && (
            <GoalPeriodPicker
              goal={goal}
              selectedPeriod={period}
              onSelect={({ endDate }) => setDate(endDate)}
            />
          )}
          <GoalOverview status={status} />
          {status.cases.length > 0 && (
            <Button icon={FileText} label={t('logbook.list.report')} onPress={openReport} />
          )}
        </GoalCaseList>
      )}
    </QueryView>
  );
}

function GoalMenuButton({ goal }: { goal: CertificationGoal }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profileMutation = useLocalMutation(queueProfileUpdate);
  const name = t(`certification.goals.${goal.kind}.name`);

  async function removeGoal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('certification.removal.title', { name }),
      message: t('certification.removal.message'),
      confirmLabel: t('certification.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) profileMutation.mutate({ certificationGoal: null });
  }

  function showMenu(): void {
    showActionSheet({
      title: name,
      actions: [
        {
          icon: Pencil,
          label: t('certification.changeGoal'),
          onPress: () => navigation.navigate('CertificationGoal'),
        },
        { icon: Trash, label: t('certification.removal.action'), isDestructive: true, onPress: removeGoal },
      ],
    });
  }

  return <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={showMenu} />;
}
