import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SIZE } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { playSelectionHaptic } from '../../services/haptics';

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  iconSize?: number;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  iconSize,
  isPrimary,
  isDisabled,
}: RoundButtonProps): ReactNode {
  const styles = useStyles();
  const isFilled = isPrimary && !isDisabled;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={styles.target}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <View style={[styles.circle, isFilled && styles.filled]}>
        <Icon icon={icon} size={iconSize} color={isFilled ? 'onPrimary' : 'textSecondary'} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { width: SIZE.touchTarget, height: SIZE.touchTarget, padding: 3 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  filled: { backgroundColor: colors.primary },
}));
