import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormLayout } from '../../components/FormLayout';
import { TextField } from '../../components/TextField';

interface PdfPasswordFormProps {
  wasPasswordIncorrect: boolean;
  onSubmit(password: string): void;
}

export function PdfPasswordForm({ wasPasswordIncorrect, onSubmit }: PdfPasswordFormProps): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'files.viewer.locked' });
  const [password, setPassword] = useState('');

  function submitPassword(): void {
    if (password) onSubmit(password);
  }

  return (
    <FormLayout footer={<Button label={t('unlock')} isDisabled={!password} onPress={submitPassword} />}>
      <View>
        <EmptyState icon={LockKeyhole} title={t('title')} hint={t('hint')} />
      </View>
      <TextField
        secureTextEntry
        label={t('password')}
        error={wasPasswordIncorrect && !password ? t('wrongPassword') : undefined}
        value={password}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
    </FormLayout>
  );
}
