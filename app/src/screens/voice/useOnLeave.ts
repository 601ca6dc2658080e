import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

export type LeaveReason = 'blur' | 'background';

/** Calls `onLeave`, which must be stable, when the screen loses focus or unmounts, or the app is hidden. */
export function useOnLeave(onLeave: (reason: LeaveReason) => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') onLeave('background');
      });
      return () => {
        subscription.remove();
        onLeave('blur');
      };
    }, [onLeave]),
  );
}
