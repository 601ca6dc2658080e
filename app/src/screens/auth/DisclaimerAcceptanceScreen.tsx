import { DISCLAIMER_VERSION } from '@primed/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CheckboxRow } from '../../components/CheckboxRow';
import { IconTile } from '../../components/IconTile';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { queueProfileUpdate } from '../../database/profile';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { DisclaimerText } from './DisclaimerText';

export function DisclaimerAcceptanceScreen(): ReactNode {
  const { t } = useTranslation();
  const [isUnderstood, setIsUnderstood] = useState(false);
  const profileUpdate = useLocalMutation(queueProfileUpdate);

  function acceptDisclaimer(): void {
    profileUpdate.mutate({
      disclaimerAcceptedAt: new Date().toISOString(),
      disclaimerVersion: DISCLAIMER_VERSION,
    });
  }

  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <IconTile icon={ShieldCheck} size={56} />
        <Text role="heading" variant="screenTitle">
          {t('auth.disclaimer.title')}
        </Text>
        <DisclaimerText />
        <View style={styles.acceptance}>
          <CheckboxRow
            label={t('auth.disclaimer.checkbox')}
            isChecked={isUnderstood}
            onChange={setIsUnderstood}
          />
          <Button label={t('common.continue')} isDisabled={!isUnderstood} onPress={acceptDisclaimer} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingTop: SPACING.xl },
  acceptance: { marginTop: 'auto', gap: SPACING.md },
});
