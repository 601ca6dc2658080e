import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import * as SplashScreen from 'expo-splash-screen';
import { use, useEffect, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_CONTENT_STYLE, SPACING } from '../constants/layout';
import { createStyles } from '../constants/theme';

/** Returns the space that content must leave for the home bar, which is none above the tab bar. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

/** The root of every screen. Keeps its children below the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Every launch ends in a Screen, a failed one included, and nothing is drawn before it.
  useEffect(() => void SplashScreen.hide(), []);
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

/** The scrolling body of a screen, with the screen margin and evenly spaced children. */
export function ScreenScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const paddingBottom = SPACING.lg + useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[SCREEN_CONTENT_STYLE, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
