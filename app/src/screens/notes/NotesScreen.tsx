import { useIsFocused } from '@react-navigation/native';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TabHeader } from '../../components/ScreenHeader';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SyncBanner } from '../../components/SyncBanner';
import { SPACING } from '../../constants/layout';
import { useBackHandler } from '../../hooks/useBackHandler';
import { FolderContents } from './FolderContents';
import { useFolderActions } from './useFolderActions';
import { useFolderTree } from './useFolderTree';

export function NotesScreen(): ReactNode {
  const { t } = useTranslation();
  const treeQuery = useFolderTree();
  const { promptNewFolder } = useFolderActions();
  const [searchText, setSearchText] = useState('');
  useBackHandler(useIsFocused() && searchText !== '', () => setSearchText(''));

  return (
    <Screen>
      <TabHeader title={t('notes.title')}>
        <IconButton icon={FolderPlus} label={t('notes.folder.create')} onPress={promptNewFolder} />
      </TabHeader>
      <SyncBanner />
      <SearchField
        label={t('notes.search')}
        value={searchText}
        style={styles.search}
        onChangeText={setSearchText}
      />
      <QueryView query={treeQuery}>
        {(tree) => <FolderContents tree={tree} searchText={searchText.trim()} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs } });
