import * as ask from '../screens/ask/routes';
import * as certification from '../screens/certification/routes';
import * as files from '../screens/files/routes';
import * as guidelines from '../screens/guidelines/routes';
import * as logbook from '../screens/logbook/routes';
import * as notes from '../screens/notes/routes';
import * as settings from '../screens/settings/routes';
import * as sharedItem from '../screens/sharedItem/routes';
import * as team from '../screens/team/routes';
import type { ScreenComponents } from './screenParams';

const FEATURES = [ask, certification, files, guidelines, logbook, notes, settings, sharedItem, team];

/** Shown above the tab bar. Every tab's stack has all of them, so Back returns to where the user came from. */
export const TAB_SCREENS: ScreenComponents = Object.assign(
  {},
  ...FEATURES.map((feature) => feature.TAB_SCREENS),
);

/** Forms, editors and viewers, which slide up over the tab bar. */
export const FULL_SCREENS: ScreenComponents = Object.assign(
  {},
  ...FEATURES.map((feature) => feature.FULL_SCREENS),
);
