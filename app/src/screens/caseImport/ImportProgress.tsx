import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';

export function ImportProgress({ fraction }: { fraction: number }): ReactNode {
  const { t } = useTranslation();
  const title = t('caseImport.progress.title');
  return (
    <ScreenScrollView>
      <EmptyState icon={FileSpreadsheet} title={title} hint={t('caseImport.progress.hint')}>
        <View style={styles.bar}>
          <ProgressBar fraction={fraction} label={title} />
        </View>
        <Text variant="captionStrong" color="textSecondary" isTabular>
          {t('caseImport.progress.percent', { percent: Math.round(fraction * 100) })}
        </Text>
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ bar: { width: 240 } });
