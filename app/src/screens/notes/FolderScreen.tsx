import { canContainFolders, findFolder, type FolderNode, type FolderTree } from '@primed/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { openTab, type ScreenProps } from '../../navigation/screenParams';
import { FolderContents } from './FolderContents';
import { useFolderActions } from './useFolderActions';
import { useFolderTree } from './useFolderTree';

export function FolderScreen({ navigation, route }: ScreenProps<'Folder'>): ReactNode {
  const { t } = useTranslation();
  const treeQuery = useFolderTree();
  const { promptNewFolder, showFolderActions } = useFolderActions({ onDelete: navigation.goBack });
  const folder = treeQuery.data && findFolder(treeQuery.data, route.params.folderId);

  function renderHeaderButtons(tree: FolderTree, node: FolderNode): ReactNode {
    return (
      <>
        {canContainFolders(node) && (
          <IconButton
            icon={FolderPlus}
            label={t('notes.folder.create')}
            onPress={() => promptNewFolder(node)}
          />
        )}
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={() => showFolderActions(tree, node)}
        />
      </>
    );
  }

  function renderBody(tree: FolderTree): ReactNode {
    if (folder) return <FolderContents tree={tree} folder={folder} />;
    return (
      <EmptyState icon={FolderX} title={t('notes.folder.missingTitle')} hint={t('notes.folder.missingHint')}>
        <Button
          variant="tonal"
          label={t('notes.folder.showRoot')}
          onPress={() => openTab(navigation, 'Notes')}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={folder?.name} isTitleLeading>
        {treeQuery.data && folder && renderHeaderButtons(treeQuery.data, folder)}
      </ScreenHeader>
      <SyncBanner />
      <QueryView query={treeQuery}>{renderBody}</QueryView>
    </Screen>
  );
}
