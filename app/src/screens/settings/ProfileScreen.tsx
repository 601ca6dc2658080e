import { MAX_CREDENTIAL_LENGTH, MAX_DISPLAY_NAME_LENGTH, userSchema } from '@primed/domain';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { FormLayout } from '../../components/FormLayout';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/toasts';
import { queueProfileUpdate } from '../../database/profile';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { useProfile } from '../../hooks/useProfile';
import { createFormResolver } from '../../services/formResolver';
import { playSuccessHaptic } from '../../services/haptics';

const formSchema = userSchema.pick({ displayName: true, credential: true });

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(formSchema),
    mode: 'onChange',
    defaultValues: { displayName: profile.displayName, credential: profile.credential ?? '' },
  });
  const closeScreen = useDiscardConfirmation(formState.isDirty);
  const profileUpdate = useLocalMutation(queueProfileUpdate);

  function handleSaved(): void {
    playSuccessHaptic();
    showToast(t('settings.profile.saved'));
    closeScreen();
  }

  const saveProfile = handleSubmit(({ displayName, credential }) =>
    profileUpdate.mutate({ displayName, credential: credential || null }, { onSuccess: handleSaved }),
  );

  function describeIssue(issueCode: string | undefined): string | undefined {
    return (
      issueCode &&
      t(issueCode === 'text_required' ? 'settings.profile.nameRequired' : 'settings.profile.invalidText')
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings.profile.title')} backIcon="close" />
      <FormLayout
        footer={
          <Button
            label={t('common.save')}
            isDisabled={!formState.isValid}
            isLoading={profileUpdate.isSuccess}
            onPress={saveProfile}
          />
        }
      >
        <Card>
          <Controller
            control={control}
            name="displayName"
            render={({ field, fieldState }) => (
              <TextField
                label={t('settings.profile.name')}
                hint={t('settings.profile.nameHint')}
                error={describeIssue(fieldState.error?.message)}
                autoComplete="name"
                autoCapitalize="words"
                maxLength={MAX_DISPLAY_NAME_LENGTH}
                value={field.value}
                onChangeText={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="credential"
            render={({ field, fieldState }) => (
              <TextField
                label={t('settings.profile.credential')}
                hint={t('settings.profile.credentialHint')}
                error={describeIssue(fieldState.error?.message)}
                autoCorrect={false}
                maxLength={MAX_CREDENTIAL_LENGTH}
                value={field.value ?? ''}
                onChangeText={field.onChange}
              />
            )}
          />
        </Card>
        <Card>
          <Field label={t('settings.profile.email')} hint={t('settings.profile.emailHint')}>
            <Text variant="bodyStrong" selectable>
              {profile.email}
            </Text>
          </Field>
        </Card>
      </FormLayout>
    </Screen>
  );
}
