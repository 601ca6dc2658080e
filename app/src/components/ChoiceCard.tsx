import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../constants/layout';
import { createStyles } from '../constants/theme';
import { playSelectionHaptic } from '../services/haptics';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface ChoiceCardProps {
  icon?: LucideIcon;
  title: string;
  description?: string;
  isSelected: boolean;
  onSelect(): void;
}

/** One of several exclusive choices that each need a description. */
export function ChoiceCard({ icon, title, description, isSelected, onSelect }: ChoiceCardProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={icon}
      title={title}
      subtitle={description}
      subtitleLineCount={6}
      style={[styles.card, isSelected && styles.selectedCard]}
      trailing={
        <View style={[styles.radio, isSelected && styles.selectedRadio]}>
          {isSelected && <Icon icon={Check} size={14} strokeWidth={3} color="onPrimary" />}
        </View>
      }
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    paddingVertical: 14,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary },
  radio: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
    borderColor: colors.textSecondary,
  },
  selectedRadio: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
