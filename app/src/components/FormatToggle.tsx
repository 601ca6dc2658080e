import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { RADIUS, SIZE } from '../constants/layout';
import { createStyles } from '../constants/theme';
import { playSelectionHaptic } from '../services/haptics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface FormatToggleProps {
  icon: LucideIcon;
  label: string;
  isActive?: boolean;
  onPress(): void;
}

/** A button of an editor's formatting toolbar. */
export function FormatToggle({ icon, label, isActive = false, onPress }: FormatToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isActive}
      style={[styles.toggle, isActive && styles.activeToggle]}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <Icon icon={icon} color={isActive ? 'accent' : 'textSecondary'} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  toggle: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
  activeToggle: { backgroundColor: colors.accentContainer },
}));
