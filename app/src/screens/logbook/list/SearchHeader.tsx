import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { TabHeader } from '../../../components/ScreenHeader';
import { SearchField } from '../../../components/SearchField';
import { SPACING } from '../../../constants/layout';
import { useBackHandler } from '../../../hooks/useBackHandler';

interface SearchHeaderProps {
  searchText: string;
  onChangeText(searchText: string): void;
  onClose(): void;
}

/** Replaces the title bar during a search, which leaves more room for results above the keyboard. */
export function SearchHeader({ searchText, onChangeText, onClose }: SearchHeaderProps): ReactNode {
  const { t } = useTranslation();
  useBackHandler(useIsFocused(), onClose);
  return (
    <TabHeader
      title={
        <SearchField
          autoFocus
          label={t('logbook.list.search')}
          value={searchText}
          style={styles.field}
          onChangeText={onChangeText}
        />
      }
    >
      <Button isCompact variant="text" label={t('common.cancel')} onPress={onClose} />
    </TabHeader>
  );
}

const styles = StyleSheet.create({ field: { marginLeft: -SPACING.xs } });
