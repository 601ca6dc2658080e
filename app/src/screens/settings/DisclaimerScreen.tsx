import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useProfile } from '../../hooks/useProfile';
import { formatFullDate } from '../../localization/formatters';
import { DisclaimerText } from '../auth/DisclaimerText';

export function DisclaimerScreen(): ReactNode {
  const { t } = useTranslation();
  const { disclaimerAcceptedAt } = useProfile();
  return (
    <Screen>
      <ScreenHeader title={t('settings.disclaimer.title')} />
      <ScreenScrollView>
        <DisclaimerText />
        <Text variant="caption" color="textSecondary" isCentered>
          {t('settings.disclaimer.accepted', { date: formatFullDate(disclaimerAcceptedAt) })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
