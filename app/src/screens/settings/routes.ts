import type { ScreenComponents } from '../../navigation/screenParams';
import { DisclaimerScreen } from './DisclaimerScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';
import { SyncStatusScreen } from './SyncStatusScreen';

export type SettingsParams = { Profile: undefined; SyncStatus: undefined; Disclaimer: undefined };

export const TAB_SCREENS: ScreenComponents = {
  Settings: SettingsScreen,
  SyncStatus: SyncStatusScreen,
  Disclaimer: DisclaimerScreen,
};
export const FULL_SCREENS: ScreenComponents = { Profile: ProfileScreen };
