import type { CertificationPeriod } from '@primed/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { formatShortDate } from '../../localization/formatters';

/** Points to a `period` that has ended and is still to be filed. */
export function FilingBanner({ period, onOpen }: { period: CertificationPeriod; onOpen(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      icon={CalendarClock}
      message={t('certification.filingPrompt', {
        endDate: formatShortDate(period.endDate),
        deadline: formatShortDate(period.filingDeadline),
      })}
      action={{ label: t('certification.filingPromptAction'), onPress: onOpen }}
    />
  );
}
