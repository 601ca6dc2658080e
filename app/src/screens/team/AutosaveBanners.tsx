import { useIsFocused } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { SPACING } from '../../constants/layout';
import { listItemAutosaves } from '../../database/itemAutosaves';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useAppNavigation } from '../../navigation/screenParams';

/** Offers to continue each edit that was open when the app was killed. */
export function AutosaveBanners({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: autosaves = [] } = useLocalQuery({
    // Read again on focus, not after each keystroke of an editor that covers this screen.
    key: ['itemAutosaves', teamId, useIsFocused()],
    tables: [],
    read: (reader) => listItemAutosaves(reader, teamId),
  });
  return autosaves.map(({ target, form }) => (
    <Banner
      key={target.itemId ?? target.kind}
      icon={FilePen}
      tone="accent"
      message={t('sharedItem.autosave.notice', {
        title: form.title.trim() || t('sharedItem.editor.untitled'),
      })}
      action={{
        label: t('sharedItem.autosave.resume'),
        onPress: () => navigation.navigate('SharedItemEditor', target),
      }}
      style={styles.banner}
    />
  ));
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs } });
