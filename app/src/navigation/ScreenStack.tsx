import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import type { ScreenComponents, ScreenName } from './screenParams';

const Stack = createNativeStackNavigator();

interface ScreenStackProps {
  screens: ScreenComponents;
  initialScreen: ScreenName;
  screenOptions?: NativeStackNavigationOptions;
}

/** No screen is presented as a native modal, which would cover the app's sheets, dialogs and toasts. */
export function ScreenStack({ screens, initialScreen, screenOptions }: ScreenStackProps): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={initialScreen}
      screenOptions={{ headerShown: false, ...screenOptions }}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
