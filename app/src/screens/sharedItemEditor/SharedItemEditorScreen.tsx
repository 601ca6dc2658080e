import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/ScreenHeader';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { findItemAutosave } from '../../database/itemAutosaves';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSharedItem } from '../../hooks/useTeams';
import type { ScreenProps } from '../../navigation/screenParams';
import { ItemEditor } from './ItemEditor';

export function SharedItemEditorScreen({ route: { params } }: ScreenProps<'SharedItemEditor'>): ReactNode {
  const { t } = useTranslation();
  const { kind, itemId } = params;
  const itemQuery = useSharedItem(itemId ?? '');
  const autosaveQuery = useLocalQuery({
    key: ['itemAutosave', params],
    // Read once, because every later write is the editor's own.
    tables: [],
    read: (reader) => findItemAutosave(reader, params),
  });
  return (
    <Screen>
      <ScreenHeader
        backIcon="close"
        title={t(itemId ? `sharedItem.editor.editTitle.${kind}` : `team.kinds.${kind}.create`)}
      />
      <QueryView query={itemQuery}>
        {(localItem) => (
          <QueryView query={autosaveQuery}>
            {(autosave) => <ItemEditor target={params} localItem={localItem} autosave={autosave} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
