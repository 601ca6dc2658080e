import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { GENERAL_SOURCE } from '../../database/drafts';
import { formatError } from '../../localization/formatters';
import { useAppNavigation } from '../../navigation/screenParams';
import { useIsOnline } from '../../store/connectivityStore';
import type { ChatSourceState } from './useChatSource';

interface ChatNoticeProps {
  source: ChatSourceState;
  sendError: Error | null;
  onRetry(): void;
  onDismissError(): void;
}

/** Shows only the most urgent notice, so that the composer stays low on a small phone. */
export function ChatNotice({ source, sendError, onRetry, onDismissError }: ChatNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    const action = { label: t('ask.browseGuidelines'), onPress: () => navigation.navigate('Guidelines') };
    return <Banner icon={CloudOff} message={t('ask.offline')} action={action} />;
  }
  if (sendError) {
    return (
      <Banner
        icon={CircleAlert}
        tone="error"
        message={t('ask.composer.sendFailed', { reason: formatError(sendError) })}
        action={{ label: t('common.retry'), onPress: onRetry }}
        onDismiss={onDismissError}
      />
    );
  }
  if (!source.isTeamLost) return null;
  return (
    <Banner
      icon={Info}
      tone="accent"
      message={t('ask.source.teamLost')}
      onDismiss={() => source.selectSource(GENERAL_SOURCE)}
    />
  );
}
