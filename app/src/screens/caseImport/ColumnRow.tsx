import type { CaseFileColumn } from '@primed/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { formatColumnName, formatSampleValues } from './importText';

export function ColumnRow({ column, onPress }: { column: CaseFileColumn; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, unit, isPatientIdentifier } = column;
  const fieldColor = field ? 'accent' : 'textSecondary';
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{formatColumnName(column)}</Text>
        {isPatientIdentifier ? (
          <Text variant="caption" color="warning">
            {t('caseImport.columns.identifier')}
          </Text>
        ) : (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {formatSampleValues(column)}
          </Text>
        )}
        {unit && (
          <Text variant="caption" color="accent">
            {t(`caseImport.columns.units.${unit}`)}
          </Text>
        )}
      </View>
      <View style={[styles.field, field !== null && styles.mappedField]}>
        <Text variant="captionStrong" color={fieldColor} style={styles.fieldName}>
          {field ? t(`logbook.fields.${field}`) : t('caseImport.columns.notStored')}
        </Text>
        <Icon icon={ChevronDown} size={14} color={fieldColor} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '50%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceVariant,
  },
  mappedField: { backgroundColor: colors.accentContainer },
  fieldName: { flexShrink: 1 },
}));
