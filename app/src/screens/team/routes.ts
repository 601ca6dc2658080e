import type { ScreenComponents } from '../../navigation/screenParams';
import { JoinTeamScreen } from './JoinTeamScreen';
import { TeamInvitesScreen } from './TeamInvitesScreen';
import { TeamMembersScreen } from './TeamMembersScreen';
import { TeamScreen } from './TeamScreen';
import { TeamsScreen } from './TeamsScreen';

export type TeamParams = {
  Team: { teamId: string };
  TeamMembers: { teamId: string };
  JoinTeam: undefined;
  TeamInvites: { teamId: string };
};

export const TAB_SCREENS: ScreenComponents = {
  Teams: TeamsScreen,
  Team: TeamScreen,
  TeamMembers: TeamMembersScreen,
  TeamInvites: TeamInvitesScreen,
  JoinTeam: JoinTeamScreen,
};
export const FULL_SCREENS: ScreenComponents = {};
