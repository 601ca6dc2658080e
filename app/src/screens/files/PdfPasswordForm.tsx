import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormLayout } from '../../components/FormLayout';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../constants/layout';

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
      <View style={styles.heading}>
        <IconTile icon={LockKeyhole} />
        <Text role="heading" variant="title" style={styles.title}>
          {t('title')}
        </Text>
      </View>
      <Text color="textSecondary">{t('hint')}</Text>
      <TextField
        autoFocus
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

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
