import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';

export type StepStatus = 'checked' | 'lastChecked' | 'next' | 'unchecked';

interface RunStepRowProps {
  stepIndex: number;
  text: string;
  status: StepStatus;
  detail?: string;
  /** Without it, the row is read-only. */
  onPress?(stepIndex: number, status: StepStatus): void;
  onLayout?(stepIndex: number, layout: LayoutRectangle): void;
}

export const RunStepRow = memo(function RunStepRow({
  stepIndex,
  text,
  status,
  detail,
  onPress,
  onLayout,
}: RunStepRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isChecked = status === 'checked' || status === 'lastChecked';
  const isNext = status === 'next';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={!onPress}
      style={styles.row}
      onPress={() => onPress?.(stepIndex, status)}
      onLayout={(event) => onLayout?.(stepIndex, event.nativeEvent.layout)}
    >
      <View style={[styles.box, isNext && styles.nextBox, isChecked && styles.checkedBox]}>
        {isChecked && <Icon icon={Check} size={17} strokeWidth={2.5} color="onPrimary" />}
      </View>
      <Text
        variant={isNext ? 'bodyStrong' : 'body'}
        color={isNext ? 'text' : 'textSecondary'}
        style={styles.text}
      >
        {text}
      </Text>
      {isNext && <Badge tone="accent" label={t('sharedItem.checklist.next')} />}
      {detail ? (
        <Text variant="caption" color="textSecondary" isTabular>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  box: {
    width: 26,
    height: 26,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  nextBox: { borderColor: colors.accent },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  text: { flex: 1 },
}));
