import type { CertificationGoal } from '@primed/domain';
import Award from 'lucide-react-native/icons/award';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormLayout } from '../../components/FormLayout';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../components/Screen';
import { ChoiceCard } from '../../components/ChoiceCard';
import { StepHeading } from '../../components/StepHeading';
import { showToast } from '../../components/toasts';
import { SPACING } from '../../constants/layout';
import { queueProfileUpdate } from '../../database/profile';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { useProfile } from '../../hooks/useProfile';
import { toLocalDate } from '../../localization/formatters';
import { createFormResolver } from '../../services/formResolver';
import { playSuccessHaptic } from '../../services/haptics';
import { CustomGoalFields } from './CustomGoalFields';
import { getGoalFormValues, goalFormSchema } from './goalForm';

const GOAL_CHOICES = [
  { kind: 'abcpRecertification', icon: Award },
  { kind: 'abcpExamEligibility', icon: GraduationCap },
  { kind: 'ebcpRenewal', icon: Globe },
  { kind: 'custom', icon: Target },
] as const;

export function CertificationGoalScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(goalFormSchema),
    defaultValues: getGoalFormValues(profile.certificationGoal, toLocalDate()),
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const isCustom = kindField.value === 'custom';
  const hasCustomEdits = Object.keys(formState.dirtyFields).some((name) => name !== 'kind');
  const closeScreen = useDiscardConfirmation(isCustom && hasCustomEdits);
  const profileMutation = useLocalMutation(queueProfileUpdate);

  function saveGoal(certificationGoal: CertificationGoal): void {
    profileMutation.mutate(
      { certificationGoal },
      {
        onSuccess() {
          playSuccessHaptic();
          showToast(t('certification.form.saved'));
          closeScreen();
        },
      },
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('certification.form.title')} backIcon="close" />
      <FormLayout
        footer={
          <Button
            label={t('certification.form.save')}
            isDisabled={kindField.value === null}
            isLoading={profileMutation.isPending}
            onPress={handleSubmit(saveGoal)}
          />
        }
      >
        <StepHeading title={t('certification.form.heading')} hint={t('certification.form.hint')} />
        <View role="radiogroup" aria-label={t('certification.form.title')} style={styles.choices}>
          {GOAL_CHOICES.map(({ kind, icon }) => (
            <ChoiceCard
              key={kind}
              icon={icon}
              title={t(`certification.goals.${kind}.name`)}
              description={t(`certification.goals.${kind}.description`)}
              isSelected={kind === kindField.value}
              onSelect={() => kindField.onChange(kind)}
            />
          ))}
        </View>
        {isCustom && <CustomGoalFields control={control} />}
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACING.sm } });
