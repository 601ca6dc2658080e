import { PROCEDURE_TYPES, type ProcedureType } from '@primed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SIZE, SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { playSelectionHaptic } from '../../services/haptics';

interface ProcedurePickerProps {
  value: ProcedureType | null;
  onChange(procedureType: ProcedureType): void;
}

export function ProcedurePicker({ value, onChange }: ProcedurePickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('logbook.fields.procedureType')} style={styles.grid}>
      {PROCEDURE_TYPES.map((procedureType) => {
        const isSelected = procedureType === value;
        return (
          <Touchable
            key={procedureType}
            role="radio"
            aria-checked={isSelected}
            style={[styles.option, isSelected && styles.selected]}
            onPress={() => {
              playSelectionHaptic();
              onChange(procedureType);
            }}
          >
            <Text
              variant={isSelected ? 'captionStrong' : 'label'}
              color={isSelected ? 'accent' : 'text'}
              isCentered
            >
              {t(`logbook.procedureTypes.${procedureType}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.accentContainer },
}));
