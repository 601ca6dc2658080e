import type { Invite, Team } from '@primed/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../components/toasts';
import { getErrorCode } from '../../services/appError';
import { createInvite, getOrCreateInvite } from '../../services/teams/teamApi';
import { useAccount } from '../../store/AuthContext';
import type { InviteSheetProps } from './InviteSheet';
import { runOnlineAction } from './runOnlineAction';

export const INVITES_QUERY_KEY = 'invites';

interface InviteSheetControls {
  sheetProps: InviteSheetProps;
  showInvite(invite: Invite): void;
  showRecentInvite(): void;
  showNewInvite(): void;
}

export function useInviteSheet(team: Team): InviteSheetControls {
  const { t } = useTranslation();
  const account = useAccount();
  const queryClient = useQueryClient();
  const [isVisible, setIsVisible] = useState(false);
  const [invite, setInvite] = useState<Invite | null>(null);

  function showInvite(shownInvite: Invite | null): void {
    setInvite(shownInvite);
    setIsVisible(true);
  }

  /** Opens the sheet at once, and shows the code when the server has answered. */
  async function loadInvite(requestInvite: typeof createInvite): Promise<void> {
    showInvite(null);
    try {
      setInvite(await requestInvite(account, team.id));
      await queryClient.invalidateQueries({ queryKey: [INVITES_QUERY_KEY] });
    } catch (error) {
      setIsVisible(false);
      if (getErrorCode(error) === 'limit_exceeded') showToast(t('team.invite.limitReached'), 'error');
      else showErrorToast(error);
    }
  }

  return {
    sheetProps: { isVisible, teamName: team.name, invite, onClose: () => setIsVisible(false) },
    showInvite,
    showRecentInvite: () => runOnlineAction(() => loadInvite(getOrCreateInvite)),
    showNewInvite: () => runOnlineAction(() => loadInvite(createInvite)),
  };
}
