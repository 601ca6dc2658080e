import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import type { NoteSession } from '../../../services/notes/noteSession';
import { getSaveStatus } from '../../../services/notes/noteSessionState';

export function SaveStatus({ session }: { session: NoteSession }): ReactNode {
  const { t } = useTranslation();
  const status = useStore(session.store, getSaveStatus);
  if (status === null) return null;
  const color = status === 'failed' ? 'error' : 'textSecondary';
  return (
    <View style={styles.status}>
      {status !== 'saving' && (
        <Icon icon={status === 'failed' ? TriangleAlert : Check} size={14} color={color} />
      )}
      <Text variant="caption" color={color}>
        {t(`notes.editor.saveStatus.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs } });
