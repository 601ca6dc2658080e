import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { SPACING } from '../constants/layout';
import { createStyles } from '../constants/theme';
import { FONTS, MAX_COMPACT_FONT_SCALE } from '../constants/typography';
import { playSelectionHaptic } from '../services/haptics';
import { TAB_NAMES } from './screenParams';

const TAB_ICONS = { Ask: MessageCircle, Logbook: ClipboardList, Notes: NotebookPen, Teams: Users, Settings };

// VoiceOver has no trait for the tab role, and would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab(index: number): void {
    const route = state.routes[index];
    if (!route) return;
    playSelectionHaptic();
    // On this event, the stack of an already selected tab returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {TAB_NAMES.map((name, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => selectTab(index)}
          >
            <Icon icon={TAB_ICONS[name]} size={24} color={color} />
            <Text
              variant="badge"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={!isSelected && styles.unselectedLabel}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  unselectedLabel: { fontFamily: FONTS.medium },
}));
