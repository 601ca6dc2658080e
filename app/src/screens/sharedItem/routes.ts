import type { SharedItemKind } from '@primed/domain';
import type { ScreenComponents } from '../../navigation/screenParams';
import type { ItemReference, VersionReference } from '../../services/sharedItems/itemVersions';
import { ChecklistRunScreen } from '../checklist/ChecklistRunScreen';
import { ChecklistRunsScreen } from '../checklist/ChecklistRunsScreen';
import { PastRunScreen } from '../checklist/PastRunScreen';
import { SharedItemEditorScreen } from '../sharedItemEditor/SharedItemEditorScreen';
import { ItemHistoryScreen } from './ItemHistoryScreen';
import { ItemVersionScreen } from './ItemVersionScreen';
import { SharedItemScreen } from './SharedItemScreen';

export type SharedItemParams = {
  SharedItem: { itemId: string };
  SharedItemEditor: { teamId: string; kind: SharedItemKind; itemId?: string };
  SharedItemHistory: ItemReference;
  SharedItemVersion: VersionReference;
  ChecklistRun: { runId: string };
  ChecklistRuns: { itemId: string };
  PastChecklistRun: { runId: string };
};

export const TAB_SCREENS: ScreenComponents = {
  SharedItem: SharedItemScreen,
  SharedItemHistory: ItemHistoryScreen,
  SharedItemVersion: ItemVersionScreen,
  ChecklistRuns: ChecklistRunsScreen,
  PastChecklistRun: PastRunScreen,
};
export const FULL_SCREENS: ScreenComponents = {
  SharedItemEditor: SharedItemEditorScreen,
  ChecklistRun: ChecklistRunScreen,
};
