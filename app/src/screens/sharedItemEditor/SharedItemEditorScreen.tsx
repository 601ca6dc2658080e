import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useSharedItem } from '../../hooks/useTeams';
import type { ScreenProps } from '../../navigation/screenParams';
import { ItemEditor } from './ItemEditor';

export function SharedItemEditorScreen({ route: { params } }: ScreenProps<'SharedItemEditor'>): ReactNode {
  const { t } = useTranslation();
  const { kind, itemId } = params;
  const query = useSharedItem(itemId ?? '');
  return (
    <Screen>
      <Header backIcon="close" title={t(`sharedItem.editor.${itemId ? 'editTitle' : 'newTitle'}.${kind}`)} />
      <QueryView query={query}>{(localItem) => <ItemEditor {...params} localItem={localItem} />}</QueryView>
    </Screen>
  );
}
