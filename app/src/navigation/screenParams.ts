import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AskParams } from '../screens/ask/routes';
import type { CertificationParams } from '../screens/certification/routes';
import type { FileParams } from '../screens/files/routes';
import type { GuidelineParams } from '../screens/guidelines/routes';
import type { LogbookParams } from '../screens/logbook/routes';
import type { NoteParams } from '../screens/notes/routes';
import type { SettingsParams } from '../screens/settings/routes';
import type { SharedItemParams } from '../screens/sharedItem/routes';
import type { TeamParams } from '../screens/team/routes';

/** The first screen of each tab. */
export const TAB_NAMES = ['Ask', 'Logbook', 'Notes', 'Teams', 'Settings'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export type TabParams = Record<
  `${TabName}Tab`,
  NavigatorScreenParams<Record<TabName, undefined>> | undefined
>;

export type ScreenParams = Record<TabName, undefined> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AskParams &
  CertificationParams &
  FileParams &
  GuidelineParams &
  LogbookParams &
  NoteParams &
  SettingsParams &
  SharedItemParams &
  TeamParams;

export type ScreenName = keyof ScreenParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;
export type ScreenComponents = { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };
export type Navigation = NativeStackNavigationProp<ScreenParams>;

export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}

/** Shows the first screen of the tab `name`, from anywhere. */
export function openTab(navigation: Pick<Navigation, 'navigate'>, name: TabName): void {
  navigation.navigate('Tabs', { screen: `${name}Tab`, params: { screen: name, pop: true } }, { pop: true });
}
