import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ComponentProps, type ReactNode } from 'react';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';

/** The keyboard covers the tab bar, so the composer rises by the keyboard's height minus this. */
export function useTabBarHeight(): number {
  return use(BottomTabBarHeightContext) ?? 0;
}

/** Scrolls clear of the risen composer. Opening the keyboard does not move what the user is reading. */
export function ChatScrollView(props: ComponentProps<typeof KeyboardChatScrollView>): ReactNode {
  return (
    <KeyboardChatScrollView
      {...props}
      offset={useTabBarHeight()}
      keyboardLiftBehavior="never"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
