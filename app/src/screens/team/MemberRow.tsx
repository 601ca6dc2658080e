import type { TeamMember } from '@primed/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { InitialsTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { formatShortDate, joinDetails } from '../../localization/formatters';
import { useAccount } from '../../store/AuthContext';
import { useMemberMenu } from './useMemberMenu';

export function MemberRow({ member, hasMenu }: { member: TeamMember; hasMenu: boolean }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const showMenu = useMemberMenu(member);
  return (
    <ListRow
      title={[member.displayName, member.credential].filter(Boolean).join(', ')}
      subtitle={joinDetails([
        member.userId === userId && t('team.members.you'),
        member.email ?? t('team.members.joined', { date: formatShortDate(member.joinedAt) }),
      ])}
      leading={<InitialsTile name={member.displayName} isRound />}
      trailing={hasMenu && <Icon icon={Ellipsis} size={18} />}
      onPress={hasMenu ? showMenu : undefined}
    />
  );
}
