import { hasAcceptedDisclaimer } from '@primed/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTheme } from '../constants/theme';
import { useAutomaticSync } from '../hooks/useAutomaticSync';
import { useProfile } from '../hooks/useProfile';
import { DisclaimerAcceptanceScreen } from '../screens/auth/DisclaimerAcceptanceScreen';
import { ChatProvider } from '../store/ChatProvider';
import { TAB_NAMES, type TabParams } from './screenParams';
import { FULL_SCREENS, TAB_SCREENS } from './screenRegistry';
import { ScreenStack } from './ScreenStack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  // From iOS 26 a rightward drag anywhere goes back, which conflicts with panning a photo or selecting text.
  fullScreenGestureEnabled: false,
};

/** Everything that a signed-in user sees. */
export function AccountNavigator(): ReactNode {
  const { dark, colors } = useTheme();
  const profile = useProfile();
  useAutomaticSync();

  if (!hasAcceptedDisclaimer(profile)) return <DisclaimerAcceptanceScreen />;
  const theme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } };
  return (
    <ChatProvider>
      <NavigationContainer theme={theme}>
        <ScreenStack
          screens={{ Tabs: TabNavigator, ...FULL_SCREENS }}
          initialScreen="Tabs"
          screenOptions={FULL_SCREEN_OPTIONS}
        />
      </NavigationContainer>
    </ChatProvider>
  );
}

function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={`${name}Tab`}>
          {() => <ScreenStack screens={TAB_SCREENS} initialScreen={name} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
