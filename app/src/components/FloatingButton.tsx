import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { RADIUS, SHADOW, SIZE, SPACING } from '../constants/layout';
import { createStyles } from '../constants/theme';
import { IconButton } from './IconButton';

/** The screen's create button. Give its list a bottom padding of FLOATING_BUTTON_CLEARANCE. */
export function FloatingButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <IconButton
      icon={Plus}
      size={26}
      color="onPrimary"
      label={label}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: SIZE.floatingButton,
    height: SIZE.floatingButton,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
    boxShadow: SHADOW.glow,
  },
}));
