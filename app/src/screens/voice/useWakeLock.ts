import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on while `isActive`. A refusal by the system is ignored. */
export function useWakeLock(isActive: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isActive) return;
    const activation = activateKeepAwakeAsync(tag).catch(() => {});
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [isActive, tag]);
}
