import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { playSelectionHaptic } from '../services/haptics';
import type { Action, ActionSheetOptions } from '../store/overlayStore';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** Opened with `showActionSheet`. */
export function ActionSheet({ title, subtitle, actions }: ActionSheetOptions): ReactNode {
  const [isVisible, setIsVisible] = useState(true);

  function selectAction(action: Action): void {
    // A second tap can land while the sheet is closing.
    if (!isVisible) return;
    playSelectionHaptic();
    setIsVisible(false);
    action.onPress();
  }

  return (
    <Sheet isVisible={isVisible} title={title} subtitle={subtitle} onClose={() => setIsVisible(false)}>
      <View>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            role={action.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={action.isSelected}
            title={action.label}
            titleColor={action.isDestructive ? 'error' : 'text'}
            subtitle={action.description}
            subtitleLineCount={3}
            leading={
              action.icon && <IconTile icon={action.icon} tone={action.isDestructive ? 'error' : 'accent'} />
            }
            trailing={action.isSelected ? <Icon icon={Check} color="accent" /> : null}
            style={styles.row}
            onPress={() => selectAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, paddingVertical: SPACING.sm } });
